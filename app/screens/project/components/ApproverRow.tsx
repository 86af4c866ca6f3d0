import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionList } from '@components/ActionList';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import type { RoundApproverView, RoundStageView, RoundView } from '@core/approvals/round.schema';
import { themedStyles } from '@design/theme';
import { size, space } from '@design/tokens';
import { useApiMutation } from '@features/api/hooks';
import { useSession } from '@features/auth/session';
import { timeAgo } from '@utils/dates';
import { canBeNudged, useChasing } from '../hooks/useChasing';
import { ReplaceDialog } from './ReplaceDialog';

interface Props {
  projectId: string;
  round: RoundView;
  stage: RoundStageView;
  approver: RoundApproverView;
  isInPlan: boolean;
}

export function ApproverRow({ projectId, round, stage, approver, isInPlan }: Props) {
  const { t } = useTranslation('project');
  const styles = useStyles();
  const chasing = useChasing();
  const [dialog, setDialog] = useState<'actions' | 'replace'>();
  const revoking = useApiMutation('DELETE /projects/:id/approvers/:approverId');
  const withdrawing = useApiMutation('POST /versions/:id/decisions/withdraw');
  const { id: approverId, name, verdict, isAwaited, nudgedAt, url } = approver;
  const isMe = useSession(({ user }) => user?.id === approver.userId);

  const percent = Math.round(approver.watchedFraction * 100);
  function progress() {
    if (verdict) return t(`approver.${verdict.decision}`, { time: timeAgo(verdict.at) });
    if (stage.state === 'waiting') return approver.email ?? t('approver.noAddress');
    if (!isAwaited) return t('approver.noDecision');
    if (percent > 0) return t('approver.watched', { percent });
    if (approver.hasOpened) return t('approver.opened');
    return t(approver.email ? 'approver.notOpened' : 'approver.notMailed');
  }
  const status = [
    progress(),
    (verdict ?? !isAwaited) &&
      stage.state !== 'waiting' &&
      percent > 0 &&
      t('approver.alsoWatched', { percent }),
    isAwaited && nudgedAt && t('approver.nudged', { time: timeAgo(nudgedAt) }),
    !url && t('approver.revoked'),
  ]
    .filter(Boolean)
    .join(' · ');

  async function revoke() {
    const question = {
      title: t('approver.revokeTitle', { name }),
      message: t('approver.revokeHint'),
      confirmLabel: t('approver.revoke'),
    };
    if (await confirm({ ...question, destructive: true }))
      revoking.mutate({ params: { id: projectId, approverId } });
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text numberOfLines={1}>{isMe ? t('approver.you', { name }) : name}</Text>
          {!!status && (
            <Text
              variant="caption"
              color={verdict ? (verdict.decision === 'approve' ? 'success' : 'danger') : 'muted'}
            >
              {status}
            </Text>
          )}
        </View>
        {!!url && (
          <IconButton
            icon="link-outline"
            color="muted"
            label={t('approver.copyLink', { name })}
            onPress={() => chasing.copyLink(approver)}
          />
        )}
        {isInPlan && (
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={t('approver.actions', { name })}
            onPress={() => setDialog('actions')}
          />
        )}
      </View>
      {!!verdict?.note && (
        <Text selectable style={styles.note}>
          {verdict.note}
        </Text>
      )}
      <ActionList
        visible={dialog === 'actions'}
        title={name}
        message={approver.email ?? undefined}
        onClose={() => setDialog(undefined)}
        actions={[
          canBeNudged(approver) && {
            label: t('approver.nudge'),
            icon: 'notifications-outline',
            onPress: () => chasing.nudge(round.versionId, approverId),
          },
          isMe &&
            !!verdict &&
            stage.state === 'open' && {
              label: t('approver.withdraw'),
              icon: 'arrow-undo-outline',
              onPress: () => withdrawing.mutate({ params: { id: round.versionId }, body: { approverId } }),
            },
          { label: t('approver.replace'), icon: 'swap-horizontal', onPress: () => setDialog('replace') },
          { label: t('approver.revoke'), icon: 'person-remove-outline', destructive: true, onPress: revoke },
        ]}
      />
      {dialog === 'replace' && (
        <ReplaceDialog
          projectId={projectId}
          stage={stage}
          approver={approver}
          onClose={() => setDialog(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: space.xs },
  note: {
    marginBottom: space.xs,
    marginRight: space.md,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
}));
