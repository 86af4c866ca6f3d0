import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import { assets, type AssetRow } from '../data/schema/media';
import type { Services } from '../services';
import { chunkKey } from './assetFiles';
import { defineQueue } from '../data/jobs';

/** Passes the default body limit of nginx, and costs little to send again after a drop. */
export const chunkBytes = 1024 ** 2;

export const finishUploadQueue = defineQueue<{ assetId: string }>('finish-upload');

export const chunkCount = ({ sizeBytes }: AssetRow): number => Math.ceil(sizeBytes / chunkBytes);

const hasChunk = (asset: AssetRow, n: number) => n < asset.nextChunk || asset.laterChunks.includes(n);

async function readExactly(body: Readable, n: number, expected: number): Promise<Buffer> {
  const bytes = Buffer.allocUnsafe(expected);
  let length = 0;
  try {
    for await (const piece of body.iterator({ destroyOnReturn: false })) {
      if (length + piece.length <= expected) piece.copy(bytes, length);
      length += piece.length;
      if (length > expected) break;
    }
  } catch {
    // The sender's connection dropped, which leaves the chunk short.
  }
  if (length === expected) return bytes;
  body.resume();
  throw new HttpError(length > expected ? 413 : 400, 'media:chunk_size', { n, expected });
}

/** Stores a chunk, then counts it, so whatever is acknowledged survives a crash. A repeat changes nothing. */
export async function receiveChunk(
  services: Services,
  asset: AssetRow,
  n: number,
  body: Readable,
): Promise<AssetRow> {
  const { db, storage, jobs } = services;
  const count = chunkCount(asset);
  if (n >= count) throw new HttpError(400, 'media:chunk_number', { last: count - 1 }, { field: 'n' });
  const bytes = await readExactly(body, n, Math.min(chunkBytes, asset.sizeBytes - n * chunkBytes));
  if (hasChunk(asset, n)) return asset;
  await storage.put(chunkKey(asset.id, n), bytes);

  const stored = await db.transaction(async (tx) => {
    const isThis = eq(assets.id, asset.id);
    const current = found(await tx.select().from(assets).where(isThis).for('no key update'));
    if (hasChunk(current, n)) return current;
    const later = new Set([...current.laterChunks, n]);
    let { nextChunk } = current;
    while (later.delete(nextChunk)) nextChunk++;
    if (nextChunk === count) await jobs.enqueue(tx, finishUploadQueue, { assetId: asset.id });
    const progress = { nextChunk, laterChunks: [...later], touchedAt: new Date() };
    await tx.update(assets).set(progress).where(isThis);
    return { ...current, ...progress };
  });
  // A slow repeat can arrive after the chunks were joined and removed.
  if (stored.status !== 'uploading') await storage.remove(chunkKey(asset.id, n));
  return stored;
}
