import { assetKinds, assetStatuses, proxyStatuses, type Filmstrip } from '@core/api/media.routes';
import type { MediaFacts } from '@core/render/mediaFacts';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { madeByUser } from './accounts';
import { momentNow, primaryId } from './columns';
import { projects } from './projects';

/** A key of `locales/` and what fills its blanks, so that each reader gets it in their own language. */
export interface AssetFailure {
  key: `${string}:${string}`;
  values: Record<string, string | number>;
}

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
    failure: jsonb().$type<AssetFailure>(),
    /** Every chunk before this one is stored, and so are `laterChunks`. */
    nextChunk: integer().notNull().default(0),
    laterChunks: integer().array().notNull().default([]),
    proxyStatus: text({ enum: proxyStatuses }).notNull().default('pending'),
    filmstrip: jsonb().$type<Omit<Filmstrip, 'url'>>(),
    hasWaveform: boolean().notNull().default(false),
    /** What a speech asset says. `saved` is set once a version uses it. */
    script: jsonb().$type<{ text: string; voice: string }>(),
    saved: boolean().notNull().default(false),
    touchedAt: momentNow(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.projectId), index().on(table.uploaderId)],
);
export type AssetRow = typeof assets.$inferSelect;
