import { AuthRequest } from 'expo-auth-session';
import { createdCredential, passkeyReturnUrl, type CreatedCredential } from '@core/api/accounts.routes';
import { api } from '@features/api/api';
import { endpoint } from '@features/api/endpoint';
import type { CreationOptions } from './webAuthn';

/** Native passkeys need the server's domain at build time, so the phone's browser runs them as the website. */
async function visitPasskeyPage(extraParams?: Record<string, string>) {
  const request = new AuthRequest({ clientId: 'app', redirectUri: passkeyReturnUrl, extraParams });
  const result = await request.promptAsync({ authorizationEndpoint: `${endpoint.origin}/app/passkey` });
  return { params: result.type === 'success' ? result.params : {}, codeVerifier: request.codeVerifier };
}

/** `undefined` if the user cancels. */
export async function passkeySession() {
  const { params, codeVerifier } = await visitPasskeyPage();
  if (!params.code || !codeVerifier) return undefined;
  return api('POST /auth/passkey/exchange', { body: { code: params.code, codeVerifier } });
}

/** `undefined` if the user cancels. */
export async function createPasskey({ challenge }: CreationOptions): Promise<CreatedCredential | undefined> {
  const { params } = await visitPasskeyPage({ add: challenge });
  return params.credential ? createdCredential.parse(JSON.parse(params.credential)) : undefined;
}
