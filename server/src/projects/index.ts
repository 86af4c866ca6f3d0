import type { Capability } from '../capability';
import { removeFoldersQueue } from './deleteProject';
import { projectRoutes } from './projectRoutes';
import { versionRoutes } from './versionRoutes';

export const projects: Capability = (services) => ({
  routes(router) {
    projectRoutes(router, services);
    versionRoutes(router, services);
  },

  workers: () =>
    services.jobs.work(removeFoldersQueue, async ({ folders }) => {
      for (const folder of folders) await services.storage.removeFolder(folder);
    }),
});
