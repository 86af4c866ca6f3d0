import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Comment } from '@core/review/comment.schema';
import { threadsOf } from '@core/review/threads';
import type { ApiError } from '@features/api/ApiError';
import { lightApi } from '@features/api/lightApi';
import type { Outgoing } from '@features/comments/useSending';
import { changeComments, commentsKey, refreshReview } from './reviewCache';
import type { LinkCall } from './useReviewLink';

async function allComments(
  call: LinkCall,
  versionId: string,
  signal: AbortSignal,
  cursor?: string,
): Promise<Comment[]> {
  const { items, nextCursor } = await lightApi('GET /review/:token/comments', {
    ...call,
    query: { versionId, cursor, limit: 1000 },
    signal,
  });
  return nextCursor ? [...items, ...(await allComments(call, versionId, signal, nextCursor))] : items;
}

/** The link's threads, placed on the version that is on screen. */
export function useReviewComments(call: LinkCall, versionId: string) {
  const query = useQuery<Comment[], ApiError>({
    queryKey: commentsKey(call.params.token, versionId),
    queryFn: ({ signal }) => allComments(call, versionId, signal),
  });
  const threads = useMemo(() => threadsOf(query.data ?? []), [query.data]);

  const changes = useMemo(() => {
    const refresh = () => refreshReview(call.params.token);
    const at = (commentId: string) => ({ ...call, params: { ...call.params, commentId } });
    return {
      async post(body: Outgoing) {
        const posted = await lightApi('POST /review/:token/comments', { ...call, body }).catch(
          (error: unknown) => {
            void refresh();
            throw error;
          },
        );
        // The socket may have brought it already, in a later state than this answer.
        void changeComments(call.params.token, posted.versionId, (list) =>
          list.some(({ id }) => id === posted.id) ? list : [...list, posted],
        );
        return posted;
      },
      saveText: (id: string, text: string) =>
        lightApi('PATCH /review/:token/comments/:commentId', { ...at(id), body: { text } }).then(refresh),
      delete: (id: string) => lightApi('DELETE /review/:token/comments/:commentId', at(id)).then(refresh),
    };
  }, [call]);

  return { query, threads, changes };
}
