import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import type { Database } from '../data/database';
import { versions } from '../data/schema/projects';
import { comments } from '../data/schema/review';
import type { Services } from '../services';
import { announceCommentChange } from './writeComments';

/** The first comment of a thread that still asks for something. */
export const isOpen = and(
  isNull(comments.parentId),
  eq(comments.resolved, false),
  eq(comments.deleted, false),
);

/** Of every version, team notes included, oldest first. Times are those of each comment's own version. */
export const openComments = (db: Database, projectId: string) =>
  db
    .select({ ...getTableColumns(comments), versionNumber: versions.number })
    .from(comments)
    .innerJoin(versions, eq(versions.id, comments.versionId))
    .where(and(eq(comments.projectId, projectId), isOpen))
    .orderBy(comments.createdAt, comments.id);

/** Records the version that did it, if any. Comments that are gone or already resolved are passed over. */
export async function resolveComments(
  services: Services,
  tx: Database,
  ids: string[],
  { projectId, number }: { projectId: string; number: number | null },
): Promise<void> {
  const changed = await tx
    .update(comments)
    .set({ resolved: true, resolvedInNumber: number })
    .where(and(eq(comments.projectId, projectId), inArray(comments.id, ids), eq(comments.resolved, false)))
    .returning();
  await announceCommentChange(services, tx, changed);
}

export async function reopenComment(services: Services, tx: Database, id: string): Promise<void> {
  const changed = await tx
    .update(comments)
    .set({ resolved: false, resolvedInNumber: null })
    .where(and(eq(comments.id, id), eq(comments.resolved, true)))
    .returning();
  await announceCommentChange(services, tx, changed);
}
