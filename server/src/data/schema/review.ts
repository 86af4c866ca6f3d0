import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { madeByUser } from './accounts';
import { moment, momentNow, primaryId } from './columns';
import { inProject, ofVersion } from './projects';

export const shareLinks = pgTable(
  'share_links',
  {
    id: primaryId(),
    projectId: inProject(),
    tokenHash: text().notNull().unique(),
    expiresAt: moment(),
    revokedAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.projectId)],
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
    tokenHash: text().notNull().unique(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.linkId)],
);
export type ReviewerRow = typeof reviewers.$inferSelect;

export const comments = pgTable('comments', {
  id: primaryId(),
  projectId: inProject(),
  versionId: ofVersion(),
  authorName: text().notNull(),
  authorUserId: madeByUser(),
  timeMs: integer().notNull(),
  text: text().notNull(),
  resolved: boolean().notNull().default(false),
  createdAt: momentNow(),
});
