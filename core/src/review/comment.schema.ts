import { z } from 'zod';
import { timeMs, timestamp, typedText, uuid } from '../fields';
import { limits } from '../limits';
import { annotationSchema } from './annotation.schema';

export const commentText = typedText(1, limits.commentLength);

export const newCommentSchema = z.object({
  id: uuid.optional().describe('Posting an id of yours again updates that comment, and adds none'),
  timeMs: timeMs.optional().describe("Required, except in a reply, which takes its thread's time"),
  endMs: timeMs.nullish().describe('Makes it a comment on a range; the end is excluded'),
  text: commentText,
  annotation: annotationSchema.nullish(),
  parentId: uuid.nullish(),
});
export type NewComment = z.infer<typeof newCommentSchema>;

/** A comment as reviewers get it. */
export const commentSchema = z.object({
  id: uuid,
  versionId: uuid,
  versionNumber: z.int(),
  shareLinkId: uuid.nullable(),
  authorName: z.string(),
  authorUserId: uuid.nullable().describe('Always null for reviewers'),
  fromTeam: z.boolean(),
  mine: z.boolean(),
  timeMs: z.int(),
  endMs: z.int().nullable(),
  shown: z
    .object({ timeMs: z.int(), endMs: z.int().nullable(), cut: z.boolean() })
    .describe('The same frame in the version that was asked for; `cut` if that footage is gone'),
  text: z.string(),
  annotation: annotationSchema.nullable(),
  frameUrl: z.string().describe('The frame that was commented on, without the drawing'),
  frameRatio: z.number().describe('Width over height of that frame'),
  parentId: uuid.nullable(),
  resolved: z.boolean(),
  resolvedInNumber: z
    .int()
    .nullable()
    .describe('The version that did it; reviewers learn it once it is sent'),
  deleted: z.boolean().describe('Its author removed it, and only its replies remain'),
  editedAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Comment = z.input<typeof commentSchema>;

/** A comment as the project's members get it. */
export const teamCommentSchema = commentSchema.extend({
  teamOnly: z.boolean().describe('No reviewer sees it'),
  linkLabel: z.string().nullable(),
  unread: z.boolean(),
});
export type TeamComment = z.input<typeof teamCommentSchema>;
