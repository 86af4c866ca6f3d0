import { formatTimecode } from '@core/timeline/timecode';
import { and, desc, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { notifications } from '../data/schema/notifications';
import { projects } from '../data/schema/projects';
import { comments } from '../data/schema/review';
import { unreadBy } from '../review/visibility';

const excerptLength = 200;

/** A comment that was read in the app, or that a teammate resolved, counts as seen. */
export const unseenBy = (userId: string): SQL<boolean> =>
  sql`${and(not(notifications.seen), or(isNull(notifications.commentId), unreadBy(userId)))}`;

/** Newest first. Comments are read as they now stand, so that nobody is sent words that were taken back. */
export const selectNews = (db: Database, userId: string, which: SQL | undefined) =>
  db
    .select({
      id: notifications.id,
      type: notifications.type,
      details: notifications.details,
      projectId: notifications.projectId,
      projectTitle: projects.title,
      commentId: notifications.commentId,
      comment: { text: comments.text, timeMs: comments.timeMs, parentId: comments.parentId },
      seen: sql<boolean>`not ${unseenBy(userId)}`,
      createdAt: notifications.createdAt,
    })
    .from(notifications)
    .innerJoin(projects, eq(projects.id, notifications.projectId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(eq(notifications.userId, userId), sql`${comments.deleted} is not true`, which))
    .orderBy(desc(notifications.position));

export type NewsRow = Awaited<ReturnType<typeof selectNews>>[number];

function excerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, excerptLength).join('') + (characters.length > excerptLength ? '…' : '');
}

export function inWords(t: Translate, { type, details, comment }: NewsRow): string {
  const name = details.actorName;
  if (!comment)
    return t(`notifications:${type}`, { name, version: details.versionNumber, stage: details.text });
  const values = { name, time: formatTimecode(comment.timeMs), text: excerpt(comment.text) };
  return t(`notifications:comment.${comment.parentId ? 'replied' : 'created'}`, values);
}
