import { z } from 'zod';
import { uuid } from '../fields';
import { speechSchema } from '../timeline/timeline.schema';
import { defineRoutes, listOf } from './routeSpec';

const speechStatuses = ['pending', 'ready', 'failed'] as const;

const voiceSchema = z.object({
  id: z.string(),
  name: z.string(),
  language: z.string().describe('A BCP 47 tag'),
  description: z.string().describe('Language, accent and register, in words'),
  quality: z.enum(['natural', 'basic']),
  status: z.enum(['ready', 'loading', 'unavailable']),
  progress: z.number().nullable().describe('Of its download, 0 to 1, while `loading`'),
  help: z.string().nullable().describe('How to add it, while `unavailable`'),
  sampleText: z.string().describe('Something for it to say, in its language'),
});
export type Voice = z.input<typeof voiceSchema>;

const speechAudioSchema = z.object({
  voice: z.string().describe('The concrete voice, also when `default` was asked for'),
  status: z.enum(speechStatuses),
  assetId: uuid,
  durationMs: z.int().nullable(),
  url: z.string().nullable(),
  error: z.string().nullable(),
});
export type SpeechAudio = z.input<typeof speechAudioSchema>;

export const speechRoutes = defineRoutes({
  'GET /voices': {
    summary: 'The voices that can read a text aloud, best first',
    access: 'user',
    response: listOf(voiceSchema),
  },
  'POST /projects/:id/speech': {
    summary:
      'The audio of a text in a voice. It is made when first asked for; `speech.updated` tells when it is done',
    access: { member: 'project' },
    body: speechSchema.pick({ text: true, voice: true }).extend({
      retry: z.boolean().optional().describe('Try again if it has failed'),
    }),
    response: speechAudioSchema,
  },
});
