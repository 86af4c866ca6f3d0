import { formatTimecode } from '@core/timeline/timecode';
import type { SpeechItem, Timeline } from '@core/timeline/timeline.schema';
import { HttpError, notFound } from '../core/errors';
import type { Database } from '../data/database';
import type { AssetRow } from '../data/schema/media';
import { waitForAssets } from '../media/assetRecords';
import type { Services } from '../services';
import { requestSpeech, withVoices } from './speechAssets';

interface SpokenItem {
  item: SpeechItem;
  asset: AssetRow;
}

const isMade = (spoken: SpokenItem[]) => spoken.every(({ asset }) => asset.status === 'ready');

async function unfailedSpeech(
  services: Services,
  db: Database,
  projectId: string,
  speech: SpeechItem[],
): Promise<SpokenItem[]> {
  const items = await withVoices(db, projectId, speech);
  const audio = await requestSpeech(services, db, projectId, items);
  return items.map((item) => {
    const asset = audio.get(item.assetId);
    if (!asset) throw notFound();
    if (asset.status === 'failed')
      throw new HttpError(409, 'speech:speech_failed', { time: formatTimecode(item.startMs) });
    return { item, asset };
  });
}

/** Says whether a timeline's speech is all made. If any has failed, throws a 409 that names it. */
export async function requireSpeechNotFailed(
  services: Services,
  db: Database,
  projectId: string,
  { speech }: Pick<Timeline, 'speech'>,
): Promise<'ready' | 'pending'> {
  return isMade(await unfailedSpeech(services, db, projectId, speech)) ? 'ready' : 'pending';
}

/** Waits until all of it is made, and gives each item's audio. Throws as above. Not for use in a transaction. */
export async function speechFinished(
  services: Services,
  projectId: string,
  timeline: Pick<Timeline, 'speech'>,
  signal: AbortSignal = services.stopping,
): Promise<SpokenItem[]> {
  const { db } = services;
  const items = await withVoices(db, projectId, timeline.speech);
  let spoken: SpokenItem[] = [];
  const isDone = async () => isMade((spoken = await unfailedSpeech(services, db, projectId, items)));
  await waitForAssets(
    services,
    items.map(({ assetId }) => assetId),
    isDone,
    signal,
  );
  signal.throwIfAborted();
  return spoken;
}
