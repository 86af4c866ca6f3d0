import type { Services } from '../services';
import { planLoader } from './plans';
import { trimCacheSoon } from './work/eviction';
import { PieceCache } from './work/pieceCache';
import { PieceSupply } from './work/pieces';
import { RightOfWay } from './work/rightOfWay';

const trimEveryMs = 1000;

/** What streams, exports and rendering ahead share within one process. */
export function createRenderer(services: Services) {
  const { db, log, stopping } = services;
  let trimTimer: NodeJS.Timeout | undefined;
  const cache = new PieceCache(services, () => {
    trimTimer ??= setTimeout(() => {
      trimTimer = undefined;
      if (stopping.aborted) return;
      trimCacheSoon(services, db).catch((error: unknown) =>
        log.warn({ err: error }, 'could not trim the cache'),
      );
    }, trimEveryMs).unref();
  });
  return {
    services,
    cache,
    planOf: planLoader(services),
    supply: new PieceSupply(services, cache),
    rightOfWay: new RightOfWay(),
  };
}

export type Renderer = ReturnType<typeof createRenderer>;
