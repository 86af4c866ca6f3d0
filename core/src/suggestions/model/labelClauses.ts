import { clausesOf, type Clause } from '../reading/clauses';
import { subjectsOf } from '../reading/subjects';
import type { Scene } from '../scene';
import { declining } from '../words/tone';
import { likelihoods } from './likelihoods';
import type { Models, Shares } from './models.types';

export interface LabelledClause {
  said: string;
  /** The clause that names its target. */
  named: string;
  shares: Shares;
}

/** "このカット、" only says where, though the labeller would take it for a request. */
const isTopic = ({ cue }: Clause) => /^(?:この|その|ここ|そこ)[^ぁ-ゟ]*$|の(?:とこ|ところ)$/.test(cue);

/** Each clause by itself, which shows which words ask for what. */
export async function labelClauses(scene: Scene, whole: Shares, models: Models): Promise<LabelledClause[]> {
  const clauses = subjectsOf(clausesOf(scene), scene);
  if (clauses.length < 2) return [{ said: scene.text, named: scene.text, shares: whole }];
  const labelled = [];
  for (const { clause, lender = clause } of clauses) {
    const { shares } =
      declining.test(clause.cue) || isTopic(clause)
        ? { shares: { 'none keep': 1 } }
        : await likelihoods({ ...scene, text: clause.said }, models);
    labelled.push({ said: clause.said, named: lender.said, shares });
  }
  return labelled;
}

export const clauseFor = (label: string, clauses: LabelledClause[]): LabelledClause =>
  clauses.reduce((best, clause) => ((clause.shares[label] ?? 0) > (best.shares[label] ?? 0) ? clause : best));

export const bestShare = (label: string, clauses: LabelledClause[]): number =>
  clauseFor(label, clauses).shares[label] ?? 0;
