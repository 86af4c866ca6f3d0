import { limits } from '@core/limits';
import { applyBatch } from '@core/suggestions/batch';
import { describePatch, momentOfPatch } from '@core/suggestions/describePatch';
import { targetOf } from '@core/suggestions/patch';
import { durationOf } from '@core/timeline/placement';
import { timeMapper } from '@core/timeline/timeMapping';
import { eq, inArray } from 'drizzle-orm';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import type { VersionRow } from '../data/schema/projects';
import { comments } from '../data/schema/review';
import { suggestions, type RunRow } from '../data/schema/suggestions';
import type { Viewer } from '../http/tickets';
import { frameUrl } from '../render/addresses';
import { previewAddresses } from '../render/previews';
import type { Services } from '../services';
import { approvedBatch, loadCards, timelinesOf, type Card } from './cards';

export async function presentCards(
  services: Services,
  db: Database,
  { viewer, t }: { viewer: Viewer; t: Translate },
  newest: VersionRow,
  cards: Card[],
) {
  const approved = await loadCards(db, newest, eq(suggestions.status, 'approved'));
  const { conflicts } = approvedBatch(approved, newest);
  const sources = await db
    .select()
    .from(comments)
    .where(
      inArray(
        comments.id,
        cards.flatMap(({ commentIds }) => commentIds.slice(0, 1)),
      ),
    );
  const timelineOf = await timelinesOf(
    db,
    sources.map(({ versionId }) => versionId),
  );

  async function previewOf(card: Card) {
    const [patch] = card.patches;
    if (!patch || card.status === 'rejected') return null;
    const source = sources.find(({ id }) => id === card.commentIds[0]);
    const commentedMs = source
      ? timeMapper(timelineOf(source.versionId), newest.timeline)(source.timeMs).timeMs
      : 0;
    const timeMs = momentOfPatch(patch, newest.timeline, commentedMs);
    const { timeline } = applyBatch(newest.timeline, [card]);
    const after = await previewAddresses(services, db, viewer, newest.projectId, timeline);
    return {
      ...after,
      timeMs,
      beforeUrl: frameUrl(services, viewer, newest, timeMs),
      afterUrl: `${after.frameUrl}${Math.min(timeMs, after.durationMs - 1)}`,
    };
  }

  const presented = [];
  for (const card of cards) {
    // In the newest version's terms where it can be, so that the words match the frames.
    const [only] = card.patches.length === 1 ? card.patches : [];
    const kind = targetOf(card.timeline, card.patch)?.kind;
    presented.push({
      ...card,
      ...(only ? describePatch(only, newest.timeline, t) : describePatch(card.patch, card.timeline, t)),
      target: card.state,
      overruledBy: conflicts.find(({ overruledId }) => overruledId === card.id)?.winnerId ?? null,
      durationMs: durationOf(card.timeline),
      maxVolume: kind?.startsWith('clip') ? limits.clipVolume : 1,
      audible: kind === 'speech' || ['volume', 'speech', 'music'].includes(card.patch.field),
      preview: await previewOf(card),
    });
  }
  return presented;
}

export const summarizeRun = (run: RunRow, t: Translate) => ({
  ...run,
  readCount: run.commentCount - run.waitingIds.length,
  error: run.failure && t(`suggestions:run_${run.failure}`),
});
