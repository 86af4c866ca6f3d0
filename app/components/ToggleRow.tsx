import { Pressable, View } from 'react-native';
import { themedStyles } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { pressOnSpace } from './pressOnSpace';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function ToggleRow({ label, hint, value, onChange, disabled }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      {...(!disabled && pressOnSpace(() => onChange(!value)))}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  track: { width: 46, padding: 2, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onFill },
  dimmed: { opacity: opacity.pressed },
}));
