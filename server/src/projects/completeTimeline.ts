import { randomUUID } from 'node:crypto';
import { widestRatio } from '@core/timeline/options';
import { findProblems } from '@core/timeline/problems';
import type { Canvas, SentTimeline, Timeline } from '@core/timeline/timeline.schema';
import { and, eq, inArray } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { assets, type AssetRow } from '../data/schema/media';

export function canvasOfVideo({ facts }: AssetRow): Canvas {
  const ratio = facts ? facts.width / facts.height : 1;
  const sourceRatio = Math.min(Math.max(ratio, 1 / widestRatio), widestRatio);
  return { aspect: 'source', fit: 'fit', fps: facts?.fps ?? 30, sourceRatio };
}

/** Fills in the canvas and the clip ids that the spec's timeline lacks. */
export function completeTimeline(sent: SentTimeline, base: Timeline): Timeline {
  const taken = new Set(sent.clips.map(({ id }) => id));
  const clips = sent.clips.map((clip) => {
    if (clip.id) return { ...clip, id: clip.id };
    // Keeping the id of the clip that it came from lets merges and "what changed" follow it.
    const origin = base.clips.find(
      ({ id, assetId, inMs, outMs }) =>
        !taken.has(id) && assetId === clip.assetId && inMs < clip.outMs && clip.inMs < outMs,
    );
    const id = origin?.id ?? randomUUID().slice(0, 8);
    taken.add(id);
    return { ...clip, id };
  });
  return { ...sent, clips, canvas: { ...base.canvas, ...sent.canvas }, music: sent.music ?? undefined };
}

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
