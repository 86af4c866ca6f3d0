/** One decibel under full scale, since AAC overshoots what it is given. */
export const ceiling = Math.floor(32767 * 10 ** (-1 / 20));

/** The limiter looks this many values ahead: 5 ms of stereo. */
export const limiterWindow = 480;

/** The gain comes back by this much a window, so a halving is undone in a quarter of a second. */
const recovery = 0.01;

function gainToFit(mix: Float32Array, from: number): number {
  let peak = ceiling;
  for (let at = from, end = Math.min(mix.length, from + limiterWindow); at < end; at++) {
    const level = Math.abs(mix[at] ?? 0);
    if (level > peak) peak = level;
  }
  return ceiling / peak;
}

/**
 * Makes a function that turns consecutive blocks of an interleaved mix into 16-bit sound under the ceiling.
 * The gain glides down before a peak, so nothing is clipped, and sound that is under the ceiling passes unchanged.
 * `mix` holds the block's `length` values and one window more.
 */
export function createLimiter(): (mix: Float32Array, length: number) => Int16Array {
  let gain = 1;
  return (mix, length) => {
    const limited = new Int16Array(length);
    let fits = gainToFit(mix, 0);
    gain = Math.min(gain, fits);
    for (let from = 0; from < length; from += limiterWindow) {
      const nextFits = gainToFit(mix, from + limiterWindow);
      const target = Math.min(fits, nextFits, gain + recovery);
      const step = (target - gain) / limiterWindow;
      for (let at = from, end = Math.min(length, from + limiterWindow); at < end; at++)
        limited[at] = (mix[at] ?? 0) * (gain + step * (at - from));
      [gain, fits] = [target, nextFits];
    }
    return limited;
  };
}
