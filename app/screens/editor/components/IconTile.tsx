import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@components/Icon';
import { Text } from '@components/Text';
import { themedStyles } from '@design/theme';
import { opacity, radius, space } from '@design/tokens';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a toggle. */
  selected?: boolean;
  disabled?: boolean;
  count?: number;
  style?: StyleProp<ViewStyle>;
}

/** A button with its name under its icon. */
export function IconTile({ icon, label, onPress, selected, disabled, count = 0, style }: Props) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={count ? `${label} (${count})` : label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        style,
        selected && styles.selected,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <View>
        <Icon name={icon} color={color} />
        {count > 0 && (
          <Text color="onFill" center allowFontScaling={false} style={styles.count}>
            {Math.min(99, count)}
          </Text>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: space.xs,
    borderRadius: radius.base,
  },
  selected: { backgroundColor: colors.accentTint },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled * 0.7 },
  label: { maxWidth: '100%' },
  count: {
    position: 'absolute',
    top: -4,
    left: 14,
    width: 20,
    overflow: 'hidden',
    borderRadius: radius.base,
    backgroundColor: colors.accentFill,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
  },
}));
