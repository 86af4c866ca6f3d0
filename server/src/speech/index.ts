import type { Capability } from '../capability';
import { found } from '../core/errors';
import { consumeRateLimit } from '../data/rateLimit';
import { findAsset } from '../media/assetRecords';
import { presentAsset } from '../media/presentAsset';
import { speakWithEspeak } from './engines/espeak';
import { Kokoro } from './engines/kokoro';
import { speakWithOpenJtalk } from './engines/openJtalk';
import { requestSpeech, retrySpeech, speechQueues, speechStatus, withVoices } from './speechAssets';
import { synthesize } from './synthesize';
import { listVoices } from './voices';

const synthesesPerUser = { max: 300, windowMs: 10 * 60_000 };

export const speech: Capability = (services) => {
  const { jobs } = services;
  const kokoro = new Kokoro(services);
  const engines = { kokoro: kokoro.speak, espeak: speakWithEspeak, 'open-jtalk': speakWithOpenJtalk };

  return {
    routes(router) {
      router.handle('GET /voices', async ({ language }) => ({
        items: await listVoices(services, language),
        nextCursor: null,
      }));

      router.transact(
        'POST /projects/:id/speech',
        async ({ tx, user, projectId, body, viewer, language }) => {
          const item = found(await withVoices(tx, projectId, [body]));
          const { assetId, voice } = item;
          if (body.retry || !(await findAsset(tx, assetId)))
            await consumeRateLimit(tx, `speech ${user.id}`, synthesesPerUser);
          if (body.retry) await retrySpeech(services, tx, [item]);
          const asset = found([...(await requestSpeech(services, tx, projectId, [item])).values()]);
          const { playUrl, error, durationMs } = presentAsset(services, viewer, language, asset);
          return { voice, assetId, status: speechStatus(asset), durationMs, url: playUrl, error };
        },
      );
    },

    async workers() {
      await kokoro.start();
      await jobs.work(speechQueues.natural, ({ assetId }, run) =>
        synthesize(services, engines, assetId, run),
      );
      await jobs.work(
        speechQueues.system,
        ({ assetId }, run) => synthesize(services, engines, assetId, run),
        { localConcurrency: 2 },
      );
    },

    stop: async () => kokoro.stop(),
  };
};
