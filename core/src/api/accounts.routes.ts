import { z } from 'zod';
import { emailAddress, personName, timestamp, typedLine, uuid } from '../fields';
import { languages } from '../languages';
import { defineRoutes, listOf } from './routeSpec';

const userSchema = z.object({
  id: uuid,
  email: z.string(),
  displayName: z.string(),
  hasPassword: z.boolean(),
  createdAt: timestamp,
  deleteRequestedAt: timestamp.nullable(),
});
export type User = z.input<typeof userSchema>;

const signedIn = z.object({ token: z.string(), user: userSchema });

/** People paste codes with spaces, or type them in full-width digits. */
export const mailedCode = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .max(20);

export const passwordLength = { min: 8, max: 200 };

/** NFKC makes a password the same on every keyboard. */
const givenPassword = z.string().normalize('NFKC').max(passwordLength.max);
export const newPassword = givenPassword.min(passwordLength.min);

export const passkeyLabel = typedLine(1, 40);

const passkeySchema = z.object({
  id: z.string(),
  userId: uuid,
  label: z.string(),
  createdAt: timestamp,
  lastUsedAt: timestamp.nullable(),
});
export type Passkey = z.input<typeof passkeySchema>;

const base64url = z
  .string()
  .regex(/^[\w-]+$/)
  .max(20_000);

const credentialWith = <Response extends z.ZodType>(response: Response) =>
  z.object({ id: base64url.max(1400), rawId: base64url, type: z.literal('public-key'), response });

export const createdCredential = credentialWith(
  z.object({ clientDataJSON: base64url, attestationObject: base64url }),
).describe("WebAuthn's RegistrationResponseJSON");
export type CreatedCredential = z.infer<typeof createdCredential>;

const signedChallenge = credentialWith(
  z.object({ clientDataJSON: base64url, authenticatorData: base64url, signature: base64url }),
).describe("WebAuthn's AuthenticationResponseJSON");
export type SignedChallenge = z.infer<typeof signedChallenge>;

const publicKey = z.literal('public-key');
const creationOptions = z
  .looseObject({
    challenge: z.string(),
    rp: z.object({ id: z.string().optional(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ alg: z.int(), type: publicKey })),
  })
  .describe("WebAuthn's PublicKeyCredentialCreationOptionsJSON");

const requestOptions = z
  .looseObject({ challenge: z.string() })
  .describe("WebAuthn's PublicKeyCredentialRequestOptionsJSON");

/** The only address to which the passkey page returns its result. */
export const passkeyReturnUrl = 'videoreview://passkey';

export const accountRoutes = defineRoutes({
  'POST /auth/code': {
    summary: 'Mail a six-digit sign-in code',
    access: 'public',
    body: z.object({ email: emailAddress }),
  },
  'POST /auth/verify': {
    summary: 'Sign in with a mailed code; creates the account if it is new',
    access: 'public',
    body: z.object({ email: emailAddress, code: mailedCode }),
    response: signedIn,
  },
  'POST /auth/password': {
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email: emailAddress, password: givenPassword }),
    response: signedIn,
  },
  'POST /auth/password/reset': {
    summary: 'Sign in or up with a mailed code, set a password, and end all other sessions',
    access: 'public',
    body: z.object({ email: emailAddress, code: mailedCode, password: newPassword }),
    response: signedIn,
  },
  'POST /auth/passkey/challenge': {
    summary: 'Begin signing in with a passkey',
    access: 'public',
    response: requestOptions,
  },
  'POST /auth/passkey/verify': {
    summary: 'Sign in with a passkey',
    access: 'public',
    body: z.object({ credential: signedChallenge }),
    response: signedIn,
  },
  'POST /auth/passkey/hand-over': {
    summary: "Turn a passkey's signature into a one-time code for the phone app (PKCE, S256)",
    access: 'public',
    body: z.object({ credential: signedChallenge, codeChallenge: base64url.length(43) }),
    response: z.object({ code: z.string() }),
  },
  'POST /auth/passkey/exchange': {
    summary: 'Sign in with a handed-over code and its PKCE verifier',
    access: 'public',
    body: z.object({ code: base64url, codeVerifier: z.string().min(43).max(128) }),
    response: signedIn,
  },
  'POST /auth/passkey/creation-options': {
    summary: "The options of a passkey that the phone app began to add, for the phone's browser",
    access: 'public',
    body: z.object({ challenge: base64url }),
    response: creationOptions,
  },
  'POST /auth/sign-out': { summary: 'End this session', access: 'user' },
  'GET /account': { summary: 'The signed-in user', access: 'user', response: userSchema },
  'PATCH /account': {
    summary: 'Change your name, or the language of your mail',
    access: 'user',
    body: z.object({ displayName: personName.optional(), language: z.enum(languages).optional() }),
    response: userSchema,
  },
  'DELETE /account': {
    summary: 'Delete your account, your comments and the projects that you own',
    access: 'user',
  },
  'PUT /account/password': {
    summary: 'Set or change your password, and end your other sessions',
    access: 'user',
    body: z.object({ password: newPassword, currentPassword: givenPassword.optional() }),
  },
  'GET /account/passkeys': { summary: 'Your passkeys', access: 'user', response: listOf(passkeySchema) },
  'POST /account/passkeys/challenge': {
    summary: 'Begin adding a passkey',
    access: 'user',
    response: creationOptions,
  },
  'POST /account/passkeys': {
    summary: 'Add a passkey',
    access: 'user',
    body: z.object({ credential: createdCredential, label: passkeyLabel.optional() }),
    response: passkeySchema,
  },
  'PATCH /account/passkeys/:passkey': {
    summary: 'Label a passkey',
    access: 'user',
    body: z.object({ label: passkeyLabel }),
    response: passkeySchema,
  },
  'DELETE /account/passkeys/:passkey': { summary: 'Remove a passkey', access: 'user' },
});
