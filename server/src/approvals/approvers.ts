import type { SentApprover } from '@core/approvals/plan.schema';
import { reachedStageOf } from '@core/approvals/roundQueries';
import { eq } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { users } from '../data/schema/accounts';
import { approvers, type HistoryRow } from '../data/schema/approvals';
import { projectMembers } from '../data/schema/projects';
import { createLink, revokeLink } from '../review/links';
import { mailApprovers } from './approverMail';
import { inRound, record } from './history';
import { openRoundOf, type Approver } from './records';
import type { Change } from './roundEffects';

interface StageRef {
  id: string;
  name: string;
}

export const teamOf = (db: Database, projectId: string) =>
  db
    .select({ userId: users.id, name: users.displayName, email: users.email })
    .from(projectMembers)
    .innerJoin(users, eq(users.id, projectMembers.userId))
    .where(eq(projectMembers.projectId, projectId))
    .orderBy(users.displayName);

/** Gives team members the name and address of their account. */
export async function withAccountDetails(
  db: Database,
  projectId: string,
  sent: SentApprover[],
): Promise<SentApprover[]> {
  const team = await teamOf(db, projectId);
  return sent.map((person) => {
    const details = person.userId ? team.find(({ userId }) => userId === person.userId) : person;
    if (!details) throw new HttpError(400, 'approvals:notAMember', { name: person.name });
    return details;
  });
}

/** An edit made in mid-round is part of that version's record. */
export async function recordPlanEdit(
  { tx, approvals, actor }: Change,
  entry: Pick<HistoryRow, 'kind'> & Partial<HistoryRow>,
): Promise<void> {
  const round = openRoundOf(approvals);
  await record(tx, { projectId: approvals.project.id, ...(round && inRound(round)), ...actor, ...entry });
}

/** Their link is empty until their stage opens. Returns the approver's id. */
export async function addApprover(
  change: Change,
  stage: StageRef,
  { name, email, userId }: SentApprover,
): Promise<string> {
  const { services, tx } = change;
  const projectId = change.approvals.project.id;
  const link = await createLink(services, tx, { projectId, label: name, stageId: stage.id });
  const identity = userId ? { userId } : { guestName: name, guestEmail: email };
  const { id } = found(
    await tx
      .insert(approvers)
      .values({ projectId, linkId: link.id, ...identity })
      .returning(),
  );
  await recordPlanEdit(change, { kind: 'approver_added', stageName: stage.name, approverId: id });
  return id;
}

/** A guest whose decision is awaited gets the request that could not be mailed before. */
export async function addAddress(
  { services, tx, approvals }: Change,
  guest: Approver,
  email: string,
): Promise<void> {
  await tx.update(approvers).set({ guestEmail: email }).where(eq(approvers.id, guest.id));
  const round = openRoundOf(approvals);
  if (round && reachedStageOf(round, guest.id))
    await mailApprovers(services, tx, 'request', round, [{ ...guest, email }]);
}

export async function revokeApprover(
  change: Change,
  stage: StageRef,
  { id, linkId }: Approver,
): Promise<void> {
  const { services, tx } = change;
  await tx.update(approvers).set({ revokedAt: new Date() }).where(eq(approvers.id, id));
  await revokeLink(services, tx, linkId);
  await recordPlanEdit(change, { kind: 'approver_revoked', stageName: stage.name, approverId: id });
}
