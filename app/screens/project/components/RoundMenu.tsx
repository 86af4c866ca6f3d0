import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import type { Project } from '@core/api/projects.routes';
import type { RoundView } from '@core/approvals/round.schema';
import { useApiMutation } from '@features/api/hooks';
import { useAppNavigation } from '@features/routing/routes';
import { SkipDialog } from './SkipDialog';

export function RoundMenu({ project, round }: { project: Project; round: RoundView }) {
  const { t } = useTranslation(['project', 'approvals']);
  const navigation = useAppNavigation();
  const [isOpen, setOpen] = useState(false);
  const [skippingId, setSkippingId] = useState<string>();
  const cancelling = useApiMutation('POST /versions/:id/approval/cancel');
  const stage = round.stages.find(({ state }) => state === 'open');
  const params = { projectId: project.id };
  const hasEnded = round.status === 'changes_requested' || round.status === 'cancelled';

  async function cancel() {
    const isSure = await confirm({
      title: t('approval.cancelTitle', { number: round.versionNumber }),
      message: t('approval.cancelHint'),
      confirmLabel: t('approval.cancelConfirm'),
      cancelLabel: t('approval.keep'),
      destructive: true,
    });
    if (isSure) cancelling.mutate({ params: { id: round.versionId } });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('approval.menu')} onPress={() => setOpen(true)} />
      <ActionList
        visible={isOpen}
        title={t('approval.title')}
        onClose={() => setOpen(false)}
        actions={[
          {
            label: t(hasEnded ? 'approval.askAgain' : 'approval.editPlan'),
            icon: 'list-outline',
            onPress: () => navigation.navigate('ApprovalRequest', params),
          },
          {
            label: t('approvals:history.signOff'),
            icon: 'ribbon-outline',
            onPress: () => navigation.navigate('ApprovalHistory', params),
          },
          stage &&
            project.role === 'owner' && {
              label: t('skip.action', { stage: stage.name }),
              icon: 'play-skip-forward-outline',
              onPress: () => setSkippingId(stage.id),
            },
          stage && {
            label: t('approval.cancel'),
            icon: 'close-circle-outline',
            destructive: true,
            onPress: cancel,
          },
        ]}
      />
      {stage && stage.id === skippingId && (
        <SkipDialog key={round.id} round={round} stage={stage} onClose={() => setSkippingId(undefined)} />
      )}
    </>
  );
}
