import { join } from 'node:path';
import type { MediaFacts } from '@core/render/mediaFacts';
import type { Size } from '@core/timeline/canvas';
import { frameAt } from '@core/timeline/frames';
import { defineQueue, type JobRun } from '../data/jobs';
import type { AssetRow } from '../data/schema/media';
import type { Services } from '../services';
import { assetKey, inScratchFolder } from './assetFiles';
import { changeAsset, findAsset } from './assetRecords';
import { decodedSoundInput } from './decodedSound';
import { runFfmpeg, type RunOptions } from './ffmpeg';
import { drawFilmstrip, keyframeMs } from './filmstrip';
import { pictureOutput, readPicture } from './picture';

export const proxyQueue = defineQueue<{ assetId: string }>('make-proxy');

const proxyBox = { short: 540, long: 1280 };
const timeLimitMs = 3 * 3600_000;

export const proxyFile = ({ kind }: AssetRow) => (kind === 'video' ? 'proxy.mp4' : 'proxy.m4a');

/** A player's clock starts at the file's zero, so an upload whose own zero lies elsewhere would preview off. */
export const playsOnTime = ({ zeroUs }: MediaFacts): boolean => Math.abs(zeroUs) < 40_000;

/** Whether every browser and phone shows this upload as the renderer does. */
export function playsEverywhere(facts: MediaFacts): boolean {
  const { container, picture, sound } = facts;
  if (!playsOnTime(facts)) return false;
  if (container === 'mp3') return true;
  if (container !== 'mov' || (sound && sound.codec !== 'aac')) return false;
  if (!picture) return true;
  const isPlain = !picture.interlaced && picture.color.transfer === 'sdr';
  return isPlain && picture.codec === 'h264' && /^yuvj?420p$/.test(picture.pixelFormat);
}

export function proxySize({ width, height }: MediaFacts): Size {
  const scale = Math.min(
    1,
    proxyBox.short / Math.min(width, height),
    proxyBox.long / Math.max(width, height),
  );
  const even = (side: number) => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

/** `soundInput` is empty for a video without sound. */
function encodeProxy(
  source: string,
  soundInput: string[],
  facts: MediaFacts,
  output: string,
  options: RunOptions,
) {
  const rest = [...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '160k'], '-movflags', '+faststart', output];
  if (!facts.picture) return runFfmpeg([...soundInput, ...rest], options);

  const { fps, durationMs } = facts;
  const frameCount = Math.max(1, frameAt(durationMs, fps));
  const request = {
    size: proxySize(facts),
    fit: 'fill',
    fps,
    fromFrame: 0,
    frameCount,
    quick: true,
  } as const;
  const { input, stream, filter, files } = readPicture(source, facts, request);
  return runFfmpeg(
    [
      ...[...input, ...soundInput, '-map', stream, '-vf', filter, ...pictureOutput(fps, frameCount)],
      ...(facts.hasAudio ? ['-map', '1:a'] : []),
      // Close keyframes and no B-frames make a seek to any frame quick.
      ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '24', '-bf', '0', '-sc_threshold', '0'],
      ...['-force_key_frames', `expr:gte(t,n_forced*${keyframeMs / 1000})`],
      ...rest,
    ],
    { ...options, files },
  );
}

/** Makes what the editor plays, frame for frame what the renderer reads, and the filmstrip from it. */
export async function makeProxy(
  services: Services,
  assetId: string,
  { signal, givesUpOn }: JobRun,
): Promise<void> {
  const { db, storage, log } = services;
  const asset = await findAsset(db, assetId);
  if (!asset?.facts || asset.proxyStatus === 'ready') return;
  const { facts } = asset;
  try {
    await inScratchFolder(services, async (folder) => {
      const output = join(folder, proxyFile(asset));
      const options = { signal, timeLimitMs, scratchDir: folder, background: playsEverywhere(facts) };
      const soundInput = facts.hasAudio ? await decodedSoundInput(services, assetId) : [];
      await encodeProxy(await storage.localPath(asset.storageKey), soundInput, facts, output, options);
      // The editor works without a filmstrip.
      const drawn =
        facts.picture &&
        (await drawFilmstrip(output, facts, signal).catch((error: unknown) => {
          signal.throwIfAborted();
          log.warn({ err: error, assetId }, 'no filmstrip');
          return undefined;
        }));
      if (drawn) await storage.put(assetKey(assetId, 'filmstrip.jpg'), drawn.jpeg);
      await storage.moveIn(assetKey(assetId, proxyFile(asset)), output);
      await changeAsset(services, db, assetId, { proxyStatus: 'ready', filmstrip: drawn?.filmstrip });
    });
  } catch (error) {
    if (givesUpOn(error)) await changeAsset(services, db, assetId, { proxyStatus: 'failed' });
    throw error;
  }
}
