import { join } from 'node:path';
import type { MediaFacts } from '@core/render/mediaFacts';
import { sampleRate, samplesPerMs } from '@core/sound/planSoundtrack';
import type { Services } from '../services';
import { assetKey, inScratchFolder } from './assetFiles';
import { findAsset } from './assetRecords';
import { guardedInput, runFfmpeg } from './ffmpeg';
import { soundFromZero } from './picture';

/** Two channels of 16 bits. */
export const bytesPerSample = 4;

/** Output arguments for a source's sound, if it has any, as 48 kHz stereo on the picture's clock. Needs `-copyts`. */
export function soundOutput(facts: MediaFacts): string[] {
  if (!facts.sound) return [];
  const filters = [
    soundFromZero(facts),
    // ffmpeg's own upmix is 3 dB quieter than players play mono.
    ...(facts.sound.channels === 1 ? ['pan=stereo|c0=c0|c1=c0'] : []),
    `aformat=sample_fmts=s16:sample_rates=${sampleRate}:channel_layouts=stereo`,
    // A clip may end up to a frame past the measured length.
    `atrim=end_sample=${(facts.durationMs + 100) * samplesPerMs}`,
  ];
  return ['-map', `0:${facts.sound.stream}`, '-af', filters.join(','), '-max_error_rate', '1'];
}

async function decode(services: Services, assetId: string): Promise<void> {
  const { db, storage, stopping } = services;
  const asset = await findAsset(db, assetId);
  if (!asset?.facts?.sound) throw new Error(`Asset ${assetId} has no sound`);
  const { facts, storageKey } = asset;
  const input = guardedInput(await storage.localPath(storageKey));
  await inScratchFolder(services, async (folder) => {
    const output = join(folder, 'sound');
    await runFfmpeg(['-copyts', ...input, ...soundOutput(facts), '-f', 's16le', output], {
      signal: stopping,
    });
    await storage.moveIn(assetKey(assetId, 'sound.pcm'), output);
  });
}

const decoding = new Map<string, Promise<void>>();

/** An asset's sound as raw samples, in which any moment can be read without seeking. It is decoded once. */
export async function decodedSound(
  services: Services,
  assetId: string,
): Promise<{ key: string; sizeBytes: number }> {
  const key = assetKey(assetId, 'sound.pcm');
  const sizeBytes = await services.storage.size(key);
  if (sizeBytes !== undefined) return { key, sizeBytes };
  if (!decoding.has(assetId))
    decoding.set(
      assetId,
      decode(services, assetId).finally(() => decoding.delete(assetId)),
    );
  await decoding.get(assetId);
  return { key, sizeBytes: (await services.storage.size(key)) ?? 0 };
}
