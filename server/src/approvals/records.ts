import { desc, eq, sql } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { users } from '../data/schema/accounts';
import { approvalPlans, approvalRounds, approvers } from '../data/schema/approvals';
import { projects } from '../data/schema/projects';

/** Everyone who has ever been an approver of the project. `name` is null once their account is gone. */
const loadApprovers = (db: Database, projectId: string) =>
  db
    .select({
      id: approvers.id,
      linkId: approvers.linkId,
      userId: approvers.userId,
      name: sql<string | null>`coalesce(${users.displayName}, ${approvers.guestName})`,
      email: sql<string | null>`coalesce(${users.email}, ${approvers.guestEmail})`,
      language: users.language,
      verifiedReviewerId: approvers.verifiedReviewerId,
      verifiedRoundId: approvers.verifiedRoundId,
      revokedAt: approvers.revokedAt,
    })
    .from(approvers)
    .leftJoin(users, eq(users.id, approvers.userId))
    .where(eq(approvers.projectId, projectId));

export type Approver = Awaited<ReturnType<typeof loadApprovers>>[number];

/** A project's plan, rounds (newest first) and approvers. */
export async function loadApprovals(db: Database, projectId: string) {
  const project = found(await db.select().from(projects).where(eq(projects.id, projectId)));
  const [plan] = await db.select().from(approvalPlans).where(eq(approvalPlans.projectId, projectId));
  const rounds = await db
    .select()
    .from(approvalRounds)
    .where(eq(approvalRounds.projectId, projectId))
    .orderBy(desc(approvalRounds.number));
  // Read last, so that it holds everyone whom the plan and the rounds name, with or without the lock.
  const people = await loadApprovers(db, projectId);
  return { project, plan, rounds, people };
}
export type Approvals = Awaited<ReturnType<typeof loadApprovals>>;

/** Every change starts here, so that simultaneous ones take turns. */
export async function lockApprovals(tx: Database, projectId: string): Promise<Approvals> {
  await tx.select({ id: projects.id }).from(projects).where(eq(projects.id, projectId)).for('no key update');
  return loadApprovals(tx, projectId);
}

export const peopleAmong = ({ people }: Approvals, ids: string[]): Approver[] =>
  ids.flatMap((id) => people.find((person) => person.id === id) ?? []);

export const lastRoundOn = ({ rounds }: Approvals, versionId: string) =>
  rounds.find((round) => round.versionId === versionId.toLowerCase());

export const openRoundOf = ({ rounds }: Approvals) => rounds.find(({ status }) => status === 'pending');
