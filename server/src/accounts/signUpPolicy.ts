import { eq } from 'drizzle-orm';
import type { Settings } from '../core/settings';
import type { Database } from '../data/database';
import { users } from '../data/schema/accounts';

/** The operator lists addresses, and domains with or without their `@`. Existing accounts are never shut out. */
export async function mayHaveAccount({ ALLOWED_SIGN_UPS }: Settings, db: Database, email: string) {
  const atDomain = email.slice(email.lastIndexOf('@'));
  const isListed = [email, atDomain, atDomain.slice(1)].some((form) => ALLOWED_SIGN_UPS.includes(form));
  return ALLOWED_SIGN_UPS.length === 0 || isListed || (await db.$count(users, eq(users.email, email))) > 0;
}
