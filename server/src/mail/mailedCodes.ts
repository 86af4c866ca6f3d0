import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import { consumeRateLimit, resetRateLimit } from '../data/rateLimit';
import { mailedCodes } from '../data/schema/system';
import type { Services } from '../services';
import { sendMailNow, type Mail } from './mail';

export const codeLifeMinutes = 10;
const codeLifeMs = codeLifeMinutes * 60_000;
const mailsPerAddress = { max: 5, windowMs: codeLifeMs };
const guesses = { max: 5, windowMs: codeLifeMs };

/** What a code proves. `purpose` names the use and its subject, such as `sign-in` or `decision <approver id>`. */
export interface CodeUse {
  purpose: string;
  email: string;
}

const keyOf = ({ secrets }: Services, { purpose, email }: CodeUse) =>
  secrets.sign('code key', `${purpose} ${email}`);

/** Mails a six-digit code that works once. Call it outside of a transaction. */
export async function mailCode(
  services: Services,
  use: CodeUse,
  compose: (code: string) => Omit<Mail, 'to'>,
) {
  const { db, secrets, settings, log } = services;
  const key = keyOf(services, use);
  if (!settings.standIn) await consumeRateLimit(db, `code mail ${key}`, mailsPerAddress);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { codeHash: secrets.sign(key, code), expiresAt: new Date(Date.now() + codeLifeMs) };
  await db
    .insert(mailedCodes)
    .values({ key, ...fresh })
    .onConflictDoUpdate({ target: mailedCodes.key, set: fresh });
  await sendMailNow(services, { to: use.email, ...compose(code) }).catch(async (error: unknown) => {
    log.error({ err: error }, 'could not send mail');
    await resetRateLimit(db, `code mail ${key}`);
    throw new HttpError(503, 'common:mail_unreachable');
  });
  if (!settings.SMTP_URL) console.log(`Code for ${use.email}: ${code}`);
}

/** Uses the code up, or throws `wrongCode`. Call it outside of a transaction, so that wrong guesses count. */
export async function redeemCode(
  services: Services,
  use: CodeUse,
  code: string,
  wrongCode = new HttpError(401, 'common:wrong_code', {}, { field: 'code' }),
): Promise<void> {
  const { db, secrets } = services;
  const key = keyOf(services, use);
  await consumeRateLimit(db, `code guess ${key}`, guesses);
  const [redeemed] = await db
    .delete(mailedCodes)
    .where(
      and(
        eq(mailedCodes.key, key),
        eq(mailedCodes.codeHash, secrets.sign(key, code)),
        gt(mailedCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!redeemed) throw wrongCode;
  await resetRateLimit(db, `code guess ${key}`);
  await resetRateLimit(db, `code mail ${key}`);
}
