import { randomUUID } from 'node:crypto';
import { agree, bothCorrections, type Proposal } from '@core/suggestions/agreement';
import type { Intent } from '@core/suggestions/intent';
import { isValidPatch } from '@core/suggestions/patch';
import { propose } from '@core/suggestions/proposing/propose';
import type { Scene } from '@core/suggestions/scene';
import { eq, sql } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import type { VersionRow } from '../data/schema/projects';
import { commentReadings, suggestionRuns, suggestions, suggestionSources } from '../data/schema/suggestions';
import { isPending, loadCards, type Card } from './cards';

export interface Reading {
  commentId: string;
  scene: Scene;
  intents: Intent[];
  beyondTools?: boolean;
  droppedCount?: number;
}

type KnownCard = Pick<Card, 'id' | 'runId' | 'status' | 'exact' | 'patches'>;

/** Why a person must still look at a comment, if they must. */
function shortfallOf(cards: KnownCard[], droppedCount: number, beyondTools = false) {
  if (beyondTools) return 'beyond_tools';
  if (droppedCount > 0) return 'dropped';
  if (cards.length === 0) return 'no_edit';
  return cards.every(({ status }) => status === 'rejected') ? 'rejected' : null;
}

/** Turns readings into cards. The caller holds the project's lock, so no two runs make the same card. */
export async function recordReadings(
  tx: Database,
  runId: string,
  newest: VersionRow,
  readings: Reading[],
): Promise<void> {
  const { projectId, timeline } = newest;
  const known: KnownCard[] = await loadCards(tx, newest, isPending);

  const isUnseen = (card: KnownCard) => card.runId === runId && card.status === 'proposed';

  async function restate(card: KnownCard, proposal: Proposal): Promise<KnownCard> {
    await tx
      .update(suggestions)
      .set({ ...proposal, versionId: newest.id })
      .where(eq(suggestions.id, card.id));
    return Object.assign(card, { exact: true, patches: [proposal.patch] });
  }

  async function cardFor(proposal: Proposal): Promise<KnownCard> {
    for (const card of known.filter(isUnseen)) {
      const patch = card.patches[0] && bothCorrections(timeline, card.patches[0], proposal.patch);
      if (patch && isValidPatch(timeline, patch)) return restate(card, { patch, exact: true });
    }
    const twin = known.find((card) => {
      // A card that people may have seen keeps its value; one of this run takes the more exact one.
      const settled = !isUnseen(card);
      return card.patches.some((patch) =>
        agree(timeline, { patch, exact: card.exact || (settled && proposal.exact) }, proposal),
      );
    });
    if (!twin) {
      const row = found(
        await tx
          .insert(suggestions)
          .values({ projectId, versionId: newest.id, runId, ...proposal })
          .returning(),
      );
      const card = { ...row, patches: [row.patch] };
      known.push(card);
      return card;
    }
    return proposal.exact && !twin.exact && isUnseen(twin) ? restate(twin, proposal) : twin;
  }

  for (const { commentId, scene, intents, beyondTools, droppedCount: invalid = 0 } of readings) {
    const { proposals, droppedCount } = propose(intents, scene, timeline, () => randomUUID().slice(0, 8));
    const cards = [];
    for (const proposal of proposals) cards.push(await cardFor(proposal));
    for (const { id } of cards)
      await tx.insert(suggestionSources).values({ suggestionId: id, commentId, runId }).onConflictDoNothing();
    const dropped = droppedCount + invalid;
    const shortfall = shortfallOf(cards, dropped, beyondTools);
    await tx.insert(commentReadings).values({ runId, commentId, shortfall }).onConflictDoNothing();
    if (dropped > 0)
      await tx
        .update(suggestionRuns)
        .set({ droppedCount: sql`${suggestionRuns.droppedCount} + ${dropped}` })
        .where(eq(suggestionRuns.id, runId));
  }
}
