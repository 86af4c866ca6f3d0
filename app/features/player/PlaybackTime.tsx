import { Text } from '@components/Text';
import { formatTimecode } from '@core/timeline/timecode';
import type { Colors } from '@design/tokens';
import { usePlaybackValue, type Playback } from './usePlayback';

interface Props {
  playback: Playback;
  color?: keyof Colors;
  /** Leaves out the length. */
  short?: boolean;
}

/** "00:12 / 00:30". Re-renders once a second. */
export function PlaybackTime({ playback, color, short }: Props) {
  const shown = usePlaybackValue(playback, ({ frame, frameCount, timeMs, durationMs }) => {
    const now = formatTimecode(frame === frameCount - 1 ? durationMs : timeMs);
    return short ? now : `${now} / ${formatTimecode(durationMs)}`;
  });
  return (
    <Text tabular color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} testID="playback-time">
      {shown}
    </Text>
  );
}
