import { commentPlacer } from '@core/review/commentPlacer';
import { canvasRatio } from '@core/timeline/canvas';
import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { prepared } from '../data/prepared';
import { approvalPlans } from '../data/schema/approvals';
import { versions, type VersionRow } from '../data/schema/projects';
import { comments, linkVersions, shareLinks, type CommentRow } from '../data/schema/review';
import type { LinkCaller, UserCaller } from '../http/guards';
import type { Viewer } from '../http/tickets';
import { frameUrl } from '../render/addresses';
import type { Services } from '../services';
import { isWrittenBy, unreadBy } from './visibility';

/** Without `shownOn`, each comment is shown on its own version. */
async function placed(
  services: Services,
  db: Database,
  viewer: Viewer,
  rows: CommentRow[],
  shownOn?: VersionRow,
) {
  const otherIds = [...new Set(rows.map(({ versionId }) => versionId))].filter((id) => id !== shownOn?.id);
  const others =
    otherIds.length > 0 ? await db.select().from(versions).where(inArray(versions.id, otherIds)) : [];
  const homes = [...others, ...(shownOn ? [shownOn] : [])].map((version) => ({
    version,
    place: commentPlacer(version.timeline, (shownOn ?? version).timeline),
  }));
  return rows.map((row) => {
    const { version, place } = found(homes.filter((home) => home.version.id === row.versionId));
    return {
      ...row,
      versionNumber: version.number,
      fromTeam: row.reviewerId === null,
      shown: place(row),
      frameUrl: frameUrl(services, viewer, version, row.timeMs),
      frameRatio: canvasRatio(version.timeline.canvas),
    };
  });
}

export async function presentToTeam(
  services: Services,
  db: Database,
  { user, viewer, projectId }: UserCaller & { projectId: string },
  rows: CommentRow[],
  shownOn?: VersionRow,
) {
  const ids = rows.map(({ id }) => id);
  const unread = await db
    .select({ id: comments.id })
    .from(comments)
    .where(and(inArray(comments.id, ids), unreadBy(user.id)));
  const links = await db.select().from(shareLinks).where(eq(shareLinks.projectId, projectId));
  const { newest } = found(
    await db
      .select({ newest: max(versions.number) })
      .from(versions)
      .where(eq(versions.projectId, projectId)),
  );
  const unreadIds = new Set(unread.map(({ id }) => id));
  const [plan] = await db.select().from(approvalPlans).where(eq(approvalPlans.projectId, projectId));
  const stageNames = new Map(plan?.stages.map(({ id, name }) => [id, name]));
  const labels = new Map(links.map(({ id, audienceId, label }) => [id, stageNames.get(audienceId) ?? label]));
  return (await placed(services, db, viewer, rows, shownOn)).map((comment) => ({
    ...comment,
    mine: comment.authorUserId === user.id,
    resolvedInNumber: (comment.resolvedInNumber ?? 0) <= (newest ?? 0) ? comment.resolvedInNumber : null,
    teamOnly: comment.audienceId === null,
    linkLabel: labels.get(comment.shareLinkId ?? '') || null,
    unread: unreadIds.has(comment.id),
  }));
}

const sentNumbers = prepared((db) =>
  db
    .select({ number: versions.number })
    .from(linkVersions)
    .innerJoin(versions, eq(versions.id, linkVersions.versionId))
    .where(eq(linkVersions.linkId, sql.placeholder('linkId')))
    .orderBy(versions.number),
);

/** `commentSchema` then drops every column that is not meant for reviewers. */
export async function presentToReviewer(
  services: Services,
  db: Database,
  { link, reviewer, viewer }: Pick<LinkCaller, 'link' | 'reviewer' | 'viewer'>,
  rows: CommentRow[],
  shownOn?: VersionRow,
) {
  const anyFixed = rows.some(({ resolvedInNumber }) => resolvedInNumber !== null);
  const sent = anyFixed ? await sentNumbers(db).execute({ linkId: link.id }) : [];
  return (await placed(services, db, viewer, rows, shownOn)).map((comment) => ({
    ...comment,
    mine: isWrittenBy(comment, link, reviewer),
    authorUserId: null,
    shareLinkId: comment.shareLinkId === link.id ? link.id : null,
    // To them a fix arrives with the first version that they are sent from then on.
    resolvedInNumber:
      sent.find(({ number }) => number >= (comment.resolvedInNumber ?? Infinity))?.number ?? null,
  }));
}
