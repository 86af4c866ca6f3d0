/** Edits to single texts, speech items and clips that leave the footage where it is. */
import { clamp } from '../clamp';
import { limits } from '../limits';
import { frameAt, msOfFrame } from '../timeline/frames';
import { durationOf, frameCountOf } from '../timeline/placement';
import type { Clip, SpeechItem, TextItem, Timeline } from '../timeline/timeline.schema';
import { captionsOf, nextCaptionId, refitCaptions, speechCaptionedBy } from './captions';
import type { Edge } from './cuts';
import { moveTexts, shifted } from './ripple';

const changeById = <Item extends { id: string }>(items: Item[], id: string, change: (item: Item) => Item) =>
  items.map((item) => (item.id === id ? change(item) : item));

type ClipChange = Partial<Pick<Clip, 'volume' | 'muted' | 'color'>>;

export const changeClip = (timeline: Timeline, id: string, change: ClipChange): Timeline => ({
  ...timeline,
  clips: changeById(timeline.clips, id, (clip) => ({ ...clip, ...change })),
});

export const changeText = (timeline: Timeline, id: string, change: Partial<TextItem>): Timeline => ({
  ...timeline,
  texts: changeById(timeline.texts, id, (text) => ({ ...text, ...change })),
});

/** Its captions follow its time and its words. Audio made for other words or another voice no longer belongs to it. */
export function changeSpeech(timeline: Timeline, id: string, change: Partial<SpeechItem>): Timeline {
  const old = timeline.speech.find((candidate) => candidate.id === id);
  if (!old) return timeline;
  const { fps } = timeline.canvas;
  const { assetId, ...unspoken } = { ...old, ...change };
  const item = unspoken.text === old.text && unspoken.voice === old.voice ? { ...old, ...change } : unspoken;
  const shift = frameAt(item.startMs, fps) - frameAt(old.startMs, fps);
  const texts = timeline.texts.flatMap((text) =>
    shift !== 0 && speechCaptionedBy(text.id, [old])
      ? moveTexts({ ...timeline, texts: [text] }, frameCountOf(timeline), (span) => shifted(span, shift))
      : text,
  );
  const changed = { ...timeline, texts, speech: changeById(timeline.speech, id, () => item) };
  return item.text === old.text ? changed : refitCaptions(timeline, changed, id);
}

/** Removes a text, or a speech item with its captions. */
export const removeItem = (timeline: Timeline, id: string): Timeline => ({
  ...timeline,
  texts: timeline.texts.filter(
    (text) => text.id !== id && speechCaptionedBy(text.id, timeline.speech)?.id !== id,
  ),
  speech: timeline.speech.filter((item) => item.id !== id),
});

/** A text keeps its length, and stops at the video's ends. */
function moveText(timeline: Timeline, text: TextItem, startFrame: number): Timeline {
  const { fps } = timeline.canvas;
  const frames = frameCountOf(timeline);
  const length = clamp(frameAt(text.endMs, fps) - frameAt(text.startMs, fps), 1, frames);
  const start = clamp(startFrame, 0, frames - length);
  return changeText(timeline, text.id, {
    startMs: msOfFrame(start, fps),
    endMs: msOfFrame(start + length, fps),
  });
}

/** Captions that were pushed against the video's end would be lost. */
export function latestStartMs(timeline: Timeline, item: SpeechItem): number {
  const { fps } = timeline.canvas;
  const from = frameAt(item.startMs, fps);
  const reach = Math.max(1, ...captionsOf(timeline, item).map(({ endMs }) => frameAt(endMs, fps) - from));
  return msOfFrame(frameCountOf(timeline) - reach, fps);
}

/** Starts a text or a speech item at another time. Speech takes its captions along, as far as they can go. */
export function moveItem(timeline: Timeline, id: string, startMs: number): Timeline {
  const { fps } = timeline.canvas;
  const text = timeline.texts.find((candidate) => candidate.id === id);
  if (text) return moveText(timeline, text, frameAt(startMs, fps));
  const item = timeline.speech.find((candidate) => candidate.id === id);
  if (!item) return timeline;
  const start = clamp(frameAt(startMs, fps), 0, frameAt(latestStartMs(timeline, item), fps));
  return changeSpeech(timeline, id, { startMs: msOfFrame(start, fps) });
}

/** Moves one end of a text, which keeps at least one frame. */
export function trimText(timeline: Timeline, id: string, edge: Edge, timeMs: number): Timeline {
  const { fps } = timeline.canvas;
  const frames = frameCountOf(timeline);
  const text = timeline.texts.find((candidate) => candidate.id === id);
  if (!text) return timeline;
  const wanted = frameAt(timeMs, fps);
  if (edge === 'start') {
    const end = clamp(frameAt(text.endMs, fps), 1, frames);
    return changeText(timeline, id, {
      startMs: msOfFrame(clamp(wanted, 0, end - 1), fps),
      endMs: msOfFrame(end, fps),
    });
  }
  const start = Math.min(frameAt(text.startMs, fps), frames - 1);
  return changeText(timeline, id, {
    startMs: msOfFrame(start, fps),
    endMs: msOfFrame(clamp(wanted, start + 1, frames), fps),
  });
}

export const titleSizePt = 88;
const titleMs = 3000;
const shortestTitleMs = 1000;
const titleHeights = [0.5, 0.3, 0.7, 0.18, 0.82];

/** Adds a title that reads on any footage, white with an outline, clear of the texts already on screen. */
export function addTitle(timeline: Timeline, id: string, content: string, atMs: number): Timeline {
  if (timeline.texts.length >= limits.texts) return timeline;
  const shown = timeline.texts.filter((text) => text.startMs < atMs + titleMs && text.endMs > atMs);
  const y = titleHeights.find((height) => shown.every((text) => Math.abs(text.y - height) > 0.08)) ?? 0.5;
  // Near the end it gets shorter, and with too little room even for that it starts sooner.
  const roomMs = durationOf(timeline) - atMs;
  const endMs = roomMs < shortestTitleMs ? titleMs : Math.min(titleMs, roomMs);
  const title = { id, content, startMs: 0, endMs, x: 0.5, y, sizePt: titleSizePt, color: '#FFFFFF' };
  return moveItem({ ...timeline, texts: [...timeline.texts, title] }, id, atMs);
}

/** The copy follows the original in time, or sits just below it when there is no time left. */
export function duplicateText(timeline: Timeline, id: string, copyId: string): Timeline {
  const text = timeline.texts.find((candidate) => candidate.id === id);
  if (!text || timeline.texts.length >= limits.texts) return timeline;
  const { fps } = timeline.canvas;
  const fits = 2 * frameAt(text.endMs, fps) - frameAt(text.startMs, fps) <= frameCountOf(timeline);
  const y = fits ? text.y : text.y + (text.y > 0.8 ? -0.1 : 0.1);
  const withCopy = { ...timeline, texts: [...timeline.texts, { ...text, id: copyId, y }] };
  return fits ? moveItem(withCopy, copyId, text.endMs) : withCopy;
}

/** Divides a text in time. One that is not showing on both sides of `timeMs` stays whole. */
export function splitText(timeline: Timeline, id: string, timeMs: number, laterId: string): Timeline {
  const { fps } = timeline.canvas;
  const frame = frameAt(timeMs, fps);
  const text = timeline.texts.find((candidate) => candidate.id === id);
  if (!text || timeline.texts.length >= limits.texts) return timeline;
  if (frame <= frameAt(text.startMs, fps) || frame >= frameAt(text.endMs, fps)) return timeline;
  const atMs = msOfFrame(frame, fps);
  const pieces = [
    { ...text, endMs: atMs },
    { ...text, id: nextCaptionId(timeline, id) ?? laterId, startMs: atMs },
  ];
  return { ...timeline, texts: timeline.texts.flatMap((each) => (each === text ? pieces : each)) };
}

export function addSpeech(timeline: Timeline, item: SpeechItem): Timeline {
  if (timeline.speech.length >= limits.speechItems) return timeline;
  return moveItem({ ...timeline, speech: [...timeline.speech, item] }, item.id, item.startMs);
}
