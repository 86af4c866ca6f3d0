import { z } from 'zod';
import { timestamp, uuid } from '../fields';
import { teamCommentSchema } from '../review/comment.schema';
import { targetStates } from '../suggestions/carryPatch';
import { patchSchema } from '../suggestions/patch.schema';
import { frameRates } from '../timeline/frames';
import { versionSchema } from './projects.routes';
import { defineRoutes, listOf } from './routeSpec';

export const suggestionStatuses = ['proposed', 'approved', 'rejected', 'applied'] as const;
export const runStatuses = ['running', 'done', 'failed'] as const;

const suggestionSchema = z.object({
  id: uuid,
  versionId: uuid.describe('The version whose ids and times the patch uses'),
  commentIds: z.array(uuid),
  summary: z.string(),
  detail: z.string().describe('The value before and after, or empty'),
  patch: patchSchema,
  status: z.enum(suggestionStatuses),
  target: z
    .enum(targetStates)
    .describe('Against the newest version. Apply passes over a card whose target changed after its approval'),
  overruledBy: uuid.nullable().describe('A conflicting suggestion that was approved later, and so wins'),
  durationMs: z.int().describe("Of the patch's version"),
  maxVolume: z.number().describe('Of its target'),
  audible: z.boolean().describe('The change is heard and not seen'),
  preview: z
    .object({
      timeMs: z.int(),
      beforeUrl: z.string(),
      afterUrl: z.string(),
      streamUrl: z.string().describe('The newest version with only this change'),
      durationMs: z.int(),
    })
    .nullable(),
  createdAt: timestamp,
});
export type Suggestion = z.input<typeof suggestionSchema>;

const runSummary = z.object({
  id: uuid,
  status: z.enum(runStatuses),
  commentCount: z.int(),
  readCount: z.int(),
  droppedCount: z.int().describe('Requests that gave no valid patch'),
  error: z.string().nullable(),
});
const runSchema = runSummary.extend({
  suggestions: z.array(suggestionSchema).describe('Those that the run made, or added a comment to'),
});

const boardSchema = listOf(suggestionSchema).extend({
  run: runSummary.nullable().describe('The latest'),
  video: z
    .object({
      number: z.int(),
      ratio: z.number(),
      fps: z.literal(frameRates),
      durationMs: z.int(),
      streamUrl: z.string(),
      posterUrl: z.string(),
    })
    .describe('The newest version'),
  openCommentCount: z.int(),
  newCommentCount: z.int().describe('Open comments that no run has read'),
  comments: z.array(teamCommentSchema).describe('The sources of the items, and those that need a person'),
  needsPerson: z.array(
    z.object({ commentId: uuid, reason: z.enum(['no_edit', 'dropped', 'beyond_tools', 'rejected']) }),
  ),
});
export type SuggestionBoard = z.input<typeof boardSchema>;

const decision = { access: { member: 'suggestion' }, response: suggestionSchema } as const;

export const suggestionRoutes = defineRoutes({
  'POST /projects/:id/suggestions': {
    summary: 'Read up to 100 open comments into suggestions; while a run is going, that run',
    access: { member: 'project' },
    response: runSchema,
  },
  'GET /suggestion-runs/:id': {
    summary: 'One run',
    access: { member: 'suggestionRun' },
    response: runSchema,
  },
  'GET /projects/:id/suggestions': {
    summary: 'The suggestions that are yet to be applied, with their comments and conflicts',
    access: { member: 'project' },
    response: boardSchema,
  },
  'POST /suggestions/:id/approve': { summary: 'Approve a suggestion', ...decision },
  'POST /suggestions/:id/reject': { summary: 'Reject a suggestion', ...decision },
  'POST /suggestions/:id/reopen': { summary: 'Take back an approval or a rejection', ...decision },
  'PATCH /suggestions/:id': {
    summary: "Adjust a suggestion's value",
    body: z.object({ value: z.unknown().describe('Of the same form as `patch.value`') }),
    ...decision,
  },
  'GET /projects/:id/suggestions/preview': {
    summary: 'The video that Apply would make, which is not saved',
    access: { member: 'project' },
    response: z.object({ streamUrl: z.string(), posterUrl: z.string(), durationMs: z.int() }),
  },
  'POST /projects/:id/suggestions/apply': {
    summary: 'Save the approved suggestions as one version, and resolve their comments',
    access: { member: 'project' },
    response: versionSchema,
  },
});
