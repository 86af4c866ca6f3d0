import { View } from 'react-native';
import { themedStyles } from '@design/theme';
import { radius } from '@design/tokens';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.rail}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.divider },
  done: { height: '100%', backgroundColor: colors.accent },
}));
