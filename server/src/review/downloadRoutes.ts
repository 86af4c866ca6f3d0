import { and, eq } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import { exportJobs } from '../data/schema/render';
import { shareLinks } from '../data/schema/review';
import { documentAddress, documentId } from '../http/documentTickets';
import type { Router } from '../http/router';
import { ensureExport } from '../render/exports/exportRuns';
import { sendExport } from '../render/exports/presentExport';
import type { Services } from '../services';
import { requireSentVersion } from './links';

const downloadOff = () => new HttpError(403, 'review:download_off');

/** The 1080p export of a sent version, on links that allow it. */
export function downloadRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('POST /review/:token/download', async ({ link, projectId, viewer, body }) => {
    if (!link.allowDownload) throw downloadOff();
    const version = await requireSentVersion(db, link.id, body.versionId);
    const { id, status, progress } = body.exportId
      ? found(
          await db
            .select()
            .from(exportJobs)
            .where(and(eq(exportJobs.id, body.exportId), eq(exportJobs.versionId, version.id))),
        )
      : await db.transaction((tx) => ensureExport(services, tx, version));
    if (status === 'failed' || status === 'cancelled') throw new HttpError(409, 'review:download_failed');
    return {
      exportId: id,
      progress,
      url: status === 'done' ? documentAddress(services, viewer, 'review-files', { id, projectId }) : null,
    };
  });

  router.handle('GET /review-files/:ticket', async ({ ticket, viewer, reply }) => {
    const exportId = documentId(ticket, 'review-files');
    const allows = and(eq(shareLinks.id, viewer.id), eq(shareLinks.allowDownload, true));
    if (!(await db.$count(shareLinks, allows))) throw downloadOff();
    return sendExport(services, reply, exportId);
  });
}
