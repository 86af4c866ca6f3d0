import type { Capability } from '../capability';
import { defineQueue } from '../data/jobs';
import { assetRoutes } from './assetRoutes';
import { finishUploadQueue } from './chunks';
import { removeAbandonedAssets } from './cleanUp';
import { finishUpload } from './finishUpload';
import { makeProxy, proxyQueue } from './proxy';
import { startFolderRemoval } from './removeFolders';
import { uploadRoutes } from './uploadRoutes';
import { makeWaveform, waveformQueue } from './waveform';

const cleanUpQueue = defineQueue('remove-abandoned-assets');

/** Several at once, so that a short clip does not wait behind someone's long one. */
const sideBySide = { localConcurrency: 3 };

export const media: Capability = (services) => ({
  routes(router) {
    uploadRoutes(router, services);
    assetRoutes(router, services);
  },

  async workers() {
    const { jobs } = services;
    await jobs.work(
      finishUploadQueue,
      ({ assetId }, run) => finishUpload(services, assetId, run),
      sideBySide,
    );
    await jobs.work(proxyQueue, ({ assetId }, run) => makeProxy(services, assetId, run), sideBySide);
    await jobs.work(waveformQueue, ({ assetId }) => makeWaveform(services, assetId), sideBySide);
    await startFolderRemoval(services);
    await jobs.repeat(cleanUpQueue, '41 * * * *', () => removeAbandonedAssets(services));
    // A laptop may never be running at that minute.
    await removeAbandonedAssets(services);
  },
});
