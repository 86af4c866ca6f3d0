import type { Timeline } from '@core/timeline/timeline.schema';
import { foreignKey, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { projectMembers, versions } from './projects';

/** Where one person stopped in a project. It goes when their membership does. */
export const drafts = pgTable(
  'drafts',
  {
    projectId: uuid().notNull(),
    userId: uuid().notNull(),
    revision: integer().notNull().default(0),
    baseVersionId: uuid().references(() => versions.id, { onDelete: 'cascade' }),
    timeline: jsonb().$type<Timeline>(),
    playheadMs: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.userId] }),
    foreignKey({
      name: 'drafts_member_fk',
      columns: [table.projectId, table.userId],
      foreignColumns: [projectMembers.projectId, projectMembers.userId],
    }).onDelete('cascade'),
    index().on(table.baseVersionId),
  ],
);
