import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '@components/toast';
import { approvalLimits } from '@core/approvals/options';
import type { RoundApproverView } from '@core/approvals/round.schema';
import { useApiMutation } from '@features/api/hooks';

export const canBeNudged = ({ isAwaited, email, nudgedAt }: RoundApproverView): boolean =>
  isAwaited && !!email && (!nudgedAt || Date.now() - Date.parse(nudgedAt) > approvalLimits.nudgeGapMs);

/** The two ways to reach an approver. */
export function useChasing() {
  const { t } = useTranslation('project');
  const joinNames = (names: string[]) =>
    names.map((name) => t('next.name', { name })).join(t('next.separator'));
  const nudging = useApiMutation('POST /versions/:id/approval/nudge', {
    onSuccess: ({ names }) => showToast(t('approver.nudgeSent', { names: joinNames(names) })),
  });
  return {
    joinNames,
    isNudging: nudging.isPending,
    nudge: (versionId: string, approverId?: string) =>
      nudging.mutate({ params: { id: versionId }, body: { approverId } }),
    async copyLink({ name, url }: RoundApproverView) {
      if (url && (await setStringAsync(url))) showToast(t('approver.linkCopied', { name }));
    },
  };
}
