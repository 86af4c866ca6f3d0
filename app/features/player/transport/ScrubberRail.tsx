import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@design/theme';
import { palettes, radius } from '@design/tokens';
import { usePlaybackValue, type Playback } from '../usePlayback';
import type { Band, Pin } from './marks';

interface Props {
  playback: Playback;
  durationMs: number;
  pins: Pin[];
  bands?: Band[];
}

const percent = (ms: number, durationMs: number) =>
  `${Math.min(100, (100 * ms) / Math.max(1, durationMs))}%` as const;

/** The only part of the player that re-renders with the frames. */
function Playhead({ playback }: { playback: Playback }) {
  const styles = useStyles();
  const permille = usePlaybackValue(playback, ({ frame, frameCount }) =>
    frame === frameCount - 1 ? 1000 : Math.round((1000 * frame) / Math.max(1, frameCount)),
  );
  return (
    <View style={[styles.played, { width: `${permille / 10}%` }]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** Comments stand above the line, and changes lie under it. */
export const ScrubberRail = memo(function ScrubberRail({ playback, durationMs, pins, bands = [] }: Props) {
  const styles = useStyles();
  const stretch = (startMs: number, endMs: number) => ({
    left: percent(startMs, durationMs),
    width: percent(Math.min(endMs, durationMs) - startMs, durationMs),
  });
  return (
    <View style={styles.rail}>
      {bands.map(({ startMs, endMs }, index) => (
        <View key={index} testID="change-band" style={[styles.band, stretch(startMs, endMs)]} />
      ))}
      {pins.map(({ id, timeMs, endMs, selected, done }) => (
        <View key={id} style={[styles.pinPlace, stretch(timeMs, endMs ?? timeMs)]}>
          <View style={[styles.range, done && styles.doneRange]} />
          <View
            testID="comment-pin"
            style={[styles.pin, done && styles.donePin, selected && styles.selectedPin]}
          />
        </View>
      ))}
      <Playhead playback={playback} />
    </View>
  );
});

// The stage is black in both themes.
const onBlack = palettes.dark;

const useStyles = themedStyles(({ colors }) => ({
  rail: { height: 4, borderRadius: 2, backgroundColor: onBlack.outline, pointerEvents: 'none' },
  played: { height: 4, borderRadius: 2, backgroundColor: colors.onStage },
  thumb: {
    position: 'absolute',
    top: -5,
    right: -7,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.onStage,
  },
  band: {
    position: 'absolute',
    top: 7,
    height: 4,
    minWidth: 4,
    borderRadius: 2,
    backgroundColor: onBlack.accent,
  },
  pinPlace: { position: 'absolute', top: -18, height: 10, justifyContent: 'center' },
  range: { height: 3, borderRadius: 2, backgroundColor: colors.highlight },
  doneRange: { backgroundColor: onBlack.success },
  pin: {
    position: 'absolute',
    left: -5,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
  donePin: { borderWidth: 2, borderColor: onBlack.success, backgroundColor: colors.stage },
  selectedPin: { left: -7, width: 14, height: 14, borderWidth: 2, borderColor: colors.onStage },
}));
