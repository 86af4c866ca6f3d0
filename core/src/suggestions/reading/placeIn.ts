import type { Place } from '../intent';
import { findAll, terms } from '../words/terms';
import { asking } from '../words/tone';
import { plainness } from './leanings';

export const moving = terms(
  'mov(?:e|ed|ing)|shift(?:ed)?|nudge|slide|scoot|reposition|relocate|drag|bring|push|pull|put|place|belongs?|sit|go|tuck|stick',
  '移動|移し|動か|ずら|寄せ|置い|置く|配置|持って',
);

const sides = {
  top: terms('top|upper', '上(?:部|段|側|端)|(?:一番|いちばん|画面の?)上|[左右]上|上の(?:方|ほう)'),
  bottom: terms(
    'bottom|lower(?=[ -](?:third|left|right|part|half|corner))',
    '下(?:部|段|側|端)|(?:一番|いちばん|画面の?)下|[左右]下|下の(?:方|ほう)',
  ),
  left: terms('left', '左'),
  right: terms('right(?! (?:now|here|there|at|on|in|over|across|away|up|under|above|next))', '右'),
};

const centering = terms(
  `cent(?:er|re)(?:d|ed)? (?:it|this|that|them|the|§+)|cent(?:er|r)ed|dead cent(?:er|re)|off[ -]cent(?:er|re)|lopsided|off to (?:one|the) side|
   (?:to|towards?|into|more) (?:the )?(?:middle|cent(?:er|re)|central)`,
  '(?:真ん中|まんなか|中央|センター|中心)(?:に(?!ある|あっ)|へ|寄|揃|ぞろ|が[い良]|で)',
);
const atTheEdge = terms(
  `(?:cut|chopped|falling|running|runs|falls|goes) off|clipped|cropped|(?:close to|near|against|hugging|touching) the (?:very )?(?:edge|bottom|top|side)|
   safe (?:zone|area)|(?:tiktok|instagram|ig|reels?|shorts|youtube|app)(?:'s)? .*(?:ui|buttons?|cover|hide|icons?|caption)[a-z]*|ui`,
  '見切れ|はみ出|切れて|端(?:すぎ|に寄り|っこ|ぎりぎり|ギリギリ)|ギリギリ|ui|ボタン',
);
const inTheWay = terms(
  `cover(?:s|ing|ed)|block(?:s|ing)|hid(?:es|ing|den)|obscur[a-z]+|overlap[a-z]*|collid[a-z]+|in the way|out of the way|
   (?:over|on|across|off|on top of) (?:her|his|their|my|the [a-z§']+) (?:face|head|eyes)s?|(?:right|sits?|sitting) (?:on top of|over|on|across)`,
  '[被重](?:っ|り|な|る)|かぶ[っりるら]|隠[れしす]|邪魔|かかって|かからな',
);

/** The side that the text should go to, where the words say "to the top" and not "the one at the top". */
function destinationIn(cue: string, alone: boolean): Place | undefined {
  const [english] = findAll(
    /\b(?:to|towards?|into|further|more|over)(?: the| to the)? (?:very |far )?(?:top|upper|bottom|lower|left|right)\b.*/,
    cue,
  );
  const [located] = findAll(
    /\b(?:at|in|on|along|near|up|down|be|go|it|try|§+)(?: the)? (?:very |far )?(?:top|upper|bottom|lower|left|right)(?:[ -](?:left|right|hand|corner|side|third|part|half|of|the|screen|frame|instead|please|a|bit|little|slightly|maybe))*\W*$/,
    cue,
  );
  const [japanese] = findAll(
    /(?:一番|いちばん|画面の?)?(?:[左右][上下]?|[上下](?:部|段|側|端|の方|のほう)|(?<=番|ん|画面|の)[上下])(?:側|端|の方|のほう|隅|の隅)?(?=に(?!ある|あっ|寄りすぎ|出てい)|へ|寄せ|が[い良]|でお)/,
    cue,
  );
  const bare = /^(?:maybe |try )?(?:top|bottom|upper|lower)\b.*(?:instead|better|please|corner)/.test(cue)
    ? cue
    : undefined;
  const words =
    english?.text ??
    japanese?.text ??
    bare ??
    (moving.test(cue) || (alone && asking.test(cue))
      ? (located?.text ??
        /\b(?:left|right)\b(?! (?:one|text))/.exec(
          moving.test(cue) && !/\b(?:up|down|on the|at the)\b/.test(cue) ? cue : '',
        )?.input)
      : undefined);
  if (!words) return undefined;
  const [vertical] = (['top', 'bottom'] as const).filter((side) => sides[side].test(words));
  const [horizontal] = (['left', 'right'] as const).filter((side) => sides[side].test(words));
  return vertical && horizontal ? `${vertical} ${horizontal}` : (vertical ?? horizontal);
}

const opposite = {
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
} as const;

/** Where a clause wants a text. `alone` means that it asks for nothing else. */
export function placeIn(cue: string, alone: boolean): { to: Place; plainness: number } | undefined {
  const tooFar =
    /too (?:far|close|near|much)(?: over| off)?(?: to)?(?: the)? (up|down|top|bottom|left|right)|([上下左右])(?:に?寄り|に行き|に偏り|の方)?(?:すぎ|過ぎ|に寄って|に偏って)/.exec(
      cue,
    );
  if (tooFar)
    return {
      to: opposite[(tooFar[1] ?? tooFar[2]) as keyof typeof opposite],
      plainness: plainness.complaint,
    };

  const requested = (to: Place) => ({ to, plainness: plainness.request });
  const inTheMiddle =
    /\bin the (?:very )?(?:middle|cent(?:er|re))(?: of the [a-z]+)?(?: instead| please)?$/.test(cue);
  if (centering.test(cue) || (inTheMiddle && alone && (moving.test(cue) || asking.test(cue))))
    return requested('center');
  const side = /close to/.test(cue) && !moving.test(cue) ? undefined : destinationIn(cue, alone);
  if (side) return requested(side);
  if (
    /上(?:に(?!ある|あっ|かぶ|被|重|乗)|へ|め|寄せ)/.test(cue) ||
    (moving.test(cue) && /\babove\b/.test(cue))
  )
    return requested('up');
  if (
    /下(?:に(?!ある|あっ|隠)|へ|め|寄せ)/.test(cue) ||
    (moving.test(cue) && /\b(?:below|under(?:neath)?|beneath)\b/.test(cue))
  )
    return requested('down');
  if (atTheEdge.test(cue)) return { to: 'inward', plainness: plainness.symptom };
  return inTheWay.test(cue) ? { to: 'away', plainness: plainness.symptom } : undefined;
}
