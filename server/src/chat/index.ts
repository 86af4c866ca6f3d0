import { announcedEvents } from '@core/api/events';
import type { Capability } from '../capability';
import { defineQueue } from '../data/jobs';
import { ChatAccounts } from './chatAccounts';
import { chatRoutes } from './chatRoutes';
import { enqueuePosts, postQueue, runPostJob } from './posting';

const sweepQueue = defineQueue('chat-sweep');

export const chat: Capability = (services) => {
  const accounts = new ChatAccounts(services);
  return {
    routes: (router) => chatRoutes(router, services, accounts),

    async onEvent(tx, event) {
      if (announcedEvents.some((type) => type === event.type)) await enqueuePosts(services, tx, event);
    },

    async workers() {
      // More than one, so that a slow chat server does not hold up everyone's posts.
      await services.jobs.work(postQueue, (job) => runPostJob(services, accounts, job), {
        localConcurrency: 2,
      });
      // Deleting a project leaves its credentials unused.
      await services.jobs.repeat(sweepQueue, '43 * * * *', () => accounts.forgetUnused(services.db));
    },
  };
};
