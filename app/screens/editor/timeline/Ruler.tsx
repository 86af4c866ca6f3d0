import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@components/Text';
import { durationOf } from '@core/timeline/placement';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { useEditor } from '../editorContext';
import { rulerHeight } from './layout';
import { useDrawnRange } from './useDrawnRange';

const stepsMs = [
  100, 200, 500, 1000, 2000, 5000, 10_000, 30_000, 60_000, 120_000, 300_000, 600_000, 1_800_000,
];
const labelWidth = 72;

const Mark = memo(function Mark({ timeMs, left, gap }: { timeMs: number; left: number; gap: number }) {
  const styles = useStyles();
  const tenths = (timeMs % 1000) / 100;
  return (
    <View style={[styles.mark, { left, width: gap / 2 }]}>
      <Text variant="caption" color="muted" tabular center allowFontScaling={false} style={styles.label}>
        {formatTimecode(timeMs)}
        {tenths > 0 && `.${tenths}`}
      </Text>
    </View>
  );
});

export const Ruler = memo(function Ruler() {
  const durationMs = useEditor(({ timeline }) => durationOf(timeline));
  const { from, to, scale } = useDrawnRange();
  const stepMs = stepsMs.find((ms) => ms * scale >= labelWidth) ?? durationMs;
  const marks = [];
  const lastMs = Math.min(to / scale, durationMs);
  for (
    let timeMs = Math.max(0, Math.floor(from / scale / stepMs)) * stepMs;
    timeMs <= lastMs;
    timeMs += stepMs
  )
    marks.push(<Mark key={timeMs} timeMs={timeMs} left={timeMs * scale} gap={stepMs * scale} />);
  return <View aria-hidden>{marks}</View>;
});

const useStyles = themedStyles(({ colors }) => ({
  // The side borders are the ticks: one under the label, and one halfway to the next.
  mark: {
    position: 'absolute',
    top: rulerHeight - 6,
    height: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderLeftColor: colors.outline,
    borderRightColor: colors.divider,
  },
  label: {
    position: 'absolute',
    left: -labelWidth / 2,
    width: labelWidth,
    bottom: 6,
    fontSize: 11,
    lineHeight: 16,
  },
}));
