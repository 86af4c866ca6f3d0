import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../data/database';
import { versions } from '../data/schema/projects';
import { comments, linkVersions, reviewers, viewings, type ShareLinkRow } from '../data/schema/review';
import type { Services } from '../services';
import { linkUrl } from './linkAddress';

/** Each reviewer with the newest version that they opened. */
const visitorsOf = (db: Database, linkIds: string[]) =>
  db
    .selectDistinctOn([reviewers.id], {
      id: reviewers.id,
      linkId: reviewers.linkId,
      name: reviewers.name,
      lastSeenAt: sql`coalesce(${viewings.lastSeenAt}, ${reviewers.createdAt})`.mapWith(reviewers.createdAt),
      versionNumber: versions.number,
      watched: sql<number>`coalesce(${viewings.watchedMs}::float8 / ${versions.durationMs}, 0)`,
      finished: sql<boolean>`${viewings.finishedAt} is not null`,
    })
    .from(reviewers)
    .leftJoin(viewings, eq(viewings.reviewerId, reviewers.id))
    .leftJoin(versions, eq(versions.id, viewings.versionId))
    .where(inArray(reviewers.linkId, linkIds))
    .orderBy(reviewers.id, desc(versions.number));

function stateOf({ revokedAt, expiresAt }: ShareLinkRow) {
  if (revokedAt) return 'revoked' as const;
  return expiresAt && expiresAt <= new Date() ? ('expired' as const) : ('active' as const);
}

/** Links as the project's members see them. */
export async function presentLinks(services: Services, db: Database, links: ShareLinkRow[]) {
  const linkIds = links.map(({ id }) => id);
  const newest = await db
    .selectDistinctOn([linkVersions.linkId], {
      linkId: linkVersions.linkId,
      id: versions.id,
      number: versions.number,
    })
    .from(linkVersions)
    .innerJoin(versions, eq(versions.id, linkVersions.versionId))
    .where(inArray(linkVersions.linkId, linkIds))
    .orderBy(linkVersions.linkId, desc(versions.number));
  const everyone = await visitorsOf(db, linkIds);
  const tallies = await db
    .select({ reviewerId: comments.reviewerId, written: count() })
    .from(comments)
    .where(
      and(inArray(comments.shareLinkId, linkIds), isNull(comments.parentId), eq(comments.deleted, false)),
    )
    .groupBy(comments.reviewerId);
  const writtenBy = new Map(tallies.map(({ reviewerId, written }) => [reviewerId, written]));

  return links.map((link) => {
    const version = newest.find(({ linkId }) => linkId === link.id);
    const visitors = everyone
      .filter(({ linkId }) => linkId === link.id)
      .map((visitor) => ({ ...visitor, commentCount: writtenBy.get(visitor.id) ?? 0 }))
      .sort((a, b) => b.lastSeenAt.getTime() - a.lastSeenAt.getTime());
    return {
      ...link,
      url: linkUrl(services, link.id),
      state: stateOf(link),
      versionId: version?.id ?? null,
      versionNumber: version?.number ?? null,
      hasPasscode: link.passcodeHash !== null,
      commentCount: visitors.reduce((sum, { commentCount }) => sum + commentCount, 0),
      visitors,
    };
  });
}
