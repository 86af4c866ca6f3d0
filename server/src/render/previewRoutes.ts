import { eq } from 'drizzle-orm';
import { found } from '../core/errors';
import { consumeRateLimit } from '../data/rateLimit';
import { projects } from '../data/schema/projects';
import type { Router } from '../http/router';
import { assertSavable } from '../projects/assertSavable';
import { completeTimeline } from '../projects/completeTimeline';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { pinVoices } from '../speech/pinVoices';
import { previewAddresses } from './previews';

const previewsPerUser = { max: 1200, windowMs: 10 * 60_000 };

export function previewRoutes(router: Router, services: Services): void {
  router.transact('POST /projects/:id/previews', async ({ tx, user, viewer, projectId, body }) => {
    await consumeRateLimit(tx, `previews ${user.id}`, previewsPerUser);
    const { currentVersionId } = found(await tx.select().from(projects).where(eq(projects.id, projectId)));
    const timeline = completeTimeline(
      body.timeline,
      (await loadVersion(tx, projectId, currentVersionId)).timeline,
    );
    await assertSavable(tx, projectId, timeline);
    return previewAddresses(
      services,
      tx,
      viewer,
      projectId,
      await pinVoices(services, tx, projectId, timeline),
    );
  });
}
