import type { VersionRow } from '../data/schema/projects';
import { signTicket, type Viewer } from '../http/tickets';
import type { Services } from '../services';

type VersionRef = Pick<VersionRow, 'id' | 'projectId' | 'durationMs'>;

const versionBase = ({ secrets }: Services, viewer: Viewer, { id, projectId }: VersionRef) =>
  `${viewer.origin}/stream/${signTicket(secrets, { scope: 'version', projectId, subject: id, viewer })}`;

export const streamUrl = (services: Services, viewer: Viewer, version: VersionRef): string =>
  `${versionBase(services, viewer, version)}/main.m3u8`;

export const frameUrl = (services: Services, viewer: Viewer, version: VersionRef, timeMs: number): string =>
  `${versionBase(services, viewer, version)}/frame.jpg?timeMs=${timeMs}`;

export const posterUrl = (services: Services, viewer: Viewer, version: VersionRef): string =>
  frameUrl(services, viewer, version, Math.min(1000, Math.floor(version.durationMs / 2)));
