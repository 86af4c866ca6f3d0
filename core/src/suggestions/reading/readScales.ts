import type { Ask } from '../intent';
import { textsInView } from '../scene';
import { qualities, type Scale } from '../words/scales';
import { fold, terms } from '../words/terms';
import { arriving, describing, leaving, moving, staying } from '../words/verbs';
import { leaningsOf, type Leaning } from './leanings';
import { isHeard, plainness, type Reading, type Statement } from './statement';

const pictureChanges = {
  light: ['brighter', 'darker'],
  contrast: ['more contrast', 'less contrast'],
  saturation: ['more color', 'less color'],
} as const;
const isOfPicture = (scale: Scale): scale is keyof typeof pictureChanges => scale in pictureChanges;

const aboutHearing = terms(
  'loud[a-z]*|quiet[a-z]*|deaf[a-z]*|hear|(?:in)?audible|volume|ears?|mumbl[a-z]+|saying|says|said|turn',
  '聞|うるさ|音|ボリューム|静か',
);
const theMusic = terms('music|song|track|bgm|beat', '曲|音楽');
const people = terms('faces?|background|person|people|guy|man|woman|girl|lady', '顔|背景|人');
const thisMoment = terms('here|this|he|she|they|her|him|them|hear', 'ここ|この|聞');
/** Words that speak of color only where color is the topic. */
const maybeColor = /^(?:濃|薄|淡|intense|fake|unnatural|不自然|pop|over the top|派手|地味|gr[ae]y|bland)/;

/** Verbs whose "up" and "down" are no direction. */
const phrasal =
  /\b(?:comes?|came|stay|keep|leave|left|show|pop|turn|flash|take|tak|throw|tone|calm|slow|mess|mix|be|is|been|only|still|line|need)[a-z]*\b(?: [^ ]+){0,4} up\b|\b(?:take|tone|calm|slow|write)\b.* down\b|\b(?:up|down) (?:for|there|here|until|till)\b/;

function askOfSound(
  { cue, subject, scene }: Statement,
  { more, words, plainness: plain }: Leaning,
): Ask | undefined {
  const vague = plain === plainness.symptom;
  // Whatever cannot be heard over the music, it is the music that gives way.
  if (vague && (more || /compet|fight/.test(words.text)) && subject !== 'music' && theMusic.test(cue))
    return { about: 'music', change: 'quieter' };
  if (!isHeard(subject) && (subject === 'text' || !aboutHearing.test(cue))) return undefined;
  if (vague && !more && subject !== 'music' && /compet|fight|background/.test(words.text)) return undefined;
  const byEar = scene.timeline.music && subject === undefined && !thisMoment.test(cue) ? 'music' : 'sound';
  return { about: isHeard(subject) ? subject : byEar, change: more ? 'louder' : 'quieter' };
}

function askOfPicture(
  { cue, subject }: Statement,
  leaning: Leaning,
  scale: keyof typeof pictureChanges,
): Ask | undefined {
  const { more, words } = leaning;
  if (subject === 'foreign' && !people.test(cue)) return undefined;
  if (scale === 'saturation' && maybeColor.test(words.text) && !/colou?r|looks?|色|見え|映像|画/.test(cue))
    return undefined;
  if (words.text === 'harsh' && /light|sun/.test(cue)) return { about: 'picture', change: 'darker' };
  return { about: 'picture', change: pictureChanges[scale][more ? 0 : 1] };
}

function askOfText({ cue }: Statement, { scale, more, words, plainness: plain }: Leaning): Ask | undefined {
  const text = (
    ...changes: ('bigger' | 'smaller' | 'longer' | 'shorter' | 'earlier' | 'later')[]
  ): Ask | undefined => {
    const change = changes[more ? 0 : 1];
    return change && { about: 'text', change };
  };
  switch (scale) {
    case 'size':
      return text('bigger', 'smaller');
    case 'light':
      return plain > plainness.symptom
        ? { about: 'text', change: 'color', to: more ? 'lighter' : 'darker' }
        : undefined;
    case 'duration':
      // A text that is "too long" may have too many words.
      if (!more && /^(?:long|short|長|短)/.test(words.text) && !staying.test(cue)) return undefined;
      if (/takes?|かか/.test(cue) && arriving.test(cue)) return text('later', 'earlier');
      return arriving.test(cue) && !leaving.test(cue) && /fast|quick|before/.test(words.text)
        ? text('later')
        : text('longer', 'shorter');
    case 'timing':
      return leaving.test(cue) || words.text.startsWith('速')
        ? text('longer', 'shorter')
        : text('later', 'earlier');
    case 'level': {
      if (/increase|reduce|boost|bump|half|halve|半分|控えめ/.test(words.text))
        return text('bigger', 'smaller');
      const travels = (moving.test(cue) || !describing.test(cue)) && !phrasal.test(cue);
      const upright = /^(?:up|down)$/.test(words.text)
        ? travels
        : /^(?:raise|high|lift|low|drop|上げ|下げ|あげ|さげ|高|低)/.test(words.text);
      return upright ? { about: 'text', change: 'move', to: more ? 'up' : 'down' } : undefined;
    }
    default:
      return undefined;
  }
}

function askOf(statement: Statement, leaning: Leaning): Ask | undefined {
  const { cue, subject, lent, scene } = statement;
  const quality = qualities.find(([, nouns]) => nouns.test(cue))?.[0];
  const { text: word } = leaning.words;
  const vague = leaning.plainness === plainness.symptom;
  // Japanese says "big" and "small" of sounds too.
  const graded =
    leaning.scale === 'level' ||
    (leaning.scale === 'size' &&
      /[大小]|でか|デカ|ちい?っ?[さち]/.test(word) &&
      (isHeard(subject) || quality === 'loudness'));
  const ofSound = isHeard(subject) || (subject !== 'text' && /\bturn\b/.test(cue));
  const scale = graded ? (quality ?? (ofSound ? 'loudness' : leaning.scale)) : leaning.scale;

  if (scale === 'loudness') {
    const inPassing =
      graded &&
      !quality &&
      /^(?:add|extra|more|up|high|heavy)$/.test(word) &&
      cue.split(' ').length > 4 &&
      !moving.test(cue) &&
      !/turn|too|come|a (?:bit|little|touch)|\d/.test(cue);
    return inPassing ? undefined : askOfSound(statement, leaning);
  }
  if (subject === 'voiceover' && scale === 'duration' && /quick|fast/.test(word) && /\bin\b|start/.test(cue))
    return { about: subject, change: 'later' };
  if (subject === 'voiceover' && scale === 'timing' && !/速|早口|早く(?:読|話)/.test(cue))
    return { about: subject, change: leaning.more ? 'later' : 'earlier' };
  if (isHeard(subject) && !(lent && isOfPicture(scale))) return undefined;
  if (isOfPicture(scale)) {
    const movesOn =
      lent &&
      (quality === 'light' ||
        quality === 'contrast' ||
        terms('here|this|whole|overall|everything', 'ここ|全体|この').test(cue));
    const ofInk = scale === 'light' && /(?:dark|light)(?:er)? (?:colou?r|shade|ink)\b/.test(cue);
    if (ofInk) return askOfText(statement, leaning);
    if (subject !== 'text' || movesOn) return askOfPicture(statement, leaning, scale);
  }
  if (vague && /make out/.test(word) && theMusic.test(fold(scene.text))) return undefined;
  const unnamed = subject === undefined && textsInView(scene).length > 0 && !(vague && /see|見え/.test(word));
  const ofReading = vague && /read|legible|読/.test(word) && subject !== 'foreign';
  // "Make the cake look bigger" is about the cake, whatever the title says.
  const hinted = subject === 'hint' && !/\blook|見せ|見え/.test(cue);
  return subject === 'text' || hinted || unnamed || ofReading
    ? askOfText(statement, { ...leaning, scale })
    : undefined;
}

/** The requests for more or less of something. */
export const readScales = (statement: Statement): Reading[] =>
  leaningsOf(statement.cue).flatMap((leaning) => {
    const ask = askOf(statement, leaning);
    return ask ? [{ ask, plainness: leaning.plainness }] : [];
  });
