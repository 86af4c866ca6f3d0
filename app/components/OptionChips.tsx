import { Pressable, ScrollView, View } from 'react-native';
import { themedStyles } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { pressOnSpace } from './pressOnSpace';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, where the default wraps. */
  scroll?: boolean;
  disabled?: boolean;
}

export function OptionChips<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  scroll,
  disabled,
}: Props<Value>) {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !scroll && styles.wrapping]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            {...(!disabled && pressOnSpace(() => onChange(option.value)))}
            style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Text color={chosen ? 'onFill' : 'text'}>{option.label}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
  return (
    <View>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  target: { minHeight: size.target, minWidth: size.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingVertical: 7,
    paddingHorizontal: space.lg,
    borderRadius: radius.option,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accentFill },
  dimmed: { opacity: opacity.pressed },
}));
