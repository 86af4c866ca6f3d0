import { frameRates, secondsOfFrame, type FrameRate } from '../timeline/frames';

const unclearRate = 30;
/** Containers such as Matroska round every timestamp to a millisecond. */
const roundingSeconds = 0.0011;

/**
 * Measures the rate from the pictures' own times, in ascending order, since headers often lie.
 * `declared` only settles what the times are too coarse to tell, such as 29.97 or 30 in a short clip.
 */
export function measureRate(seconds: number[], declared: number): { rate: number; fps: FrameRate } {
  const gaps = seconds.slice(1).map((time, index) => time - (seconds[index] ?? 0));
  const median = gaps.toSorted((a, b) => a - b)[gaps.length >> 1];
  if (!median) return { rate: unclearRate, fps: unclearRate };

  const steady = gaps.filter((gap) => Math.abs(gap - median) <= median / 4 + roundingSeconds);
  const steadySeconds = steady.reduce((sum, gap) => sum + gap, 0);
  const fitsDeclared = Math.abs(steady.length / declared - steadySeconds) <= roundingSeconds;
  const rate = fitsDeclared ? declared : steady.length / steadySeconds;
  return { rate, fps: steady.length >= gaps.length * 0.6 ? standardRate(rate) : unclearRate };
}

function standardRate(rate: number): FrameRate {
  // Slow motion keeps every second or fourth picture; a slow rate shows each picture several times.
  if (rate > 75) return nearestRate(rate / Math.ceil(rate / 61));
  if (rate > 22) return nearestRate(rate);
  const isMultiple = (fps: number) => Math.abs(fps / rate - Math.round(fps / rate)) < 0.01;
  return ([30, 25, 24] as const).find(isMultiple) ?? unclearRate;
}

function nearestRate(rate: number): FrameRate {
  const distance = (fps: FrameRate) => Math.abs(1 / secondsOfFrame(1, fps) - rate);
  // A webcam's 28.7 is a slow 30, and no reason to choose 29.97.
  return frameRates
    .filter((fps) => Number.isInteger(fps) || distance(fps) < rate / 500)
    .reduce((best, fps) => (distance(fps) < distance(best) ? fps : best));
}
