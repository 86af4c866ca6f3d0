import type { TicketScope } from '@core/api/routeSpec';
import type { Secrets } from '../core/secrets';
import type { ShareLinkRow } from '../data/schema/review';

/** Whom a media address is made for, and the origin by which they reach the server. */
export interface Viewer {
  kind: 'session' | 'link';
  id: string;
  /** A link's, when the address was made. */
  passcodeCount?: number;
  origin: string;
}

export const linkViewer = ({ id, passcodeCount }: ShareLinkRow, origin: string): Viewer => ({
  kind: 'link',
  id,
  passcodeCount,
  origin,
});

/** A signed path segment that opens one thing without a header, for as long as its viewer has access. */
export interface Ticket {
  scope: TicketScope;
  projectId: string;
  /** The id of what it opens; it may carry more, since it is signed. */
  subject: string;
  viewer: Omit<Viewer, 'origin'>;
}

export function signTicket(secrets: Secrets, { scope, projectId, subject, viewer }: Ticket): string {
  const body = Buffer.from(
    [viewer.kind, viewer.id, viewer.passcodeCount ?? 0, projectId, subject].join(' '),
  ).toString('base64url');
  return `${secrets.sign(`ticket ${scope}`, body)}${body}`;
}

const signatureLength = 22;

export function readTicket(secrets: Secrets, scope: TicketScope, text: string): Ticket | undefined {
  const body = text.slice(signatureLength);
  if (!secrets.verify(`ticket ${scope}`, body, text.slice(0, signatureLength))) return undefined;
  const [kind, id = '', passcodeCount, projectId = '', ...subject] = Buffer.from(body, 'base64url')
    .toString()
    .split(' ');
  return {
    scope,
    projectId,
    subject: subject.join(' '),
    viewer: { kind: kind === 'link' ? kind : 'session', id, passcodeCount: Number(passcodeCount) },
  };
}
