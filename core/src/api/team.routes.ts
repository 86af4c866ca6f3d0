import { z } from 'zod';
import { emailAddress, timestamp, uuid } from '../fields';
import { memberRoles } from './projects.routes';
import { defineRoutes, listOf } from './routeSpec';

const memberSchema = z.object({
  projectId: uuid,
  userId: uuid,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(memberRoles),
});
export type Member = z.input<typeof memberSchema>;

const teamSchema = z.object({
  members: z.array(memberSchema),
  invitations: z
    .array(z.object({ id: uuid, email: z.string(), createdAt: timestamp }))
    .describe('People who have not answered yet'),
});

const sharedProject = z.object({ id: uuid, title: z.string(), members: z.array(memberSchema) });
export type SharedProject = z.input<typeof sharedProject>;

const receivedInvitation = z.object({
  id: uuid,
  projectId: uuid,
  title: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
});

const asOwner = { member: 'project', role: 'owner' } as const;

export const teamRoutes = defineRoutes({
  'GET /projects/:id/team': {
    summary: 'Members, the owner first, and open invitations',
    access: { member: 'project' },
    response: teamSchema,
  },
  'POST /projects/:id/invitations': {
    summary: 'Invite someone by email; they are a member once they accept',
    access: asOwner,
    body: z.object({ email: emailAddress }),
    response: teamSchema,
  },
  'DELETE /projects/:id/invitations/:invitationId': { summary: 'Withdraw an invitation', access: asOwner },
  'GET /account/invitations': {
    summary: 'Open invitations to your address, the newest first',
    access: 'user',
    response: listOf(receivedInvitation),
  },
  'POST /account/invitations/:id/accept': {
    summary: 'Join the project',
    access: 'user',
    response: z.object({ projectId: uuid }),
  },
  'DELETE /account/invitations/:id': { summary: 'Decline an invitation', access: 'user' },
  'DELETE /projects/:id/members/:userId': { summary: 'Remove a member', access: asOwner },
  'POST /projects/:id/leave': {
    summary: 'Leave a project that you do not own',
    access: { member: 'project' },
  },
  'PUT /projects/:id/owner': {
    summary: 'Hand a project over to a member, and stay as a member',
    access: asOwner,
    body: z.object({ userId: uuid }),
  },
  'GET /account/shared-projects': {
    summary: 'Projects that you own and could hand over, each with its other members',
    access: 'user',
    response: listOf(sharedProject),
  },
});
