import { createHash, randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { durationOf } from '@core/timeline/placement';
import { and, eq, inArray } from 'drizzle-orm';
import { HttpError } from '../../core/errors';
import type { Database } from '../../data/database';
import { assets } from '../../data/schema/media';
import { exportJobs, type ExportRow } from '../../data/schema/render';
import { projectFolder } from '../../data/storage/storage';
import { requireSpeechNotFailed } from '../../speech/readiness';
import type { Renderer } from '../renderer';
import { planSound } from '../soundPlan';
import { trimCacheSoon } from '../work/eviction';
import { causeOf, refusalFor } from '../work/failures';
import { assemble } from './assemble';
import { announceExport, exportQueue, whileExportRuns } from './exportRuns';

const progressEveryMs = 250;
const mostFailures = 6;

/** Changes the row unless it was cancelled, deleted or taken over by another run, and returns it. */
async function update(db: Database, { id, runId }: ExportRow, values: Partial<ExportRow>) {
  const ownRun = and(
    eq(exportJobs.id, id),
    eq(exportJobs.runId, runId ?? id),
    eq(exportJobs.status, 'rendering'),
  );
  return (await db.update(exportJobs).set(values).where(ownRun).returning())[0];
}

async function sha256OfFile(file: FileHandle): Promise<string> {
  const hash = createHash('sha256');
  const block = Buffer.allocUnsafe(1024 ** 2);
  for (let position = 0; ;) {
    const { bytesRead } = await file.read(block, 0, block.length, position);
    if (bytesRead === 0) return hash.digest('hex');
    hash.update(block.subarray(0, bytesRead));
    position += bytesRead;
  }
}

async function writeExport(renderer: Renderer, job: ExportRow, signal: AbortSignal, cancel: () => void) {
  const { services } = renderer;
  const { db, storage, scratchDir } = services;
  const { projectId } = job;
  const plan = await renderer.planOf({ projectId, kind: 'version', id: job.versionId });

  const waitingForSpeech =
    (await requireSpeechNotFailed(services, db, projectId, plan.timeline)) === 'pending';
  if (waitingForSpeech) await update(db, job, { waitingForSpeech });
  const sound = await planSound(services, plan, signal);
  if (waitingForSpeech) await update(db, job, { waitingForSpeech: false });

  // A run that was killed may have left a file that no row names.
  const folder = `${projectFolder(projectId)}/exports/${job.id}`;
  await storage.removeFolder(folder);
  const storageKey = `${folder}/${job.runId}.mp4`;
  const path = join(scratchDir, `${job.runId}.mp4`);
  const file = await open(path, 'w+');
  let share = 0;
  const reporter = setInterval(() => {
    // After a restart the work that remains is counted anew, and the bar goes on from where it stood.
    const progress = job.progress + (0.99 - job.progress) * share;
    // A failed report loses nothing; the next one follows.
    update(db, job, { progress }).then(
      (row) => row ?? cancel(),
      () => undefined,
    );
  }, progressEveryMs);

  try {
    const onProgress = (now: number) => (share = now);
    const sizeBytes = await renderer.rightOfWay.take(() =>
      assemble(renderer, { job, plan, sound, file, signal, onProgress }),
    );
    const [sha256] = await Promise.all([sha256OfFile(file), storage.moveIn(storageKey, path)]);
    clearInterval(reporter);
    const isKept = await db.transaction(async (tx) => {
      const done = await update(tx, job, { status: 'done', progress: 1, sizeBytes, sha256 });
      if (!done) return false;
      const asset = {
        id: randomUUID(),
        projectId,
        storageKey,
        sizeBytes,
        durationMs: durationOf(plan.timeline),
      };
      await tx.insert(assets).values({ ...asset, kind: 'render', status: 'ready', fileName: 'export.mp4' });
      await tx.update(exportJobs).set({ assetId: asset.id }).where(eq(exportJobs.id, job.id));
      await announceExport(services, tx, done);
      return true;
    });
    if (!isKept) await storage.remove(storageKey);
  } finally {
    clearInterval(reporter);
    await file.close();
    await rm(path, { force: true });
  }
}

/** An unreachable store is worth waiting for; anything else would fail the same way again. */
async function recordFailure({ services }: Renderer, job: ExportRow, error: unknown): Promise<void> {
  const { db, log } = services;
  const { status, key, values } = error instanceof HttpError ? error : refusalFor(causeOf(error));
  const failures = job.failures + 1;
  if (status === 503 && failures < mostFailures) {
    await update(db, job, { failures });
    throw error;
  }
  log.warn({ err: error, exportId: job.id }, 'an export failed');
  await db.transaction(async (tx) => {
    const failed = await update(tx, job, {
      status: 'failed',
      waitingForSpeech: false,
      error: { key, values },
    });
    if (failed) await announceExport(services, tx, failed);
  });
}

export function startExportWorker(renderer: Renderer): Promise<void> {
  const { services } = renderer;
  const { db, jobs, stopping } = services;

  const run = (exportId: string) =>
    whileExportRuns(services, exportId, async (signal, cancel) => {
      const [job] = await db
        .update(exportJobs)
        .set({ status: 'rendering', runId: randomUUID() })
        .where(and(eq(exportJobs.id, exportId), inArray(exportJobs.status, ['queued', 'rendering'])))
        .returning();
      if (!job) return;
      try {
        await writeExport(renderer, job, signal, cancel);
      } catch (error) {
        if (signal.aborted) throw error;
        await recordFailure(renderer, job, error);
      } finally {
        if (!stopping.aborted) await trimCacheSoon(services, db);
      }
    });

  // These mostly wait and copy; the encoding is done by orders. No project can take all of them.
  return jobs.work(exportQueue, ({ exportId }) => run(exportId), {
    localConcurrency: 6,
    groupConcurrency: 2,
  });
}
