import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from '../core/logger';
import type { Database } from './database';

export interface Topic<Payload> {
  name: string;
  payload?: Payload;
}

export const defineTopic = <Payload>(name: string): Topic<Payload> => ({ name });

/** Raised locally once listening resumes; signals sent meanwhile are lost. */
export const signalsResumed = defineTopic<undefined>('signals-resumed');

/** Messages of under 8 kB to every process, through LISTEN/NOTIFY. One sent in a transaction leaves when it commits. */
export class Signals {
  private readonly listeners = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private closed = false;

  constructor(
    private readonly connectionString: string,
    private readonly log: Logger,
  ) {}

  async send<Payload>(db: Database, topic: Topic<Payload>, payload: Payload): Promise<void> {
    await db.execute(sql`select pg_notify('signals', ${JSON.stringify([topic.name, payload])})`);
  }

  /** Returns the function that stops listening. */
  on<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): () => void {
    const guarded = async (payload: Payload) => {
      try {
        await listener(payload);
      } catch (error) {
        this.log.error({ err: error, topic: topic.name }, 'a signal listener failed');
      }
    };
    this.listeners.on(topic.name, guarded);
    return () => this.listeners.off(topic.name, guarded);
  }

  async listen(): Promise<void> {
    const client = new pg.Client({ connectionString: this.connectionString, keepAlive: true });
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '[]' }) =>
      this.listeners.emit(...(JSON.parse(payload) as [string, unknown])),
    );
    await client.connect();
    await client.query('listen signals');
    client.once('end', () => void this.resume());
    this.client = client;
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.client?.end();
  }

  private async resume(): Promise<void> {
    while (!this.closed) {
      try {
        await this.listen();
        this.listeners.emit(signalsResumed.name);
        return;
      } catch {
        await sleep(500);
      }
    }
  }
}
