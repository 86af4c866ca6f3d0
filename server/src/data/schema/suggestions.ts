import { runStatuses, suggestionStatuses } from '@core/api/suggestions.routes';
import type { AnswerToken } from '@core/suggestions/model/models.types';
import type { Patch } from '@core/suggestions/patch.schema';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment, momentNow, primaryId } from './columns';
import { inProject, ofVersion, versions } from './projects';
import { comments } from './review';

export const suggestionRuns = pgTable(
  'suggestion_runs',
  {
    id: primaryId(),
    projectId: inProject(),
    status: text({ enum: runStatuses }).notNull(),
    commentCount: integer().notNull(),
    /** The comments that the model has yet to read. */
    waitingIds: uuid().array().notNull(),
    droppedCount: integer().notNull().default(0),
    failure: text({ enum: ['slow', 'failed'] }),
    /** No model was ready, so the phrase reader worked alone. */
    withoutModel: boolean().notNull().default(false),
    position: integer().generatedAlwaysAsIdentity(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.projectId, table.position)],
);
export type RunRow = typeof suggestionRuns.$inferSelect;

const ofRun = () =>
  uuid()
    .notNull()
    .references(() => suggestionRuns.id, { onDelete: 'cascade' });
const ofComment = () =>
  uuid()
    .notNull()
    .references(() => comments.id, { onDelete: 'cascade' });

export const suggestions = pgTable(
  'suggestions',
  {
    id: primaryId(),
    projectId: inProject(),
    versionId: ofVersion(),
    runId: ofRun(),
    patch: jsonb().$type<Patch>().notNull(),
    exact: boolean().notNull(),
    status: text({ enum: suggestionStatuses }).notNull().default('proposed'),
    /** The newest version when it was approved. Changes to the target up to then have been accepted. */
    approvedOnVersionId: uuid().references(() => versions.id, { onDelete: 'cascade' }),
    approvedAt: moment(),
    position: integer().generatedAlwaysAsIdentity(),
    createdAt: momentNow(),
  },
  (table) => [
    index().on(table.projectId, table.status),
    index().on(table.versionId),
    index().on(table.approvedOnVersionId),
    index().on(table.runId),
  ],
);
export type SuggestionRow = typeof suggestions.$inferSelect;

export const suggestionSources = pgTable(
  'suggestion_sources',
  {
    suggestionId: uuid()
      .notNull()
      .references(() => suggestions.id, { onDelete: 'cascade' }),
    commentId: ofComment(),
    runId: ofRun(),
  },
  (table) => [
    primaryKey({ columns: [table.suggestionId, table.commentId] }),
    index().on(table.commentId),
    index().on(table.runId),
  ],
);

/** A run read a comment. `shortfall` says why a person must still look at it. */
export const commentReadings = pgTable(
  'comment_readings',
  {
    runId: ofRun(),
    commentId: ofComment(),
    shortfall: text({ enum: ['no_edit', 'dropped', 'beyond_tools', 'rejected'] }),
    readAt: momentNow(),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.runId] }), index().on(table.runId)],
);

/** The instruct model's answers about a comment. The hash covers the model's name and the whole prompt. */
export const modelAnswers = pgTable(
  'model_answers',
  {
    commentId: ofComment(),
    promptHash: text().notNull(),
    tokens: jsonb().$type<AnswerToken[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.promptHash] })],
);
