import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { MediaFacts, SoundFacts } from '@core/render/mediaFacts';
import { sampleRate, samplesPerMs } from '@core/sound/planSoundtrack';
import type { Services } from '../services';
import { assetKey, inScratchFolder } from './assetFiles';
import { findAsset } from './assetRecords';
import { guardedInput, runFfmpeg, streamFfmpeg } from './ffmpeg';
import { soundFromZero } from './picture';
import { hasFalseClock } from './probeDecoding';

/** Two channels of 16 bits. */
export const bytesPerSample = 4;

/** Timestamps between the two steps of decoding must not be negative. */
const leadSeconds = 3600;

/** For a recorder's inputs. ffmpeg would guess at loudspeakers, and drop the one that it takes for the subwoofer. */
function everyChannelInStereo({ channels }: SoundFacts): string {
  const others = Array.from({ length: channels - 2 }, (_, n) => `+0.707*c${n + 2}`).join('');
  return `aformat=fltp,pan=stereo|c0=c0${others}|c1=c1${others},alimiter=level=0:latency=1`;
}

/**
 * ffmpeg restarts its filters where a file's channels or rate change, and would then pad from time 0 again.
 * So one run gives the sound a single format, and a second one puts it on the picture's clock.
 */
function writeSamples(
  source: string,
  facts: MediaFacts,
  sound: SoundFacts,
  output: string,
  signal: AbortSignal,
) {
  const isMono = sound.channels === 1;
  const uniform = streamFfmpeg(
    [
      ...['-copyts', ...guardedInput(source), '-map', `0:${sound.stream}`, '-max_error_rate', '1'],
      ...(sound.unlabelled ? ['-af', everyChannelInStereo(sound)] : []),
      ...['-ar', String(sampleRate), '-ac', isMono ? '1' : '2', '-c:a', 'pcm_s16le'],
      ...['-output_ts_offset', String(leadSeconds), '-f', 'nut', 'pipe:1'],
    ],
    { signal },
  );
  const filters = [
    hasFalseClock(facts.container)
      ? 'asetpts=N/SR/TB'
      : soundFromZero({ ...facts, zeroUs: facts.zeroUs + leadSeconds * 1e6 }),
    // ffmpeg's own upmix is 3 dB quieter than players play mono.
    ...(isMono ? ['pan=stereo|c0=c0|c1=c0'] : []),
    // A clip may end up to a frame past the measured length.
    `atrim=end_sample=${(facts.durationMs + 100) * samplesPerMs}`,
  ];
  return runFfmpeg(
    ['-copyts', '-f', 'nut', '-i', 'pipe:0', '-af', filters.join(','), '-f', 's16le', output],
    {
      input: Readable.from(uniform),
      signal,
    },
  );
}

async function decode(services: Services, assetId: string): Promise<void> {
  const { db, storage, stopping } = services;
  const asset = await findAsset(db, assetId);
  const [facts, sound] = [asset?.facts, asset?.facts?.sound];
  if (!asset || !facts || !sound) throw new Error(`Asset ${assetId} has no sound`);
  await inScratchFolder(services, async (folder) => {
    const output = join(folder, 'sound');
    await writeSamples(await storage.localPath(asset.storageKey), facts, sound, output, stopping);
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

/** ffmpeg's input arguments for those samples. */
export async function decodedSoundInput(services: Services, assetId: string): Promise<string[]> {
  const path = await services.storage.localPath((await decodedSound(services, assetId)).key);
  return ['-f', 's16le', '-ar', String(sampleRate), '-ac', '2', '-i', `file:${path}`];
}
