import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { sessions, users } from '../data/schema/accounts';
import { reviewers, shareLinks } from '../data/schema/review';

/** The one definition of a link that still opens. */
export const linkIsActive: SQL = sql`${and(
  isNull(shareLinks.revokedAt),
  or(isNull(shareLinks.expiresAt), gt(shareLinks.expiresAt, sql`now()`)),
)}`;

export const sessionIsLive: SQL = gt(sessions.expiresAt, sql`now()`);

export async function findSession(db: Database, token: string) {
  const [session] = await db
    .select({ sessionId: sessions.id, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sha256(token)), sessionIsLive));
  return session;
}

export async function findActiveLink(db: Database, token: string) {
  const [link] = await db
    .select()
    .from(shareLinks)
    .where(and(eq(shareLinks.tokenHash, sha256(token)), linkIsActive));
  return link;
}

export async function findReviewer(db: Database, linkId: string, token: string) {
  const [reviewer] = await db
    .select()
    .from(reviewers)
    .where(and(eq(reviewers.tokenHash, sha256(token)), eq(reviewers.linkId, linkId)));
  return reviewer;
}
