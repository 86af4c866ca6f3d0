import { and, eq, inArray } from 'drizzle-orm';
import { notFound } from '../core/errors';
import { assets } from '../data/schema/media';
import type { Router } from '../http/router';
import { sendStored } from '../http/sendBytes';
import type { Services } from '../services';
import { assetKey } from './assetFiles';
import { findAsset } from './assetRecords';
import { presentAsset, servedFiles } from './presentAsset';
import { readWaveform } from './waveform';

export function assetRoutes(router: Router, services: Services): void {
  const { db, storage } = services;

  router.handle('GET /projects/:id/media', async ({ projectId, viewer, language }) => {
    const rows = await db
      .select()
      .from(assets)
      .where(
        and(
          eq(assets.projectId, projectId),
          eq(assets.status, 'ready'),
          inArray(assets.kind, ['video', 'audio']),
        ),
      )
      .orderBy(assets.createdAt);
    return { items: rows.map((asset) => presentAsset(services, viewer, language, asset)), nextCursor: null };
  });

  router.handle('GET /media/:id/waveform', async ({ params }) =>
    readWaveform(services, await findAsset(db, params.id)),
  );

  router.handle('GET /files/:ticket/:name', async ({ ticket, params, reply }) => {
    const served = Object.entries(servedFiles).find(([name]) => name === params.name)?.[1];
    if (!served) throw notFound();
    return sendStored(reply, storage, assetKey(ticket.subject, served.file), {
      type: served.type,
      maxAgeSeconds: 3600,
    });
  });
}
