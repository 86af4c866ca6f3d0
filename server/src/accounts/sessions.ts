import { randomToken, sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { sessions, type UserRow } from '../data/schema/accounts';

const sessionLifeMs = 365 * 24 * 3_600_000;

export async function startSession(db: Database, user: UserRow) {
  const token = randomToken();
  await db
    .insert(sessions)
    .values({ userId: user.id, tokenHash: sha256(token), expiresAt: new Date(Date.now() + sessionLifeMs) });
  return { token, user };
}
