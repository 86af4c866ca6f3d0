import type { Decision, Identification } from '@core/approvals/options';
import { reachedStageOf } from '@core/approvals/roundQueries';
import { limits } from '@core/limits';
import { and, eq, or } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import type { RoundRow } from '../data/schema/approvals';
import { comments } from '../data/schema/review';
import { loadVersion } from '../projects/versionLog';
import { addComment } from '../review/writeComments';
import type { Approvals, Approver } from './records';
import type { Change } from './roundEffects';
import { commandRound } from './rounds';

/** Newest first. An approver knows of no other rounds. */
export const roundsReaching = ({ rounds }: Approvals, { id }: Approver): RoundRow[] =>
  rounds.filter((round) => reachedStageOf(round, id));

/** The round that a decision on this version belongs to. A page that shows an older version is told so. */
export function roundToAnswer(approvals: Approvals, approver: Approver, versionId: string): RoundRow {
  const reaching = roundsReaching(approvals, approver);
  const round = reaching.find((candidate) => candidate.versionId === versionId.toLowerCase());
  if (!round) throw new HttpError(409, 'approvals:notAsked');
  if (round !== reaching[0])
    throw new HttpError(409, 'approvals:superseded', { number: round.versionNumber });
  return round;
}

export const commentsOnLink = (linkId: string) =>
  and(eq(comments.shareLinkId, linkId), eq(comments.deleted, false));

export async function hasCommented(
  db: Database,
  { linkId, userId }: Approver,
  versionId: string,
): Promise<boolean> {
  const byAccount = userId ? and(eq(comments.authorUserId, userId), eq(comments.deleted, false)) : undefined;
  return (
    (await db.$count(
      comments,
      and(eq(comments.versionId, versionId), or(commentsOnLink(linkId), byAccount)),
    )) > 0
  );
}

interface Answer {
  decision: Decision;
  note: string;
  identifiedBy: Identification;
  /** Whose comment the note would be, and who would see it. */
  asComment: Pick<Parameters<typeof addComment>[2], 'author' | 'audienceId'>;
}

export async function decide(
  change: Change,
  round: RoundRow,
  approver: Approver,
  answer: Answer,
): Promise<RoundRow> {
  const { services, tx } = change;
  const { decision, note, identifiedBy, asComment } = answer;
  const isOpen = reachedStageOf(round, approver.id)?.state === 'open';
  const wantsChanges = isOpen && decision === 'request_changes';
  if (wantsChanges && !note && !(await hasCommented(tx, approver, round.versionId)))
    throw new HttpError(400, 'approvals:noteNeeded', {}, { field: 'note' });
  if (wantsChanges && note) {
    // As a comment, the note reaches Feedback and Suggestions, and can be marked as done.
    const version = await loadVersion(tx, round.projectId, round.versionId);
    const body = { timeMs: 0, text: [...note].slice(0, limits.commentLength).join('') };
    await addComment(services, tx, { ...asComment, version, parent: undefined, body });
  }
  return commandRound(change, round, {
    type: 'decide',
    approverId: approver.id,
    decision,
    note,
    identifiedBy,
  });
}
