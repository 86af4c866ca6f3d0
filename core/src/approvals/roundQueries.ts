import type { Round, RoundStage, Verdict } from './round.types';

type Stages = Pick<Round, 'stages'>;

export const openStageOf = (round: Stages): RoundStage | undefined =>
  round.stages.find((stage) => stage.state === 'open');

export const verdictOf = (stage: RoundStage, approverId: string): Verdict | undefined =>
  stage.verdicts.find((verdict) => verdict.approverId === approverId);

/** The approver's stage, once it has opened. Until then the round does not exist for them. */
export const reachedStageOf = (round: Stages, approverId: string): RoundStage | undefined =>
  round.stages.find((stage) => stage.state !== 'waiting' && stage.approverIds.includes(approverId));

export function meetsRule(stage: RoundStage): boolean {
  const approves = (approverId: string) => verdictOf(stage, approverId)?.decision === 'approve';
  if (stage.rule === 'anyone') return stage.approverIds.some(approves);
  return stage.approverIds.length > 0 && stage.approverIds.every(approves);
}

/**
 * An edit of the plan left this open stage with nobody to wait for. It takes a person to move it:
 * a new approver, a remaining one who confirms, or the owner who skips it.
 */
export const isStalled = (stage: RoundStage): boolean =>
  stage.state === 'open' && (stage.approverIds.length === 0 || meetsRule(stage));

/** Those whose decision would move the stage on. */
export function awaitedIn(stage: RoundStage): string[] {
  if (stage.state !== 'open') return [];
  return isStalled(stage) ? stage.approverIds : stage.approverIds.filter((id) => !verdictOf(stage, id));
}

/** The open stage, when a later one is not meant to see the version yet. */
export const stageHoldingBack = (round: Stages): RoundStage | undefined =>
  round.stages.some((stage) => stage.state === 'waiting') ? openStageOf(round) : undefined;
