import { z } from 'zod';
import { timestamp, typedLine, uuid } from '../fields';
import { limits } from '../limits';
import { frameRates } from '../timeline/frames';
import { reviewLimits } from './reviewLimits';

const { min, max } = reviewLimits.passcodeLength;

export const linkOptionsSchema = z.object({
  label: typedLine(0, reviewLimits.labelLength).optional(),
  expiresInDays: z.int().min(1).max(limits.linkExpiryDays).nullish().describe('From now; null for never'),
  passcode: typedLine(min, max).nullish().describe('Null for none'),
  allowDownload: z.boolean().optional(),
});
export type LinkOptions = z.infer<typeof linkOptionsSchema>;

const visitorSchema = z.object({
  id: uuid,
  name: z.string(),
  lastSeenAt: timestamp,
  versionNumber: z.int().nullable().describe('The newest version that they opened'),
  watched: z.number().describe('How far they played that version, 0-1'),
  finished: z.boolean().describe('They said that they are done with that version'),
  commentCount: z.int(),
});

export const shareLinkSchema = z.object({
  id: uuid,
  projectId: uuid,
  versionId: uuid.nullable().describe('The newest version that was sent to it'),
  versionNumber: z.int().nullable(),
  url: z.string(),
  label: z.string(),
  state: z.enum(['active', 'expired', 'revoked']),
  hasPasscode: z.boolean(),
  allowDownload: z.boolean(),
  commentCount: z.int(),
  visitors: z.array(visitorSchema),
  expiresAt: timestamp.nullable(),
  revokedAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type ShareLink = z.input<typeof shareLinkSchema>;

const sentVersionSchema = z.object({
  id: uuid,
  number: z.int(),
  durationMs: z.int(),
  fps: z.literal(frameRates),
  ratio: z.number().describe('Width over height'),
  streamUrl: z.string(),
  posterUrl: z.string(),
  downloadable: z.boolean(),
  sentAt: timestamp,
});
export type SentVersion = z.input<typeof sentVersionSchema>;

const reviewerSchema = z.object({
  id: uuid,
  name: z.string(),
  mail: z.enum(['off', 'unconfirmed', 'on']).describe('Whether they hear of replies and new versions'),
  seenVersionIds: z.array(uuid),
  finishedVersionIds: z.array(uuid),
});
export type Reviewer = z.input<typeof reviewerSchema>;

export const reviewSchema = z.object({
  title: z.string().describe('Empty while locked'),
  locked: z.boolean().describe('A passcode is set, and the call carried no reviewer token'),
  version: sentVersionSchema.nullable().describe('The newest one; null while locked or nothing was sent'),
  versions: z.array(sentVersionSchema).describe('All that were sent to this link, newest first'),
  personalFor: z.string().nullable().describe("On an approver's personal link, that approver's name"),
  expiresAt: timestamp.nullable(),
  reviewer: reviewerSchema.nullable().describe('Whose token the call carried'),
});
export type Review = z.input<typeof reviewSchema>;
