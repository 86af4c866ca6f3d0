import { findAll, fold, quotationsIn } from '../words/terms';

const shorthand: Record<string, string> = {
  u: 'you',
  n: 'and',
  pls: 'please',
  plz: 'please',
  abt: 'about',
  bc: 'because',
  cos: 'because',
  txt: 'text',
  teh: 'the',
  hrs: 'hours',
  vol: 'volume',
};

const keyWords =
  `bigger smaller larger brighter brighten darker louder quieter longer shorter earlier sooner remove delete music volume title
  price caption colour color contrast saturation voiceover bottom yellow orange purple white black green blue right`.split(
    /\s+/,
  );

/** The same for a word with two letters swapped, or with one doubled or undoubled. */
const shapeOf = (word: string) => `${word.charAt(0)}${[...new Set(word)].sort().join('')}`;
const byShape = new Map(keyWords.map((word) => [shapeOf(word), word]));

/** Mends the slips and shorthand of phone typing, outside quotations. `isWord` keeps real words from being mended. */
export function tidyTyping(text: string, isWord: (word: string) => boolean): string {
  // Half-width katakana is the one form that folding cannot mend character by character.
  const typed = text
    .replace(/[\uFF66-\uFF9F]+/g, (kana) => kana.normalize('NFKC'))
    // Folding would turn a list's circled numbers into digits.
    .replace(/[①-⑳]/g, '\n');
  const quotations = quotationsIn(fold(typed));
  return findAll(/(?<![\w'’@#.-])[A-Za-z][a-z]*(?![\w'’-])/, typed).reduceRight(
    (result, { text: word, start, end }) => {
      const meant = Object.hasOwn(shorthand, word)
        ? shorthand[word]
        : byShape.get(shapeOf(word.toLowerCase()));
      const quoted = quotations.some((quotation) => quotation.start < start && quotation.end > end);
      // A capital in mid-sentence marks a name.
      const isName = /^[A-Z]/.test(word) && !/(?:^|[.!?]\s+)$/.test(typed.slice(0, start));
      const mends =
        meant &&
        meant !== word.toLowerCase() &&
        !quoted &&
        !isName &&
        (Object.hasOwn(shorthand, word) || !isWord(word));
      return mends ? result.slice(0, start) + meant + result.slice(end) : result;
    },
    typed,
  );
}
