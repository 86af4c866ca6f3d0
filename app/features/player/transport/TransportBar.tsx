import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import { PlaybackTime } from '../PlaybackTime';
import { usePlaybackValue, type Playback } from '../usePlayback';
import type { ScrubberMarks } from './marks';
import { Scrubber } from './Scrubber';
import { usePlayerKeys } from './usePlayerKeys';

interface Props extends ScrubberMarks {
  playback: Playback;
  /** Of the canvas, for thumbnails. */
  ratio: number;
  fullScreen?: boolean;
  /** Without it there is no such button. */
  onFullScreen?: () => void;
}

const speeds = [1, 1.5, 2, 0.5];
const widths = { oneRow: 620, fullTime: 372 };

export function TransportBar({ fullScreen, onFullScreen, ...scrubbing }: Props) {
  const { playback } = scrubbing;
  const { t } = useTranslation('player');
  const styles = useStyles();
  const bar = useRef<View>(null);
  const [width, setWidth] = useState(widths.fullTime);
  const playing = usePlaybackValue(playback, (state) => state.playing);
  const muted = usePlaybackValue(playback, (state) => state.muted);
  const rate = usePlaybackValue(playback, (state) => state.rate);
  usePlayerKeys(playback, bar, onFullScreen);

  const oneRow = width >= widths.oneRow;
  const scrubber = <Scrubber {...scrubbing} />;
  return (
    <View ref={bar} style={styles.bar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {!oneRow && <View style={[styles.row, styles.upperRow]}>{scrubber}</View>}
      <View style={styles.row}>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'pause' : 'play')}
          color="onStage"
          onPress={playback.toggle}
        />
        <IconButton
          icon="chevron-back"
          label={t('previousFrame')}
          color="onStage"
          onPress={() => playback.step(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('nextFrame')}
          color="onStage"
          onPress={() => playback.step(1)}
        />
        {oneRow && scrubber}
        <View style={[styles.time, !oneRow && styles.wideTime]}>
          <PlaybackTime playback={playback} color="onStage" short={width < widths.fullTime} />
        </View>
        <Pressable
          role="button"
          aria-label={t('speed', { rate })}
          onPress={() => playback.setRate(speeds[speeds.indexOf(rate) + 1] ?? 1)}
          style={({ pressed }) => [styles.speed, pressed && { opacity: opacity.pressed }]}
        >
          <Text variant="label" color="onStage" tabular maxFontSizeMultiplier={1.2}>
            {rate}×
          </Text>
        </Pressable>
        <IconButton
          icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={t(muted ? 'unmute' : 'mute')}
          color="onStage"
          onPress={() => playback.setMuted(!muted)}
        />
        {onFullScreen && (
          <IconButton
            icon={fullScreen ? 'contract-outline' : 'expand-outline'}
            label={t(fullScreen ? 'leaveFullScreen' : 'fullScreen')}
            color="onStage"
            onPress={onFullScreen}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { paddingHorizontal: space.xs, backgroundColor: colors.stage },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The line needs less room beneath it than its touch target has.
  upperRow: { marginBottom: -space.sm },
  time: { paddingHorizontal: space.xs },
  wideTime: { flex: 1 },
  speed: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));
