import type { Spelling } from '@core/suggestions/scene';
import english from 'dictionary-en';
import nspell from 'nspell';

let checker: ReturnType<typeof nspell> | undefined;
/** Built on first use, since most comments need no dictionary. */
const dictionary = () => (checker ??= nspell(Buffer.from(english.aff), Buffer.from(english.dic)));

export const spelling: Spelling = {
  // The dictionary knows names only with their capital.
  isWord: (word) => dictionary().correct(word.toUpperCase()),
  corrections: (word) => dictionary().suggest(word),
};
