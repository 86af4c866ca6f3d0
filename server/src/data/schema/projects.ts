import { memberRoles, versionSources } from '@core/api/projects.routes';
import type { Timeline } from '@core/timeline/timeline.schema';
import { index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { madeByUser, ownedByUser, users } from './accounts';
import { momentNow, primaryId } from './columns';

export const projects = pgTable(
  'projects',
  {
    id: primaryId(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    searchTitle: text().notNull(),
    currentVersionId: uuid().notNull(),
    createdAt: momentNow(),
    updatedAt: momentNow(),
  },
  (table) => [index().on(table.ownerId)],
);

export const inProject = () =>
  uuid()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' });

export const projectMembers = pgTable(
  'project_members',
  {
    projectId: inProject(),
    userId: ownedByUser(),
    role: text({ enum: memberRoles }).notNull(),
    createdAt: momentNow(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.userId] }), index().on(table.userId)],
);

/** A trigger refuses every change but the loss of the author. */
export const versions = pgTable(
  'versions',
  {
    id: primaryId(),
    projectId: inProject(),
    number: integer().notNull(),
    timeline: jsonb().$type<Timeline>().notNull(),
    timelineHash: text().notNull(),
    durationMs: integer().notNull(),
    note: text().notNull(),
    authorId: madeByUser(),
    source: text({ enum: versionSources }).notNull(),
    createdAt: momentNow(),
  },
  (table) => [unique().on(table.projectId, table.number), index().on(table.authorId)],
);
export type VersionRow = typeof versions.$inferSelect;

export const ofVersion = () =>
  uuid()
    .notNull()
    .references(() => versions.id, { onDelete: 'cascade' });
