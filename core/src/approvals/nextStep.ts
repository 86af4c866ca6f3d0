import type { RoundStatus } from './options';

interface ProjectProgress {
  currentVersionNumber: number;
  /** The project's latest round. */
  round: { status: RoundStatus; versionNumber: number; isStalled: boolean; awaitsMe: boolean } | null;
  openComments: number;
  approvedSuggestions: number;
  activeLinks: number;
  /** Active links whose newest version is not the current one. */
  linksBehind: number;
}

type NextStep =
  | 'decide'
  | 'fix_stage'
  | 'nudge'
  | 'apply_suggestions'
  | 'review_comments'
  | 'edit'
  | 'next_round'
  | 'send_version'
  | 'share'
  | 'request_approval'
  | 'export';

/** The one thing that moves a project towards an approved export. */
export function nextStepOf(progress: ProjectProgress): NextStep {
  const { round, openComments } = progress;
  const isRoundOnCurrent = round?.versionNumber === progress.currentVersionNumber;

  if (round?.status === 'pending' && round.awaitsMe) return 'decide';
  if (round?.status === 'approved' && isRoundOnCurrent) return 'export';
  if (progress.approvedSuggestions > 0) return 'apply_suggestions';
  if (round && round.status !== 'cancelled' && !isRoundOnCurrent) return 'next_round';
  if (round?.status === 'pending') return round.isStalled ? 'fix_stage' : 'nudge';
  if (round?.status === 'changes_requested') return openComments > 0 ? 'review_comments' : 'edit';
  if (progress.linksBehind > 0) return 'send_version';
  if (openComments > 0) return 'review_comments';
  return round || progress.activeLinks > 0 ? 'request_approval' : 'share';
}
