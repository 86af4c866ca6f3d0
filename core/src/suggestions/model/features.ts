import { labelOf } from '../labels';
import { clausesOf } from '../reading/clauses';
import { leaningsOf } from '../reading/leanings';
import type { PhraseReading } from '../reading/readPhrases';
import { readSpelling } from '../reading/readSpelling';
import { subjectsOf } from '../reading/subjects';
import { textsInView, type Scene } from '../scene';
import { mentionWeight } from '../targets/mentions';
import { percentIn, pointSizeIn } from '../words/amounts';
import { colorsIn } from '../words/colors';
import { findAll, fold, quotationsIn } from '../words/terms';
import { rangeIn, timesIn } from '../words/times';
import { beyondRepair, beyondTools, declining, ordering } from '../words/tone';
import { correctedValue } from '../words/values';

const runsOf = <Part>(parts: Part[], length: number, joint: string) =>
  parts.slice(length - 1).map((_, at) => parts.slice(at, at + length).join(joint));

/** Words and their pairs; runs of letters, which survive typos; and runs of Japanese characters. */
function spellingOf(cue: string): string[] {
  const plain = cue
    .replace(/([§¶¤])\1+/g, '$1')
    .replace(/\d+/g, '0')
    .replaceAll("'", '');
  const words = findAll(/[a-z0]+|[^\sa-z0ぁ-鿿]/, plain).map(({ text }) => text);
  const japanese = /[ぁ-鿿]/.test(plain) ? [...`^${plain}$`] : [];
  return [
    ...[1, 2].flatMap((length) => runsOf(['^', ...words, '$'], length, ' ')).map((run) => `w ${run}`),
    ...words.flatMap((word) => runsOf([...`<${word}>`], 4, '')).map((run) => `l ${run}`),
    ...[1, 2, 3].flatMap((length) => runsOf(japanese, length, '')).map((run) => `j ${run}`),
  ];
}

/** What the words refer to, in the video and in the vocabulary of editing. */
function signsOf(scene: Scene): string[] {
  const said = fold(scene.text);
  const shown = textsInView(scene).map(({ content }) => content);
  const spoken = scene.timeline.speech.map(({ text }) => text);
  const signs = {
    color: colorsIn(said).length > 0,
    range: rangeIn(said),
    time: timesIn(said).length > 0,
    percent: percentIn(said),
    points: pointSizeIn(said),
    quotation: quotationsIn(said).length > 0,
    capitals: /[a-z,:] [A-Z][a-z]+ /.test(scene.text),
    respelling: readSpelling(scene),
    quotesText: shown.some((line) => mentionWeight(line, said) > 0),
    quotesSpeech: spoken.some((line) => mentionWeight(line, said) > 0),
    correctsText: shown.some((line) => correctedValue(line, scene.text)),
    correctsSpeech: spoken.some((line) => correctedValue(line, scene.text)),
    beyondTools: beyondTools.test(said),
    beyondRepair: beyondRepair.test(said),
    declining: declining.test(said),
    ordering: ordering.test(said),
  };
  return Object.entries(signs).flatMap(([name, holds]) => (holds ? [`s ${name}`] : []));
}

/** All that the labeller knows of a comment. The phrase reader's answer is part of it, so it learns when to trust that. */
export function featuresOf(scene: Scene, { intents, unread }: PhraseReading): string[] {
  const clauses = subjectsOf(clausesOf(scene), scene);
  const grammar = clauses.flatMap(({ clause: { cue, praise, sentence }, subject }) => [
    `g ${subject}`,
    `g ${subject} praise ${praise} question ${sentence.question}`,
    ...leaningsOf(cue).flatMap(({ scale, more }) => [`g ${scale} ${more}`, `g ${subject} ${scale} ${more}`]),
  ]);
  const wordsOf = (settled: boolean) =>
    clauses
      .filter(({ clause }) => (clause.praise || declining.test(clause.cue)) === settled)
      .map(({ clause }) => `${clause.joint} ${clause.cue}`)
      .join(' ');
  const read = intents.length > 0 ? intents.map(labelOf) : [unread ? 'unread' : 'nothing'];
  return [
    ...new Set([
      ...spellingOf(wordsOf(false) + (/[?？]/.test(scene.text) ? '?' : '')),
      // "Bigger" means something else in "don't make it bigger".
      ...(wordsOf(true) ? spellingOf(wordsOf(true)).map((feature) => `${feature} (settled)`) : []),
      ...signsOf(scene),
      ...grammar,
      ...read.map((label) => `r ${label}`),
    ]),
  ];
}
