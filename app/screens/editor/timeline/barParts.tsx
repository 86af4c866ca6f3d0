import { Pressable, View } from 'react-native';
import type { BarButtonProps, BarPlaceProps } from './barParts.types';

export function BarPlace({ left, top, children }: BarPlaceProps) {
  return <View style={{ position: 'absolute', left, top }}>{children}</View>;
}

export function BarButton({ label, selected, box, onPress, children }: BarButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      onPress={onPress}
      style={[box, { overflow: 'hidden' }]}
    >
      {children}
    </Pressable>
  );
}
