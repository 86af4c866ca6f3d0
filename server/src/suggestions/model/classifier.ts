import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export interface Sentence {
  text: string;
  vector: readonly number[];
}

const ridge = 0.1;
const spellingWeight = 0.5;
/** Turns scores into probabilities: a label needs a lead of about 0.1 to be believed. */
const sharpness = 14;

/** Runs of letters tell "too loud" from "too quiet", whose meanings the model puts close together. */
function runsOf(text: string): Set<string> {
  const padded = ` ${text} `;
  const length = /[ぁ-鿿]/.test(text) ? 2 : 4;
  return new Set(
    Array.from({ length: padded.length - length + 1 }, (_, at) => padded.slice(at, at + length)),
  );
}

/** Kernel ridge regression over meaning and spelling. It is fitted in well under a second. */
export function fitClassifier(examples: (Sentence & { label: string })[]) {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const mean = new Matrix(examples.map(({ vector }) => [...vector])).mean('column');
  const featuresOf = ({ text, vector }: Sentence) => {
    const centered = vector.map((value, index) => value - (mean[index] ?? 0));
    const length = Math.hypot(...centered);
    return { direction: Float64Array.from(centered, (value) => value / length), runs: runsOf(text) };
  };
  const known = examples.map(featuresOf);
  const likenesses = ({ direction, runs }: ReturnType<typeof featuresOf>) =>
    known.map((other) => {
      let [cosine, shared] = [0, 0];
      for (let index = 0; index < direction.length; index++)
        cosine += (direction[index] ?? 0) * (other.direction[index] ?? 0);
      for (const run of other.runs) shared += Number(runs.has(run));
      return (
        Math.exp(2 * (cosine - 1)) +
        (spellingWeight * shared) / Math.sqrt(Math.max(1, runs.size * other.runs.size))
      );
    });

  const kernel = new Matrix(known.map(likenesses)).add(Matrix.eye(known.length, known.length, ridge));
  const wanted = new Matrix(examples.map(({ label }) => labels.map((other) => Number(other === label))));
  const weights = new CholeskyDecomposition(kernel).solve(wanted);

  return (sentence: Sentence): { label: string; probability: number } => {
    const scores = Matrix.rowVector(likenesses(featuresOf(sentence)))
      .mmul(weights)
      .getRow(0);
    const top = Math.max(...scores);
    const total = scores.reduce((sum, score) => sum + Math.exp(sharpness * (score - top)), 0);
    return { label: labels[scores.indexOf(top)] ?? '', probability: 1 / total };
  };
}
