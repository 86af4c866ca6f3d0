import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { passkeys, users, type UserRow } from '../data/schema/accounts';
import { approvalHistory, approvers } from '../data/schema/approvals';
import { assets } from '../data/schema/media';
import { projectMembers, projects } from '../data/schema/projects';
import { comments, reviewers, shareLinks } from '../data/schema/review';
import { invitations } from '../data/schema/team';
import { removeAssets } from '../media/cleanUp';
import { deleteProject } from '../projects/deleteProject';
import { deleteComment } from '../review/writeComments';
import type { Services } from '../services';
import { removeMember } from '../team/members';
import { endSessions } from './sessions';

export const eraseAccountQueue = defineQueue<{ userId: string }>('erase-account', {
  retryLimit: 100,
  retryDelayMax: 6 * 3600,
});

const projectsOwnedBy = (db: Database, userId: string) =>
  db.select({ id: projects.id }).from(projects).where(eq(projects.ownerId, userId));

async function closeOwnProjects({ events }: Services, tx: Database, userId: string): Promise<void> {
  // A hand-over that is under way finishes first.
  const ids = (await projectsOwnedBy(tx, userId).for('no key update')).map(({ id }) => id);
  const links = await tx
    .update(shareLinks)
    .set({ revokedAt: new Date() })
    .where(inArray(shareLinks.projectId, ids))
    .returning();
  const members = await tx.delete(projectMembers).where(inArray(projectMembers.projectId, ids)).returning();
  await tx.delete(invitations).where(inArray(invitations.projectId, ids));
  await events.linksChanged(
    tx,
    links.map(({ id }) => id),
  );
  await events.accountsChanged(tx, [...new Set(members.map((member) => member.userId))]);
}

/** Ends every way in at once, frees the address for a new account, and leaves the rest to `eraseAccount`. */
export async function closeAccount(
  services: Services,
  tx: Database,
  { id: userId, email }: UserRow,
): Promise<void> {
  await tx
    .update(users)
    .set({ deleteRequestedAt: new Date(), email: `${userId}@deleted.invalid`, passwordHash: null })
    .where(eq(users.id, userId));
  await tx.delete(passkeys).where(eq(passkeys.userId, userId));
  await tx.delete(invitations).where(eq(invitations.email, email));
  await endSessions(services, tx, userId);
  await closeOwnProjects(services, tx, userId);
  const memberships = await tx.select().from(projectMembers).where(eq(projectMembers.userId, userId));
  for (const { projectId } of memberships)
    await removeMember(services, tx, { projectId, userId, actor: { actorUserId: userId } });
  await services.jobs.enqueue(tx, eraseAccountQueue, { userId });
}

/** What they wrote in other people's projects, signed in or through an approver's personal link. */
async function eraseTraces(services: Services, tx: Database, user: UserRow): Promise<void> {
  const nobody = translator(user.language)('approvals:deletedUser');
  const ownLinks = tx.select({ id: approvers.linkId }).from(approvers).where(eq(approvers.userId, user.id));
  const written = await tx
    .update(comments)
    .set({ authorName: nobody })
    .where(or(eq(comments.authorUserId, user.id), inArray(comments.shareLinkId, ownLinks)))
    .returning();
  for (const comment of written) await deleteComment(services, tx, comment);
  await tx.update(shareLinks).set({ label: '' }).where(inArray(shareLinks.id, ownLinks));
  await tx
    .update(reviewers)
    .set({ name: nobody, email: null, emailConfirmed: false })
    .where(inArray(reviewers.linkId, ownLinks));
  await tx.update(approvalHistory).set({ actorName: null }).where(eq(approvalHistory.actorUserId, user.id));
}

/** A transaction for each project, so that a retry goes on where the last attempt stopped. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  const { db } = services;
  for (const { id } of await projectsOwnedBy(db, userId))
    await db.transaction((tx) => deleteProject(services, tx, id));
  await db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;
    await removeAssets(services, tx, and(eq(assets.uploaderId, userId), isNull(assets.projectId)));
    await eraseTraces(services, tx, user);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
