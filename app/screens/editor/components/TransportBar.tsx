import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { usePlaybackValue } from '@features/player/usePlayback';
import { useEditor, useEditorSession } from '../editorContext';
import { preciseTime } from '../preciseTime';
import { zoomBy, zoomToFit } from '../timeline/viewport';

/** A narrower window has no room for the video's length beside the playhead's time. */
const roomForLength = 350;

function Clock() {
  const { width } = useWindowDimensions();
  const { playback } = useEditorSession();
  // Hundredths only flicker during playback.
  const now = usePlaybackValue(playback, ({ timeMs, playing }) =>
    playing ? formatTimecode(timeMs) : preciseTime(timeMs),
  );
  const total = usePlaybackValue(playback, ({ durationMs }) => preciseTime(durationMs));
  return (
    <Text testID="clock" tabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {now}
      {width >= roomForLength && <Text color="muted"> / {total}</Text>}
    </Text>
  );
}

function PlayButtons() {
  const { t } = useTranslation('editor');
  const { playback } = useEditorSession();
  const playing = usePlaybackValue(playback, (state) => state.playing);
  return (
    <>
      <IconButton
        icon="chevron-back"
        color="muted"
        label={t('transport.previousFrame')}
        onPress={() => playback.step(-1)}
      />
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'transport.pause' : 'transport.play')}
        onPress={playback.toggle}
      />
      <IconButton
        icon="chevron-forward"
        color="muted"
        label={t('transport.nextFrame')}
        onPress={() => playback.step(1)}
      />
    </>
  );
}

function QuickEdits({ wide }: { wide: boolean }) {
  const { t } = useTranslation(['editor', 'common']);
  const { commands, readOnly } = useEditorSession();
  const kind = useEditor(({ selection }) => selection?.kind);
  if (readOnly) return null;
  const split = { icon: 'cut-outline', onPress: commands.split } as const;
  const remove = { icon: 'trash-outline', onPress: commands.remove, disabled: !kind } as const;
  if (!wide)
    return (
      <>
        <IconButton {...split} label={t('transport.split')} />
        <IconButton {...remove} label={t('transport.delete')} />
      </>
    );
  const duplicate = {
    icon: 'copy-outline',
    onPress: commands.duplicate,
    disabled: kind !== 'clip' && kind !== 'text',
  } as const;
  return (
    <>
      <Button variant="plain" {...split} label={t('cut.split')} accessibilityLabel={t('transport.split')} />
      <Button
        variant="plain"
        {...duplicate}
        label={t('duplicate')}
        accessibilityLabel={t('transport.duplicate')}
      />
      <Button
        variant="plain"
        {...remove}
        label={t('common:delete')}
        accessibilityLabel={t('transport.delete')}
      />
    </>
  );
}

function ViewButtons() {
  const { t } = useTranslation('editor');
  const { viewport, playback } = useEditorSession();
  const snapping = useStore(viewport, (state) => state.snapping);
  const zoom = (factor: number) => () =>
    zoomBy(viewport, factor, playback.getState().timeMs, playback.getState().durationMs);
  return (
    <>
      <IconButton
        icon="magnet-outline"
        label={t('transport.snapping')}
        selected={snapping}
        onPress={() => viewport.setState({ snapping: !snapping })}
      />
      <IconButton icon="remove-circle-outline" label={t('transport.zoomOut')} onPress={zoom(1 / 1.5)} />
      <IconButton icon="add-circle-outline" label={t('transport.zoomIn')} onPress={zoom(1.5)} />
      <IconButton
        icon="scan-outline"
        label={t('transport.zoomToFit')}
        onPress={() => zoomToFit(viewport, playback.getState().durationMs)}
      />
    </>
  );
}

export const TransportBar = memo(function TransportBar({ wide }: { wide: boolean }) {
  const styles = useStyles();
  if (!wide)
    return (
      <View style={styles.bar}>
        <PlayButtons />
        <View style={styles.side}>
          <Clock />
        </View>
        <QuickEdits wide={false} />
      </View>
    );
  return (
    <View style={[styles.bar, styles.ruled]}>
      <View style={styles.side}>
        <QuickEdits wide />
      </View>
      <PlayButtons />
      <View style={styles.clock}>
        <Clock />
      </View>
      <View style={[styles.side, styles.right]}>
        <ViewButtons />
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors, type }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  ruled: { borderTopWidth: 1, paddingHorizontal: space.lg, paddingVertical: 2 },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  right: { justifyContent: 'flex-end' },
  clock: { width: type.body.fontSize * 11, paddingLeft: space.sm },
}));
