import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { TextField } from '@components/TextField';
import type { RoundStageView, RoundView } from '@core/approvals/round.schema';
import { limits } from '@core/limits';
import { useApiMutation } from '@features/api/hooks';

export function SkipDialog({
  round,
  stage,
  onClose,
}: {
  round: RoundView;
  stage: RoundStageView;
  onClose: () => void;
}) {
  const { t } = useTranslation('project');
  const [reason, setReason] = useState('');
  const skipping = useApiMutation('POST /versions/:id/approval/skip', { silent: true, onSuccess: onClose });
  const isLast = stage.id === round.stages.at(-1)?.id;
  return (
    <Dialog
      visible
      keepOpen
      title={t('skip.action', { stage: stage.name })}
      message={t(isLast ? 'skip.hintLast' : 'skip.hint', { number: round.versionNumber })}
      onClose={onClose}
      cancellable
      buttons={[
        <Button
          key="skip"
          label={t('skip.confirm')}
          disabled={!reason.trim()}
          busy={skipping.isPending}
          onPress={() =>
            skipping.mutate({ params: { id: round.versionId }, body: { stageId: stage.id, reason } })
          }
        />,
      ]}
    >
      <TextField
        autoFocus
        multiline
        label={t('skip.reason')}
        maxLength={limits.noteLength}
        value={reason}
        error={skipping.error?.message}
        onChangeText={setReason}
      />
    </Dialog>
  );
}
