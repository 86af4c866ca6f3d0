/** Free of zod, so that the Review page can load it cheaply. */
export const approvalLimits = {
  stages: 10,
  approversPerStage: 20,
  stageNameLength: 40,
  messageLength: 1000,
  nudgeGapMs: 60 * 60_000,
  /** For each account. The largest plan has 200 addresses. */
  mailsPerDay: 300,
} as const;

export const stageRules = ['everyone', 'anyone'] as const;
export type StageRule = (typeof stageRules)[number];

export const decisions = ['approve', 'request_changes'] as const;
export type Decision = (typeof decisions)[number];

/** How the record knows who decided. */
export const identifications = ['personal_link', 'verified_email', 'account'] as const;
export type Identification = (typeof identifications)[number];

export const roundStatuses = ['pending', 'approved', 'changes_requested', 'superseded', 'cancelled'] as const;
export type RoundStatus = (typeof roundStatuses)[number];

/** `stopped` was open when its round was cancelled or superseded. */
export const stageStates = ['waiting', 'open', 'passed', 'skipped', 'rejected', 'stopped'] as const;
export type StageState = (typeof stageStates)[number];

export const historyKinds = [
  'plan_changed',
  'approver_added',
  'approver_revoked',
  'round_started',
  'stage_opened',
  'approved',
  'changes_requested',
  'decision_withdrawn',
  'stage_passed',
  'stage_skipped',
  'round_approved',
  'round_superseded',
  'round_cancelled',
  'nudged',
  'reminded',
  'shared_early',
] as const;
export type HistoryKind = (typeof historyKinds)[number];
