import type { Ref } from 'react';
import { View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '@design/theme';
import { opacity, radius, size, space } from '@design/tokens';
import { Text } from './Text';
import { TextInput } from './TextInput';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, containerStyle, style, ...input }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          !!error && styles.invalid,
          input.editable === false && styles.locked,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, type }) => ({
  field: { gap: space.xs },
  input: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: type.input.fontSize,
    color: colors.text,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: size.target * 2, paddingTop: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  locked: { opacity: opacity.pressed },
}));
