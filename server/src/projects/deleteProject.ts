import { eq } from 'drizzle-orm';
import type { Database } from '../data/database';
import { assets } from '../data/schema/media';
import { projectMembers, projects } from '../data/schema/projects';
import { shareLinks } from '../data/schema/review';
import { assetFolder, projectFolder } from '../data/storage/storage';
import { removeFoldersSoon } from '../media/removeFolders';
import type { Services } from '../services';

/** The rows go at once, by cascade; a job removes the media. */
export async function deleteProject(services: Services, tx: Database, projectId: string): Promise<void> {
  await tx.select({ id: projects.id }).from(projects).where(eq(projects.id, projectId)).for('update');
  const media = await tx.select({ id: assets.id }).from(assets).where(eq(assets.projectId, projectId));
  const links = await tx
    .select({ id: shareLinks.id })
    .from(shareLinks)
    .where(eq(shareLinks.projectId, projectId));
  const members = await tx.select().from(projectMembers).where(eq(projectMembers.projectId, projectId));
  await tx.delete(projects).where(eq(projects.id, projectId));
  await removeFoldersSoon(services, tx, [
    projectFolder(projectId),
    ...media.map(({ id }) => assetFolder(id)),
  ]);
  await services.events.linksChanged(
    tx,
    links.map(({ id }) => id),
  );
  await services.events.accountsChanged(
    tx,
    members.map(({ userId }) => userId),
  );
}
