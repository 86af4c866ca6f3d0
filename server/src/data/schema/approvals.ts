import { historyKinds, identifications, roundStatuses } from '@core/approvals/options';
import type { PlannedStage, RoundStage } from '@core/approvals/round.types';
import { languages } from '@core/languages';
import { bigint, boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { madeByUser } from './accounts';
import { moment, momentNow, primaryId } from './columns';
import { inProject, ofVersion } from './projects';
import { onLink } from './review';

export const approvalPlans = pgTable('approval_plans', {
  projectId: inProject().primaryKey(),
  stages: jsonb().$type<PlannedStage[]>().notNull(),
  allowDownload: boolean().notNull(),
  /** Guests' mail is written in the language and time zone of whoever set the plan. */
  language: text({ enum: languages }).notNull(),
  timeZone: text().notNull(),
  updatedAt: momentNow(),
});
export type PlanRow = typeof approvalPlans.$inferSelect;

/** Rows outlive their place in the plan, since rounds and the history name them. */
export const approvers = pgTable(
  'approvers',
  {
    id: primaryId(),
    projectId: inProject(),
    linkId: onLink().unique(),
    /** A team member's name and address are those of their account, and go when it does. */
    userId: madeByUser(),
    guestName: text(),
    guestEmail: text(),
    /** The reviewer who last entered a mailed code, and the round in which they did. */
    verifiedReviewerId: uuid(),
    verifiedRoundId: uuid(),
    revokedAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [index().on(table.projectId), index().on(table.userId)],
);

export const approvalRounds = pgTable(
  'approval_rounds',
  {
    id: primaryId(),
    projectId: inProject(),
    number: integer().notNull(),
    versionId: ofVersion(),
    versionNumber: integer().notNull(),
    timelineHash: text().notNull(),
    requestedById: madeByUser(),
    status: text({ enum: roundStatuses }).notNull(),
    stages: jsonb().$type<RoundStage[]>().notNull(),
    /** These two follow from `stages`, and let Home filter in SQL. */
    awaitedUserIds: uuid().array().notNull().default([]),
    isStalled: boolean().notNull().default(false),
    startedAt: moment().notNull(),
  },
  (table) => [unique().on(table.projectId, table.number), index().on(table.versionId)],
);
export type RoundRow = typeof approvalRounds.$inferSelect;

/** A trigger refuses every change but the loss of the actor. */
export const approvalHistory = pgTable(
  'approval_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    projectId: inProject(),
    kind: text({ enum: historyKinds }).notNull(),
    roundNumber: integer(),
    versionId: uuid(),
    versionNumber: integer(),
    timelineHash: text(),
    stageName: text(),
    approverId: uuid(),
    actorUserId: madeByUser(),
    actorName: text(),
    identifiedBy: text({ enum: identifications }),
    note: text().notNull().default(''),
    /** A plan's outline, a link's label, or the name that a guest entered where it is not the approver's. */
    detail: text().notNull().default(''),
    /** Makes a retried job's entry, and so its mail, happen once. */
    onceKey: text().unique(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.projectId, table.id), index().on(table.actorUserId)],
);
export type HistoryRow = typeof approvalHistory.$inferSelect;
