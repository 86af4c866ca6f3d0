import { and, eq } from 'drizzle-orm';
import type { Capability } from '../capability';
import { HttpError } from '../core/errors';
import { drafts as draftTable } from '../data/schema/drafts';
import { versions } from '../data/schema/projects';
import { loadVersion } from '../projects/versionLog';

const owner = [draftTable.projectId, draftTable.userId];

export const drafts: Capability = ({ db }) => ({
  routes(router) {
    router.handle('GET /projects/:id/draft', async ({ projectId, user }) => {
      const [row] = await db
        .select({
          draft: draftTable,
          base: { id: versions.id, number: versions.number, timeline: versions.timeline },
        })
        .from(draftTable)
        .leftJoin(versions, eq(versions.id, draftTable.baseVersionId))
        .where(and(eq(draftTable.projectId, projectId), eq(draftTable.userId, user.id)));
      if (!row) return { revision: 0, playheadMs: null, edit: null };
      const { revision, playheadMs, timeline } = row.draft;
      return { revision, playheadMs, edit: row.base && timeline && { base: row.base, timeline } };
    });

    router.handle('PUT /projects/:id/draft', async ({ projectId, user, body }) => {
      const { afterRevision, baseVersionId, timeline } = body;
      await loadVersion(db, projectId, baseVersionId);
      const edit = { revision: afterRevision + 1, baseVersionId, timeline };
      const [stored] = await db
        .insert(draftTable)
        .values({ projectId, userId: user.id, ...edit })
        .onConflictDoUpdate({ target: owner, set: edit, setWhere: eq(draftTable.revision, afterRevision) })
        .returning({ revision: draftTable.revision });
      if (!stored) throw new HttpError(409, 'common:changed_meanwhile');
      return stored;
    });

    router.handle('PUT /projects/:id/playhead', async ({ projectId, user, body }) => {
      await db
        .insert(draftTable)
        .values({ projectId, userId: user.id, ...body })
        .onConflictDoUpdate({ target: owner, set: body });
    });
  },
});
