/** Edits that add or rearrange footage. One that cannot be made returns the same timeline object. */
import { limits } from '../limits';
import { frameAt, msOfFrame } from '../timeline/frames';
import { widestRatio } from '../timeline/options';
import { frameCountOf, placeClips } from '../timeline/placement';
import type { Clip, Timeline } from '../timeline/timeline.schema';
import { openGap, ripple, type FrameSpan, type SpanMove } from './ripple';

/** Why this clip cannot join the timeline, if it cannot. */
export function clipRefusal(timeline: Timeline, clip: Clip): 'too_many_clips' | 'too_long' | undefined {
  if (timeline.clips.length >= limits.clips) return 'too_many_clips';
  const frames = frameCountOf({ canvas: timeline.canvas, clips: [...timeline.clips, clip] });
  return frames > frameAt(limits.videoMs, timeline.canvas.fps) ? 'too_long' : undefined;
}

export function insertClip(timeline: Timeline, clip: Clip, index: number): Timeline {
  const frames = frameCountOf({ canvas: timeline.canvas, clips: [clip] });
  if (frames < 1 || clipRefusal(timeline, clip)) return timeline;
  const before = timeline.clips.slice(0, index);
  const at = frameCountOf({ canvas: timeline.canvas, clips: before });
  return ripple(timeline, [...before, clip, ...timeline.clips.slice(index)], openGap(at, frames));
}

export function duplicateClip(timeline: Timeline, clipId: string, copyId: string): Timeline {
  const index = timeline.clips.findIndex(({ id }) => id === clipId);
  const clip = timeline.clips[index];
  return clip ? insertClip(timeline, { ...clip, id: copyId }, index + 1) : timeline;
}

/** `toIndex` is the clip's index afterwards. */
export function moveClip(timeline: Timeline, clipId: string, toIndex: number): Timeline {
  const before = placeClips(timeline);
  const moved = before.find(({ clip }) => clip.id === clipId);
  const index = Math.max(0, Math.min(toIndex, before.length - 1));
  if (!moved || moved.index === index) return timeline;

  const clips = timeline.clips.filter((clip) => clip !== moved.clip);
  clips.splice(index, 0, moved.clip);
  const starts = new Map(
    placeClips({ ...timeline, clips }).map(({ clip, startFrame }) => [clip, startFrame]),
  );

  // A text whose frames stay together keeps them. One that is torn apart follows its first frame.
  const follow: SpanMove = ([start, end]) => {
    const pieces = before
      .filter(({ startFrame, endFrame }) => startFrame < end && endFrame > start)
      .map(({ clip, startFrame, endFrame }): FrameSpan => {
        const shift = (starts.get(clip) ?? startFrame) - startFrame;
        return [Math.max(start, startFrame) + shift, Math.min(end, endFrame) + shift];
      });
    const first = Math.min(...pieces.map(([from]) => from));
    const together = Math.max(...pieces.map(([, to]) => to)) - first === end - start;
    const newStart = together ? first : (pieces[0]?.[0] ?? start);
    return [newStart, newStart + end - start];
  };
  return ripple(timeline, clips, follow);
}

/**
 * Puts a cut made elsewhere under the same texts, speech, music and color. They keep their times; whatever
 * would start after the new end moves back to finish with it.
 */
export function replaceFootage(timeline: Timeline, clip: Clip, sourceRatio: number): Timeline {
  const frames = frameCountOf({ canvas: timeline.canvas, clips: [clip] });
  if (frames < 1) return timeline;
  const oldEnd = frameCountOf(timeline);
  const replaced = ripple(timeline, [clip], ([start, end]) => {
    if (start >= frames) return [Math.max(0, frames - (end - start)), frames];
    return [start, start === 0 && end === oldEnd && end > 1 ? frames : end];
  });
  const ratio = Math.min(widestRatio, Math.max(1 / widestRatio, sourceRatio));
  return { ...replaced, canvas: { ...timeline.canvas, sourceRatio: ratio } };
}

/** A clip that plays all of a video. */
export function wholeClip(timeline: Timeline, id: string, assetId: string, lengthMs: number): Clip {
  const { fps } = timeline.canvas;
  return { id, assetId, inMs: 0, outMs: msOfFrame(frameAt(Math.min(lengthMs, limits.videoMs), fps), fps) };
}
