import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import { themedStyles } from '@design/theme';
import { useIsWide } from '@design/useIsWide';
import { useApi } from '@features/api/hooks';
import type { ScreenProps } from '@features/routing/routes';
import { ChangePlayer, type Showing } from '@features/suggestions/ChangePlayer';
import { SuggestionsPanel } from '@features/suggestions/SuggestionsPanel';
import { useBoard } from '@features/suggestions/useSuggestions';

const start: Showing = { timeMs: 0 };

export default function SuggestionsScreen({ route, navigation }: ScreenProps<'Suggestions'>) {
  const { projectId } = route.params;
  const { t } = useTranslation(['suggestions', 'common']);
  const styles = useStyles();
  const wide = useIsWide();
  const focused = useIsFocused();
  const project = useApi('GET /projects/:id', { params: { id: projectId } }).data;
  const board = useBoard(projectId).data;
  const [showing, show] = useState<Showing>(start);
  const staged = wide && board;

  return (
    <Screen
      title={t('title')}
      subtitle={
        project && `${project.title} · ${t('common:versionShort', { number: project.currentVersionNumber })}`
      }
      onBack={navigation.goBack}
      scroll={false}
      fullWidth
      actions={
        <>
          <IconButton
            icon="chatbubbles-outline"
            label={t('openFeedback')}
            onPress={() => navigation.navigate('Feedback', { projectId })}
          />
          <IconButton
            icon="cut-outline"
            label={t('openEditor')}
            onPress={() => navigation.navigate('Editor', { projectId })}
          />
        </>
      }
    >
      <View style={styles.panes}>
        {staged && (
          <View style={styles.fill}>
            {focused && <ChangePlayer projectId={projectId} board={board} showing={showing} />}
          </View>
        )}
        <View style={staged ? styles.side : styles.fill}>
          <SuggestionsPanel
            projectId={projectId}
            stage={wide ? { showing, show } : undefined}
            onSeek={
              wide
                ? undefined
                : (_timeMs, commentId) => navigation.navigate('Feedback', { projectId, commentId })
            }
            onApplied={() => show(start)}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  side: { width: 440, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
