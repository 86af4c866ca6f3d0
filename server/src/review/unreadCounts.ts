import { and, count, inArray } from 'drizzle-orm';
import type { Database } from '../data/database';
import { comments } from '../data/schema/review';
import { unreadBy } from './visibility';

/** Comments that the user has not read, by project. */
export async function unreadCounts(db: Database, userId: string, projectIds: string[]) {
  const rows = await db
    .select({ projectId: comments.projectId, unread: count() })
    .from(comments)
    .where(and(inArray(comments.projectId, projectIds), unreadBy(userId)))
    .groupBy(comments.projectId);
  return new Map(rows.map(({ projectId, unread }) => [projectId, unread]));
}
