import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { found } from '../core/errors';
import { sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import { prepared } from '../data/prepared';
import { versions, type VersionRow } from '../data/schema/projects';
import { linkVersions, shareLinks, type ShareLinkRow } from '../data/schema/review';
import type { Services } from '../services';
import { linkToken } from './linkAddress';
import { mailNewVersion } from './reviewerMail';

interface NewLink {
  projectId: string;
  label: string;
  /** Makes it an approver's personal link, which shares its threads with the others of that stage. */
  stageId?: string;
}

/** The link shows nothing until a version is put on it. */
export async function createLink(services: Services, tx: Database, { projectId, label, stageId }: NewLink) {
  const id = randomUUID();
  const tokenHash = sha256(linkToken(services, id));
  const link = { id, projectId, label, tokenHash, audienceId: stageId ?? id, personal: Boolean(stageId) };
  return found(await tx.insert(shareLinks).values(link).returning());
}

export async function announceLinkChange({ events }: Services, tx: Database, link: ShareLinkRow) {
  await events.linksChanged(tx, [link.id]);
  await events.publish(tx, { type: 'link.updated', projectId: link.projectId, itemId: link.id });
}

/** Safe to repeat. Open pages are told; approvers get their mail from the approval flow. */
export async function putVersionOnLink(services: Services, tx: Database, linkId: string, versionId: string) {
  const [added] = await tx
    .insert(linkVersions)
    .values({ linkId, versionId })
    .onConflictDoNothing()
    .returning();
  if (!added) return;
  const link = found(await tx.select().from(shareLinks).where(eq(shareLinks.id, linkId)));
  await announceLinkChange(services, tx, link);
  const newest = await newestSentVersion(tx, linkId);
  if (!link.personal && newest?.id === versionId) await mailNewVersion(services, tx, link, newest.number);
}

export async function revokeLink(services: Services, tx: Database, linkId: string): Promise<void> {
  const [link] = await tx
    .update(shareLinks)
    .set({ revokedAt: new Date() })
    .where(and(eq(shareLinks.id, linkId), isNull(shareLinks.revokedAt)))
    .returning();
  if (link) await announceLinkChange(services, tx, link);
}

const selectSent = (db: Database) =>
  db
    .select({ ...getTableColumns(versions), sentAt: linkVersions.sentAt })
    .from(linkVersions)
    .innerJoin(versions, eq(versions.id, linkVersions.versionId));

const onThatLink = eq(linkVersions.linkId, sql.placeholder('linkId'));
const newestFirst = (db: Database) => selectSent(db).where(onThatLink).orderBy(desc(versions.number));
const allSent = prepared(newestFirst);
const newestSent = prepared((db) => newestFirst(db).limit(1));
const thatVersion = and(onThatLink, eq(versions.id, sql.placeholder('versionId')));
const oneSent = prepared((db) => selectSent(db).where(thatVersion));
const lengthOfSent = prepared((db) =>
  db
    .select({ id: versions.id, projectId: versions.projectId, durationMs: versions.durationMs })
    .from(linkVersions)
    .innerJoin(versions, eq(versions.id, linkVersions.versionId))
    .where(thatVersion),
);

/** All that a link shows, newest first. */
export const sentVersions = (db: Database, linkId: string) => allSent(db).execute({ linkId });

export const newestSentVersion = async (db: Database, linkId: string) =>
  (await newestSent(db).execute({ linkId })).at(0);

/** Every version id that a reviewer names goes through here. */
export async function requireSentVersion(
  db: Database,
  linkId: string,
  versionId: string,
): Promise<VersionRow> {
  return found(await oneSent(db).execute({ linkId, versionId }));
}

/** The same check, without reading a timeline that may be large. */
export const requireSentLength = async (db: Database, linkId: string, versionId: string) =>
  found(await lengthOfSent(db).execute({ linkId, versionId }));
