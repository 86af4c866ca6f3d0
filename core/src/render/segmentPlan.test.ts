import fc from 'fast-check';
import { expect, test } from 'vitest';
import { title } from '../../test/title';
import { textOpacity } from '../text/textTiming';
import { frameRates, msOfFrame, secondsOfFrame } from '../timeline/frames';
import { neutralColor } from '../timeline/options';
import { frameCountOf, placeClips } from '../timeline/placement';
import { planSegments } from './segmentPlan';

const timelineOf = (fps, ranges, texts = []) => ({
  canvas: { aspect: 'source', fit: 'fit', fps, sourceRatio: 1 },
  clips: ranges.map(([from, to, assetId = 'a'], index) => ({
    id: `c${index}`,
    assetId,
    inMs: msOfFrame(from, fps),
    outMs: msOfFrame(to, fps),
  })),
  texts,
  color: neutralColor,
  speech: [],
});

const rates = fc.constantFrom(...frameRates);
const keyframes = fc
  .array(fc.integer({ min: 500_000, max: 12_000_000 }), { maxLength: 30 })
  .map((gaps) => gaps.map((_, index) => gaps.slice(0, index + 1).reduce((sum, gap) => sum + gap)));
const ranges = fc.array(
  fc
    .tuple(fc.nat(1500), fc.integer({ min: 1, max: 600 }), fc.constantFrom('a', 'b'))
    .map(([from, length, id]) => [from, from + length, id]),
  { minLength: 1, maxLength: 5 },
);
const titles = fc
  .array(fc.tuple(fc.nat(20_000), fc.integer({ min: 1, max: 8000 }), fc.constantFrom(0, 300, 3000)), {
    maxLength: 4,
  })
  .map((all) =>
    all.map(([start, length, fadeMs], index) => title(`t${index}`, start, start + length, { fadeMs })),
  );

/** The frames of `after` that no segment of `before` already holds. */
function framesToEncode(before, after, keyframesUs) {
  const made = new Set(planSegments(before, () => keyframesUs).map(({ shot }) => JSON.stringify(shot)));
  return planSegments(after, () => keyframesUs)
    .filter(({ shot }) => !made.has(JSON.stringify(shot)))
    .reduce((sum, { shot }) => sum + shot.frameCount, 0);
}

test('segments show every frame once, in order, with its titles at their strength', () => {
  fc.assert(
    fc.property(rates, ranges, titles, keyframes, (fps, cuts, texts, keyframesUs) => {
      const timeline = timelineOf(fps, cuts, texts);
      const expected = placeClips(timeline).flatMap(({ clip, sourceFrame, startFrame, endFrame }) =>
        Array.from({ length: endFrame - startFrame }, (_, offset) =>
          [
            `${clip.assetId}${sourceFrame + offset}`,
            ...texts.flatMap((text) => {
              const opacity = textOpacity(text, startFrame + offset, fps);
              return opacity > 0 ? `${text.content} ${opacity}` : [];
            }),
          ].join(),
        ),
      );
      const planned = planSegments(timeline, () => keyframesUs).flatMap(({ shot }) =>
        Array.from({ length: shot.frameCount }, (_, frame) =>
          [
            `${shot.assetId}${shot.sourceFrame + frame}`,
            ...shot.titles.flatMap(({ look, startFrame, endFrame, fadeInFrames, fadeOutFrames }) => {
              const opacity = Math.min(
                frame >= startFrame && frame < endFrame ? 1 : 0,
                fadeInFrames ? (frame - startFrame) / fadeInFrames : 1,
                fadeOutFrames ? (endFrame - frame) / fadeOutFrames : 1,
              );
              return opacity > 0 ? `${look.content} ${opacity}` : [];
            }),
          ].join(),
        ),
      );
      expect(planned.join('\n')).toBe(expected.join('\n'));
    }),
  );
});

test('no segment is empty or over 3 s, and a stretch is unbroken footage of at most 13 s', () => {
  fc.assert(
    fc.property(rates, ranges, titles, keyframes, (fps, cuts, texts, keyframesUs) => {
      const timeline = timelineOf(fps, cuts, texts);
      const segments = planSegments(timeline, () => keyframesUs);
      expect(segments.at(-1).endFrame).toBe(frameCountOf(timeline));
      for (const { shot, stretch, take, endFrame } of segments) {
        const first = segments.find((segment) => segment.stretch === stretch);
        expect(shot.frameCount).toBeGreaterThan(0);
        expect(secondsOfFrame(shot.frameCount, fps)).toBeLessThan(3.01);
        expect(take).toBe(first.take);
        expect(secondsOfFrame(endFrame - first.startFrame, fps)).toBeLessThan(13.01);
      }
    }),
  );
});

test('a cut costs only the two segments at its edges, and a split costs nothing', () => {
  fc.assert(
    fc.property(
      rates,
      fc.integer({ min: 1, max: 1500 }),
      fc.nat(400),
      keyframes,
      (fps, at, length, keyframesUs) => {
        const whole = timelineOf(fps, [[0, 3000]]);
        const cut = timelineOf(fps, [
          [0, at],
          [at + length, 3000],
        ]);
        expect(secondsOfFrame(framesToEncode(whole, cut, keyframesUs), fps)).toBeLessThanOrEqual(
          length === 0 ? 0 : 6,
        );
      },
    ),
  );
});

test("changing a title's words costs at most a second more than the title lasts", () => {
  fc.assert(
    fc.property(
      rates,
      fc.nat(30_000),
      fc.integer({ min: 3100, max: 9000 }),
      keyframes,
      (fps, startMs, lengthMs, keyframesUs) => {
        const saying = (content) =>
          timelineOf(fps, [[0, 3000]], [title(content, startMs, startMs + lengthMs)]);
        const frames = framesToEncode(saying('one'), saying('two'), keyframesUs);
        expect(msOfFrame(frames, fps)).toBeLessThanOrEqual(lengthMs + 1000);
      },
    ),
  );
});

test("segments begin on the source's keyframes where it has them", () => {
  const everyOddSecond = [1.9, 3.8, 5.7, 14].map((seconds) => seconds * 1e6);
  const starts = planSegments(timelineOf(30, [[0, 480]]), () => everyOddSecond).map(
    ({ startFrame }) => startFrame,
  );
  expect(starts).toEqual([0, 57, 114, 171, 233, 296, 358, 420]);
});
