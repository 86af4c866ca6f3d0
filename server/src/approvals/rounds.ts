import type { RoundCommand, Step } from '@core/approvals/round.types';
import { advanceRound, startRound } from '@core/approvals/roundMachine';
import { awaitedIn, isStalled, openStageOf } from '@core/approvals/roundQueries';
import { eq } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import { approvalRounds, type RoundRow } from '../data/schema/approvals';
import type { VersionRow } from '../data/schema/projects';
import { requireSpeechNotFailed } from '../speech/readiness';
import { spendMailBudget } from './mailBudget';
import { lastRoundOn, openRoundOf, peopleAmong, type Approvals } from './records';
import { carryOut, type Change } from './roundEffects';

function columnsOf(approvals: Approvals, { round }: Step) {
  const stage = openStageOf(round);
  const awaited = peopleAmong(approvals, stage ? awaitedIn(stage) : []);
  return {
    status: round.status,
    stages: round.stages,
    awaitedUserIds: awaited.flatMap(({ userId }) => userId ?? []),
    isStalled: stage !== undefined && isStalled(stage),
  };
}

async function finishStep(change: Change, round: RoundRow, { effects }: Step): Promise<RoundRow> {
  const { services, tx, approvals } = change;
  for (const effect of effects) await carryOut(change, round, effect);
  // Stages that have not opened must not even learn that something happened.
  const reached = round.stages.flatMap(({ state, approverIds }) => (state === 'waiting' ? [] : approverIds));
  await services.events.linksChanged(
    tx,
    peopleAmong(approvals, reached).map(({ linkId }) => linkId),
  );
  await services.events.publish(tx, { type: 'approval.updated', projectId: round.projectId });
  return round;
}

/** Gives a command to the state machine, and stores and carries out its answer. */
export async function commandRound(
  change: Change,
  round: RoundRow,
  command: RoundCommand,
): Promise<RoundRow> {
  const { status, stages, startedAt } = round;
  const step = advanceRound(
    { status, stages, startedAt: startedAt.toISOString() },
    command,
    new Date().toISOString(),
  );
  if (typeof step === 'string')
    throw new HttpError(409, `approvals:${step}`, { number: round.versionNumber });
  const columns = columnsOf(change.approvals, step);
  await change.tx.update(approvalRounds).set(columns).where(eq(approvalRounds.id, round.id));
  return finishStep(change, { ...round, ...columns }, step);
}

/** Asking again for the version that is already up for approval changes nothing. */
export async function beginRound(change: Change, version: VersionRow): Promise<RoundRow> {
  const { services, tx, approvals, actor } = change;
  const [latest] = approvals.rounds;
  const previous = lastRoundOn(approvals, version.id);
  if (previous?.status === 'pending') return previous;
  if (previous?.status === 'approved')
    throw new HttpError(409, 'approvals:alreadyApproved', { number: version.number });
  // A link shows the newest version on it, so approvers would watch one version and decide on another.
  if (latest && latest.versionNumber > version.number) {
    throw new HttpError(409, 'approvals:newerRound', { number: latest.versionNumber });
  }
  if (!approvals.plan) throw new HttpError(409, 'approvals:noPlan');
  const empty = approvals.plan.stages.find(({ approverIds }) => approverIds.length === 0);
  if (empty) throw new HttpError(409, 'approvals:emptyStage', { stage: empty.name });

  await requireSpeechNotFailed(services, tx, version.projectId, version.timeline);
  const everyone = approvals.plan.stages.flatMap(({ approverIds }) => approverIds);
  await spendMailBudget(change, peopleAmong(approvals, everyone));

  const open = openRoundOf(approvals);
  if (open) await commandRound(change, open, { type: 'stop', status: 'superseded' });

  const startedAt = new Date();
  const step = startRound(approvals.plan.stages, startedAt.toISOString());
  const inserted = await tx
    .insert(approvalRounds)
    .values({
      projectId: version.projectId,
      number: (latest?.number ?? 0) + 1,
      versionId: version.id,
      versionNumber: version.number,
      timelineHash: version.timelineHash,
      requestedById: actor.actorUserId,
      startedAt,
      ...columnsOf(approvals, step),
    })
    .returning();
  return finishStep(change, found(inserted), step);
}
