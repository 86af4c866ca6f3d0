import { inArray } from 'drizzle-orm';
import type { Database } from '../data/database';
import { shareLinks } from '../data/schema/review';
import type { Services } from '../services';
import type { Actor } from './history';
import { removeApprover } from './plans';
import { lockApprovals } from './records';

/** Call when a user leaves a project or deletes their account: their personal links would still open it. */
export async function dismissMember(
  services: Services,
  tx: Database,
  { projectId, userId, actor }: { projectId: string; userId: string; actor: Actor },
): Promise<void> {
  const { people } = await lockApprovals(tx, projectId);
  const seats = people.filter((person) => person.userId === userId);
  for (const { id } of seats.filter(({ revokedAt }) => !revokedAt)) {
    await removeApprover({ services, tx, actor, approvals: await lockApprovals(tx, projectId) }, id);
  }
  // The label is a copy of their name.
  const linkIds = seats.map(({ linkId }) => linkId);
  await tx.update(shareLinks).set({ label: '' }).where(inArray(shareLinks.id, linkIds));
}
