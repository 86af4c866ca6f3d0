import { api } from '@features/api/api';
import { signChallenge } from './webAuthn';

export { createInBrowser as createPasskey } from './webAuthn';

export async function passkeySession() {
  const credential = await signChallenge();
  return credential && api('POST /auth/passkey/verify', { body: { credential } });
}
