import { frameAt, msOfFrame } from '../timeline/frames';
import { frameCountOf } from '../timeline/placement';
import type { Clip, TextItem, Timeline } from '../timeline/timeline.schema';

/** Output frames; the end is excluded. */
export type FrameSpan = [start: number, end: number];

/** Where the frames under a text or a speech item went. An empty span means that all of them were cut. */
export type SpanMove = (span: FrameSpan) => FrameSpan;

export const closeGap =
  ([gapStart, gapEnd]: FrameSpan): SpanMove =>
  ([start, end]) => {
    const moved = (frame: number) => frame - Math.max(0, Math.min(frame, gapEnd) - gapStart);
    return [moved(start), moved(end)];
  };

/** A span that crosses the new footage stretches over it. */
export const openGap =
  (at: number, frames: number): SpanMove =>
  ([start, end]) => [start >= at ? start + frames : start, end > at ? end + frames : end];

/**
 * Swaps in new clips, and moves texts and speech with the picture. A text goes with the last of its frames.
 * Speech outlasts its first frame, so it stays, at the cut.
 */
export function ripple(timeline: Timeline, clips: Clip[], move: SpanMove): Timeline {
  const { canvas } = timeline;
  const { fps } = canvas;
  const oldEnd = frameCountOf(timeline);
  const newEnd = frameCountOf({ canvas, clips });
  const firstFrame = (ms: number) => Math.min(frameAt(ms, fps), oldEnd - 1);

  const texts = timeline.texts.flatMap((text): TextItem[] => {
    const from = firstFrame(text.startMs);
    const to = Math.min(Math.max(frameAt(text.endMs, fps), from + 1), oldEnd);
    const [start, movedEnd] = move([from, to]);
    const end = Math.min(movedEnd, newEnd);
    if (end <= start) return [];
    const unmoved = start === frameAt(text.startMs, fps) && end === frameAt(text.endMs, fps);
    return [unmoved ? text : { ...text, startMs: msOfFrame(start, fps), endMs: msOfFrame(end, fps) }];
  });

  const speech = timeline.speech.map((item) => {
    const from = firstFrame(item.startMs);
    const start = Math.min(move([from, from + 1])[0], newEnd - 1);
    return start === frameAt(item.startMs, fps) ? item : { ...item, startMs: msOfFrame(start, fps) };
  });

  return { ...timeline, clips, texts, speech };
}
