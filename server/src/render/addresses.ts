import type { VersionRow } from '../data/schema/projects';
import type { ExportRow } from '../data/schema/render';
import { signTicket, type Ticket, type Viewer } from '../http/tickets';
import type { Services } from '../services';
import type { Subject } from './plans';

type VersionRef = Pick<VersionRow, 'id' | 'projectId'>;

const previewMark = 'preview ';

/** A signed address is bound to one viewer and one version, and nothing in its path or query names another. */
export function addressOf({ secrets }: Services, viewer: Viewer, { projectId, kind, id }: Subject): string {
  const subject = kind === 'preview' ? previewMark + id : id;
  return `${viewer.origin}/stream/${signTicket(secrets, { scope: 'version', projectId, subject, viewer })}`;
}

export const subjectOf = ({ projectId, subject }: Ticket): Subject =>
  subject.startsWith(previewMark)
    ? { projectId, kind: 'preview', id: subject.slice(previewMark.length) }
    : { projectId, kind: 'version', id: subject };

const versionBase = (services: Services, viewer: Viewer, { id, projectId }: VersionRef) =>
  addressOf(services, viewer, { projectId, kind: 'version', id });

/** Its siblings `frame.jpg?timeMs=` and `thumbnail.jpg?timeMs=` give stills of the same version. */
export const streamUrl = (services: Services, viewer: Viewer, version: VersionRef): string =>
  `${versionBase(services, viewer, version)}/main.m3u8`;

/** Give it only to those who may watch the whole version. */
export const frameUrl = (services: Services, viewer: Viewer, version: VersionRef, timeMs: number): string =>
  `${versionBase(services, viewer, version)}/frame.jpg?timeMs=${timeMs}`;

export const posterUrl = ({ secrets }: Services, viewer: Viewer, { id, projectId }: VersionRef): string =>
  `${viewer.origin}/posters/${signTicket(secrets, { scope: 'frame', projectId, subject: id, viewer })}/poster.jpg`;

export const downloadUrl = ({ secrets }: Services, viewer: Viewer, { id, projectId }: ExportRow): string =>
  `${viewer.origin}/downloads/${signTicket(secrets, { scope: 'export', projectId, subject: id, viewer })}/export.mp4`;
