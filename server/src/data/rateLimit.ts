import { and, desc, eq, gt, is, sql } from 'drizzle-orm';
import { PgTransaction } from 'drizzle-orm/pg-core';
import { HttpError } from '../core/errors';
import { sha256 } from '../core/secrets';
import type { Database } from './database';
import { prepared } from './prepared';
import { rateLimitHits } from './schema/system';

export interface RateLimit {
  max: number;
  windowMs: number;
}

const blockingHit = prepared((db) =>
  db
    .select({ expiresAt: rateLimitHits.expiresAt })
    .from(rateLimitHits)
    .where(
      and(eq(rateLimitHits.key, sql.placeholder('key')), gt(rateLimitHits.expiresAt, sql.placeholder('now'))),
    )
    .orderBy(desc(rateLimitHits.expiresAt))
    .offset(sql.placeholder('allowed'))
    .limit(1),
);

const addHit = prepared((db) =>
  db.insert(rateLimitHits).values({ key: sql.placeholder('key'), expiresAt: sql.placeholder('expiresAt') }),
);

/**
 * Counts one use of `subject` in a sliding window, or throws a 429 whose words get `count`, the minutes to wait.
 * Inside a transaction, a rollback takes the use back; count guesses outside of one.
 */
export async function consumeRateLimit(
  db: Database,
  subject: string,
  { max, windowMs }: RateLimit,
  errorKey: HttpError['key'] = 'common:rate_limited',
): Promise<void> {
  const key = sha256(subject);
  const count = async (tx: Database) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
    const [blocking] = await blockingHit(tx).execute({
      key,
      now: new Date().toISOString(),
      allowed: max - 1,
    });
    if (blocking) {
      const retryAfterSeconds = Math.max(1, Math.ceil((blocking.expiresAt.getTime() - Date.now()) / 1000));
      throw new HttpError(429, errorKey, { count: Math.ceil(retryAfterSeconds / 60) }, { retryAfterSeconds });
    }
    await addHit(tx).execute({ key, expiresAt: new Date(Date.now() + windowMs) });
  };
  // A refusal has written nothing, so it needs no savepoint.
  await (is(db, PgTransaction) ? count(db) : db.transaction(count));
}

/** Forgets earlier uses, as after a right guess. */
export async function resetRateLimit(db: Database, subject: string): Promise<void> {
  await db.delete(rateLimitHits).where(eq(rateLimitHits.key, sha256(subject)));
}
