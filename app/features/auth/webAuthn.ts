import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import type { CreatedCredential, SignedChallenge } from '@core/api/accounts.routes';
import { api } from '@features/api/api';
import { ApiError } from '@features/api/ApiError';
import type { Answer } from '@features/api/request';
import { i18n } from '@i18n/i18n';

export type CreationOptions = Answer<'POST /account/passkeys/challenge'>;

type Fault = 'unsupported' | 'wrongAddress' | 'alreadyAdded' | 'failed';

const failure = (code: Fault) =>
  new ApiError(400, { error: { code, message: i18n.t(`auth:passkey.${code}`) } });

const codesByName: Record<string, Fault> = {
  SecurityError: 'wrongAddress',
  InvalidStateError: 'alreadyAdded',
};

/** `undefined` if the user cancels, which browsers do not tell apart from having no passkey. */
async function prompt<Result>(start: () => Promise<Result>): Promise<Result | undefined> {
  if (!browserSupportsWebAuthn()) throw failure('unsupported');
  return start().catch((error: Error) => {
    if (error instanceof ApiError) throw error;
    if (error.name === 'NotAllowedError' || error.name === 'AbortError') return undefined;
    throw failure(codesByName[error.name] ?? 'failed');
  });
}

export const signChallenge = (): Promise<SignedChallenge | undefined> =>
  prompt(async () => startAuthentication({ optionsJSON: await api('POST /auth/passkey/challenge') }));

export const createInBrowser = (optionsJSON: CreationOptions): Promise<CreatedCredential | undefined> =>
  prompt(() => startRegistration({ optionsJSON }));
