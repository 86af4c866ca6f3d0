import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statusCondition } from '../approvals/projectStatus';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { pageOf, readCursor } from '../data/pagination';
import { projects } from '../data/schema/projects';
import type { UserCaller } from '../http/guards';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { createProject } from './createProject';
import { deleteProject } from './deleteProject';
import { listProjects } from './listProjects';
import { searchForm } from './searchForm';

const positionSchema = z.tuple([z.iso.datetime(), z.uuid()]);

export function projectRoutes(router: Router, services: Services): void {
  const { db, events } = services;
  const oneProject = async (from: Database, caller: UserCaller, id: string) =>
    found(await listProjects(services, from, caller, eq(projects.id, id), 1));

  router.handle('GET /projects', async (call) => {
    const { cursor, limit, search, status } = call.query;
    const position = readCursor(cursor, positionSchema);
    const condition = and(
      position && sql`(${projects.updatedAt}, ${projects.id}) < (${position[0]}, ${position[1]})`,
      search ? sql`strpos(${projects.searchTitle}, ${searchForm(search)}) > 0` : undefined,
      status && statusCondition(call.user.id, status),
    );
    const rows = await listProjects(services, db, call, condition, limit + 1);
    return pageOf(rows, limit, ({ updatedAt, id }) => [updatedAt, id]);
  });

  router.transact('POST /projects', async (call) => {
    const { tx, user, body } = call;
    return oneProject(tx, call, await createProject(services, tx, user, body.title, body.assetId));
  });

  router.handle('GET /projects/:id', (call) => oneProject(db, call, call.projectId));

  router.transact('PATCH /projects/:id', async (call) => {
    const { tx, projectId, body } = call;
    await tx
      .update(projects)
      .set({ title: body.title, searchTitle: searchForm(body.title) })
      .where(eq(projects.id, projectId));
    await events.publish(tx, { type: 'project.updated', projectId });
    return oneProject(tx, call, projectId);
  });

  router.transact('DELETE /projects/:id', ({ tx, projectId }) => deleteProject(services, tx, projectId));
}
