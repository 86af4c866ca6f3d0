import { eq } from 'drizzle-orm';
import type { Secrets } from '../core/secrets';
import { SetupError } from '../core/settings';
import type { Database } from './database';
import { serverFacts } from './schema/system';

const name = 'secret fingerprint';

/** Under another secret, copied links would be wrong and stored credentials unreadable, so the server must not start. */
export async function assertSameSecret(db: Database, secrets: Secrets): Promise<void> {
  const value = secrets.sign(name, '');
  await db.insert(serverFacts).values({ name, value }).onConflictDoNothing();
  const [first] = await db.select().from(serverFacts).where(eq(serverFacts.name, name));
  if (first?.value !== value)
    throw new SetupError(
      'This database was set up with another secret. Set SECRET_KEY to the content of secret.key in the DATA_DIR that first used it.',
    );
}
