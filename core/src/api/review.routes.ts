import { z } from 'zod';
import { emailAddress, personName, timeMs, typedLine, uuid } from '../fields';
import { commentSchema, commentText, newCommentSchema, teamCommentSchema } from '../review/comment.schema';
import { linkOptionsSchema, reviewSchema, shareLinkSchema } from '../review/link.schema';
import { reviewLimits } from '../review/reviewLimits';
import { defineRoutes, listOf, pageQuery } from './routeSpec';

const confirmEarly = z
  .boolean()
  .optional()
  .describe('Share although an earlier approval stage has yet to pass this version; this goes on record');
const oneVersion = z.object({ versionId: uuid });

const changeSchema = z.object({
  text: z.string().describe('In plain words, in the language of Accept-Language'),
  startMs: z.int().nullable().describe('In the newer version; null for a change to the whole video'),
  endMs: z.int().nullable(),
});

const teamRoutes = defineRoutes({
  'POST /share-links': {
    summary: 'Create a review link that shows one version',
    access: { member: 'project', idIn: 'projectId' },
    body: linkOptionsSchema.extend({ projectId: uuid, versionId: uuid, confirmEarly }),
    response: shareLinkSchema,
  },
  'GET /projects/:id/share-links': {
    summary: "A project's review links, newest first, without approvers' personal links",
    access: { member: 'project' },
    query: pageQuery,
    response: listOf(shareLinkSchema),
  },
  'PATCH /share-links/:id': {
    summary: 'Rename or extend a link, or change its passcode or downloads',
    access: { member: 'shareLink' },
    body: linkOptionsSchema,
    response: shareLinkSchema,
  },
  'DELETE /share-links/:id': { summary: 'Revoke a link for good', access: { member: 'shareLink' } },
  'POST /versions/:id/send': {
    summary: 'Send a version to existing links; their addresses stay the same',
    access: { member: 'version' },
    body: z.object({ linkIds: z.array(uuid).min(1).max(1000), confirmEarly }),
  },
  'GET /versions/:id/comments': {
    summary: "A version's comments and replies, by time",
    access: { member: 'version' },
    query: pageQuery.extend({
      include: z.literal('earlier').optional().describe('Also the comments of earlier versions'),
    }),
    response: listOf(teamCommentSchema),
  },
  'POST /versions/:id/comments': {
    summary: 'Write a team note, or with `parentId` a reply',
    access: { member: 'version' },
    body: newCommentSchema.extend({
      teamOnly: z.boolean().optional().describe("Keeps a reply from the thread's reviewers"),
    }),
    response: teamCommentSchema,
  },
  'GET /comments/:id': {
    summary: 'One comment',
    access: { member: 'comment' },
    query: z.object({ versionId: uuid.optional().describe('The version that `shown` refers to') }),
    response: teamCommentSchema,
  },
  'PATCH /comments/:id': {
    summary: 'Resolve or reopen a comment, or reword your own',
    access: { member: 'comment' },
    body: z.object({
      resolved: z.boolean().optional(),
      inNextVersion: z.boolean().optional().describe('The fix is in edits that are yet to be saved'),
      text: commentText.optional(),
    }),
    response: teamCommentSchema,
  },
  'DELETE /comments/:id': { summary: 'Delete your own comment', access: { member: 'comment' } },
  'POST /projects/:id/comments/read': {
    summary: 'Mark comments as read by you',
    access: { member: 'project' },
    body: z.object({ commentIds: z.array(uuid).max(5000) }),
  },
  'GET /versions/:id/comment-files': {
    summary: 'Addresses of the comments up to this version, as a spreadsheet and as markers',
    access: { member: 'version' },
    response: z.object({
      items: z.array(
        z.object({ format: z.enum(['csv', 'resolve', 'premiere']), fileName: z.string(), url: z.string() }),
      ),
    }),
  },
  'GET /comment-files/:ticket/:format': {
    summary: 'Download comments as `csv`, or as `resolve` or `premiere` markers',
    access: { ticket: 'document' },
    produces: 'application/octet-stream',
  },
});

const reviewerRoutes = defineRoutes({
  'GET /review/:token': {
    summary: 'What a review link shows. Behind a passcode, it needs a reviewer token',
    access: 'link',
    response: reviewSchema,
  },
  'POST /review/:token/reviewers': {
    summary: 'Give a name, and get the token for the other calls of this link',
    access: 'link',
    body: z.object({
      name: personName,
      passcode: typedLine(0, reviewLimits.passcodeLength.max).optional(),
      formerToken: z
        .string()
        .max(100)
        .optional()
        .describe('A token that a new passcode ended; you stay the same reviewer'),
    }),
    response: z.object({ reviewerToken: z.string() }),
  },
  'PATCH /review/:token/reviewer': {
    summary: 'Correct your name, on your earlier comments too',
    access: 'reviewer',
    body: z.object({ name: personName }),
  },
  'GET /review/:token/comments': {
    summary: "This link's comments and the replies to them, by time",
    access: 'reviewer',
    query: pageQuery.extend({
      versionId: uuid.optional().describe('The version that `shown` refers to; later ones are left out'),
    }),
    response: listOf(commentSchema),
  },
  'POST /review/:token/comments': {
    summary: 'Comment on a frame or a range, or with `parentId` reply',
    access: 'reviewer',
    body: newCommentSchema.extend({ versionId: uuid }),
    response: commentSchema,
  },
  'PATCH /review/:token/comments/:commentId': {
    summary: 'Reword your own comment',
    access: 'reviewer',
    body: z.object({ text: commentText }),
    response: commentSchema,
  },
  'DELETE /review/:token/comments/:commentId': { summary: 'Delete your own comment', access: 'reviewer' },
  'GET /review/:token/changes': {
    summary: 'What changed between two versions that were sent to this link',
    access: 'reviewer',
    query: z.object({ fromVersionId: uuid, toVersionId: uuid }),
    response: z.object({
      changes: z.array(changeSchema),
      sync: z
        .array(z.object({ startMs: z.int(), endMs: z.int(), fromMs: z.int() }))
        .describe('Spans of the newer version whose footage the older one shows from `fromMs`'),
    }),
  },
  'PUT /review/:token/progress': {
    summary: 'Record that you opened a version, and how far you played it',
    access: 'reviewer',
    body: oneVersion.extend({ watchedMs: timeMs }),
  },
  'POST /review/:token/finish': {
    summary: 'Tell the editor that you are done with a version',
    access: 'reviewer',
    body: oneVersion,
    response: z.object({ commentCount: z.int() }),
  },
  'POST /review/:token/download': {
    summary: 'Ask for the MP4 of a version, where the link allows it; repeat until `url` is set',
    access: 'reviewer',
    body: oneVersion.extend({
      exportId: uuid
        .optional()
        .describe('From the first answer; a repeat then reports a failure, and starts nothing'),
    }),
    response: z.object({ exportId: uuid, progress: z.number(), url: z.string().nullable() }),
  },
  'GET /review-files/:ticket': {
    summary: 'That MP4, for as long as the link allows downloads',
    access: { ticket: 'document' },
    produces: 'video/mp4',
  },
  'PUT /review/:token/mail': {
    summary: 'Ask to hear of replies and new versions; a code is mailed to the address',
    access: 'reviewer',
    body: z.object({ email: emailAddress }),
  },
  'POST /review/:token/mail/confirm': {
    summary: 'Confirm the address with the mailed code',
    access: 'reviewer',
    body: z.object({ code: z.string().normalize('NFKC').max(20) }),
  },
  'DELETE /review/:token/mail': { summary: 'Stop the mails, and forget the address', access: 'reviewer' },
  'GET /review-mail/:key/stop': {
    summary: "The page behind a mail's link to stop",
    access: 'public',
    produces: 'text/html',
  },
  'POST /review-mail/:key/stop': {
    summary: "That page's button: stop the mails, and forget the address",
    access: 'public',
    produces: 'text/html',
  },
});

export const reviewRoutes = { ...teamRoutes, ...reviewerRoutes };
