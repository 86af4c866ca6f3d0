/** Edits to single texts, speech items and clips that leave the footage where it is. */
import { clamp } from '../clamp';
import { limits } from '../limits';
import { frameAt, msOfFrame } from '../timeline/frames';
import { frameCountOf } from '../timeline/placement';
import type { Clip, SpeechItem, TextItem, Timeline } from '../timeline/timeline.schema';
import { captionsOf } from './captions';
import type { Edge } from './cuts';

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

/** Audio made for other words or another voice no longer belongs to the item. */
export const changeSpeech = (timeline: Timeline, id: string, change: Partial<SpeechItem>): Timeline => ({
  ...timeline,
  speech: changeById(timeline.speech, id, (item) => {
    const { assetId, ...changed } = { ...item, ...change };
    return changed.text === item.text && changed.voice === item.voice ? { ...item, ...change } : changed;
  }),
});

/** Removes a text or a speech item. */
export const removeItem = (timeline: Timeline, id: string): Timeline => ({
  ...timeline,
  texts: timeline.texts.filter((text) => text.id !== id),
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

/** Starts a text or a speech item at another time. Speech takes its captions along, as far as they can go. */
export function moveItem(timeline: Timeline, id: string, startMs: number): Timeline {
  const { fps } = timeline.canvas;
  const text = timeline.texts.find((candidate) => candidate.id === id);
  if (text) return moveText(timeline, text, frameAt(startMs, fps));
  const item = timeline.speech.find((candidate) => candidate.id === id);
  if (!item) return timeline;

  const captions = captionsOf(timeline, item);
  const from = frameAt(item.startMs, fps);
  // Captions that were pushed against the video's end would pile up there, and lose their timing.
  const reach = Math.max(1, ...captions.map(({ endMs }) => frameAt(endMs, fps) - from));
  const start = clamp(frameAt(startMs, fps), 0, frameCountOf(timeline) - reach);
  const shift = start - from;
  return captions.reduce(
    (moved, caption) => moveText(moved, caption, frameAt(caption.startMs, fps) + shift),
    changeSpeech(timeline, id, { startMs: msOfFrame(start, fps) }),
  );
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
const titleHeights = [0.5, 0.3, 0.7, 0.18, 0.82];

/** Adds a title that reads on any footage, white with an outline, clear of the texts already on screen. */
export function addTitle(timeline: Timeline, id: string, content: string, atMs: number): Timeline {
  if (timeline.texts.length >= limits.texts) return timeline;
  const shown = timeline.texts.filter((text) => text.startMs < atMs + titleMs && text.endMs > atMs);
  const y = titleHeights.find((height) => shown.every((text) => Math.abs(text.y - height) > 0.08)) ?? 0.5;
  const title = { id, content, startMs: 0, endMs: titleMs, x: 0.5, y, sizePt: titleSizePt, color: '#FFFFFF' };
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

export function addSpeech(timeline: Timeline, item: SpeechItem): Timeline {
  if (timeline.speech.length >= limits.speechItems) return timeline;
  return moveItem({ ...timeline, speech: [...timeline.speech, item] }, item.id, item.startMs);
}
