import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { showToast } from '@components/toast';
import { useApiMutation } from '@features/api/hooks';
import { useProjectApproval } from '@features/approvals/useProjectApproval';
import { SendVersionOffer } from './SendVersionOffer';

interface Props {
  projectId: string;
  versionId: string;
  versionNumber: number;
}

/** What to do with a version that was just made. Where approvers have seen an earlier one, they come before the links. */
export function NewVersionOffer(version: Props) {
  const { projectId, versionId, versionNumber: number } = version;
  const { t } = useTranslation('approvals');
  const { data, isLoading } = useProjectApproval(projectId);
  const [dismissedId, setDismissedId] = useState<string>();
  const starting = useApiMutation('POST /versions/:id/approval', {
    onSuccess: () => showToast(t('request.sent', { number })),
  });
  const round = data?.round;
  if (isLoading) return null;
  if (!round || round.status === 'cancelled' || round.versionNumber >= number || dismissedId === versionId)
    return <SendVersionOffer strip {...version} />;

  const start = () => starting.isPending || starting.mutate({ params: { id: versionId } });
  return (
    <Banner
      strip
      message={t('request.approversBehind', { number: round.versionNumber })}
      action={{ label: t('request.sendNext'), onPress: start }}
      onClose={() => setDismissedId(versionId)}
    />
  );
}
