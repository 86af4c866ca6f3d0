import { numberWordPattern, numberWords } from './numbers';
import { terms, type Span } from './terms';

const looseCounts: Record<string, number> = {
  'half a': 0.5,
  'a couple': 2,
  couple: 2,
  'a few': 3,
  few: 3,
  another: 1,
  an: 1,
  a: 1,
  数: 3,
};

const number = String.raw`\d+(?:\.\d+)?|${numberWordPattern}`;
const clock = String.raw`\d{0,2}:\d\d(?:\.\d+)?(?! ?[ap]\.?m)|\d+分\d+秒`;
const unit = String.raw`(?: (?:of|more|extra|full))?[ -]?(?:(?:seconds?|secs?|(?<=\d ?)s)(?![a-z]| (?:line|text|caption|shot|look))|秒)`;
const joiner =
  ' ?(?:->|-|~|—|→|>|(?:straight |right )?to|and|until|till|til|through|thru|から|ー)、? ?(?:about |around )?';
const wordStart = '(?<![a-z0-9$£€.:])';

function msOf(word: string): number {
  const [minutes, seconds] = word.replace('秒', '').split(/[:分]/);
  const total = seconds
    ? Number(minutes) * 60 + Number(seconds)
    : (numberWords.get(word) ?? looseCounts[word] ?? Number(word));
  return Math.round(total * 1000);
}

export interface SaidTime extends Span {
  ms: number;
  /** Written as 0:12, which is a moment and never a length. */
  clock: boolean;
}

const time = new RegExp(
  `${wordStart}(?:(${clock})|(${number}|${Object.keys(looseCounts).join('|')})( and a half)?${unit}(半| and a half)?)`,
  'g',
);

export function timesIn(folded: string): SaidTime[] {
  const found = [...folded.matchAll(time)].map((match) => ({
    ms: msOf(match[1] ?? match[2] ?? '') + ((match[3] ?? match[4]) ? 500 : 0),
    clock: match[1] !== undefined,
    start: match.index,
    end: match.index + match[0].length,
  }));
  // "The last second", and "stop at 28".
  const single =
    /(?<=\b(?:first|last|final|opening|next) )sec(?:ond)?\b|(?<=\b(?:start|stop|end|finish|in)\b.* (?:at|from) )\d+(?=[.?!]?$)/.exec(
      folded,
    );
  return single
    ? [
        {
          ms: (Number(single[0]) || 1) * 1000,
          clock: false,
          start: single.index,
          end: single.index + single[0].length,
        },
        ...found,
      ]
    : found;
}

/** Whether a time is a point in the video, as in "at about 12 seconds", and not a length. */
export const isMoment = ({ clock, start, end }: SaidTime, folded: string): boolean =>
  clock ||
  /\b(?:at|until|till?|from|after|before)(?: (?:the|about|around|exactly|roughly|precisely))* $/.test(
    folded.slice(0, start),
  ) ||
  /^(?:目|の?[地時]点|あたり|くらい|頃|ちょうど|ぴったり|ジャスト)?(?:から|まで|以降|より|で(?![すは十])| mark| in\b(?! total| all))/.test(
    folded.slice(end),
  );

export interface Range {
  startMs: number;
  endMs: number;
}

const side = `(${clock}|${number})(?:${unit})?(?: mark|あたり|くらい|ぐらい|頃|目)?`;
const range = new RegExp(`${wordStart}${side}${joiner}(?:the )?${side}(?![a-z0-9%時])`);

/** "0:12-0:15", "from twelve to fifteen seconds", "12秒から15秒". `bare` also takes "12 to 15". */
export function rangeIn(folded: string, bare = false): Range | undefined {
  const match = range.exec(folded);
  if (!match || !(bare || /:|秒|sec|\d ?s/.test(match[0]))) return undefined;
  const [startMs, endMs] = [msOf(match[1] ?? ''), msOf(match[2] ?? '')];
  return startMs < endMs ? { startMs, endMs } : undefined;
}

export const theStart = terms(
  'start|beginning|opening|intro|front|top of the video|off the top|first|outset',
  '最初|冒頭|出だし|頭|始め|はじめ|オープニング|イントロ',
);
export const theEnd = terms(
  '(?:the|very) end|ending|outro|last|final|closing|tail',
  '最後|終わり|ラスト|末尾|エンディング|お尻|おしり|ケツ',
);
export const rightHere = terms(
  'here|this (?:point|moment|frame)|now',
  'ここ|この(?:時点|タイミング|位置|辺)',
);
export const fromTheStart = terms(
  `(?:from|at|to|on) the (?:very )?(?:start|beginning|first frame|get-go|off|outset)|(?:right|straight) away|immediately|first frame|frame (?:one|1|zero)`,
  '(?:最初|冒頭|頭|始め|はじめ)から|開始(?:と同時|直後)',
);

/** Whether the words mark out a stretch of the video, as "0:12-0:15" and "the last two seconds" do. */
export const namesStretch = (folded: string): boolean =>
  rangeIn(folded) !== undefined ||
  (timesIn(folded).length > 0 &&
    [theStart, theEnd, terms('next|following|from here', 'ここから')].some((words) => words.test(folded)));
