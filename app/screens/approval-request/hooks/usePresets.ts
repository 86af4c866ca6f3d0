import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withStagesNamed, type DraftStage } from '@core/approvals/planDraft';

export const presetNames = ['client', 'both', 'custom'] as const;
type Preset = (typeof presetNames)[number];

export function usePresets(stages: DraftStage[], setStages: (stages: DraftStage[]) => void) {
  const { t } = useTranslation('approvals');
  const stageNames = { client: [t('request.client')], both: [t('request.supervisor'), t('request.client')] };
  const presetOf = (plan: DraftStage[]): Preset =>
    (['client', 'both'] as const).find(
      (preset) => String(stageNames[preset]) === String(plan.map(({ name }) => name)),
    ) ?? 'custom';
  const [current, setCurrent] = useState(() => presetOf(stages));
  // What was typed into a stage comes back when its preset does.
  const setAside = useRef<DraftStage[]>([]);
  const lastCustom = useRef<DraftStage[]>(undefined);

  return {
    current,
    choose(preset: Preset) {
      if (preset === current) return;
      if (current === 'custom') lastCustom.current = stages;
      setAside.current = [...stages, ...setAside.current];
      const names =
        preset === 'custom' ? (lastCustom.current ?? stages).map(({ name }) => name) : stageNames[preset];
      setStages(withStagesNamed(setAside.current, names));
      setCurrent(preset);
    },
    load(plan: DraftStage[]) {
      setStages(plan);
      setCurrent(presetOf(plan));
    },
  };
}
