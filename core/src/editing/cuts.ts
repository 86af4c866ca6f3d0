/** Edits that remove or divide footage. One that cannot be made returns the same timeline object. */
import { limits } from '../limits';
import { frameAt, msOfFrame } from '../timeline/frames';
import { frameCountOf, placeClips, type PlacedClip } from '../timeline/placement';
import type { Clip, Timeline } from '../timeline/timeline.schema';
import { closeGap, openGap, ripple } from './ripple';

const maxIdRoot = 48;

/** Named after its place in the source, so that the same split in two people's drafts merges as one. */
function laterPiece(timeline: Timeline, placed: PlacedClip, outputFrame: number): Clip {
  const sourceFrame = placed.sourceFrame + outputFrame - placed.startFrame;
  const taken = new Set([...timeline.clips, ...timeline.texts, ...timeline.speech].map(({ id }) => id));
  const name = `${[...placed.clip.id.replace(/~[\d.]+$/, '')].slice(0, maxIdRoot).join('')}~${sourceFrame}`;
  let id = name;
  for (let copy = 2; taken.has(id); copy++) id = `${name}.${copy}`;
  return { ...placed.clip, id, inMs: msOfFrame(sourceFrame, timeline.canvas.fps) };
}

const earlierPiece = (timeline: Timeline, placed: PlacedClip, outputFrame: number): Clip => ({
  ...placed.clip,
  outMs: msOfFrame(placed.sourceFrame + outputFrame - placed.startFrame, timeline.canvas.fps),
});

export function splitAt(timeline: Timeline, timeMs: number): Timeline {
  const frame = frameAt(timeMs, timeline.canvas.fps);
  const placed = placeClips(timeline).find(
    ({ startFrame, endFrame }) => startFrame < frame && frame < endFrame,
  );
  if (!placed || timeline.clips.length >= limits.clips) return timeline;
  const pieces = [earlierPiece(timeline, placed, frame), laterPiece(timeline, placed, frame)];
  return { ...timeline, clips: timeline.clips.flatMap((clip) => (clip === placed.clip ? pieces : [clip])) };
}

/** Removes the output from `startMs` up to `endMs`, unless that would leave no video. */
export function cutRange(timeline: Timeline, startMs: number, endMs: number): Timeline {
  const { fps } = timeline.canvas;
  const start = Math.max(0, frameAt(startMs, fps));
  const end = Math.min(frameCountOf(timeline), frameAt(endMs, fps));
  if (end <= start) return timeline;

  const clips = placeClips(timeline).flatMap((placed) => {
    if (placed.endFrame <= start || placed.startFrame >= end) return [placed.clip];
    const before = placed.startFrame < start ? [earlierPiece(timeline, placed, start)] : [];
    if (placed.endFrame <= end) return before;
    const after = laterPiece(timeline, placed, end);
    return [...before, before.length ? after : { ...after, id: placed.clip.id }];
  });
  if (clips.length === 0 || clips.length > limits.clips) return timeline;
  return ripple(timeline, clips, closeGap([start, end]));
}

export function deleteClip(timeline: Timeline, clipId: string): Timeline {
  const placed = placeClips(timeline).find(({ clip }) => clip.id === clipId);
  return placed ? cutRange(timeline, placed.startMs, placed.endMs) : timeline;
}

export type Edge = 'start' | 'end';

/** Moves one edge of a clip to a time in its source, as far as the source and the length limit allow. */
export function trimClip(
  timeline: Timeline,
  clipId: string,
  edge: Edge,
  sourceMs: number,
  sourceLengthMs: number,
): Timeline {
  const { fps } = timeline.canvas;
  const placed = placeClips(timeline).find(({ clip }) => clip.id === clipId);
  if (!placed) return timeline;

  const length = placed.endFrame - placed.startFrame;
  const [first, last] = [placed.sourceFrame, placed.sourceFrame + length];
  const longest = frameAt(limits.videoMs, fps);
  const room = Math.max(0, longest - frameCountOf(timeline));
  const spare =
    edge === 'start' ? first : Math.max(0, Math.min(frameAt(sourceLengthMs, fps), longest) - last);
  const wanted = edge === 'start' ? first - frameAt(sourceMs, fps) : frameAt(sourceMs, fps) - last;
  const added = Math.max(1 - length, Math.min(wanted, spare, room));
  if (added === 0) return timeline;

  const trimmed =
    edge === 'start'
      ? { ...placed.clip, inMs: msOfFrame(first - added, fps) }
      : { ...placed.clip, outMs: msOfFrame(last + added, fps) };
  const clips = timeline.clips.map((clip) => (clip === placed.clip ? trimmed : clip));
  const at = edge === 'start' ? placed.startFrame : placed.endFrame;
  if (added > 0) return ripple(timeline, clips, openGap(at, added));
  return ripple(timeline, clips, closeGap(edge === 'start' ? [at, at - added] : [at + added, at]));
}
