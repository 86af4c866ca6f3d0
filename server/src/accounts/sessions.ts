import type { Language } from '@core/languages';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import { randomToken, sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import { sessions, users, type UserRow } from '../data/schema/accounts';
import type { Services } from '../services';

const sessionLifeMs = 365 * 24 * 3_600_000;
const triesPerNetworkAddress = { max: 200, windowMs: 10 * 60_000 };

export const presentUser = (user: UserRow) => ({ ...user, hasPassword: user.passwordHash !== null });

/** Each way of signing in has its own count. */
export async function limitSignIns({ db, settings }: Services, way: string, networkAddress: string) {
  if (!settings.standIn) await consumeRateLimit(db, `${way} from ${networkAddress}`, triesPerNetworkAddress);
}

/** Mail is written in the language of the last sign-in. */
export function startSession(db: Database, userId: string, language: Language) {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ language })
      .where(and(eq(users.id, userId), isNull(users.deleteRequestedAt)))
      .returning();
    if (!user) throw new HttpError(401, 'common:signed_out');
    const token = randomToken();
    const expiresAt = new Date(Date.now() + sessionLifeMs);
    await tx.insert(sessions).values({ userId, tokenHash: sha256(token), expiresAt });
    return { token, user: presentUser(user) };
  });
}

export async function endSessions({ events }: Services, tx: Database, userId: string, exceptId?: string) {
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), exceptId ? ne(sessions.id, exceptId) : undefined));
  await events.accountsChanged(tx, [userId]);
}
