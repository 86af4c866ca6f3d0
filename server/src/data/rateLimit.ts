import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import { sha256 } from '../core/secrets';
import type { Database } from './database';
import { rateLimitHits } from './schema/system';

export interface RateLimit {
  max: number;
  windowMs: number;
}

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
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
    const [blocking] = await tx
      .select({ expiresAt: rateLimitHits.expiresAt })
      .from(rateLimitHits)
      .where(and(eq(rateLimitHits.key, key), gt(rateLimitHits.expiresAt, new Date())))
      .orderBy(desc(rateLimitHits.expiresAt))
      .offset(max - 1)
      .limit(1);
    if (blocking) {
      const retryAfterSeconds = Math.max(1, Math.ceil((blocking.expiresAt.getTime() - Date.now()) / 1000));
      throw new HttpError(429, errorKey, { count: Math.ceil(retryAfterSeconds / 60) }, { retryAfterSeconds });
    }
    await tx.insert(rateLimitHits).values({ key, expiresAt: new Date(Date.now() + windowMs) });
  });
}

/** Forgets earlier uses, as after a right guess. */
export async function resetRateLimit(db: Database, subject: string): Promise<void> {
  await db.delete(rateLimitHits).where(eq(rateLimitHits.key, sha256(subject)));
}
