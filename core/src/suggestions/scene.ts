import type { TextItem, Timeline } from '../timeline/timeline.schema';

export type Point = readonly [x: number, y: number];

/** An English dictionary, for words in lower case. */
export interface Spelling {
  isWord: (word: string) => boolean;
  /** The likeliest first. */
  corrections: (word: string) => string[];
}

/** A comment, with the timeline that its author was watching. */
export interface Scene {
  timeline: Timeline;
  spelling: Spelling;
  text: string;
  timeMs: number;
  endMs?: number | null;
  annotation?: { strokes: { points: Point[] }[] } | null;
}

/** How long before or after `timeMs` something is on; 0 while it is. */
export const gapTo = ({ startMs, endMs }: { startMs: number; endMs: number }, timeMs: number): number =>
  Math.max(0, startMs - timeMs, timeMs - endMs + 1);

const mostTextsWeighed = 24;

/** Of a timeline with hundreds of captions, those near the comment's time and those that it quotes in full. */
export function textsAtHand({ timeline: { texts }, text, timeMs }: Scene): TextItem[] {
  const distance = (item: TextItem) =>
    text.toLowerCase().includes(item.content.toLowerCase()) ? 0 : gapTo(item, timeMs);
  const near = new Set([...texts].sort((a, b) => distance(a) - distance(b)).slice(0, mostTextsWeighed));
  return texts.filter((item) => near.has(item));
}

/** People pause a moment after they see something, so a text that has just left still counts. */
export const textsInView = ({ timeline, timeMs }: Scene): TextItem[] =>
  timeline.texts.filter((text) => gapTo(text, timeMs) <= 1500);
