import type { ReadSound } from '@core/sound/mixPlan';
import { LRUCache } from 'lru-cache';
import type { Services } from '../services';
import { bytesPerSample, decodedSound } from './decodedSound';

/** A megabyte, about five seconds: few requests to S3, and little read in vain at a cut. */
const pageSamples = 2 ** 18;
const keptPages = 16;

/** Reads assets' sound through a small cache of its own, so memory stays the same however long the video. */
export function createSoundReader(services: Services): ReadSound {
  const sounds = new Map<string, Awaited<ReturnType<typeof decodedSound>>>();
  const pages = new LRUCache<string, Int16Array>({ max: keptPages });

  async function load(assetId: string, page: number): Promise<Int16Array> {
    const sound = sounds.get(assetId) ?? (await decodedSound(services, assetId));
    sounds.set(assetId, sound);
    const start = page * pageSamples * bytesPerSample;
    const bytes = new Uint8Array(
      Math.max(0, Math.min(pageSamples * bytesPerSample, sound.sizeBytes - start)),
    );
    let filled = 0;
    if (bytes.length > 0)
      for await (const piece of await services.storage.read(sound.key, {
        start,
        end: start + bytes.length - 1,
      })) {
        bytes.set(piece, filled);
        filled += piece.length;
      }
    return new Int16Array(bytes.buffer);
  }

  async function pageOf(assetId: string, page: number): Promise<Int16Array> {
    const name = `${assetId} ${page}`;
    const values = pages.get(name) ?? (await load(assetId, page));
    pages.set(name, values);
    return values;
  }

  return async (assetId, fromSample, count) => {
    const sound = new Int16Array(2 * count);
    for (let page = Math.floor(fromSample / pageSamples); page * pageSamples < fromSample + count; page++) {
      const offset = 2 * (fromSample - page * pageSamples);
      const values = (await pageOf(assetId, page)).subarray(Math.max(0, offset), offset + sound.length);
      sound.set(values, Math.max(0, -offset));
    }
    return sound;
  };
}
