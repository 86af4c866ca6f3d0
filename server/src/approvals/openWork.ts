import { and, eq, notExists } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { projects } from '../data/schema/projects';
import { comments, linkVersions, shareLinks } from '../data/schema/review';
import { linkIsActive } from '../http/credentials';
import { isOpen } from '../review/resolution';

/** What the Project screen needs, besides the round and the suggestions, to name the next step. */
export async function openWork(db: Database, projectId: string) {
  const { currentVersionId } = found(await db.select().from(projects).where(eq(projects.id, projectId)));
  const ordinaryLinks = and(
    eq(shareLinks.projectId, projectId),
    eq(shareLinks.personal, false),
    linkIsActive,
  );
  const hasCurrent = db
    .select()
    .from(linkVersions)
    .where(and(eq(linkVersions.linkId, shareLinks.id), eq(linkVersions.versionId, currentVersionId)));
  return {
    openComments: await db.$count(comments, and(eq(comments.projectId, projectId), isOpen)),
    activeLinks: await db.$count(shareLinks, ordinaryLinks),
    linksBehind: await db.$count(shareLinks, and(ordinaryLinks, notExists(hasCurrent))),
  };
}
