import { sql } from 'drizzle-orm';
import {
  fromDrizzle,
  PgBoss,
  type JobWithMetadata,
  type Queue,
  type SendOptions,
  type WorkOptions,
} from 'pg-boss';
import type { Logger } from '../core/logger';
import type { Database } from './database';

export interface JobQueue<Data extends object> {
  name: string;
  options: Omit<Queue, 'name'>;
  data?: Data;
}

export interface JobRun {
  id: string;
  signal: AbortSignal;
  /** No retry follows if this attempt throws. */
  isLastAttempt: boolean;
}

const definedQueues: JobQueue<object>[] = [];

/** Call at a module's top level. Jobs carry ids, reload their records, and are safe to run twice. */
export function defineQueue<Data extends object>(
  name: string,
  options: Omit<Queue, 'name'> = {},
): JobQueue<Data> {
  const defaults = {
    notify: true,
    retryLimit: 5,
    retryDelay: 1,
    retryBackoff: true,
    expireInSeconds: 4 * 3600,
    // A job whose process was killed is handed out again once its heartbeat has been missing this long.
    heartbeatSeconds: 10,
    deleteAfterSeconds: 3600,
  };
  const queue = { name, options: { ...defaults, ...options } };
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
    for (const { name, options } of definedQueues)
      if (!existing.has(name)) await this.boss.createQueue(name, options);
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
    const workOptions = { ...polling, ...options, includeMetadata: true } as const;

    const run = ({ id, data, signal, retryCount, retryLimit }: JobWithMetadata<Data>) =>
      handler(data, { id, signal, isLastAttempt: retryCount >= retryLimit }).catch((error: unknown) => {
        this.log.warn({ err: error, queue: queue.name, job: id }, 'a job failed');
        // The queue would store the whole error, credentials included.
        throw new Error('failed; see the log');
      });

    // Started one by one, because waking a worker takes its own id.
    for (let count = 0; count < localConcurrency; count++) {
      const workerId: string = await this.boss.work<Data, unknown, typeof workOptions>(
        queue.name,
        workOptions,
        async (jobs) => {
          // Otherwise the next waiting job would sit out a polling interval.
          setImmediate(() => this.boss.notifyWorker(workerId));
          for (const job of jobs) await run(job);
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
