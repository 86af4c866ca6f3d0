import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../core/logger';
import { packagePath } from '../core/paths';

/** The pool, or a transaction. Inside a transaction use only that one: waiting for the pool there can deadlock. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(connectionString: string, log: Logger) {
  // Compiling a query takes longer than any of ours runs.
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 20_000,
    options: '-c jit=off',
  });
  // A connection that breaks between two queries would otherwise end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  const db: Database = drizzle(pool, { casing: 'snake_case' });
  return { db, close: () => pool.end() };
}

/** Runs `prepare` after the migrations, while other starting processes wait their turn. */
export async function migrateDatabase(connectionString: string, prepare: () => Promise<void>): Promise<void> {
  const client = new pg.Client(connectionString);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: packagePath('server/migrations') });
    await prepare();
  } finally {
    await client.end();
  }
}
