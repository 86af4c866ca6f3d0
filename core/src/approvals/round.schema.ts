import { z } from 'zod';
import { timestamp, uuid } from '../fields';
import { decisions, historyKinds, identifications, roundStatuses, stageStates } from './options';
import { personSchema, stageSettingsSchema } from './plan.schema';

const verdictSchema = z.object({
  decision: z.enum(decisions),
  note: z.string(),
  identifiedBy: z.enum(identifications),
  at: timestamp,
});

const roundApproverSchema = personSchema.extend({
  id: uuid,
  url: z.string().nullable().describe('Null once revoked'),
  isAwaited: z.boolean(),
  hasOpened: z.boolean(),
  watchedFraction: z.number(),
  nudgedAt: timestamp.nullable(),
  verdict: verdictSchema.nullable(),
});
export type RoundApproverView = z.input<typeof roundApproverSchema>;

export const roundStageSchema = stageSettingsSchema.extend({
  id: uuid,
  state: z.enum(stageStates),
  isStalled: z.boolean().describe('An edit of the plan left nobody to wait for'),
  dueAt: timestamp.nullable(),
  skipReason: z.string().nullable(),
  approvers: z.array(roundApproverSchema),
});
export type RoundStageView = z.input<typeof roundStageSchema>;

export const roundSchema = z.object({
  id: uuid,
  number: z.int(),
  versionId: uuid,
  versionNumber: z.int(),
  status: z.enum(roundStatuses),
  startedAt: timestamp,
  stages: z.array(roundStageSchema),
});
export type RoundView = z.input<typeof roundSchema>;

export const historyEntrySchema = z.object({
  id: z.int(),
  kind: z.enum(historyKinds),
  summary: z.string().describe('One sentence, in the language of Accept-Language'),
  roundNumber: z.int().nullable(),
  versionId: uuid.nullable(),
  versionNumber: z.int().nullable(),
  timelineHash: z.string().nullable(),
  stageName: z.string().nullable(),
  actorName: z.string().nullable(),
  identifiedBy: z.enum(identifications).nullable(),
  note: z.string(),
  createdAt: timestamp,
});
export type HistoryEntry = z.input<typeof historyEntrySchema>;

/** All that an approver may know: the latest round that reached them, and only their own stage of it. */
export const approvalRequestSchema = z.object({
  approverName: z.string(),
  versionId: uuid,
  versionNumber: z.int(),
  state: z.enum(['open', 'passed', 'approved', 'changes_requested', 'superseded', 'cancelled']),
  isAwaited: z.boolean(),
  message: z.string(),
  dueAt: timestamp.nullable(),
  needsCode: z.boolean(),
  verdict: verdictSchema.nullable(),
  hasCommented: z.boolean(),
  openComments: z.array(z.object({ id: uuid, timeMs: z.int(), text: z.string() })),
  approvedVersion: z
    .object({ id: uuid, number: z.int() })
    .nullable()
    .describe('The newest, of this round or an earlier one'),
  canDownload: z.boolean().describe('The approved version'),
});
export type ApprovalRequest = z.input<typeof approvalRequestSchema>;
