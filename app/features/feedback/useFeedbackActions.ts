import { useMemo } from 'react';
import { showToast } from '@components/toast';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { queryClient, refreshQueries } from '@features/api/queryClient';
import type { ListedComment } from '@features/comments/CommentWords';
import { commentsFilter, putComment } from './commentCache';

/** `hasUnsavedEdits`: what is ticked off now was done in the version that has yet to be saved. */
export function useFeedbackActions(versionId: string, hasUnsavedEdits: boolean) {
  return useMemo(
    () => ({
      saveText: (id: string, text: string) =>
        api('PATCH /comments/:id', { params: { id }, body: { text } }).then(refreshQueries),
      delete: (id: string) => api('DELETE /comments/:id', { params: { id } }).then(refreshQueries),
      async toggleResolved({ id, resolved }: ListedComment) {
        const show = (now: boolean) =>
          putComment(versionId, id, (before) => before && { ...before, resolved: now });
        await queryClient.cancelQueries(commentsFilter(versionId));
        show(!resolved);
        try {
          await api('PATCH /comments/:id', {
            params: { id },
            body: { resolved: !resolved, inNextVersion: hasUnsavedEdits },
          });
          void refreshQueries();
        } catch (error) {
          show(resolved);
          showToast(errorMessage(error), { tone: 'error' });
        }
      },
    }),
    [versionId, hasUnsavedEdits],
  );
}
