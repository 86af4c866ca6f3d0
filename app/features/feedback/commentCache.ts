import type { InfiniteData } from '@tanstack/react-query';
import type { TeamComment } from '@core/review/comment.schema';
import { apiKey } from '@features/api/hooks';
import { queryClient } from '@features/api/queryClient';

export const commentsRoute = 'GET /versions/:id/comments';
export const commentsArgs = (versionId: string) =>
  ({ params: { id: versionId }, query: { include: 'earlier', limit: 1000 } }) as const;
export const commentsFilter = (versionId: string) => ({
  queryKey: apiKey(commentsRoute, commentsArgs(versionId)),
});

/** Shows one new or changed comment at once, however long the whole list takes to load again. */
export function putComment(
  versionId: string,
  id: string,
  change: (before?: TeamComment) => TeamComment | undefined,
) {
  queryClient.setQueriesData<InfiniteData<{ items: TeamComment[] }>>(commentsFilter(versionId), (list) => {
    const after = change(list?.pages.flatMap(({ items }) => items).find((item) => item.id === id));
    if (!list || !after) return undefined;
    const pages = list.pages.map((page, index) => ({
      ...page,
      items: [
        ...page.items.filter((item) => item.id !== id),
        ...(index === list.pages.length - 1 ? [after] : []),
      ],
    }));
    return { ...list, pages };
  });
}
