import { longestNewsList } from '@core/api/notifications.routes';
import { and, eq, gt, inArray, lt, or, sql } from 'drizzle-orm';
import type { Capability } from '../capability';
import { found } from '../core/errors';
import { defineQueue } from '../data/jobs';
import { sessions, users } from '../data/schema/accounts';
import { notifications as news, pushTokens } from '../data/schema/notifications';
import { inWords, selectNews, unseenBy } from './news';
import { mailUnseenNews, newsMailQueue } from './newsMail';
import { recordNews } from './recordNews';

const sweepQueue = defineQueue('sweep-news');

/** A phone is still told of what an open browser saw a moment sooner. */
const justHappened = (sessionId: string) =>
  gt(
    news.createdAt,
    sql`greatest(now() - interval '1 minute', (select created_at from ${sessions} where id = ${sessionId}))`,
  );

export const notifications: Capability = (services) => ({
  routes(router) {
    const { db, events } = services;

    router.handle('GET /notifications', async ({ user, sessionId, t }) => {
      const which = or(unseenBy(user.id), justHappened(sessionId));
      const rows = await selectNews(db, user.id, which).limit(longestNewsList);
      return { items: rows.map((row) => ({ ...row, text: inWords(t, row) })), nextCursor: null };
    });

    router.handle('POST /notifications/seen', async ({ user, body }) => {
      await db
        .update(news)
        .set({ seen: true })
        .where(and(eq(news.userId, user.id), inArray(news.id, body.ids)));
    });

    router.handle('GET /account/notification-settings', async ({ user }) => user.notificationSettings);

    router.transact('PATCH /account/notification-settings', async ({ tx, user, body }) => {
      const rows = await tx
        .update(users)
        .set({ notificationSettings: sql`${users.notificationSettings} || ${JSON.stringify(body)}::jsonb` })
        .where(eq(users.id, user.id))
        .returning();
      await events.accountsChanged(tx, [user.id]);
      return found(rows).notificationSettings;
    });

    router.handle('PUT /account/push-token', async ({ user, sessionId, body }) => {
      const row = { ...body, sessionId, userId: user.id, updatedAt: new Date() };
      await db.insert(pushTokens).values(row).onConflictDoUpdate({ target: pushTokens.sessionId, set: row });
    });
  },

  onEvent: (tx, event) => recordNews(services, tx, event),

  async workers() {
    await services.jobs.work(newsMailQueue, ({ userId }) => mailUnseenNews(services, userId));
    await services.jobs.repeat(sweepQueue, '43 * * * *', async () => {
      await services.db.delete(news).where(lt(news.createdAt, sql`now() - interval '7 days'`));
    });
  },
});
