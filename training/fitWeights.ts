import {
  featureValues,
  isSpelling,
  meaningOf,
  scoreNames,
  unitLength,
  type Weights,
} from '../server/src/suggestions/model/labeller/classify';

export interface Example {
  features: string[];
  embedding: readonly number[];
  labels: string[];
}

interface Row {
  columns: Int32Array;
  values: Float32Array;
  squaredLength: number;
}

const passes = 12;
const mistakeCost = 1;
/** How much each kind of evidence may say, chosen on held-back comments. */
const scales = { spelling: 0.22, grammar: 0.12, meaning: 0.65 };
const smallestWeight = 0.05;

/** The files hold runs of one label, which would pull the weights to and fro. Seeded, so that a fit repeats. */
function shuffledPasses(count: number): number[] {
  let state = 1;
  const random = () => (state = (state * 48271) % 2147483647);
  return Array.from({ length: passes }).flatMap(() =>
    Array.from({ length: count }, (_, at) => ({ at, place: random() }))
      .sort((a, b) => a.place - b.place)
      .map(({ at }) => at),
  );
}

/** A support vector machine with squared hinge loss, by dual coordinate descent (Hsieh et al., 2008). */
function separate(rows: Row[], visits: number[], isMember: boolean[], width: number): Float64Array {
  const weights = new Float64Array(width);
  const duals = new Float64Array(rows.length);
  const ridge = 1 / (2 * mistakeCost);
  for (const at of visits) {
    const { columns, values, squaredLength } = rows[at] as Row;
    const [side, dual] = [isMember[at] ? 1 : -1, duals[at] ?? 0];
    let score = 0;
    for (let i = 0; i < columns.length; i++) score += (weights[columns[i] ?? 0] ?? 0) * (values[i] ?? 0);
    const change = Math.max(-dual, (1 - side * score - ridge * dual) / (squaredLength + ridge));
    duals[at] = dual + change;
    for (let i = 0; change !== 0 && i < columns.length; i++) {
      const column = columns[i] ?? 0;
      weights[column] = (weights[column] ?? 0) + change * side * (values[i] ?? 0);
    }
  }
  return weights;
}

/** The features that occur more than once, each with its column and its scale. Rare spellings count for more. */
function vocabularyOf(examples: Example[], firstColumn: number) {
  const counts = new Map<string, number>();
  for (const { features } of examples)
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  return new Map(
    [...counts]
      .filter(([, count]) => count > 1)
      .map(([name, count], at) => {
        const scale = isSpelling(name) ? scales.spelling * Math.log(examples.length / count) : scales.grammar;
        return [name, { column: firstColumn + at, scale }];
      }),
  );
}

const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

export function fitWeights(examples: Example[]): Weights {
  const directions = examples.map(({ embedding }) => unitLength(embedding));
  const center = (directions[0] ?? []).map((_, at) =>
    rounded(directions.reduce((sum, direction) => sum + (direction[at] ?? 0), 0) / examples.length, 5),
  );
  const dimensions = [...meaningOf(center, []).keys()];
  const vocabulary = vocabularyOf(examples, dimensions.length);
  const rows = examples.map(({ features, embedding }): Row => {
    const named = featureValues(features).flatMap((value, at) => {
      const known = vocabulary.get(features[at] ?? '');
      return known ? { column: known.column, value: value * known.scale } : [];
    });
    const values = Float32Array.from([
      ...meaningOf(embedding, center).map((value) => value * scales.meaning),
      ...named.map(({ value }) => value),
    ]);
    const columns = Int32Array.from([...dimensions, ...named.map(({ column }) => column)]);
    return { columns, values, squaredLength: Math.hypot(...values) ** 2 };
  });

  const visits = shuffledPasses(rows.length);
  const fitted = scoreNames.map((name) =>
    separate(
      rows,
      visits,
      examples.map(({ labels }) => (name === 'several' ? labels.length > 1 : labels.includes(name))),
      dimensions.length + vocabulary.size,
    ),
  );
  const named = [...vocabulary].map(([name, { column, scale }]): [string, number[]] => [
    name,
    fitted.flatMap((weights, index) => {
      const weight = (weights[column] ?? 0) * scale;
      if (!isSpelling(name)) return Math.abs(weight) < smallestWeight / 8 ? [] : [index, rounded(weight, 3)];
      return Math.abs(weight) < smallestWeight ? [] : [index, rounded(weight, 2)];
    }),
  ]);
  return {
    center,
    meaning: fitted.map((weights) => dimensions.map((at) => rounded((weights[at] ?? 0) * scales.meaning, 2))),
    named: Object.fromEntries(named.filter(([, pairs]) => pairs.length > 0)),
  };
}
