import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import type { UserRow } from '../data/schema/accounts';
import { approvalHistory, type HistoryRow, type RoundRow } from '../data/schema/approvals';
import type { Approvals } from './records';

/** Who did something, as both the history and events name them. */
export interface Actor {
  actorName?: string;
  actorUserId?: string;
}

export const actorOf = (user: UserRow): Actor => ({ actorName: user.displayName, actorUserId: user.id });

/** Binds an entry to a round's version and to the hash of its timeline. */
export const inRound = ({ projectId, number, versionId, versionNumber, timelineHash }: RoundRow) => ({
  projectId,
  roundNumber: number,
  versionId,
  versionNumber,
  timelineHash,
});

/** False if an entry with this `onceKey` is already there. */
export async function record(
  tx: Database,
  entry: Omit<typeof approvalHistory.$inferInsert, 'createdAt'>,
): Promise<boolean> {
  // Not now(): a transaction that waited for the lock began before the entries that precede its own.
  const added = await tx
    .insert(approvalHistory)
    .values({ ...entry, createdAt: new Date() })
    .onConflictDoNothing()
    .returning({ id: approvalHistory.id });
  return added.length > 0;
}

/** Newest first. */
export const historyOf = (db: Database, projectId: string, condition: SQL | undefined) =>
  db
    .select()
    .from(approvalHistory)
    .where(and(eq(approvalHistory.projectId, projectId), condition))
    .orderBy(desc(approvalHistory.id));

export const nameOrDeleted = (t: Translate, name: string | null | undefined): string =>
  name ?? t('approvals:deletedUser');

export function summarize(t: Translate, { people }: Approvals, entry: HistoryRow): string {
  const { kind, detail } = entry;
  const sentence = t(`approvals:history.${kind}`, {
    actor: nameOrDeleted(t, entry.actorName),
    approver: nameOrDeleted(t, people.find(({ id }) => id === entry.approverId)?.name),
    stage: entry.stageName,
    version: entry.versionNumber,
    detail,
  });
  if (!detail || kind === 'plan_changed') return sentence;
  return t(`approvals:history.${kind === 'shared_early' ? 'withLabel' : 'withEnteredName'}`, {
    sentence,
    detail,
  });
}
