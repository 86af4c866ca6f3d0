import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@components/EmptyState';
import { PullUpPanel } from '@components/PullUpPanel';
import { Text } from '@components/Text';
import { clamp } from '@core/clamp';
import type { BaseVersion } from '@core/drafts/draft';
import { themedStyles } from '@design/theme';
import { size, space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useSideBySide } from '@design/useSideBySide';
import { FeedbackPanel } from '@features/feedback/FeedbackPanel';
import { SuggestionsPanel } from '@features/suggestions/SuggestionsPanel';
import { useDroppedFile } from '@features/uploads/useDroppedFile';
import { useEditor, useEditorSession } from '../editorContext';
import type { Importer } from '../hooks/useImporter';
import { usePins } from '../hooks/usePins';
import type { Panel } from '../stores/editorStore';
import { rulerHeight } from '../timeline/layout';
import { TimelineView } from '../timeline/TimelineView';
import { ColorTool } from '../tools/ColorTool';
import { CutTool } from '../tools/CutTool';
import { MusicTool } from '../tools/MusicTool';
import { SpeechTool } from '../tools/SpeechTool';
import { TextTool } from '../tools/TextTool';
import { EditorStage } from './EditorStage';
import { ToolBar } from './ToolBar';
import { TransportBar } from './TransportBar';

interface Props {
  base: BaseVersion;
  importer: Importer;
}

const allLanes = rulerHeight + 200;
const roomyLanes = allLanes + 44;
const clipLane = rulerHeight + 66;
const oneRow = rulerHeight + 44;
const transportAndTools = 112;

/** What a phone has room for. With a keyboard up or on a small screen, the stage and the open tool come first. */
function phoneTimelineHeight(room: number, panel: Panel | undefined, onItsSide: boolean) {
  if (!panel && onItsSide) return Math.max(clipLane, room - transportAndTools);
  if (!panel) return room > 520 ? allLanes : clipLane;
  if (room < 540) return 0;
  return panel === 'cut' || panel === 'color' ? clipLane : panel === 'feedback' ? rulerHeight : oneRow;
}

/** A phone's browser leaves about 580, where the panel scrolls so that the stage and the timeline both stay. */
const panelHeight = (room: number, panel: Panel) =>
  panel === 'feedback' ? Math.min(380, room * 0.5) : clamp(room * 0.42, 248, 304);

/** The stage, the timeline and the tools, arranged for a phone, upright or on its side, or for a wide window. */
export function Workspace({ base, importer }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const wide = useIsWide();
  const onItsSide = useSideBySide() && !wide;
  const { projectId, store, playback, readOnly } = useEditorSession();
  const panel = useEditor((state) => state.panel);
  const { pins, selectedId, selected, onSelect, onPinPress, showComment, draft } = usePins(base);
  const [room, setRoom] = useState(700);
  const dropping = useDroppedFile(
    (...dropped) =>
      importer.take(dropped.map(({ file, kind }) => ({ file, purpose: kind === 'audio' ? 'music' : 'add' }))),
    !readOnly,
  );
  const addVideo = useCallback(() => importer.choose('add'), [importer]);
  const { showPanel } = store.getState();

  useEffect(() => {
    if (wide && !panel) showPanel(readOnly ? 'feedback' : 'cut');
  }, [wide, panel, readOnly, showPanel]);

  const panels: Record<Panel, ReactNode> = {
    cut: <CutTool importer={importer} />,
    text: <TextTool />,
    music: <MusicTool importer={importer} />,
    color: <ColorTool />,
    speech: <SpeechTool />,
    feedback: (
      <FeedbackPanel
        projectId={projectId}
        versionId={base.id}
        playback={playback}
        selectedId={selectedId}
        onSelect={onSelect}
        draft={draft}
      />
    ),
    suggestions: <SuggestionsPanel projectId={projectId} onSeek={showComment} />,
  };
  const timelineHeight = wide
    ? room > 760
      ? roomyLanes
      : allLanes
    : phoneTimelineHeight(room, panel, onItsSide);
  const cramped = !wide && !onItsSide && !!panel && room < 480;
  const toolBar = <ToolBar wide={wide} openComments={pins.length} />;

  return (
    <View
      style={[styles.fill, onItsSide && styles.across]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
    >
      <View style={styles.upper}>
        {wide && toolBar}
        <EditorStage baseId={base.id} comment={selected} />
        {wide && panel && (
          <View role="region" aria-label={t(`tool.${panel}`)} style={styles.sidePanel}>
            <Text role="heading" aria-level={2} variant="subtitle" style={styles.sideTitle}>
              {t(`tool.${panel}`)}
            </Text>
            {panels[panel]}
          </View>
        )}
      </View>
      <View style={onItsSide ? styles.beside : !wide && styles.shrinking}>
        {!cramped && <TransportBar wide={wide} />}
        {timelineHeight > 0 && (
          <TimelineView
            centred={!wide}
            onAddVideo={addVideo}
            height={timelineHeight}
            pins={pins}
            selectedId={selectedId}
            onPinPress={onPinPress}
          />
        )}
        {!wide && panel && (
          <View style={[styles.shrinking, cramped && styles.low, onItsSide && styles.fill]}>
            <PullUpPanel
              title={t(`tool.${panel}`)}
              scroll={false}
              fills={onItsSide}
              key={String(panel === 'feedback')}
              initialHeight={panelHeight(room, panel)}
              onClose={() => showPanel(undefined)}
            >
              {panels[panel]}
            </PullUpPanel>
          </View>
        )}
        {!wide && !panel && toolBar}
      </View>
      {dropping && (
        <View style={[StyleSheet.absoluteFill, styles.drop]}>
          <EmptyState icon="cloud-upload-outline" title={t('import.drop')} message={t('import.dropHint')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  upper: { flex: 1, minHeight: 90, flexDirection: 'row' },
  across: { flexDirection: 'row' },
  beside: { width: '55%', minWidth: 360 },
  shrinking: { flexShrink: 1 },
  // Just the tabs and one field, which leaves the stage the rest of what a keyboard does not cover.
  low: { maxHeight: 196 },
  sidePanel: { width: size.sidePanel, borderLeftWidth: 1, borderColor: colors.divider },
  sideTitle: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  drop: {
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    opacity: 0.94,
  },
}));
