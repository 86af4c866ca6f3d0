import { z } from 'zod';
import { projectStatusSchema, statusFilters } from '../approvals/projectStatus.schema';
import { timestamp, typedLine, typedText, uuid } from '../fields';
import { limits } from '../limits';
import { sentTimelineSchema, timelineSchema } from '../timeline/timeline.schema';
import { defineRoutes, listOf, pageQuery } from './routeSpec';

export const projectTitle = typedLine(1, limits.titleLength);
export const memberRoles = ['owner', 'member'] as const;
export const versionSources = ['manual', 'ai_apply', 'restore'] as const;

const projectSchema = z.object({
  id: uuid,
  ownerId: uuid,
  title: z.string(),
  currentVersionId: uuid,
  currentVersionNumber: z.int(),
  durationMs: z.int(),
  role: z.enum(memberRoles),
  thumbnailUrl: z.string(),
  unreadCount: z.int(),
  approval: projectStatusSchema,
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Project = z.input<typeof projectSchema>;

export const versionSchema = z.object({
  id: uuid,
  projectId: uuid,
  number: z.int(),
  timeline: timelineSchema,
  durationMs: z.int(),
  note: z.string(),
  authorId: uuid.nullable(),
  authorName: z.string().nullable().describe('Null once the author has deleted their account'),
  source: z.enum(versionSources),
  streamUrl: z.string(),
  thumbnailUrl: z.string(),
  createdAt: timestamp,
});
export type Version = z.input<typeof versionSchema>;

const mergeNotice = z.object({
  ontoNumber: z.int().describe('The newer version that the draft was merged onto'),
  authorName: z.string().nullable(),
  clashes: z
    .array(z.string())
    .describe("In plain words, each of the other person's changes that the draft replaced"),
  displaced: z
    .array(z.string())
    .describe('The first words of each text that moved because its footage was cut'),
});

export const projectRoutes = defineRoutes({
  'GET /projects': {
    summary: 'Your projects, last edited first',
    access: 'user',
    query: pageQuery.extend({
      limit: pageQuery.shape.limit.default(50),
      search: typedLine(0, limits.titleLength).optional(),
      status: z.enum(statusFilters).optional(),
    }),
    response: listOf(projectSchema),
  },
  'POST /projects': {
    summary: 'Create a project, at version 1, from an uploaded video',
    access: 'user',
    body: z.object({ title: projectTitle, assetId: uuid }),
    response: projectSchema,
  },
  'GET /projects/:id': { summary: 'One project', access: { member: 'project' }, response: projectSchema },
  'PATCH /projects/:id': {
    summary: 'Rename a project',
    access: { member: 'project' },
    body: z.object({ title: projectTitle }),
    response: projectSchema,
  },
  'DELETE /projects/:id': {
    summary: 'Delete a project with its versions, media, links and comments',
    access: { member: 'project', role: 'owner' },
  },
  'GET /projects/:id/versions': {
    summary: 'Versions, newest first',
    access: { member: 'project' },
    query: pageQuery.extend({ limit: pageQuery.shape.limit.default(50) }),
    response: listOf(versionSchema),
  },
  'POST /projects/:id/versions': {
    summary: 'Save a version; a draft of an older version is merged onto the newest',
    access: { member: 'project' },
    body: z.object({
      baseVersionId: uuid,
      draftRevision: z
        .int32()
        .min(0)
        .optional()
        .describe('The revision of your stored draft that this save includes'),
      timeline: sentTimelineSchema,
      note: typedText(0, limits.noteLength).optional(),
    }),
    response: versionSchema.extend({ merge: mergeNotice.nullable() }),
  },
  'GET /versions/:id': { summary: 'One version', access: { member: 'version' }, response: versionSchema },
  'POST /versions/:id/restore': {
    summary: 'Save a copy of this version as the next one',
    access: { member: 'version' },
    response: versionSchema,
  },
});
