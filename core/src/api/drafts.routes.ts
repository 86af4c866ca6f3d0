import { z } from 'zod';
import { timeMs, uuid } from '../fields';
import { timelineSchema } from '../timeline/timeline.schema';
import { defineRoutes } from './routeSpec';

const accountDraftSchema = z.object({
  revision: z.int().describe('Rises with each stored edit; 0 before the first'),
  playheadMs: z.int().nullable(),
  edit: z
    .object({
      base: z.object({ id: uuid, number: z.int(), timeline: timelineSchema }),
      timeline: timelineSchema,
    })
    .nullable(),
});

export const draftRoutes = defineRoutes({
  'GET /projects/:id/draft': {
    summary: 'Your unsaved edit and playhead in a project, from whichever device you last used',
    access: { member: 'project' },
    response: accountDraftSchema,
  },
  'PUT /projects/:id/draft': {
    summary: 'Store your unsaved edit; 409 if another device has stored one since `afterRevision`',
    access: { member: 'project' },
    body: z.object({
      afterRevision: z
        .int()
        .min(0)
        .max(2 ** 30),
      baseVersionId: uuid,
      timeline: timelineSchema,
    }),
    response: z.object({ revision: z.int() }),
  },
  'PUT /projects/:id/playhead': {
    summary: 'Store where you stopped in a project',
    access: { member: 'project' },
    body: z.object({ playheadMs: timeMs }),
  },
});
