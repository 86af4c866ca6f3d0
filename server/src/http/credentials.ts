import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { prepared } from '../data/prepared';
import { sessions, users } from '../data/schema/accounts';
import { reviewers, shareLinks } from '../data/schema/review';

/** The one definition of a link that still opens. */
export const linkIsActive: SQL = sql`${and(
  isNull(shareLinks.revokedAt),
  or(isNull(shareLinks.expiresAt), gt(shareLinks.expiresAt, sql`now()`)),
)}`;

export const sessionIsLive: SQL = gt(sessions.expiresAt, sql`now()`);

const sessionByHash = prepared((db) =>
  db
    .select({ sessionId: sessions.id, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('hash')), sessionIsLive)),
);

export async function findSession(db: Database, token: string) {
  const [session] = await sessionByHash(db).execute({ hash: sha256(token) });
  return session;
}

const linkWithReviewers = prepared((db) =>
  db
    .select({ link: shareLinks, reviewer: reviewers })
    .from(shareLinks)
    .leftJoin(
      reviewers,
      and(
        eq(reviewers.linkId, shareLinks.id),
        sql`${reviewers.tokenHash} = any(${sql.placeholder('reviewerHashes')})`,
      ),
    )
    .where(and(eq(shareLinks.tokenHash, sql.placeholder('hash')), linkIsActive)),
);

/** `reviewerOf` knows those of `reviewerTokens` that are valid on this link. */
export async function findActiveLink(db: Database, token: string, reviewerTokens: string[] = []) {
  const rows = await linkWithReviewers(db).execute({
    hash: sha256(token),
    reviewerHashes: reviewerTokens.map(sha256),
  });
  const byHash = new Map(rows.flatMap(({ reviewer }) => (reviewer ? [[reviewer.tokenHash, reviewer]] : [])));
  const reviewerOf = (given: string | undefined) => (given ? byHash.get(sha256(given)) : undefined);
  return rows[0] && { link: rows[0].link, reviewerOf };
}
