import type { Capability } from '../capability';
import { projectRoutes } from './projectRoutes';
import { versionRoutes } from './versionRoutes';

export const projects: Capability = (services) => ({
  routes(router) {
    projectRoutes(router, services);
    versionRoutes(router, services);
  },
});
