import { useTranslation } from 'react-i18next';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import type { Version } from '@core/api/projects.routes';
import type { Suggestion, SuggestionBoard } from '@core/api/suggestions.routes';
import { useApi, useApiMutation } from '@features/api/hooks';

export const useBoard = (projectId: string) =>
  useApi(
    'GET /projects/:id/suggestions',
    { params: { id: projectId } },
    // The socket announces each card; this covers a socket that is down.
    { refetchInterval: ({ state }) => (state.data?.run?.status === 'running' ? 3000 : false) },
  );

export const isReadyToApply = ({ status, target }: Suggestion): boolean =>
  status === 'approved' && target === 'same';

/** Warns of what will be overruled or passed over, and applies only if the editor goes on. */
export function useApply(projectId: string, board: SuggestionBoard, onApplied: (version: Version) => void) {
  const { t } = useTranslation('suggestions');
  const mutation = useApiMutation('POST /projects/:id/suggestions/apply', {
    onSuccess(version) {
      showToast(t('applied', { number: version.number }));
      onApplied(version);
    },
  });

  async function apply() {
    const warnings = board.items.flatMap(({ summary, overruledBy, status, target }) => {
      const winner = board.items.find(({ id }) => id === overruledBy);
      if (winner) return t('conflict.pair', { winner: winner.summary, overruled: summary });
      return status === 'approved' && target !== 'same' ? t('conflict.outdated', { summary }) : [];
    });
    const question = {
      title: t('conflict.title'),
      message: warnings.join('\n\n'),
      confirmLabel: t('conflict.confirm'),
    };
    if (warnings.length === 0 || (await confirm(question))) mutation.mutate({ params: { id: projectId } });
  }
  return { apply, busy: mutation.isPending };
}
