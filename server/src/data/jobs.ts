import { sql } from 'drizzle-orm';
import {
  fromDrizzle,
  PgBoss,
  type JobResult,
  type JobWithMetadata,
  type Queue,
  type SendOptions,
  type WorkOptions,
} from 'pg-boss';
import { isAborted, isInterruption } from '../core/faults';
import type { Logger } from '../core/logger';
import type { Database } from './database';

export interface JobQueue<Data extends object> {
  name: string;
  options: Omit<Queue, 'name'>;
  /** How often a job is tried again after an error of its own. */
  ownRetryLimit: number;
  data?: Data;
}

export interface JobRun {
  id: string;
  signal: AbortSignal;
  /** Whether no retry follows if this attempt throws that error. */
  givesUpOn: (error: unknown) => boolean;
}

const definedQueues: JobQueue<object>[] = [];

/** Call at a module's top level. Jobs carry ids, reload their records, and are safe to run twice. */
export function defineQueue<Data extends object>(
  name: string,
  options: Omit<Queue, 'name'> = {},
): JobQueue<Data> {
  const defaults = {
    notify: true,
    // A kill or an outage says nothing about the job, so those are sat out for about an hour.
    retryLimit: 60,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: 60,
    expireInSeconds: 4 * 3600,
    // A job whose process was killed is handed out again once its heartbeat has been missing this long.
    heartbeatSeconds: 10,
    deleteAfterSeconds: 3600,
  };
  const queue = { name, options: { ...defaults, ...options }, ownRetryLimit: options.retryLimit ?? 5 };
  definedQueues.push(queue);
  return queue;
}

export class Jobs {
  readonly boss: PgBoss;

  constructor(
    connectionString: string,
    private readonly log: Logger,
  ) {
    this.boss = new PgBoss({
      connectionString,
      max: 6,
      useListenNotify: true,
      superviseIntervalSeconds: 5,
      monitorIntervalSeconds: 5,
    });
    this.boss.on('error', (error) => log.warn({ err: error }, 'the job queue hit an error'));
  }

  async start(): Promise<void> {
    await this.boss.start();
    const existing = new Set((await this.boss.getQueues()).map(({ name }) => name));
    for (const { name, options } of definedQueues) {
      const { retryLimit, retryDelayMax, retryBackoff } = options;
      if (existing.has(name)) await this.boss.updateQueue(name, { retryLimit, retryDelayMax, retryBackoff });
      else await this.boss.createQueue(name, options);
    }
  }

  /** Pass the transaction that causes the job, so that both happen or neither. */
  enqueue<Data extends object>(db: Database, queue: JobQueue<Data>, data: Data, options: SendOptions = {}) {
    return this.boss.send(queue.name, data, { ...options, db: fromDrizzle(db, sql) });
  }

  async work<Data extends object>(
    queue: JobQueue<Data>,
    handler: (data: Data, run: JobRun) => Promise<void>,
    { localConcurrency = 1, ...options }: WorkOptions = {},
  ): Promise<void> {
    // Notifications announce only new jobs; retries and delayed ones are found by polling.
    const polling = { pollingIntervalSeconds: 2, notifyPollingIntervalSeconds: 2 };
    const workOptions = { ...polling, ...options, includeMetadata: true, perJobResults: true } as const;

    const run = async ({
      id,
      data,
      signal,
      retryCount,
      retryLimit,
    }: JobWithMetadata<Data>): Promise<JobResult> => {
      const givesUpOn = (error: unknown) =>
        retryCount >= (signal.aborted || isInterruption(error) ? retryLimit : queue.ownRetryLimit);
      try {
        await handler(data, { id, signal, givesUpOn });
        return { id, status: 'completed' };
      } catch (error) {
        // Only to the log: the queue would store the whole error, credentials included.
        this.log[isAborted(error) ? 'debug' : 'warn'](
          { err: error, queue: queue.name, job: id },
          'a job failed',
        );
        return { id, status: givesUpOn(error) ? 'deadletter' : 'failed' };
      }
    };

    // Started one by one, because waking a worker takes its own id.
    for (let count = 0; count < localConcurrency; count++) {
      const workerId: string = await this.boss.work<Data, unknown, typeof workOptions>(
        queue.name,
        workOptions,
        async (jobs) => {
          // Otherwise the next waiting job would sit out a polling interval.
          setImmediate(() => this.boss.notifyWorker(workerId));
          return Promise.all(jobs.map(run));
        },
      );
    }
  }

  /** Runs `handler` on one of the workers at the times of a cron expression. */
  async repeat(queue: JobQueue<object>, cron: string, handler: () => Promise<void>): Promise<void> {
    await this.boss.schedule(queue.name, cron);
    await this.work(queue, handler, { notifyPollingIntervalSeconds: 30, pollingIntervalSeconds: 30 });
  }

  /** Jobs that are running or due now. */
  async pendingCount(db: Database): Promise<number> {
    const { rows } = await db.execute<{ count: number }>(sql`
      select count(*)::int from pgboss.job
      where name in ${definedQueues.map(({ name }) => name)} and (state = 'active' or (state < 'active' and start_after <= now()))`);
    return rows[0]?.count ?? 0;
  }

  stop(): Promise<void> {
    return this.boss.stop({ graceful: true, timeout: 2000 });
  }
}
