import { z } from 'zod';
import { defineRoutes } from './routeSpec';

const modelStatus = z.enum(['loading', 'ready', 'unavailable']);
export type ModelStatus = z.infer<typeof modelStatus>;

const modelState = z.object({
  status: modelStatus,
  progress: z.number().nullable().describe('Share of the download that is done, 0 to 1'),
});

export const systemRoutes = defineRoutes({
  'GET /health': {
    summary: 'Readiness, the count of jobs that are running or due, and the state of the models',
    access: 'public',
    response: z.object({
      pendingJobs: z.int(),
      models: z.object({ language: modelStatus, speech: modelStatus }),
    }),
  },
  'GET /models': {
    summary: 'The state of each model, with its download progress',
    access: 'user',
    response: z.object({ language: modelState, speech: modelState }),
  },
});
