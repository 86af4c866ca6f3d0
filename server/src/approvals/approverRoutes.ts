import { awaitedIn, reachedStageOf, verdictOf } from '@core/approvals/roundQueries';
import { and, eq } from 'drizzle-orm';
import { HttpError, linkInactive } from '../core/errors';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { approvers, type RoundRow } from '../data/schema/approvals';
import { comments, type ReviewerRow, type ShareLinkRow } from '../data/schema/review';
import type { Router } from '../http/router';
import { mailCode, redeemCode } from '../mail/mailedCodes';
import { isOpen } from '../review/resolution';
import type { Services } from '../services';
import { commentsOnLink, decide, hasCommented, roundsReaching, roundToAnswer } from './decisions';
import { nameOrDeleted } from './history';
import { dateOrNull, presentVerdict } from './present';
import { loadApprovals, lockApprovals, type Approvals, type Approver } from './records';
import { commandRound } from './rounds';

/** Someone on an approver's personal link. */
interface Visit {
  approvals: Approvals;
  approver: Approver;
  reviewer: ReviewerRow;
}

interface Caller {
  link: ShareLinkRow;
  reviewer: ReviewerRow;
}

function visitOf(approvals: Approvals, { link, reviewer }: Caller): Visit {
  const approver = approvals.people.find(({ linkId }) => linkId === link.id);
  if (!approver) throw new HttpError(403, 'approvals:notAnApprover');
  // The link was checked before the lock was taken.
  if (approver.revokedAt) throw linkInactive();
  return { approvals, approver, reviewer };
}

const isVerified = ({ approver, reviewer }: Visit, round: RoundRow) =>
  approver.verifiedReviewerId === reviewer.id && approver.verifiedRoundId === round.id;

function needsCode(visit: Visit, round: RoundRow): boolean {
  const stage = reachedStageOf(round, visit.approver.id);
  return stage?.state === 'open' && stage.requiresCode && !isVerified(visit, round);
}

async function presentRequest(db: Database, t: Translate, visit: Visit, round: RoundRow) {
  const { approvals, approver } = visit;
  const stage = reachedStageOf(round, approver.id);
  if (!stage) throw new HttpError(409, 'approvals:notAsked');
  const approved = [round, ...roundsReaching(approvals, approver)].find(
    ({ status }) => status === 'approved',
  );
  const stageState = stage.state === 'open' ? 'open' : 'passed';
  return {
    approverName: nameOrDeleted(t, approver.name),
    versionId: round.versionId,
    versionNumber: round.versionNumber,
    state: round.status === 'pending' ? stageState : round.status,
    isAwaited: awaitedIn(stage).includes(approver.id),
    message: stage.message,
    dueAt: dateOrNull(stage.dueAt),
    needsCode: needsCode(visit, round),
    verdict: presentVerdict(verdictOf(stage, approver.id)),
    hasCommented: await hasCommented(db, approver, round.versionId),
    openComments: await db
      .select({ id: comments.id, timeMs: comments.timeMs, text: comments.text })
      .from(comments)
      .where(and(commentsOnLink(approver.linkId), isOpen))
      .orderBy(comments.timeMs),
    approvedVersion: approved ? { id: approved.versionId, number: approved.versionNumber } : null,
    canDownload: Boolean(approved && approvals.plan?.allowDownload),
  } as const;
}

/** What an approver can do on their personal link. */
export function approverRoutes(services: Services, router: Router): void {
  const { db } = services;

  async function beginAnswer(call: Caller & { tx: Database; body: { versionId: string } }) {
    const { tx, link, reviewer, body } = call;
    const visit = visitOf(await lockApprovals(tx, link.projectId), call);
    const { approvals, approver } = visit;
    const round = roundToAnswer(approvals, approver, body.versionId);
    if (needsCode(visit, round)) throw new HttpError(403, 'approvals:codeNeeded');
    const actor = { actorName: approver.name ?? undefined, actorUserId: approver.userId ?? undefined };
    // Only for guests: this part of an entry could not be blanked with a deleted account.
    const enteredName = approver.userId || reviewer.name === approver.name ? undefined : reviewer.name;
    return { visit, round, change: { services, tx, approvals, actor, enteredName } };
  }

  async function codeFor(call: Caller) {
    const visit = visitOf(await loadApprovals(db, call.link.projectId), call);
    const { approvals, approver } = visit;
    const [round] = roundsReaching(approvals, approver);
    if (!round || !approver.email || !needsCode(visit, round))
      throw new HttpError(409, 'approvals:codeNotNeeded');
    return { ...visit, round, use: { purpose: `decision ${approver.id}`, email: approver.email } };
  }

  router.handle('GET /review/:token/approval', async (call) => {
    if (!call.link.personal) return { request: null };
    const visit = visitOf(await loadApprovals(db, call.projectId), call);
    const [round] = roundsReaching(visit.approvals, visit.approver);
    return { request: round ? await presentRequest(db, call.t, visit, round) : null };
  });

  router.handle('POST /review/:token/approval/code', async (call) => {
    const { approvals, use } = await codeFor(call);
    await mailCode(services, use, (code) => {
      const words = (key: string) =>
        call.t(`approvals:mail.code.${key}`, { code, title: approvals.project.title });
      return { subject: words('subject'), text: `${words('lead')}\n\n${words('warning')}` };
    });
  });

  router.handle('POST /review/:token/approval/verify', async (call) => {
    const { approver, round, use } = await codeFor(call);
    // Not a 401, which tells the Review page to ask for a name again.
    await redeemCode(
      services,
      use,
      call.body.code,
      new HttpError(400, 'common:wrong_code', {}, { field: 'code' }),
    );
    await db
      .update(approvers)
      .set({ verifiedReviewerId: call.reviewer.id, verifiedRoundId: round.id })
      .where(eq(approvers.id, approver.id));
  });

  router.transact('POST /review/:token/decisions', async (call) => {
    const { visit, round, change } = await beginAnswer(call);
    const identifiedBy = isVerified(visit, round) ? 'verified_email' : 'personal_link';
    const { link, reviewer } = call;
    const author = { authorName: reviewer.name, reviewerId: reviewer.id, shareLinkId: link.id };
    const asComment = { author, audienceId: link.audienceId };
    const decided = await decide(change, round, visit.approver, { ...call.body, identifiedBy, asComment });
    return presentRequest(call.tx, call.t, visit, decided);
  });

  router.transact('POST /review/:token/decisions/withdraw', async (call) => {
    const { visit, round, change } = await beginAnswer(call);
    const reopened = await commandRound(change, round, { type: 'withdraw', approverId: visit.approver.id });
    return presentRequest(call.tx, call.t, visit, reopened);
  });
}
