import type { Ask, Intent } from '../intent';
import type { Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { findTexts } from '../targets/findTargets';
import { foreignNouns } from '../words/nouns';
import { fold } from '../words/terms';
import { approving, beyondRepair, beyondTools, declining, ordering } from '../words/tone';
import { clausesOf, type Clause } from './clauses';
import { plainness } from './leanings';
import { readClause } from './readClause';
import { readWording } from './readWording';
import { subjectOf, type Subject } from './subjects';

export interface PhraseReading {
  intents: Intent[];
  /** False when the reader could not tell what the comment wants, which is then for the model to say. */
  understood: boolean;
  /** The comment asks for something that no card can do, perhaps beside things that one can. */
  beyondTools: boolean;
}

interface Candidate {
  intent: Intent;
  plainness: number;
}

const opposites = [
  ['bigger', 'smaller'],
  ['longer', 'shorter', 'earlier', 'later', 'retime'],
  ['brighter', 'darker'],
  ['more contrast', 'less contrast'],
  ['more color', 'less color'],
  ['louder', 'quieter'],
];
const axisOf = ({ change }: Ask) => opposites.find((changes) => changes.includes(change))?.[0] ?? change;

/** "Too dark, brighten it" is one request, and so is "I can't read it, make it white". */
function plainest(candidates: Candidate[], scene: Scene): Intent[] {
  const heard = ({ about }: Intent) => ['music', 'sound', 'voiceover'].includes(about);
  const targetOf = (intent: Intent) =>
    intent.change === 'add'
      ? intent.new
      : intent.about === 'text'
        ? findTexts(intent, scene)[0]?.id
        : intent.about;
  const kept: Candidate[] = [];
  for (const candidate of [...candidates].sort((a, b) => b.plainness - a.plainness)) {
    const { intent } = candidate;
    const overruled = kept.some(({ intent: other }) => {
      const sameTarget = targetOf(other) === targetOf(intent);
      const isReason =
        candidate.plainness < plainness.request &&
        (other.change === 'cut'
          ? intent.about !== 'text' && intent.about !== 'music'
          : sameTarget && other.change === 'remove');
      if (isReason || (sameTarget && axisOf(other) === axisOf(intent))) return true;
      return (
        candidate.plainness === plainness.symptom &&
        (sameTarget ||
          other.said === intent.said ||
          (heard(other) && heard(intent)) ||
          (other.about !== intent.about && !heard(intent) && !heard(other) && /see|見え/.test(intent.said)))
      );
    });
    if (!overruled) kept.push(candidate);
  }
  return candidates.filter((candidate) => kept.includes(candidate)).map(({ intent }) => intent);
}

/** Takes the new wording out of each sentence, so that the rest can be read for other requests. */
function readWordings(clauses: Clause[], scene: Scene) {
  const candidates: Candidate[] = [];
  const worded = new Set<Clause>();
  for (const sentence of new Set(clauses.map((clause) => clause.sentence))) {
    const own = clauses.filter((clause) => clause.sentence === sentence);
    if (sentence.question || own.every(({ praise, cue }) => praise || declining.test(cue))) continue;
    const wording = readWording(scene.text.slice(sentence.start, sentence.end), scene);
    if (!wording) continue;
    const [start, end] = [sentence.start + wording.span.start, sentence.start + wording.span.end];
    const holders = own.filter((clause) => clause.start < end && clause.end > start);
    if (holders.some(({ cue, praise }) => beyondTools.test(cue) || (praise && own.length === 1))) continue;
    holders.forEach((clause) => worded.add(clause));
    const said = scene.text.slice(holders[0]?.start, start) + scene.text.slice(end, holders.at(-1)?.end);
    const named = subjectOf(holders[0]?.cue.replace(/[¤§]/g, '') ?? '', scene)
      ? said
      : scene.text.slice(0, start);
    candidates.push({ intent: { ...wording.ask, said, named }, plainness: plainness.request });
  }
  return { candidates, worded };
}

/** Answers plain requests in English and Japanese at once, from their grammar and a vocabulary of editing. */
export function readPhrases(scene: Scene): PhraseReading {
  if (ordering.test(fold(scene.text))) return { intents: [], understood: true, beyondTools: false };
  const clauses = clausesOf(scene);
  const { candidates, worded } = readWordings(clauses, scene);
  const addsText = candidates.some(({ intent }) => intent.change === 'add');
  const drawnOn = readDrawing(scene).marked.length > 0;
  const subjects = clauses.map(({ cue }): Subject | undefined => {
    const subject = subjectOf(cue, scene);
    return drawnOn &&
      (subject === 'unknown' ||
        subject === 'hint' ||
        (subject === 'shot' && /\b(?:bit|part)\b|部分/.test(cue)))
      ? 'text'
      : subject;
  });
  const pleased =
    clauses.some(({ praise }) => praise) &&
    !/\b(?:but|though|however|only|except|just)\b|けど|ですが|ただ/.test(fold(scene.text));

  let outOfReach = false;
  for (const [index, clause] of clauses.entries()) {
    const { cue } = clause;
    if (clause.praise || clause.sentence.question || declining.test(cue) || worded.has(clause)) continue;
    const lenders = [...clauses.keys()].filter(
      (at) => subjects[at] && (at <= index || clauses[at]?.sentence === clause.sentence),
    );
    const earlier = lenders.filter((at) => at <= index);
    // "The price hides her face, move it": a noun that could be a title lends itself before one that cannot.
    const lender =
      (subjects[index] ? index : earlier.filter((at) => subjects[at] !== 'unknown').at(-1)) ??
      earlier.at(-1) ??
      lenders[0];
    const borrowed = lender === undefined ? undefined : subjects[lender];
    const lent = lender !== index;
    const subject = lent && drawnOn && borrowed !== 'music' && borrowed !== 'shot' ? 'text' : borrowed;
    const readings =
      beyondTools.test(cue) || (addsText && lent) ? [] : readClause({ cue, subject, lent, scene });
    outOfReach ||=
      beyondTools.test(cue) ||
      (readings.length === 0 &&
        (beyondRepair.test(cue) || (foreignNouns.test(cue) && subject === 'foreign')));

    const previous = clauses[index - 1];
    const listed =
      clause.joint === 'and' &&
      subjects[index - 1] === 'text' &&
      !lent &&
      previous &&
      !previous.praise &&
      !worded.has(previous) &&
      !candidates.some(({ intent }) => intent.said === previous.said);
    const named = listed ? `${previous.said} and ${clause.said}` : (clauses[lender ?? index] ?? clause).said;
    for (const reading of readings)
      if (!(
        pleased &&
        reading.plainness <= plainness.description &&
        clauses.some((other) => other.praise && other.sentence === clause.sentence)
      ))
        candidates.push({
          intent: { ...reading.ask, said: clause.said, named },
          plainness: reading.plainness,
        });
  }

  const intents = plainest(candidates, scene);
  const settled =
    clauses.every(({ sentence, cue }) => sentence.question || declining.test(cue)) ||
    (pleased && approving.test(fold(scene.text)));
  return { intents, beyondTools: outOfReach, understood: intents.length > 0 || outOfReach || settled };
}
