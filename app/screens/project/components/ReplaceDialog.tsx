import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { blankApprover } from '@core/approvals/planDraft';
import type { RoundApproverView, RoundStageView } from '@core/approvals/round.schema';
import { useApiMutation } from '@features/api/hooks';
import { ApproverFields } from '@features/approvals/ApproverFields';
import { planErrors } from '@features/approvals/planErrors';
import { TeamPicker } from '@features/approvals/TeamPicker';

interface Props {
  projectId: string;
  stage: RoundStageView;
  approver: RoundApproverView;
  onClose: () => void;
}

export function ReplaceDialog({ projectId, stage, approver: { id: approverId, name }, onClose }: Props) {
  const { t } = useTranslation('project');
  const [successor, setSuccessor] = useState(blankApprover);
  const [wasTried, setTried] = useState(false);
  const replacing = useApiMutation('POST /projects/:id/approvers/:approverId/replace', {
    silent: true,
    onSuccess: onClose,
  });
  const errors = planErrors([{ ...stage, approvers: [successor] }]);

  function submit() {
    setTried(true);
    if (errors.size === 0 && !replacing.isPending)
      replacing.mutate({ params: { id: projectId, approverId }, body: successor });
  }

  return (
    <Dialog
      visible
      keepOpen
      title={t('approver.replaceTitle', { name })}
      message={t('approver.replaceHint', { name })}
      onClose={onClose}
      cancellable
      buttons={[
        <Button key="replace" label={t('approver.replace')} busy={replacing.isPending} onPress={submit} />,
      ]}
    >
      {replacing.error && <Banner tone="danger" message={replacing.error.message} />}
      <ApproverFields
        autoFocus
        approver={successor}
        needsEmail={stage.requiresCode}
        errorOf={(field) => (wasTried ? errors.get(`stages.0.approvers.0.${field}`) : undefined)}
        onChange={setSuccessor}
        onSubmit={submit}
      />
      <TeamPicker projectId={projectId} taken={[...stage.approvers, successor]} onPick={setSuccessor} />
    </Dialog>
  );
}
