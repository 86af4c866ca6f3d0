import { verdictOf } from '@core/approvals/roundQueries';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { approvalHistory } from '../data/schema/approvals';
import { exportJobs } from '../data/schema/render';
import { loadVersion } from '../projects/versionLog';
import { historyOf, nameOrDeleted, summarize } from './history';
import { lastRoundOn, loadApprovals, peopleAmong } from './records';

/** All that is on record about one version. It holds no personal link, since it is made to be passed on. */
export async function loadSignOff(db: Database, t: Translate, projectId: string, versionId: string) {
  const version = await loadVersion(db, projectId, versionId);
  const entries = await historyOf(db, projectId, eq(approvalHistory.versionId, versionId));
  const approvals = await loadApprovals(db, projectId);
  const round = lastRoundOn(approvals, versionId);
  const exports = await db
    .select()
    .from(exportJobs)
    .where(and(eq(exportJobs.versionId, versionId), isNotNull(exportJobs.sha256)))
    .orderBy(exportJobs.createdAt);

  return {
    title: approvals.project.title,
    version,
    status: round?.status ?? ('none' as const),
    approvedNumber: approvals.rounds.find(({ status }) => status === 'approved')?.versionNumber,
    stages: (round?.stages ?? []).map((stage) => ({
      ...stage,
      people: peopleAmong(approvals, stage.approverIds).map(({ id, name, email }) => ({
        name: nameOrDeleted(t, name),
        email,
        verdict: verdictOf(stage, id),
      })),
    })),
    entries: entries.toReversed().map((entry) => ({
      ...entry,
      summary: summarize(t, approvals, entry),
      email: entry.identifiedBy && approvals.people.find(({ id }) => id === entry.approverId)?.email,
    })),
    exports,
  };
}

export type SignOff = Awaited<ReturnType<typeof loadSignOff>>;
