import { approvalLimits } from '@core/approvals/options';
import { sentPlanSchema } from '@core/approvals/plan.schema';
import type { DraftStage } from '@core/approvals/planDraft';
import { planProblems } from '@core/approvals/planMatching';
import { limits } from '@core/limits';
import { i18n } from '@i18n/i18n';

function wordsFor(path: PropertyKey[]): string {
  if (path.includes('email')) return i18n.t('approvals:problem.email');
  if (path.includes('message'))
    return i18n.t('approvals:problem.message', { max: approvalLimits.messageLength });
  const max = path.includes('approvers') ? limits.personNameLength : approvalLimits.stageNameLength;
  return i18n.t('approvals:problem.name', { max });
}

/** What the server would refuse, by field: `stages.0.approvers.1.email`. */
export function planErrors(stages: DraftStage[]): Map<string, string> {
  const { data, error } = sentPlanSchema.safeParse({ stages });
  return new Map(
    error
      ? error.issues.map(({ path }) => [path.join('.'), wordsFor(path)])
      : planProblems(data.stages).map(({ field, code }) => [field, i18n.t(`approvals:problem.${code}`)]),
  );
}
