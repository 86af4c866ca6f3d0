import { useMemo } from 'react';
import { showToast } from '@components/toast';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import type { ListedComment } from '@features/comments/CommentWords';
import { changeList, commentsKey, reloadComment } from './commentCache';

/** `hasUnsavedEdits`: what is ticked off now was done in the version that has yet to be saved. */
export function useFeedbackActions(projectId: string, versionId: string, hasUnsavedEdits: boolean) {
  return useMemo(() => {
    const reload = (id: string) => () => reloadComment(projectId, id);
    return {
      saveText: (id: string, text: string) =>
        api('PATCH /comments/:id', { params: { id }, body: { text } }).then(reload(id)),
      delete: (id: string) => api('DELETE /comments/:id', { params: { id } }).then(reload(id)),
      async toggleResolved({ id, resolved }: ListedComment) {
        const show = (now: boolean) =>
          changeList(commentsKey(versionId), (comments) =>
            comments.map((comment) => (comment.id === id ? { ...comment, resolved: now } : comment)),
          );
        show(!resolved);
        try {
          await api('PATCH /comments/:id', {
            params: { id },
            body: { resolved: !resolved, inNextVersion: hasUnsavedEdits },
          }).then(reload(id));
        } catch (error) {
          show(resolved);
          showToast(errorMessage(error), { tone: 'error' });
        }
      },
    };
  }, [projectId, versionId, hasUnsavedEdits]);
}
