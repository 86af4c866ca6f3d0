import { verdictOf } from '@core/approvals/roundQueries';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { approvalHistory, type HistoryRow } from '../data/schema/approvals';
import { exportJobs } from '../data/schema/render';
import { loadVersion } from '../projects/versionLog';
import { historyOf, nameOrDeleted, summarize } from './history';
import { lastRoundOn, loadApprovals, peopleAmong } from './records';

/** An approver's note is for the team and their own stage; a skip's reason and a link's label are the team's. */
const withoutPrivateWords = (entry: HistoryRow): HistoryRow => ({
  ...entry,
  note: '',
  detail: entry.kind === 'shared_early' ? '' : entry.detail,
});

/** What is on record about one version. It is made to be passed on, so only the team's copy has notes. */
export async function loadSignOff(
  db: Database,
  t: Translate,
  { projectId, versionId, forTeam }: { projectId: string; versionId: string; forTeam: boolean },
) {
  const version = await loadVersion(db, projectId, versionId);
  const history = await historyOf(db, projectId, eq(approvalHistory.versionId, versionId));
  const entries = forTeam ? history : history.map(withoutPrivateWords);
  const approvals = await loadApprovals(db, projectId);
  const round = lastRoundOn(approvals, versionId);
  const exports = await db
    .select()
    .from(exportJobs)
    .where(and(eq(exportJobs.versionId, versionId), isNotNull(exportJobs.sha256)))
    .orderBy(exportJobs.createdAt);

  return {
    forTeam,
    title: approvals.project.title,
    version,
    status: round?.status ?? ('none' as const),
    approvedNumber: approvals.rounds.find(({ status }) => status === 'approved')?.versionNumber,
    stages: (round?.stages ?? []).map((stage) => ({
      name: stage.name,
      state: stage.state,
      rule: stage.rule,
      skipReason: forTeam ? stage.skipReason : null,
      people: peopleAmong(approvals, stage.approverIds).map(({ id, name, email }) => {
        const verdict = verdictOf(stage, id);
        return {
          name: nameOrDeleted(t, name),
          email,
          verdict: verdict && { ...verdict, note: forTeam ? verdict.note : '' },
        };
      }),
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
