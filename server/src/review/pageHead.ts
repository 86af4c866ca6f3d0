import { formatTimecode } from '@core/timeline/timecode';
import escapeHtml from 'escape-html';
import { findActiveLink } from '../http/credentials';
import { linkViewer } from '../http/tickets';
import { posterUrl } from '../render/addresses';
import type { Services } from '../services';
import { newestSentVersion } from './links';
import { titleOf } from './projectTitle';

/** Link-preview tags for `/r/<token>`, escaped; `undefined` for an inactive link. It records no visit. */
export async function reviewPageHead(services: Services, token: string): Promise<string | undefined> {
  const { db, publicUrl } = services;
  const link = (await findActiveLink(db, token))?.link;
  if (!link) return undefined;
  if (link.passcodeHash) return '';
  const version = await newestSentVersion(db, link.id);
  const tags = {
    'og:type': 'website',
    'og:title': await titleOf(db, link.projectId),
    ...(version && {
      'og:description': `v${version.number} · ${formatTimecode(version.durationMs)}`,
      'og:image': posterUrl(services, linkViewer(link, publicUrl), version),
      'twitter:card': 'summary_large_image',
    }),
  };
  return Object.entries(tags)
    .map(([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`)
    .join('');
}
