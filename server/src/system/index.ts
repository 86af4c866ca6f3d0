import { lt, sql } from 'drizzle-orm';
import type { Capability } from '../capability';
import { defineQueue } from '../data/jobs';
import { readModelStates } from '../data/modelStates';
import { passkeySteps, sessions } from '../data/schema/accounts';
import { idempotentRequests, mailedCodes, rateLimitHits } from '../data/schema/system';

const sweepQueue = defineQueue('sweep-expired');

export const system: Capability = ({ db, jobs, storage }) => ({
  routes(router) {
    router.handle('GET /health', async () => {
      const { language, speech } = await readModelStates(db);
      return {
        pendingJobs: await jobs.pendingCount(db),
        models: { language: language.status, speech: speech.status },
      };
    });
    router.handle('GET /models', () => readModelStates(db));
  },

  workers: () =>
    jobs.repeat(sweepQueue, '17 * * * *', async () => {
      for (const table of [rateLimitHits, mailedCodes, passkeySteps, sessions])
        await db.delete(table).where(lt(table.expiresAt, sql`now()`));
      // Long enough for a phone that saved offline and stayed away.
      await db
        .delete(idempotentRequests)
        .where(lt(idempotentRequests.createdAt, sql`now() - interval '14 days'`));
      await storage.removeUnfinished?.(new Date(Date.now() - 24 * 3600_000));
    }),
});
