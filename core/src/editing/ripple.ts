import { frameAt, msOfFrame } from '../timeline/frames';
import { frameCountOf } from '../timeline/placement';
import type { Clip, SpeechItem, TextItem, Timeline } from '../timeline/timeline.schema';
import { captionsReachEnd, refitCaptions, speechCaptionedBy } from './captions';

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

/** Puts each text where `move` says, up to `endFrame`. A text goes with the last of its frames. */
export function moveTexts(
  timeline: Timeline,
  endFrame: number,
  move: (span: FrameSpan, text: TextItem) => FrameSpan,
): TextItem[] {
  const { fps } = timeline.canvas;
  const oldEnd = frameCountOf(timeline);
  return timeline.texts.flatMap((text): TextItem[] => {
    const from = Math.min(frameAt(text.startMs, fps), oldEnd - 1);
    const to = Math.min(Math.max(frameAt(text.endMs, fps), from + 1), oldEnd);
    const [start, movedEnd] = move([from, to], text);
    const end = Math.min(movedEnd, endFrame);
    if (end <= start) return [];
    const unmoved = start === frameAt(text.startMs, fps) && end === frameAt(text.endMs, fps);
    return [unmoved ? text : { ...text, startMs: msOfFrame(start, fps), endMs: msOfFrame(end, fps) }];
  });
}

export const shifted = ([start, end]: FrameSpan, frames: number): FrameSpan => [
  Math.max(0, start + frames),
  end + frames,
];

/**
 * Swaps in new clips, and moves texts and speech with the picture. Speech outlasts its first frame, so it stays,
 * at the cut. It also keeps its length, so its captions follow it and not the picture.
 */
export function ripple(timeline: Timeline, clips: Clip[], move: SpanMove): Timeline {
  const { canvas } = timeline;
  const { fps } = canvas;
  const [oldEnd, newEnd] = [frameCountOf(timeline), frameCountOf({ canvas, clips })];

  function shiftOf({ startMs }: SpeechItem) {
    const from = Math.min(frameAt(startMs, fps), oldEnd - 1);
    return Math.min(move([from, from + 1])[0], newEnd - 1) - frameAt(startMs, fps);
  }

  const speech = timeline.speech.map((item) =>
    shiftOf(item) === 0
      ? item
      : { ...item, startMs: msOfFrame(frameAt(item.startMs, fps) + shiftOf(item), fps) },
  );
  const texts = moveTexts(timeline, newEnd, (span, { id }) => {
    const spoken = speechCaptionedBy(id, timeline.speech);
    return spoken ? shifted(span, shiftOf(spoken)) : move(span);
  });
  const rippled = { ...timeline, clips, texts, speech };
  return speech
    .filter((item) => captionsReachEnd(timeline, item) && !captionsReachEnd(rippled, item))
    .reduce((refitted, { id }) => refitCaptions(timeline, refitted, id), rippled);
}
