import { chatProviders } from '@core/api/chat.routes';
import type { AnnouncedEvent } from '@core/api/events';
import { languages } from '@core/languages';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from './accounts';
import { moment, primaryId } from './columns';
import { inProject } from './projects';

/** Shared by a user's projects, because Mattermost has one token for each user and app, and refreshing revokes it. */
export const chatAccounts = pgTable(
  'chat_accounts',
  {
    id: primaryId(),
    userId: ownedByUser(),
    provider: text({ enum: chatProviders }).notNull(),
    /** A hash of the server's address and the user there, or of the webhook's address. */
    identity: text().notNull(),
    host: text().notNull(),
    /** Null for a webhook. */
    name: text(),
    encryptedLogin: text().notNull(),
  },
  (table) => [unique().on(table.userId, table.provider, table.identity)],
);
export type ChatAccountRow = typeof chatAccounts.$inferSelect;

export const integrations = pgTable(
  'integrations',
  {
    id: primaryId(),
    projectId: inProject(),
    provider: text({ enum: chatProviders }).notNull(),
    accountId: uuid()
      .notNull()
      .references(() => chatAccounts.id, { onDelete: 'cascade' }),
    target: text().notNull(),
    targetName: text().notNull(),
    events: text().array().$type<AnnouncedEvent[]>().notNull(),
    active: boolean().notNull().default(true),
    language: text({ enum: languages }).notNull(),
    /** A key of the `chat` words, so that each reader gets their own language. */
    lastError: text(),
    lastPostedAt: moment(),
    /** The service asked for a pause until then. */
    pausedUntil: moment(),
  },
  (table) => [unique().on(table.projectId, table.provider), index().on(table.accountId)],
);
export type IntegrationRow = typeof integrations.$inferSelect;
