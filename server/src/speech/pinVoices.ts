import type { Timeline } from '@core/timeline/timeline.schema';
import type { Database } from '../data/database';
import type { Services } from '../services';

/** Gives each speech item a concrete voice, and has its audio made. */
export async function pinVoices(_services: Services, _tx: Database, _projectId: string, timeline: Timeline) {
  return timeline;
}
