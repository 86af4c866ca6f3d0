import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import type { TeamComment } from '@core/review/comment.schema';
import { api } from '@features/api/api';
import { ApiError } from '@features/api/ApiError';
import { apiKey } from '@features/api/hooks';
import { queryClient } from '@features/api/queryClient';
import { subjectOf } from '@features/api/querySubject';

export const commentsRoute = 'GET /versions/:id/comments';
export const commentsArgs = (versionId: string) =>
  ({ params: { id: versionId }, query: { include: 'earlier', limit: 1000 } }) as const;
export const commentsKey = (versionId: string) => [
  ...apiKey(commentsRoute, commentsArgs(versionId)),
  'pages',
];

type Change = (comments: TeamComment[], isLastPage: boolean) => TeamComment[];

export function changeList(list: QueryKey, change: Change): void {
  queryClient.setQueryData<InfiniteData<{ items: TeamComment[] }>>(
    list,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: change(page.items, index === data.pages.length - 1),
        })),
      },
  );
}

/** The others keep their places, so that their rows are not drawn again. `undefined` removes the comment. */
function putComment(list: QueryKey, id: string, comment: TeamComment | undefined): void {
  let unplaced = comment ? [comment] : [];
  const take = () => {
    const taken = unplaced;
    unplaced = [];
    return taken;
  };
  changeList(list, (comments, isLastPage) => [
    ...comments.flatMap((listed) => (listed.id === id ? take() : [listed])),
    ...(isLastPage ? take() : []),
  ]);
}

function orGone(error: unknown): undefined {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

/** The newest request for each comment in each list, since answers can overtake one another. */
const asking = new Map<string, Promise<unknown>>();

async function reloadIn(list: Query, id: string): Promise<void> {
  const { queryKey, queryHash } = list;
  const reloadAll = () => queryClient.invalidateQueries({ queryKey, exact: true });
  const { version } = subjectOf(list);
  if (!version || list.state.error) return reloadAll();

  const request = api('GET /comments/:id', { params: { id }, query: { versionId: version.id } }).catch(
    orGone,
  );
  asking.set(queryHash + id, request);
  const answer = await request.then(
    (comment) => ({ comment }),
    () => undefined,
  );
  if (asking.get(queryHash + id) !== request) return;
  asking.delete(queryHash + id);
  if (!answer) return reloadAll();
  if (answer.comment && answer.comment.versionNumber > version.number) return;
  putComment(queryKey, id, answer.comment);

  // A list that is on its way may have been read before the change, and will replace this one.
  if (list.state.fetchStatus !== 'fetching') return;
  await list.promise?.catch(() => undefined);
  await reloadIn(list, id);
}

/** Brings one new, changed or deleted comment into the project's open lists, without loading them again. */
export async function reloadComment(projectId: string, id: string): Promise<void> {
  const lists = queryClient.getQueryCache().findAll({ queryKey: [commentsRoute], type: 'active' });
  await Promise.all(
    lists
      .filter((list) => (subjectOf(list).projectId ?? projectId) === projectId)
      .map((list) => reloadIn(list, id)),
  );
}
