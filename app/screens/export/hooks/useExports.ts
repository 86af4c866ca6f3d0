import { useEffect } from 'react';
import type { ExportJob } from '@core/api/render.routes';
import { useApiList, useApiMutation } from '@features/api/hooks';

/** The socket announces only changes of status. */
const progressEveryMs = 700;

export const isUnderWay = ({ status }: ExportJob): boolean => status === 'queued' || status === 'rendering';

/** A project's exports, newest first, and what can be done to them. They live on the server, so closing the app stops none. */
export function useExports(projectId: string) {
  const list = useApiList('GET /projects/:id/exports', { params: { id: projectId } });
  const { data, refetch } = list;
  const isWatching = !!data?.some(isUnderWay);

  useEffect(() => {
    if (!isWatching) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), progressEveryMs);
    return () => clearInterval(timer);
  }, [isWatching, refetch]);

  return {
    list,
    cancel: useApiMutation('POST /exports/:id/cancel'),
    retry: useApiMutation('POST /exports/:id/retry'),
  };
}

export type Exports = ReturnType<typeof useExports>;
