import type { AnnouncedEvent, ProjectEvent } from '@core/api/events';
import type { NotificationSettings } from '@core/api/notifications.routes';
import { eq } from 'drizzle-orm';
import { lastRoundOn, loadApprovals, peopleAmong } from '../approvals/records';
import type { Database } from '../data/database';
import { users } from '../data/schema/accounts';
import { approvers } from '../data/schema/approvals';
import { notifications } from '../data/schema/notifications';
import { projectMembers } from '../data/schema/projects';
import { comments } from '../data/schema/review';
import type { Services } from '../services';
import { mailNewsSoon } from './newsMail';

const toggles: Record<AnnouncedEvent, keyof NotificationSettings> = {
  'comment.created': 'comments',
  'review.finished': 'comments',
  'revision.completed': 'revisions',
  'approval.requested': 'approvals',
  'approval.stage_opened': 'approvals',
  'approval.decided': 'approvals',
  'approval.approved': 'approvals',
  'approval.changes_requested': 'approvals',
};

type Announcement = ProjectEvent & { type: AnnouncedEvent };

// A request for changes is also an event of its own.
const isNews = (event: ProjectEvent): event is Announcement =>
  event.type in toggles && event.decision !== 'request_changes';

/** A member who comments through their personal approval link is still that member. */
async function authorOf(tx: Database, commentId: string) {
  const [approver] = await tx
    .select({ userId: approvers.userId })
    .from(comments)
    .innerJoin(approvers, eq(approvers.linkId, comments.shareLinkId))
    .where(eq(comments.id, commentId));
  return approver?.userId;
}

/** The members to whom the approval flow itself mails this news. */
async function mailedAsApprovers(tx: Database, { type, projectId, versionId }: Announcement) {
  const asks = type === 'approval.requested' || type === 'approval.stage_opened';
  if (!versionId || !(asks || type === 'approval.approved')) return [];
  const approvals = await loadApprovals(tx, projectId);
  const stages = lastRoundOn(approvals, versionId)?.stages ?? [];
  const stage = asks ? stages.find(({ state }) => state === 'open') : stages.at(-1);
  if (!stage || !(asks || approvals.plan?.allowDownload)) return [];
  return peopleAmong(approvals, stage.approverIds).map(({ userId }) => userId);
}

export async function recordNews(services: Services, tx: Database, event: ProjectEvent): Promise<void> {
  if (!isNews(event)) return;
  const { type, projectId, actorName, versionNumber } = event;
  const commentId = type === 'comment.created' ? event.itemId : undefined;
  const actorUserId = event.actorUserId ?? (commentId ? await authorOf(tx, commentId) : undefined);
  const members = await tx
    .select({ userId: users.id, wants: users.notificationSettings })
    .from(projectMembers)
    .innerJoin(users, eq(users.id, projectMembers.userId))
    .where(eq(projectMembers.projectId, projectId))
    // Someone who is leaving at this moment must not make the event's own transaction fail.
    .for('key share', { of: projectMembers, skipLocked: true });
  const readers = members.filter(({ userId, wants }) => userId !== actorUserId && wants[toggles[type]]);
  if (readers.length === 0) return;

  const alreadyMailed = await mailedAsApprovers(tx, event);
  const details = { actorName, versionNumber, ...(type === 'approval.stage_opened' && { text: event.text }) };
  for (const { userId, wants } of readers) {
    const awaitsMail = wants.mail && !alreadyMailed.includes(userId);
    await tx
      .insert(notifications)
      .values({ projectId, userId, actorUserId, commentId, type, details, awaitsMail });
    if (awaitsMail) await mailNewsSoon(services, tx, userId);
  }
}
