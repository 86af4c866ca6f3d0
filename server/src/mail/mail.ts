import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import type { Services } from '../services';

/** Plain text only, so that users' words need no escaping. */
export interface Mail {
  to: string;
  replyTo?: { name: string; address: string };
  subject: string;
  text: string;
  /** Shown by mail programs as their own unsubscribe button. */
  unsubscribeUrl?: string;
}

export const mailQueue = defineQueue<{ sealed: string }>('mail', {
  retryLimit: 20,
  retryDelay: 2,
  retryDelayMax: 3600,
});

/** Sends after the transaction commits, with retries for about half a day. */
export async function enqueueMail({ jobs, secrets }: Services, tx: Database, mail: Mail): Promise<void> {
  // Mail holds personal links, which the database must not reveal.
  await jobs.enqueue(tx, mailQueue, { sealed: secrets.encrypt('mail', JSON.stringify(mail)) });
}

/** For mail that someone is waiting for. A retry passes the same `id`, by which mail programs drop a double. */
export async function sendMailNow(
  { settings, publicUrl, scratchDir }: Services,
  mail: Mail,
  id: string = randomUUID(),
) {
  const { hostname } = new URL(publicUrl);
  const message = {
    from: settings.MAIL_FROM ?? `Video Review Editing <no-reply@${hostname}>`,
    to: { name: '', address: mail.to },
    replyTo: mail.replyTo,
    subject: mail.subject,
    text: mail.text,
    messageId: `<${id}@${hostname}>`,
    ...(mail.unsubscribeUrl && { list: { unsubscribe: mail.unsubscribeUrl } }),
  };
  if (settings.SMTP_URL) {
    const waits = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
    await createTransport({ url: settings.SMTP_URL, ...waits }).sendMail(message);
    return;
  }
  const written = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  const outbox = join(settings.DATA_DIR, 'outbox');
  await mkdir(outbox, { recursive: true, mode: 0o700 });
  await writeFile(join(scratchDir, id), written.message);
  await rename(join(scratchDir, id), join(outbox, `${Date.now()}-${id}.eml`));
}
