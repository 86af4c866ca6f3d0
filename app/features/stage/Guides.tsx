import { StyleSheet, View } from 'react-native';
import { safeMargins, type Guide } from '@core/text/placing';
import type { Canvas } from '@core/timeline/timeline.schema';
import { themedStyles } from '@design/theme';

/** Which guide the dragged title has snapped to on each axis. */
export interface Snapped {
  x?: Guide;
  y?: Guide;
}

const percent = (share: number) => `${share * 100}%` as const;

export function Guides({ canvas, snapped }: { canvas: Canvas; snapped: Snapped }) {
  const styles = useStyles();
  const { side, top, bottom } = safeMargins(canvas);
  const zone = { left: percent(side), right: percent(side), top: percent(top), bottom: percent(bottom) };
  const atEdge = snapped.x === 'edge' || snapped.y === 'edge';
  return (
    <View style={[StyleSheet.absoluteFill, styles.guides]}>
      <View testID="safe-zone" style={[styles.zone, zone, atEdge && styles.touchedZone]} />
      {snapped.x === 'centre' && <View testID="centre-guide" style={[styles.line, styles.upright]} />}
      {snapped.y === 'centre' && <View testID="middle-guide" style={[styles.line, styles.level]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  guides: { overflow: 'hidden', pointerEvents: 'none' },
  // The shadow's spread dims all that lies outside the zone.
  zone: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onStage,
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.25)',
  },
  touchedZone: { borderStyle: 'solid', borderColor: colors.highlight },
  line: { position: 'absolute', backgroundColor: colors.highlight },
  upright: { left: '50%', top: 0, bottom: 0, width: 1, marginLeft: -0.5 },
  level: { top: '50%', left: 0, right: 0, height: 1, marginTop: -0.5 },
}));
