import { limits } from '../limits';
import { frameAt, msOfFrame } from '../timeline/frames';
import { frameCountOf } from '../timeline/placement';
import type { SpeechItem, TextItem, Timeline } from '../timeline/timeline.schema';
import { captionPhrases, timeToSay } from './captionPhrases';

const captionPrefix = ({ id }: SpeechItem) =>
  `${id.length > 48 ? [...id].slice(0, 48).join('') : id}:caption`;

export function captionsOf(timeline: Timeline, item: SpeechItem): TextItem[] {
  const prefix = captionPrefix(item);
  return timeline.texts.filter(({ id }) => id.startsWith(prefix));
}

/** What the captions of one speech item share. An ordinary text has none. */
export const captionGroup = (textId: string): string | undefined => /^.*:caption(?=\d+$)/su.exec(textId)?.[0];

/** The speech that a text is a caption of. */
export function speechCaptionedBy(textId: string, speech: SpeechItem[]): SpeechItem | undefined {
  const group = captionGroup(textId);
  return group === undefined ? undefined : speech.find((item) => captionPrefix(item) === group);
}

/** The captions that were made together with a text, itself included. An ordinary text has none. */
export function fellowCaptions(timeline: Timeline, id: string): TextItem[] {
  const prefix = captionGroup(id);
  return prefix ? timeline.texts.filter((text) => text.id.startsWith(prefix)) : [];
}

/** An id for one more caption beside this one. An ordinary text gets none. */
export function nextCaptionId(timeline: Timeline, id: string): string | undefined {
  const prefix = captionGroup(id);
  const numbers = fellowCaptions(timeline, id).map((text) => Number(text.id.slice(prefix?.length)) || 0);
  return prefix && `${prefix}${Math.max(...numbers) + 1}`;
}

/** Gives a caption's look and place to its fellows, which keep their words and times. */
export function matchCaptions(timeline: Timeline, id: string): Timeline {
  const fellows = new Set(fellowCaptions(timeline, id));
  const model = timeline.texts.find((text) => text.id === id);
  if (!model || fellows.size < 2) return timeline;
  const styled = ({ id, content, startMs, endMs }: TextItem) => ({ ...model, id, content, startMs, endMs });
  return { ...timeline, texts: timeline.texts.map((text) => (fellows.has(text) ? styled(text) : text)) };
}

/**
 * Shows a speech item's words as it says them, in `lengthMs`. Its earlier captions are replaced, and pass on
 * their style. Phrases that would be said after the video's end get none.
 */
export function addCaptions(timeline: Timeline, item: SpeechItem, lengthMs: number): Timeline {
  const { fps } = timeline.canvas;
  const prefix = captionPrefix(item);
  const others = timeline.texts.filter(({ id }) => !id.startsWith(prefix));
  const style = captionsOf(timeline, item)[0] ?? {
    x: 0.5,
    y: 0.76,
    sizePt: 62,
    color: '#FFFFFF',
    backing: 'plate' as const,
    wrapWidth: 0.8,
  };
  const phrases = captionPhrases(item.text);
  const total = timeToSay(phrases);
  const lastFrame = frameCountOf(timeline);

  let said = 0;
  let start = frameAt(item.startMs, fps);
  const captions = phrases.flatMap((content, index): TextItem[] => {
    said += timeToSay([content]);
    const end = Math.min(
      Math.max(start + 1, frameAt(item.startMs + (lengthMs * said) / total, fps)),
      lastFrame,
    );
    if (end <= start) return [];
    const times = { startMs: msOfFrame(start, fps), endMs: msOfFrame(end, fps) };
    start = end;
    return [{ ...style, ...times, id: `${prefix}${index + 1}`, content }];
  });
  if (others.length + captions.length > limits.texts) return timeline;
  return { ...timeline, texts: [...others, ...captions] };
}

const usualLetterMs = 62;
/** Fewer letters than this say little about a voice's pace. */
const leastLettersTimed = 10;

/** Whether the video's end may have cut a speech item's captions short. */
export const captionsReachEnd = (timeline: Timeline, item: SpeechItem): boolean =>
  captionsOf(timeline, item).some(
    ({ endMs }) => frameAt(endMs, timeline.canvas.fps) >= frameCountOf(timeline),
  );

/**
 * Makes an item's captions again after an edit, at the pace that they had before it. A phrase that has stayed keeps
 * its caption's own words and look. Speech without captions gets none.
 */
export function refitCaptions(before: Timeline, timeline: Timeline, id: string): Timeline {
  const [old, item] = [before, timeline].map(({ speech }) => speech.find((candidate) => candidate.id === id));
  if (!old || !item || captionsOf(before, old).length === 0) return timeline;
  const earlier = captionPhrases(old.text).flatMap((phrase, index) =>
    before.texts
      .filter((text) => text.id === `${captionPrefix(old)}${index + 1}`)
      .map((caption) => ({ phrase, caption })),
  );
  const whole = captionsReachEnd(before, old) ? earlier.slice(0, -1) : earlier;
  const letters = timeToSay(whole.map(({ phrase }) => phrase));
  const shownMs = whole.reduce((sum, { caption }) => sum + caption.endMs - caption.startMs, 0);
  const letterMs = letters < leastLettersTimed ? usualLetterMs : shownMs / letters;

  const refitted = addCaptions(timeline, item, letterMs * timeToSay(captionPhrases(item.text)));
  const made = new Set(captionsOf(refitted, item));
  const texts = refitted.texts.map((text) => {
    const kept = made.has(text) && earlier.find(({ phrase }) => phrase === text.content)?.caption;
    return kept ? { ...kept, id: text.id, startMs: text.startMs, endMs: text.endMs } : text;
  });
  return { ...refitted, texts };
}
