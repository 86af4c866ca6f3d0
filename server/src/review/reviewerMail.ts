import { formatTimecode } from '@core/timeline/timecode';
import { and, eq, inArray, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { comments, reviewers, shareLinks, type CommentRow, type ShareLinkRow } from '../data/schema/review';
import { linkIsActive } from '../http/credentials';
import { enqueueMail } from '../mail/mail';
import type { Services } from '../services';
import { linkUrl } from './linkAddress';
import { titleOf } from './projectTitle';

const stopKey = ({ secrets }: Services, reviewerId: string) =>
  `${reviewerId}.${secrets.sign('stop review mail', reviewerId)}`;

/** The reviewer whose mail carried this key, if any did. */
export function reviewerOfStopKey({ secrets }: Services, key: string): string | undefined {
  const [reviewerId = '', signature = ''] = key.split('.');
  return secrets.verify('stop review mail', reviewerId, signature) ? reviewerId : undefined;
}

/** Only to confirmed addresses of people who could open the page right now. */
async function mailReviewers(
  services: Services,
  tx: Database,
  who: SQL | undefined,
  kind: string,
  values: object,
) {
  const recipients = await tx
    .selectDistinctOn([reviewers.email], { reviewer: reviewers, link: shareLinks })
    .from(reviewers)
    .innerJoin(shareLinks, eq(shareLinks.id, reviewers.linkId))
    .where(and(who, eq(reviewers.emailConfirmed, true), isNotNull(reviewers.tokenHash), linkIsActive));
  for (const { reviewer, link } of recipients) {
    if (!reviewer.email) continue;
    const t = translator(reviewer.language);
    const stopUrl = `${services.publicUrl}/review-mail/${stopKey(services, reviewer.id)}/stop`;
    const words = {
      ...values,
      title: await titleOf(tx, link.projectId),
      url: linkUrl(services, link.id),
      stopUrl,
    };
    await enqueueMail(services, tx, {
      to: reviewer.email,
      subject: t(`review:mail.${kind}.subject`, words),
      text: `${t(`review:mail.${kind}.text`, words)}\n\n${t('review:mail.footer', words)}`,
      unsubscribeUrl: stopUrl,
    });
  }
}

export const mailNewVersion = (services: Services, tx: Database, link: ShareLinkRow, number: number) =>
  mailReviewers(services, tx, eq(reviewers.linkId, link.id), 'version', { number });

/** To the others who wrote in the thread, if the reply is one that they may read. */
export async function mailReply(services: Services, tx: Database, reply: CommentRow): Promise<void> {
  const { parentId, audienceId, reviewerId } = reply;
  if (!parentId || !audienceId) return;
  const writers = tx
    .select({ id: comments.reviewerId })
    .from(comments)
    .where(or(eq(comments.id, parentId), eq(comments.parentId, parentId)));
  const who = and(
    inArray(reviewers.id, writers),
    eq(shareLinks.audienceId, audienceId),
    reviewerId ? ne(reviewers.id, reviewerId) : undefined,
  );
  const values = { name: reply.authorName, text: reply.text, time: formatTimecode(reply.timeMs) };
  await mailReviewers(services, tx, who, 'reply', values);
}
