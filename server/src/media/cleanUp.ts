import { and, eq, inArray, isNull, lt, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../data/database';
import { assets } from '../data/schema/media';
import { assetFolder } from '../data/storage/storage';
import type { Services } from '../services';
import { removeFoldersSoon } from './removeFolders';

/** Deletes assets with all their files, and says how many. */
export async function removeAssets(
  services: Services,
  tx: Database,
  which: SQL | undefined,
): Promise<number> {
  const removed = await tx.delete(assets).where(which).returning({ id: assets.id });
  const folders = removed.map(({ id }) => assetFolder(id));
  if (folders.length > 0) await removeFoldersSoon(services, tx, folders);
  return folders.length;
}

const abandoned = and(
  // An upload can still be resumed after a weekend.
  lt(assets.touchedAt, sql`now() - interval '3 days'`),
  or(
    and(inArray(assets.kind, ['video', 'audio']), or(isNull(assets.projectId), ne(assets.status, 'ready'))),
    and(eq(assets.kind, 'speech'), not(assets.saved)),
  ),
);

/** Removes uploads that were never finished or used, and speech that was only tried out. */
export async function removeAbandonedAssets(services: Services): Promise<void> {
  await services.db.transaction((tx) => removeAssets(services, tx, abandoned));
}
