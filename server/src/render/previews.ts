import { durationOf } from '@core/timeline/placement';
import type { Timeline } from '@core/timeline/timeline.schema';
import { sql } from 'drizzle-orm';
import { notFound } from '../core/errors';
import { sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { renderPreviews } from '../data/schema/render';
import type { Viewer } from '../http/tickets';
import type { Services } from '../services';
import { addressOf } from './addresses';

/** Addresses that show a member an unsaved timeline for a day. Nothing is rendered until one is opened. */
export async function previewAddresses(
  services: Services,
  db: Database,
  viewer: Viewer,
  projectId: string,
  timeline: Timeline,
) {
  if (viewer.kind !== 'session') throw notFound();
  const hash = sha256(JSON.stringify([projectId, timeline])).slice(0, 32);
  await db
    .insert(renderPreviews)
    .values({ hash, projectId, timeline })
    .onConflictDoUpdate({
      target: renderPreviews.hash,
      set: { usedAt: sql`now()` },
      setWhere: sql`${renderPreviews.usedAt} < now() - interval '10 minutes'`,
    });
  const base = addressOf(services, viewer, { projectId, kind: 'preview', id: hash });
  return {
    streamUrl: `${base}/main.m3u8`,
    frameUrl: `${base}/frame.jpg?timeMs=`,
    durationMs: durationOf(timeline),
  };
}
