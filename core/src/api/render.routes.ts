import { z } from 'zod';
import { fraction, timestamp, uuid } from '../fields';
import { exportResolutions } from '../render/renditions';
import { sentTimelineSchema } from '../timeline/timeline.schema';
import { defineRoutes, listOf, pageQuery } from './routeSpec';

export const exportStatuses = ['queued', 'rendering', 'done', 'failed', 'cancelled'] as const;

const exportJobSchema = z.object({
  id: uuid,
  projectId: uuid,
  versionId: uuid,
  versionNumber: z.int(),
  resolution: z.enum(exportResolutions),
  status: z.enum(exportStatuses),
  progress: fraction.describe('The share of the work that is done; what was cached counts for little'),
  waitingForSpeech: z.boolean(),
  assetId: uuid.nullable(),
  error: z.string().nullable(),
  speechFailed: z.boolean().describe('The export failed for want of speech, which the Editor can make again'),
  fileName: z.string().describe('Made from the title and the version, in any script'),
  sizeBytes: z.int().nullable(),
  sha256: z.string().nullable(),
  downloadUrl: z.string().nullable(),
  createdAt: timestamp,
});
export type ExportJob = z.input<typeof exportJobSchema>;

const atTime = z.object({
  timeMs: z.coerce.number<number>().min(0).default(0).describe('Past the end means the last frame'),
});

const viewing = { ticket: 'version' } as const;
const playlist = 'application/vnd.apple.mpegurl';

export const renderRoutes = defineRoutes({
  'POST /exports': {
    summary: 'Start an export. It waits for speech that is still being made',
    access: { member: 'version', idIn: 'versionId' },
    body: z.object({ versionId: uuid, resolution: z.enum(exportResolutions) }),
    response: exportJobSchema,
  },
  'GET /exports/:id': {
    summary: 'An export and its progress',
    access: { member: 'export' },
    response: exportJobSchema,
  },
  'POST /exports/:id/cancel': {
    summary: 'Stop an export that has not finished',
    access: { member: 'export' },
    response: exportJobSchema,
  },
  'POST /exports/:id/retry': {
    summary: 'Start a failed or cancelled export again',
    access: { member: 'export' },
    response: exportJobSchema,
  },
  'GET /projects/:id/exports': {
    summary: "A project's exports, newest first",
    access: { member: 'project' },
    query: pageQuery,
    response: listOf(exportJobSchema),
  },
  'GET /downloads/:ticket/export.mp4': {
    summary: 'The exported file',
    access: { ticket: 'export' },
    produces: 'video/mp4',
  },
  'POST /projects/:id/previews': {
    summary: 'Addresses that show an unsaved timeline for a day',
    access: { member: 'project' },
    body: z.object({ timeline: sentTimelineSchema }),
    response: z.object({
      streamUrl: z.string(),
      frameUrl: z.string().describe('Append a time in milliseconds'),
      durationMs: z.int(),
    }),
  },
  'GET /stream/:ticket/main.m3u8': {
    summary: 'The HLS stream of a version',
    access: viewing,
    produces: playlist,
  },
  'GET /stream/:ticket/:track/list.m3u8': {
    summary: 'The playlist of track 540p, 1080p or sound',
    access: viewing,
    produces: playlist,
  },
  'GET /stream/:ticket/:track/:part': {
    summary: "A track's init.mp4, or its numbered part, such as 0.m4s",
    access: viewing,
    produces: 'video/mp4',
  },
  'GET /stream/:ticket/frame.jpg': {
    summary: 'The exact frame at a time, at 540p',
    access: viewing,
    query: atTime,
    produces: 'image/jpeg',
  },
  'GET /stream/:ticket/thumbnail.jpg': {
    summary: 'A small picture for scrubbing, of the nearest whole second',
    access: viewing,
    query: atTime,
    produces: 'image/jpeg',
  },
  'GET /posters/:ticket/poster.jpg': {
    summary: "A version's poster, by an address that opens nothing else",
    access: { ticket: 'frame' },
    produces: 'image/jpeg',
  },
});
