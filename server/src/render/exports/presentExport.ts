import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { found, HttpError } from '../../core/errors';
import type { Translate } from '../../core/i18n';
import type { Database } from '../../data/database';
import { assets } from '../../data/schema/media';
import { projects, versions } from '../../data/schema/projects';
import { exportJobs } from '../../data/schema/render';
import { sendStored } from '../../http/sendBytes';
import type { Viewer } from '../../http/tickets';
import type { Services } from '../../services';
import { downloadUrl } from '../addresses';
import { exportFileName } from '@core/render/exportFileName';

export const selectExports = (db: Database) =>
  db
    .select({
      job: exportJobs,
      title: projects.title,
      versionNumber: versions.number,
      storageKey: assets.storageKey,
    })
    .from(exportJobs)
    .innerJoin(projects, eq(projects.id, exportJobs.projectId))
    .innerJoin(versions, eq(versions.id, exportJobs.versionId))
    .leftJoin(assets, eq(assets.id, exportJobs.assetId));

type ListedExport = Awaited<ReturnType<typeof selectExports>>[number];

export const loadExport = async (db: Database, exportId: string): Promise<ListedExport> =>
  found(await selectExports(db).where(eq(exportJobs.id, exportId)));

export const presentExport = (
  services: Services,
  { viewer, t }: { viewer: Viewer; t: Translate },
  { job, title, versionNumber }: ListedExport,
) => ({
  ...job,
  versionNumber,
  error: job.error && t(job.error.key, job.error.values),
  speechFailed: job.error?.key === 'speech:speech_failed',
  fileName: exportFileName(title, versionNumber, job.resolution),
  downloadUrl: job.status === 'done' ? downloadUrl(services, viewer, job) : null,
});

export async function sendExport({ db, storage }: Services, reply: FastifyReply, exportId: string) {
  const { job, title, versionNumber, storageKey } = await loadExport(db, exportId);
  if (!storageKey) throw new HttpError(409, 'render:export_not_ready');
  const downloadName = exportFileName(title, versionNumber, job.resolution);
  return sendStored(reply, storage, storageKey, { type: 'video/mp4', downloadName });
}
