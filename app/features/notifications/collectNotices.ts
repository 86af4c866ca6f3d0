import type { NewsItem } from '@core/api/notifications.routes';
import { readStored, writeStored } from '@data/deviceStorage';
import { api } from '@features/api/api';
import { i18n } from '@i18n/i18n';
import type { Notice } from './notice.types';

// Each browser tab keeps its own list. The stored one is for a reload, and for background polls.
const toldByUser = new Map<string, string[]>();
export const toldPrefix = 'told:';

/** `items` is one project's news, newest first. */
function noticeOf(newest: NewsItem, items: NewsItem[]): Notice {
  const { projectId, projectTitle: title, text } = newest;
  const count = items.length - 1;
  const allComments = items.every(({ commentId }) => commentId);
  return {
    projectId,
    title,
    body: count > 0 ? i18n.t('notifications:andMore', { text, count }) : text,
    commentId: (allComments && items.at(-1)?.commentId) || undefined,
    ids: items.map(({ id }) => id),
  };
}

/** One notice for each project with news that this device has not told of. */
export async function collectNotices(userId: string): Promise<Notice[]> {
  const { items } = await api('GET /notifications');
  const stored = await readStored<string[]>(toldPrefix + userId);
  const told = new Set(toldByUser.get(userId) ?? stored);
  const ids = items.map(({ id }) => id);
  toldByUser.set(userId, ids);
  await writeStored(toldPrefix + userId, ids);

  const newest = new Map<string, NewsItem>();
  for (const item of items)
    if (!told.has(item.id) && !newest.has(item.projectId)) newest.set(item.projectId, item);
  const open = items.filter(({ id, seen }) => !seen || !told.has(id));
  return [...newest.values()].map((item) =>
    noticeOf(
      item,
      open.filter(({ projectId }) => projectId === item.projectId),
    ),
  );
}
