import { describeChange } from '@core/changes/change';
import { diffTimelines } from '@core/changes/diffTimelines';
import { limits } from '@core/limits';
import { inArray } from 'drizzle-orm';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import type { VersionRow } from '../data/schema/projects';
import { suggestions } from '../data/schema/suggestions';
import type { Router } from '../http/router';
import { presentVersion } from '../projects/presentVersion';
import { appendVersion, lockNewestVersion } from '../projects/versionLog';
import { previewAddresses } from '../render/previews';
import { resolveComments } from '../review/resolution';
import type { Services } from '../services';
import { approvedBatch, isPending, loadCards, newestVersion, type Card } from './cards';
import { openCommentsWithReadings } from './openScenes';
import { announceSuggestions } from './runs';

async function pendingBatch(db: Database, newest: VersionRow) {
  const cards = await loadCards(db, newest, isPending);
  const batch = approvedBatch(cards, newest);
  if (batch.taken.length > 0) return { ...batch, cards };
  const outdated = cards.some(({ status }) => status === 'approved');
  throw new HttpError(409, outdated ? 'suggestions:approved_outdated' : 'suggestions:none_approved');
}

function noteOf(lines: string[]): string {
  const characters = [...lines.join('\n')];
  return characters.length > limits.noteLength
    ? `${characters.slice(0, limits.noteLength - 1).join('')}…`
    : characters.join('');
}

/** A comment stays open while a card or a person still has something to do for it. */
async function resolveAnswered(
  services: Services,
  tx: Database,
  { cards, taken, conflicts }: Awaited<ReturnType<typeof pendingBatch>>,
  { projectId, number }: VersionRow,
) {
  const commentsOf = (some: Card[]) => new Set(some.flatMap(({ commentIds }) => commentIds));
  const undecided = commentsOf(cards.filter((card) => card.status !== 'rejected' && !taken.includes(card)));
  const turnedDown = commentsOf(
    cards.filter(
      ({ id, status }) => status === 'rejected' || conflicts.some(({ overruledId }) => overruledId === id),
    ),
  );
  const sources = commentsOf(taken);
  const answered = (await openCommentsWithReadings(tx, projectId))
    .filter(
      ({ id, reading }) => sources.has(id) && !undecided.has(id) && reading?.shortfall !== 'beyond_tools',
    )
    .map(({ id }) => id);
  await resolveComments(
    services,
    tx,
    answered.filter((id) => !turnedDown.has(id)),
    { projectId, number },
  );
  // The rest are settled too, but no version did all that they ask.
  await resolveComments(services, tx, answered, { projectId, number: null });
}

export function applyRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('GET /projects/:id/suggestions/preview', async ({ projectId, viewer }) => {
    const { timeline } = await pendingBatch(db, await newestVersion(db, projectId));
    const preview = await previewAddresses(services, db, viewer, projectId, timeline);
    return { ...preview, posterUrl: `${preview.frameUrl}0` };
  });

  router.transact('POST /projects/:id/suggestions/apply', async ({ tx, projectId, user, viewer, t }) => {
    const after = await lockNewestVersion(tx, projectId);
    const batch = await pendingBatch(tx, after);
    const { taken, timeline } = batch;
    const note = noteOf(diffTimelines(after.timeline, timeline).map((change) => describeChange(change, t)));
    const version = await appendVersion(services, tx, {
      after,
      timeline,
      author: user,
      source: 'ai_apply',
      note,
    });
    await tx
      .update(suggestions)
      .set({ status: 'applied' })
      .where(
        inArray(
          suggestions.id,
          taken.map(({ id }) => id),
        ),
      );

    await resolveAnswered(services, tx, batch, version);
    await announceSuggestions(services, tx, projectId);
    return presentVersion(services, viewer, version, user.displayName);
  });
}
