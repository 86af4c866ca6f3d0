import { and, eq, type SQL } from 'drizzle-orm';
import { isDiskFull } from '../core/faults';
import type { Database } from '../data/database';
import { assets, type AssetFailure, type AssetRow } from '../data/schema/media';
import { defineTopic } from '../data/signals';
import type { Services } from '../services';

const assetChangedTopic = defineTopic<{ assetId: string }>('asset-changed');

/** Signals are lost while the database restarts, so waiting also looks again this often. */
const lookAgainMs = 1000;

export async function findAsset(db: Database, assetId: string): Promise<AssetRow | undefined> {
  return (await db.select().from(assets).where(eq(assets.id, assetId)))[0];
}

/** Changes an asset that still exists and meets `condition`, and tells whoever shows it or waits for it. */
export async function changeAsset(
  { events, signals }: Services,
  tx: Database,
  assetId: string,
  changes: Partial<AssetRow>,
  condition?: SQL,
): Promise<boolean> {
  const [asset] = await tx
    .update(assets)
    .set(changes)
    .where(and(eq(assets.id, assetId), condition))
    .returning({ projectId: assets.projectId, kind: assets.kind });
  if (!asset) return false;
  await signals.send(tx, assetChangedTopic, { assetId });
  const type = asset.kind === 'speech' ? 'speech.updated' : 'media.updated';
  if (asset.projectId) await events.publish(tx, { type, projectId: asset.projectId, itemId: assetId });
  return true;
}

/** Ends an upload or a synthesis. Of two runs of one job, only the first counts. */
export const settleAsset = (services: Services, tx: Database, assetId: string, outcome: Partial<AssetRow>) =>
  changeAsset(services, tx, assetId, outcome, eq(assets.status, 'uploading'));

/** The words for a fault of the server's own. */
export const serverFailure = (error: unknown, otherwise: AssetFailure['key']): AssetFailure => ({
  key: isDiskFull(error) ? 'common:disk_full' : otherwise,
  values: {},
});

/** Returns once `isDone` holds or `signal` aborts. It is asked again whenever one of the assets changes. */
export async function waitForAssets(
  { signals }: Services,
  assetIds: string[],
  isDone: () => Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  let wake: () => void = () => undefined;
  const stopListening = signals.on(assetChangedTopic, ({ assetId }) => assetIds.includes(assetId) && wake());
  const timer = setInterval(() => wake(), lookAgainMs);
  try {
    while (!signal.aborted) {
      const changed = new Promise<void>((resolve) => (wake = resolve));
      if (await isDone()) return;
      await changed;
    }
  } finally {
    stopListening();
    clearInterval(timer);
  }
}
