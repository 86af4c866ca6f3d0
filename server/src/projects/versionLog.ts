import { durationOf } from '@core/timeline/placement';
import { timelineSchema, type Timeline } from '@core/timeline/timeline.schema';
import { and, eq } from 'drizzle-orm';
import { found } from '../core/errors';
import { sha256 } from '../core/secrets';
import type { Database } from '../data/database';
import type { UserRow } from '../data/schema/accounts';
import { projects, versions, type VersionRow } from '../data/schema/projects';
import type { Services } from '../services';
import { pinVoices } from '../speech/pinVoices';
import { assertSavable } from './assertSavable';

export async function loadVersion(db: Database, projectId: string, versionId: string): Promise<VersionRow> {
  return found(
    await db
      .select()
      .from(versions)
      .where(and(eq(versions.id, versionId), eq(versions.projectId, projectId))),
  );
}

/** Holds off other saves until the transaction ends, which keeps version numbers free of gaps. */
export async function lockNewestVersion(tx: Database, projectId: string): Promise<VersionRow> {
  const project = found(
    await tx.select().from(projects).where(eq(projects.id, projectId)).for('no key update'),
  );
  return loadVersion(tx, projectId, project.currentVersionId);
}

export function timelineColumns(given: Timeline) {
  // Parsing puts the keys in one order, so that equal timelines have equal hashes.
  const timeline = timelineSchema.parse(given);
  return { timeline, timelineHash: sha256(JSON.stringify(timeline)), durationMs: durationOf(timeline) };
}

interface Revision {
  /** From `lockNewestVersion`, in the same transaction. */
  after: VersionRow;
  timeline: Timeline;
  author: UserRow;
  source: VersionRow['source'];
  note: string;
}

/** The one way to add a version after the first. */
export async function appendVersion(
  services: Services,
  tx: Database,
  revision: Revision,
): Promise<VersionRow> {
  const { after, author, source, note } = revision;
  const { projectId } = after;
  await assertSavable(tx, projectId, revision.timeline);
  const timeline = await pinVoices(services, tx, projectId, revision.timeline);
  const version = found(
    await tx
      .insert(versions)
      .values({
        projectId,
        number: after.number + 1,
        ...timelineColumns(timeline),
        note,
        authorId: author.id,
        source,
      })
      .returning(),
  );
  await tx
    .update(projects)
    .set({ currentVersionId: version.id, updatedAt: new Date() })
    .where(eq(projects.id, projectId));
  await services.events.publish(tx, {
    type: 'revision.completed',
    projectId,
    versionId: version.id,
    versionNumber: version.number,
    actorName: author.displayName,
    actorUserId: author.id,
    text: note,
  });
  return version;
}
