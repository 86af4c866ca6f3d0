import { terms, type Span } from './terms';

const numberWords: Record<string, number> = {
  'half a': 0.5,
  'a half': 0.5,
  'a couple': 2,
  couple: 2,
  'a few': 3,
  few: 3,
  another: 1,
  an: 1,
  a: 1,
  数: 3,
  ...Object.fromEntries(
    [
      'one two three four five six seven eight nine ten eleven twelve',
      '一 二 三 四 五 六 七 八 九 十',
    ].flatMap((list) => list.split(' ').map((word, index) => [word, index + 1])),
  ),
};

const digits = String.raw`\d+(?:\.\d+)?`;
const clock = String.raw`\d{0,2}:\d\d(?:\.\d+)?(?! ?[ap]\.?m)|\d+分\d+秒`;
const count = `${digits}|${Object.keys(numberWords).join('|')}`;
const unit = String.raw`(?: (?:of|more|extra|full))?[ -]?(?:(?:seconds?|secs?|(?<=\d ?)s)(?![a-z])|秒)`;
const joiner = ' ?(?:-|~|—|to|and|until|till|through|thru|から|ー)、? ?';
const moment = `(?<![a-z0-9$.:])(?:(${clock})|(${count})${unit})`;

function msOf(word: string): number {
  const [minutes, seconds] = word.replace('秒', '').split(/[:分]/);
  const total = seconds ? Number(minutes) * 60 + Number(seconds) : (numberWords[word] ?? Number(word));
  return Math.round(total * 1000);
}

export interface SaidTime extends Span {
  ms: number;
  /** Written as 0:12, which is a moment and never a length. */
  clock: boolean;
}

export const timesIn = (folded: string): SaidTime[] =>
  [...folded.matchAll(new RegExp(moment, 'g'))].map((match) => ({
    ms: msOf(match[1] ?? match[2] ?? ''),
    clock: match[1] !== undefined,
    start: match.index,
    end: match.index + match[0].length,
  }));

export interface Range {
  startMs: number;
  endMs: number;
}

/** "0:12-0:15", "from 12 to 15 seconds", "12秒から15秒". */
export function rangeIn(folded: string): Range | undefined {
  const side = `(${clock}|${digits})(${unit})?(?:あたり|くらい|ぐらい|頃|目)?`;
  const match = new RegExp(`(?<![0-9$.:])${side}${joiner}(?:about |around )?${side}`).exec(folded);
  if (!match || !/:|秒|\d ?s/.test(match[0])) return undefined;
  const [startMs, endMs] = [msOf(match[1] ?? ''), msOf(match[3] ?? '')];
  return startMs < endMs ? { startMs, endMs } : undefined;
}

export const theStart = terms(
  'start|beginning|opening|intro|front|top of the video|first|outset',
  '最初|冒頭|出だし|頭|始め|はじめ|オープニング|イントロ',
);
export const theEnd = terms(
  '(?:the|very) end|ending|outro|last|final|closing|tail',
  '最後|終わり|ラスト|末尾|エンディング|お尻',
);
export const rightHere = terms(
  'here|this (?:point|moment|frame)|now',
  'ここ|この(?:時点|タイミング|位置|辺)',
);
