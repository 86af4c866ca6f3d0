import { limits } from '../limits';
import { frameAt, msOfFrame } from '../timeline/frames';
import { frameCountOf } from '../timeline/placement';
import type { SpeechItem, TextItem, Timeline } from '../timeline/timeline.schema';

const wide = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー、。！？]/u;
/** About one line of a 9:16 canvas. */
const captionWidth = 26;

/** In Latin letters. A Japanese character is twice as wide, and takes about twice as long to say. */
const widthOf = (text: string) => [...text].reduce((sum, letter) => sum + (wide.test(letter) ? 2 : 1), 0);

// Japanese has no spaces; a phrase tends to end where its hiragana does.
const wordEnd = /(?<=\s)(?=\S)|(?<=\p{Script=Hiragana})(?=[\p{Script=Han}\p{Script=Katakana}A-Za-z\d「])/u;
const clauseEnd = /(?<=[,;:]\s|[、，])/u;
const sentenceEnd = /(?<=[.!?…]["'”’)]?)\s+|(?<=[。！？])(?![。！？」』）])|\n+/u;

function wordsOf(sentence: string): string[] {
  return sentence.split(wordEnd).flatMap((word) => {
    if (widthOf(word) <= captionWidth) return [word];
    return word.match(/(?:\P{M}\p{M}*){1,12}|\p{M}+/gu) ?? [];
  });
}

/** Cuts a long clause into pieces of similar width, so that no word is left alone on screen. */
function evenPieces(clause: string): string[] {
  const width = widthOf(clause);
  const pieces = Array.from({ length: Math.ceil(width / captionWidth) }, () => '');
  let before = 0;
  for (const word of wordsOf(clause)) {
    pieces[Math.floor(((before + widthOf(word) / 2) / width) * pieces.length)] += word;
    before += widthOf(word);
  }
  return pieces;
}

/** Clauses share a caption while they fit. */
function phrasesOf(sentence: string): string[] {
  const groups: string[] = [];
  for (const clause of sentence.split(clauseEnd)) {
    const joined = (groups.at(-1) ?? '') + clause;
    if (widthOf(joined) <= captionWidth) groups.splice(-1, 1, joined);
    else groups.push(clause);
  }
  return groups
    .flatMap(evenPieces)
    .map((piece) => piece.trim())
    .filter(Boolean);
}

/** A voice pauses at punctuation; the numbers are letters' worth of time. */
const timeToSay = (phrase: string) =>
  widthOf(phrase) + (/[.!?…。！？]$/.test(phrase) ? 6 : /[,;:、，]$/.test(phrase) ? 3 : 1);

const captionPrefix = (item: SpeechItem) => `${[...item.id].slice(0, 48).join('')}:caption`;

export const captionsOf = (timeline: Timeline, item: SpeechItem): TextItem[] =>
  timeline.texts.filter(({ id }) => id.startsWith(captionPrefix(item)));

/** The captions that were made together with a text, itself included. An ordinary text has none. */
export function fellowCaptions(timeline: Timeline, id: string): TextItem[] {
  const prefix = /^.*:caption(?=\d+$)/su.exec(id)?.[0];
  return prefix ? timeline.texts.filter((text) => text.id.startsWith(prefix)) : [];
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
  const phrases = item.text.split(sentenceEnd).flatMap(phrasesOf);
  const total = phrases.reduce((sum, phrase) => sum + timeToSay(phrase), 0);
  const lastFrame = frameCountOf(timeline);

  let said = 0;
  let start = frameAt(item.startMs, fps);
  const captions = phrases.flatMap((content, index): TextItem[] => {
    said += timeToSay(content);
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
