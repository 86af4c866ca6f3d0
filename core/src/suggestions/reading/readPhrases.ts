import type { Ask, Intent } from '../intent';
import { textsAtHand, type Scene } from '../scene';
import { readDrawing } from '../targets/drawing';
import { fold } from '../words/terms';
import { namesStretch } from '../words/times';
import {
  approving,
  beyondRepair,
  beyondTools,
  contrasting,
  declining,
  ordering,
  retracting,
} from '../words/tone';
import { asksNothing, clausesOf, type Clause } from './clauses';
import { isForeign } from './isForeign';
import { plainest, type Candidate } from './plainest';
import { readClause } from './readClause';
import { misspelling, readSpelling } from './readSpelling';
import { readWording } from './readWording';
import { isHeard, plainness } from './statement';
import { subjectOf, subjectsOf } from './subjects';
import { tidyTyping } from './tidyTyping';

export interface PhraseReading {
  intents: Intent[];
  /** The reader found no request, and no reason to think that there is none. */
  unread?: boolean;
  /** It found no request, but praise or a wish to leave things be. */
  isContent?: boolean;
  /** The comment is not for a model to read: it gives orders to one, is a whole brief, or is in another language. */
  refused?: boolean;
  /** The comment asks for something that no card can do, perhaps beside things that one can. */
  beyondTools: boolean;
}

const mostClauses = 40;

/** Takes the new wording out of each sentence, so that the rest can be read for other requests. */
function readWordings(clauses: Clause[], scene: Scene) {
  const candidates: Candidate[] = [];
  const worded = new Set<Clause>();
  for (const sentence of new Set(clauses.map((clause) => clause.sentence))) {
    const own = clauses.filter((clause) => clause.sentence === sentence);
    const wording = own.every(asksNothing)
      ? undefined
      : readWording(scene.text.slice(sentence.start, sentence.end), scene);
    if (!wording) continue;
    const [start, end] = [sentence.start + wording.span.start, sentence.start + wording.span.end];
    const holders = own.filter((clause) => clause.start < end && clause.end > start);
    if (holders.some(({ cue }) => beyondTools.test(cue) || declining.test(cue))) continue;
    // "Drop the word X and say Y" removes nothing but the word.
    const old = wording.ask.change === 'reword' ? fold(wording.ask.old) : '';
    for (const clause of own)
      if (
        holders.includes(clause) ||
        (old && /\bwords?\b/.test(clause.cue) && fold(clause.said).includes(old))
      )
        worded.add(clause);
    const said = scene.text.slice(holders[0]?.start, start) + scene.text.slice(end, holders.at(-1)?.end);
    const named = subjectOf(holders[0]?.cue.replace(/[¤§]/g, '') ?? '', scene)
      ? said
      : scene.text.slice(0, start);
    candidates.push({ intent: { ...wording.ask, said, named }, plainness: plainness.request });
  }
  return { candidates, worded };
}

/** What a comment with no request in its words asks for by what it points at. */
function readPointing(scene: Scene, clauses: Clause[]): Ask | undefined {
  const { destination, marked, crossedOut } = readDrawing(scene);
  if (destination && marked.length > 0) return { about: 'text', change: 'move', to: 'as drawn' };
  if (crossedOut) return { about: 'text', change: 'remove' };
  const ofFootage = clauses.every(({ cue }) =>
    [undefined, 'shot', 'unknown'].includes(subjectOf(cue, scene)),
  );
  return (
    readSpelling(scene) ??
    (ofFootage && namesStretch(fold(scene.text)) ? { about: 'footage', change: 'cut' } : undefined)
  );
}

/** The scene with typing slips mended, and without the texts that are too far off to be meant. */
export const readableScene = (given: Scene): Scene => ({
  ...given,
  timeline: { ...given.timeline, texts: textsAtHand(given) },
  text: tidyTyping(given.text, given.spelling.isWord),
});

/** Answers plain requests in English and Japanese at once, from their grammar and a vocabulary of editing. */
export function readPhrases(given: Scene): PhraseReading {
  const scene = readableScene(given);
  const whole = fold(scene.text);
  if (ordering.test(whole)) return { intents: [], beyondTools: false, refused: true };
  const all = clausesOf(scene);
  // A whole brief in one comment is for a person; cards for a part of it would get it resolved.
  if (all.length > mostClauses) return { intents: [], beyondTools: true, refused: true };
  if (isForeign(all, scene)) return { intents: [], beyondTools: false, refused: true };
  const clauses = all.slice(all.findLastIndex(({ cue }) => retracting.test(cue)) + 1);
  const { candidates, worded } = readWordings(clauses, scene);
  const entire = { said: scene.text, named: scene.text };
  const respelled =
    candidates.length === 0 && misspelling.test(whole) && !clauses.every(asksNothing) && readSpelling(scene);
  if (respelled) candidates.push({ intent: { ...respelled, ...entire }, plainness: plainness.request });

  const addsText = candidates.some(({ intent }) => intent.change === 'add');
  // Amid praise, "so bright!" is more praise, and "it was too dark" before it is history.
  const pleased = clauses.some(({ praise }) => praise) && !contrasting.test(whole);
  let outOfReach = false;
  for (const [index, { clause, subject, lender }] of subjectsOf(clauses, scene).entries()) {
    const { cue, said } = clause;
    if (
      asksNothing(clause) ||
      worded.has(clause) ||
      (/\b(?:was|were)\b|かった/.test(cue) &&
        clauses.slice(index).some(({ praise }) => praise) &&
        !/\botherwise\b|以外/.test(whole))
    )
      continue;
    const lent = lender !== clause;
    const readings =
      beyondTools.test(cue) || (addsText && lent && !isHeard(subject))
        ? []
        : readClause({ cue, subject, lent, scene });
    outOfReach ||=
      beyondTools.test(cue) ||
      (readings.length === 0 && (beyondRepair.test(cue) || (subject === 'foreign' && !lent)));

    // In "the title and the price are too small", the first clause is only a noun.
    const previous = clauses[index - 1];
    const listed =
      clause.joint === 'and' &&
      !lent &&
      previous &&
      subjectOf(previous.cue, scene) === 'text' &&
      !previous.praise &&
      !worded.has(previous) &&
      !candidates.some(({ intent }) => intent.said === previous.said);
    const named = listed ? `${previous.said} and ${said}` : (lender ?? clause).said;
    const isElsewhere = (other: Clause) =>
      other.start > clause.start && subjectOf(other.cue, scene) !== undefined;
    const besidePraise =
      pleased &&
      clauses.some(
        (other) =>
          other.praise &&
          (other.sentence === clause.sentence
            ? !isElsewhere(other)
            : /[ね!]$|^so /.test(clause.sentence.cue)),
      );
    for (const { ask, plainness: plain } of readings)
      if (!besidePraise || plain > plainness.description)
        candidates.push({ intent: { ...ask, said, named }, plainness: plain });
  }

  const settled = clauses.every(asksNothing);
  const pointed =
    candidates.length === 0 &&
    !settled &&
    !outOfReach &&
    !approving.test(whole) &&
    readPointing(scene, clauses);
  const kept = pointed ? [{ ...pointed, ...entire }] : plainest(candidates, scene);
  // A time or an amount often stands in a clause of its own: "too late, it should be there at 0:02".
  const spare = clauses.filter(
    (clause) =>
      !asksNothing(clause) && !worded.has(clause) && !kept.some(({ said }) => said.includes(clause.said)),
  );
  const intents = kept.map((intent) => ({ ...intent, aside: spare.map(({ said }) => said).join(', ') }));
  const understood = intents.length > 0 || settled || clauses.some(({ cue }) => beyondTools.test(cue));
  const isContent = intents.length === 0 && (pleased || clauses.some(({ cue }) => declining.test(cue)));
  return { intents, beyondTools: outOfReach, unread: !understood, isContent };
}
