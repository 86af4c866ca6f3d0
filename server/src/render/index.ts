import type { Capability } from '../capability';
import { exportRoutes } from './exports/exportRoutes';
import { startExportWorker } from './exports/runExport';
import { previewRoutes } from './previewRoutes';
import { renderAheadOn, startRenderingAhead } from './renderAhead';
import { createRenderer } from './renderer';
import { streamRoutes } from './stream/streamRoutes';
import { startEviction } from './work/eviction';
import { startOrderWorkers } from './work/workers';

export const render: Capability = (services) => {
  const renderer = createRenderer(services);
  return {
    routes(router) {
      streamRoutes(router, renderer);
      exportRoutes(router, services);
      previewRoutes(router, services);
    },
    async workers() {
      await startOrderWorkers(renderer);
      await startExportWorker(renderer);
      await startRenderingAhead(renderer);
      await startEviction(services);
    },
    onEvent: (tx, event) => renderAheadOn(services, tx, event),
  };
};
