import { readComment } from '@core/suggestions/readComment';
import type { Capability } from '../capability';
import { defineQueue } from '../data/jobs';
import { readModelStates } from '../data/modelStates';
import { applyRoutes } from './applyRoutes';
import { decisionRoutes } from './decisionRoutes';
import { LanguageModel } from './model/languageModel';
import { openScene } from './openScenes';
import { runRoutes } from './runRoutes';
import { announceSuggestions, continueRun, runQueue } from './runs';
import { withdrawOutdated } from './withdrawOutdated';

const readAheadQueue = defineQueue<{ commentId: string }>('suggestion-read-ahead', { retryLimit: 0 });

export const suggestions: Capability = (services) => {
  const { db, jobs } = services;
  const model = new LanguageModel(services);

  return {
    routes(router) {
      runRoutes(router, services);
      decisionRoutes(router, services);
      applyRoutes(router, services);
    },

    async workers() {
      await model.start();
      // Several at once take turns at the model, so a long run does not hold up another project's.
      await jobs.work(runQueue, ({ runId }) => continueRun(services, model, runId), { localConcurrency: 3 });
      await jobs.work(readAheadQueue, async ({ commentId }) => {
        const scene = await openScene(db, commentId);
        if (scene && model.status === 'ready') await readComment(scene, model.forComment(commentId));
      });
    },

    async onEvent(tx, { type, projectId, itemId }) {
      if (type === 'comment.updated' && itemId && (await withdrawOutdated(tx, projectId, itemId)))
        await announceSuggestions(services, tx, projectId);
      if (type === 'comment.created' && itemId && (await readModelStates(tx)).language.status === 'ready')
        await jobs.enqueue(tx, readAheadQueue, { commentId: itemId });
    },

    stop: async () => model.stop(),
  };
};
