import { gainAt, type GainCurve } from './gain';
import { createLimiter, limiterWindow } from './limiter';
import { sampleRate, samplesPerMs, type SoundPiece, type SoundtrackPlan } from './planSoundtrack';

/** Up to `count` samples of an asset as interleaved stereo; fewer, or none, where its sound has ended. */
export type ReadSound = (assetId: string, fromSample: number, count: number) => Promise<Int16Array>;

const blockSamples = sampleRate;
/** A piece reaches its edge gains within 5 ms: too quick to hear as a dip, slow enough not to click. */
export const edgeSamples = 5 * samplesPerMs;
/** While a gain is changing, it is worked out this often and followed in straight lines. */
const rampSamples = edgeSamples / 5;

function pieceGainAt(piece: SoundPiece, curves: GainCurve[], sample: number): number {
  const { startSample, endSample, gain, gainIn, gainOut } = piece;
  const edge = Math.min(edgeSamples, (endSample - startSample) / 2);
  const nearStart = Math.max(0, 1 - (sample - startSample) / edge);
  const nearEnd = Math.max(0, 1 - (endSample - sample) / edge);
  const shaped = gain + (gainIn - gain) * nearStart + (gainOut - gain) * nearEnd;
  return shaped * gainAt(curves, sample / samplesPerMs);
}

/** The samples between `from` and `to` at which the piece's gain may bend, `to` included. */
function bendsOf(piece: SoundPiece, curves: GainCurve[], from: number, to: number): number[] {
  const bends = curves.flat().map(([timeMs]) => Math.round(timeMs * samplesPerMs));
  for (let offset = rampSamples; offset <= edgeSamples; offset += rampSamples)
    bends.push(piece.startSample + offset, piece.endSample - offset);
  // Two curves that slope at once multiply into an arc.
  if (curves.length > 1) for (let at = from; at < to; at += 20 * samplesPerMs) bends.push(at);
  return [...new Set(bends.filter((at) => at > from && at < to)), to].sort((a, b) => a - b);
}

function addRamp(mix: Float32Array, sound: Int16Array, gain: number, endGain: number): void {
  const step = (2 * (endGain - gain)) / mix.length;
  for (let at = 0, end = Math.min(mix.length, sound.length); at < end; at += 2, gain += step) {
    mix[at] = (mix[at] ?? 0) + (sound[at] ?? 0) * gain;
    mix[at + 1] = (mix[at + 1] ?? 0) + (sound[at + 1] ?? 0) * gain;
  }
}

/** Mixes a plan a second at a time, into exactly `sampleCount` samples of interleaved 16-bit stereo. */
export async function* mixPlan(plan: SoundtrackPlan, read: ReadSound): AsyncGenerator<Int16Array> {
  const limit = createLimiter();
  const mix = new Float32Array(2 * blockSamples + limiterWindow);
  for (let blockStart = 0; blockStart < plan.sampleCount; blockStart += blockSamples) {
    mix.fill(0);
    for (const { pieces, curves } of plan.lanes)
      for (const piece of pieces) {
        const first = Math.max(blockStart, piece.startSample);
        const end = Math.min(blockStart + mix.length / 2, piece.endSample);
        if (first >= end) continue;
        const sound = await read(piece.assetId, piece.sourceSample + first - piece.startSample, end - first);
        let [from, gain] = [first, pieceGainAt(piece, curves, first)];
        for (const to of bendsOf(piece, curves, first, end)) {
          const endGain = pieceGainAt(piece, curves, to);
          const stretch = mix.subarray(2 * (from - blockStart), 2 * (to - blockStart));
          addRamp(stretch, sound.subarray(2 * (from - first)), gain, endGain);
          [from, gain] = [to, endGain];
        }
      }
    yield limit(mix, 2 * Math.min(blockSamples, plan.sampleCount - blockStart));
  }
}
