import type { SentApprover, SentPlan, SentStage } from '@core/approvals/plan.schema';
import { continuedStageIds, continuesApprover, planProblems } from '@core/approvals/planMatching';
import type { PlannedStage } from '@core/approvals/round.types';
import type { Language } from '@core/languages';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../core/errors';
import { translator, type Translate } from '../core/i18n';
import { approvalPlans, type PlanRow } from '../data/schema/approvals';
import { addAddress, addApprover, recordPlanEdit, revokeApprover, withAccountDetails } from './approvers';
import { formatMoment } from './formatMoment';
import { spendMailBudget } from './mailBudget';
import { loadApprovals, openRoundOf, peopleAmong, type Approvals } from './records';
import type { Change } from './roundEffects';
import { commandRound } from './rounds';

function refuseProblems(stages: Parameters<typeof planProblems>[0]): void {
  const [problem] = planProblems(stages);
  if (!problem) return;
  const { code, field, stage, name } = problem;
  throw new HttpError(400, `approvals:${code}`, { stage, name: name ?? '' }, { field });
}

/** Taking out a stage that the open round has yet to reach comes to the same as skipping it. */
function refuseHiddenSkip({ approvals, actor }: Change, keptIds: (string | undefined)[]): void {
  const dropped = openRoundOf(approvals)?.stages.find(
    ({ id, state }) => state === 'waiting' && !keptIds.includes(id),
  );
  if (dropped && actor.actorUserId !== approvals.project.ownerId)
    throw new HttpError(403, 'approvals:ownerDropsStage', { stage: dropped.name });
}

/** The stages without their people, who get entries of their own in the history. */
function outline(
  t: Translate,
  stages: Omit<PlannedStage, 'approverIds'>[],
  formatDue: (due: Date) => string,
) {
  const describe = ({ name, rule, requiresCode, dueAt }: (typeof stages)[number]) => {
    const terms = [
      t(`approvals:outline.${rule}`),
      requiresCode && t('approvals:outline.code'),
      dueAt && formatDue(new Date(dueAt)),
    ];
    return `${name} (${terms.filter(Boolean).join(', ')})`;
  };
  return stages.map(describe).join(' → ');
}

/** Who gets more mail because of an edit in mid-round: new addresses, and stages with a new due date. */
function newlyMailed(before: Approvals, after: Approvals) {
  const known = new Set(before.people.flatMap(({ id, email }) => (email ? id : [])));
  return (after.plan?.stages ?? []).flatMap(({ id, dueAt, approverIds }) => {
    const isNewDate = dueAt && dueAt !== before.plan?.stages.find((stage) => stage.id === id)?.dueAt;
    return peopleAmong(after, approverIds).filter((person) => isNewDate || !known.has(person.id));
  });
}

/** Stores a plan and applies it to the open round. Returns the project's approvals as they then are. */
async function storePlan(change: Change, plan: Omit<PlanRow, 'updatedAt'>): Promise<Approvals> {
  const { services, tx } = change;
  const row = { ...plan, updatedAt: new Date() };
  await tx
    .insert(approvalPlans)
    .values(row)
    .onConflictDoUpdate({ target: approvalPlans.projectId, set: row });
  const approvals = await loadApprovals(tx, plan.projectId);
  const round = openRoundOf(approvals);
  if (round) {
    await spendMailBudget(change, newlyMailed(change.approvals, approvals));
    await commandRound({ ...change, approvals }, round, { type: 'replan', plan: plan.stages });
  } else await services.events.publish(tx, { type: 'approval.updated', projectId: plan.projectId });
  if (plan.allowDownload !== change.approvals.plan?.allowDownload) {
    await services.events.linksChanged(
      tx,
      approvals.people.map(({ linkId }) => linkId),
    );
  }
  return approvals;
}

async function seatApprovers(change: Change, stage: SentStage & { id: string }): Promise<string[]> {
  const { approvals } = change;
  const seated = approvals.plan?.stages.find(({ id }) => id === stage.id)?.approverIds ?? [];
  const candidates = new Set(peopleAmong(approvals, seated));
  const ids: string[] = [];
  for (const sent of stage.approvers) {
    const kept = [...candidates].find((stored) => continuesApprover(stored, sent));
    if (kept) candidates.delete(kept);
    if (kept && !kept.email && sent.email) await addAddress(change, kept, sent.email);
    ids.push(kept?.id ?? (await addApprover(change, stage, sent)));
  }
  return ids;
}

export async function setPlan(change: Change, sent: SentPlan, language: Language): Promise<Approvals> {
  const { tx, approvals } = change;
  const projectId = approvals.project.id;
  const before = approvals.plan?.stages ?? [];
  const staffed = before.map((stage) => ({ ...stage, approvers: peopleAmong(approvals, stage.approverIds) }));
  const ids = continuedStageIds(staffed, sent.stages);
  const sentStages = [];
  for (const [index, stage] of sent.stages.entries()) {
    const id = ids[index] ?? randomUUID();
    const isNewDate = stage.dueAt !== before.find((stored) => stored.id === id)?.dueAt;
    if (stage.dueAt && isNewDate && new Date(stage.dueAt) <= new Date()) {
      throw new HttpError(
        400,
        'approvals:duePassed',
        { stage: stage.name },
        { field: `stages.${index}.dueAt` },
      );
    }
    sentStages.push({ ...stage, id, approvers: await withAccountDetails(tx, projectId, stage.approvers) });
  }
  refuseProblems(sentStages);
  refuseHiddenSkip(change, ids);

  const { allowDownload, timeZone } = sent;
  const [outlineBefore, detail] = [before, sentStages].map((stages) =>
    outline(translator(language), stages, (due) => formatMoment(due, language, timeZone)),
  );
  if (detail !== outlineBefore) await recordPlanEdit(change, { kind: 'plan_changed', detail });

  const stages: PlannedStage[] = [];
  for (const stage of sentStages) {
    const { approvers: _, ...settings } = stage;
    stages.push({ ...settings, approverIds: await seatApprovers(change, stage) });
  }
  const staying = stages.flatMap(({ approverIds }) => approverIds);
  for (const stage of before) {
    const leaving = peopleAmong(approvals, stage.approverIds).filter(({ id }) => !staying.includes(id));
    for (const approver of leaving) await revokeApprover(change, stage, approver);
  }
  return storePlan(change, { projectId, stages, allowDownload, timeZone, language });
}

/** Ends an approver's link. A successor takes their place, with a new link even if they are the same person. */
export async function removeApprover(
  change: Change,
  approverId: string,
  successor?: SentApprover,
): Promise<Approvals> {
  const { tx, approvals } = change;
  const { plan } = approvals;
  const stage = plan?.stages.find(({ approverIds }) => approverIds.includes(approverId));
  const [approver] = peopleAmong(approvals, [approverId]);
  if (!plan || !stage || !approver) throw new HttpError(404, 'approvals:unknownApprover');

  const newcomers = await withAccountDetails(tx, plan.projectId, successor ? [successor] : []);
  const others = peopleAmong(approvals, stage.approverIds).filter((other) => other !== approver);
  if (successor) {
    refuseProblems([{ ...stage, approvers: [...others, ...newcomers] }]);
  }
  await revokeApprover(change, stage, approver);
  const newIds: string[] = [];
  for (const newcomer of newcomers) newIds.push(await addApprover(change, stage, newcomer));
  const approverIds = stage.approverIds.flatMap((id) => (id === approverId ? newIds : id));
  const stages = plan.stages.map((other) => (other === stage ? { ...stage, approverIds } : other));
  return storePlan(change, { ...plan, stages });
}
