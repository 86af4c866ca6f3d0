import { placeClips } from '../timeline/placement';
import type { Timeline } from '../timeline/timeline.schema';
import { captionsOf } from './captions';

/** The times that a dragged item clings to: cuts, both ends, and the edges of every other item. */
export function snapTargets(timeline: Timeline, draggedId: string): number[] {
  const dragged = timeline.speech.find(({ id }) => id === draggedId);
  const moving = new Set([draggedId, ...(dragged ? captionsOf(timeline, dragged) : []).map(({ id }) => id)]);
  return [
    0,
    ...placeClips(timeline).map(({ endMs }) => endMs),
    ...timeline.texts.flatMap(({ id, startMs, endMs }) => (moving.has(id) ? [] : [startMs, endMs])),
    ...timeline.speech.flatMap(({ id, startMs }) => (moving.has(id) ? [] : [startMs])),
  ];
}

interface Snap {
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
