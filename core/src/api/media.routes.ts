import { z } from 'zod';
import { typedLine, uuid } from '../fields';
import { defineRoutes, listOf } from './routeSpec';

export const assetKinds = ['video', 'audio', 'speech', 'render', 'thumbnail'] as const;
export const assetStatuses = ['uploading', 'ready', 'failed'] as const;
export const proxyStatuses = ['pending', 'ready', 'failed'] as const;

const filmstripSchema = z
  .object({
    url: z.string(),
    count: z.int(),
    columns: z.int(),
    rows: z.int(),
    tileWidth: z.int(),
    tileHeight: z.int(),
    intervalMs: z.int(),
  })
  .describe('One JPEG of tiles, row by row. Tile n shows the source near n times `intervalMs`');
export type Filmstrip = z.input<typeof filmstripSchema>;

const waveformSchema = z.object({
  msPerPeak: z.int(),
  peaks: z.array(z.int()).describe('The loudest sample of each stretch, 0 to 255'),
});
export type Waveform = z.input<typeof waveformSchema>;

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
  playUrl: z
    .string()
    .nullable()
    .describe('The proxy; until that is made, the upload itself if every player can show it'),
  originalUrl: z.string().nullable().describe('The upload itself, for players that can decode it'),
  proxyStatus: z.enum(proxyStatuses),
  filmstrip: filmstripSchema.nullable(),
  hasWaveform: z.boolean(),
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
  'DELETE /media/:id': { summary: 'Give up an upload that no project uses yet', access: 'user' },
  'GET /files/:ticket/:name': {
    summary: 'An upload, its proxy or its filmstrip, or a speech item, with byte ranges',
    access: { ticket: 'asset' },
    produces: 'application/octet-stream',
  },
  'GET /projects/:id/media': {
    summary: "A project's uploaded videos and music, oldest first, on one page",
    access: { member: 'project' },
    response: listOf(assetSchema),
  },
  'GET /media/:id/waveform': {
    summary: 'The loudness of an upload over time, once `hasWaveform` is set',
    access: { member: 'asset' },
    response: waveformSchema,
  },
});
