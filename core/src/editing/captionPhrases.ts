const wide = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー、。！？]/u;
/** About one line of a 9:16 canvas. */
const captionWidth = 26;

/** In Latin letters. A Japanese character is twice as wide, and takes about twice as long to say. */
const widthOf = (text: string) => [...text].reduce((sum, letter) => sum + (wide.test(letter) ? 2 : 1), 0);

// Japanese has no spaces; a phrase tends to end at a particle.
const wordEnd =
  /(?<=\s)(?<!\b(?:Dr|Mrs?|Ms|St|Mt)\.\s)(?=\S)|(?<=[のはがをにでとへもやてなるた]|から|より|ぜひ)(?=[おご]?\p{Script=Han}|[\p{Script=Katakana}A-Za-z\d「])/u;
const clauseEnd = /(?<=[,;:]\s|[、，])/u;
const sentenceEnd =
  /(?<=[.!?…]["'”’)]?)(?<!\b(?:Dr|Mrs?|Ms|St|Mt|No|vs)\.)\s+(?![\sa-z])|(?<=[。！？])(?![。！？」』）])|\n+/u;

/** A word that needs two lines wraps in its caption. Only a longer one is cut. */
function wordsOf(sentence: string): string[] {
  return sentence.split(wordEnd).flatMap((word) => {
    if (widthOf(word) <= 2 * captionWidth) return [word];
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

export const captionPhrases = (words: string): string[] => words.split(sentenceEnd).flatMap(phrasesOf);

/** In letters' worth of time. A voice pauses at punctuation. */
export const timeToSay = (phrases: string[]): number =>
  phrases.reduce(
    (sum, phrase) =>
      sum + widthOf(phrase) + (/[.!?…。！？]$/.test(phrase) ? 6 : /[,;:、，]$/.test(phrase) ? 3 : 1),
    0,
  );
