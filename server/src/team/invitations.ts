import { eq, sql } from 'drizzle-orm';
import { mayHaveAccount } from '../accounts/signUpPolicy';
import { HttpError } from '../core/errors';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import { users, type UserRow } from '../data/schema/accounts';
import { projectMembers } from '../data/schema/projects';
import { invitations } from '../data/schema/team';
import { enqueueMail } from '../mail/mail';
import type { Services } from '../services';
import { lockOwnProject } from './members';

const invitationsPerSender = { max: 100, windowMs: 3_600_000 };

/** Keeps an invitation and a sign-up for the same address from missing each other. */
export async function lockAddress(tx: Database, email: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`address ${email}`}, 0))`);
}

/** False if they already are one. */
async function addMember({ events }: Services, tx: Database, projectId: string, userId: string) {
  const added = await tx
    .insert(projectMembers)
    .values({ projectId, userId, role: 'member' })
    .onConflictDoNothing()
    .returning();
  await events.publish(tx, { type: 'project.updated', projectId });
  return added.length > 0;
}

export async function acceptInvitations(services: Services, tx: Database, user: UserRow): Promise<void> {
  const accepted = await tx.delete(invitations).where(eq(invitations.email, user.email)).returning();
  for (const { projectId } of accepted) await addMember(services, tx, projectId, user.id);
}

/** Inviting an address again sends its mail again. */
export async function invite(
  services: Services,
  tx: Database,
  { projectId, sender, email }: { projectId: string; sender: UserRow; email: string },
): Promise<void> {
  await lockAddress(tx, email);
  const { title } = await lockOwnProject(tx, projectId, sender);
  if (!(await mayHaveAccount(services.settings, tx, email)))
    throw new HttpError(400, 'team:cannot_sign_up', { email }, { field: 'email' });
  await consumeRateLimit(tx, `invitations by ${sender.id}`, invitationsPerSender);

  const [invited] = await tx.select().from(users).where(eq(users.email, email));
  if (!invited) {
    await tx.insert(invitations).values({ projectId, email }).onConflictDoNothing();
    await services.events.publish(tx, { type: 'project.updated', projectId });
  } else if (!(await addMember(services, tx, projectId, invited.id))) {
    throw new HttpError(409, 'team:already_a_member', { email }, { field: 'email' });
  }

  const t = translator((invited ?? sender).language);
  const url = `${services.publicUrl}/app/projects/${projectId}`;
  const values = { sender: sender.displayName, senderEmail: sender.email, title, email, url };
  await enqueueMail(services, tx, {
    to: email,
    subject: t('team:invitation_mail.subject', values),
    text: t('team:invitation_mail.text', values),
  });
}
