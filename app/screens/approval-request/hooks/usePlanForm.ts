import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import type { ProjectApproval } from '@core/api/approvals.routes';
import type { Project } from '@core/api/projects.routes';
import {
  blankStage,
  draftOfStage,
  stageTooLate,
  withoutBlankRows,
  type DraftStage,
} from '@core/approvals/planDraft';
import { useApiMutation } from '@features/api/hooks';
import { isOverdue } from '@features/approvals/formatDue';
import { planErrors } from '@features/approvals/planErrors';
import { deviceTimeZone } from '@features/approvals/timeZone';
import { useAppNavigation } from '@features/routing/routes';

interface Draft {
  stages: DraftStage[];
  allowDownload: boolean;
}

function draftOf({ plan, round }: ProjectApproval, firstStageName: string): Draft {
  // A date that has passed belongs to the open round, if to any.
  const stillDue = (dueAt: string | null) =>
    dueAt && isOverdue(dueAt) && round?.status !== 'pending' ? null : dueAt;
  const stages = plan.stages.map((stage) => draftOfStage({ ...stage, dueAt: stillDue(stage.dueAt) }));
  return {
    allowDownload: plan.allowDownload,
    stages: stages.length > 0 ? stages : [blankStage(firstStageName)],
  };
}

export function usePlanForm(project: Project, approval: ProjectApproval, onLeave: () => void) {
  const { t } = useTranslation('approvals');
  const navigation = useAppNavigation();
  const [initial] = useState(() => draftOf(approval, t('request.client')));
  const [draft, setDraft] = useState(initial);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDone, setDone] = useState(false);

  usePreventRemove(!isDone && JSON.stringify(draft) !== JSON.stringify(initial), async ({ data }) => {
    const words = {
      title: t('request.discardTitle'),
      confirmLabel: t('request.discard'),
      cancelLabel: t('request.keepEditing'),
    };
    if (await confirm({ ...words, destructive: true })) navigation.dispatch(data.action);
  });
  // Leaves only after the guard above has been lifted.
  useEffect(() => {
    if (isDone) onLeave();
  }, [isDone, onLeave]);

  const saving = useApiMutation('PUT /projects/:id/approval-plan');
  const starting = useApiMutation('POST /versions/:id/approval');
  const cancelling = useApiMutation('POST /versions/:id/approval/cancel');
  const busy = saving.isPending || starting.isPending || cancelling.isPending;

  function save(stages: DraftStage[], requested?: { id: string; number: number }) {
    function finish() {
      showToast(requested ? t('request.sent', { number: requested.number }) : t('request.saved'));
      setDone(true);
    }
    saving.mutate(
      { params: { id: project.id }, body: { ...draft, stages, timeZone: deviceTimeZone() } },
      {
        onSuccess: () =>
          requested ? starting.mutate({ params: { id: requested.id } }, { onSuccess: finish }) : finish(),
      },
    );
  }

  async function submit(then: 'request' | 'leave') {
    if (busy) return;
    const stages = withoutBlankRows(draft.stages);
    const isValid = planErrors(stages).size === 0;
    setDraft({ ...draft, stages });
    setShowsErrors(!isValid);
    if (!isValid) return;
    if (then === 'request')
      return save(stages, { id: project.currentVersionId, number: project.currentVersionNumber });

    const { round } = approval;
    const late = round?.status === 'pending' && stageTooLate(stages, round.stages);
    if (!late) return save(stages);
    const { versionId: id, versionNumber: number } = round;
    const question = {
      title: t('request.restartTitle'),
      message: t('request.restartHint', { stage: late.name, number }),
      confirmLabel: t('request.restart'),
    };
    if (await confirm(question))
      cancelling.mutate({ params: { id } }, { onSuccess: () => save(stages, { id, number }) });
  }

  return {
    ...draft,
    errors: showsErrors ? planErrors(draft.stages) : new Map<string, string>(),
    busy,
    setStages: (stages: DraftStage[]) => setDraft({ ...draft, stages }),
    setAllowDownload: (allowDownload: boolean) => setDraft({ ...draft, allowDownload }),
    submit,
  };
}
