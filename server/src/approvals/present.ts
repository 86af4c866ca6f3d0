import type { Verdict } from '@core/approvals/round.types';
import { awaitedIn, isStalled, verdictOf } from '@core/approvals/roundQueries';
import { eq, sql } from 'drizzle-orm';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import type { RoundRow } from '../data/schema/approvals';
import { versions } from '../data/schema/projects';
import { reviewers, viewings } from '../data/schema/review';
import { linkUrl } from '../review/linkAddress';
import type { Services } from '../services';
import { nameOrDeleted } from './history';
import { peopleAmong, type Approvals, type Approver } from './records';
import { nudgeTimes } from './reminders';

export const dateOrNull = (moment: string | null) => (moment ? new Date(moment) : null);

export const presentVerdict = (verdict: Verdict | undefined) =>
  verdict ? { ...verdict, at: new Date(verdict.at) } : null;

const presentPerson = (t: Translate, { id, name, email, userId }: Approver) => ({
  id,
  name: nameOrDeleted(t, name),
  email,
  userId,
});

export const presentPlan = (services: Services, t: Translate, approvals: Approvals) => ({
  allowDownload: approvals.plan?.allowDownload ?? false,
  stages: (approvals.plan?.stages ?? []).map((stage) => ({
    ...stage,
    dueAt: dateOrNull(stage.dueAt),
    approvers: peopleAmong(approvals, stage.approverIds).map((approver) => ({
      ...presentPerson(t, approver),
      url: linkUrl(services, approver.linkId),
    })),
  })),
});

/** For each link on which the version was opened, the furthest that anyone played it, 0-1. */
async function watchedByLink(db: Database, versionId: string): Promise<Map<string, number>> {
  const rows = await db
    .select({
      linkId: reviewers.linkId,
      fraction: sql<number>`least(1, max(${viewings.watchedMs}::float8 / ${versions.durationMs}))`,
    })
    .from(viewings)
    .innerJoin(reviewers, eq(reviewers.id, viewings.reviewerId))
    .innerJoin(versions, eq(versions.id, viewings.versionId))
    .where(eq(viewings.versionId, versionId))
    .groupBy(reviewers.linkId);
  return new Map(rows.map(({ linkId, fraction }) => [linkId, fraction]));
}

/** A round as the project's members see it. */
export async function presentRound(
  services: Services,
  db: Database,
  t: Translate,
  approvals: Approvals,
  round: RoundRow,
) {
  const watched = await watchedByLink(db, round.versionId);
  const nudgedAt = await nudgeTimes(db, round);
  const stages = round.stages.map((stage) => ({
    ...stage,
    isStalled: isStalled(stage),
    dueAt: dateOrNull(stage.dueAt),
    approvers: peopleAmong(approvals, stage.approverIds).map((approver) => {
      const verdict = verdictOf(stage, approver.id);
      return {
        ...presentPerson(t, approver),
        url: approver.revokedAt ? null : linkUrl(services, approver.linkId),
        isAwaited: awaitedIn(stage).includes(approver.id),
        hasOpened: watched.has(approver.linkId) || verdict !== undefined,
        watchedFraction: watched.get(approver.linkId) ?? 0,
        nudgedAt: nudgedAt.get(approver.id) ?? null,
        verdict: presentVerdict(verdict),
      };
    }),
  }));
  return { ...round, stages };
}
