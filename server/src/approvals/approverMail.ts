import type { ReminderKind } from '@core/approvals/reminders';
import { awaitedIn, openStageOf, reachedStageOf } from '@core/approvals/roundQueries';
import { eq } from 'drizzle-orm';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { users } from '../data/schema/accounts';
import { approvalRounds, type RoundRow } from '../data/schema/approvals';
import { mailQueue, sendMailNow } from '../mail/mail';
import { linkUrl } from '../review/linkAddress';
import type { Services } from '../services';
import { formatMoment } from './formatMoment';
import { nameOrDeleted } from './history';
import { loadApprovals, peopleAmong, type Approver } from './records';

interface MailJob {
  kind: 'request' | 'nudge' | ReminderKind | 'approved';
  roundId: string;
  approverId: string;
}

export const approverMailQueue = defineQueue<MailJob>('approver-mail', mailQueue.options);

export async function mailApprovers(
  { jobs }: Services,
  tx: Database,
  kind: MailJob['kind'],
  round: RoundRow,
  people: Approver[],
): Promise<void> {
  for (const { id, email } of people) {
    if (email) await jobs.enqueue(tx, approverMailQueue, { kind, roundId: round.id, approverId: id });
  }
}

/** Written only now, so that a mail held up by an outage is dropped once nobody waits for its reader. */
export async function sendApproverMail(services: Services, job: MailJob, jobId: string): Promise<void> {
  const { db } = services;
  const [row] = await db
    .select({ round: approvalRounds, sender: { name: users.displayName, address: users.email } })
    .from(approvalRounds)
    .leftJoin(users, eq(users.id, approvalRounds.requestedById))
    .where(eq(approvalRounds.id, job.roundId));
  if (!row) return;
  const approvals = await loadApprovals(db, row.round.projectId);
  const { plan, project } = approvals;
  const [approver] = peopleAmong(approvals, [job.approverId]);
  if (!plan || !approver?.email || approver.revokedAt) return;
  const stage = openStageOf(row.round);
  if (job.kind !== 'approved' && !(stage && awaitedIn(stage).includes(approver.id))) return;

  const language = approver.language ?? plan.language;
  const t = translator(language);
  const dueAt = stage?.dueAt ? new Date(stage.dueAt) : undefined;
  const seenBefore = approvals.rounds.find(
    (round) => round.versionNumber < row.round.versionNumber && reachedStageOf(round, approver.id),
  );
  const words = (key: string) =>
    t(`approvals:mail.${key}`, {
      name: approver.name,
      sender: nameOrDeleted(t, row.sender?.name),
      title: project.title,
      version: row.round.versionNumber,
      earlier: seenBefore?.versionNumber,
      message: stage?.message,
      date: dueAt && formatMoment(dueAt, language, plan.timeZone),
    });
  const paragraphs = [
    words('greeting'),
    words(`${job.kind}.lead`),
    job.kind === 'request' && seenBefore && words('request.again'),
    stage?.message && words('message'),
    dueAt && words(dueAt > new Date() ? 'due' : 'wasDue'),
    stage && words('open'),
    linkUrl(services, approver.linkId),
    words('personal'),
  ];
  const text = paragraphs.filter(Boolean).join('\n\n');
  const subject = words(`${job.kind}.subject`);
  await sendMailNow(services, { to: approver.email, replyTo: row.sender ?? undefined, subject, text }, jobId);
}
