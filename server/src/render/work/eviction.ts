import { and, eq, lt, sql } from 'drizzle-orm';
import { defineQueue } from '../../data/jobs';
import { renderCache, renderPreviews } from '../../data/schema/render';
import type { Database } from '../../data/database';
import type { Services } from '../../services';
import { storageKeyOf } from './pieceCache';

const trimQueue = defineQueue('render-trim', { policy: 'short' });
const sweepQueue = defineQueue('render-sweep');

/** Time enough for whoever asked for a piece to read it. */
const graceSeconds = 3;

export const trimCacheSoon = ({ jobs }: Services, db: Database, startAfter = 0) =>
  jobs.enqueue(db, trimQueue, {}, { startAfter });

/** Removes the pieces that were used longest ago until the rest fit, except those that are needed right now. */
async function trimCache(services: Services): Promise<void> {
  const { db, storage, settings } = services;
  const capBytes = Math.round(settings.RENDER_CACHE_GB * 1024 ** 3);
  const { rows } = await db.execute<{ key: string; projectId: string; fresh: boolean }>(sql`
    select key, project_id as "projectId", used_at > now() - ${graceSeconds} * interval '1 second' as fresh
    from (select *, sum(size_bytes) over (order by used_at desc, key) as kept from render_cache
          where size_bytes is not null and (select sum(size_bytes) from render_cache) > ${capBytes}) piece
    where kept > ${capBytes} and not exists (
      select from export_jobs job
      where job.project_id = piece.project_id and job.status = 'rendering' and job.created_at <= piece.used_at)`);
  for (const { key, projectId, fresh } of rows) {
    if (fresh) continue;
    // The file goes first: a row without a file mends itself, while a file without a row would stay for ever.
    await storage.remove(storageKeyOf(projectId, key));
    await db.delete(renderCache).where(eq(renderCache.key, key));
  }
  if (rows.some(({ fresh }) => fresh)) await trimCacheSoon(services, db, graceSeconds);
}

async function sweep(services: Services): Promise<void> {
  const { db, storage } = services;
  await db.delete(renderPreviews).where(lt(renderPreviews.usedAt, sql`now() - interval '1 day'`));
  const abandoned = lt(renderCache.claimedUntil, sql`now() - interval '10 minutes'`);
  for (const { key, projectId } of await db.select().from(renderCache).where(abandoned)) {
    await storage.remove(storageKeyOf(projectId, key));
    await db.delete(renderCache).where(and(eq(renderCache.key, key), abandoned));
  }
  await trimCacheSoon(services, db);
}

export async function startEviction(services: Services): Promise<void> {
  await services.jobs.work(trimQueue, () => trimCache(services));
  await services.jobs.repeat(sweepQueue, '41 * * * *', () => sweep(services));
  // The cap may have been lowered since the last start.
  await trimCacheSoon(services, services.db);
}
