import { eq } from 'drizzle-orm';
import type { Capability } from '../capability';
import { found } from '../core/errors';
import { sessions, users } from '../data/schema/accounts';
import { comments } from '../data/schema/review';
import { announceCommentChange } from '../review/writeComments';
import { codeSignInRoutes } from './codeSignIn';
import { closeAccount, eraseAccount, eraseAccountQueue } from './deletion';
import { passkeyListRoutes } from './passkeyList';
import { passkeySignInRoutes } from './passkeySignIn';
import { passwordRoutes } from './passwords';
import { presentUser } from './sessions';

export const accounts: Capability = (services) => ({
  routes(router) {
    codeSignInRoutes(router, services);
    passwordRoutes(router, services);
    passkeySignInRoutes(router, services);
    passkeyListRoutes(router, services);

    router.handle('GET /account', async ({ user }) => presentUser(user));

    router.transact('PATCH /account', async ({ tx, user, body }) => {
      const { displayName = user.displayName, language = user.language } = body;
      const rows = await tx
        .update(users)
        .set({ displayName, language })
        .where(eq(users.id, user.id))
        .returning();
      if (displayName !== user.displayName) {
        const signed = await tx
          .update(comments)
          .set({ authorName: displayName })
          .where(eq(comments.authorUserId, user.id))
          .returning();
        await announceCommentChange(services, tx, signed);
      }
      await services.events.accountsChanged(tx, [user.id]);
      return presentUser(found(rows));
    });

    router.transact('DELETE /account', ({ tx, user }) => closeAccount(services, tx, user));

    router.transact('POST /auth/sign-out', async ({ tx, sessionId, user }) => {
      await tx.delete(sessions).where(eq(sessions.id, sessionId));
      await services.events.accountsChanged(tx, [user.id]);
    });
  },

  workers: () => services.jobs.work(eraseAccountQueue, ({ userId }) => eraseAccount(services, userId)),
});
