import { languages } from '@core/languages';
import type { Annotation } from '@core/review/annotation.schema';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { madeByUser, ownedByUser } from './accounts';
import { moment, momentNow, primaryId } from './columns';
import { inProject, ofVersion } from './projects';

export const shareLinks = pgTable(
  'share_links',
  {
    id: primaryId(),
    projectId: inProject(),
    tokenHash: text().notNull().unique(),
    label: text().notNull(),
    /** Links with the same audience share their threads: an approval stage's id, or else the link's own. */
    audienceId: uuid().notNull(),
    /** An approver's link, which only the approval flow may change. */
    personal: boolean().notNull().default(false),
    passcodeHash: text(),
    /** How often a passcode was set. Media addresses carry it, so a new passcode ends the earlier ones. */
    passcodeCount: integer().notNull().default(0),
    allowDownload: boolean().notNull().default(false),
    expiresAt: moment(),
    revokedAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.projectId), index().on(table.audienceId)],
);
export type ShareLinkRow = typeof shareLinks.$inferSelect;

export const onLink = () =>
  uuid()
    .notNull()
    .references(() => shareLinks.id, { onDelete: 'cascade' });

/** The versions that were sent to a link, which are all that it shows. */
export const linkVersions = pgTable(
  'link_versions',
  { linkId: onLink(), versionId: ofVersion(), sentAt: momentNow() },
  (table) => [primaryKey({ columns: [table.linkId, table.versionId] }), index().on(table.versionId)],
);

export const reviewers = pgTable(
  'reviewers',
  {
    id: primaryId(),
    linkId: onLink(),
    name: text().notNull(),
    /** Null while they have yet to enter a new passcode; `lockedTokenHash` then remembers who they were. */
    tokenHash: text().unique(),
    lockedTokenHash: text(),
    language: text({ enum: languages }).notNull(),
    email: text(),
    emailConfirmed: boolean().notNull().default(false),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.linkId)],
);
export type ReviewerRow = typeof reviewers.$inferSelect;

/** A reviewer opened a version. */
export const viewings = pgTable(
  'viewings',
  {
    reviewerId: uuid()
      .notNull()
      .references(() => reviewers.id, { onDelete: 'cascade' }),
    versionId: ofVersion(),
    /** The furthest point that they played. */
    watchedMs: integer().notNull().default(0),
    finishedAt: moment(),
    openedAt: momentNow(),
    lastSeenAt: momentNow(),
  },
  (table) => [primaryKey({ columns: [table.reviewerId, table.versionId] }), index().on(table.versionId)],
);

/** A reply has the version and the time of its thread's first comment, which is its parent. */
export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    projectId: inProject(),
    versionId: ofVersion(),
    parentId: uuid().references((): AnyPgColumn => comments.id, { onDelete: 'cascade' }),
    /** The reviewers who may see it. Null: only the team. */
    audienceId: uuid(),
    /** Set, with `reviewerId`, when a reviewer wrote it. */
    shareLinkId: uuid().references(() => shareLinks.id, { onDelete: 'cascade' }),
    reviewerId: uuid().references(() => reviewers.id, { onDelete: 'cascade' }),
    authorName: text().notNull(),
    authorUserId: madeByUser(),
    timeMs: integer().notNull(),
    endMs: integer(),
    text: text().notNull(),
    annotation: jsonb().$type<Annotation>(),
    resolved: boolean().notNull().default(false),
    /** The first version that has the fix. It may be one that is yet to be saved. */
    resolvedInNumber: integer(),
    /** Emptied by its author, and kept for the sake of its replies. */
    deleted: boolean().notNull().default(false),
    editedAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [
    index().on(table.projectId, table.timeMs, table.createdAt, table.id),
    index().on(table.versionId),
    index().on(table.parentId),
    index().on(table.audienceId),
    index().on(table.shareLinkId),
    index().on(table.reviewerId),
    index().on(table.authorUserId),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

export const commentReads = pgTable(
  'comment_reads',
  {
    commentId: uuid()
      .notNull()
      .references(() => comments.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.userId] }), index().on(table.userId)],
);
