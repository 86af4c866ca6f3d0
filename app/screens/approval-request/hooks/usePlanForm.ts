import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import type { ProjectApproval } from '@core/api/approvals.routes';
import type { Project } from '@core/api/projects.routes';
import { blankStage, draftOfStage, withoutBlankRows, type DraftStage } from '@core/approvals/planDraft';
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
  const starting = useApiMutation('POST /versions/:id/approval', {
    onSuccess() {
      showToast(t('request.sent', { number: project.currentVersionNumber }));
      setDone(true);
    },
  });

  function submit(then: 'request' | 'leave') {
    if (saving.isPending || starting.isPending) return;
    const stages = withoutBlankRows(draft.stages);
    const isValid = planErrors(stages).size === 0;
    setDraft({ ...draft, stages });
    setShowsErrors(!isValid);
    if (!isValid) return;
    saving.mutate(
      { params: { id: project.id }, body: { ...draft, stages, timeZone: deviceTimeZone() } },
      {
        onSuccess() {
          if (then === 'request') return starting.mutate({ params: { id: project.currentVersionId } });
          showToast(t('request.saved'));
          setDone(true);
        },
      },
    );
  }

  return {
    ...draft,
    errors: showsErrors ? planErrors(draft.stages) : new Map<string, string>(),
    busy: saving.isPending || starting.isPending,
    setStages: (stages: DraftStage[]) => setDraft({ ...draft, stages }),
    setAllowDownload: (allowDownload: boolean) => setDraft({ ...draft, allowDownload }),
    submit,
  };
}
