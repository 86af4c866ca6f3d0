import { assetKinds, assetStatuses } from '@core/api/media.routes';
import type { MediaFacts } from '@core/render/mediaFacts';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { madeByUser } from './accounts';
import { momentNow, primaryId } from './columns';
import { projects } from './projects';

export const assets = pgTable(
  'assets',
  {
    id: primaryId(),
    /** Null from the upload of a first video until its project is created. */
    projectId: uuid().references(() => projects.id, { onDelete: 'cascade' }),
    uploaderId: madeByUser(),
    kind: text({ enum: assetKinds }).notNull(),
    fileName: text().notNull(),
    storageKey: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    status: text({ enum: assetStatuses }).notNull(),
    durationMs: integer(),
    facts: jsonb().$type<MediaFacts>(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.projectId), index().on(table.uploaderId)],
);
export type AssetRow = typeof assets.$inferSelect;
