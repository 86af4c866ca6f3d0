import { availableParallelism } from 'node:os';
import { and, eq } from 'drizzle-orm';
import type { JobQueue } from '../../data/jobs';
import { exportJobs } from '../../data/schema/render';
import { whileExportRuns } from '../exports/exportRuns';
import type { RenderPlan, Subject } from '../plans';
import type { Renderer } from '../renderer';
import { planSound } from '../soundPlan';
import { causeOf, isRefusal } from './failures';
import { makeSegments, makeSound, makeStill } from './makePieces';
import { orderQueues, type SegmentOrder } from './orders';
import { piecesTopic } from './pieceCache';

const cores = availableParallelism();
/** One encoder keeps about three cores busy. A second fills the gaps where the first starts and ends. */
export const encoderCount = Math.max(2, Math.ceil(cores / 3));

function assertSameKey(ordered: string, own: string): void {
  if (ordered !== own)
    throw new Error('Every process must run the same release and the same build of ffmpeg');
}

export async function startOrderWorkers(renderer: Renderer): Promise<void> {
  const { services, rightOfWay } = renderer;
  const { db, jobs, signals, stopping } = services;

  const work = <Order extends { subject: Subject; key: string }>(
    queue: JobQueue<Order>,
    localConcurrency: number,
    make: (plan: RenderPlan, order: Order) => Promise<void>,
  ) =>
    jobs.work(
      queue,
      async (order) => {
        try {
          await make(await renderer.planOf(order.subject), order);
        } catch (error) {
          // Whoever waits meets the same refusal for themselves.
          if (stopping.aborted || isRefusal(error)) return;
          await signals.send(db, piecesTopic, { keys: [order.key], failure: causeOf(error) });
          throw error;
        }
      },
      { localConcurrency },
    );

  const segments = (plan: RenderPlan, order: SegmentOrder, signal: AbortSignal, urgent: boolean) => {
    assertSameKey(order.key, plan.segmentKey(order.rendition, order.index));
    return rightOfWay.take(() => makeSegments(renderer, plan, order, { signal, urgent }));
  };

  await work(orderQueues.playing, encoderCount * 2, (plan, order) => segments(plan, order, stopping, true));
  await work(orderQueues.exporting, encoderCount, (plan, order) =>
    whileExportRuns(services, order.exportId, async (signal) => {
      const running = and(eq(exportJobs.id, order.exportId), eq(exportJobs.status, 'rendering'));
      if (await db.$count(exportJobs, running)) await segments(plan, order, signal, false);
    }),
  );
  await work(orderQueues.sound, Math.max(4, cores), async (plan, { key }) => {
    const sound = await planSound(services, plan, stopping);
    assertSameKey(key, sound.key);
    await makeSound(renderer, plan, sound, { signal: stopping, urgent: true });
  });
  await work(orderQueues.still, encoderCount, (plan, order) => {
    assertSameKey(order.key, plan.stillKey(order.frame, order.shortSide));
    return makeStill(renderer, plan, order, { signal: stopping, urgent: true });
  });
}
