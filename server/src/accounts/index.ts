import { eq } from 'drizzle-orm';
import type { Capability } from '../capability';
import { sessions } from '../data/schema/accounts';
import { codeSignInRoutes } from './codeSignIn';

export const accounts: Capability = (services) => ({
  routes(router) {
    codeSignInRoutes(router, services);

    router.handle('GET /account', async ({ user }) => user);

    router.transact('POST /auth/sign-out', async ({ tx, sessionId, user }) => {
      await tx.delete(sessions).where(eq(sessions.id, sessionId));
      await services.events.accountsChanged(tx, [user.id]);
    });
  },
});
