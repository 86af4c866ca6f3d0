import { memo, Suspense } from 'react';
import { View } from 'react-native';
import { useTheme } from '@design/theme';
import type { Colors } from '@design/tokens';
import { Glyph } from './Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: the control around it carries the label. Holds its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 23, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Suspense>
        <Glyph name={name} size={size} color={colors[color]} />
      </Suspense>
    </View>
  );
});
