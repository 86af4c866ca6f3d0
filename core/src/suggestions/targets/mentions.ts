import { editDistance, findAll, fold, isSwapOf, terms, type Found } from '../words/terms';

const filler = terms(
  `an?|the|and|or|of|to|in|on|at|for|with|from|is|are|be|it|this|that|here|your?|our|we|us|my|see|come|only|new|now|up|get|all|more|
   something|every|first|ends?|open`,
);

/** Words, numbers and single Japanese characters: the pieces by which a comment can quote a title. */
export const piecesOf = (folded: string): Found[] =>
  findAll(/[$€£¥]?\d+(?:[.,:]\d+)*[a-z]*|[a-zà-ÿ]+(?:'[a-z]+)?|[ぁ-ヿ一-鿿々]/, folded);

/** A word counts 1, and so do two kanji or three katakana. */
const weightOf = ({ text }: Found) =>
  /[ぁ-ゟ]/.test(text)
    ? 0.1
    : /[゠-ヿ]/.test(text)
      ? 0.34
      : /[一-鿿々]|^\d$/.test(text)
        ? 0.5
        : filler.test(text)
          ? 0.15
          : 1;

/** "4.50" quotes "$4.50". */
const bare = (piece: Found | undefined) => piece?.text.replace(/^[$€£¥]/, '');

interface Mention extends Found {
  weight: number;
}

/** The stretches of a folded comment that repeat a stretch of `content`. From a weight of 1.6, it is no chance. */
export function mentionsOf(content: string, folded: string): Mention[] {
  const [own, said] = [piecesOf(fold(content)), piecesOf(folded)];
  const mentions: Mention[] = [];
  for (let at = 0; at < said.length;) {
    const runs = own.map((_, from) => {
      let length = 0;
      while (own[from + length] && bare(own[from + length]) === bare(said[at + length])) length++;
      return length;
    });
    const run = said.slice(at, at + Math.max(0, ...runs));
    const [first, last] = [run[0], run.at(-1)];
    const weight = run.reduce((sum, piece) => sum + weightOf(piece), 0);
    if (first && last && weight >= 0.99)
      mentions.push({
        text: folded.slice(first.start, last.end),
        start: first.start,
        end: last.end,
        weight: run.length === own.length && (run.length > 1 || /\d/.test(first.text)) ? weight + 1 : weight,
      });
    at += Math.max(1, run.length);
  }
  return mentions;
}

/** Whether the comment has a word that is nearly one of the content's, as a correction or a slip would be. */
export function nearlyQuotes(content: string, folded: string): boolean {
  const wordsOf = (text: string) => findAll(/[a-z\d]{4,}/, text).map((word) => word.text);
  const said = wordsOf(folded);
  return wordsOf(fold(content)).some((own) =>
    said.some((word) => own[0] === word[0] && (editDistance(own, word) === 1 || isSwapOf(own, word))),
  );
}

export const certainMention = 1.6;

export const mentionWeight = (content: string, folded: string): number =>
  mentionsOf(content, folded).reduce((sum, { weight }) => sum + weight, 0);
