import { z } from 'zod';
import { decisions, roundStatuses } from '../approvals/options';
import {
  personSchema,
  planSchema,
  sentApproverSchema,
  sentPlanSchema,
  stageSettingsSchema,
  timeZoneName,
} from '../approvals/plan.schema';
import {
  approvalRequestSchema,
  historyEntrySchema,
  roundSchema,
  roundStageSchema,
} from '../approvals/round.schema';
import { typedText, uuid } from '../fields';
import { limits } from '../limits';
import { mailedCode } from './accounts.routes';
import { defineRoutes, listOf, pageQuery } from './routeSpec';

const note = typedText(0, limits.noteLength).default('');
const decision = z.object({ decision: z.enum(decisions), note });

const versionApproval = z.object({
  status: z.enum(['none', 'pending', 'approved', 'changes_requested', 'superseded']),
  stages: z.array(roundStageSchema),
  roundNumber: z.int().nullable(),
});

const projectApproval = z.object({
  plan: planSchema,
  round: roundSchema.nullable().describe('The latest round'),
  versions: z
    .array(z.object({ id: uuid, number: z.int(), status: z.enum(roundStatuses) }))
    .describe('Each version that has had a round, newest first, with the status of its last round'),
});
export type ProjectApproval = z.input<typeof projectApproval>;

const openWork = z.object({
  openComments: z.int(),
  activeLinks: z.int(),
  linksBehind: z.int(),
});

const planSources = z.object({
  members: z.array(z.object({ userId: uuid, name: z.string(), email: z.string() })),
  earlierPlans: z.array(
    z.object({
      projectId: uuid,
      projectTitle: z.string(),
      stages: z.array(stageSettingsSchema.extend({ approvers: z.array(personSchema) })),
    }),
  ),
});

export const approvalRoutes = defineRoutes({
  'GET /projects/:id/approval': {
    summary: "A project's plan, its latest round, and which versions are approved",
    access: { member: 'project' },
    response: projectApproval,
  },
  'GET /projects/:id/open-work': {
    summary: 'The counts that decide the next step',
    access: { member: 'project' },
    response: openWork,
  },
  'GET /projects/:id/approval-plan/sources': {
    summary: 'What a plan can be made from: the team, and the plans of your other projects',
    access: { member: 'project' },
    response: planSources,
  },
  'PUT /projects/:id/approval-plan': {
    summary: 'Set the plan. An approver who stays in their stage keeps their link; the others are revoked',
    access: { member: 'project' },
    body: sentPlanSchema,
    response: planSchema,
  },
  'POST /projects/:id/approvers/:approverId/replace': {
    summary: "End an approver's link, and give their place and a new link to this person",
    access: { member: 'project' },
    body: sentApproverSchema,
    response: planSchema,
  },
  'DELETE /projects/:id/approvers/:approverId': {
    summary: 'Take an approver out of the plan and end their link',
    access: { member: 'project' },
  },
  'POST /versions/:id/approval': {
    summary: 'Start a round on this version; it supersedes an open round on an older one',
    access: { member: 'version' },
    response: versionApproval,
  },
  'GET /versions/:id/approval': {
    summary: "This version's last round. A cancelled round reads as none",
    access: { member: 'version' },
    response: versionApproval,
  },
  'POST /versions/:id/approval/cancel': {
    summary: 'Cancel the open round',
    access: { member: 'version' },
    response: versionApproval,
  },
  'POST /versions/:id/approval/skip': {
    summary: 'Skip the open stage, with a reason that goes on record',
    access: { member: 'version', role: 'owner' },
    body: z.object({ stageId: uuid, reason: typedText(1, limits.noteLength) }),
    response: versionApproval,
  },
  'POST /versions/:id/approval/nudge': {
    summary: 'Mail a reminder to one awaited approver, or to all of them; each at most once an hour',
    access: { member: 'version' },
    body: z.object({ approverId: uuid.optional() }),
    response: z.object({ names: z.array(z.string()) }),
  },
  'POST /versions/:id/decisions': {
    summary: 'Decide as a team member who is an approver',
    access: { member: 'version' },
    body: decision.extend({ approverId: uuid }),
    response: versionApproval,
  },
  'POST /versions/:id/decisions/withdraw': {
    summary: "Withdraw a team member's decision while its stage is open",
    access: { member: 'version' },
    body: z.object({ approverId: uuid }),
    response: versionApproval,
  },
  'PUT /versions/:id/approval/progress': {
    summary: 'How far a team member who is an approver has played the version',
    access: { member: 'version' },
    body: z.object({ watchedMs: z.int().min(0) }),
  },
  'GET /projects/:id/approval-history': {
    summary: 'The append-only record, newest first',
    access: { member: 'project' },
    query: pageQuery,
    response: listOf(historyEntrySchema),
  },
  'GET /versions/:id/sign-off': {
    summary: "Addresses of this version's sign-off record",
    access: { member: 'version' },
    query: z.object({
      timeZone: timeZoneName.default('UTC'),
      copy: z
        .enum(['outside', 'team'])
        .default('outside')
        .describe("Only the team's copy has notes, reasons for skips and links' labels"),
    }),
    response: z.object({ pageUrl: z.string(), csvUrl: z.string() }),
  },
  'GET /sign-off/:ticket/page': {
    summary: 'The sign-off record as a printable page',
    access: { ticket: 'document' },
    query: z.object({ language: z.string().optional(), timeZone: timeZoneName.default('UTC') }),
    produces: 'text/html',
  },
  'GET /sign-off/:ticket/csv': {
    summary: 'The sign-off record as CSV',
    access: { ticket: 'document' },
    query: z.object({ language: z.string().optional() }),
    produces: 'text/csv',
  },

  'GET /review/:token/approval': {
    summary: 'What this personal link is asked to decide; null until a round reaches it',
    access: 'reviewer',
    response: z.object({ request: approvalRequestSchema.nullable() }),
  },
  'POST /review/:token/approval/code': {
    summary: "Mail a code to the approver's address",
    access: 'reviewer',
  },
  'POST /review/:token/approval/verify': {
    summary: 'Enter the mailed code; it holds for this reviewer until the round ends',
    access: 'reviewer',
    body: z.object({ code: mailedCode }),
  },
  'POST /review/:token/decisions': {
    summary: 'Approve or request changes; 409 if that version is not up for decision',
    access: 'reviewer',
    body: decision.extend({ versionId: uuid }),
    response: approvalRequestSchema,
  },
  'POST /review/:token/decisions/withdraw': {
    summary: 'Withdraw a decision while its stage is open',
    access: 'reviewer',
    body: z.object({ versionId: uuid }),
    response: approvalRequestSchema,
  },
  'POST /review/:token/approval/download': {
    summary: 'The approved file, made if it is missing. Ask again until it has an address',
    access: 'reviewer',
    response: z.object({ progress: z.number(), downloadUrl: z.string().nullable() }),
  },
  'GET /approved-file/:ticket': {
    summary: 'The approved MP4, for as long as the editor allows it',
    access: { ticket: 'document' },
    produces: 'video/mp4',
  },
});
