import { frameAt, msOfFrame } from './frames';
import type { Clip, Timeline } from './timeline.schema';

/** The part of a timeline that decides which footage plays when. */
export type Footage = Pick<Timeline, 'canvas' | 'clips'>;

/** A clip's place in the output. Frames count at the canvas's rate, in the source too; ends are excluded. */
export interface PlacedClip {
  clip: Clip;
  index: number;
  sourceFrame: number;
  startFrame: number;
  endFrame: number;
  startMs: number;
  endMs: number;
}

/** Adds frames and not milliseconds, so that rounding never drifts over many cuts. */
export function placeClips({ canvas: { fps }, clips }: Footage): PlacedClip[] {
  let endFrame = 0;
  return clips.map((clip, index) => {
    const sourceFrame = frameAt(clip.inMs, fps);
    const startFrame = endFrame;
    endFrame += frameAt(clip.outMs, fps) - sourceFrame;
    const [startMs, endMs] = [msOfFrame(startFrame, fps), msOfFrame(endFrame, fps)];
    return { clip, index, sourceFrame, startFrame, endFrame, startMs, endMs };
  });
}

export const frameCountOf = ({ canvas: { fps }, clips }: Footage): number =>
  clips.reduce((frames, { inMs, outMs }) => frames + frameAt(outMs, fps) - frameAt(inMs, fps), 0);

export const durationOf = (footage: Footage): number => msOfFrame(frameCountOf(footage), footage.canvas.fps);

/** The clip that shows an output frame; past the end, the last one. */
export const clipAtFrame = (placed: PlacedClip[], frame: number): PlacedClip | undefined =>
  placed.find(({ endFrame }) => frame < endFrame) ?? placed.at(-1);
