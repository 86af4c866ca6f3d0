import type { Database } from '../data/database';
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
  for (const { id } of people.filter((person) => person.userId === userId && !person.revokedAt)) {
    await removeApprover({ services, tx, actor, approvals: await lockApprovals(tx, projectId) }, id);
  }
}
