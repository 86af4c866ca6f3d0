import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@design/theme';
import { opacity, radius, size, type Colors } from '@design/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: keyof Colors;
  /** A round blue button, for the main action of a bar. */
  filled?: boolean;
  /** Makes it a toggle. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  filled,
  selected,
  disabled,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        selected && { backgroundColor: colors.accentTint },
        filled && { backgroundColor: colors.accentFill },
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled * 0.7 },
        style,
      ]}
    >
      <Icon name={icon} color={filled ? 'onFill' : selected ? 'accent' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
