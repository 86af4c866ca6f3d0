import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type Theme } from '@design/theme';
import type { Colors } from '@design/tokens';

interface Props extends TextProps {
  variant?: keyof Theme['type'];
  color?: keyof Colors;
  center?: boolean;
  /** Digits of equal width, for timecodes and counters. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, tabular, style, ...props }: Props) {
  const { type, colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        type[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
