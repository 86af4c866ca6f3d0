import type { SpeechAudio } from '@core/api/speech.routes';
import { and, eq, inArray, not } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { assets, type AssetRow } from '../data/schema/media';
import { assetKey } from '../media/assetFiles';
import { changeAsset } from '../media/assetRecords';
import type { Services } from '../services';
import { isNatural, voiceChooser } from './voices';

export interface Script {
  text: string;
  voice: string;
}

/** Apart, so that a system voice never waits for the neural model's download. */
export const speechQueues = {
  natural: defineQueue<{ assetId: string }>('speak-natural', { retryLimit: 2 }),
  system: defineQueue<{ assetId: string }>('speak-system', { retryLimit: 2 }),
};

const enqueue = ({ jobs }: Services, tx: Database, assetId: string, voice: string) =>
  jobs.enqueue(tx, speechQueues[isNatural(voice) ? 'natural' : 'system'], { assetId });

/** The id follows from the text and the voice, so each is stored once in a project. */
const speechAssetId = (projectId: string, { text, voice }: Script): string =>
  uuidFromName(JSON.stringify([voice, text]), projectId);

export const speechStatus = ({ status }: AssetRow): SpeechAudio['status'] =>
  status === 'uploading' ? 'pending' : status;

/** Gives each item a concrete voice, and the id of its audio. */
export async function withVoices<Item extends Script>(db: Database, projectId: string, items: Item[]) {
  if (items.length === 0) return [];
  const choose = await voiceChooser(db);
  return items.map((item) => {
    const voice = choose(item.text, item.voice);
    return { ...item, voice, assetId: speechAssetId(projectId, { text: item.text, voice }) };
  });
}

type Voiced = Script & { assetId: string };

/** The items' audio, by id. What was never asked for before is queued. */
export async function requestSpeech(
  services: Services,
  db: Database,
  projectId: string,
  items: Voiced[],
): Promise<Map<string, AssetRow>> {
  if (items.length === 0) return new Map();
  const ids = items.map(({ assetId }) => assetId);
  const read = async () =>
    new Map((await db.select().from(assets).where(inArray(assets.id, ids))).map((row) => [row.id, row]));
  const known = await read();
  // One order for all callers, so that two of them cannot deadlock.
  const missing = items
    .filter(({ assetId }) => !known.has(assetId))
    .sort((a, b) => a.assetId.localeCompare(b.assetId));
  if (missing.length === 0) return known;

  await db.transaction(async (tx) => {
    for (const { assetId: id, text, voice } of missing) {
      const file = { fileName: 'speech.wav', storageKey: assetKey(id, 'speech.wav'), sizeBytes: 0 };
      const added = await tx
        .insert(assets)
        .values({ id, projectId, kind: 'speech', status: 'uploading', script: { text, voice }, ...file })
        .onConflictDoNothing()
        .returning({ id: assets.id });
      if (added.length > 0) await enqueue(services, tx, id, voice);
    }
  });
  return read();
}

/** Queues again those of the items that have failed. */
export async function retrySpeech(services: Services, tx: Database, items: Voiced[]): Promise<void> {
  const afresh = { status: 'uploading', failure: null } as const;
  for (const { assetId, voice } of items)
    if (await changeAsset(services, tx, assetId, afresh, eq(assets.status, 'failed')))
      await enqueue(services, tx, assetId, voice);
}

/** Keeps the items' audio from being cleaned up. */
export async function keepSpeech(tx: Database, items: Voiced[]): Promise<void> {
  const ids = items.map(({ assetId }) => assetId);
  await tx
    .update(assets)
    .set({ saved: true })
    .where(and(inArray(assets.id, ids), not(assets.saved)));
}
