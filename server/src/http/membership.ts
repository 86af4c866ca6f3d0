import type { ProjectResource } from '@core/api/routeSpec';
import { and, eq, sql } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import type { Database } from '../data/database';
import { projectMembers } from '../data/schema/projects';

/** Each of these tables has `id` and `project_id`. */
const tables: Record<Exclude<ProjectResource, 'project'>, string> = {
  version: 'versions',
  asset: 'assets',
  comment: 'comments',
  shareLink: 'share_links',
  suggestion: 'suggestions',
  suggestionRun: 'suggestion_runs',
  export: 'export_jobs',
  integration: 'integrations',
};

export type Membership = Pick<typeof projectMembers.$inferSelect, 'projectId' | 'role'>;

/** The one membership check. Strangers get a 404, as if the thing did not exist. */
export async function requireMember(
  db: Database,
  userId: string,
  resource: ProjectResource,
  id: string,
  role?: 'owner',
): Promise<Membership> {
  const projectId =
    resource === 'project'
      ? id
      : sql`(select project_id from ${sql.identifier(tables[resource])} where id = ${id})`;
  const membership = found(
    await db
      .select({ projectId: projectMembers.projectId, role: projectMembers.role })
      .from(projectMembers)
      .where(and(eq(projectMembers.userId, userId), eq(projectMembers.projectId, projectId))),
  );
  if (role && membership.role !== role) throw new HttpError(403, 'common:owner_only');
  return membership;
}
