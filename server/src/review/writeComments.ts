import type { NewComment } from '@core/review/comment.schema';
import { threadIdOf } from '@core/review/threads';
import { formatTimecode } from '@core/timeline/timecode';
import { and, eq, inArray, notExists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import type { VersionRow } from '../data/schema/projects';
import { commentReads, comments, shareLinks, type CommentRow } from '../data/schema/review';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { mailReply } from './reviewerMail';

type Author = Pick<
  typeof comments.$inferInsert,
  'authorName' | 'authorUserId' | 'reviewerId' | 'shareLinkId'
>;

/** `among` limits the search to what the caller may see. */
export async function lockComment(tx: Database, id: string, among: SQL | undefined): Promise<CommentRow> {
  return found(
    await tx
      .select()
      .from(comments)
      .where(and(eq(comments.id, id), among))
      .for('update'),
  );
}

async function tellAudiences({ events }: Services, tx: Database, changed: CommentRow[]): Promise<void> {
  const audienceIds = [...new Set(changed.flatMap(({ audienceId }) => audienceId ?? []))];
  const links = await tx
    .select({ id: shareLinks.id })
    .from(shareLinks)
    .where(inArray(shareLinks.audienceId, audienceIds));
  const [threadId, ...otherThreads] = new Set(changed.map(threadIdOf));
  await events.linksChanged(
    tx,
    links.map(({ id }) => id),
    otherThreads.length === 0 ? threadId : undefined,
  );
}

/** The event names the comment when only one changed, so that open lists can fetch just that one. */
export async function announceCommentChange(services: Services, tx: Database, changed: CommentRow[]) {
  const itemId = changed.length === 1 ? changed[0]?.id : undefined;
  for (const projectId of new Set(changed.map((comment) => comment.projectId)))
    await services.events.publish(tx, { type: 'comment.updated', projectId, itemId });
  await tellAudiences(services, tx, changed);
}

function momentIn({ durationMs }: VersionRow, { timeMs, endMs }: NewComment) {
  const refusal = (code: string, field: string) =>
    new HttpError(400, `review:${code}`, { length: formatTimecode(durationMs) }, { field });
  if (timeMs === undefined) throw refusal('time_needed', 'timeMs');
  if (timeMs > durationMs) throw refusal('time_past_end', 'timeMs');
  if (endMs != null && endMs > durationMs) throw refusal('time_past_end', 'endMs');
  if (endMs != null && endMs <= timeMs) throw refusal('range_backwards', 'endMs');
  return { timeMs, endMs: endMs ?? null };
}

interface Posting {
  version: VersionRow;
  /** A reply joins this comment's thread, on that thread's version. */
  parent: CommentRow | undefined;
  audienceId: string | null;
  author: Author;
  body: NewComment & { teamOnly?: boolean };
}

const contentOf = ({ text, annotation }: NewComment) => ({
  text,
  annotation: annotation?.strokes.length ? annotation : null,
});

/** New words are a new request, which nobody has read or dealt with. Returns the columns to set. */
async function askAnew(tx: Database, { id }: CommentRow) {
  await tx.delete(commentReads).where(eq(commentReads.commentId, id));
  return { editedAt: new Date(), resolved: false, resolvedInNumber: null };
}

/** After a lost answer, the author sends the same id again, perhaps having gone on writing. */
export async function repostedComment(services: Services, tx: Database, posting: Posting) {
  const { version, audienceId, author, body } = posting;
  if (!body.id) return undefined;
  const isOwn = author.reviewerId
    ? eq(comments.reviewerId, author.reviewerId)
    : eq(comments.authorUserId, author.authorUserId ?? '');
  const [before] = await tx
    .select()
    .from(comments)
    .where(
      and(
        eq(comments.id, body.id),
        eq(comments.projectId, version.projectId),
        isOwn,
        eq(comments.deleted, false),
      ),
    )
    .for('update');
  if (!before) return undefined;
  const moved = !before.parentId && before.versionId === version.id && momentIn(version, body);
  const changes = { ...contentOf(body), ...moved, ...(body.teamOnly && before.parentId && { audienceId }) };
  const isReworded = body.text !== before.text;
  const comment = found(
    await tx
      .update(comments)
      .set({ ...changes, ...(isReworded && (await askAnew(tx, before))) })
      .where(eq(comments.id, before.id))
      .returning(),
  );
  await announceCommentChange(services, tx, [before]);
  return comment;
}

export async function addComment(services: Services, tx: Database, posting: Posting): Promise<CommentRow> {
  const { parent, audienceId, author, body } = posting;
  const { projectId } = posting.version;
  const version = parent ? await loadVersion(tx, projectId, parent.versionId) : posting.version;
  const place = parent
    ? { timeMs: parent.timeMs, parentId: parent.parentId ?? parent.id }
    : momentIn(version, body);
  const [comment] = await tx
    .insert(comments)
    .values({
      id: body.id,
      projectId,
      versionId: version.id,
      audienceId,
      ...author,
      ...place,
      ...contentOf(body),
    })
    .onConflictDoNothing()
    .returning();
  if (!comment) throw new HttpError(409, 'common:changed_meanwhile');
  await services.events.publish(tx, {
    type: 'comment.created',
    projectId,
    versionId: version.id,
    versionNumber: version.number,
    itemId: comment.id,
    actorName: comment.authorName,
    actorUserId: comment.authorUserId ?? undefined,
    text: comment.text,
    timeMs: comment.timeMs,
  });
  await tellAudiences(services, tx, [comment]);
  await mailReply(services, tx, comment);
  return comment;
}

export async function rewordComment(services: Services, tx: Database, comment: CommentRow, text: string) {
  if (comment.deleted) throw new HttpError(409, 'review:comment_deleted');
  if (text === comment.text) return comment;
  const changed = await tx
    .update(comments)
    .set({ text, ...(await askAnew(tx, comment)) })
    .where(eq(comments.id, comment.id))
    .returning();
  await announceCommentChange(services, tx, changed);
  return found(changed);
}

/** Other people's replies outlive it: the emptied comment heads their thread until the last of them is gone. */
export async function deleteComment(services: Services, tx: Database, comment: CommentRow): Promise<void> {
  const reply = alias(comments, 'reply');
  const isBare = and(
    eq(comments.deleted, true),
    notExists(tx.select().from(reply).where(eq(reply.parentId, comments.id))),
  );
  await tx
    .update(comments)
    .set({ deleted: true, text: '', annotation: null })
    .where(eq(comments.id, comment.id));
  await tx.delete(comments).where(and(eq(comments.id, comment.id), isBare));
  const parents = comment.parentId
    ? await tx
        .delete(comments)
        .where(and(eq(comments.id, comment.parentId), isBare))
        .returning()
    : [];
  await announceCommentChange(services, tx, [comment, ...parents]);
}
