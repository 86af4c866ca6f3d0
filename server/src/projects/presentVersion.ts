import type { VersionRow } from '../data/schema/projects';
import type { Viewer } from '../http/tickets';
import { posterUrl, streamUrl } from '../render/addresses';
import type { Services } from '../services';

/** A version as the project's members see it. */
export const presentVersion = (
  services: Services,
  viewer: Viewer,
  version: VersionRow,
  authorName: string | null,
) => ({
  ...version,
  authorName,
  streamUrl: streamUrl(services, viewer, version),
  thumbnailUrl: posterUrl(services, viewer, version),
});
