import { gapTo, textsInView, type Scene } from '../scene';
import { spokenRange } from '../targets/findSpeech';
import { readDrawing } from '../targets/drawing';
import { mentionsOf } from '../targets/mentions';
import { colorDistance, colorsIn } from '../words/colors';
import {
  foreignNouns,
  looseShotNouns,
  qualityNouns,
  subjectNouns,
  textNouns,
  textRoles,
} from '../words/nouns';
import { splitLandmark } from '../words/likeness';
import { scales } from '../words/scales';
import { findAll, type Found } from '../words/terms';
import { fillers, type Clause } from './clauses';

/**
 * `hint` is one word of a title, which may as well be the thing in the picture.
 * `foreign` is known to be out of reach, and `unknown` is a noun that the reader cannot place.
 */
export type Subject = 'text' | 'hint' | 'shot' | 'music' | 'sound' | 'voiceover' | 'foreign' | 'unknown';

const oblique =
  /\b(?:over|than|behind|against|under|below|above|with|for|in|on|at|by|from|during|where|when|while|near|into|to|of|about|after|before|until|like)(?: (?:the|this|that|her|his|their|our|a|an|all))?(?: [a-z]+)? $/;
const japaneseOblique =
  /^§*(?:の(?!音量|ボリューム|サイズ|色|位置|タイミング|表示|大きさ|明るさ)|に(?!つい)|で(?!す)|と(?:被|かぶ|重|比|同)|より|から|まで)/;

const scaleWords = Object.values(scales).flatMap((poles) =>
  poles.flatMap(({ wish, state }) => [wish, state ?? wish]),
);

/** "the cup", "カップを": something is named, and no list knows it. */
const unknownNouns = (cue: string): Found[] =>
  findAll(
    /(?<=\b(?:the|her|his|their|our|those|these) )[a-z]{3,}|[一-鿿゠-ヿ]+(?=[をがはも](?!う|っと|[さしすせ]))/,
    cue,
  ).filter(
    ({ text }) =>
      !qualityNouns.test(text) &&
      colorsIn(text).length === 0 &&
      !scaleWords.some((words) => words.test(text)),
  );

export const speechIsPlaying = ({ timeline, timeMs }: Scene): boolean =>
  timeline.speech.some((item) => gapTo(spokenRange(item), timeMs) < 1000);

/** What a clause is about: its main noun, and not the ones that only say where or compared with what. */
export function subjectOf(clause: string, scene: Scene): Subject | undefined {
  const cue = splitLandmark(clause).own;
  const nouns = (subject: Subject, found: Found[], rank = 0) =>
    found.map((noun) => ({ ...noun, subject, rank }));
  const hints = textsInView(scene).flatMap(({ content }) => mentionsOf(content, cue));
  // In "the yellow is garish", a title's color stands for the title.
  const inks = colorsIn(cue).filter(
    ({ start, end, hex }) =>
      cue.slice(0, start).endsWith('the ') &&
      /^(?: is| looks| feels| one|$)/.test(cue.slice(end)) &&
      textsInView(scene).some(({ color }) => colorDistance(color, hex) < 0.15),
  );
  const spokenLine =
    hints.length === 0 && scene.timeline.speech.some(({ text }) => mentionsOf(text, cue).length > 0);
  const heard = Object.entries(subjectNouns).some(
    ([subject, words]) => subject !== 'shot' && words.test(cue),
  );
  const known = [
    ...nouns('text', inks),
    ...nouns('voiceover', spokenLine ? findAll(/\bline\b|セリフ/, cue) : [], -1),
    ...nouns(
      'text',
      [textNouns, ...Object.values(textRoles), new RegExp(`${fillers.text}+`)].flatMap((words) =>
        findAll(words, cue),
      ),
    ),
    ...nouns('music', findAll(subjectNouns.music, cue)),
    ...nouns(
      'voiceover',
      [subjectNouns.voiceover, new RegExp(`${fillers.speech}+`)].flatMap((words) => findAll(words, cue)),
    ),
    ...nouns(speechIsPlaying(scene) ? 'voiceover' : 'sound', findAll(subjectNouns.voice, cue)),
    ...nouns('sound', findAll(subjectNouns.sound, cue), /bgm|曲|音楽|ナレ/.test(cue) ? 3 : 0),
    // Just after the song was named, a bare "the sound" is the song's.
    ...nouns(
      'music',
      /(?:曲|音楽|bgm)[はも](?!.{0,3}まま)/i.test(scene.text.split(clause.slice(-4))[0] ?? '')
        ? findAll(/(?<=^|でも|ただ)音(?=[がを])/, cue)
        : [],
      -1,
    ),
    ...nouns('shot', findAll(subjectNouns.shot, cue), heard ? 0.5 : 0),
    ...nouns('foreign', findAll(foreignNouns, cue)),
    ...nouns('hint', hints, 1),
    ...nouns('shot', findAll(looseShotNouns, cue), 1.5),
  ];
  const overlapsKnown = ({ start, end }: Found) =>
    known.some((noun) => noun.start <= end + 1 && noun.end > start);
  const candidates = [
    ...known,
    ...nouns(
      'unknown',
      unknownNouns(cue).filter((noun) => !overlapsKnown(noun)),
      2.5,
    ),
  ];

  const ranked = candidates.flatMap((noun) => {
    const [before, after] = [cue.slice(0, noun.start), cue.slice(noun.end)];
    const within = candidates.some(
      (other) =>
        other.start <= noun.start &&
        other.end >= noun.end &&
        other.text.length > noun.text.length &&
        other.rank <= noun.rank,
    );
    // In "background music" and "title shot", the first noun only describes the second.
    const describes = candidates.some(
      (other) =>
        other.rank === 0 &&
        (other.subject !== 'sound' || noun.subject === 'shot') &&
        other.start - noun.end === Number(after.startsWith(' ')) &&
        other.start > noun.start,
    );
    const ofQuality =
      /(?:volume|level|size|colou?r|position|timing|rid|bit|piece|line) (?:of|on) (?:the |this |that )?(?:[a-z]+ )?$/.test(
        before,
      );
    const aside =
      (oblique.test(before) &&
        !ofQuality &&
        !/\bto [a-z]+ $/.test(before.replace(/\bto (?:the|her|his) $/, ''))) ||
      japaneseOblique.test(after);
    // A place or a time that is named in passing says nothing of the subject.
    if (within || (aside && (noun.rank > 1 || noun.subject === 'foreign'))) return [];
    return [{ ...noun, rank: noun.rank + (aside || describes ? 2 : 0) }];
  });
  return ranked.sort((a, b) => a.rank - b.rank || a.start - b.start)[0]?.subject;
}

/** Each clause with its subject, and the clause that names it: its own, or else the one that a pronoun points back to. */
export function subjectsOf(clauses: Clause[], scene: Scene) {
  const drawnOn = readDrawing(scene).marked.length > 0;
  const named = clauses.map((clause) => {
    const subject = subjectOf(clause.cue, scene);
    const vague =
      subject === 'unknown' ||
      subject === 'hint' ||
      (subject === 'shot' && /\b(?:bit|part)\b|部分/.test(clause.cue));
    return { clause, subject: drawnOn && vague ? ('text' as const) : subject };
  });
  return named.map(({ clause, subject: own }, index) => {
    const earlier = named.slice(0, index).filter(({ subject }) => subject);
    const later = named
      .slice(index)
      .find((other) => other.subject && !other.clause.praise && other.clause.sentence === clause.sentence);
    // In "the price is dull, like the wall. Make it red", an unknown noun does not take the pronoun.
    const lender = own
      ? named[index]
      : (earlier.findLast(({ subject }) => subject !== 'unknown') ?? earlier.at(-1) ?? later);
    const pointsAtText = !own && drawnOn && lender?.subject !== 'music' && lender?.subject !== 'shot';
    return { clause, lender: lender?.clause, subject: pointsAtText ? ('text' as const) : lender?.subject };
  });
}
