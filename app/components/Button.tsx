import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { fill: 'accentFill', ink: 'onFill' },
  secondary: { fill: 'surface', ink: 'text' },
  success: { fill: 'successFill', ink: 'onFill' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  plain: { fill: undefined, ink: 'accent' },
  plainDanger: { fill: undefined, ink: 'danger' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where `label` alone does not say what is acted on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  accessibilityLabel,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  const { fill, ink } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        fill ? { backgroundColor: colors[fill] } : styles.plain,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={19} color={ink} />
      )}
      <Text variant="label" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.base,
  },
  plain: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
