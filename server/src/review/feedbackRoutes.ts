import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { versions } from '../data/schema/projects';
import { commentReads, comments, type CommentRow } from '../data/schema/review';
import type { Router } from '../http/router';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { presentToTeam } from './presentComments';
import { pageOfComments, upToVersion } from './readComments';
import { reopenComment, resolveComments } from './resolution';
import { addComment, deleteComment, lockComment, repostedComment, rewordComment } from './writeComments';

/** A fix cannot be in the version that was commented on, so it is in the newest later one, or in the next. */
async function numberOfFix(tx: Database, comment: CommentRow, inNextVersion = false): Promise<number> {
  const { number } = await loadVersion(tx, comment.projectId, comment.versionId);
  const { newest } = found(
    await tx
      .select({ newest: max(versions.number) })
      .from(versions)
      .where(eq(versions.projectId, comment.projectId)),
  );
  return Math.max(number + 1, (newest ?? 0) + Number(inNextVersion));
}

function requireAuthor(comment: CommentRow, userId: string): CommentRow {
  if (comment.authorUserId !== userId) throw new HttpError(403, 'review:not_your_comment');
  return comment;
}

/** Comments as the project's members read and write them. */
export function feedbackRoutes(router: Router, services: Services): void {
  const { db, events } = services;

  router.handle('GET /versions/:id/comments', async (call) => {
    const version = await loadVersion(db, call.projectId, call.params.id);
    const which = call.query.include ? upToVersion(db, version) : eq(comments.versionId, version.id);
    const { items, nextCursor } = await pageOfComments(db, which, call.query);
    return { items: await presentToTeam(services, db, call, items, version), nextCursor };
  });

  router.handle('GET /comments/:id', async (call) => {
    const { projectId, params, query } = call;
    const shownOn = query.versionId ? await loadVersion(db, projectId, query.versionId) : undefined;
    const rows = await db.select().from(comments).where(eq(comments.id, params.id));
    return found(await presentToTeam(services, db, call, rows, shownOn));
  });

  router.transact('POST /versions/:id/comments', async (call) => {
    const { tx, projectId, user, body } = call;
    const version = await loadVersion(tx, projectId, call.params.id);
    const parent = body.parentId
      ? await lockComment(tx, body.parentId, eq(comments.projectId, projectId))
      : undefined;
    const audienceId = body.teamOnly ? null : (parent?.audienceId ?? null);
    const author = { authorName: user.displayName, authorUserId: user.id };
    const posting = { version, parent, audienceId, author, body };
    const comment =
      (await repostedComment(services, tx, posting)) ?? (await addComment(services, tx, posting));
    return found(await presentToTeam(services, tx, call, [comment], version));
  });

  router.transact('PATCH /comments/:id', async (call) => {
    const { tx, projectId, user, body } = call;
    const comment = await lockComment(tx, call.params.id, undefined);
    if (body.text !== undefined)
      await rewordComment(services, tx, requireAuthor(comment, user.id), body.text);
    if (body.resolved === false) await reopenComment(services, tx, comment.id);
    if (body.resolved) {
      const number = await numberOfFix(tx, comment, body.inNextVersion);
      await resolveComments(services, tx, [comment.id], { projectId, number });
    }
    return found(await presentToTeam(services, tx, call, [await lockComment(tx, comment.id, undefined)]));
  });

  router.transact('DELETE /comments/:id', async ({ tx, user, params }) => {
    await deleteComment(services, tx, requireAuthor(await lockComment(tx, params.id, undefined), user.id));
  });

  router.transact('POST /projects/:id/comments/read', async ({ tx, projectId, user, body }) => {
    const read = tx
      .select({ commentId: comments.id, userId: sql<string>`${user.id}::uuid`.as('user_id') })
      .from(comments)
      .where(and(eq(comments.projectId, projectId), inArray(comments.id, body.commentIds)));
    const added = await tx.insert(commentReads).select(read).onConflictDoNothing().returning();
    if (added.length > 0) await events.accountsChanged(tx, [user.id]);
  });
}
