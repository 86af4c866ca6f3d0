import { sql, type SQL } from 'drizzle-orm';
import {
  commentReads,
  comments,
  linkVersions,
  type CommentRow,
  type ReviewerRow,
  type ShareLinkRow,
} from '../data/schema/review';

/**
 * The one rule for what a reviewer may read: their audience's comments, on versions that their link was sent.
 * A deleted comment stays only for replies that they can see, or it would tell of a team note beneath it.
 */
export const visibleOn = (link: ShareLinkRow): SQL => sql`(
  ${comments.audienceId} = ${link.audienceId}
  and ${comments.versionId} in (select version_id from ${linkVersions} where link_id = ${link.id})
  and (not ${comments.deleted} or exists (
    select from ${comments} reply where reply.parent_id = ${comments}.id and reply.audience_id = ${link.audienceId})))`;

/** What a teammate has resolved no longer asks for attention. */
export const unreadBy = (userId: string): SQL<boolean> => sql`(
  ${comments.authorUserId} is distinct from ${userId} and not ${comments.resolved} and not ${comments.deleted}
  and not exists (select from ${commentReads} seen where seen.comment_id = ${comments}.id and seen.user_id = ${userId}))`;

/** A personal link is one person's, so their name on it is theirs in any browser. */
export const isWrittenBy = (
  comment: CommentRow,
  link: ShareLinkRow,
  reviewer: ReviewerRow | undefined,
): boolean =>
  comment.reviewerId === reviewer?.id ||
  (link.personal && comment.shareLinkId === link.id && comment.authorName === reviewer?.name);
