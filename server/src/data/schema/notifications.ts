import type { AnnouncedEvent, ProjectEvent } from '@core/api/events';
import { pushPlatforms } from '@core/api/notifications.routes';
import { bigint, boolean, foreignKey, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser, sessions, users } from './accounts';
import { moment, momentNow, primaryId } from './columns';
import { projectMembers } from './projects';
import { comments } from './review';

/** One event, for one member. It goes when they leave, and when its actor's account or its comment does. */
export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    projectId: uuid().notNull(),
    userId: uuid().notNull(),
    actorUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    type: text().$type<AnnouncedEvent>().notNull(),
    details: jsonb().$type<Pick<ProjectEvent, 'actorName' | 'versionNumber' | 'text'>>().notNull(),
    seen: boolean().notNull().default(false),
    awaitsMail: boolean().notNull(),
    mailedAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [
    foreignKey({
      name: 'notifications_member_fk',
      columns: [table.projectId, table.userId],
      foreignColumns: [projectMembers.projectId, projectMembers.userId],
    }).onDelete('cascade'),
    index().on(table.userId, table.position),
    index().on(table.actorUserId),
    index().on(table.commentId),
  ],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: ownedByUser(),
    token: text().notNull(),
    platform: text({ enum: pushPlatforms }).notNull(),
    updatedAt: momentNow(),
  },
  (table) => [index().on(table.userId)],
);
