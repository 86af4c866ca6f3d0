import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { momentNow, primaryId } from './columns';
import { inProject } from './projects';

/** Open until the account with that address accepts or declines it. */
export const invitations = pgTable(
  'invitations',
  { id: primaryId(), projectId: inProject(), email: text().notNull(), createdAt: momentNow() },
  (table) => [unique().on(table.projectId, table.email), index().on(table.email)],
);
