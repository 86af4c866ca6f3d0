import { reviewLimits } from '@core/review/reviewLimits';
import { canvasRatio } from '@core/timeline/canvas';
import { and, eq } from 'drizzle-orm';
import { found } from '../core/errors';
import { randomToken, sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import { comments, reviewers, viewings, type ReviewerRow } from '../data/schema/review';
import type { Router } from '../http/router';
import { posterUrl, streamUrl } from '../render/addresses';
import type { Services } from '../services';
import { newestSentVersion, sentVersions } from './links';
import { requirePasscode } from './passcode';
import { titleOf } from './projectTitle';
import { recordViewing } from './viewings';
import { announceCommentChange } from './writeComments';

const lockedReview = {
  locked: true,
  title: '',
  version: null,
  versions: [],
  personalFor: null,
  expiresAt: null,
  reviewer: null,
};

async function presentReviewer(db: Database, { id, name, email, emailConfirmed }: ReviewerRow) {
  const seen = await db.select().from(viewings).where(eq(viewings.reviewerId, id));
  return {
    id,
    name,
    mail: emailConfirmed ? ('on' as const) : email ? ('unconfirmed' as const) : ('off' as const),
    seenVersionIds: seen.map(({ versionId }) => versionId),
    finishedVersionIds: seen.filter(({ finishedAt }) => finishedAt).map(({ versionId }) => versionId),
  };
}

/** What a link shows, and who is looking. */
export function reviewerRoutes(router: Router, services: Services): void {
  const { db, events } = services;

  router.handle('GET /review/:token', async ({ link, reviewer, viewer }) => {
    if (link.passcodeHash && !reviewer) return lockedReview;
    const versions = (await sentVersions(db, link.id)).map((version) => ({
      ...version,
      fps: version.timeline.canvas.fps,
      ratio: canvasRatio(version.timeline.canvas),
      streamUrl: streamUrl(services, viewer, version),
      posterUrl: posterUrl(services, viewer, version),
      downloadable: link.allowDownload,
    }));
    return {
      locked: false,
      title: await titleOf(db, link.projectId),
      version: versions[0] ?? null,
      versions,
      personalFor: link.personal ? link.label : null,
      expiresAt: link.expiresAt,
      reviewer: reviewer ? await presentReviewer(db, reviewer) : null,
    };
  });

  router.transact(
    'POST /review/:token/reviewers',
    async ({ tx, link, body, language }) => {
      await consumeRateLimit(tx, `reviewers ${link.id}`, reviewLimits.newReviewers);
      const reviewerToken = randomToken();
      const identity = { name: body.name, language, tokenHash: sha256(reviewerToken), lockedTokenHash: null };
      const [returning] = await tx
        .update(reviewers)
        .set(identity)
        .where(
          and(eq(reviewers.linkId, link.id), eq(reviewers.lockedTokenHash, sha256(body.formerToken ?? ''))),
        )
        .returning();
      const reviewer =
        returning ??
        found(
          await tx
            .insert(reviewers)
            .values({ ...identity, linkId: link.id })
            .returning(),
        );
      const newest = await newestSentVersion(tx, link.id);
      if (newest) await recordViewing(services, tx, reviewer, newest);
      return { reviewerToken };
    },
    ({ link, body, request }) => requirePasscode(services, link, body.passcode, request.ip),
  );

  router.transact('PATCH /review/:token/reviewer', async ({ tx, link, reviewer, body: { name } }) => {
    await consumeRateLimit(tx, `renames ${link.id}`, reviewLimits.commentEdits);
    await tx.update(reviewers).set({ name }).where(eq(reviewers.id, reviewer.id));
    const signed = await tx
      .update(comments)
      .set({ authorName: name })
      .where(eq(comments.reviewerId, reviewer.id))
      .returning();
    await announceCommentChange(services, tx, signed);
    await events.publish(tx, { type: 'link.updated', projectId: link.projectId, itemId: link.id });
  });
}
