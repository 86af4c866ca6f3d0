import { limits } from '@core/limits';
import { reviewLimits } from '@core/review/reviewLimits';
import { and } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import type { CallerOf } from '../http/guards';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { requireSentVersion } from './links';
import { presentToReviewer } from './presentComments';
import { pageOfComments, upToVersion } from './readComments';
import { isWrittenBy, visibleOn } from './visibility';
import { addComment, deleteComment, lockComment, repostedComment, rewordComment } from './writeComments';

const countEdit = (tx: Database, linkId: string) =>
  consumeRateLimit(tx, `edits ${linkId}`, reviewLimits.commentEdits);

async function lockOwnComment(tx: Database, { link, reviewer }: CallerOf<'reviewer'>, id: string) {
  const comment = await lockComment(tx, id, visibleOn(link));
  if (!isWrittenBy(comment, link, reviewer)) throw new HttpError(403, 'review:not_your_comment');
  await countEdit(tx, link.id);
  return comment;
}

/** Comments as reviewers read and write them. */
export function reviewerCommentRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('GET /review/:token/comments', async (call) => {
    const { link, query } = call;
    const shownOn = query.versionId ? await requireSentVersion(db, link.id, query.versionId) : undefined;
    const which = and(visibleOn(link), shownOn && upToVersion(db, shownOn));
    const { items, nextCursor } = await pageOfComments(db, which, query);
    return { items: await presentToReviewer(services, db, call, items, shownOn), nextCursor };
  });

  router.transact('POST /review/:token/comments', async (call) => {
    const { tx, link, reviewer, body } = call;
    const version = await requireSentVersion(tx, link.id, body.versionId);
    const parent = body.parentId ? await lockComment(tx, body.parentId, visibleOn(link)) : undefined;
    const author = { authorName: reviewer.name, reviewerId: reviewer.id, shareLinkId: link.id };
    const posting = { version, parent, audienceId: link.audienceId, author, body };
    const reposted = await repostedComment(services, tx, posting);
    // A comment that is refused after this rolls the count back.
    if (reposted) await countEdit(tx, link.id);
    else
      await consumeRateLimit(tx, `comments ${link.id}`, limits.commentsPerLink, 'review:too_many_comments');
    const comment = reposted ?? (await addComment(services, tx, posting));
    return found(await presentToReviewer(services, tx, call, [comment], version));
  });

  router.transact('PATCH /review/:token/comments/:commentId', async (call) => {
    const { tx, params, body } = call;
    const comment = await rewordComment(
      services,
      tx,
      await lockOwnComment(tx, call, params.commentId),
      body.text,
    );
    return found(await presentToReviewer(services, tx, call, [comment]));
  });

  router.transact('DELETE /review/:token/comments/:commentId', async (call) => {
    await deleteComment(services, call.tx, await lockOwnComment(call.tx, call, call.params.commentId));
  });
}
