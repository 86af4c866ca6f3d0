const units = 'one two three four five six seven eight nine'.split(' ');
const teens = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const tens = 'twenty thirty forty fifty'.split(' ');
const kanji = [...'一二三四五六七八九'];

const english = [
  ...units,
  ...teens,
  ...tens.flatMap((ten) => [ten, ...units.map((unit) => `${ten}-${unit}`)]),
];
const japanese = [
  ...kanji,
  ...['十', '二十', '三十'].flatMap((ten) => [ten, ...kanji.map((unit) => ten + unit)]),
];

/** Numbers as words, from one upward. */
export const numberWords = new Map(
  [english, japanese].flatMap((list) => list.map((word, index) => [word, index + 1] as const)),
);

/** A pattern for them, the longest first. */
export const numberWordPattern = [...numberWords.keys()].sort((a, b) => b.length - a.length).join('|');
