import type { Footage } from '../timeline/placement';
import { timeMapper } from '../timeline/timeMapping';

interface Moment {
  timeMs: number;
  endMs: number | null;
}

/** Puts a comment's frame or range of one version on the same footage in another. */
export function commentPlacer(from: Footage, to: Footage): (moment: Moment) => Moment & { cut: boolean } {
  const map = timeMapper(from, to);
  return ({ timeMs, endMs }) => {
    const start = map(timeMs);
    const end = endMs === null ? start : map(endMs);
    // A range whose end was cut up to its start, or moved before it, is left as a point.
    return { timeMs: start.timeMs, endMs: end.timeMs > start.timeMs ? end.timeMs : null, cut: start.cut };
  };
}
