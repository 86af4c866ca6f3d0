import { approvalLimits } from '@core/approvals/options';
import { remindersFor, type ReminderKind } from '@core/approvals/reminders';
import type { RoundStage } from '@core/approvals/round.types';
import { awaitedIn, openStageOf } from '@core/approvals/roundQueries';
import { and, eq } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { approvalHistory, approvalRounds, type RoundRow } from '../data/schema/approvals';
import type { Services } from '../services';
import { mailApprovers } from './approverMail';
import { historyOf, inRound, record, type Actor } from './history';
import { spendMailBudget } from './mailBudget';
import { lockApprovals, openRoundOf, peopleAmong, type Approvals } from './records';

interface ReminderJob {
  kind: ReminderKind;
  roundId: string;
  stageId: string;
  dueAt: string | null;
}

export const reminderQueue = defineQueue<ReminderJob>('approval-reminder');

export async function scheduleReminders(
  { jobs }: Services,
  tx: Database,
  round: RoundRow,
  stage: RoundStage,
) {
  for (const { kind, at } of remindersFor(stage.dueAt, new Date())) {
    const job = { kind, roundId: round.id, stageId: stage.id, dueAt: stage.dueAt };
    await jobs.enqueue(tx, reminderQueue, job, { startAfter: at });
  }
}

const awaitedByMail = (approvals: Approvals, stage: RoundStage) =>
  peopleAmong(approvals, awaitedIn(stage)).filter(({ email }) => email);

export function remind(services: Services, { kind, roundId, stageId, dueAt }: ReminderJob): Promise<void> {
  return services.db.transaction(async (tx) => {
    const [known] = await tx.select().from(approvalRounds).where(eq(approvalRounds.id, roundId));
    if (!known) return;
    const { projectId } = known;
    const approvals = await lockApprovals(tx, projectId);
    const round = openRoundOf(approvals);
    const stage = round?.id === roundId ? openStageOf(round) : undefined;
    if (!round || stage?.id !== stageId || stage.dueAt !== dueAt) return;
    // After a long outage both reminders fall due together, and only the later one is still true.
    if (kind === 'due_soon' && remindersFor(dueAt, new Date()).length === 0) return;

    for (const approver of awaitedByMail(approvals, stage)) {
      const isFirst = await record(tx, {
        kind: 'reminded',
        ...inRound(round),
        stageName: stage.name,
        approverId: approver.id,
        onceKey: [roundId, approver.id, kind, dueAt].join(' '),
      });
      if (isFirst) await mailApprovers(services, tx, kind, round, [approver]);
    }
    await services.events.publish(tx, { type: 'approval.updated', projectId });
  });
}

/** When each approver was last nudged in this round. */
export async function nudgeTimes(db: Database, round: RoundRow): Promise<Map<string | null, Date>> {
  const nudges = and(eq(approvalHistory.kind, 'nudged'), eq(approvalHistory.roundNumber, round.number));
  const entries = await historyOf(db, round.projectId, nudges);
  return new Map(entries.toReversed().map(({ approverId, createdAt }) => [approverId, createdAt]));
}

interface Nudge {
  approvals: Approvals;
  round: RoundRow;
  actor: Actor;
  /** Everyone who is awaited, if left out. */
  approverId?: string;
}

/** Returns the names of those who get a mail. */
export async function nudge(
  services: Services,
  tx: Database,
  { approvals, round, actor, approverId }: Nudge,
) {
  const stage = openStageOf(round);
  if (!stage) throw new HttpError(409, 'approvals:roundOver');
  const awaited = awaitedByMail(approvals, stage).filter(({ id }) => id === (approverId ?? id));
  if (awaited.length === 0) throw new HttpError(409, 'approvals:nobodyToNudge');

  const nudgedAt = await nudgeTimes(tx, round);
  const waitMs = ({ id }: { id: string }) =>
    (nudgedAt.get(id)?.getTime() ?? 0) + approvalLimits.nudgeGapMs - Date.now();
  const rested = awaited.filter((approver) => waitMs(approver) <= 0);
  if (rested.length === 0) {
    const retryAfterSeconds = Math.ceil(Math.min(...awaited.map(waitMs)) / 1000);
    throw new HttpError(429, 'approvals:nudgedRecently', {}, { retryAfterSeconds });
  }
  await spendMailBudget({ tx, actor }, rested);
  for (const { id } of rested) {
    await record(tx, { kind: 'nudged', ...inRound(round), ...actor, stageName: stage.name, approverId: id });
  }
  await mailApprovers(services, tx, 'nudge', round, rested);
  await services.events.publish(tx, { type: 'approval.updated', projectId: round.projectId });
  return rested.flatMap(({ name }) => name ?? []);
}
