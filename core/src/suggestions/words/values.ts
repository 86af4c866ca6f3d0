import { numberWordPattern, numberWords } from './numbers';
import { findAll, fold, terms, type Found } from './terms';

const month = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]{0,2}uary|ch|il|e|y|ust|t|[a-z]{1,3}ber)?\.?`;
const ordinal = '(?:st|nd|rd|th)';
const digits = /\d+(?:[.,]\d+)*/;

/** Facts that titles state and clients correct. */
export const valueKinds = {
  price: /[$€£¥]\s?\d+(?:[.,]\d+)*|\d+(?:[.,]\d+)*\s?(?:円|yen|dollars|bucks|euros?|pounds|quid)/,
  date: new RegExp(
    String.raw`\b${month} (?:the )?\d{1,2}${ordinal}?\b|\b\d{1,2}${ordinal}? (?:of )?${month}(?![a-z])|\d{1,2}月\d{1,2}日|\b\d{1,2}/\d{1,2}\b`,
  ),
  hour: /\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m(?![a-z])|\d{1,2}時(?!間)(?:半|\d+分)?/,
  weekday: /(?:mon|tues|wednes|thurs|fri|satur|sun)day|[月火水木金土日](?=曜)/,
  month: terms(
    'january|february|march|april|june|july|august|september|october|november|december',
    String.raw`\d{1,2}月`,
  ),
  year: /(?<![\d,.$-])(?:19|20)\d\d(?!,?\d|[円-])/,
  address:
    /(?:https?:\/\/)?[a-z0-9-]+(?:\.[a-z0-9-]+)*\.(?:com|net|org|jp|co|io|uk|app|shop|example)\b[/a-z0-9-]*/,
  handle: /[@#](?![\da-f]{6}\b)[a-z][a-z0-9_]{2,}/,
  phone: /(?<![\d:])(?:\d{2,4}-\d{3,4}(?:-\d{4})?|0\d{2,4} \d{3,4} ?\d{3,4})/,
};
export const contactDetail = new RegExp(
  [valueKinds.address, valueKinds.handle, valueKinds.phone].map(({ source }) => source).join('|'),
);

const countPattern = new RegExp(
  String.raw`(${month} )?(${digits.source}|\b(?:${numberWordPattern})\b) ?(%|[a-z]+|\p{sc=Han})?`,
  'gu',
);

/** Numbers with the unit that follows, such as "5分" and "thirty days". The day of a date has the unit 日. */
const counted = (folded: string) =>
  [...folded.matchAll(countPattern)].map(({ 1: monthName = '', 2: number = '', 3: unit = '', index }) => ({
    text: number,
    start: index + monthName.length,
    end: index + monthName.length + number.length,
    unit: monthName || new RegExp(`^${ordinal}$`).test(unit) ? '日' : unit.replace(/s$/, ''),
  }));

const digitsOf = ({ text, start }: Found) =>
  findAll(digits, text).map((part) => ({ ...part, start: start + part.start, end: start + part.end }));
const plain = ({ text }: Found) =>
  String(numberWords.get(text) ?? text).replace(/,|\s|\.00|(?<=\d)(?:st|nd|rd|th)/g, '');

const closing = /clos|until|till|shut|\bend|閉|まで|終/;
const aboutPrice = /price|cost|charg|価格|値段|金額|料金/;
const bareNumber = /(?<=\b(?:is|be|to|it'?s|now) |は)\d+(?:[.,]\d+)*(?= ?(?:$|[,.!。](?!\d)|now|not|です))/;
const bareHour = new RegExp(
  String.raw`(?<=\b(?:open|clos|shut)[a-z]*(?:(?: [a-z]+)? (?:at|from|until|till|til))? )(?:\d{1,2}(?:[:.]\d\d)?|${numberWordPattern})\b`,
);

/** A price, date, hour or count in `said` that contradicts one in `content`, each as it should be typed. */
export function correctedValue(
  content: string,
  said: string,
): { old: string; new: string; start: number; end: number; quotesOld: boolean } | undefined {
  const [shown, heard] = [fold(content), fold(said)];
  const [prices, hours] = [findAll(valueKinds.price, shown), findAll(valueKinds.hour, shown)];
  const offeredPrices = [
    valueKinds.price,
    aboutPrice.test(heard) ? bareNumber : /(?<![\d:])(?:\d+\.\d\d|\d+(?:,\d{3})+)(?![\ds秒]| ?[ap]m| sec)/,
  ];
  const [ownCounts, saidCounts] = [
    counted(shown).filter(({ unit }) => unit && !/^(?:秒|sec)/.test(unit)),
    counted(heard),
  ];

  const comparisons: [olds: Found[], news: Found[]][] = [
    // Only the digits change, so "25 bucks" keeps the title's own currency sign.
    [prices.flatMap(digitsOf), offeredPrices.flatMap((kind) => findAll(kind, heard)).flatMap(digitsOf)],
    ...Object.values(valueKinds).flatMap((kind): [Found[], Found[]][] =>
      kind === valueKinds.price ? [] : [[findAll(kind, shown), findAll(kind, heard)]],
    ),
    [hours.flatMap((hour) => digitsOf(hour).slice(0, 1)), findAll(bareHour, heard)],
    ...ownCounts.map(({ unit }): [Found[], Found[]] => [
      ownCounts.filter((count) => count.unit === unit),
      saidCounts.filter((count) => count.unit === unit),
    ]),
  ];
  for (const [olds, news] of comparisons) {
    const fresh = news.filter((value) => !olds.some((old) => plain(old) === plain(value))).at(-1);
    const quoted = olds.find((old) => news.some((value) => plain(old) === plain(value)));
    const old = quoted ?? (closing.test(heard) || fresh?.text.includes('pm') ? olds.at(-1) : olds[0]);
    if (!fresh || !old) continue;
    const typed =
      /\d/.test(old.text) && numberWords.has(fresh.text)
        ? plain(fresh)
        : said.slice(fresh.start, fresh.end).normalize('NFKC');
    return {
      old: content.slice(old.start, old.end),
      new: typed.replace(/ (?=[ap]m$)/, ''),
      start: fresh.start,
      end: fresh.end,
      quotesOld: quoted !== undefined,
    };
  }
  return undefined;
}
