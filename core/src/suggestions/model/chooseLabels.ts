import { axisOf, labelOf, noEditLabels } from '../labels';
import type { PhraseReading } from '../reading/readPhrases';
import type { Scene } from '../scene';
import { bestShare, clauseFor, labelClauses, type LabelledClause } from './labelClauses';
import { likelihoods, withVote } from './likelihoods';
import type { Labelling, Models, Shares } from './models.types';
import { likeliest, noEditShare, rankedEdits, reweighed, shareOf } from './shares';

/** A label, with the words that ask for it, those that name its target, and the rest. */
export interface Request {
  label: string;
  said: string;
  named: string;
  aside?: string;
}

/** From this share on, the instruct model is not asked. */
const beyondDoubt = 0.7;
/** A wrong card costs more than a missing one. */
const needed = { share: 0.3, leadOverNoEdit: 2, further: 0.55, furtherIfRead: 0.2, runnerUp: 0.14 };

/** A stated time has no direction, so it is the opposite of nothing. */
const isOpposite = (a: string, b: string) => axisOf(a) === axisOf(b) && !/retime|move/.test(a + b);

/** An edit gains if some clause asks for it by itself, and no edit gains if none does. */
function withClauses({ shares, several }: Labelling, clauses: LabelledClause[]): Shares {
  if (clauses.length < 2) return shares;
  const quiet = Math.min(...clauses.map((clause) => noEditShare(clause.shares)));
  return reweighed(shares, (label) =>
    noEditLabels.includes(label) ? (0.5 + quiet) * (1.01 - several) : 0.3 + bestShare(label, clauses),
  );
}

/** "It hides her face, put it at the top": a direction beats the bare complaint that it follows. */
function withDirection(label: string, read: string[], clauses: LabelledClause[]): string {
  const isVague = (other: string) => /move (?:away|inward)/.test(other);
  if (!isVague(label)) return label;
  const later = clauses
    .slice(clauses.indexOf(clauseFor(label, clauses)) + 1)
    .map(({ shares }) => likeliest(shares))
    .flatMap((top) => (top.share > 0.4 ? top.label : []));
  return [...read, ...later].find((other) => axisOf(other) === axisOf(label) && !isVague(other)) ?? label;
}

/** The main label and any beside it. One that the phrase reader found needs less support. */
function withFurther(
  main: string,
  { shares, several }: Labelling,
  read: string[],
  clauses: LabelledClause[],
) {
  const chosen = [main];
  const restShare = shareOf(shares, (label) => axisOf(label) !== axisOf(main));
  for (const { label, share } of rankedEdits(shares)) {
    const alone = bestShare(label, clauses);
    const [ofRest, isRead] = [share / restShare, read.includes(label)];
    const support =
      clauses.length < 2
        ? ofRest
        : Math.max(alone > 0.15 || isRead ? ofRest : 0, alone * Math.min(1, 0.7 + 3 * ofRest));
    // Both directions at once are right only for two targets, which only the phrase reader tells apart.
    const repeats = (other: string) =>
      other === label || (axisOf(other) === axisOf(label) && !(isRead && read.includes(other)));
    if (several * support > (isRead ? needed.furtherIfRead : needed.further) && !chosen.some(repeats))
      chosen.push(label);
  }
  return chosen;
}

interface Choice {
  requests: Request[];
  /** The next likeliest reading, for when none of the requests can be carried out. */
  runnerUp?: Request;
  beyondTools: boolean;
  /** The instruct model's answer broke its schema. */
  isInvalid?: boolean;
}

/** Which edits a comment asks for. */
export async function chooseLabels(scene: Scene, phrases: PhraseReading, models: Models): Promise<Choice> {
  const whole = await likelihoods(scene, models);
  if ((whole.shares['none order'] ?? 0) > needed.share) return { requests: [], beyondTools: false };
  const clauses = await labelClauses(scene, whole.shares, models);
  const first = withClauses(whole, clauses);
  // The instruct model names one edit, so it is no help with several.
  const asksSeveral = whole.several > 0.3;
  const inDoubt = !asksSeveral && Math.max(likeliest(first).share, noEditShare(first)) < beyondDoubt;
  const shares = inDoubt ? await withVote(first, scene, models) : first;
  if (!shares) return { requests: [], beyondTools: false, isInvalid: true };

  const main = likeliest(shares);
  // "Up" and "top" are rivals only in name, so they stand together against no edit.
  const backing = shareOf(shares, (other) => axisOf(other) === axisOf(main.label));
  if (backing < noEditShare(shares) * needed.leadOverNoEdit || (backing < needed.share && !asksSeveral))
    return { requests: [], beyondTools: (shares['none other'] ?? 0) > 0.5 };

  const read = phrases.intents.map(labelOf);
  const credible = read.filter((label) => (shares[label] ?? 0) > 0.02);
  const chosen = withFurther(
    withDirection(main.label, credible, clauses),
    { ...whole, shares },
    read,
    clauses,
  );
  const asking = chosen.map((label) => clauseFor(label, clauses));
  const spare = clauses.filter((clause) => !asking.includes(clause));
  const aside = spare.map(({ said }) => said).join(', ');
  // A spare clause is mostly a reason, so it takes a second sign to call it a wish that no card meets.
  const wishesMore = phrases.beyondTools || (asksSeveral && chosen.length === 1);
  const beyondTools =
    wishesMore &&
    (clauses.length < 2 ? phrases.beyondTools : spare.some((clause) => noEditShare(clause.shares) > 0.3));
  const requestFor = (label: string): Request => {
    const { said, named } = clauseFor(label, clauses);
    return { label, said, named, aside };
  };
  const runnerUp = rankedEdits(shares).find(
    ({ label, share }) =>
      share > needed.runnerUp && !chosen.includes(label) && !isOpposite(label, main.label),
  );
  return {
    requests: chosen.map(requestFor),
    runnerUp: runnerUp && requestFor(runnerUp.label),
    beyondTools,
  };
}
