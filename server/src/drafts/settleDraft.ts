import type { Timeline } from '@core/timeline/timeline.schema';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../data/database';
import { drafts } from '../data/schema/drafts';
import type { VersionRow } from '../data/schema/projects';

/** Marks the author's stored draft as saved, since the app that saved it may close before it can say so. */
export async function settleDraft(
  tx: Database,
  userId: string,
  sent: { timeline: Timeline; revision: number | undefined },
  saved: VersionRow,
): Promise<void> {
  const isIncluded = or(
    eq(drafts.timeline, sent.timeline),
    sent.revision ? eq(drafts.revision, sent.revision) : undefined,
  );
  await tx
    .update(drafts)
    .set({ revision: sql`${drafts.revision} + 1`, baseVersionId: saved.id, timeline: saved.timeline })
    .where(and(eq(drafts.projectId, saved.projectId), eq(drafts.userId, userId), isIncluded));
}
