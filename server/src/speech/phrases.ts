/** Engines read out the names of emoji, and eSpeak takes double brackets for phonemes. */
const unspoken =
  /\u200d?\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\p{Variation_Selector}|\u20e3|[\p{Cc}[\]]/gu;

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });
const words = new Intl.Segmenter('ja', { granularity: 'word' });

/** Cuts a phrase in two near its middle: after a comma if there is one, else between words, else anywhere. */
export function halve(phrase: string): [string, string] {
  const middle = phrase.length / 2;
  const nearest = (places: number[]) =>
    places
      .filter((at) => Math.abs(at - middle) < middle * 0.6)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))[0];
  const afterCommas = [...phrase.matchAll(/[,;:]\s|[、，；：]/g)].map(({ index }) => index + 1);
  const at =
    nearest(afterCommas) ??
    nearest([...words.segment(phrase)].map(({ index }) => index)) ??
    Math.ceil(middle);
  return [phrase.slice(0, at), phrase.slice(at)];
}

const withinLength = (phrase: string, longest: number): string[] =>
  phrase.length <= longest ? [phrase] : halve(phrase).flatMap((half) => withinLength(half, longest));

/** What is to be said, in phrases of at most `longest` characters, since engines silently drop what is past their limit. */
export function phrasesOf(text: string, longest: number): string[] {
  const phrases: string[] = [];
  for (const line of text.normalize('NFKC').split('\n')) {
    let open = '';
    // Sentences stay together while they fit, so that "Dr. Lee" is not read as two.
    for (const { segment } of sentences.segment(line.replace(unspoken, ' '))) {
      if (open.length + segment.length > longest) phrases.push(open);
      open = open.length + segment.length > longest ? segment : open + segment;
    }
    phrases.push(open);
  }
  return phrases
    .flatMap((phrase) => withinLength(phrase, longest))
    .map((phrase) => phrase.trim())
    .filter((phrase) => /[\p{L}\p{N}]/u.test(phrase));
}
