const pattern = (source: string) => source.replace(/\s*\n\s*/g, '').replaceAll("'", "'?");

/**
 * Matches whole English words, or Japanese ones anywhere, in folded text.
 * Line breaks in a list are dropped, and apostrophes are optional.
 */
export const terms = (english: string, japanese = ''): RegExp =>
  new RegExp(
    [english && `(?<![a-z])(?:${pattern(english)})(?![a-z])`, pattern(japanese)].filter(Boolean).join('|'),
  );

export interface Span {
  start: number;
  end: number;
}
export interface Found extends Span {
  text: string;
}

export const findAll = (words: RegExp, text: string): Found[] =>
  [...text.matchAll(new RegExp(words, 'g'))].map(({ 0: found, index }) => ({
    text: found,
    start: index,
    end: index + found.length,
  }));

const plainForms: Record<string, string> = { '’': "'", '‘': "'", '“': '"', '”': '"', '〜': '~', '–': '-' };

/** Lower case, with plain forms for full-width and curly ones. Every character keeps its index. */
export const fold = (text: string): string =>
  text.replace(/[^ -@[-~ぁ-ヺ一-鿿]/g, (character) => {
    const plain = plainForms[character] ?? character.normalize('NFKC').toLowerCase();
    return plain.length === 1 ? plain : character;
  });

/** Overwrites spans with a filler, which keeps every other character's index. */
export const blank = (text: string, spans: Span[], filler: string): string =>
  spans.reduce(
    (result, { start, end }) => result.slice(0, start) + filler.repeat(end - start) + result.slice(end),
    text,
  );

/** Quotations in folded text, each with its marks. An apostrophe inside a word opens and closes none. */
export const quotationsIn = (folded: string): Found[] =>
  findAll(
    /"[^"]+"|「[^」]+」|『[^』]+』|【[^】]+】|(?<![a-z0-9])'(?:[^']|(?<=[a-z])'(?=[a-z]))+'(?![a-z])/,
    folded,
  );

export function editDistance(a: string, b: string): number {
  let row = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++)
      next.push(Math.min((row[j + 1] ?? 0) + 1, (next[j] ?? 0) + 1, (row[j] ?? 0) + Number(a[i] !== b[j])));
    row = next;
  }
  return row[b.length] ?? 0;
}

export const isSwapOf = (a: string, b: string): boolean =>
  editDistance(a, b) === 2 && [...a].sort().join() === [...b].sort().join();
