import { reviewLimits } from '@core/review/reviewLimits';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { consumeRateLimit, resetRateLimit } from '../data/rateLimit';
import { reviewers, shareLinks, type ShareLinkRow } from '../data/schema/review';
import type { Services } from '../services';

// NFKC lets a Japanese keyboard's full-width digits open a link.
const signed = (linkId: string, passcode: string) => `${linkId} ${passcode.normalize('NFKC')}`;

/** A new passcode shuts out everyone who came in before, until they enter it. `null` removes it. */
export async function setPasscode(
  { secrets }: Services,
  tx: Database,
  link: ShareLinkRow,
  passcode: string | null,
) {
  const passcodeHash = passcode && secrets.sign('passcode', signed(link.id, passcode));
  if (passcodeHash === link.passcodeHash) return;
  const passcodeCount = link.passcodeCount + (passcodeHash ? 1 : 0);
  await tx.update(shareLinks).set({ passcodeHash, passcodeCount }).where(eq(shareLinks.id, link.id));
  if (passcodeHash)
    await tx
      .update(reviewers)
      .set({ lockedTokenHash: sql`${reviewers.tokenHash}`, tokenHash: null })
      .where(and(eq(reviewers.linkId, link.id), isNotNull(reviewers.tokenHash)));
}

/** Call it outside of a transaction, so that wrong guesses count. */
export async function requirePasscode(
  { db, secrets }: Services,
  link: ShareLinkRow,
  guess: string | undefined,
  address: string,
) {
  if (!link.passcodeHash) return;
  if (!guess) throw new HttpError(401, 'review:passcode_needed', {}, { field: 'passcode' });
  // The tighter limit is for each address, so that one guesser does not lock everyone out.
  const guesser = `passcode ${link.id} ${address}`;
  await consumeRateLimit(db, guesser, reviewLimits.passcodeGuessesPerAddress);
  await consumeRateLimit(db, `passcode ${link.id}`, reviewLimits.passcodeGuessesPerLink);
  if (!secrets.verify('passcode', signed(link.id, guess), link.passcodeHash))
    throw new HttpError(401, 'review:wrong_passcode', {}, { field: 'passcode' });
  await resetRateLimit(db, guesser);
}
