import { EventEmitter } from 'node:events';
import type { Rendition } from '@core/render/renditions';
import type { JobQueue } from '../../data/jobs';
import type { Services } from '../../services';
import type { RenderPlan } from '../plans';
import type { SoundPlan } from '../soundPlan';
import { refusalFor, type FailureCause } from './failures';
import { orderQueues } from './orders';
import { piecesTopic, type PieceCache } from './pieceCache';

/** Something in the cache, and the order that has it made. */
export interface Piece<Order extends { key: string } = { key: string }> {
  key: string;
  queue: JobQueue<Order>;
  order: Order;
  priority?: number;
}

export function segmentPiece(plan: RenderPlan, rendition: Rendition, index: number) {
  const key = plan.segmentKey(rendition, index);
  return { key, queue: orderQueues.playing, order: { subject: plan.subject, key, rendition, index } };
}

export const soundPiece = ({ subject }: RenderPlan, sound: SoundPlan, key: string) => ({
  key,
  queue: orderQueues.sound,
  order: { subject, key: sound.key },
});

export function stillPiece(plan: RenderPlan, frame: number, shortSide: number) {
  const key = plan.stillKey(frame, shortSide);
  // While someone scrubs, the place that they have reached matters more than those that they passed.
  const priority = Math.floor(Date.now() / 100) % 2 ** 30;
  return { key, queue: orderQueues.still, order: { subject: plan.subject, key, frame, shortSide }, priority };
}

/** A killed worker sends no signal, so its lapsed claim is found by looking. */
const lookAgainMs = 1000;
const mostFailures = 4;

/** Gets pieces from the cache, having a worker make those that are missing. Works in any process. */
export class PieceSupply {
  private readonly news = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly services: Services,
    private readonly cache: PieceCache,
  ) {
    services.signals.on(piecesTopic, ({ keys, failure }) =>
      keys.forEach((key) => this.news.emit(key, failure)),
    );
  }

  read(piece: Piece, signal: AbortSignal): Promise<Buffer> {
    return this.waitFor(piece, signal, () => this.cache.read(piece.key));
  }

  async ensure(piece: Piece, signal: AbortSignal): Promise<void> {
    await this.waitFor(piece, signal, async () => (await this.cache.sizesOf([piece.key])).get(piece.key));
  }

  async order({ queue, order, priority = 0 }: Piece): Promise<void> {
    await this.services.jobs.enqueue(this.services.db, queue, order, { singletonKey: order.key, priority });
  }

  private async waitFor<Found>(piece: Piece, signal: AbortSignal, look: () => Promise<Found | undefined>) {
    const failures: FailureCause[] = [];
    let wake = () => {};
    const onNews = (failure?: FailureCause) => {
      if (failure) failures.push(failure);
      wake();
    };
    const onAbort = () => wake();
    const keys = new Set([piece.key, piece.order.key]);
    for (const key of keys) this.news.on(key, onNews);
    signal.addEventListener('abort', onAbort);
    try {
      // A player's first order goes out even for a claimed piece, to take it over from rendering ahead.
      for (let insists = piece.queue === orderQueues.playing; ; insists = false) {
        signal.throwIfAborted();
        // Made before looking, so that news which arrives meanwhile is not missed.
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const found = await look();
        if (found !== undefined) return found;
        const failure = failures[mostFailures - 1];
        if (failure) throw refusalFor(failure);
        if (insists || !(await this.cache.isClaimed(piece.order.key))) await this.order(piece);
        const timer = setTimeout(wake, lookAgainMs);
        await woken;
        clearTimeout(timer);
      }
    } finally {
      for (const key of keys) this.news.off(key, onNews);
      signal.removeEventListener('abort', onAbort);
    }
  }
}
