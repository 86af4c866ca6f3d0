import { isValidPatch } from '@core/suggestions/patch';
import { patchSchema } from '@core/suggestions/patch.schema';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import type { VersionRow } from '../data/schema/projects';
import { suggestions } from '../data/schema/suggestions';
import type { Call, Router } from '../http/router';
import { lockNewestVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { loadCards, type Card } from './cards';
import { presentCards } from './presentCards';
import { announceSuggestions } from './runs';

type Decide = (card: Card, newest: VersionRow) => PgUpdateSetSource<typeof suggestions>;
type CardCall = Pick<Call<'POST /suggestions/:id/approve'>, 'params' | 'projectId' | 'viewer' | 't'> & {
  tx: Database;
};

const unapproved = { approvedAt: null, approvedOnVersionId: null };

const approve: Decide = (card, newest) => {
  if (card.state === 'gone') throw new HttpError(409, 'suggestions:target_gone');
  // Strictly after every other approval, since the order decides conflicts.
  const approvedAt = sql`greatest(clock_timestamp(),
    (select max(approved_at) + interval '1 millisecond' from suggestions where project_id = ${card.projectId}))`;
  return { status: 'approved', approvedOnVersionId: newest.id, approvedAt };
};

const adjustTo =
  (value: unknown): Decide =>
  ({ patch, timeline }) => {
    const { data } = patchSchema.safeParse({ ...patch, value });
    if (!data || (data.op === 'add' && data.value.id !== patch.targetId) || !isValidPatch(timeline, data))
      throw new HttpError(400, 'suggestions:value_invalid', {}, { field: 'value' });
    return { patch: data, exact: true };
  };

export function decisionRoutes(router: Router, services: Services): void {
  async function change(call: CardCall, decide: Decide) {
    const { tx, projectId } = call;
    const newest = await lockNewestVersion(tx, projectId);
    const thisCard = eq(suggestions.id, call.params.id);
    const card = found(await loadCards(tx, newest, thisCard));
    if (card.status === 'applied') throw new HttpError(409, 'suggestions:already_applied');
    await tx.update(suggestions).set(decide(card, newest)).where(thisCard);
    await announceSuggestions(services, tx, projectId);
    return found(await presentCards(services, tx, call, newest, await loadCards(tx, newest, thisCard)));
  }

  router.transact('POST /suggestions/:id/approve', (call) => change(call, approve));
  router.transact('POST /suggestions/:id/reject', (call) =>
    change(call, () => ({ status: 'rejected', ...unapproved })),
  );
  router.transact('POST /suggestions/:id/reopen', (call) =>
    change(call, () => ({ status: 'proposed', ...unapproved })),
  );
  router.transact('PATCH /suggestions/:id', (call) => change(call, adjustTo(call.body.value)));
}
