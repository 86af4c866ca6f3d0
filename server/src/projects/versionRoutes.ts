import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { pageOf, readCursor } from '../data/pagination';
import { users } from '../data/schema/accounts';
import { versions } from '../data/schema/projects';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { completeTimeline } from './completeTimeline';
import { presentVersion } from './presentVersion';
import { appendVersion, loadVersion, lockNewestVersion } from './versionLog';

const versionsWithAuthors = (db: Database) =>
  db
    .select({ version: versions, authorName: users.displayName })
    .from(versions)
    .leftJoin(users, eq(users.id, versions.authorId));

export function versionRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('GET /projects/:id/versions', async ({ projectId, query, viewer }) => {
    const before = readCursor(query.cursor, z.int32());
    const rows = await versionsWithAuthors(db)
      .where(and(eq(versions.projectId, projectId), before ? lt(versions.number, before) : undefined))
      .orderBy(desc(versions.number))
      .limit(query.limit + 1);
    const items = rows.map(({ version, authorName }) =>
      presentVersion(services, viewer, version, authorName),
    );
    return pageOf(items, query.limit, ({ number }) => number);
  });

  router.handle('GET /versions/:id', async ({ params, viewer }) => {
    const { version, authorName } = found(await versionsWithAuthors(db).where(eq(versions.id, params.id)));
    return presentVersion(services, viewer, version, authorName);
  });

  router.transact('POST /projects/:id/versions', async ({ tx, projectId, body, user, viewer }) => {
    const newest = await lockNewestVersion(tx, projectId);
    const base = await loadVersion(tx, projectId, body.baseVersionId);
    const timeline = completeTimeline(body.timeline, base.timeline);
    const note = body.note ?? '';
    const version = await appendVersion(services, tx, {
      after: newest,
      timeline,
      author: user,
      source: 'manual',
      note,
    });
    return { ...presentVersion(services, viewer, version, user.displayName), merge: null };
  });

  router.transact('POST /versions/:id/restore', async ({ tx, projectId, params, user, viewer, t }) => {
    const after = await lockNewestVersion(tx, projectId);
    const { timeline, number } = await loadVersion(tx, projectId, params.id);
    const note = t('projects:restored_note', { number });
    const version = await appendVersion(services, tx, {
      after,
      timeline,
      author: user,
      source: 'restore',
      note,
    });
    return presentVersion(services, viewer, version, user.displayName);
  });
}
