import { and, desc, eq, type SQL } from 'drizzle-orm';
import { projectStatuses } from '../approvals/projectStatus';
import type { Database } from '../data/database';
import { projectMembers, projects, versions } from '../data/schema/projects';
import type { UserCaller } from '../http/guards';
import { posterUrl } from '../render/addresses';
import { unreadCounts } from '../review/unreadCounts';
import type { Services } from '../services';

/** The caller's projects that meet `condition`, last edited first, with all that Home shows. */
export async function listProjects(
  services: Services,
  db: Database,
  { user, viewer }: UserCaller,
  condition: SQL | undefined,
  limit: number,
) {
  const rows = await db
    .select({
      project: projects,
      role: projectMembers.role,
      version: {
        id: versions.id,
        projectId: versions.projectId,
        number: versions.number,
        durationMs: versions.durationMs,
      },
    })
    .from(projectMembers)
    .innerJoin(projects, eq(projects.id, projectMembers.projectId))
    .innerJoin(versions, eq(versions.id, projects.currentVersionId))
    .where(and(eq(projectMembers.userId, user.id), condition))
    .orderBy(desc(projects.updatedAt), desc(projects.id))
    .limit(limit);
  const ids = rows.map(({ project }) => project.id);
  const unread = await unreadCounts(db, user.id, ids);
  const statusOf = await projectStatuses(db, user.id, ids);
  return rows.map(({ project, role, version }) => ({
    ...project,
    role,
    currentVersionNumber: version.number,
    durationMs: version.durationMs,
    thumbnailUrl: posterUrl(services, viewer, version),
    unreadCount: unread.get(project.id) ?? 0,
    approval: statusOf(project.id),
  }));
}
