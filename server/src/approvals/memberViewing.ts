import { reachedStageOf } from '@core/approvals/roundQueries';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import type { UserRow } from '../data/schema/accounts';
import type { VersionRow } from '../data/schema/projects';
import { reviewers } from '../data/schema/review';
import { recordViewing } from '../review/viewings';
import type { Services } from '../services';
import { lastRoundOn, loadApprovals } from './records';

/** Counts what a member plays in the app as watched on their personal link. Anyone who is not asked leaves no trace. */
export async function recordMemberViewing(
  services: Services,
  tx: Database,
  user: UserRow,
  version: VersionRow,
  watchedMs: number,
): Promise<void> {
  const approvals = await loadApprovals(tx, version.projectId);
  const round = lastRoundOn(approvals, version.id);
  for (const { id, linkId, userId, revokedAt } of approvals.people) {
    if (userId !== user.id || revokedAt || !round || !reachedStageOf(round, id)) continue;
    // The app stands on the link as one reviewer, who has no token, and no name to outlive the account.
    const rows = await tx
      .insert(reviewers)
      .values({ id, linkId, name: '', language: user.language })
      .onConflictDoUpdate({ target: reviewers.id, set: { linkId } })
      .returning();
    await recordViewing(services, tx, found(rows), version, watchedMs);
  }
}
