import { stageHoldingBack } from '@core/approvals/roundQueries';
import { HttpError } from '../core/errors';
import type { Database } from '../data/database';
import type { UserRow } from '../data/schema/accounts';
import { actorOf, inRound, record } from './history';
import { loadApprovals, openRoundOf } from './records';

interface Share {
  projectId: string;
  versionId: string;
  user: UserRow;
  confirmed: boolean;
  linkLabel: string;
}

/** Call before a version goes on an ordinary link, which would get round the order of the stages. */
export async function guardEarlyShare(tx: Database, share: Share): Promise<void> {
  const round = openRoundOf(await loadApprovals(tx, share.projectId));
  const stage = round?.versionId === share.versionId && stageHoldingBack(round);
  if (!round || !stage) return;
  if (!share.confirmed) {
    throw new HttpError(409, 'approvals:shareNeedsConfirmation', {
      number: round.versionNumber,
      stage: stage.name,
    });
  }
  await record(tx, {
    kind: 'shared_early',
    ...inRound(round),
    ...actorOf(share.user),
    stageName: stage.name,
    detail: share.linkLabel,
  });
}
