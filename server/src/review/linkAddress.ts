import type { Services } from '../services';

/** Derived, so that an editor can copy a link again while the database holds only the token's hash. */
export const linkToken = ({ secrets }: Services, linkId: string): string =>
  secrets.sign('review link', linkId);

export const linkUrl = (services: Services, linkId: string): string =>
  `${services.publicUrl}/r/${linkToken(services, linkId)}`;
