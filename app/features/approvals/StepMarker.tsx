import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import type { StageState } from '@core/approvals/options';
import { useTheme } from '@design/theme';
import { radius } from '@design/tokens';

export const stepMarkerSize = 26;

const looks = {
  waiting: { fill: 'surface', ink: 'muted', icon: undefined },
  open: { fill: 'accentFill', ink: 'onFill', icon: undefined },
  passed: { fill: 'successFill', ink: 'onFill', icon: 'checkmark' },
  rejected: { fill: 'dangerFill', ink: 'onFill', icon: 'arrow-undo' },
  skipped: { fill: 'surface', ink: 'muted', icon: 'play-skip-forward' },
  stopped: { fill: 'surface', ink: 'muted', icon: 'stop' },
} as const;

/** Decoration: the words beside it say the same. */
export function StepMarker({ number, state }: { number: number; state: StageState }) {
  const { colors } = useTheme();
  const { fill, ink, icon } = looks[state];
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: colors[fill] }]}>
      {icon ? (
        <Icon name={icon} size={15} color={ink} />
      ) : (
        <Text variant="label" color={ink} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: stepMarkerSize,
    height: stepMarkerSize,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
