import type { Ask } from '../intent';
import { textsInView, type Scene } from '../scene';
import { editDistance, findAll, fold, isSwapOf, terms } from '../words/terms';

export const misspelling = terms(
  "typos?|(?:mis)?spel[a-z]+|sp|(?:missing|extra|has|needs) (?:an? |another )?(?:letter|[b-z]|'[a-z]')|(?:two|double|one) [a-z]'?s?",
  '誤字|誤変換|変換ミス|漢字|[にと]なって(?:ます|います|る)|(?:って|と)(?:言って|書いて|笑|w)|\\*[a-z]',
);

const wordsOf = (text: string) => findAll(/[a-z]{4,}/, fold(text)).map((word) => word.text);
const stemOf = (word: string) => word.replace(/(?:s|e?d)$/, '');

/** Two letters swapped is the commonest slip. */
const likeliestOf = (word: string, corrections: string[], mostSlips: number) =>
  corrections.find((other) => isSwapOf(other, word)) ??
  corrections.find((other) => other[0] === word[0] && editDistance(other, word) <= mostSlips);

/** Kanji in the comment that differ by one from kanji on screen, which the comment quotes as well. */
function kanjiSlip(content: string, said: string): [old: string, meant: string][] {
  const runs = findAll(/[一-鿿]{2,}/, said).map(({ text }) => text);
  return runs.flatMap((old) =>
    runs
      .filter(
        (meant) =>
          content.includes(old) &&
          !content.includes(meant) &&
          meant.length === old.length &&
          editDistance(old, meant) === 1,
      )
      .map((meant): [string, string] => [old, meant]),
  );
}

/** A misspelled word on screen, with the spelling that the comment gives, or else the dictionary's. */
export function readSpelling(scene: Scene): Ask | undefined {
  const said = wordsOf(scene.text);
  const pointedOut = misspelling.test(fold(scene.text));
  const shown = [...new Set([...textsInView(scene), ...scene.timeline.texts])].flatMap((text) =>
    wordsOf(text.content).map((word) => ({ word, inView: textsInView(scene).includes(text) })),
  );
  const reword = (old: string, words: string): Ask => ({ about: 'text', change: 'reword', old, new: words });
  const isStarred = (word: string) =>
    [`*${word}`, `${word}*`].some((form) => fold(scene.text).includes(form));

  const japanese = textsInView(scene).flatMap(({ content }) => kanjiSlip(content, scene.text));
  if (japanese[0]) return reword(...japanese[0]);
  for (const { word } of shown) {
    const isNear = (other: string) =>
      other[0] === word[0] &&
      stemOf(other) !== stemOf(word) &&
      editDistance(other, word) <= (isStarred(other) ? 3 : word.length > 6 ? 2 : 1);
    const given = said.find(
      (other) =>
        isNear(other) &&
        !shown.some((entry) => entry.word === other) &&
        scene.spelling.isWord(other) >= scene.spelling.isWord(word),
    );
    if (given && (pointedOut || (!scene.spelling.isWord(word) && scene.spelling.isWord(given))))
      return reword(word, given);
  }
  // Names are in no dictionary either, so a word that the comment quotes is the only suspect.
  const unknown = shown.filter(({ word }) => !scene.spelling.isWord(word));
  const quoted = unknown.filter(({ word }) => said.includes(word));
  const suspects =
    quoted.length > 0
      ? quoted.filter(() => pointedOut || said.length <= 3)
      : unknown.filter(({ inView }) => pointedOut && inView);
  for (const { word } of suspects) {
    const mended = likeliestOf(word, scene.spelling.corrections(word), quoted.length > 0 ? 2 : 1);
    if (mended) return reword(word, mended);
  }
  return undefined;
}
