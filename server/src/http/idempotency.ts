import { eq } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import { sha256, type Secrets } from '../core/secrets';
import type { Database } from '../data/database';
import { idempotentRequests } from '../data/schema/system';

/**
 * Runs `act` unless a request with this identity has already committed, and gives the first answer again.
 * The record is part of the transaction, so a twin that arrives meanwhile waits for the outcome.
 */
export async function atMostOnce(
  tx: Database,
  secrets: Secrets,
  { identity, body }: { identity: string; body: unknown },
  act: () => Promise<string>,
): Promise<string> {
  const key = sha256(identity);
  const bodyHash = sha256(JSON.stringify(body ?? null));
  const thisRequest = eq(idempotentRequests.key, key);
  const [claimed] = await tx
    .insert(idempotentRequests)
    .values({ key, bodyHash })
    .onConflictDoNothing()
    .returning();
  if (claimed) {
    const answer = await act();
    await tx
      .update(idempotentRequests)
      .set({ answer: secrets.encrypt('answer', answer) })
      .where(thisRequest);
    return answer;
  }
  const earlier = found(await tx.select().from(idempotentRequests).where(thisRequest));
  if (earlier.bodyHash !== bodyHash) throw new HttpError(422, 'common:idempotency_key_reused');
  return secrets.decrypt('answer', earlier.answer ?? '');
}
