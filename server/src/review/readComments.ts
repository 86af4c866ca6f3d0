import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../data/database';
import { pageOf, readCursor } from '../data/pagination';
import { versions, type VersionRow } from '../data/schema/projects';
import { comments } from '../data/schema/review';

const position = z.tuple([z.int32(), z.iso.datetime(), z.uuid()]);

/** Comments on this version and on earlier ones. */
export const upToVersion = (db: Database, { projectId, number }: VersionRow): SQL | undefined =>
  and(
    eq(comments.projectId, projectId),
    inArray(
      comments.versionId,
      db
        .select({ id: versions.id })
        .from(versions)
        .where(and(eq(versions.projectId, projectId), lte(versions.number, number))),
    ),
  );

/** In the order of their own times; a reply comes after its parent. */
export async function pageOfComments(
  db: Database,
  which: SQL | undefined,
  page: { cursor?: string; limit: number },
) {
  const after = readCursor(page.cursor, position);
  const { timeMs, createdAt, id } = comments;
  const rows = await db
    .select()
    .from(comments)
    .where(
      and(which, after && sql`(${timeMs}, ${createdAt}, ${id}) > (${after[0]}, ${after[1]}, ${after[2]})`),
    )
    .orderBy(timeMs, createdAt, id)
    .limit(page.limit + 1);
  return pageOf(rows, page.limit, (row) => [row.timeMs, row.createdAt, row.id]);
}
