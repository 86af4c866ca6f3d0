import { z } from 'zod';
import { timestamp, typedLine, uuid } from '../fields';
import { announcedEvents } from './events';
import { defineRoutes, listOf } from './routeSpec';

const settingsSchema = z.object({
  comments: z.boolean(),
  revisions: z.boolean(),
  approvals: z.boolean(),
  mail: z.boolean().describe('Also mail what is still unseen after a minute'),
});
export type NotificationSettings = z.infer<typeof settingsSchema>;

const notificationSchema = z.object({
  id: uuid,
  type: z.enum(announcedEvents),
  projectId: uuid,
  projectTitle: z.string(),
  commentId: uuid.nullable(),
  text: z.string().describe('One line, in the language of Accept-Language'),
  seen: z.boolean(),
  createdAt: timestamp,
});
export type NewsItem = z.input<typeof notificationSchema>;

export const longestNewsList = 200;
export const pushPlatforms = ['ios', 'android', 'web'] as const;

export const notificationRoutes = defineRoutes({
  'GET /notifications': {
    summary: 'News for this device, newest first: what is unseen, and what has only just happened',
    access: 'user',
    response: listOf(notificationSchema),
  },
  'POST /notifications/seen': {
    summary: 'Mark notifications as seen, so that they are not mailed',
    access: 'user',
    body: z.object({ ids: z.array(uuid).max(longestNewsList) }),
  },
  'GET /account/notification-settings': {
    summary: 'What you are notified of',
    access: 'user',
    response: settingsSchema,
  },
  'PATCH /account/notification-settings': {
    summary: 'Change what you are notified of',
    access: 'user',
    body: settingsSchema.partial(),
    response: settingsSchema,
  },
  'PUT /account/push-token': {
    summary: "Store this device's token, for as long as its session lasts",
    access: 'user',
    body: z.object({ token: typedLine(1, 500), platform: z.enum(pushPlatforms) }),
  },
});
