import { approvalLimits } from '@core/approvals/options';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import type { Actor } from './history';
import type { Approver } from './records';

const perAccount = { max: approvalLimits.mailsPerDay, windowMs: 24 * 60 * 60_000 };

/**
 * Counts the people whom a member's change will write to, or throws a 429. Later stages count
 * now and not when they open, so that the limit never refuses an approver's decision.
 */
export async function spendMailBudget(
  { tx, actor }: { tx: Database; actor: Actor },
  people: Approver[],
): Promise<void> {
  for (const { email } of people) {
    if (email)
      await consumeRateLimit(tx, `approval mail ${actor.actorUserId}`, perAccount, 'approvals:tooManyMails');
  }
}
