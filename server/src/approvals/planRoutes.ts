import { and, desc, eq, ne } from 'drizzle-orm';
import type { Database } from '../data/database';
import { approvalPlans } from '../data/schema/approvals';
import { projectMembers } from '../data/schema/projects';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { teamOf } from './approvers';
import { memberChange } from './memberChange';
import { removeApprover, setPlan } from './plans';
import { presentPlan } from './present';
import { loadApprovals, peopleAmong } from './records';

const plansOffered = 8;

/** The user's latest plans elsewhere. Someone who is not on this project's team comes along as a guest. */
async function earlierPlans(db: Database, userId: string, projectId: string, teamIds: (string | null)[]) {
  const latest = await db
    .select({ id: approvalPlans.projectId, stages: approvalPlans.stages })
    .from(approvalPlans)
    .innerJoin(projectMembers, eq(projectMembers.projectId, approvalPlans.projectId))
    .where(and(eq(projectMembers.userId, userId), ne(approvalPlans.projectId, projectId)))
    .orderBy(desc(approvalPlans.updatedAt))
    .limit(plansOffered);
  const plans = [];
  for (const { id, stages } of latest) {
    const approvals = await loadApprovals(db, id);
    const peopleOf = (ids: string[]) =>
      peopleAmong(approvals, ids).flatMap(({ name, email, userId: memberId }) =>
        name ? { name, email, userId: teamIds.includes(memberId) ? memberId : null } : [],
      );
    plans.push({
      projectId: id,
      projectTitle: approvals.project.title,
      stages: stages.map((stage) => ({ ...stage, approvers: peopleOf(stage.approverIds) })),
    });
  }
  return plans;
}

export function planRoutes(services: Services, router: Router): void {
  const { db } = services;

  router.handle('GET /projects/:id/approval-plan/sources', async ({ projectId, user }) => {
    const members = await teamOf(db, projectId);
    const teamIds = members.map(({ userId }) => userId);
    return { members, earlierPlans: await earlierPlans(db, user.id, projectId, teamIds) };
  });

  router.transact('PUT /projects/:id/approval-plan', async (call) =>
    presentPlan(
      services,
      call.t,
      await setPlan(await memberChange(services, call), call.body, call.language),
    ),
  );

  router.transact('POST /projects/:id/approvers/:approverId/replace', async (call) => {
    const change = await memberChange(services, call);
    return presentPlan(services, call.t, await removeApprover(change, call.params.approverId, call.body));
  });

  router.transact('DELETE /projects/:id/approvers/:approverId', async (call) =>
    removeApprover(await memberChange(services, call), call.params.approverId),
  );
}
