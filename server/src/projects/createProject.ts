import { randomUUID } from 'node:crypto';
import { neutralColor } from '@core/timeline/options';
import { and, eq } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import type { UserRow } from '../data/schema/accounts';
import { assets } from '../data/schema/media';
import { projectMembers, projects, versions } from '../data/schema/projects';
import type { Services } from '../services';
import { canvasOfVideo } from './completeTimeline';
import { searchForm } from './searchForm';
import { timelineColumns } from './versionLog';

/** Returns the new project's id. Version 1 is the whole video. */
export async function createProject(
  { events }: Services,
  tx: Database,
  owner: UserRow,
  title: string,
  assetId: string,
) {
  const video = found(
    await tx
      .select()
      .from(assets)
      .where(and(eq(assets.id, assetId), eq(assets.uploaderId, owner.id)))
      .for('no key update'),
  );
  if (video.kind !== 'video') throw new HttpError(400, 'projects:not_a_video', {}, { field: 'assetId' });
  if (video.status !== 'ready' || !video.durationMs) throw new HttpError(409, 'projects:upload_unfinished');
  if (video.projectId) throw new HttpError(409, 'projects:upload_in_use');

  const [projectId, versionId] = [randomUUID(), randomUUID()];
  const clips = [{ id: 'clip-1', assetId, inMs: 0, outMs: video.durationMs }];
  const timeline = { canvas: canvasOfVideo(video), clips, texts: [], color: neutralColor, speech: [] };
  await tx.insert(projects).values({
    id: projectId,
    ownerId: owner.id,
    title,
    searchTitle: searchForm(title),
    currentVersionId: versionId,
  });
  await tx.insert(projectMembers).values({ projectId, userId: owner.id, role: 'owner' });
  await tx.update(assets).set({ projectId }).where(eq(assets.id, assetId));
  await tx.insert(versions).values({
    id: versionId,
    projectId,
    number: 1,
    ...timelineColumns(timeline),
    note: '',
    authorId: owner.id,
    source: 'manual',
  });
  await events.publish(tx, {
    type: 'project.created',
    projectId,
    versionId,
    versionNumber: 1,
    actorUserId: owner.id,
  });
  return projectId;
}
