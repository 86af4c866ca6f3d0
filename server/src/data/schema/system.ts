import type { ModelStatus } from '@core/api/system.routes';
import { index, pgTable, real, text } from 'drizzle-orm/pg-core';
import { moment, momentNow } from './columns';

export const rateLimitHits = pgTable(
  'rate_limit_hits',
  { key: text().notNull(), expiresAt: moment().notNull() },
  (table) => [index().on(table.key, table.expiresAt)],
);

export const idempotentRequests = pgTable('idempotent_requests', {
  key: text().primaryKey(),
  bodyHash: text().notNull(),
  /** Encrypted, since answers hold link addresses and tokens. */
  answer: text(),
  createdAt: momentNow(),
});

export const mailedCodes = pgTable('mailed_codes', {
  key: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: moment().notNull(),
});

export const modelStates = pgTable('model_states', {
  name: text().$type<'language' | 'speech'>().primaryKey(),
  status: text().$type<ModelStatus>().notNull(),
  progress: real(),
});

export const serverFacts = pgTable('server_facts', { name: text().primaryKey(), value: text().notNull() });
