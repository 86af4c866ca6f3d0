import fc from 'fast-check';
import { expect, it } from 'vitest';
import { frameAt, frameRates, msOfFrame } from '../timeline/frames';
import { frameCountOf, type Footage } from '../timeline/placement';
import { timeMapper } from '../timeline/timeMapping';
import { olderTimeAt, sharedSpans } from './sharedFootage';

const footage = (ranges: number[][], fps: Footage['canvas']['fps'] = 30): Footage => ({
  canvas: { aspect: 'source', fit: 'fit', fps, sourceRatio: 1 },
  clips: ranges.map(([inMs = 0, outMs = 0], index) => ({ id: `clip${index}`, assetId: 'a', inMs, outMs })),
});

it('follows a cut, and finds nothing for footage that is new', () => {
  const spans = sharedSpans(
    footage([[0, 8000]]),
    footage([
      [0, 2000],
      [5000, 10_000],
    ]),
  );
  expect([1000, 2000, 4999, 5000].map((ms) => olderTimeAt(spans, ms))).toEqual([1000, 5000, 7999, undefined]);
});

it('pairs the same frames as the mapping of comments does', () => {
  const bounds = fc.uniqueArray(fc.integer({ min: 0, max: 100 }), { minLength: 4, maxLength: 4 });
  const ranges = bounds.map((list) => {
    const ms = list.sort((a, b) => a - b).map((step) => step * 137);
    return [ms.slice(0, 2), ms.slice(2)];
  });
  fc.assert(
    fc.property(ranges, ranges, fc.constantFrom(...frameRates), fc.nat(), (before, after, fps, pick) => {
      const [older, newer] = [footage(before, fps), footage(after, fps)];
      const frame = pick % frameCountOf(newer);
      const mapped = timeMapper(newer, older)(msOfFrame(frame, fps));
      // A few milliseconds into the frame, as a player is.
      const paired = olderTimeAt(sharedSpans(older, newer), msOfFrame(frame, fps) + 3);
      expect(paired && frameAt(paired, fps)).toBe(mapped.cut ? undefined : frameAt(mapped.timeMs, fps));
    }),
  );
});
