import { link, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { MediaFacts } from '@core/render/mediaFacts';
import { isDiskFull } from '../core/faults';
import type { JobRun } from '../data/jobs';
import type { AssetRow } from '../data/schema/media';
import { assetFolder } from '../data/storage/storage';
import type { Services } from '../services';
import { chunkFolder, chunkKey, inScratchFolder } from './assetFiles';
import { findAsset, serverFailure, settleAsset } from './assetRecords';
import { chunkCount } from './chunks';
import { probeMedia } from './probe';
import { MediaRefusal } from './probeRefusal';
import { proxyQueue } from './proxy';
import { removeFoldersSoon } from './removeFolders';
import { waveformQueue } from './waveform';

/** Hides the round trips to S3. */
const chunksAtOnce = 8;

async function* joinedChunks({ storage }: Services, asset: AssetRow): AsyncGenerator<Buffer> {
  const whole = (stream: Readable): Promise<Buffer[]> => stream.toArray();
  for (let first = 0; first < chunkCount(asset); first += chunksAtOnce) {
    const length = Math.min(chunksAtOnce, chunkCount(asset) - first);
    const reads = Array.from({ length }, (_, n) => storage.read(chunkKey(asset.id, first + n)).then(whole));
    yield* (await Promise.all(reads)).flat();
  }
}

function storeAndProbe(services: Services, asset: AssetRow, signal: AbortSignal): Promise<MediaFacts> {
  return inScratchFolder(services, async (folder) => {
    const [toProbe, toStore] = [join(folder, 'probed'), join(folder, 'stored')];
    await writeFile(toProbe, joinedChunks(services, asset), { signal });
    // A second name lets the probe run while the storage takes the file.
    await link(toProbe, toStore);
    const storing = services.storage.moveIn(asset.storageKey, toStore);
    const probing = probeMedia(toProbe, asset.kind === 'video' ? 'video' : 'audio', signal);
    await Promise.allSettled([storing, probing]);
    await storing;
    return probing;
  });
}

/** Joins an upload's chunks and probes it. It is then ready to edit; the proxy and the rest follow in jobs. */
export async function finishUpload(services: Services, assetId: string, run: JobRun): Promise<void> {
  const { db, jobs, storage } = services;
  const asset = await findAsset(db, assetId);
  if (asset?.status === 'uploading') {
    try {
      const facts = await storeAndProbe(services, asset, run.signal);
      await db.transaction(async (tx) => {
        const outcome = { status: 'ready', facts, durationMs: facts.durationMs } as const;
        if (!(await settleAsset(services, tx, assetId, outcome))) return;
        await jobs.enqueue(tx, proxyQueue, { assetId });
        if (facts.hasAudio) await jobs.enqueue(tx, waveformQueue, { assetId });
      });
    } catch (error) {
      const refused = error instanceof MediaRefusal;
      // On a full disk the uploader is told at once, and the chunks make room.
      if (!refused && !isDiskFull(error) && !run.givesUpOn(error)) throw error;
      const failure = refused
        ? { key: error.code, values: error.values }
        : serverFailure(error, 'media:not_stored');
      await db.transaction(async (tx) => {
        if (await settleAsset(services, tx, assetId, { status: 'failed', proxyStatus: 'failed', failure }))
          await removeFoldersSoon(services, tx, [assetFolder(assetId)]);
      });
      if (!refused) throw error;
    }
  }
  await storage.removeFolder(chunkFolder(assetId));
}
