import type { Access, TicketScope } from '@core/api/routeSpec';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { HttpError, linkInactive, notFound } from '../core/errors';
import { prepared } from '../data/prepared';
import type { UserRow } from '../data/schema/accounts';
import { sessions } from '../data/schema/accounts';
import { projectMembers } from '../data/schema/projects';
import { shareLinks, type ReviewerRow, type ShareLinkRow } from '../data/schema/review';
import type { Services } from '../services';
import { findActiveLink, findSession, linkIsActive, sessionIsLive } from './credentials';
import type { Membership } from './membership';
import { linkViewer, readTicket, type Ticket, type Viewer } from './tickets';

export interface UserCaller {
  user: UserRow;
  sessionId: string;
  viewer: Viewer;
}

export interface LinkCaller {
  link: ShareLinkRow;
  projectId: string;
  /** Present when the call carries a valid reviewer token. */
  reviewer: ReviewerRow | undefined;
  viewer: Viewer;
}

interface TicketCaller {
  ticket: Ticket;
  projectId: string;
  viewer: Viewer;
}

/** What a handler learns from its route's access rule. */
export type CallerOf<Rule> = Rule extends 'user'
  ? UserCaller
  : Rule extends { member: string }
    ? UserCaller & Membership
    : Rule extends 'link'
      ? LinkCaller
      : Rule extends 'reviewer'
        ? LinkCaller & { reviewer: ReviewerRow }
        : Rule extends { ticket: string }
          ? TicketCaller
          : unknown;

export type Caller = Partial<UserCaller & LinkCaller & TicketCaller>;

const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const activeLinkById = prepared((db) =>
  db
    .select({ passcodeCount: shareLinks.passcodeCount })
    .from(shareLinks)
    .where(and(eq(shareLinks.id, sql.placeholder('id')), linkIsActive)),
);

async function ticketCaller({ db, secrets }: Services, scope: TicketScope, text: string, origin: string) {
  const ticket = readTicket(secrets, scope, text);
  if (!ticket) throw notFound();
  const { viewer, projectId } = ticket;
  if (viewer.kind === 'link') {
    const [link] = await activeLinkById(db).execute({ id: viewer.id });
    if (!link || link.passcodeCount !== viewer.passcodeCount) throw linkInactive();
  } else {
    const [member] = await db
      .select({ userId: sessions.userId })
      .from(sessions)
      .innerJoin(projectMembers, eq(projectMembers.userId, sessions.userId))
      .where(and(eq(sessions.id, viewer.id), sessionIsLive, eq(projectMembers.projectId, projectId)));
    if (!member) throw notFound();
  }
  return { ticket, projectId, viewer: { ...viewer, origin } };
}

/** The address by which this caller reaches the server. */
export const originOf = ({ settings }: Services, request: FastifyRequest): string =>
  settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;

/** Finds out who is calling, before the body is read. Membership is checked after that, as it may need the body. */
export async function identify(services: Services, access: Access, request: FastifyRequest): Promise<Caller> {
  const { db } = services;
  const params = request.params as { token?: string; ticket?: string };
  const token = bearerToken(request);
  const origin = originOf(services, request);

  if (access === 'public') return {};
  if (access === 'link' || access === 'reviewer') {
    const visit = await findActiveLink(db, params.token ?? '', token ? [token] : []);
    if (!visit) throw linkInactive();
    const { link } = visit;
    const reviewer = visit.reviewerOf(token);
    if (access === 'reviewer' && !reviewer) throw new HttpError(401, 'common:name_needed');
    return { link, reviewer, projectId: link.projectId, viewer: linkViewer(link, origin) };
  }
  if (access !== 'user' && 'ticket' in access)
    return ticketCaller(services, access.ticket, params.ticket ?? '', origin);

  const session = token ? await findSession(db, token) : undefined;
  if (!session) throw new HttpError(401, 'common:signed_out');
  return { ...session, viewer: { kind: 'session', id: session.sessionId, origin } };
}
