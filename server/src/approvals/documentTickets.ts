import { notFound } from '../core/errors';
import { signTicket, type Ticket, type Viewer } from '../http/tickets';
import type { Services } from '../services';

/** Other capabilities sign documents too, so each ticket says which kind it opens. */
type DocumentKind = 'sign-off' | 'approved-file';

export const documentAddress = (
  { secrets }: Services,
  viewer: Viewer,
  kind: DocumentKind,
  { id, projectId }: { id: string; projectId: string },
): string =>
  `${viewer.origin}/${kind}/${signTicket(secrets, { scope: 'document', projectId, subject: `${kind} ${id}`, viewer })}`;

export function documentId({ subject }: Ticket, kind: DocumentKind): string {
  const [signedKind, id] = subject.split(' ');
  if (signedKind !== kind || !id) throw notFound();
  return id;
}
