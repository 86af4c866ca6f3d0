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
import { approvedBatch, isPending, loadCards, newestVersion } from './cards';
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

export function applyRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.handle('GET /projects/:id/suggestions/preview', async ({ projectId, viewer }) => {
    const { timeline } = await pendingBatch(db, await newestVersion(db, projectId));
    const preview = await previewAddresses(services, db, viewer, projectId, timeline);
    return { ...preview, posterUrl: `${preview.frameUrl}0` };
  });

  router.transact('POST /projects/:id/suggestions/apply', async ({ tx, projectId, user, viewer, t }) => {
    const after = await lockNewestVersion(tx, projectId);
    const { cards, taken, timeline, conflicts } = await pendingBatch(tx, after);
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

    const undecided = cards
      .filter((card) => card.status !== 'rejected' && !taken.includes(card))
      .flatMap(({ commentIds }) => commentIds);
    const answered = taken.flatMap(({ commentIds }) => commentIds).filter((id) => !undecided.includes(id));
    const carriedOut = taken
      .filter((card) => !conflicts.some(({ overruledId }) => overruledId === card.id))
      .flatMap(({ commentIds }) => commentIds);
    await resolveComments(
      services,
      tx,
      answered.filter((id) => carriedOut.includes(id)),
      version,
    );
    // Those that lost a conflict are settled too, but no version did what they ask.
    await resolveComments(services, tx, answered, { projectId, number: null });
    await announceSuggestions(services, tx, projectId);
    return presentVersion(services, viewer, version, user.displayName);
  });
}
