import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@components/Badge';
import { Row } from '@components/Row';
import type { Project } from '@core/api/projects.routes';
import { useIsWide } from '@design/useIsWide';
import { useAppNavigation } from '@features/routing/routes';
import type { OpenWork } from '../hooks/useOpenWork';

const destinations = [
  ['Editor', 'cut-outline'],
  ['Feedback', 'chatbubble-outline'],
  ['Suggestions', 'sparkles-outline'],
  ['Versions', 'layers-outline'],
  ['Share', 'link-outline'],
  ['Export', 'download-outline'],
  ['ApprovalHistory', 'ribbon-outline'],
  ['Team', 'people-outline'],
  ['Integrations', 'chatbubbles-outline'],
] as const;

export function ProjectLinks({ project, work }: { project: Project; work: OpenWork | undefined }) {
  const { t } = useTranslation('project');
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const counted = (key: 'Feedback' | 'Suggestions' | 'Versions' | 'Share', count = 0) =>
    count > 0 ? t(`count.${key}`, { count }) : undefined;
  const subtitles: Partial<Record<(typeof destinations)[number][0], string>> = {
    Feedback: counted('Feedback', work?.openComments),
    Suggestions: counted('Suggestions', work?.waitingSuggestions),
    Versions: counted('Versions', project.currentVersionNumber > 1 ? project.currentVersionNumber : 0),
    Share: counted('Share', work?.activeLinks),
  };
  const unread = project.unreadCount;
  return (
    <View role="navigation" style={wide && styles.grid}>
      {destinations.map(([screen, icon]) => (
        <View key={screen} style={wide && styles.cell}>
          <Row
            chevron={!wide}
            icon={icon}
            title={t(`links.${screen}`)}
            subtitle={subtitles[screen] ?? t(`hints.${screen}`)}
            onPress={() => navigation.navigate(screen, { projectId: project.id })}
          />
          {screen === 'Feedback' && (
            <View style={styles.unread}>
              <CountBadge count={unread} label={t('count.unread', { count: unread })} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%' },
  unread: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 40,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
