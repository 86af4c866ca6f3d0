import { LineBreaker } from 'linebreak';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { Lettering } from './textLook';

/** Part of a paragraph, in UTF-16 offsets. The end is excluded. */
export interface Span {
  start: number;
  end: number;
}

export const lineHeightEm = 1.25;

/** The room between the letters and the edge of a title's box. */
export const paddingOf = ({ backing, sizePt }: Lettering) =>
  backing === 'plate' ? { x: 0.4 * sizePt, y: 0.16 * sizePt } : { x: 0, y: 0 };

/** One per typed line. Pasted text may hold tabs, control codes and decomposed accents. */
export const paragraphsOf = (content: string): string[] =>
  content
    .normalize('NFC')
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/\t/g, ' ').replace(/\p{Cc}/gu, ''));

/**
 * Fills each line in turn, breaking where Unicode allows: between words, and between Japanese characters except
 * before small kana and closing marks. A word too wide for any line breaks between its characters.
 */
export function wrapParagraph(paragraph: string, maxWidth: number, widthOf: (span: Span) => number): Span[] {
  const withoutTrailingSpace = ({ start, end }: Span): Span => ({
    start,
    end: start + paragraph.slice(start, end).trimEnd().length,
  });
  const inkWidth = (span: Span) => widthOf(withoutTrailingSpace(span));

  const pieces: Span[] = [];
  const characters = Array.from(graphemeSegments(paragraph), ({ index, segment }) => ({
    start: index,
    end: index + segment.length,
  }));
  const characterEnds = new Set(characters.map(({ end }) => end));
  for (const { position } of new LineBreaker(paragraph)) {
    if (!characterEnds.has(position)) continue;
    const word = { start: pieces.at(-1)?.end ?? 0, end: position };
    if (inkWidth(word) <= maxWidth) pieces.push(word);
    else pieces.push(...characters.filter(({ start }) => start >= word.start && start < word.end));
  }

  const lines: Span[] = [];
  let [start, filled] = [0, 0];
  for (const piece of pieces) {
    const width = inkWidth(piece);
    if (filled > 0 && width > 0 && filled + width > maxWidth) {
      lines.push({ start, end: piece.start });
      [start, filled] = [piece.start, 0];
    }
    filled += widthOf(piece);
  }
  return [...lines, { start, end: paragraph.length }].map(withoutTrailingSpace);
}
