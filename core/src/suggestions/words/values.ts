import { findAll, fold, type Found } from './terms';

const month = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:[a-z]{0,2}uary|ch|il|e|y|ust|t|[a-z]{1,3}ber)?\.?`;
const ordinal = '(?:st|nd|rd|th)';

/** Facts that titles state and clients correct. */
export const valueKinds = {
  price: /[$€£¥]\s?\d+(?:[.,]\d+)*|\d+(?:[.,]\d+)*\s?(?:円|yen|dollars|bucks|euros?|pounds)/,
  date: new RegExp(
    String.raw`\b${month} \d{1,2}${ordinal}?\b|\b\d{1,2}${ordinal}? (?:of )?${month}(?![a-z])|\d{1,2}月\d{1,2}日|\b\d{1,2}/\d{1,2}\b`,
  ),
  hour: /\d{1,2}(?::\d\d)? ?[ap]\.?m(?![a-z])|\d{1,2}時(?!間)(?:半|\d+分)?/,
  weekday: /(?:mon|tues|wednes|thurs|fri|satur|sun)day|[月火水木金土日]曜日?/,
  contact:
    /(?:https?:\/\/)?[a-z0-9-]+(?:\.[a-z0-9-]+)*\.(?:com|net|org|jp|co|io|uk|app|shop)\b[/a-z0-9-]*|[@#][a-z][a-z0-9_]{2,}|\d{2,4}-\d{3,4}(?:-\d{4})?/,
};

/** Numbers with the unit that follows, such as "5分" and "30 days". The day of a date has the unit 日. */
const counted = (folded: string) =>
  [
    ...folded.matchAll(new RegExp(String.raw`(${month} )?(\d+(?:[.,]\d+)*) ?(%|[a-z]+|\p{sc=Han})?`, 'gu')),
  ].map(({ 1: monthName = '', 2: number = '', 3: unit = '', index }) => ({
    text: number,
    start: index + monthName.length,
    end: index + monthName.length + number.length,
    unit: monthName || new RegExp(`^${ordinal}$`).test(unit) ? '日' : unit.replace(/s$/, ''),
  }));

const bare = ({ text }: Found) =>
  text.replace(/,|\s|曜日?|\.00|(?<=\d)(?:st|nd|rd|th)|yen|円|dollars|bucks|[$€£¥]/g, '');

/** A price, date, hour or count in `said` that contradicts one in `content`, each as it was typed. */
export function correctedValue(content: string, said: string): { old: string; new: string } | undefined {
  const [shown, heard] = [fold(content), fold(said)];
  const pick = (olds: Found[], news: Found[]) => {
    const fresh = news.filter((value) => !olds.some((old) => bare(old) === bare(value))).at(-1);
    if (!fresh) return undefined;
    const quoted = olds.find((old) => news.some((value) => bare(old) === bare(value)));
    const closing = /clos|until|till|shut|end|閉|まで|終/.test(heard) || /pm/.test(fresh.text);
    const old = quoted ?? (closing ? olds.at(-1) : olds[0]);
    return old && { old: content.slice(old.start, old.end), new: said.slice(fresh.start, fresh.end) };
  };

  const prices = findAll(valueKinds.price, shown);
  if (prices.length > 0) {
    // Only the digits change, so "25 bucks" keeps the title's own currency sign.
    const digitsOf = ({ text, start }: Found) =>
      findAll(/\d+(?:[.,]\d+)*/, text).map((part) => ({
        ...part,
        start: start + part.start,
        end: start + part.end,
      }));
    const named =
      /price|cost|価格|値段|金額|料金/.test(heard) &&
      /(?<=\b(?:is|be|to|it'?s|now) |は)\d+(?:\.\d\d)?(?= ?(?:$|[,.!。]|now|not|です))/;
    const offered = [
      ...findAll(valueKinds.price, heard),
      ...findAll(named || /(?<![\d:$])\d+\.\d\d(?![\ds秒])/, heard),
    ];
    const price = pick(prices.flatMap(digitsOf), offered.flatMap(digitsOf));
    if (price) return price;
  }
  for (const kind of [valueKinds.date, valueKinds.hour, valueKinds.weekday, valueKinds.contact]) {
    const value = pick(findAll(kind, shown), findAll(kind, heard));
    if (value) return value;
  }
  const [olds, news] = [counted(shown), counted(heard)];
  for (const { unit } of olds.filter((old) => old.unit && !/^(?:秒|sec|%)/.test(old.unit))) {
    const sameUnit = (value: { unit: string }) => value.unit === unit;
    const count = pick(olds.filter(sameUnit), news.filter(sameUnit));
    if (count) return count;
  }
  return undefined;
}
