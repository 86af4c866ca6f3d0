import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { and, eq } from 'drizzle-orm';
import { found, HttpError, notFound } from '../core/errors';
import type { Database } from '../data/database';
import { passkeys, users, type UserRow } from '../data/schema/accounts';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { findStep, openStep, relyingParty, stepLifeMs, takeStep } from './passkeySteps';
import { limitSignIns } from './sessions';

const mostPasskeys = 50;

const passkeysOf = (db: Database, userId: string) =>
  db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);

function ownPasskey(user: UserRow, id: string) {
  if (!/^[\w-]+$/.test(id)) throw notFound();
  return and(eq(passkeys.userId, user.id), eq(passkeys.id, id));
}

async function creationOptions({ db, publicUrl }: Services, user: UserRow, challenge?: string) {
  const existing = await passkeysOf(db, user.id);
  if (existing.length >= mostPasskeys)
    throw new HttpError(409, 'accounts:too_many_passkeys', { max: mostPasskeys });
  const options = await generateRegistrationOptions({
    rpName: 'Video Review Editing',
    rpID: relyingParty(publicUrl).expectedRPID,
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    challenge: challenge && Buffer.from(challenge, 'base64url'),
    timeout: stepLifeMs,
    excludeCredentials: existing.map(({ id }) => ({ id })),
    // Signing in asks for no address, so the authenticator must remember the account.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { ...options };
}

export function passkeyListRoutes(router: Router, services: Services): void {
  const { db, events } = services;

  router.handle('GET /account/passkeys', async ({ user }) => ({
    items: await passkeysOf(db, user.id),
    nextCursor: null,
  }));

  router.handle('POST /account/passkeys/challenge', async ({ user, request }) => {
    await limitSignIns(services, 'passkey', request.ip);
    const options = await creationOptions(services, user);
    await openStep(db, `add ${options.challenge}`, user.id);
    return options;
  });

  // The phone's browser only creates the credential. Adding it still takes the app's session.
  router.handle('POST /auth/passkey/creation-options', async ({ body: { challenge } }) => {
    const step = await findStep(db, `add ${challenge}`);
    if (!step?.userId) throw new HttpError(410, 'accounts:passkey_expired');
    const user = found(await db.select().from(users).where(eq(users.id, step.userId)));
    return creationOptions(services, user, challenge);
  });

  router.transact('POST /account/passkeys', async ({ tx, user, body, t }) => {
    const result = await verifyRegistrationResponse({
      ...relyingParty(services.publicUrl),
      response: { ...body.credential, clientExtensionResults: {} },
      expectedChallenge: async (challenge) => (await takeStep(tx, `add ${challenge}`))?.userId === user.id,
    }).catch(() => undefined);
    if (!result?.verified) throw new HttpError(400, 'accounts:passkey_refused');
    const { id, publicKey, counter } = result.registrationInfo.credential;
    const number = (await passkeysOf(tx, user.id)).length + 1;
    const [added] = await tx
      .insert(passkeys)
      .values({
        id,
        userId: user.id,
        label: body.label ?? t('accounts:passkey_label', { number }),
        publicKey: Buffer.from(publicKey).toString('base64url'),
        counter,
      })
      .onConflictDoNothing()
      .returning();
    if (!added) throw new HttpError(400, 'accounts:passkey_refused');
    await events.accountsChanged(tx, [user.id]);
    return added;
  });

  router.transact('PATCH /account/passkeys/:passkey', async ({ tx, user, params, body }) => {
    await events.accountsChanged(tx, [user.id]);
    return found(await tx.update(passkeys).set(body).where(ownPasskey(user, params.passkey)).returning());
  });

  router.transact('DELETE /account/passkeys/:passkey', async ({ tx, user, params }) => {
    found(await tx.delete(passkeys).where(ownPasskey(user, params.passkey)).returning());
    await events.accountsChanged(tx, [user.id]);
  });
}
