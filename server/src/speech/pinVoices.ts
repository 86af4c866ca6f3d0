import type { Timeline } from '@core/timeline/timeline.schema';
import type { Database } from '../data/database';
import type { Services } from '../services';
import { keepSpeech, requestSpeech, withVoices } from './speechAssets';

/** Gives each speech item a concrete voice, and has its audio made. The save neither waits for that nor fails with it. */
export async function pinVoices(
  services: Services,
  tx: Database,
  projectId: string,
  timeline: Timeline,
): Promise<Timeline> {
  if (timeline.speech.length === 0) return timeline;
  const speech = await withVoices(tx, projectId, timeline.speech);
  await requestSpeech(services, tx, projectId, speech);
  await keepSpeech(tx, speech);
  return { ...timeline, speech };
}
