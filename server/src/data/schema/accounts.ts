import { languages } from '@core/languages';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, momentNow, primaryId } from './columns';

export const users = pgTable('users', {
  id: primaryId(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  language: text({ enum: languages }).notNull().default('en'),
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
