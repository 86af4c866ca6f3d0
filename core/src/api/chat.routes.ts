import { z } from 'zod';
import { timestamp, typedLine, uuid } from '../fields';
import { announcedEvents } from './events';
import { defineRoutes, listOf } from './routeSpec';

export const chatProviders = ['chatA', 'chatB', 'chatC'] as const;
export type ChatProvider = (typeof chatProviders)[number];

const provider = z.enum(chatProviders).describe('chatA is Mattermost, chatB Rocket.Chat, chatC Matrix');
const address = typedLine(1, 2000).describe('With no scheme, HTTPS is meant');
const credential = typedLine(1, 2000).regex(/^[!-~]+$/);

const integrationSchema = z.object({
  id: uuid,
  projectId: uuid,
  provider,
  host: z.string(),
  accountName: z.string().nullable().describe('Null for a webhook, whose channel is fixed'),
  canPickChannel: z.boolean().describe('Only the member who connected it sees their channels'),
  target: z.string().describe('Empty until a channel is picked'),
  targetName: z.string(),
  events: z.array(z.enum(announcedEvents)),
  active: z.boolean(),
  lastError: z.string().nullable(),
  lastPostedAt: timestamp.nullable(),
});
export type Integration = z.input<typeof integrationSchema>;

const connection = z.discriminatedUnion('method', [
  z.object({ method: z.literal('webhook'), provider, address }),
  z.object({
    method: z.literal('token'),
    provider,
    address,
    token: credential,
    userId: credential.optional().describe('Rocket.Chat shows it beside the token'),
  }),
  z.object({
    method: z.literal('browser'),
    flow: z.string().max(20_000),
    state: z.string().max(200),
    code: z.string().max(2000),
  }),
]);
export type ChatConnection = z.infer<typeof connection>;

const authorization = z.object({
  provider,
  address,
  clientId: credential.optional().describe('Of the OAuth app registered in Mattermost or Rocket.Chat'),
  clientSecret: credential.optional(),
  returnTo: z.enum(['web', 'app']),
});
export type ChatAuthorization = z.infer<typeof authorization>;

export const chatRoutes = defineRoutes({
  'GET /projects/:id/integrations': {
    summary: 'Connected chat services, and the callback address to register for signing in by browser',
    access: { member: 'project' },
    response: listOf(integrationSchema).extend({ callbackUrl: z.string() }),
  },
  'POST /projects/:id/integrations/authorize': {
    summary: 'Start signing in by browser: open `url`, then connect with `flow` and what comes back',
    access: { member: 'project' },
    body: authorization,
    response: z.object({ url: z.string(), returnUrl: z.string(), flow: z.string() }),
  },
  'GET /auth/chat/callback': {
    summary: "Passes a chat service's answer on to the app that asked",
    access: 'public',
    query: z.object({ state: z.string().max(200), code: z.string().max(2000).optional() }),
    produces: 'text/plain',
  },
  'POST /projects/:id/integrations': {
    summary: 'Connect a chat service, or sign in to it again',
    access: { member: 'project' },
    body: connection,
    response: integrationSchema,
  },
  'GET /integrations/:id/channels': {
    summary: 'Channels that can be posted to',
    access: { member: 'integration' },
    response: listOf(z.object({ id: z.string(), name: z.string() })),
  },
  'PATCH /integrations/:id': {
    summary: 'Pick the channel and the events, or pause posting',
    access: { member: 'integration' },
    body: z.object({
      target: typedLine(1, 300).optional(),
      events: z.array(z.enum(announcedEvents)).max(announcedEvents.length).optional(),
      active: z.boolean().optional(),
    }),
    response: integrationSchema,
  },
  'POST /integrations/:id': { summary: 'Post a test message', access: { member: 'integration' } },
  'DELETE /integrations/:id': { summary: 'Disconnect', access: { member: 'integration' } },
});
