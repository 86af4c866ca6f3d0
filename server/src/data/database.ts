import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../core/logger';
import { packagePath } from '../core/paths';

/** The pool, or a transaction. Inside a transaction use only that one: waiting for the pool there can deadlock. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const naming = { casing: 'snake_case' } as const;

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
  const db: Database = drizzle(pool, naming);
  const connections = new WeakMap<pg.PoolClient, Database>();
  // Drizzle keeps a connection for ever if it breaks at BEGIN, so a database restart could drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzle(client, naming);
    connections.set(client, connection);
    return connection.transaction(work, config).finally(() => client.release());
  };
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
