import { and, eq, inArray, max } from 'drizzle-orm';
import { translator, type Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { users } from '../data/schema/accounts';
import { notifications } from '../data/schema/notifications';
import { enqueueMail } from '../mail/mail';
import type { Services } from '../services';
import { inWords, selectNews, unseenBy, type NewsRow } from './news';

export const newsMailQueue = defineQueue<{ userId: string }>('news-mail');

const unseenForMs = 60_000;
/** A long review gives a few mails, and not one each minute. */
const restMs = 5 * 60_000;
const linesPerProject = 20;

export async function mailNewsSoon({ jobs }: Services, tx: Database, userId: string, inMs = unseenForMs) {
  await jobs.enqueue(tx, newsMailQueue, { userId }, { startAfter: Math.ceil(inMs / 1000) });
}

function compose(t: Translate, publicUrl: string, newest: NewsRow, news: NewsRow[]) {
  const titles = new Map(news.map(({ projectId, projectTitle }) => [projectId, projectTitle]));
  const sections = [...titles].map(([projectId, title]) => {
    const items = news.filter((item) => item.projectId === projectId).toReversed();
    const lines = items.slice(-linesPerProject).map((item) => `- ${inWords(t, item)}`);
    const count = items.length - lines.length;
    const page = items.every(({ commentId }) => commentId) ? '/feedback' : '';
    const earlier = count > 0 ? [t('notifications:mail.earlier', { count })] : [];
    return [title, ...earlier, ...lines, `${publicUrl}/app/projects/${projectId}${page}`].join('\n');
  });
  return {
    subject: t(`notifications:mail.${titles.size > 1 ? 'several' : 'subject'}`, {
      count: news.length,
      title: newest.projectTitle,
    }),
    text: [...sections, t('notifications:mail.why', { url: `${publicUrl}/app/account` })].join('\n\n'),
  };
}

/** Once anything has been unseen for a minute, one mail tells of all that is unseen. */
export function mailUnseenNews(services: Services, userId: string): Promise<void> {
  return services.db.transaction(async (tx) => {
    // Two jobs for one reader take turns.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user?.notificationSettings.mail) return;
    const news = await selectNews(tx, userId, and(eq(notifications.awaitsMail, true), unseenBy(userId)));
    const [newest, oldest] = [news.at(0), news.at(-1)];
    if (!newest || !oldest) return;

    const [last] = await tx
      .select({ mailedAt: max(notifications.mailedAt) })
      .from(notifications)
      .where(eq(notifications.userId, userId));
    const dueAt = Math.max(
      oldest.createdAt.getTime() + unseenForMs,
      (last?.mailedAt?.getTime() ?? 0) + restMs,
    );
    if (dueAt > Date.now()) return mailNewsSoon(services, tx, userId, dueAt - Date.now());

    const ids = news.map(({ id }) => id);
    await tx
      .update(notifications)
      .set({ awaitsMail: false, mailedAt: new Date() })
      .where(inArray(notifications.id, ids));
    const mail = compose(translator(user.language), services.publicUrl, newest, news);
    await enqueueMail(services, tx, { to: user.email, ...mail });
  });
}
