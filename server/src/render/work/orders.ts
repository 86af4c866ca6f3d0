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

/** An order is never retried: whoever still waits for its piece orders it again. One order for a key waits at a time. */
const once = { policy: 'short', retryLimit: 0, deleteAfterSeconds: 60 } as const;

/** Each kind has its own queue and workers, so that a player never queues behind an export. */
export const orderQueues = {
  playing: defineQueue<SegmentOrder>('render-playing', once),
  exporting: defineQueue<SegmentOrder & { exportId: string }>('render-exporting', once),
  sound: defineQueue<Order>('render-sound', once),
  still: defineQueue<Order & { frame: number; shortSide: number }>('render-still', once),
};
