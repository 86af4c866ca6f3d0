/** Plain elements cost a fraction of a View or a Pressable, which counts when one cut moves or renumbers hundreds of bars. */
import type { BarButtonProps, BarGroupProps, BarPlaceProps } from './barParts.types';

export function BarGroup({ left, children }: BarGroupProps) {
  const transform = `translateX(${left}px)`;
  return (
    <div style={{ position: 'absolute', left: 0, top: 0, transform, willChange: 'transform' }}>
      {children}
    </div>
  );
}

export function BarPlace({ left, top, children }: BarPlaceProps) {
  return <div style={{ position: 'absolute', left, top }}>{children}</div>;
}

const bare = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'stretch',
  padding: 0,
  border: 0,
  textAlign: 'start',
  contain: 'strict',
} as const;

export function BarButton({ label, selected, box, onPress, children }: BarButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={selected}
      onClick={onPress}
      style={{ ...bare, ...box }}
    >
      {children}
    </button>
  );
}
