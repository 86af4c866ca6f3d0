import { describeChange, excerpt } from '@core/changes/change';
import { mergeTimelines } from '@core/changes/mergeTimelines';
import type { Timeline } from '@core/timeline/timeline.schema';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { found } from '../core/errors';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { pageOf, readCursor } from '../data/pagination';
import { users } from '../data/schema/accounts';
import { versions, type VersionRow } from '../data/schema/projects';
import { settleDraft } from '../drafts/settleDraft';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { withVoices } from '../speech/speechAssets';
import { adoptUploads, assertSavable } from './assertSavable';
import { completeTimeline } from './completeTimeline';
import { presentVersion } from './presentVersion';
import { appendVersion, loadVersion, lockNewestVersion } from './versionLog';

const versionsWithAuthors = (db: Database) =>
  db
    .select({ version: versions, authorName: users.displayName })
    .from(versions)
    .leftJoin(users, eq(users.id, versions.authorId));

async function mergeOnto(tx: Database, newest: VersionRow, base: VersionRow, draft: Timeline, t: Translate) {
  await assertSavable(tx, newest.projectId, draft);
  // Saved speech has a concrete voice, so `default` would pass for a change.
  const speech = await withVoices(tx, newest.projectId, draft.speech);
  const sides = { base: base.timeline, theirs: newest.timeline, draft: { ...draft, speech } };
  const { timeline, replaced, displaced } = mergeTimelines(sides);
  const { authorName } = found(await versionsWithAuthors(tx).where(eq(versions.id, newest.id)));
  const clashes = replaced.map((change) => describeChange(change, t));
  return {
    timeline,
    merge: {
      ontoNumber: newest.number,
      authorName,
      clashes,
      displaced: displaced.map(({ content }) => excerpt(content)),
    },
  };
}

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

  router.transact('POST /projects/:id/versions', async ({ tx, projectId, body, user, viewer, t }) => {
    const newest = await lockNewestVersion(tx, projectId);
    const base =
      body.baseVersionId === newest.id ? newest : await loadVersion(tx, projectId, body.baseVersionId);
    const draft = completeTimeline(body.timeline, base.timeline);
    await adoptUploads(tx, projectId, user.id, draft);
    const { timeline, merge } =
      base === newest ? { timeline: draft, merge: null } : await mergeOnto(tx, newest, base, draft, t);
    const note = body.note ?? '';
    const version = await appendVersion(services, tx, {
      after: newest,
      timeline,
      author: user,
      source: 'manual',
      note,
    });
    await settleDraft(tx, user.id, { timeline: draft, revision: body.draftRevision }, version);
    return { ...presentVersion(services, viewer, version, user.displayName), merge };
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
