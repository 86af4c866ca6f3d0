import { useApi } from '@features/api/hooks';

/** The counts behind the next step. Undefined until both are known, so that the button does not change under a thumb. */
export function useOpenWork(projectId: string) {
  const params = { id: projectId };
  const counts = useApi('GET /projects/:id/open-work', { params }).data;
  const suggestions = useApi('GET /projects/:id/suggestions', { params });
  if (!counts || suggestions.isPending) return undefined;
  const waiting = (suggestions.data?.items ?? []).filter(({ status }) => status !== 'rejected');
  return {
    ...counts,
    waitingSuggestions: waiting.length,
    approvedSuggestions: waiting.filter(({ status, target }) => status === 'approved' && target === 'same')
      .length,
  };
}

export type OpenWork = NonNullable<ReturnType<typeof useOpenWork>>;
