import { describeChange } from '@core/changes/change';
import { diffTimelines } from '@core/changes/diffTimelines';
import { sharedSpans } from '@core/review/sharedFootage';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { requireSentVersion } from './links';
import { finishViewing, recordViewing } from './viewings';

/** What a reviewer does with a version that their link was sent. */
export function sentVersionRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('GET /review/:token/changes', async ({ link, query, t }) => {
    const from = await requireSentVersion(db, link.id, query.fromVersionId);
    const to = await requireSentVersion(db, link.id, query.toVersionId);
    return {
      changes: diffTimelines(from.timeline, to.timeline).map((change) => ({
        ...change,
        text: describeChange(change, t),
      })),
      sync: sharedSpans(from.timeline, to.timeline),
    };
  });

  router.transact('PUT /review/:token/progress', async ({ tx, link, reviewer, body }) => {
    await recordViewing(
      services,
      tx,
      reviewer,
      await requireSentVersion(tx, link.id, body.versionId),
      body.watchedMs,
    );
  });

  router.transact('POST /review/:token/finish', async ({ tx, link, reviewer, body }) => {
    const version = await requireSentVersion(tx, link.id, body.versionId);
    return { commentCount: await finishViewing(services, tx, reviewer, version) };
  });
}
