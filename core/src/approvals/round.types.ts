import type { Decision, Identification, RoundStatus, StageRule, StageState } from './options';

// A round is stored as JSON, so its moments are ISO 8601 text.

export interface PlannedStage {
  id: string;
  name: string;
  rule: StageRule;
  requiresCode: boolean;
  message: string;
  dueAt: string | null;
  approverIds: string[];
}

export interface Verdict {
  approverId: string;
  decision: Decision;
  note: string;
  identifiedBy: Identification;
  at: string;
}

export interface RoundStage extends PlannedStage {
  state: StageState;
  /** The decisions that stand, at most one for each approver. The history keeps the rest. */
  verdicts: Verdict[];
  openedAt: string | null;
  skipReason: string | null;
}

export interface Round {
  status: RoundStatus;
  startedAt: string;
  stages: RoundStage[];
}

export type RoundCommand =
  | ({ type: 'decide' } & Omit<Verdict, 'at'>)
  | { type: 'withdraw'; approverId: string }
  | { type: 'skip'; stageId: string; reason: string }
  | { type: 'stop'; status: 'cancelled' | 'superseded' }
  | { type: 'replan'; plan: PlannedStage[] };

/** What a step did, in order. `asked` is the only way in which a version reaches an approver. */
export type RoundEffect =
  | { type: 'stage_opened' | 'stage_passed' | 'stage_skipped' | 'due_changed'; stage: RoundStage }
  | { type: 'asked'; stage: RoundStage; approverIds: string[] }
  | { type: 'decided' | 'withdrawn'; stage: RoundStage; verdict: Verdict }
  | { type: 'round_ended'; status: Exclude<RoundStatus, 'pending'> };

export type Refusal =
  'notAsked' | 'stageClosed' | 'stageNotOpen' | 'roundOver' | 'changesRequested' | 'superseded' | 'cancelled';

/** A repeated command is a step with no effects. */
export interface Step {
  round: Round;
  effects: RoundEffect[];
}
