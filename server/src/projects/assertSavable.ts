import { findProblems } from '@core/timeline/problems';
import type { Timeline } from '@core/timeline/timeline.schema';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { assets } from '../data/schema/media';

const uploadsIn = ({ clips, music }: Timeline) =>
  inArray(assets.id, [...new Set([...clips, ...(music ? [music] : [])].map(({ assetId }) => assetId))]);

/** A file that its uploader sent without naming a project joins the first one that they use it in. */
export async function adoptUploads(tx: Database, projectId: string, userId: string, timeline: Timeline) {
  await tx
    .update(assets)
    .set({ projectId })
    .where(and(uploadsIn(timeline), eq(assets.uploaderId, userId), isNull(assets.projectId)));
}

/** Throws unless the timeline uses only this project's finished uploads and keeps every rule. */
export async function assertSavable(db: Database, projectId: string, timeline: Timeline): Promise<void> {
  const { clips, music } = timeline;
  const rows = await db
    .select()
    .from(assets)
    .where(and(eq(assets.projectId, projectId), eq(assets.status, 'ready'), uploadsIn(timeline)));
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
