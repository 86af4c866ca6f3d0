import { Pressable, View } from 'react-native';
import type { BarButtonProps, BarGroupProps, BarPlaceProps } from './barParts.types';

export function BarGroup({ left, children }: BarGroupProps) {
  return <View style={{ position: 'absolute', top: 0, left }}>{children}</View>;
}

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
