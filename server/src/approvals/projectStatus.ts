import type { projectStatusSchema, StatusFilter } from '@core/approvals/projectStatus.schema';
import { openStageOf } from '@core/approvals/roundQueries';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../data/database';
import { approvalRounds as rounds } from '../data/schema/approvals';
import { projects } from '../data/schema/projects';

type Status = z.output<typeof projectStatusSchema>;

const noStatus: Status = { state: 'none', versionNumber: null, stageName: null, dueAt: null };

/** What a project's latest round means to the user. Home's words and its filters both come from here. */
const stateFor = (userId: string) => sql<Status['state']>`case
  when ${rounds.status} = 'pending' and (${rounds.isStalled} or ${userId} = any(${rounds.awaitedUserIds}))
    then 'waiting_for_me'
  when ${rounds.status} = 'pending' then 'waiting_for_others'
  when ${rounds.status} = 'changes_requested' then 'changes_requested'
  when ${rounds.status} = 'approved' and ${rounds.versionId} = ${projects.currentVersionId} then 'approved'
  else 'none' end`;

/** After a cancelled round, only an earlier approval still says anything. */
const stillCounts = sql`(${rounds.status} = 'approved' or (${rounds.status} <> 'cancelled' and not exists (
  select from ${rounds} later where later.project_id = ${rounds}.project_id and later.number > ${rounds}.number)))`;

export async function projectStatuses(db: Database, userId: string, projectIds: string[]) {
  const latest = await db
    .selectDistinctOn([rounds.projectId], {
      projectId: rounds.projectId,
      versionNumber: rounds.versionNumber,
      stages: rounds.stages,
      state: stateFor(userId),
    })
    .from(rounds)
    .innerJoin(projects, eq(projects.id, rounds.projectId))
    .where(and(inArray(rounds.projectId, projectIds), stillCounts))
    .orderBy(rounds.projectId, desc(rounds.number));
  const byProject = new Map(latest.map((round) => [round.projectId, round]));

  return (projectId: string): Status => {
    const round = byProject.get(projectId);
    if (!round) return noStatus;
    const stage = openStageOf(round);
    return {
      state: round.state,
      versionNumber: round.versionNumber,
      stageName: stage?.name ?? null,
      dueAt: stage?.dueAt ? new Date(stage.dueAt) : null,
    };
  };
}

/** Keeps the rows of `projects` that have this status for the user. */
export const statusCondition = (userId: string, filter: StatusFilter): SQL => sql`(
  select ${stateFor(userId)} from ${rounds}
  where ${rounds.projectId} = ${projects.id} and ${stillCounts} order by ${rounds.number} desc limit 1
) = ${filter}`;
