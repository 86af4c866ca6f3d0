import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { IconName } from '@components/Icon';
import { themedStyles } from '@design/theme';
import { size, space } from '@design/tokens';
import { useEditor, useEditorSession } from '../editorContext';
import { isTool, toolFor, tools, type Panel } from '../stores/editorStore';
import { IconTile } from './IconTile';

const icons: Record<Panel, IconName> = {
  cut: 'film-outline',
  text: 'text-outline',
  music: 'musical-notes-outline',
  color: 'color-filter-outline',
  speech: 'mic-outline',
  feedback: 'chatbubbles-outline',
  suggestions: 'sparkles-outline',
};

/** Under the timeline on a phone, until a tool's panel takes its place; a rail on the left when wide. */
export const ToolBar = memo(function ToolBar({
  wide,
  openComments,
}: {
  wide: boolean;
  openComments: number;
}) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { store, readOnly } = useEditorSession();
  const shown = useEditor((state) => state.panel);

  function open(panel: Panel) {
    const { selection, select, showPanel } = store.getState();
    const fits = selection && toolFor(selection) === (panel === 'color' ? 'cut' : panel);
    if (isTool(panel) && !fits) select(undefined);
    showPanel(panel);
  }

  const panels: Panel[] = readOnly ? ['feedback'] : [...tools, 'feedback'];
  // A phone's bar has no room for it, and its menu leads to the full screen.
  if (wide && !readOnly) panels.push('suggestions');
  const tiles = panels.map((panel) => (
    <IconTile
      key={panel}
      icon={icons[panel]}
      label={t(`tool.${panel}`)}
      selected={panel === shown}
      count={panel === 'feedback' ? openComments : 0}
      onPress={() => open(panel)}
      style={wide ? styles.railTile : styles.barTile}
    />
  ));
  return (
    <View role="toolbar" aria-label={t('tool.all')} style={wide ? styles.rail : styles.bar}>
      {wide ? <ScrollView contentContainerStyle={styles.railContent}>{tiles}</ScrollView> : tiles}
    </View>
  );
});

const useStyles = themedStyles(({ colors, type }) => ({
  bar: { flexDirection: 'row', padding: 2, borderTopWidth: 1, borderColor: colors.divider },
  barTile: { flexGrow: 1, flexShrink: 1, minWidth: size.target },
  rail: { width: type.caption.fontSize * 8, borderRightWidth: 1, borderColor: colors.divider },
  railContent: { gap: space.xs, padding: space.sm },
  railTile: { minHeight: 60 },
}));
