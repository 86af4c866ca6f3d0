import type { Rendition } from '@core/render/renditions';
import { defineQueue } from '../../data/jobs';
import type { Subject } from '../plans';

interface Order {
  subject: Subject;
  /** The key that the orderer waits on, which the worker must arrive at too. */
  key: string;
}

export interface SegmentOrder extends Order {
  rendition: Rendition;
  index: number;
}

/** One order for a key waits at a time. Whoever waits for a piece orders it again long before the queue would retry. */
const ordered = { policy: 'short', retryLimit: 2, deleteAfterSeconds: 60 } as const;

/** Each kind has its own queue and workers, so that a player never queues behind an export. */
export const orderQueues = {
  playing: defineQueue<SegmentOrder>('render-playing', ordered),
  exporting: defineQueue<SegmentOrder & { exportId: string }>('render-exporting', ordered),
  sound: defineQueue<Order>('render-sound', ordered),
  still: defineQueue<Order & { frame: number; shortSide: number }>('render-still', ordered),
};
