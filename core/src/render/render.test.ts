import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { frameRates, secondsOfFrame } from '../timeline/frames';
import { exportFileName } from './exportFileName';
import { measureRate } from './sourceRate';
import { toSdr } from './toneMap';

describe('the frame rate', () => {
  const steady = (rate, count = 200) => Array.from({ length: count }, (_, frame) => frame / rate);

  test('is found from times in milliseconds, through dropped frames and a lying header', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...frameRates),
        fc.uniqueArray(fc.nat(899), { maxLength: 3 }),
        (fps, dropped) => {
          const times = Array.from(
            { length: 900 },
            (_, frame) => Math.round(secondsOfFrame(frame, fps) * 1000) / 1000,
          );
          expect(
            measureRate(
              times.filter((_, frame) => !dropped.includes(frame)),
              1000,
            ).fps,
          ).toBe(fps);
        },
      ),
    );
  });

  test.each([
    [240, 60],
    [119.88, 59.94],
    [100, 50],
    [28.7, 30],
    [15, 30],
    [12.5, 25],
    [12, 24],
    [7, 30],
  ])('%s becomes %s', (rate, fps) => expect(measureRate(steady(rate), rate).fps).toBe(fps));

  test('is 30 when the times show none', () => {
    expect(measureRate([0, 0.02, 0.5, 0.54, 2, 2.1, 5], 50).fps).toBe(30);
    expect(measureRate([0], 0).fps).toBe(30);
  });
});

describe('tone mapping', () => {
  const grey = (signal, transfer) => toSdr([signal, signal, signal], { primaries: 'bt2020', transfer });

  // The signal levels of 18% grey and of diffuse white are those of ITU-R BT.2408, table 1.
  test.each([
    ['hlg', 0.38, 0.75],
    ['pq', 0.38, 0.58],
  ])('%s keeps mid grey, and leaves room above white', (transfer, mid, white) => {
    expect(grey(0, transfer)[1]).toBe(0);
    expect(grey(mid, transfer)[1]).toBeCloseTo(0.42, 1);
    expect(grey(white, transfer)[1]).toBeCloseTo(0.89, 1);
    expect(grey(1, transfer)[1]).toBeCloseTo(1, 3);
  });

  test('keeps greys neutral and in order', () => {
    const level = fc.double({ min: 0, max: 0.99, noNaN: true });
    fc.assert(
      fc.property(level, fc.constantFrom('hlg', 'pq', 'sdr'), (signal, transfer) => {
        const [red, green, blue] = grey(signal, transfer);
        expect(Math.abs(red - green) + Math.abs(blue - green)).toBeLessThan(0.001);
        expect(grey(signal + 0.01, transfer)[1]).toBeGreaterThanOrEqual(green - 1e-9);
      }),
    );
  });
});

describe("an export's name", () => {
  test('keeps its script and its dots', () => {
    expect(exportFileName('秋のメニュー... 🍂', 3, '1080p')).toBe('秋のメニュー... 🍂 v3 1080p.mp4');
    expect(exportFileName('../a/b: "c"', 1, '720p')).toBe('a b c v1 720p.mp4');
    expect(exportFileName('???', 1, '720p')).toBe('v1 720p.mp4');
  });

  test('fits every file system', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), (title) => {
        const name = exportFileName(title, 12, '1080p');
        expect(new TextEncoder().encode(name).length).toBeLessThan(255);
        expect(name).toMatch(/^[^. ][^\\/:*?"<>|\p{Cc}]*\.mp4$/u);
      }),
    );
  });
});
