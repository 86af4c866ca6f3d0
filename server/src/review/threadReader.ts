import { commentSchema } from '@core/review/comment.schema';
import { and, eq, or } from 'drizzle-orm';
import { z } from 'zod';
import { comments } from '../data/schema/review';
import { linkViewer } from '../http/tickets';
import type { ThreadReader } from '../realtime/linkPages';
import type { Services } from '../services';
import { newestSentVersion } from './links';
import { presentToReviewer } from './presentComments';
import { pageOfComments } from './readComments';
import { isWrittenBy, visibleOn } from './visibility';

const longestPushedThread = 50;

/** Reads a thread once for all of a link's open pages, by the rule and the schema of the comment list. */
export const threadReader =
  (services: Services): ThreadReader =>
  async (link, threadId, origin) => {
    const { db } = services;
    const inThread = or(eq(comments.id, threadId), eq(comments.parentId, threadId));
    const { items, nextCursor } = await pageOfComments(db, and(visibleOn(link), inThread), {
      limit: longestPushedThread,
    });
    const shownOn = await newestSentVersion(db, link.id);
    // Not even the id of a thread is told to a link that cannot see it.
    if (items.length === 0 || nextCursor || !shownOn) return undefined;

    const visitor = { link, reviewer: undefined, viewer: linkViewer(link, origin) };
    const thread = (await presentToReviewer(services, db, visitor, items, shownOn)).map((comment) => ({
      comment,
      encoded: z.encode(commentSchema, comment),
    }));
    return (reviewer) => ({
      type: 'review.thread',
      versionId: shownOn.id,
      threadId,
      comments: thread.map(({ comment, encoded }) => ({
        ...encoded,
        mine: isWrittenBy(comment, link, reviewer),
      })),
    });
  };
