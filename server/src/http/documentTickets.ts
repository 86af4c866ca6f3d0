import { notFound } from '../core/errors';
import type { Services } from '../services';
import { signTicket, type Ticket, type Viewer } from './tickets';

/** The first segment of a document's path. It is signed too, so one kind's ticket opens no other kind. */
type DocumentKind = 'sign-off' | 'approved-file' | 'comment-files' | 'review-files';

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
