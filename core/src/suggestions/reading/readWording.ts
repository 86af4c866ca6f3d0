import type { Ask } from '../intent';
import { textsInView, type Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { mentionWeight } from '../targets/mentions';
import { foreignNouns, subjectNouns, textRoles } from '../words/nouns';
import { cutting, removing } from '../words/verbs';
import { findAll, fold, quotationsIn, terms, type Span } from '../words/terms';
import { contactDetail, correctedValue } from '../words/values';
import { newWords, oldWords, type Line } from './newWords';
import { misspelling } from './readSpelling';
import { speechIsPlaying } from './subjects';

interface Wording {
  ask: Ask;
  /** Where the new words stand in the sentence. */
  span: Span;
}

const adding = terms(
  `add(?:ed|ing)?|insert|include|put|throw|stick|slap|pop|write (?:it|that)|overlay|append|mention|missing|forgot|needed|also|
   (?:an?|some|another) (?:[^ ]+ ){0,3}(?:text|caption|line|title|card|label|note|voice[ -]?over)`,
  '追加|追記|入れ(?!替)|足し|加え|載せ|のせ|付け|つけ|添え|が(?:欲しい|ほしい|あると)',
);
const replacing = terms(
  `change|replace|swap|switch|update|correct(?:ion|ed)?|fix|reword|rename|rewrite|rephrase|shorten|instead|rather than|meant|supposed|
   actually|wrong|incorrect|typo|mistake|(?:mis)?spel[a-z]+|not|should (?:be|say|read)|moved|now`,
  '変更|変え|修正|訂正|直し|差し替|正し|間違|違い|誤|ではなく|じゃなく|になりました|になって|→|->|=>',
);
const appending =
  /\b(?:to|after|onto) the (?:end of (?:the|this)|price|title|date|heading|headline)|(?:価格|値段|金額|タイトル|日付)(?:の後ろ?|の横)?に/;
const speaking = terms(
  'voice|narrate|out loud|aloud|spoken|(?:her|him|she|he) says?',
  '音声で|声で|言って|言わせ|読ませ|読んで',
);
const statingFact = terms("it'?s|is|are|we|our|they|these|open|close|ends?|runs?|costs?|went");
const writing = /text|title|caption|screen|テロップ|文字/;

/** The lines that a comment could be correcting, the likeliest first. */
function linesOf(scene: Scene, spoken: boolean): Line[] {
  const { texts, speech } = scene.timeline;
  const heard = [...speech]
    .sort((a, b) => Math.abs(a.startMs - scene.timeMs) - Math.abs(b.startMs - scene.timeMs))
    .map(({ text }): Line => ({ about: 'voiceover', content: text }));
  const seen = [...new Set([...textsInView(scene), ...texts])].map(({ content }): Line => ({
    about: 'text',
    content,
  }));
  return spoken ? heard : [...seen, ...heard];
}

const withoutQuotations = (folded: string) => folded.replace(/"[^"]*"|「[^」]*」/g, '""');
const isVoiced = (words: string) => subjectNouns.voiceover.test(words) || speaking.test(words);

/** Whether new words replace others, follow others, or stand alone. */
function askFor(sentence: string, span: Span, scene: Scene, lines: Line[], spoken: boolean): Ask | undefined {
  const words = sentence.slice(span.start, span.end).trim();
  const [folded, whole] = [fold(sentence), fold(scene.text)];
  const around = folded.slice(0, span.start) + folded.slice(span.end);
  const about = spoken ? 'voiceover' : 'text';
  if (
    (foreignNouns.test(around) || subjectNouns.music.test(around)) &&
    !writing.test(around) &&
    !/say|on |over /.test(around)
  )
    return undefined;

  const corrects = replacing.test(around);
  if (adding.test(around) && !corrects)
    return appending.test(around)
      ? { about, change: 'reword', old: '', new: words, appends: true }
      : { about, change: 'add', new: words };

  const at = whole.indexOf(folded) + span.start;
  const replaced =
    oldWords(folded, span, lines) ??
    (replacing.test(whole) ? oldWords(whole, { start: at, end: at + words.length }, lines) : undefined);
  const similar = lines.find(
    ({ content }) =>
      mentionWeight(content, fold(words)) >= 0.4 * mentionWeight(content, fold(content)) ||
      (words.length < 16 && correctedValue(content, words)),
  );
  const line = replaced?.line ?? (writing.test(around) ? undefined : similar);
  const isThere = spoken ? speechIsPlaying(scene) : textsInView(scene).length > 0;
  const namesOne = Object.values(textRoles).some((role) => role.test(around));
  const rewords =
    line ??
    (namesOne ||
      (isThere &&
        (replacing.test(whole) ||
          /\b(?:say(?!.*on screen)|read|make it|wording|prefer|go with)\b|にして|に$|でいき|のほう|の方/.test(
            around,
          ) ||
          readDrawing(scene).marked.length > 0)));
  // Naming the old value leads the next step to the line that has it.
  const value = similar && correctedValue(similar.content, words);
  if (!replaced && similar && value && words.length <= value.new.length + 3)
    return { about: similar.about, change: 'reword', old: value.old, new: value.new };
  return rewords
    ? { about: line?.about ?? about, change: 'reword', old: replaced?.old ?? '', new: words }
    : { about, change: 'add', new: words };
}

/** New or corrected words that one sentence of a comment gives. */
export function readWording(sentence: string, scene: Scene): Wording | undefined {
  const [folded, whole] = [fold(sentence), fold(scene.text)];
  const spoken =
    isVoiced(withoutQuotations(folded)) || (isVoiced(withoutQuotations(whole)) && !writing.test(folded));
  const lines = linesOf(scene, spoken);
  const span = newWords(sentence, lines, misspelling.test(whole));
  const ask = span && askFor(sentence, span, scene, lines, spoken);
  if (span) return ask && { ask, span };

  const [unwanted] =
    /\bwords?\b|の(?:部分|文字)だけ|という(?:言葉|文字)/.test(folded) &&
    (removing.test(folded) || cutting.test(folded))
      ? quotationsIn(folded)
      : [];
  const old = unwanted?.text.slice(1, -1) ?? '';
  const holder = lines.find(({ content }) => fold(content).includes(old) && fold(content) !== old);
  if (unwanted && holder)
    return { ask: { about: holder.about, change: 'reword', old, new: '' }, span: unwanted };

  const corrects = replacing.test(whole);
  const factual = folded.split(' ').length <= 5 || statingFact.test(folded);
  const inView = textsInView(scene).map(({ content }) => content);
  const isMeant = ({ about, content }: Line) =>
    corrects ||
    spoken ||
    mentionWeight(content, whole) > 0 ||
    (factual && (about === 'text' ? inView.includes(content) : speechIsPlaying(scene)));
  for (const line of adding.test(folded) && !corrects ? [] : lines) {
    const { about, content } = line;
    const value = correctedValue(content, sentence);
    if (value && (value.quotesOld || isMeant(line)))
      return { ask: { about, change: 'reword', old: value.old, new: value.new }, span: value };
  }
  const [contact] = findAll(contactDetail, folded).filter(
    ({ text }) => !lines.some(({ content }) => fold(content).includes(text)),
  );
  const wanted =
    contact &&
    (adding.test(whole) || /\b(?:our|show|with)\b/.test(folded)) &&
    !/\b(?:send|email|call|ask|cc|see)\b/.test(folded);
  return wanted
    ? {
        ask: {
          about: spoken ? 'voiceover' : 'text',
          change: 'add',
          new: sentence.slice(contact.start, contact.end),
        },
        span: contact,
      }
    : undefined;
}
