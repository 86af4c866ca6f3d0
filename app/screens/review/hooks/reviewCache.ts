import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query';
import type { SocketMessage } from '@core/api/events';
import type { Comment } from '@core/review/comment.schema';
import { withThread } from '@core/review/threads';
import { queryClient } from '@features/api/queryClient';

// Every query of a link has a key that begins with 'review' and its token.
export const linkKey = (token: string) => ['review', token, 'link'];
export const commentsKey = (token: string, versionId: string) => ['review', token, 'comments', versionId];

/** Asks again for all that the page shows of a link, but for the queries under the keys in `current`. */
export async function refreshReview(token: string, current: QueryKey[] = []): Promise<void> {
  const filters = {
    queryKey: ['review', token],
    predicate: ({ queryKey }: Query) => !current.some((key) => partialMatchKey(queryKey, key)),
  };
  // A first load is waited for and not started over, though it may have been read before the change.
  const anyFirstLoad = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .some(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  if (anyFirstLoad) await queryClient.invalidateQueries(filters);
}

/** Changes one version's list in place. What else depends on comments, such as an approver's request, is asked again. */
export function changeComments(token: string, versionId: string, change: (list: Comment[]) => Comment[]) {
  const key = commentsKey(token, versionId);
  const state = queryClient.getQueryState(key);
  // A list that is on its way will replace this one, and one that failed to load may lack more than this change.
  const isCurrent = state?.status === 'success' && state.fetchStatus === 'idle';
  queryClient.setQueryData<Comment[]>(key, (list) => list && change(list));
  return refreshReview(token, isCurrent ? [linkKey(token), key] : [linkKey(token)]);
}

export const followReview = (token: string, message: SocketMessage): Promise<void> =>
  message.type === 'review.thread'
    ? changeComments(token, message.versionId, (list) => withThread(list, message.threadId, message.comments))
    : refreshReview(token);
