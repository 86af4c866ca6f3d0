import { exportStatuses } from '@core/api/render.routes';
import { exportResolutions } from '@core/render/renditions';
import type { Timeline } from '@core/timeline/timeline.schema';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { moment, momentNow, primaryId } from './columns';
import { assets } from './media';
import { inProject, ofVersion } from './projects';

/** One row for each cached piece, from the moment that a worker claims it. */
export const renderCache = pgTable(
  'render_cache',
  {
    key: text().primaryKey(),
    projectId: inProject(),
    /** Null until the piece is stored. */
    sizeBytes: integer(),
    crc32: bigint({ mode: 'number' }),
    /** The process that makes or made it. */
    maker: uuid().notNull(),
    /** Its maker keeps moving this on; once it has passed, another process may take over. */
    claimedUntil: moment(),
    usedAt: momentNow(),
  },
  (table) => [index().on(table.projectId)],
);

/** Timelines that are watched without being saved. */
export const renderPreviews = pgTable(
  'render_previews',
  {
    hash: text().primaryKey(),
    projectId: inProject(),
    timeline: jsonb().$type<Timeline>().notNull(),
    usedAt: momentNow(),
  },
  (table) => [index().on(table.projectId)],
);

export const exportJobs = pgTable(
  'export_jobs',
  {
    id: primaryId(),
    projectId: inProject(),
    versionId: ofVersion(),
    resolution: text({ enum: exportResolutions }).notNull(),
    status: text({ enum: exportStatuses }).notNull().default('queued'),
    progress: real().notNull().default(0),
    waitingForSpeech: boolean().notNull().default(false),
    /** The run that may finish it. An earlier one that is still going finds its updates refused. */
    runId: uuid(),
    failures: integer().notNull().default(0),
    error: jsonb().$type<{ key: string; values: Record<string, string | number> }>(),
    assetId: uuid().references(() => assets.id, { onDelete: 'set null' }),
    sizeBytes: bigint({ mode: 'number' }),
    sha256: text(),
    createdAt: momentNow(),
  },
  (table) => [
    index().on(table.projectId, table.createdAt),
    index().on(table.versionId),
    index().on(table.assetId),
    index('export_jobs_running_index')
      .on(table.projectId)
      .where(sql`${table.status} = 'rendering'`),
  ],
);
export type ExportRow = typeof exportJobs.$inferSelect;
