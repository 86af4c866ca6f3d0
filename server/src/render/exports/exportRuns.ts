import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { found } from '../../core/errors';
import type { Database } from '../../data/database';
import { defineQueue } from '../../data/jobs';
import type { VersionRow } from '../../data/schema/projects';
import { exportJobs, type ExportRow } from '../../data/schema/render';
import { defineTopic } from '../../data/signals';
import type { Services } from '../../services';

/** The row decides when an export has failed for good; a killed process must not use up its tries. */
export const exportQueue = defineQueue<{ exportId: string }>('render-export', {
  retryLimit: 1000,
  retryDelayMax: 10,
});

export const exportCancelledTopic = defineTopic<{ exportId: string }>('export-cancelled');

export const announceExport = ({ events }: Services, tx: Database, { id, projectId, versionId }: ExportRow) =>
  events.publish(tx, { type: 'export.updated', projectId, versionId, itemId: id });

export async function queueExport(services: Services, tx: Database, row: ExportRow): Promise<ExportRow> {
  await services.jobs.enqueue(tx, exportQueue, { exportId: row.id }, { group: { id: row.projectId } });
  await announceExport(services, tx, row);
  return row;
}

type VersionRef = Pick<VersionRow, 'id' | 'projectId'>;

export async function startExport(
  services: Services,
  tx: Database,
  { id: versionId, projectId }: VersionRef,
  resolution: ExportRow['resolution'],
): Promise<ExportRow> {
  const row = found(await tx.insert(exportJobs).values({ projectId, versionId, resolution }).returning());
  return queueExport(services, tx, row);
}

/** The version's export that is done or on its way; one is started if there is none. */
export async function ensureExport(
  services: Services,
  tx: Database,
  version: VersionRef,
  resolution: ExportRow['resolution'] = '1080p',
): Promise<ExportRow> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`export ${version.id}`}, 0))`);
  const [existing] = await tx
    .select()
    .from(exportJobs)
    .where(
      and(
        eq(exportJobs.versionId, version.id),
        eq(exportJobs.resolution, resolution),
        inArray(exportJobs.status, ['queued', 'rendering', 'done']),
      ),
    )
    .orderBy(desc(eq(exportJobs.status, 'done')), exportJobs.createdAt)
    .limit(1);
  return existing ?? startExport(services, tx, version, resolution);
}

/** Runs `work` with a signal that aborts if the export is cancelled, in which case it ends without an error. */
export async function whileExportRuns(
  { signals, stopping }: Services,
  exportId: string,
  work: (signal: AbortSignal, cancel: () => void) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  const stopListening = signals.on(exportCancelledTopic, (news) => news.exportId === exportId && cancel());
  stopping.addEventListener('abort', cancel);
  try {
    await work(controller.signal, cancel);
  } catch (error) {
    if (stopping.aborted || !controller.signal.aborted) throw error;
  } finally {
    stopListening();
    stopping.removeEventListener('abort', cancel);
    // Ends whatever the work left waiting.
    cancel();
  }
}
