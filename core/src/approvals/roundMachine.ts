import type {
  PlannedStage,
  Refusal,
  Round,
  RoundCommand,
  RoundEffect,
  RoundStage,
  Step,
  Verdict,
} from './round.types';
import { isStalled, meetsRule, openStageOf, reachedStageOf, verdictOf } from './roundQueries';

/** Starts a round on a plan that has at least one stage. */
export function startRound(plan: PlannedStage[], now: string): Step {
  const stages = plan.map((planned) => waitingStage(planned, now));
  return openNextStage({ status: 'pending', startedAt: now, stages }, [], now);
}

/** Every rule of a round. Only a decision or a skip ever passes a stage. */
export function advanceRound(round: Round, command: RoundCommand, now: string): Step | Refusal {
  switch (command.type) {
    case 'decide': {
      const { type, ...verdict } = command;
      return decide(round, { ...verdict, at: now });
    }
    case 'withdraw':
      return withdraw(round, command.approverId);
    case 'skip':
      return skip(round, command.stageId, command.reason, now);
    case 'stop':
      return stop(round, command.status);
    case 'replan':
      return replan(round, command.plan);
  }
}

function decide(round: Round, verdict: Verdict): Step | Refusal {
  const stage = reachedStageOf(round, verdict.approverId);
  if (!stage) return 'notAsked';
  if (repeats(round, stage, verdict)) return unchanged(round);
  if (stage.state !== 'open') return whyClosed(round);

  const decided = { ...stage, verdicts: [...verdictsWithout(stage, verdict.approverId), verdict] };
  const effects: RoundEffect[] = [{ type: 'decided', stage: decided, verdict }];
  if (verdict.decision === 'request_changes') {
    return end(withStage(round, { ...decided, state: 'rejected' }), effects, 'changes_requested');
  }
  if (!meetsRule(decided)) return { round: withStage(round, decided), effects };

  const passed: RoundStage = { ...decided, state: 'passed' };
  effects.push({ type: 'stage_passed', stage: passed });
  return openNextStage(withStage(round, passed), effects, verdict.at);
}

/** A double tap: the same decision again, while it still has its effect. */
function repeats(round: Round, stage: RoundStage, verdict: Verdict): boolean {
  const standing = verdictOf(stage, verdict.approverId);
  if (standing?.decision !== verdict.decision || isStalled(stage)) return false;
  if (verdict.note !== '' && verdict.note !== standing.note) return false;
  return verdict.decision === 'request_changes' || round.status === 'pending' || round.status === 'approved';
}

function withdraw(round: Round, approverId: string): Step | Refusal {
  const stage = reachedStageOf(round, approverId);
  if (!stage) return 'notAsked';
  if (stage.state !== 'open') return whyClosed(round);
  const verdict = verdictOf(stage, approverId);
  if (!verdict) return unchanged(round);
  const reopened = { ...stage, verdicts: verdictsWithout(stage, approverId) };
  return { round: withStage(round, reopened), effects: [{ type: 'withdrawn', stage: reopened, verdict }] };
}

function skip(round: Round, stageId: string, reason: string, now: string): Step | Refusal {
  const stage = round.stages.find(({ id }) => id === stageId);
  if (stage?.state === 'skipped') return unchanged(round);
  if (stage?.state !== 'open') return 'stageNotOpen';
  const skipped: RoundStage = { ...stage, state: 'skipped', skipReason: reason };
  return openNextStage(withStage(round, skipped), [{ type: 'stage_skipped', stage: skipped }], now);
}

function stop(round: Round, status: 'cancelled' | 'superseded'): Step | Refusal {
  if (round.status === status) return unchanged(round);
  const stage = openStageOf(round);
  return stage ? end(withStage(round, { ...stage, state: 'stopped' }), [], status) : 'roundOver';
}

/** Closed stages stay as they were, the open one stays open, and the rest follow the new plan. */
function replan(round: Round, plan: PlannedStage[]): Step {
  const before = openStageOf(round);
  if (!before) return unchanged(round);

  // Taking the open stage out of the plan only empties it; otherwise any member could skip it.
  const planned = plan.find(({ id }) => id === before.id) ?? { ...before, approverIds: [] };
  const stage: RoundStage = {
    ...waitingStage(planned, round.startedAt),
    state: 'open',
    openedAt: before.openedAt,
    verdicts: before.verdicts.filter(({ approverId }) => planned.approverIds.includes(approverId)),
  };
  const reached = withStage(round, stage).stages.filter(({ state }) => state !== 'waiting');
  const ahead = plan
    .filter(({ id }) => !reached.some((other) => other.id === id))
    .map((later) => waitingStage(later, round.startedAt));

  const effects: RoundEffect[] = [];
  const approverIds = stage.approverIds.filter((id) => !before.approverIds.includes(id));
  if (approverIds.length > 0) effects.push({ type: 'asked', stage, approverIds });
  if (stage.dueAt !== before.dueAt) effects.push({ type: 'due_changed', stage });
  return { round: { ...round, stages: [...reached, ...ahead] }, effects };
}

function openNextStage(round: Round, effects: RoundEffect[], now: string): Step {
  const next = round.stages.find(({ state }) => state === 'waiting');
  if (!next) return end(round, effects, 'approved');
  const stage: RoundStage = { ...next, state: 'open', openedAt: now };
  return {
    round: withStage(round, stage),
    effects: [
      ...effects,
      { type: 'stage_opened', stage },
      { type: 'asked', stage, approverIds: stage.approverIds },
    ],
  };
}

function waitingStage(planned: PlannedStage, startedAt: string): RoundStage {
  // A due date left over from an earlier round would make this one late before it began.
  const dueAt = planned.dueAt && Date.parse(planned.dueAt) > Date.parse(startedAt) ? planned.dueAt : null;
  return { ...planned, dueAt, state: 'waiting', verdicts: [], openedAt: null, skipReason: null };
}

function whyClosed({ status }: Round): Refusal {
  if (status === 'superseded' || status === 'cancelled') return status;
  return status === 'changes_requested' ? 'changesRequested' : 'stageClosed';
}

const end = (round: Round, effects: RoundEffect[], status: Exclude<Round['status'], 'pending'>): Step => ({
  round: { ...round, status },
  effects: [...effects, { type: 'round_ended', status }],
});

const unchanged = (round: Round): Step => ({ round, effects: [] });

const withStage = (round: Round, stage: RoundStage): Round => ({
  ...round,
  stages: round.stages.map((other) => (other.id === stage.id ? stage : other)),
});

const verdictsWithout = (stage: RoundStage, approverId: string) =>
  stage.verdicts.filter((verdict) => verdict.approverId !== approverId);
