import type { TextItem } from '../../timeline/timeline.schema';
import type { Intent } from '../intent';
import { gapTo, textsAtHand, textsInView, type Scene } from '../scene';
import { colorDistance, colorsIn } from '../words/colors';
import { splitLandmark } from '../words/likeness';
import { textRoles } from '../words/nouns';
import { fold, terms } from '../words/terms';
import { contactDetail, valueKinds } from '../words/values';
import { readDrawing } from './drawing';
import { mentionWeight, nearlyQuotes } from './mentions';
import { best, momentOf } from './moment';

const holds = (words: RegExp) => (text: TextItem) => Number(words.test(fold(text.content)));
const relativeSize = (text: TextItem, all: TextItem[]) =>
  text.sizePt / Math.max(...all.map(({ sizePt }) => sizePt));
const statesFact = holds(
  new RegExp([valueKinds.price, valueKinds.date, valueKinds.hour].map(({ source }) => source).join('|')),
);

/** How much a text looks like each role, from 0 to 1. */
const looksLike: Record<keyof typeof textRoles, (text: TextItem, all: TextItem[]) => number> = {
  // Any large text can be "the title", so the one in view wins over the largest.
  title: (text, all) => relativeSize(text, all) * 0.8,
  opener: (text, all) => Number(all.every(({ startMs }) => startMs >= text.startMs)),
  name: (text) => (1 - statesFact(text)) * 0.6,
  price: holds(new RegExp(`${valueKinds.price.source}|%|free|無料`)),
  date: holds(valueKinds.date),
  hours: holds(valueKinds.hour),
  action: holds(
    terms(
      'order|buy|shop|book|join|sign up|visit|call|apply|follow|subscribe|download|link',
      '応募|予約|注文|購入|登録|検索|こちら',
    ),
  ),
  contact: holds(contactDetail),
  place: holds(terms('road|rd|street|st|avenue|ave|lane|drive|square', '丁目|番地|駅|[市区町]')),
  terms: (text, all) => (text.y > 0.75 ? 1.4 - relativeSize(text, all) : 0),
  label: (text) => Number(text.y > 0.65 && text.y < 0.9) * 0.5,
};

/** "The one at the bottom", and not "to the bottom". */
const descriptions: [RegExp, (text: TextItem) => number][] = [
  [
    /(?:bottom|lower) (?!left|right|of|the|it)[a-z]|(?:at|on|along|from|off) the (?:very )?bottom|下(?:部|側|段)?(?:の(?!方[にへ])|にある)/,
    ({ y }) => y,
  ],
  [
    /(?:top|upper) (?!left|right|of)[a-z]|(?:at|on|from) the (?:very )?top|上(?:部|側|段)?(?:の(?!方[にへ])|にある)/,
    ({ y }) => 1 - y,
  ],
  [
    /middle (?!of)[a-z]|in the (?:middle|cent)|(?:真ん中|中央)(?:の|にある)/,
    ({ y }) => 1 - Math.abs(y - 0.5) * 2,
  ],
  [
    /(?:small|little|tiny) (?:[a-z]+ )?(?:text|line|one|writing|words)|小さ[いな](?:文字|テロップ)/,
    ({ sizePt }) => 40 / sizePt,
  ],
  [
    /(?:big|large|main) (?:[a-z]+ )?(?:text|line|one|writing|words)|大き[いな](?:文字|テロップ)/,
    ({ sizePt }) => sizePt / 100,
  ],
];
const everyText =
  /\b(?:all|every) (?:of )?(?:the )?(?:text|title|caption)|(?:全部|すべて|全て)の(?:文字|テロップ|テキスト)|(?:文字|テロップ).{0,2}(?:全部|すべて|全て|全体的)/;

/** How strongly words name a text: by quoting it, by its role, or by its color. */
function evidenceFor(text: TextItem, words: string, all: TextItem[], wantedColor = ''): number {
  const roles = Object.entries(looksLike).flatMap(([role, likeness]) =>
    textRoles[role as keyof typeof textRoles].test(words) ? [likeness(text, all)] : [],
  );
  const colored = colorsIn(words).some(
    ({ hex, text: name }) => !wantedColor.includes(name) && colorDistance(hex, text.color) < 0.15,
  );
  return (
    Math.min(8, mentionWeight(text.content, words) * 3) +
    Number(nearlyQuotes(text.content, words)) * 2 +
    Math.max(0, ...roles) * 6 +
    Number(colored) * 3
  );
}

/** Where nothing else tells two texts apart, the one that needs the change most. */
function need(intent: Intent, text: TextItem): number {
  if (intent.change === 'bigger' || intent.change === 'color') return 12 / text.sizePt;
  if (intent.change === 'earlier' || intent.change === 'retime') return text.startMs / 100_000;
  if (intent.change === 'longer') return 300 / Math.max(1000, text.endMs - text.startMs);
  if (intent.change === 'move' && intent.to === 'inward')
    return Math.max(Math.abs(text.y - 0.5), Math.abs(text.x - 0.5));
  if (intent.change === 'move' && intent.to === 'up') return text.y / 3;
  return text.sizePt / 400;
}

/** The texts that an intent is about: one as a rule, and several when the words say so. */
export function findTexts(intent: Intent, scene: Scene): TextItem[] {
  const texts = textsAtHand(scene);
  const words = splitLandmark(fold(intent.named)).own;
  const whole = splitLandmark(fold(scene.text)).own;
  const timeMs = momentOf(intent, scene);
  const evidence = (text: TextItem, part: string) =>
    evidenceFor(text, part, texts, intent.change === 'color' ? fold(intent.to) : '');
  const nearness = (text: TextItem) => {
    const gapMs = gapTo(text, timeMs);
    // Someone who could not finish reading writes just after the text has gone.
    const justLeft = intent.change === 'longer' && timeMs >= text.endMs && gapMs < 1500;
    return justLeft ? 4.3 : gapMs === 0 ? 4 : Math.max(0, 2.5 - gapMs / 2000);
  };

  if (intent.change !== 'reword') {
    if (everyText.test(words))
      return /here|ここ|この/.test(words) ? textsInView(scene) : scene.timeline.texts;
    if (terms('both|these two', '両方|どちらも').test(words)) return textsInView(scene);
    const listed = words
      .split(/ and |と(?=[^も])/)
      .flatMap((part) =>
        best(texts, (text) => (evidence(text, part) >= 3 ? evidence(text, part) + nearness(text) : 0)),
      );
    if (new Set(listed).size > 1) return [...new Set(listed)];
  }

  const { marked } = readDrawing(scene);
  const old = intent.change === 'reword' ? fold(intent.old) : '';
  const placesIt = intent.change === 'move' && /\b(?:put|place|be|better|sit|live)\b/.test(words);
  return best(texts, (text) => {
    const signs =
      evidence(text, words) +
      (marked.includes(text) ? 5 : 0) +
      (old && fold(text.content).includes(old) ? 10 : 0) +
      nearness(text);
    const described = descriptions.reduce(
      (sum, [phrase, fit]) => sum + (phrase.test(words) && !placesIt ? fit(text) * 2.5 : 0),
      0,
    );
    return signs && signs + described + need(intent, text) + evidence(text, whole) / 4;
  });
}

/** The other text in "the same size as the price" and "under the title". */
export function findLandmark(said: string, target: TextItem, scene: Scene): TextItem | undefined {
  const texts = textsAtHand(scene);
  const { landmark } = splitLandmark(said);
  const others = texts.filter(({ id }) => id !== target.id);
  const vague =
    terms('others?|rest|text|line|one|everything', '他|ほか|文字|テロップ').test(landmark) ||
    terms('together|sync', '同時').test(said);
  return best(others, (text) => {
    const signs = evidenceFor(text, landmark, texts) + Number(vague);
    return signs && signs + 1 / (1 + gapTo(text, target.startMs) / 1000);
  })[0];
}
