import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import { consumeRateLimit, resetRateLimit } from '../data/rateLimit';
import { users } from '../data/schema/accounts';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { accountByCode } from './codeSignIn';
import { endSessions, limitSignIns, startSession } from './sessions';

const guessesPerAccount = { max: 10, windowMs: 15 * 60_000 };
const guessesAt = (email: string) => `password of ${email}`;

export function passwordRoutes(router: Router, services: Services): void {
  const { db } = services;

  async function isRight(email: string, passwordHash: string | null | undefined, guess: string) {
    await consumeRateLimit(db, guessesAt(email), guessesPerAccount);
    // Hashing anyway keeps the time of the answer from telling who has an account.
    const matches = passwordHash ? await verify(passwordHash, guess) : await hash(guess).then(() => false);
    if (matches) await resetRateLimit(db, guessesAt(email));
    return matches;
  }

  async function setPassword(userId: string, password: string, keptSessionId?: string): Promise<void> {
    const passwordHash = await hash(password);
    await db.transaction(async (tx) => {
      await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
      await endSessions(services, tx, userId, keptSessionId);
    });
  }

  router.handle('POST /auth/password', async ({ body: { email, password }, request, language }) => {
    await limitSignIns(services, 'password', request.ip);
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!(await isRight(email, user?.passwordHash, password)) || !user)
      throw new HttpError(401, 'accounts:wrong_password', {}, { field: 'password' });
    return startSession(db, user.id, language);
  });

  router.handle('POST /auth/password/reset', async ({ body, language }) => {
    const userId = await accountByCode(services, body);
    await setPassword(userId, body.password);
    await resetRateLimit(db, guessesAt(body.email));
    return startSession(db, userId, language);
  });

  router.handle('PUT /account/password', async ({ user, sessionId, body }) => {
    if (user.passwordHash && !(await isRight(user.email, user.passwordHash, body.currentPassword ?? '')))
      throw new HttpError(403, 'accounts:wrong_current_password', {}, { field: 'currentPassword' });
    await setPassword(user.id, body.password, sessionId);
  });
}
