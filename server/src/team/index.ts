import { and, eq, inArray, ne } from 'drizzle-orm';
import { actorOf } from '../approvals/history';
import type { Capability } from '../capability';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { projectMembers, projects } from '../data/schema/projects';
import { invitations } from '../data/schema/team';
import { acceptInvitation, closeInvitation, invitationsTo, invite, ownInvitation } from './invitations';
import { handOver, listMembers, lockOwnProject, membership, removeMember } from './members';

const teamOf = async (db: Database, projectId: string) => ({
  members: await listMembers(db, eq(projectMembers.projectId, projectId)),
  invitations: await db
    .select()
    .from(invitations)
    .where(eq(invitations.projectId, projectId))
    .orderBy(invitations.createdAt),
});

async function sharedProjects(db: Database, ownerId: string) {
  const owned = await db.select().from(projects).where(eq(projects.ownerId, ownerId)).orderBy(projects.title);
  const ids = owned.map(({ id }) => id);
  const others = await listMembers(
    db,
    and(inArray(projectMembers.projectId, ids), ne(projectMembers.userId, ownerId)),
  );
  return owned
    .map((project) => ({ ...project, members: others.filter(({ projectId }) => projectId === project.id) }))
    .filter(({ members }) => members.length > 0);
}

export const team: Capability = (services) => ({
  routes(router) {
    router.handle('GET /projects/:id/team', ({ projectId }) => teamOf(services.db, projectId));

    router.transact('POST /projects/:id/invitations', async ({ tx, projectId, user, body }) => {
      await invite(services, tx, { projectId, sender: user, email: body.email });
      return teamOf(tx, projectId);
    });

    router.transact('DELETE /projects/:id/invitations/:invitationId', async ({ tx, projectId, params }) => {
      const which = and(eq(invitations.projectId, projectId), eq(invitations.id, params.invitationId));
      await closeInvitation(services, tx, which);
    });

    router.handle('GET /account/invitations', async ({ user }) => ({
      items: await invitationsTo(services.db, user),
      nextCursor: null,
    }));

    router.transact('POST /account/invitations/:id/accept', async ({ tx, user, params }) => ({
      projectId: await acceptInvitation(services, tx, user, params.id),
    }));

    router.transact('DELETE /account/invitations/:id', ({ tx, user, params }) =>
      closeInvitation(services, tx, ownInvitation(user, params.id)),
    );

    router.transact('DELETE /projects/:id/members/:userId', async ({ tx, projectId, user, params }) => {
      await lockOwnProject(tx, projectId, user);
      const { userId } = found(await listMembers(tx, membership(projectId, params.userId)));
      await removeMember(services, tx, { projectId, userId, actor: actorOf(user) });
    });

    router.transact('POST /projects/:id/leave', ({ tx, projectId, user }) =>
      removeMember(services, tx, { projectId, userId: user.id, actor: actorOf(user) }),
    );

    router.transact('PUT /projects/:id/owner', ({ tx, projectId, user, body }) =>
      handOver(services, tx, { projectId, from: user, toUserId: body.userId }),
    );

    router.handle('GET /account/shared-projects', async ({ user }) => ({
      items: await sharedProjects(services.db, user.id),
      nextCursor: null,
    }));
  },
});
