import { labels } from '@core/suggestions/labels';
import type { Labelling } from '@core/suggestions/model/models.types';
import { packagePath } from '../../../core/paths';

export const weightsPath = packagePath('server/labeller.json');

/** One linear score for each label, and one for asking several things. `npm run train` fits them. */
export const scoreNames = [...labels, 'several'];

export interface Weights {
  /** The training comments' mean embedding. */
  center: number[];
  /** For each score, its weight for each dimension of the embedding. */
  meaning: number[][];
  /** For each feature: a score's index, its weight, another index, and so on. Weights near 0 are left out. */
  named: Record<string, number[]>;
}

/** Turns scores into probabilities that match how often held-back comments are right. */
const sharpness = 4.5;

export function unitLength(vector: readonly number[]): number[] {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

/** Embeddings all point much the same way, so what tells comments apart is how they differ from the center. */
export const meaningOf = (embedding: readonly number[], center: number[]): number[] => [
  ...unitLength(unitLength(embedding).map((value, at) => value - (center[at] ?? 0))),
  // Gives each score its intercept.
  1,
];

export const isSpelling = (feature: string): boolean => /^[wlj] /.test(feature);

/** A comment's spelling counts the same however long it is. */
export function featureValues(features: string[]): number[] {
  const share = 1 / Math.sqrt(features.filter(isSpelling).length);
  return features.map((feature) => (isSpelling(feature) ? share : 1));
}

export function classify(weights: Weights, features: string[], embedding: readonly number[]): Labelling {
  const meaning = meaningOf(embedding, weights.center);
  const scores = weights.meaning.map((row) =>
    row.reduce((sum, weight, at) => sum + weight * (meaning[at] ?? 0), 0),
  );
  for (const [at, value] of featureValues(features).entries()) {
    const pairs = weights.named[features[at] ?? ''] ?? [];
    for (let pair = 0; pair < pairs.length; pair += 2) {
      const index = pairs[pair] ?? 0;
      scores[index] = (scores[index] ?? 0) + value * (pairs[pair + 1] ?? 0);
    }
  }
  const odds = scores.map((score) => Math.exp(sharpness * score));
  const several = odds.pop() ?? 0;
  const total = odds.reduce((sum, each) => sum + each);
  return {
    shares: Object.fromEntries(labels.map((label, at) => [label, (odds[at] ?? 0) / total])),
    several: several / (1 + several),
  };
}
