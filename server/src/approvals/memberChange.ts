import type { Database } from '../data/database';
import type { UserRow } from '../data/schema/accounts';
import type { Services } from '../services';
import { actorOf } from './history';
import { lockApprovals } from './records';
import type { Change } from './roundEffects';

/** Begins a change by a member of the project. */
export async function memberChange(
  services: Services,
  { tx, projectId, user }: { tx: Database; projectId: string; user: UserRow },
): Promise<Change> {
  return { services, tx, actor: actorOf(user), approvals: await lockApprovals(tx, projectId) };
}
