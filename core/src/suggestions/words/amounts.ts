import { terms } from './terms';

const slightly = terms(
  'a (?:little|bit|touch|tad|hair|notch|smidge|fraction)|slightly|little bit|tiny bit|somewhat',
  '少し|すこし|ちょっと|ちょい|やや|若干|気持ち|わずか|少々|(?:一|ひと)(?:回|まわ)り',
);
const greatly = terms(
  'way|much|a lot|lots|far|significantly|massively',
  'かなり|だいぶ|ずっと|大幅|思い切|ぐっと|全然',
);

/** How many ordinary steps the words ask for. */
export const stepsIn = (folded: string): number =>
  slightly.test(folded) ? 0.6 : greatly.test(folded) ? 1.6 : 1;

/** "twice", "half", "1.5倍" as a factor. */
export function factorIn(folded: string): number | undefined {
  const times = /(\d+(?:\.\d+)?) ?(?:x(?![a-z])|times|倍)/.exec(folded);
  if (times) return Number(times[1]);
  if (/(?:one and a|again by) half|half (?:as big )?again/.test(folded)) return 1.5;
  if (terms('twice|double', '倍').test(folded)) return 2;
  return terms('half(?! a sec)|halve', '半分').test(folded) ? 0.5 : undefined;
}

const directing = terms(
  'by|up|down|[a-z]+er|more|less|reduce|increase|boost|raise|drop|cut|shrink',
  '[上下]げ|[大小][きさ]|アップ|ダウン',
);

/** A percentage as a share, and whether it is the level to reach ("to 30%") or the size of the change. */
export function percentIn(folded: string): { share: number; level: boolean } | undefined {
  const match = /(\d+(?:\.\d+)?) ?(%|percent|パー(?:セント)?|割)/.exec(folded);
  // The editor's own scale, as in "take it to 0.55".
  const fraction = /\bto (0?\.\d+)(?! ?[\ds])/.exec(folded);
  if (!match) return fraction ? { share: Number(fraction[1]), level: true } : undefined;
  const [before, after] = [folded.slice(0, match.index), folded.slice(match.index + match[0].length)];
  return {
    share: Number(match[1]) / (match[2] === '割' ? 10 : 100),
    level:
      !/^ (?:[a-z]+er|more|less)\b/.test(after) &&
      !/(?:\bby (?:[a-z]+ )?|[+-])$/.test(before) &&
      (/\b(?:to|at|be|least|around|about|than) (?:about |around |like |maybe |roughly )?$/.test(before) ||
        /^(?:くらい|ぐらい|程度|ほど)?(?:に|まで|で)/.test(after) ||
        !directing.test(folded)),
  };
}

/** A volume given without its percent sign, as in "try 50". */
export function bareLevelIn(folded: string): { share: number; level: true } | undefined {
  const number = /\b(?:try|to|more like|make it) (\d{2}|100)(?=[.!?]?(?:$|,| please| instead))/.exec(
    folded,
  )?.[1];
  return number ? { share: Number(number) / 100, level: true } : undefined;
}

export const decibelsIn = (folded: string): number | undefined =>
  Number(/(\d+(?:\.\d+)?) ?(?:db|decibel|デシベル)/.exec(folded)?.[1]) || undefined;

const pointSize =
  /(?<!\d|from |not |今の|現状)(\d{2,3}) ?(?:pt|px|points?|ポイント)|(?:size (?:to |of )?|サイズ[をは]|^(?:title|heading|text|font) to )(\d{2,3})(?![\d%:.]| ?s)/g;

/** Where two sizes are named, the wish follows the complaint, and differs from the size `now`. */
export const pointSizeIn = (folded: string, now?: number): number | undefined =>
  [...folded.matchAll(pointSize)]
    .map((match) => Number(match[1] ?? match[2]))
    .findLast((size) => size !== now);
