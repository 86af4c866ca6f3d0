import { describeChange } from '@core/changes/change';
import { diffTimelines } from '@core/changes/diffTimelines';
import { sharedSpans } from '@core/review/sharedFootage';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { requireSentLength, requireSentVersion } from './links';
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

  // Every playing page calls this every few seconds, and it writes one row, so it needs no transaction.
  router.handle('PUT /review/:token/progress', async ({ link, reviewer, body }) => {
    const version = await requireSentLength(db, link.id, body.versionId);
    await recordViewing(services, db, reviewer, version, body.watchedMs);
  });

  router.transact('POST /review/:token/finish', async ({ tx, link, reviewer, body }) => {
    const version = await requireSentVersion(tx, link.id, body.versionId);
    return { commentCount: await finishViewing(services, tx, reviewer, version) };
  });
}
