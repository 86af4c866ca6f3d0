import { findProblems } from '@core/timeline/problems';
import type { Timeline } from '@core/timeline/timeline.schema';
import { and, eq, inArray } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { assets } from '../data/schema/media';

/** Throws unless the timeline uses only this project's finished uploads and keeps every rule. */
export async function assertSavable(db: Database, projectId: string, timeline: Timeline): Promise<void> {
  const { clips, music } = timeline;
  const ids = [...clips, ...(music ? [music] : [])].map(({ assetId }) => assetId);
  const rows = await db
    .select()
    .from(assets)
    .where(
      and(eq(assets.projectId, projectId), eq(assets.status, 'ready'), inArray(assets.id, [...new Set(ids)])),
    );
  const byId = new Map(rows.map((asset) => [asset.id, asset]));

  if (clips.some(({ assetId }) => byId.get(assetId)?.kind !== 'video'))
    throw new HttpError(400, 'projects:video_not_in_project', {}, { field: 'timeline.clips' });
  if (music && !byId.get(music.assetId)?.facts?.hasAudio)
    throw new HttpError(400, 'projects:music_not_in_project', {}, { field: 'timeline.music' });
  const [problem] = findProblems(timeline, (assetId) => byId.get(assetId)?.durationMs ?? undefined);
  if (problem)
    throw new HttpError(
      400,
      `timeline:${problem.code}`,
      { id: problem.targetId ?? '' },
      { field: 'timeline' },
    );
}
