import type { Ask } from '../intent';
import { textsInView, type Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { colorsIn } from '../words/colors';
import { qualities, type Scale } from '../words/scales';
import { terms } from '../words/terms';
import { rangeIn, theEnd, theStart, timesIn } from '../words/times';
import { asking } from '../words/tone';
import { leaningsOf, plainness, type Leaning } from './leanings';
import { moving, placeIn } from './placeIn';
import type { Subject } from './subjects';

export interface Reading {
  ask: Ask;
  plainness: number;
}

/** A clause with its subject, which another clause may have lent it. */
export interface Statement {
  cue: string;
  subject: Subject | undefined;
  lent: boolean;
  scene: Scene;
}

const removing = terms(
  `remov(?:e|ed|ing)|delet(?:e|ed|ing)|rid of|lose|ditch|scrap|kill|axe|nix|bin|erase|omit|(?:take|leave|get|turn|switch) (?:[^ ]+ ){0,5}(?:out|off|away)(?! of the way| at| after| sooner| earlier| from| (?:of )?(?:her|his|the) )|
   (?:don't|do not|doesn't) (?:think we |really )?(?:need|want)(?! to| it to)|no need for|not needed|unnecessary|redundant|pointless|adds nothing|
   (?:can|should|has to|needs to|must|gotta) go(?= *$| entirely| altogether| completely| too)|(?:do|live|better|go|try it) without|^no(?= [a-z]+(?: at all| please| here)*$)`,
  '消し[てた]|消す|削除|[い要]らな|[い要]りません|不要|(?:なく|無く)(?:し|ても|てい)|外し|はずし|取って|取り除|(?:なし|無し|ナシ)[でに]|省[いき]|抜いて|必要な[いく]|オフに',
);
const cutting = terms(
  `(?<!(?:the|this|that|a|final|first|rough|jump|hard|new|great|nice|good|latest|is|gets|getting|are|being) )(?:cut|trim)(?!s| off (?:at|by|on)| off *$)|
   cutting|trimming|be (?:cut|trimmed)|chop|snip|skip|drop|lop|shave`,
  'カット(?:し|で|を?お願|$)|削[っりるれ]|切って|切り(?:取|落|詰)|詰め|トリミング|トリム|飛ばし',
);
const bounding = terms(
  `(?:start|begin|open|end|finish|stop)(?: (?:it|the video|things))? (?:right )?(?:here|at|from|on this)`,
  '(?:から|で)(?:始め|はじめ|スタート|開始|終わ[りらっ]|終了|終え)',
);
const muting = terms('muted?|silence (?:the|this|it|that)|silent|no (?:sound|audio)', 'ミュート|無音に|消音');
const leaving = terms(
  'disappear[a-z]*|vanish[a-z]*|gone|go(?:es)?(?: away| off)?|leaves?|ends?|off|out',
  '消え|消し|消す|終わ',
);
const arriving = terms(
  'appears?|(?:comes?|bring|kicks?|pops?|shows?) (?:[^ ]+ ){0,3}(?:in|on|up)|start(?:s|ing)?|begins?|show|arrives?',
  '出(?:る|て|し|す)|から|開始|始[まめ]|タイミング',
);
const staying = terms(
  'stay[a-z]*|screen|up|on|keep|leave|hold|longer|time|show[a-z]*|for|there|lasts?|sec(?:ond)?s?',
  '表示|時間|秒|出[してす]|残|映',
);
const lettering = terms(
  'blends?|disappears into|(?:gets?|is) lost|faint|washed out|against the|invisible',
  '溶け込|同化|埋もれ|馴染|なじん|薄(?:い|く|すぎ)',
);

type Answer = (more: boolean) => Ask | undefined;
const audio =
  (about: 'music' | 'sound' | 'voiceover'): Answer =>
  (more) => ({ about, change: more ? 'louder' : 'quieter' });
const picture: Partial<Record<Scale, Answer>> = {
  light: (more) => ({ about: 'picture', change: more ? 'brighter' : 'darker' }),
  contrast: (more) => ({ about: 'picture', change: more ? 'more contrast' : 'less contrast' }),
  saturation: (more) => ({ about: 'picture', change: more ? 'more color' : 'less color' }),
};

function textAsk({ cue }: Statement, { scale, more, words, plainness: plain }: Leaning): Ask | undefined {
  const text = (change: 'bigger' | 'smaller' | 'longer' | 'shorter' | 'earlier' | 'later'): Ask => ({
    about: 'text',
    change,
  });
  if (scale === 'size') return text(more ? 'bigger' : 'smaller');
  if (scale === 'light' && plain > plainness.symptom)
    return { about: 'text', change: 'color', to: more ? 'lighter' : 'darker' };
  if (scale === 'duration') {
    // A text that is "too long" may have too many words.
    const wordy = /^(?:long|short|shorte[rn]|長|短)/.test(words.text) && !more && !staying.test(cue);
    const lateComing = /takes?|かか/.test(cue) && arriving.test(cue);
    return wordy
      ? undefined
      : text(
          lateComing
            ? 'earlier'
            : arriving.test(cue) && !leaving.test(cue) && /fast|quick/.test(words.text)
              ? 'later'
              : more
                ? 'longer'
                : 'shorter',
        );
  }
  if (scale === 'timing')
    return leaving.test(cue) || /速/.test(words.text)
      ? text(more ? 'longer' : 'shorter')
      : text(more ? 'later' : 'earlier');
  if (scale !== 'level') return undefined;
  if (
    /increase|reduce|boost|bump|half|halve|半分|控えめ/.test(words.text) &&
    !/bump (?:it|this) (?:up|down)/.test(cue)
  )
    return text(more ? 'bigger' : 'smaller');
  const particle =
    /^(?:up|down)$/.test(words.text) &&
    (moving.test(cue) ||
      (/^(?:a |just |bit |little |slightly |further |it |§+ )*(?:up|down)|further|(?:come|drop|lift) /.test(
        cue,
      ) &&
        !/comes? up/.test(cue)));
  const upright = /^(?:raise|higher|lift|lower|drop|high|low|上げ|下げ|あげ|さげ|高|低)/.test(words.text);
  return particle || upright ? { about: 'text', change: 'move', to: more ? 'up' : 'down' } : undefined;
}

function askOf(statement: Statement, found: Leaning): Ask | undefined {
  const { cue, subject, lent, scene } = statement;
  const quality = qualities.find(([, nouns]) => nouns.test(cue))?.[0];
  const heard = subject === 'music' || subject === 'sound' || subject === 'voiceover' ? subject : undefined;
  // Japanese says "big" and "small" of sounds too.
  const graded =
    found.scale === 'level' ||
    (found.scale === 'size' && /[大小]/.test(found.words.text) && (heard ?? quality === 'loudness'));
  const scale = graded
    ? (quality ?? (heard ? 'loudness' : found.scale))
    : found.scale === 'contrast' && quality === 'light'
      ? 'contrast'
      : found.scale;
  const { more, words } = found;
  const vague = found.plainness === plainness.symptom;

  if (scale === 'loudness') {
    if (
      graded &&
      !quality &&
      /^(?:add|extra|more|much|up|high|heavy)$/.test(words.text) &&
      !terms('turn|bring|push|go|come|put|too|more music|a (?:bit|little|touch|notch)|\\d+').test(cue) &&
      cue.split(' ').length > 3
    )
      return undefined;
    if (
      !heard &&
      (subject === 'text' ||
        !terms(
          'loud[a-z]*|quiet[a-z]*|deaf[a-z]*|hear|inaudible|volume|ears?|mumbl[a-z]+|saying|says|said',
          '聞|うるさ|音|ボリューム|静か',
        ).test(cue))
    )
      return undefined;
    const buried =
      more && vague && heard !== 'music' && terms('music|song|track|bgm|beat', '曲|音楽').test(cue);
    if (buried) return audio('music')(false);
    if (vague && !more && heard !== 'music' && /compet|fight|background|much/.test(words.text))
      return undefined;
    const byEar =
      scene.timeline.music && !terms('here|this|he|she|they|her|him|them|hear', 'ここ|この|聞').test(cue)
        ? 'music'
        : 'sound';
    return audio(heard ?? byEar)(more);
  }
  if (heard && !(lent && picture[scale]))
    return heard === 'voiceover' && scale === 'timing' && !/速|早口|早く(?:読|話)/.test(cue)
      ? { about: heard, change: more ? 'later' : 'earlier' }
      : undefined;

  const ofPicture = picture[scale];
  const ofText =
    subject === 'text' &&
    !(
      ofPicture &&
      lent &&
      ((quality !== undefined && quality !== 'saturation') ||
        terms('here|this|whole|overall|everything', 'ここ|全体|この').test(cue))
    );
  if (ofPicture && !ofText) {
    if (vague && scale === 'light' && subject === 'foreign' && !/face|顔|person|people/.test(cue))
      return undefined;
    if (
      subject === 'foreign' &&
      !terms('faces?|background|person|people|guy|man|woman|girl|lady', '顔|背景|人').test(cue)
    )
      return undefined;
    const colorless =
      scale === 'saturation' &&
      /^(?:濃|薄|淡|intense|fake|unnatural|不自然|pop|over the top|派手|地味|gr[ae]y|bland)/.test(words.text);
    if (colorless && quality !== 'saturation' && !/looks?|見え|映像|画/.test(cue)) return undefined;
    if (
      scale === 'contrast' &&
      vague &&
      /soft|depth|punch|harsh|flat/.test(words.text) &&
      subject === 'unknown'
    )
      return undefined;
    if (vague && /harsh/.test(words.text) && /light|sun/.test(cue)) return picture.light?.(false);
    return ofPicture(more);
  }
  const bare =
    subject === undefined && textsInView(scene).length > 0 && !(vague && /see|見え/.test(words.text));
  const read = vague && /read|legible|読/.test(words.text) && subject !== 'foreign';
  return ofText || subject === 'hint' || bare || read ? textAsk(statement, { ...found, scale }) : undefined;
}

/** The color that is asked for, as against one that picks out a text or is complained of. */
function wantedColor(cue: string): string | undefined {
  if (/black (?:and|&) white|\btoo [a-z]+$/.test(cue) && !/ to /.test(cue)) return undefined;
  const wanted = colorsIn(cue).filter(({ start, end, text }) => {
    const [before, after] = [cue.slice(0, start), cue.slice(end)];
    if (
      /\b(?:from|not|of|than|on|against|over|is|are|it'?s|too|the|that|this|in the|on an?) $/.test(before) &&
      !/\bsame|\b(?:to|use|try|match|brand)\b/.test(before.slice(-22))
    )
      return false;
    if (
      /^ (?:on|is|isn'?t|doesn'?t|background|box|outline|border|looks?|feels?)\b/.test(after) &&
      !/^ is better/.test(after)
    )
      return false;
    if (/[ぁ-ヿ一-鿿]/.test(text))
      return /^(?:系|っぽい色|い色|の?文字)?(?:に|へ|で(?!す|は)|く(?!て)|が[い良]|の(?:方|ほう)|とか|など|は(?:どう|いかが)|$)/.test(
        after,
      );
    return (
      text.startsWith('#') ||
      asking.test(cue) ||
      cue.split(' ').length <= 4 ||
      terms('change|turn|switch|swap|use|go|do|put|set|recolou?r|paint|better').test(cue)
    );
  });
  const color = wanted.find(({ text }) => text.startsWith('#')) ?? wanted.at(-1);
  return (
    color &&
    (/(?:dark|deep|light|pale)(?:er)? $|(?:濃い|薄い|淡い)$/.exec(cue.slice(0, color.start))?.[0] ?? '') +
      color.text
  );
}

function removalOf({ cue, subject, lent, scene }: Statement, adjusts: boolean): Ask | undefined {
  const timed =
    rangeIn(cue) !== undefined ||
    (timesIn(cue).length > 0 && (theStart.test(cue) || theEnd.test(cue) || /next|here|ここ/.test(cue)));
  const byDegrees = terms(
    'a (?:bit|little|touch|notch)|slightly|down|back|lower|half|\\d+ ?%|volume|level|size|to the',
    '少し|ちょっと',
  ).test(cue);
  if (subject === 'music' || subject === 'voiceover' || subject === 'sound') {
    if (muting.test(cue)) return { about: subject, change: 'remove' };
    const denoises =
      subject === 'sound' &&
      !lent &&
      terms('noises?|hum|hiss|wind|echo', 'ノイズ|雑音').test(cue) &&
      !/audio|sound/.test(cue);
    const cutsFootage =
      lent && cutting.test(cue) && subject === 'sound' && (timed || /this|here|ここ/.test(cue));
    if (cutsFootage) return { about: 'footage', change: 'cut' };
    return (removing.test(cue) || cutting.test(cue)) && !byDegrees && !denoises
      ? { about: subject, change: 'remove' }
      : undefined;
  }
  if (
    muting.test(cue) &&
    !/colou?r|look|tone/.test(cue) &&
    subject !== 'text' &&
    !/\b(?:is|why|there's)\b/.test(cue)
  )
    return { about: 'sound', change: 'remove' };
  if (bounding.test(cue) && subject !== 'text' && subject !== 'hint' && subject !== 'foreign')
    return { about: 'footage', change: 'cut' };
  if (!removing.test(cue) && !cutting.test(cue)) return undefined;
  const ofText =
    subject === 'text' || (subject === 'hint' && !terms('part|bit|where', 'ところ|部分').test(cue));
  if (timed && !(ofText && !lent))
    return subject === 'foreign' && !lent ? undefined : { about: 'footage', change: 'cut' };
  if (ofText)
    return adjusts && (byDegrees || !/drop|cut/.test(cue)) ? undefined : { about: 'text', change: 'remove' };
  if (adjusts && (byDegrees || qualities.some(([, nouns]) => nouns.test(cue)))) return undefined;
  if (subject === 'foreign' || subject === 'unknown')
    return lent && cutting.test(cue) ? { about: 'footage', change: 'cut' } : undefined;
  if (subject === undefined && !cutting.test(cue))
    return textsInView(scene).length > 0
      ? { about: 'text', change: 'remove' }
      : /this|here|ここ|これ/.test(cue)
        ? { about: 'footage', change: 'cut' }
        : undefined;
  return { about: 'footage', change: 'cut' };
}

/** Everything that one clause asks for, apart from new wording. */
export function readClause(statement: Statement): Reading[] {
  const { cue, subject, scene } = statement;
  const requested = (ask: Ask) => ({ ask, plainness: plainness.request });
  let readings = leaningsOf(cue).flatMap((leaning) => {
    const ask = askOf(statement, leaning);
    return ask ? [{ ask, plainness: leaning.plainness }] : [];
  });
  const removal = removalOf(
    statement,
    readings.some((reading) => reading.plainness === plainness.request),
  );
  if (removal) return [requested(removal)];

  const scheduled =
    (timesIn(cue).length > 0 || /from the (?:very )?(?:start|beginning)|最初から|冒頭から/.test(cue)) &&
    (arriving.test(cue) || leaving.test(cue) || moving.test(cue) || staying.test(cue));
  if (subject === 'voiceover' && scheduled && readings.length === 0)
    return [requested({ about: 'voiceover', change: 'retime' })];
  if (subject !== 'text' && subject !== 'hint' && (subject !== undefined || textsInView(scene).length === 0))
    return readings;

  const color = wantedColor(cue);
  if (color)
    readings = [
      requested({ about: 'text', change: 'color', to: color }),
      ...readings.filter(({ ask }) => ask.change !== 'color'),
    ];
  else if (
    subject === 'text' &&
    (lettering.test(cue) ||
      /(?:different|another|change the|other) colou?r|contrast|色を変え|別の色|違う色/.test(cue))
  )
    readings.unshift({
      ask: { about: 'text', change: 'color', to: '' },
      plainness: lettering.test(cue) ? plainness.symptom : plainness.complaint,
    });

  const timesIt = readings.some(
    ({ ask, plainness: plain }) =>
      ['longer', 'shorter', 'earlier', 'later'].includes(ask.change) && plain > plainness.symptom,
  );
  const place = placeIn(cue, readings.length === 0);
  const withoutMoves = readings.filter(({ ask }) => ask.change !== 'move');
  if (timesIt) return withoutMoves;
  if (place && place.plainness > plainness.symptom)
    return [
      { ask: { about: 'text', change: 'move', to: place.to }, plainness: place.plainness },
      ...withoutMoves,
    ];
  if (
    scheduled &&
    asking.test(
      cue + (moving.test(cue) || /^(?:start|show|have|end|keep|bring)/.test(cue) ? ' please' : ''),
    ) &&
    !readings.some((reading) => reading.plainness > plainness.symptom && reading.ask.change !== 'move')
  )
    return [requested({ about: 'text', change: 'retime' })];
  const pointed =
    readDrawing(scene).destination &&
    (moving.test(cue) ||
      terms('here|there|arrow|spot|this way', 'ここ|こっち|こちら|矢印|この(?:辺|あたり|位置)').test(cue));
  if (pointed && withoutMoves.every((reading) => reading.plainness === plainness.symptom))
    return [requested({ about: 'text', change: 'move', to: 'as drawn' })];
  if (place && (subject !== undefined || readings.length === 0))
    readings.unshift({ ask: { about: 'text', change: 'move', to: place.to }, plainness: place.plainness });
  else if (
    readings.length === 0 &&
    terms('move|reposition|relocate', '移動|動かし|位置を変え|ずらし').test(cue)
  )
    readings.push({ ask: { about: 'text', change: 'move', to: 'away' }, plainness: plainness.symptom });
  return readings;
}
