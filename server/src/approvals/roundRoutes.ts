import { HttpError } from '../core/errors';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import type { RoundRow } from '../data/schema/approvals';
import type { Router } from '../http/router';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { decide, roundToAnswer } from './decisions';
import { memberChange } from './memberChange';
import { recordMemberViewing } from './memberViewing';
import { openWork } from './openWork';
import { presentPlan, presentRound } from './present';
import { lastRoundOn, loadApprovals, peopleAmong, type Approvals } from './records';
import { nudge } from './reminders';
import type { Change } from './roundEffects';
import { beginRound, commandRound } from './rounds';

function requireRound({ approvals }: Change, versionId: string): RoundRow {
  const round = lastRoundOn(approvals, versionId);
  if (!round) throw new HttpError(409, 'approvals:noRound');
  return round;
}

/** The approver whom the signed-in user is, and the round that they are answering. */
function ownSeat({ approvals, actor }: Change, approverId: string, versionId: string) {
  const [approver] = peopleAmong(approvals, [approverId]);
  if (!approver || approver.revokedAt || approver.userId !== actor.actorUserId)
    throw new HttpError(403, 'approvals:notAsked');
  return { approver, round: roundToAnswer(approvals, approver, versionId) };
}

export function roundRoutes(services: Services, router: Router): void {
  async function versionApproval(
    { tx, approvals }: { tx: Database; approvals: Approvals },
    t: Translate,
    round?: RoundRow,
  ) {
    if (!round || round.status === 'cancelled')
      return { status: 'none' as const, stages: [], roundNumber: null };
    const { stages } = await presentRound(services, tx, t, approvals, round);
    return { status: round.status, stages, roundNumber: round.number };
  }

  router.handle('GET /projects/:id/approval', async ({ projectId, t }) => {
    const approvals = await loadApprovals(services.db, projectId);
    const [latest] = approvals.rounds;
    return {
      plan: presentPlan(services, t, approvals),
      round: latest ? await presentRound(services, services.db, t, approvals, latest) : null,
      versions: approvals.rounds
        .filter((round) => round === lastRoundOn(approvals, round.versionId))
        .map(({ versionId, versionNumber, status }) => ({ id: versionId, number: versionNumber, status })),
    };
  });

  router.handle('GET /projects/:id/open-work', ({ projectId }) => openWork(services.db, projectId));

  router.handle('GET /versions/:id/approval', async ({ projectId, params, t }) => {
    const approvals = await loadApprovals(services.db, projectId);
    return versionApproval({ tx: services.db, approvals }, t, lastRoundOn(approvals, params.id));
  });

  router.transact('POST /versions/:id/approval', async (call) => {
    const change = await memberChange(services, call);
    const version = await loadVersion(call.tx, call.projectId, call.params.id);
    return versionApproval(change, call.t, await beginRound(change, version));
  });

  router.transact('POST /versions/:id/approval/cancel', async (call) => {
    const change = await memberChange(services, call);
    const round = requireRound(change, call.params.id);
    return versionApproval(
      change,
      call.t,
      await commandRound(change, round, { type: 'stop', status: 'cancelled' }),
    );
  });

  router.transact('POST /versions/:id/approval/skip', async (call) => {
    const change = await memberChange(services, call);
    const round = requireRound(change, call.params.id);
    return versionApproval(change, call.t, await commandRound(change, round, { type: 'skip', ...call.body }));
  });

  router.transact('POST /versions/:id/approval/nudge', async (call) => {
    const change = await memberChange(services, call);
    const round = requireRound(change, call.params.id);
    return { names: await nudge(services, call.tx, { ...change, round, ...call.body }) };
  });

  router.transact('PUT /versions/:id/approval/progress', async ({ tx, projectId, params, user, body }) => {
    const version = await loadVersion(tx, projectId, params.id);
    await recordMemberViewing(services, tx, user, version, body.watchedMs);
  });

  router.transact('POST /versions/:id/decisions', async (call) => {
    const change = await memberChange(services, call);
    const { approver, round } = ownSeat(change, call.body.approverId, call.params.id);
    const asComment = {
      author: { authorName: call.user.displayName, authorUserId: call.user.id },
      audienceId: null,
    };
    const decided = await decide(change, round, approver, {
      ...call.body,
      identifiedBy: 'account',
      asComment,
    });
    return versionApproval(change, call.t, decided);
  });

  router.transact('POST /versions/:id/decisions/withdraw', async (call) => {
    const change = await memberChange(services, call);
    const { round } = ownSeat(change, call.body.approverId, call.params.id);
    return versionApproval(
      change,
      call.t,
      await commandRound(change, round, { type: 'withdraw', ...call.body }),
    );
  });
}
