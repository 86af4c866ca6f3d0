import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Screen } from '@components/Screen';
import { Text } from '@components/Text';
import { ToggleRow } from '@components/ToggleRow';
import type { ProjectApproval } from '@core/api/approvals.routes';
import type { Project } from '@core/api/projects.routes';
import { approvalLimits } from '@core/approvals/options';
import { blankStage, type DraftStage } from '@core/approvals/planDraft';
import { usePlanForm } from '../hooks/usePlanForm';
import { usePresets } from '../hooks/usePresets';
import { PlanPresets } from './PlanPresets';
import { StageEditor } from './StageEditor';

interface Props {
  project: Project;
  approval: ProjectApproval;
  onLeave: () => void;
}

export function PlanForm({ project, approval, onLeave }: Props) {
  const { t } = useTranslation('approvals');
  const form = usePlanForm(project, approval, onLeave);
  const { stages, setStages, errors } = form;
  const presets = usePresets(stages, setStages);
  const preset = presets.current;
  const { round, plan } = approval;
  const isUnderWay =
    round?.versionId === project.currentVersionId && ['pending', 'approved'].includes(round.status);
  // Fixed at first sight, so that the screen keeps its words while its own request goes through.
  const [{ canRequest, openNumber, isNew }] = useState({
    canRequest: !isUnderWay,
    openNumber: round?.status === 'pending' ? round.versionNumber : undefined,
    isNew: plan.stages.length === 0,
  });
  const submit = () => form.submit(canRequest ? 'request' : 'leave');
  const splice = (index: number, count: number, ...added: DraftStage[]) =>
    setStages([...stages.slice(0, index), ...added, ...stages.slice(index + count)]);

  // The field may be out of view, so the footer says where it is.
  const [field = '', problem] = [...errors][0] ?? [];
  const faulty = Number(field.split('.')[1] ?? 0);
  const footer = (
    <>
      {!!problem && (
        <Text role="alert" color="danger" center>
          {t('problem.check', {
            stage: stages[faulty]?.name.trim() || t('request.stageNumber', { number: faulty + 1 }),
            problem,
          })}
        </Text>
      )}
      <Button
        label={
          canRequest ? t('request.submit', { number: project.currentVersionNumber }) : t('request.savePlan')
        }
        busy={form.busy}
        onPress={submit}
      />
    </>
  );
  const saveOnly = canRequest && !isNew && (
    <Button
      variant="plain"
      label={t('request.savePlan')}
      disabled={form.busy}
      onPress={() => form.submit('leave')}
    />
  );
  return (
    <Screen
      title={t(canRequest ? 'request.title' : 'request.editTitle')}
      subtitle={project.title}
      onBack={onLeave}
      actions={saveOnly}
      footer={footer}
    >
      {openNumber !== undefined && (
        <Banner
          tone="warning"
          message={t(canRequest ? 'request.endsRound' : 'request.midRound', { number: openNumber })}
        />
      )}
      <PlanPresets projectId={project.id} presets={presets} />
      {stages.map((stage, index) => {
        const previous = stages[index - 1];
        return (
          <StageEditor
            key={index}
            projectId={project.id}
            stage={stage}
            number={stages.length > 1 || preset === 'custom' ? index + 1 : undefined}
            after={previous?.name}
            isCustom={preset === 'custom'}
            autoFocus={isNew && index === 0}
            errorOf={(field) => errors.get(`stages.${index}.${field}`)}
            onChange={(changed) => splice(index, 1, changed)}
            onMoveUp={previous && (() => splice(index - 1, 2, stage, previous))}
            onRemove={stages.length > 1 ? () => splice(index, 1) : undefined}
            onSubmit={stages.length === 1 ? submit : undefined}
          />
        );
      })}
      {preset === 'custom' && stages.length < approvalLimits.stages && (
        <Button
          variant="secondary"
          icon="add"
          label={t('request.addStage')}
          onPress={() =>
            setStages([...stages, blankStage(t('request.stageNumber', { number: stages.length + 1 }))])
          }
        />
      )}
      <ToggleRow
        label={t('request.allowDownload')}
        value={form.allowDownload}
        onChange={form.setAllowDownload}
      />
      <Text variant="caption" color="muted">
        {t('request.howItWorks')}
      </Text>
    </Screen>
  );
}
