import { z } from 'zod';
import { typedLine, uuid } from '../fields';
import { defineRoutes } from './routeSpec';

export const assetKinds = ['video', 'audio', 'speech', 'render', 'thumbnail'] as const;
export const assetStatuses = ['uploading', 'ready', 'failed'] as const;

const assetSchema = z.object({
  id: uuid,
  projectId: uuid.nullable(),
  kind: z.enum(assetKinds),
  fileName: z.string(),
  storageKey: z.string(),
  sizeBytes: z.int(),
  status: z.enum(assetStatuses),
  error: z.string().nullable(),
  chunkBytes: z.int(),
  nextChunk: z.int(),
  durationMs: z.int().nullable(),
  width: z.int().nullable().describe('As displayed, after rotation'),
  height: z.int().nullable(),
  hasAudio: z.boolean(),
});
export type MediaAsset = z.input<typeof assetSchema>;

export const mediaRoutes = defineRoutes({
  'POST /media': {
    summary: 'Start an upload',
    access: 'user',
    body: z.object({
      kind: z.enum(['video', 'audio']),
      fileName: typedLine(1, 255),
      sizeBytes: z.int().min(0),
      projectId: uuid.optional(),
    }),
    response: z.object({ id: uuid, chunkBytes: z.int() }),
  },
  'PUT /media/:id/chunk': {
    summary: 'Send one chunk; the last one completes the upload',
    access: 'user',
    query: z.object({ n: z.coerce.number<number>().int().min(0) }),
    consumes: 'application/octet-stream',
    response: assetSchema,
  },
  'GET /media/:id': { summary: 'An upload or a stored file', access: 'user', response: assetSchema },
});
