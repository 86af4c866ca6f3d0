import { createHash } from 'node:crypto';
import type { SignedChallenge } from '@core/api/accounts.routes';
import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { eq } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import { randomToken } from '../core/secrets';
import { passkeys } from '../data/schema/accounts';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { openStep, relyingParty, stepLifeMs, takeStep } from './passkeySteps';
import { limitSignIns, startSession } from './sessions';

const refused = () => new HttpError(401, 'accounts:passkey_refused');

/** Returns the id of the user whose passkey signed an open challenge. */
async function signerOf({ db, publicUrl }: Services, credential: SignedChallenge): Promise<string> {
  const [passkey] = await db.select().from(passkeys).where(eq(passkeys.id, credential.id));
  if (!passkey) throw new HttpError(401, 'accounts:passkey_unknown');
  const result = await verifyAuthenticationResponse({
    ...relyingParty(publicUrl),
    response: { ...credential, clientExtensionResults: {} },
    credential: { ...passkey, publicKey: Buffer.from(passkey.publicKey, 'base64url') },
    expectedChallenge: async (challenge) => !!(await takeStep(db, `sign-in ${challenge}`)),
  }).catch(() => undefined);
  if (!result?.verified) throw refused();
  await db
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: new Date() })
    .where(eq(passkeys.id, passkey.id));
  return passkey.userId;
}

export function passkeySignInRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('POST /auth/passkey/challenge', async ({ request }) => {
    await limitSignIns(services, 'passkey', request.ip);
    const options = await generateAuthenticationOptions({
      rpID: relyingParty(services.publicUrl).expectedRPID,
      userVerification: 'required',
      timeout: stepLifeMs,
    });
    await openStep(db, `sign-in ${options.challenge}`);
    return { ...options };
  });

  router.handle('POST /auth/passkey/verify', async ({ body, language }) =>
    startSession(db, await signerOf(services, body.credential), language),
  );

  // Any app on a phone can claim our URL scheme, so the code is worthless without the verifier.
  router.handle('POST /auth/passkey/hand-over', async ({ body }) => {
    const code = randomToken();
    await openStep(db, `hand-over ${code} ${body.codeChallenge}`, await signerOf(services, body.credential));
    return { code };
  });

  router.handle('POST /auth/passkey/exchange', async ({ body, language }) => {
    const codeChallenge = createHash('sha256').update(body.codeVerifier).digest('base64url');
    const step = await takeStep(db, `hand-over ${body.code} ${codeChallenge}`);
    if (!step?.userId) throw refused();
    return startSession(db, step.userId, language);
  });
}
