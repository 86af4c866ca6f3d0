import { z } from 'zod';
import { emailAddress, timestamp, uuid } from '../fields';
import { defineRoutes } from './routeSpec';

export const userSchema = z.object({
  id: uuid,
  email: z.string(),
  displayName: z.string(),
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
  'POST /auth/sign-out': { summary: 'End this session', access: 'user' },
  'GET /account': { summary: 'The signed-in user', access: 'user', response: userSchema },
});
