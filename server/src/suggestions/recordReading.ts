import { randomUUID } from 'node:crypto';
import { agree, type Proposal } from '@core/suggestions/agreement';
import type { Intent } from '@core/suggestions/intent';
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

/** Turns readings into cards. The caller holds the project's lock, so no two runs make the same card. */
export async function recordReadings(
  tx: Database,
  runId: string,
  newest: VersionRow,
  readings: Reading[],
): Promise<void> {
  const { projectId, timeline } = newest;
  const known: KnownCard[] = await loadCards(tx, newest, isPending);

  async function cardFor(proposal: Proposal): Promise<string> {
    const twin = known.find((card) => {
      // A card that people may have seen keeps its value; one of this run takes the more exact one.
      const settled = card.runId !== runId || card.status !== 'proposed';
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
      known.push({ ...row, patches: [row.patch] });
      return row.id;
    }
    if (proposal.exact && !twin.exact && twin.runId === runId && twin.status === 'proposed') {
      Object.assign(twin, { exact: true, patches: [proposal.patch] });
      await tx
        .update(suggestions)
        .set({ ...proposal, versionId: newest.id })
        .where(eq(suggestions.id, twin.id));
    }
    return twin.id;
  }

  for (const { commentId, scene, intents, beyondTools, droppedCount: invalid = 0 } of readings) {
    const { proposals, droppedCount } = propose(intents, scene, timeline, () => randomUUID().slice(0, 8));
    for (const proposal of proposals)
      await tx
        .insert(suggestionSources)
        .values({ suggestionId: await cardFor(proposal), commentId, runId })
        .onConflictDoNothing();
    const dropped = droppedCount + invalid;
    const shortfall = beyondTools
      ? 'beyond_tools'
      : dropped > 0
        ? 'dropped'
        : proposals.length === 0
          ? 'no_edit'
          : null;
    await tx.insert(commentReadings).values({ runId, commentId, shortfall }).onConflictDoNothing();
    if (dropped > 0)
      await tx
        .update(suggestionRuns)
        .set({ droppedCount: sql`${suggestionRuns.droppedCount} + ${dropped}` })
        .where(eq(suggestionRuns.id, runId));
  }
}
