import type { LinkOptions } from '@core/review/link.schema';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { guardEarlyShare } from '../approvals/earlyShare';
import { found, HttpError, notFound } from '../core/errors';
import type { Database } from '../data/database';
import { pageOf, readCursor } from '../data/pagination';
import type { UserRow } from '../data/schema/accounts';
import type { VersionRow } from '../data/schema/projects';
import { shareLinks, type ShareLinkRow } from '../data/schema/review';
import type { Router } from '../http/router';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { requireSpeechNotFailed } from '../speech/readiness';
import { announceLinkChange, createLink, putVersionOnLink, revokeLink } from './links';
import { setPasscode } from './passcode';
import { presentLinks } from './presentLinks';

const dayMs = 24 * 3_600_000;
const position = z.tuple([z.iso.datetime(), z.uuid()]);

/** Approvers' links are changed only by the approval flow. */
async function lockOrdinaryLinks(tx: Database, projectId: string, ids: string[]): Promise<ShareLinkRow[]> {
  const links = await tx
    .select()
    .from(shareLinks)
    .where(and(eq(shareLinks.projectId, projectId), inArray(shareLinks.id, ids)))
    .orderBy(shareLinks.id)
    .for('no key update');
  if (links.length < new Set(ids).size) throw notFound();
  if (links.some(({ personal }) => personal)) throw new HttpError(409, 'review:personal_link');
  return links;
}

function refuseRevoked(link: ShareLinkRow): void {
  if (link.revokedAt) throw new HttpError(409, 'review:link_revoked');
}

/** The editor's side of review links. */
export function shareRoutes(router: Router, services: Services): void {
  async function applyOptions(tx: Database, link: ShareLinkRow, options: LinkOptions) {
    const { label = link.label, allowDownload, expiresInDays: days, passcode } = options;
    if (passcode !== undefined) await setPasscode(services, tx, link, passcode);
    const expiresAt = typeof days === 'number' ? new Date(Date.now() + days * dayMs) : days;
    const changes = { label, allowDownload, expiresAt };
    return found(await tx.update(shareLinks).set(changes).where(eq(shareLinks.id, link.id)).returning());
  }

  async function send(
    tx: Database,
    version: VersionRow,
    links: ShareLinkRow[],
    user: UserRow,
    confirmed = false,
  ) {
    const { projectId, id: versionId } = version;
    await requireSpeechNotFailed(services, tx, projectId, version.timeline);
    for (const link of links) {
      await guardEarlyShare(tx, { projectId, versionId, user, confirmed, linkLabel: link.label });
      await putVersionOnLink(services, tx, link.id, versionId);
    }
  }

  router.transact('POST /share-links', async ({ tx, projectId, user, body }) => {
    const version = await loadVersion(tx, projectId, body.versionId);
    const link = await applyOptions(tx, await createLink(services, tx, { projectId, label: '' }), body);
    await send(tx, version, [link], user, body.confirmEarly);
    return found(await presentLinks(services, tx, [link]));
  });

  router.handle('GET /projects/:id/share-links', async ({ projectId, query }) => {
    const after = readCursor(query.cursor, position);
    const rows = await services.db
      .select()
      .from(shareLinks)
      .where(
        and(
          eq(shareLinks.projectId, projectId),
          eq(shareLinks.personal, false),
          after && sql`(${shareLinks.createdAt}, ${shareLinks.id}) < (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(desc(shareLinks.createdAt), desc(shareLinks.id))
      .limit(query.limit + 1);
    const { items, nextCursor } = pageOf(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
    return { items: await presentLinks(services, services.db, items), nextCursor };
  });

  router.transact('PATCH /share-links/:id', async ({ tx, projectId, params, body }) => {
    const before = found(await lockOrdinaryLinks(tx, projectId, [params.id]));
    refuseRevoked(before);
    const link = await applyOptions(tx, before, body);
    await announceLinkChange(services, tx, link);
    // The team's lists show each comment with its link's label.
    if (link.label !== before.label)
      await services.events.publish(tx, { type: 'comment.updated', projectId });
    return found(await presentLinks(services, tx, [link]));
  });

  router.transact('DELETE /share-links/:id', async ({ tx, projectId, params }) => {
    await lockOrdinaryLinks(tx, projectId, [params.id]);
    await revokeLink(services, tx, params.id);
  });

  router.transact('POST /versions/:id/send', async ({ tx, projectId, params, user, body }) => {
    const links = await lockOrdinaryLinks(tx, projectId, body.linkIds);
    links.forEach(refuseRevoked);
    if (links.some(({ expiresAt }) => expiresAt && expiresAt <= new Date()))
      throw new HttpError(409, 'review:link_expired');
    await send(tx, await loadVersion(tx, projectId, params.id), links, user, body.confirmEarly);
  });
}
