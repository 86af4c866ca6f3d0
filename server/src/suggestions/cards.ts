import { applyBatch } from '@core/suggestions/batch';
import { carryPatch, type CarriedPatch } from '@core/suggestions/carryPatch';
import type { Timeline } from '@core/timeline/timeline.schema';
import { and, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { projects, versions, type VersionRow } from '../data/schema/projects';
import { comments } from '../data/schema/review';
import { suggestions, suggestionSources, type SuggestionRow } from '../data/schema/suggestions';
import { isOpen } from '../review/resolution';

/** A suggestion, restated for the newest version. */
export interface Card extends SuggestionRow, CarriedPatch {
  commentIds: string[];
  /** What the patch was made for. */
  timeline: Timeline;
}

export async function newestVersion(db: Database, projectId: string): Promise<VersionRow> {
  return found(
    await db
      .select(getTableColumns(versions))
      .from(projects)
      .innerJoin(versions, eq(versions.id, projects.currentVersionId))
      .where(eq(projects.id, projectId)),
  );
}

/** Loads each version once. */
export async function timelinesOf(
  db: Database,
  versionIds: string[],
): Promise<(versionId: string) => Timeline> {
  const rows = await db
    .select()
    .from(versions)
    .where(inArray(versions.id, [...new Set(versionIds)]));
  return (versionId) => found(rows.filter(({ id }) => id === versionId)).timeline;
}

/** Not applied, and either approved or still asked for by an open comment. */
export const isPending = and(
  ne(suggestions.status, 'applied'),
  sql`(${suggestions.status} = 'approved' or ${suggestions.id} in (
    select ${suggestionSources.suggestionId} from ${suggestionSources}
    join ${comments} on ${comments.id} = ${suggestionSources.commentId} where ${isOpen}))`,
);

export async function loadCards(db: Database, newest: VersionRow, which: SQL | undefined): Promise<Card[]> {
  const rows = await db
    .select()
    .from(suggestions)
    .where(and(eq(suggestions.projectId, newest.projectId), which))
    .orderBy(suggestions.position);
  const sources = await db
    .select({ suggestionId: suggestionSources.suggestionId, commentId: comments.id })
    .from(suggestionSources)
    .innerJoin(comments, eq(comments.id, suggestionSources.commentId))
    .where(
      and(
        inArray(
          suggestionSources.suggestionId,
          rows.map(({ id }) => id),
        ),
        eq(comments.deleted, false),
      ),
    )
    .orderBy(comments.createdAt, comments.id);
  const timelineOf = await timelinesOf(
    db,
    rows.flatMap((row) => [row.versionId, row.approvedOnVersionId ?? row.versionId]),
  );

  return rows.map((row) => {
    const timeline = timelineOf(row.versionId);
    const commentIds = sources
      .filter(({ suggestionId }) => suggestionId === row.id)
      .map(({ commentId }) => commentId);
    if (row.status === 'applied') return { ...row, timeline, commentIds, state: 'same', patches: [] };
    const carried = carryPatch(row.patch, timeline, newest.timeline);
    const approvedOn = row.approvedOnVersionId && timelineOf(row.approvedOnVersionId);
    const accepted =
      carried.state === 'changed' &&
      approvedOn &&
      carryPatch(row.patch, timeline, approvedOn).patches.every(
        (patch) => carryPatch(patch, approvedOn, newest.timeline).state === 'same',
      );
    return { ...row, ...carried, ...(accepted && { state: 'same' as const }), timeline, commentIds };
  });
}

/** What Apply would do now: the cards that it takes, the timeline that they give, and their conflicts. */
export function approvedBatch(cards: Card[], newest: VersionRow) {
  const taken = cards
    .filter(({ status, state }) => status === 'approved' && state === 'same')
    .sort((a, b) => Number(a.approvedAt) - Number(b.approvedAt));
  return { taken, ...applyBatch(newest.timeline, taken) };
}
