import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from '../../core/errors';
import { pageOf, readCursor } from '../../data/pagination';
import { consumeRateLimit } from '../../data/rateLimit';
import { exportJobs } from '../../data/schema/render';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { announceExport, exportCancelledTopic, queueExport, startExport } from './exportRuns';
import { loadExport, presentExport, selectExports, sendExport } from './presentExport';

const exportsPerProject = { max: 200, windowMs: 3600_000 };

export function exportRoutes(router: Router, services: Services): void {
  const { db, signals } = services;

  router.transact('POST /exports', async (call) => {
    const { tx, projectId, body } = call;
    await consumeRateLimit(tx, `exports ${projectId}`, exportsPerProject);
    const { id } = await startExport(services, tx, { id: body.versionId, projectId }, body.resolution);
    return presentExport(services, call, await loadExport(tx, id));
  });

  router.handle('GET /exports/:id', async (call) =>
    presentExport(services, call, await loadExport(db, call.params.id)),
  );

  router.transact('POST /exports/:id/cancel', async (call) => {
    const { tx, params } = call;
    const [cancelled] = await tx
      .update(exportJobs)
      .set({ status: 'cancelled', waitingForSpeech: false })
      .where(and(eq(exportJobs.id, params.id), inArray(exportJobs.status, ['queued', 'rendering'])))
      .returning();
    if (cancelled) {
      await signals.send(tx, exportCancelledTopic, { exportId: params.id });
      await announceExport(services, tx, cancelled);
    }
    const listed = await loadExport(tx, params.id);
    if (listed.job.status === 'done') throw new HttpError(409, 'render:export_finished');
    return presentExport(services, call, listed);
  });

  router.transact('POST /exports/:id/retry', async (call) => {
    const { tx, params } = call;
    const [row] = await tx
      .update(exportJobs)
      .set({ status: 'queued', progress: 0, failures: 0, error: null })
      .where(and(eq(exportJobs.id, params.id), inArray(exportJobs.status, ['failed', 'cancelled'])))
      .returning();
    if (row) await queueExport(services, tx, row);
    return presentExport(services, call, await loadExport(tx, params.id));
  });

  router.handle('GET /projects/:id/exports', async (call) => {
    const { projectId, query } = call;
    const after = readCursor(query.cursor, z.tuple([z.iso.datetime(), z.uuid()]));
    const rows = await selectExports(db)
      .where(
        and(
          eq(exportJobs.projectId, projectId),
          after && sql`(${exportJobs.createdAt}, ${exportJobs.id}) < (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(desc(exportJobs.createdAt), desc(exportJobs.id))
      .limit(query.limit + 1);
    const page = pageOf(rows, query.limit, ({ job }) => [job.createdAt, job.id]);
    return { ...page, items: page.items.map((row) => presentExport(services, call, row)) };
  });

  router.handle('GET /downloads/:ticket/export.mp4', ({ ticket, reply }) =>
    sendExport(services, reply, ticket.subject),
  );
}
