import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showToast } from '@components/toast';
import type { TeamComment } from '@core/review/comment.schema';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { queryClient, refreshQueries } from '@features/api/queryClient';
import type { ListedComment } from '@features/comments/CommentWords';
import { commentsRoute } from './useComments';

const lists = { queryKey: [commentsRoute] };

function showResolved(id: string, resolved: boolean) {
  queryClient.setQueriesData<InfiniteData<{ items: TeamComment[] }>>(
    lists,
    (list) =>
      list?.pages && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === id ? { ...item, resolved } : item)),
        })),
      },
  );
}

/** `hasUnsavedEdits`: what is ticked off now was done in the version that has yet to be saved. */
export function useFeedbackActions(hasUnsavedEdits: boolean) {
  return useMemo(
    () => ({
      saveText: (id: string, text: string) =>
        api('PATCH /comments/:id', { params: { id }, body: { text } }).then(refreshQueries),
      delete: (id: string) => api('DELETE /comments/:id', { params: { id } }).then(refreshQueries),
      async toggleResolved({ id, resolved }: ListedComment) {
        await queryClient.cancelQueries(lists);
        showResolved(id, !resolved);
        try {
          await api('PATCH /comments/:id', {
            params: { id },
            body: { resolved: !resolved, inNextVersion: hasUnsavedEdits },
          });
          void refreshQueries();
        } catch (error) {
          showResolved(id, resolved);
          showToast(errorMessage(error), { tone: 'error' });
        }
      },
    }),
    [hasUnsavedEdits],
  );
}
