import { reviewLimits } from '@core/review/reviewLimits';
import escapeHtml from 'escape-html';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { HttpError, notFound } from '../core/errors';
import { consumeRateLimit } from '../data/rateLimit';
import { reviewers } from '../data/schema/review';
import type { Router } from '../http/router';
import { codeLifeMinutes, mailCode, redeemCode } from '../mail/mailedCodes';
import type { Services } from '../services';
import { reviewerOfStopKey } from './reviewerMail';

const noMail = { email: null, emailConfirmed: false };
const codeUse = (reviewerId: string, email: string) => ({ purpose: `review mail ${reviewerId}`, email });

// Mail scanners open links, so only the button stops anything.
const stopPage = (language: string, message: string, button?: string) => `<!doctype html>
<html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark"><title>${escapeHtml(message)}</title>
<main style="font:16px/24px system-ui;max-width:400px;margin:20vh auto;padding:20px;text-align:center">
<h1 style="font-size:18px">${escapeHtml(message)}</h1>
${button ? `<form method="post" enctype="text/plain"><button style="font:inherit;font-weight:600;min-height:44px;padding:0 24px;border:0;border-radius:8px;color:#fff;background:#0068DA">${escapeHtml(button)}</button></form>` : ''}
</main></html>`;

/** A reviewer's wish to hear of replies and new versions. */
export function mailRoutes(router: Router, services: Services): void {
  const { db } = services;

  /** One person may have confirmed the same address on several devices. */
  function stopMail(reviewerId: string) {
    const { id, linkId, email, emailConfirmed } = reviewers;
    const proven = db
      .select({ linkId, email })
      .from(reviewers)
      .where(and(eq(id, reviewerId), eq(emailConfirmed, true)));
    return db
      .update(reviewers)
      .set(noMail)
      .where(or(eq(id, reviewerId), inArray(sql`(${linkId}, ${email})`, proven)));
  }

  router.handle('PUT /review/:token/mail', async ({ link, reviewer, body: { email }, language, t }) => {
    await consumeRateLimit(db, `review mail ${link.id}`, reviewLimits.confirmationMails);
    // The address is unproven, so the mail carries nothing that a user wrote.
    await mailCode(services, codeUse(reviewer.id, email), (code) => ({
      subject: t('review:mail.code.subject', { code }),
      text: t('review:mail.code.text', { code, minutes: codeLifeMinutes }),
    }));
    await db
      .update(reviewers)
      .set({ email, emailConfirmed: false, language })
      .where(eq(reviewers.id, reviewer.id));
  });

  router.handle('POST /review/:token/mail/confirm', async ({ reviewer: { id, email }, body }) => {
    const wrongCode = new HttpError(400, 'common:wrong_code', {}, { field: 'code' });
    if (!email) throw wrongCode;
    await redeemCode(services, codeUse(id, email), body.code.replace(/\D/g, ''), wrongCode);
    await db
      .update(reviewers)
      .set({ emailConfirmed: true })
      .where(and(eq(reviewers.id, id), eq(reviewers.email, email)));
  });

  router.handle('DELETE /review/:token/mail', async ({ reviewer }) => {
    await stopMail(reviewer.id);
  });

  router.handle('GET /review-mail/:key/stop', async ({ params, language, t }) => {
    if (!reviewerOfStopKey(services, params.key)) throw notFound();
    return stopPage(language, t('review:stop.question'), t('review:stop.button'));
  });

  router.handle('POST /review-mail/:key/stop', async ({ params, language, t }) => {
    const reviewerId = reviewerOfStopKey(services, params.key);
    if (!reviewerId) throw notFound();
    await stopMail(reviewerId);
    return stopPage(language, t('review:stop.done'));
  });
}
