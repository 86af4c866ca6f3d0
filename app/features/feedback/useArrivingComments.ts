import { useEffect } from 'react';
import { api } from '@features/api/api';
import { onProjectEvent } from '@features/realtime/projectEvents';
import { putComment } from './commentCache';

/** Fetches each new comment by itself. Should that fail, the refresh that follows every event brings it. */
export function useArrivingComments(projectId: string, versionId: string, versionNumber: number): void {
  useEffect(
    () =>
      onProjectEvent((event) => {
        const { type, itemId: id } = event;
        if (type !== 'comment.created' || event.projectId !== projectId || !id) return;
        if ((event.versionNumber ?? 0) > versionNumber) return;
        api('GET /comments/:id', { params: { id }, query: { versionId } }).then(
          (comment) => putComment(versionId, id, (before) => (before ? undefined : comment)),
          () => undefined,
        );
      }),
    [projectId, versionId, versionNumber],
  );
}
