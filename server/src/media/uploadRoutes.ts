import { randomUUID } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { limits } from '@core/limits';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { HttpError, notFound } from '../core/errors';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import { assets, type AssetRow } from '../data/schema/media';
import { requireMember } from '../http/membership';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { assetKey } from './assetFiles';
import { findAsset, waitForAssets } from './assetRecords';
import { chunkBytes, chunkCount, receiveChunk } from './chunks';
import { removeAssets } from './cleanUp';
import { presentAsset } from './presentAsset';

const uploadsPerUser = { max: 600, windowMs: 3600_000 };
/** Within the time-outs of clients and proxies. After it, the client asks `GET /media/:id`. */
const longestAnswerMs = 20_000;

/** An asset is open to its project's members, and to its uploader alone until it has a project. */
async function visibleAsset(db: Database, userId: string, assetId: string): Promise<AssetRow> {
  const asset = await findAsset(db, assetId);
  if (asset?.projectId) await requireMember(db, userId, 'project', asset.projectId);
  else if (asset?.uploaderId !== userId) throw notFound();
  return asset;
}

async function ownUpload(db: Database, userId: string, assetId: string): Promise<AssetRow> {
  const asset = await visibleAsset(db, userId, assetId);
  if (asset.uploaderId !== userId || asset.kind === 'speech') throw notFound();
  return asset;
}

async function checkSize({ scratchDir }: Services, sizeBytes: number): Promise<void> {
  const field = 'sizeBytes';
  if (sizeBytes === 0) throw new HttpError(400, 'media:empty_file', {}, { field });
  if (sizeBytes > limits.uploadBytes) {
    const gigabytes = (bytes: number) => Math.ceil((100 * bytes) / 1024 ** 3) / 100;
    const sizes = { size: gigabytes(sizeBytes), limit: gigabytes(limits.uploadBytes) };
    throw new HttpError(413, 'media:file_too_large', sizes, { field });
  }
  const { bavail, bsize } = await statfs(scratchDir);
  // For a moment, the chunks and the joined file are both there.
  if (bavail * bsize < 2 * sizeBytes) throw new HttpError(507, 'common:disk_full');
}

export function uploadRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.transact('POST /media', async ({ tx, user, body }) => {
    if (body.projectId) await requireMember(tx, user.id, 'project', body.projectId);
    await checkSize(services, body.sizeBytes);
    await consumeRateLimit(tx, `uploads ${user.id}`, uploadsPerUser);
    const id = randomUUID();
    await tx.insert(assets).values({
      ...body,
      id,
      uploaderId: user.id,
      storageKey: assetKey(id, 'original'),
      status: 'uploading',
    });
    return { id, chunkBytes };
  });

  router.handle(
    'PUT /media/:id/chunk',
    async ({ user, params: { id }, query, request, viewer, language }) => {
      let asset = await receiveChunk(services, await ownUpload(db, user.id, id), query.n, request.raw);
      if (asset.nextChunk === chunkCount(asset)) {
        const isSettled = async () => (asset = await ownUpload(db, user.id, id)).status !== 'uploading';
        await waitForAssets(services, [id], isSettled, AbortSignal.timeout(longestAnswerMs));
      }
      return presentAsset(services, viewer, language, asset);
    },
  );

  router.handle('GET /media/:id', async ({ user, params, viewer, language }) =>
    presentAsset(services, viewer, language, await visibleAsset(db, user.id, params.id)),
  );

  router.transact('DELETE /media/:id', async ({ tx, user, params }) => {
    const { id } = await ownUpload(tx, user.id, params.id);
    const unused = or(isNull(assets.projectId), ne(assets.status, 'ready'));
    if ((await removeAssets(services, tx, and(eq(assets.id, id), unused))) === 0)
      throw new HttpError(409, 'media:in_project');
  });
}
