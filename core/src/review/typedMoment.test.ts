import fc from 'fast-check';
import { expect, it } from 'vitest';
import { frameAt, frameRates, msOfFrame } from '../timeline/frames';
import { formatTimecode } from '../timeline/timecode';
import { readTypedMoment } from './typedMoment';

const video = { durationMs: 20_000, fps: 25 } as const;
const read = (from: string, until = '') => readTypedMoment({ from, until }, { timeMs: 3480 }, video);

it('keeps the exact frame of a field that was not changed', () => {
  expect(read('00:03', '０：０５')).toEqual({ timeMs: 3480, endMs: 5000 });
});

it('takes the length of the video as its last frame', () => {
  expect(read('20')).toEqual({ timeMs: 19_960 });
});

it('names the field and what is wrong with it', () => {
  expect([read('soon'), read('0:21'), read('5', '0:21'), read('5', '5')]).toEqual([
    { field: 'from', problem: 'unreadable' },
    { field: 'from', problem: 'pastEnd' },
    { field: 'until', problem: 'pastEnd' },
    { field: 'until', problem: 'backwards' },
  ]);
});

it('gives a frame that reads back as it was typed, at every rate', () => {
  fc.assert(
    fc.property(fc.constantFrom(...frameRates), fc.integer({ min: 1, max: 1700 }), (fps, seconds) => {
      const from = formatTimecode(seconds * 1000);
      const moment = readTypedMoment({ from, until: '' }, { timeMs: 0 }, { durationMs: 1_800_000, fps });
      const timeMs = 'timeMs' in moment ? moment.timeMs : NaN;
      expect([formatTimecode(timeMs), msOfFrame(frameAt(timeMs, fps), fps)]).toEqual([from, timeMs]);
    }),
  );
});
