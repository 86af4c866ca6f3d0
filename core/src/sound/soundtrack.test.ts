import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { frameRates, msOfFrame, secondsOfFrame } from '../timeline/frames';
import { placeClips } from '../timeline/placement';
import { gainAt, lowering, musicCurves, musicPositionMs } from './gain';
import { ceiling } from './limiter';
import { edgeSamples, mixPlan } from './mixPlan';
import { planSoundtrack, sampleRate } from './planSoundtrack';

const tone = (level, hertz) => (sample) => level * Math.sin((2 * Math.PI * hertz * sample) / sampleRate);
const assets = {
  // Each sample says where in its source it is.
  counter: { ms: 1_800_000, at: (sample) => sample % 20_000 },
  tone: { ms: 20_000, at: tone(20_000, 220) },
  loud: { ms: 20_000, at: tone(32_000, 220) },
  flat: { ms: 20_000, at: () => 10_000 },
  short: { ms: 1500, at: (sample) => Math.floor(sample / 48) },
  hush: { ms: 1000, at: () => 0 },
};
const sources = {
  soundMs: (id) => assets[id]?.ms,
  speech: ({ text }) => assets[text] && { assetId: text, durationMs: assets[text].ms },
};
const timelineOf = (clips, more = {}, fps = 30) => ({
  canvas: { aspect: 'source', fit: 'fit', fps, sourceRatio: 1 },
  clips: clips.map(([assetId, inMs, outMs, rest], index) => ({
    id: `c${index}`,
    assetId,
    inMs,
    outMs,
    ...rest,
  })),
  texts: [],
  speech: [],
  color: {},
  ...more,
});

async function read(assetId, from, count) {
  const { ms, at } = assets[assetId];
  const sound = new Int16Array(2 * Math.max(0, Math.min(count, ms * 48 - from)));
  for (let index = 0; index < sound.length; index++) sound[index] = at(from + (index >> 1));
  return sound;
}

/** The left channel. */
async function mixed(timeline) {
  const plan = planSoundtrack(timeline, sources);
  const left = new Int16Array(plan.sampleCount);
  let length = 0;
  for await (const block of mixPlan(plan, read))
    for (let index = 0; index < block.length; index += 2) left[length++] = block[index];
  expect(length).toBe(plan.sampleCount);
  return left;
}

const peakOf = (sound) => sound.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
const steepestStep = (sound) => peakOf(Int32Array.from(sound.subarray(1), (value, at) => value - sound[at]));

describe('clips', () => {
  test('every clip sounds from its own first frame, after 100 cuts at any rate', async () => {
    const cuts = fc.array(fc.tuple(fc.nat(1_790_000), fc.integer({ min: 60, max: 200 })), {
      minLength: 100,
      maxLength: 100,
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...frameRates), cuts, async (fps, ranges) => {
        const timeline = timelineOf(
          ranges.map(([inMs, ms]) => ['counter', inMs, inMs + ms]),
          {},
          fps,
        );
        const sound = await mixed(timeline);
        const sampleOf = (frame) => Math.round(secondsOfFrame(frame, fps) * sampleRate);
        const placed = placeClips(timeline);
        expect(sound.length).toBe(sampleOf(placed.at(-1).endFrame));
        for (const { startFrame, sourceFrame } of placed) {
          const error =
            sound[sampleOf(startFrame) + edgeSamples] -
            assets.counter.at(sampleOf(sourceFrame) + edgeSamples);
          expect([0, 1, 19_999]).toContain(Math.abs(error));
        }
      }),
      { numRuns: 10 },
    );
  });

  test('a split changes nothing, wherever it falls', () => {
    fc.assert(
      fc.property(fc.constantFrom(...frameRates), fc.integer({ min: 1, max: 200 }), (fps, frame) => {
        const at = msOfFrame(frame, fps);
        const plan = (clips) => planSoundtrack(timelineOf(clips, {}, fps), sources);
        expect(
          plan([
            ['tone', 0, at],
            ['tone', at, 9000],
          ]),
        ).toEqual(plan([['tone', 0, 9000]]));
      }),
    );
  });

  test('a change of volume at a split glides from one level to the other', async () => {
    const sound = await mixed(
      timelineOf([
        ['flat', 0, 1000],
        ['flat', 1000, 2000, { volume: 0.5 }],
      ]),
    );
    const middle = sound.subarray(24_000, 72_000);
    expect([middle[0], middle.at(-1), Math.min(...middle)]).toEqual([10_000, 5000, 5000]);
    expect(steepestStep(middle)).toBeLessThan(15);
  });

  test('real cuts do not click', async () => {
    const clips = Array.from({ length: 30 }, (_, index) => ['tone', index * 437, index * 437 + 100]);
    const uncut = steepestStep(await mixed(timelineOf([['tone', 0, 1000]])));
    expect(steepestStep(await mixed(timelineOf(clips)))).toBeLessThan(uncut * 1.1);
  });

  test('muted clips, clips without sound and sound that ends early keep their place', async () => {
    const sound = await mixed(
      timelineOf([
        ['flat', 0, 1000, { muted: true }],
        ['mute', 0, 1000],
        ['short', 1000, 3000],
        ['flat', 0, 1000],
      ]),
    );
    expect([500, 1500, 2250, 3000, 4500].map((ms) => sound[ms * 48])).toEqual([0, 0, 1250, 0, 10_000]);
  });

  test('a mix that is too loud is turned down, not clipped', async () => {
    const sound = await mixed(
      timelineOf([['loud', 0, 3000, { volume: 2 }]], { music: { assetId: 'loud', volume: 1 } }),
    );
    expect(peakOf(sound)).toBeLessThanOrEqual(ceiling);
    // A clipped wave would have flat tops and steeper sides.
    const clean = tone(ceiling, 220);
    const distortion = Int32Array.from(
      sound.subarray(24_000, 120_000),
      (value, at) => value - clean(24_000 + at),
    );
    expect(peakOf(distortion)).toBeLessThan(ceiling / 100);
  });
});

describe('music', () => {
  const under = (music, more) => timelineOf([['mute', 0, 6000]], { music: { volume: 1, ...music }, ...more });

  test('loops back to its start point, as the preview expects, or ends', async () => {
    const music = { assetId: 'short', fromMs: 500 };
    const [looped, once] = [await mixed(under(music)), await mixed(under({ ...music, loop: false }))];
    for (const ms of [100, 900, 1100, 5900]) {
      expect(looped[ms * 48]).toBe(500 + (ms % 1000));
      expect(looped[ms * 48]).toBe(musicPositionMs(music, 1500, ms));
      expect(once[ms * 48]).toBe(musicPositionMs({ ...music, loop: false }, 1500, ms) ?? 0);
    }
  });

  test('fades, and sinks under speech without rising in a short pause', async () => {
    const speech = [2000, 3300].map((startMs) => ({ text: 'hush', startMs }));
    const music = { assetId: 'flat', volume: 0.8, fadeInMs: 1000, fadeOutMs: 1000 };
    const levels = async (timeline) => {
      const sound = await mixed(timeline);
      return [500, 1500, 2000, 3150, 4950, 5750].map((ms) => Math.round(sound[ms * 48] / 10));
    };
    const low = 800 * lowering.gain;
    expect(await levels(under(music, { speech }))).toEqual([400, 800, low, low, 800, 200]);
    expect(await levels(under({ ...music, lowerUnderSpeech: false }, { speech }))).toEqual([
      400, 800, 800, 800, 800, 200,
    ]);
  });

  test('the mix follows the curves that the preview reads', async () => {
    const fade = fc.nat(10_000);
    await fc.assert(
      fc.asyncProperty(fade, fade, fc.nat(5999), async (fadeInMs, fadeOutMs, startMs) => {
        const timeline = under(
          { assetId: 'flat', fadeInMs, fadeOutMs },
          { speech: [{ text: 'hush', startMs }] },
        );
        const curves = musicCurves(timeline.music, 20_000, 6000, [{ startMs, endMs: startMs + 1000 }]);
        const sound = await mixed(timeline);
        for (let ms = 10; ms < 5990; ms += 37)
          expect(Math.abs(sound[ms * 48] - 10_000 * gainAt(curves, ms))).toBeLessThan(50);
      }),
      { numRuns: 15 },
    );
  });
});
