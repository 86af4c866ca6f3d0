import { useTranslation } from 'react-i18next';
import { Badge } from '@components/Badge';
import { Banner } from '@components/Banner';
import { useProjectApproval } from './useProjectApproval';

const looks = {
  none: { tone: 'neutral' },
  superseded: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
  pending: { tone: 'warning', icon: 'time-outline' },
  changes_requested: { tone: 'danger', icon: 'arrow-undo' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
} as const;

interface Props {
  projectId: string;
  versionId: string;
}

/** For a row in a list. Nothing in a project that has never asked for approval. */
export function ApprovalBadge({
  projectId,
  versionId,
  number,
}: Props & { /** Names the version, where another one is on screen. */ number?: number }) {
  const { t } = useTranslation('approvals');
  const versions = useProjectApproval(projectId).data?.versions;
  if (!versions?.length) return null;
  const status = versions.find(({ id }) => id === versionId)?.status ?? 'none';
  const words = t(`badge.${status}`);
  return (
    <Badge label={number ? t('status.onVersion', { status: words, number }) : words} {...looks[status]} />
  );
}

/** Says whether a version is approved, and points to the newest one that is. */
export function ApprovalNotice({
  projectId,
  versionId,
  onOpenVersion,
  onOpenRecord,
}: Props & { onOpenVersion?: (versionId: string) => void; onOpenRecord?: () => void }) {
  const { t } = useTranslation('approvals');
  const versions = useProjectApproval(projectId).data?.versions;
  if (!versions) return null;
  const approved = versions.filter(({ status }) => status === 'approved');
  const own = approved.find(({ id }) => id === versionId);
  if (own)
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={t('notice.approved', { number: own.number })}
        action={onOpenRecord && { label: t('history.signOff'), onPress: onOpenRecord }}
      />
    );
  const [other] = approved;
  return (
    <Banner
      tone={versions.length > 0 ? 'warning' : 'neutral'}
      icon="information-circle-outline"
      message={other ? t('notice.other', { number: other.number }) : t('notice.notApproved')}
      action={
        other &&
        onOpenVersion && {
          label: t('notice.open', { number: other.number }),
          onPress: () => onOpenVersion(other.id),
        }
      }
    />
  );
}
