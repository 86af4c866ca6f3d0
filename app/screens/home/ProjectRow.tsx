import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '@components/Badge';
import { IconButton } from '@components/IconButton';
import { Row } from '@components/Row';
import { Thumbnail } from '@components/Thumbnail';
import type { Project } from '@core/api/projects.routes';
import { formatTimecode } from '@core/timeline/timecode';
import { useOnline } from '@data/connectivity';
import { ProjectStatusLine } from '@features/approvals/ProjectStatusLine';
import { useAppNavigation } from '@features/routing/routes';
import { timeAgo } from '@utils/dates';

interface Props {
  project: Project;
  onActions: (project: Project) => void;
}

export const ProjectRow = memo(function ProjectRow({ project, onActions }: Props) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const online = useOnline();
  const { id, title, currentVersionNumber, durationMs, updatedAt, unreadCount } = project;
  return (
    <Row
      title={title}
      subtitle={[
        t('common:versionShort', { number: currentVersionNumber }),
        formatTimecode(durationMs),
        t('edited', { when: timeAgo(updatedAt) }),
      ].join(' · ')}
      leading={<Thumbnail url={project.thumbnailUrl} />}
      trailing={
        <>
          <CountBadge count={unreadCount} label={t('unread', { count: unreadCount })} />
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={t('actionsFor', { title })}
            disabled={!online}
            onPress={() => onActions(project)}
          />
        </>
      }
      onPress={() => navigation.navigate('Project', { projectId: id })}
      onLongPress={online ? () => onActions(project) : undefined}
    >
      <ProjectStatusLine always project={project} />
    </Row>
  );
});
