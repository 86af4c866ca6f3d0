import { buffer } from 'node:stream/consumers';
import type { Waveform } from '@core/api/media.routes';
import { samplesPerMs } from '@core/sound/planSoundtrack';
import { notFound } from '../core/errors';
import { defineQueue } from '../data/jobs';
import type { AssetRow } from '../data/schema/media';
import type { Services } from '../services';
import { assetKey } from './assetFiles';
import { changeAsset, findAsset } from './assetRecords';
import { createSoundReader } from './soundReader';

export const waveformQueue = defineQueue<{ assetId: string }>('make-waveform');

const mostPeaks = 30_000;
const peaksPerRead = 50;

const msPerPeakOf = (durationMs: number) => 20 * Math.max(1, Math.ceil(durationMs / 20 / mostPeaks));

function peakOf(sound: Int16Array): number {
  let peak = 0;
  for (let at = 0; at < sound.length; at++) peak = Math.max(peak, Math.abs(sound[at] ?? 0));
  return Math.min(255, peak >> 7);
}

/** Stores one byte a peak. Reading the sound also decodes it, ahead of the first mix. */
export async function makeWaveform(services: Services, assetId: string): Promise<void> {
  const { db, storage } = services;
  const durationMs = (await findAsset(db, assetId))?.durationMs;
  if (!durationMs) return;
  const msPerPeak = msPerPeakOf(durationMs);
  const stretch = msPerPeak * samplesPerMs;
  const peaks = new Uint8Array(Math.ceil(durationMs / msPerPeak));
  const read = createSoundReader(services);
  for (let first = 0; first < peaks.length; first += peaksPerRead) {
    const sound = await read(assetId, first * stretch, peaksPerRead * stretch);
    for (let n = 0; n < peaksPerRead && first + n < peaks.length; n++)
      peaks[first + n] = peakOf(sound.subarray(2 * n * stretch, 2 * (n + 1) * stretch));
  }
  await storage.put(assetKey(assetId, 'waveform'), peaks);
  await changeAsset(services, db, assetId, { hasWaveform: true });
}

export async function readWaveform({ storage }: Services, asset: AssetRow | undefined): Promise<Waveform> {
  if (!asset?.hasWaveform || !asset.durationMs) throw notFound();
  const peaks = await buffer(await storage.read(assetKey(asset.id, 'waveform')));
  return { msPerPeak: msPerPeakOf(asset.durationMs), peaks: [...peaks] };
}
