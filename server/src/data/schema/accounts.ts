import type { NotificationSettings } from '@core/api/notifications.routes';
import { languages } from '@core/languages';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, momentNow, primaryId } from './columns';

export const users = pgTable('users', {
  id: primaryId(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  language: text({ enum: languages }).notNull().default('en'),
  passwordHash: text(),
  notificationSettings: jsonb()
    .$type<NotificationSettings>()
    .notNull()
    .default({ comments: true, revisions: true, approvals: true, mail: true }),
  createdAt: momentNow(),
  deleteRequestedAt: moment(),
});
export type UserRow = typeof users.$inferSelect;

export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** For work that outlives its author's account. */
export const madeByUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: ownedByUser(),
    tokenHash: text().notNull().unique(),
    createdAt: momentNow(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    /** The authenticator's credential id. */
    id: text().primaryKey(),
    userId: ownedByUser(),
    label: text().notNull(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: momentNow(),
    lastUsedAt: moment(),
  },
  (table) => [index().on(table.userId)],
);

/** Passkey challenges and hand-over codes, each of which works once. */
export const passkeySteps = pgTable('passkey_steps', {
  key: text().primaryKey(),
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: moment().notNull(),
});
