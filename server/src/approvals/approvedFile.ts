import { and, eq, gt, sql } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { exportJobs } from '../data/schema/render';
import { documentAddress, documentId } from '../http/documentTickets';
import type { Router } from '../http/router';
import { ensureExport } from '../render/exports/exportRuns';
import { sendExport } from '../render/exports/presentExport';
import type { Services } from '../services';
import { roundsReaching } from './decisions';
import { loadApprovals } from './records';

const notAllowed = () => new HttpError(403, 'approvals:downloadNotAllowed');

/** An open page keeps asking, so an export that keeps failing must not be started again each time. */
async function fileOf(services: Services, tx: Database, version: { id: string; projectId: string }) {
  const file = await ensureExport(services, tx, version);
  const failedLately = and(
    eq(exportJobs.versionId, version.id),
    eq(exportJobs.status, 'failed'),
    gt(exportJobs.createdAt, sql`now() - interval '10 minutes'`),
  );
  if (file.status === 'queued' && (await tx.$count(exportJobs, failedLately)) > 1)
    throw new HttpError(409, 'approvals:downloadFailed');
  return file;
}

export function approvedFileRoutes(services: Services, router: Router): void {
  router.handle('POST /review/:token/approval/download', async ({ projectId, link, viewer }) => {
    const approvals = await loadApprovals(services.db, projectId);
    const approver = approvals.people.find(({ linkId }) => linkId === link.id);
    const round = approver && roundsReaching(approvals, approver).find(({ status }) => status === 'approved');
    if (!round || !approvals.plan?.allowDownload) throw notAllowed();
    const file = await services.db.transaction((tx) =>
      fileOf(services, tx, { id: round.versionId, projectId }),
    );
    const downloadUrl =
      file.status === 'done' ? documentAddress(services, viewer, 'approved-file', file) : null;
    return { progress: file.progress, downloadUrl };
  });

  router.handle('GET /approved-file/:ticket', async ({ projectId, ticket, reply }) => {
    const exportId = documentId(ticket, 'approved-file');
    // The editor may have changed their mind since the address was handed out.
    if (!(await loadApprovals(services.db, projectId)).plan?.allowDownload) throw notAllowed();
    return sendExport(services, reply, exportId);
  });
}
