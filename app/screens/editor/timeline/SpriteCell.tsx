import { Image, View } from 'react-native';
import type { SpriteCellProps } from './sprite.types';

export function SpriteCell({ url, box, sheet }: SpriteCellProps) {
  return (
    <View style={{ position: 'absolute', overflow: 'hidden', ...box }}>
      {/* Unresized, every cell shares one decoded sheet. */}
      <Image
        source={{ uri: url }}
        resizeMethod="scale"
        fadeDuration={0}
        style={{ position: 'absolute', ...sheet }}
      />
    </View>
  );
}
