import type { ProjectEvent } from '@core/api/events';
import { formatTimecode } from '@core/timeline/timecode';
import type { Translate } from '../core/i18n';

/**
 * Makes a user's words unable to mention, link or format. Escaping is not enough: Mattermost decodes before it
 * looks for mentions, and Rocket.Chat finds them even in code spans. So a zero-width space follows each @.
 */
function inert(words: string, markdown: boolean): string {
  const plain = words.replace(/\s+/g, ' ').trim().replaceAll('@', '@\u200b');
  return markdown ? ` \`${plain.replaceAll('`', "'").replaceAll('<', '‹').replaceAll('>', '›')}\` ` : plain;
}

export type Announcement = Omit<ProjectEvent, 'type'> & { type: ProjectEvent['type'] | 'test' };

export function wordPost(
  event: Announcement,
  { t, markdown, publicUrl }: { t: Translate; markdown: boolean; publicUrl: string },
): string {
  const {
    type,
    decision,
    projectId,
    itemId,
    projectTitle,
    versionNumber,
    actorName,
    text,
    timeMs = 0,
    count,
  } = event;
  const kind = `${type.replace('.', '_')}${type === 'approval.decided' ? `_${decision}` : ''}`;
  const heading = t(versionNumber ? 'chat:post.heading' : 'chat:post.heading_no_version', {
    title: inert(projectTitle, markdown),
    number: versionNumber,
  });
  const news = t(`chat:post.${kind}`, {
    name: inert(actorName ?? t('chat:post.someone'), markdown),
    time: formatTimecode(timeMs),
    total: count ?? 0,
  });
  const page =
    type === 'comment.created'
      ? `/feedback?commentId=${itemId}`
      : type === 'review.finished'
        ? '/feedback'
        : '';
  return [heading, news, text && inert(text, markdown), `${publicUrl}/app/projects/${projectId}${page}`]
    .flatMap((line) => (line ? [line.replace(/ +/g, ' ').trim()] : []))
    .join('\n');
}
