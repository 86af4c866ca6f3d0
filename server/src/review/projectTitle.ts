import { eq } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { projects } from '../data/schema/projects';

export async function titleOf(db: Database, projectId: string): Promise<string> {
  return found(await db.select({ title: projects.title }).from(projects).where(eq(projects.id, projectId)))
    .title;
}
