import { and, desc, eq, type SQL } from 'drizzle-orm';
import { dismissMember } from '../approvals/dismissMember';
import type { Actor } from '../approvals/history';
import { found, HttpError } from '../core/errors';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { users, type UserRow } from '../data/schema/accounts';
import { projectMembers, projects } from '../data/schema/projects';
import { enqueueMail } from '../mail/mail';
import type { Services } from '../services';

/** The owner first, then in order of joining. */
export const listMembers = (db: Database, which: SQL | undefined) =>
  db
    .select({
      projectId: projectMembers.projectId,
      userId: projectMembers.userId,
      role: projectMembers.role,
      displayName: users.displayName,
      email: users.email,
      language: users.language,
    })
    .from(projectMembers)
    .innerJoin(users, eq(users.id, projectMembers.userId))
    .where(which)
    .orderBy(desc(eq(projectMembers.role, 'owner')), projectMembers.createdAt, users.email);

export const membership = (projectId: string, userId: string) =>
  and(eq(projectMembers.projectId, projectId), eq(projectMembers.userId, userId));

export const lockProject = async (tx: Database, projectId: string) =>
  found(await tx.select().from(projects).where(eq(projects.id, projectId)).for('no key update'));

/** Changes to a team take turns, and the project may have been handed over while this one waited. */
export async function lockOwnProject(tx: Database, projectId: string, owner: UserRow) {
  const project = await lockProject(tx, projectId);
  if (project.ownerId !== owner.id) throw new HttpError(403, 'common:owner_only');
  return project;
}

/** Sockets and media addresses check membership each time, so they end with this row. */
export async function removeMember(
  services: Services,
  tx: Database,
  leaver: { projectId: string; userId: string; actor: Actor },
): Promise<void> {
  const { projectId, userId } = leaver;
  if ((await lockProject(tx, projectId)).ownerId === userId) throw new HttpError(409, 'team:owner_stays');
  await dismissMember(services, tx, leaver);
  await tx.delete(projectMembers).where(membership(projectId, userId));
  await services.events.publish(tx, { type: 'project.updated', projectId });
  await services.events.accountsChanged(tx, [userId]);
}

export async function handOver(
  services: Services,
  tx: Database,
  { projectId, from, toUserId }: { projectId: string; from: UserRow; toUserId: string },
): Promise<void> {
  const { title } = await lockOwnProject(tx, projectId, from);
  const [heir] = await listMembers(tx, membership(projectId, toUserId));
  if (!heir) throw new HttpError(400, 'team:not_a_member', {}, { field: 'userId' });
  if (heir.userId === from.id) return;
  await tx.update(projects).set({ ownerId: heir.userId }).where(eq(projects.id, projectId));
  await tx.update(projectMembers).set({ role: 'member' }).where(membership(projectId, from.id));
  await tx.update(projectMembers).set({ role: 'owner' }).where(membership(projectId, heir.userId));
  await services.events.publish(tx, { type: 'project.updated', projectId });

  const t = translator(heir.language);
  const values = { sender: from.displayName, title, url: `${services.publicUrl}/app/projects/${projectId}` };
  await enqueueMail(services, tx, {
    to: heir.email,
    subject: t('team:owner_mail.subject', values),
    text: t('team:owner_mail.text', values),
  });
}
