import { and, eq, isNull, sql } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { prepared } from '../data/prepared';
import type { VersionRow } from '../data/schema/projects';
import { comments, viewings, type ReviewerRow } from '../data/schema/review';
import type { Services } from '../services';

/** The team's screens hear of progress in this many steps, and not every few seconds. */
const progressSteps = 10;

const viewingOf = (reviewer: ReviewerRow, version: VersionRow) =>
  and(eq(viewings.reviewerId, reviewer.id), eq(viewings.versionId, version.id));

const saveViewing = prepared((db) =>
  db
    .insert(viewings)
    .values({
      reviewerId: sql.placeholder('reviewerId'),
      versionId: sql.placeholder('versionId'),
      watchedMs: sql.placeholder('watchedMs'),
    })
    .onConflictDoUpdate({
      target: [viewings.reviewerId, viewings.versionId],
      set: { watchedMs: sql`greatest(${viewings.watchedMs}, excluded.watched_ms)`, lastSeenAt: sql`now()` },
    })
    .returning({
      // A subquery sees the table as it was before the statement.
      beforeMs: sql<number | null>`(
        select watched_ms from ${viewings} earlier
        where (earlier.reviewer_id, earlier.version_id) = (${viewings}.reviewer_id, ${viewings}.version_id))`,
    }),
);

export async function recordViewing(
  { db, events }: Services,
  tx: Database,
  reviewer: ReviewerRow,
  version: Pick<VersionRow, 'id' | 'projectId' | 'durationMs'>,
  playedMs = 0,
) {
  const watchedMs = Math.min(playedMs, version.durationMs);
  const values = { reviewerId: reviewer.id, versionId: version.id, watchedMs };
  const { beforeMs } = found(await saveViewing(tx).execute(values));
  const step = (ms: number) => Math.floor((ms / version.durationMs) * progressSteps);
  const event = { type: 'link.updated', projectId: version.projectId } as const;
  if (beforeMs === null) await events.publish(tx, { ...event, itemId: reviewer.linkId });
  else if (step(watchedMs) > step(beforeMs)) events.publishSoon(db, event);
}

/** Tells the team, the first time only. Returns how many comments the reviewer left on the version. */
export async function finishViewing(
  services: Services,
  tx: Database,
  reviewer: ReviewerRow,
  version: VersionRow,
) {
  await recordViewing(services, tx, reviewer, version);
  const count = await tx.$count(
    comments,
    and(
      eq(comments.reviewerId, reviewer.id),
      eq(comments.versionId, version.id),
      isNull(comments.parentId),
      eq(comments.deleted, false),
    ),
  );
  const [first] = await tx
    .update(viewings)
    .set({ finishedAt: new Date() })
    .where(and(viewingOf(reviewer, version), isNull(viewings.finishedAt)))
    .returning();
  if (first)
    await services.events.publish(tx, {
      type: 'review.finished',
      projectId: version.projectId,
      versionId: version.id,
      versionNumber: version.number,
      actorName: reviewer.name,
      count,
    });
  return count;
}
