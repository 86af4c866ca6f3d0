import { and, eq, gt } from 'drizzle-orm';
import { sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { passkeySteps } from '../data/schema/accounts';

/** What a step is for, followed by everything that its finisher must know. */
type Step = `${'sign-in' | 'add' | 'hand-over'} ${string}`;

export const stepLifeMs = 5 * 60_000;

const whileOpen = (step: Step) =>
  and(eq(passkeySteps.key, sha256(step)), gt(passkeySteps.expiresAt, new Date()));

export async function openStep(db: Database, step: Step, userId?: string): Promise<void> {
  const expiresAt = new Date(Date.now() + stepLifeMs);
  await db.insert(passkeySteps).values({ key: sha256(step), userId, expiresAt });
}

export const findStep = async (db: Database, step: Step) =>
  (await db.select().from(passkeySteps).where(whileOpen(step))).at(0);

/** Of two callers, only one gets the step. */
export const takeStep = async (db: Database, step: Step) =>
  (await db.delete(passkeySteps).where(whileOpen(step)).returning()).at(0);

/** Passkeys belong to the host of the public address, whichever address a request came by. */
export function relyingParty(publicUrl: string) {
  return { expectedOrigin: publicUrl, expectedRPID: new URL(publicUrl).hostname };
}
