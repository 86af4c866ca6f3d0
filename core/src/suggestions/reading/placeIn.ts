import type { Place } from '../intent';
import { terms } from '../words/terms';
import { asking } from '../words/tone';
import { describing, moving } from '../words/verbs';
import { plainness } from './statement';

const sides = {
  top: terms('top|upper', '上'),
  bottom: terms('bottom|lower(?=[ -](?:third|left|right|part|half|corner))', '下'),
  left: terms('left(?:wards?)?', '左'),
  right: terms('right(?:wards?)?(?! (?:now|here|there|at|on|in|over|across|away|up|under|above|next))', '右'),
};

const side = '(?:very |far )?(?:top|upper|bottom|lower|left|right)';
const sideOnly = `${side}(?:[ -](?:left|right|hand|corner|side|third|part|half|of|the|screen|frame|instead|please|a|bit|little|slightly|maybe))*`;
/** Words that can only be a destination. */
const toward = [
  new RegExp(String.raw`(?:\b(?:to|towards?|into|further|more|over)|->|→)(?: the| to the)? ${side}\b.*`),
  new RegExp(
    String.raw`\b(?:left|right)wards?\b|\bup top$|^(?:maybe |try )?${side}\b.*(?:instead|better|please|corner)`,
  ),
  /(?:[左右][上下]?|[上下](?:部|段|側|端|の方|のほう)|(?<=番|ん|画面|画面の)[上下])(?:側|端|の方|のほう|隅|の隅)?(?=に(?!ある|あっ|寄りすぎ|出てい)|へ|寄せ|が.{0,6}[い良見]|でお|で?$)/,
];
/** Words that are a destination in a request, and otherwise say which text is meant. */
const located = new RegExp(
  String.raw`(?<!\b(?:text|one|line|words|caption|writing) (?:at|in|on) the )(?<!\b(?:that's|all|just|not|is|it's) )\b${sideOnly}\W*$`,
);
const sideways = /^(?!.*\b(?:up|down|on the|at the)\b).*\b(?:left|right)\b(?! (?:one|text))/;

const centering = terms(
  `cent(?:er|re) (?:it|this|that|them|the|§+)|cent(?:er|r)(?:ed|ing)|dead cent(?:er|re)|off[ -]cent(?:er|re)|lopsided|off to (?:one|the) side|
   (?:to|towards?|into|more|with) (?:the )?(?:middle|cent(?:er|re)|central)`,
  '(?:真ん中|まんなか|中央|センター|中心)(?:に(?!ある|あっ)|へ|寄|揃|ぞろ|が[い良]|で)',
);
const inTheMiddle =
  /(?<!not .*)\bin the (?:very )?(?:middle|cent(?:er|re))(?: of the [a-z]+)?(?: instead| please)?$/;
const tooFar =
  /too (?:far|close|near|much)(?: over| off)?(?: to)?(?: the)? (up|down|top|bottom|left|right)|([上下左右])(?:に?寄り|に行き|に偏り|の方)?(?:すぎ|過ぎ|に寄って|に偏って)/;
const opposites: Record<string, Place> = {
  up: 'down',
  top: 'down',
  down: 'up',
  bottom: 'up',
  left: 'right',
  right: 'left',
  上: 'down',
  下: 'up',
  左: 'right',
  右: 'left',
};

const atTheEdge = terms(
  `(?:cut|chopped|falling|running|runs|falls|goes) off|clipped|cropped|(?:close to|near|against|hugging|touching|on) the (?:[a-z]+ )?edge|
   safe (?:zone|area)|(?:tiktok|instagram|insta|ig|reels?|shorts|youtube|app)(?:'s)? .*(?:ui|buttons?|cover|hide|icons?|caption)[a-z]*|ui|inwards?`,
  '見切れ|はみ出|切れて|端(?:すぎ|に寄り|っこ|ぎりぎり)|ギリギリ|ボタン|内側',
);
const inTheWay = terms(
  `cover(?:s|ing|ed)(?! it)|block(?:s|ing)|hid(?:es|ing|den)|obscur[a-z]+|overlap[a-z]*|clash[a-z]* with the (?!colou?r)[a-z]+|collid[a-z]+|in the way|out of the way|
   (?:over|on|across|off|on top of) (?:her|his|their|my|the [a-z§']+) (?:face|head|eyes)s?|(?:right|sits?|sitting) (?:on top of|over|on|across)`,
  '[被重](?:っ|り|な|る)|かぶ[っりるら]|隠[れしす]|邪魔|かかって|かからな',
);

function sideNamedBy(words: string | undefined): Place | undefined {
  const vertical = (['top', 'bottom'] as const).find((name) => words && sides[name].test(words));
  const horizontal = (['left', 'right'] as const).find((name) => words && sides[name].test(words));
  return vertical && horizontal ? `${vertical} ${horizontal}` : (vertical ?? horizontal);
}

function requestedPlace(cue: string, alone: boolean): Place | undefined {
  const moves = moving.test(cue);
  // A clause with no "is" describes nothing, so "price top right" asks.
  const wishes = moves || (alone && (asking.test(cue) || !describing.test(cue)));
  if (centering.test(cue) || (alone && wishes && inTheMiddle.test(cue))) return 'center';
  const destinations = [
    ...(/close to/.test(cue) && !moves ? [] : toward),
    ...(wishes ? [located] : []),
    ...(moves ? [sideways] : []),
  ];
  const named = sideNamedBy(destinations.map((words) => words.exec(cue)?.[0]).find(Boolean));
  if (named) return named;
  if (
    /(?<!の)上(?:に(?!ある|あっ|かぶ|被|重|乗)|へ|め|寄せ|で$)|の(?:すぐ|真)?上に(?:移|置|持|し)/.test(cue) ||
    (wishes && /\babove\b/.test(cue))
  )
    return 'up';
  if (
    /下(?:に(?!ある|あっ|隠)|へ|め|寄せ|で$)/.test(cue) ||
    (wishes && /\b(?:below|under(?:neath)?|beneath)\b/.test(cue))
  )
    return 'down';
  return undefined;
}

/** Where a clause wants a text. `alone` means that it asks for nothing else. */
export function placeIn(cue: string, alone: boolean): { to: Place; plainness: number } | undefined {
  const [, english, japanese] = tooFar.exec(cue) ?? [];
  const back = opposites[english ?? japanese ?? ''];
  if (back) return { to: back, plainness: plainness.complaint };
  const to = requestedPlace(cue, alone);
  if (to) return { to, plainness: plainness.request };
  if (atTheEdge.test(cue)) return { to: 'inward', plainness: plainness.symptom };
  return inTheWay.test(cue) ? { to: 'away', plainness: plainness.symptom } : undefined;
}
