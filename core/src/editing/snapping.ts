import { placeClips } from '../timeline/placement';
import type { Timeline } from '../timeline/timeline.schema';

/** The times that a dragged item clings to: cuts, both ends, and the edges of every other item. */
export const snapTargets = (timeline: Timeline, draggedId: string): number[] => [
  0,
  ...placeClips(timeline).map(({ endMs }) => endMs),
  ...timeline.texts.flatMap((text) => (text.id === draggedId ? [] : [text.startMs, text.endMs])),
  ...timeline.speech.flatMap((item) => (item.id === draggedId ? [] : [item.startMs])),
];

export interface Snap {
  /** Add this to the dragged edges to land on the target. */
  shiftMs: number;
  targetMs: number;
}

/** The smallest shift, within `reachMs`, that puts one of the edges on a target. */
export function findSnap(edgesMs: number[], targetsMs: number[], reachMs: number): Snap | undefined {
  let best: Snap | undefined;
  for (const targetMs of targetsMs)
    for (const edgeMs of edgesMs) {
      const shiftMs = targetMs - edgeMs;
      if (Math.abs(shiftMs) <= Math.abs(best?.shiftMs ?? reachMs)) best = { shiftMs, targetMs };
    }
  return best;
}
