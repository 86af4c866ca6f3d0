import { clipAtFrame, durationOf, placeClips, type PlacedClip } from '../../timeline/placement';
import { frameAt } from '../../timeline/frames';
import type { SpeechItem, TextItem } from '../../timeline/timeline.schema';
import type { Intent } from '../intent';
import { gapTo, textsInView, type Scene } from '../scene';
import { colorDistance, colorsIn } from '../words/colors';
import { textRoles } from '../words/nouns';
import { fold, terms } from '../words/terms';
import { theEnd, theStart, timesIn } from '../words/times';
import { valueKinds } from '../words/values';
import { readDrawing } from './drawing';
import { mentionWeight } from './mentions';

const holds = (words: RegExp) => (text: TextItem) => Number(words.test(fold(text.content)));
const relativeSize = (text: TextItem, all: TextItem[]) =>
  text.sizePt / Math.max(...all.map(({ sizePt }) => sizePt));

/** How much a text looks like each role, from 0 to 1. */
const looksLike: Record<keyof typeof textRoles, (text: TextItem, all: TextItem[]) => number> = {
  // Any large text can be "the title", so the one in view wins over the largest.
  title: (text, all) => relativeSize(text, all) * 0.8,
  price: holds(new RegExp(`${valueKinds.price.source}|%|free|無料`)),
  date: holds(valueKinds.date),
  hours: holds(valueKinds.hour),
  action: holds(
    terms(
      'order|buy|shop|book|join|sign up|visit|call|apply|follow|subscribe|download|link',
      '応募|予約|注文|購入|登録|検索|こちら',
    ),
  ),
  contact: holds(valueKinds.contact),
  terms: (text, all) => (text.y > 0.75 ? 1.4 - relativeSize(text, all) : 0),
  label: (text) => Number(text.y > 0.65 && text.y < 0.9) * 0.7,
};

/** "The one at the bottom", and not "to the bottom". */
const descriptions: [RegExp, (text: TextItem) => number][] = [
  [
    /(?:bottom|lower) (?!left|right|of)[a-z]|(?:at|on|along|from) the (?:very )?bottom|underneath|下(?:部|側|段)?(?:の(?!方[にへ])|にある)/,
    ({ y }) => y,
  ],
  [
    /(?:top|upper) (?!left|right|of)[a-z]|(?:at|on|from) the (?:very )?top|up top|上(?:部|側|段)?(?:の(?!方[にへ])|にある)/,
    ({ y }) => 1 - y,
  ],
  [
    /middle (?!of)[a-z]|in the (?:middle|cent)|(?:真ん中|中央)(?:の|にある)/,
    ({ y }) => 1 - Math.abs(y - 0.5) * 2,
  ],
  [
    /(?:small|little|tiny) (?:text|line|one|writing|words)|小さ[いな](?:文字|テロップ)/,
    ({ sizePt }) => 40 / sizePt,
  ],
  [
    /(?:big|large|main) (?:text|line|one|writing|words)|大き[いな](?:文字|テロップ)/,
    ({ sizePt }) => sizePt / 100,
  ],
];

/** What follows these words is a landmark, as in "move the date under the price". */
const landmark =
  /\b(?:than|under|below|above|beneath|next to|beside|match(?:es)?|same .{0,12}as|like the|with the|away from|closer to)\b.*|^.*(?:より|と同じ|に合わせ)/;

function evidenceFor(text: TextItem, words: string, { timeline }: Scene, wantedColor?: string): number {
  const roles = Object.entries(looksLike).flatMap(([role, likeness]) =>
    textRoles[role as keyof typeof textRoles].test(words) ? [likeness(text, timeline.texts)] : [],
  );
  const colored = colorsIn(words).some(
    ({ hex, text: name }) => !wantedColor?.includes(name) && colorDistance(hex, text.color) < 0.15,
  );
  return (
    Math.min(8, mentionWeight(text.content, words) * 3) + Math.max(0, ...roles) * 6 + Number(colored) * 2.5
  );
}

/** The moment that the words are about: one that they name, or else the comment's own. */
function momentOf(intent: Intent, scene: Scene): number {
  const words = fold(`${intent.named} ${intent.said}`);
  const timed = ['longer', 'shorter', 'earlier', 'later', 'retime'].includes(intent.change);
  const named = timed
    ? undefined
    : timesIn(words).find(
        ({ clock, end }) => clock || /^(?:あたり|付近|の|目|頃| mark| in)/.test(words.slice(end)),
      );
  return named && named.ms <= durationOf(scene.timeline) ? named.ms : scene.timeMs;
}

const best = <Item>(items: Item[], score: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, points: score(item) }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points)
    .slice(0, 1)
    .map(({ item }) => item);

/** Where nothing else tells two texts apart, the one that needs the change most. */
function need(intent: Intent, text: TextItem): number {
  if (intent.change === 'bigger' || intent.change === 'color') return 12 / text.sizePt;
  if (intent.change === 'longer') return 300 / Math.max(1000, text.endMs - text.startMs);
  if (intent.change === 'move' && intent.to === 'inward') return Math.abs(text.y - 0.5);
  if (intent.change === 'move' && intent.to === 'up') return text.y / 3;
  return text.sizePt / 400;
}

export function findTexts(intent: Intent, scene: Scene): TextItem[] {
  const { texts } = scene.timeline;
  const named = fold(intent.named);
  const words = named.replace(landmark, '') || named;
  const timeMs = momentOf(intent, scene);
  const wantedColor = intent.change === 'color' ? fold(intent.to) : undefined;
  const evidence = (text: TextItem, part: string) => evidenceFor(text, part, scene, wantedColor);
  const nearness = (text: TextItem) =>
    gapTo(text, timeMs) === 0 ? 4 : Math.max(0, 2.5 - gapTo(text, timeMs) / 2000);

  if (intent.change !== 'reword') {
    if (
      /\b(?:all|every) (?:of )?(?:the )?(?:text|title|caption)|(?:全部|すべて|全て)の(?:文字|テロップ|テキスト)|(?:文字|テロップ).{0,2}(?:全部|すべて|全て|全体的)/.test(
        words,
      )
    )
      return /here|ここ|この/.test(words) ? textsInView(scene) : texts;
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
  return best(texts, (text) => {
    const signs =
      evidence(text, words) +
      (marked.includes(text) ? 5 : 0) +
      (old && fold(text.content).includes(old) ? 10 : 0) +
      nearness(text);
    if (signs === 0) return 0;
    const described = descriptions.reduce(
      (sum, [phrase, fit]) =>
        sum +
        (phrase.test(words) && !(intent.change === 'move' && /\b(?:put|place|be|better)\b/.test(words))
          ? fit(text) * 2.5
          : 0),
      0,
    );
    return (
      signs + described + need(intent, text) + Math.min(1, mentionWeight(text.content, fold(scene.text)) / 2)
    );
  });
}

/** Speech has no end in a timeline, so this guesses one from ordinary speaking rates. */
export const spokenRange = ({ text, startMs }: SpeechItem) => ({
  startMs,
  endMs: startMs + 500 + text.length * (/[ぁ-ヿ]/.test(text) ? 160 : 70),
});

export function findSpeech(intent: Intent, scene: Scene): SpeechItem[] {
  const { speech } = scene.timeline;
  const words = fold(intent.named);
  if (intent.change !== 'reword' && terms('all|both|altogether', '全部|すべて|全て').test(words))
    return speech;
  const old = intent.change === 'reword' ? fold(intent.old) : '';
  const timeMs = momentOf(intent, scene);
  return best(speech, (item) => {
    const atItsEnd =
      (theStart.test(words) && item === speech[0]) || (theEnd.test(words) && item === speech.at(-1));
    const quoted = mentionWeight(item.text, words) * 2 + (old && fold(item.text).includes(old) ? 10 : 0);
    return quoted + Number(atItsEnd) * 2 + 3 / (1 + gapTo(spokenRange(item), timeMs) / 3000);
  });
}

const ordinals = ['first|1st|opening', 'second|2nd', 'third|3rd', 'fourth|4th', 'fifth|5th'];
const shot = '(?:shot|clip|scene)';
const japaneseShot = 'の(?:シーン|カット|クリップ|場面|映像)';

/** The clip that the words name, as in "the last shot", or else the one that was playing. */
export function findClip(intent: Intent, scene: Scene): PlacedClip | undefined {
  const placed = placeClips(scene.timeline);
  const words = fold(`${intent.named} ${intent.said}`).replace(
    /\b(?:than|match(?:es)?|compared|like the|as the)\b.*|^.*(?:より|比べ|合わせ)/,
    '',
  );
  const playing = clipAtFrame(placed, frameAt(momentOf(intent, scene), scene.timeline.canvas.fps));
  const names = (english: string, japanese: string) =>
    terms(`the (?:${english}) ${shot}`, `(?:${japanese})${japaneseShot}`).test(words);
  if (names('last|final|closing', '最後|ラスト')) return placed.at(-1);
  if (names('next', '次')) return placed[(playing?.index ?? 0) + 1];
  const index = ordinals.findIndex((ordinal, at) =>
    names(ordinal, `${at + 1}(?:つ|番)目${at === 0 ? '|最初|冒頭' : ''}`),
  );
  return index >= 0 ? placed[index] : playing;
}
