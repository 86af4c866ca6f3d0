import { and, desc, eq, type SQL } from 'drizzle-orm';
import { mayHaveAccount } from '../accounts/signUpPolicy';
import { found, HttpError } from '../core/errors';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import { users, type UserRow } from '../data/schema/accounts';
import { projectMembers, projects } from '../data/schema/projects';
import { invitations } from '../data/schema/team';
import { enqueueMail } from '../mail/mail';
import type { Services } from '../services';
import { lockOwnProject, lockProject, membership } from './members';

const invitationsPerSender = { max: 100, windowMs: 3_600_000 };

/** The team's open apps show the change, and so do the invited person's. */
async function announce(
  { events }: Services,
  tx: Database,
  { projectId, email }: { projectId: string; email: string },
) {
  const invited = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
  await events.publish(tx, { type: 'project.updated', projectId });
  await events.accountsChanged(
    tx,
    invited.map(({ id }) => id),
  );
}

/** Inviting an address again sends its mail again. */
export async function invite(
  services: Services,
  tx: Database,
  { projectId, sender, email }: { projectId: string; sender: UserRow; email: string },
): Promise<void> {
  const { title } = await lockOwnProject(tx, projectId, sender);
  if (!(await mayHaveAccount(services.settings, tx, email)))
    throw new HttpError(400, 'team:cannot_sign_up', { email }, { field: 'email' });
  await consumeRateLimit(tx, `invitations by ${sender.id}`, invitationsPerSender);

  const [invited] = await tx.select().from(users).where(eq(users.email, email));
  if (invited && (await tx.$count(projectMembers, membership(projectId, invited.id))) > 0)
    throw new HttpError(409, 'team:already_a_member', { email }, { field: 'email' });
  await tx.insert(invitations).values({ projectId, email }).onConflictDoNothing();
  await announce(services, tx, { projectId, email });

  const t = translator((invited ?? sender).language);
  const url = `${services.publicUrl}/app`;
  const values = { sender: sender.displayName, senderEmail: sender.email, title, email, url };
  await enqueueMail(services, tx, {
    to: email,
    subject: t('team:invitation_mail.subject', values),
    text: t('team:invitation_mail.text', values),
  });
}

export const invitationsTo = (db: Database, { email }: UserRow) =>
  db
    .select({
      id: invitations.id,
      projectId: projects.id,
      title: projects.title,
      ownerName: users.displayName,
      ownerEmail: users.email,
    })
    .from(invitations)
    .innerJoin(projects, eq(projects.id, invitations.projectId))
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(eq(invitations.email, email))
    .orderBy(desc(invitations.createdAt));

export const ownInvitation = ({ email }: UserRow, id: string) =>
  and(eq(invitations.id, id), eq(invitations.email, email));

/** Withdraws or declines one. */
export async function closeInvitation(
  services: Services,
  tx: Database,
  which: SQL | undefined,
): Promise<void> {
  await announce(services, tx, found(await tx.delete(invitations).where(which).returning()));
}

/** Returns the project's id. */
export async function acceptInvitation(
  services: Services,
  tx: Database,
  user: UserRow,
  id: string,
): Promise<string> {
  const { projectId } = found(await tx.select().from(invitations).where(ownInvitation(user, id)));
  await lockProject(tx, projectId);
  await closeInvitation(services, tx, ownInvitation(user, id));
  await tx.insert(projectMembers).values({ projectId, userId: user.id, role: 'member' });
  return projectId;
}
