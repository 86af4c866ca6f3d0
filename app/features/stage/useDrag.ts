import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

/** In points since the press. `spread` is the distance between two fingers over what it was at first. */
export interface DragMove {
  dx: number;
  dy: number;
  spread?: number;
}

/** Made at the press, so that it can hold the values that the gesture starts from. */
export interface Drag {
  move(move: DragMove): void;
  /** Without `moved`, it was a tap. */
  end(moved: boolean): void;
}

const tapSlop = 4;

const fingerDistance = ({ nativeEvent: { touches } }: GestureResponderEvent) =>
  touches[0] &&
  touches[1] &&
  Math.hypot(touches[0].pageX - touches[1].pageX, touches[0].pageY - touches[1].pageY);

/** Props that make a view follow a mouse, a finger or a pinch. */
export function useDrag(start: () => Drag): ViewProps {
  const held = useRef<{ drag: Drag; x: number; y: number; moved: boolean; firstDistance?: number }>(
    undefined,
  );

  const tapped = useRef<Drag>(undefined);

  function onClick() {
    tapped.current?.end(false);
    tapped.current = undefined;
  }

  function finish(cancelled: boolean) {
    const { current } = held;
    held.current = undefined;
    if (!current || (cancelled && !current.moved)) return;
    // After a touch a browser fakes a mouse press, which would take the focus from a field opened before it.
    if (Platform.OS === 'web' && !current.moved) tapped.current = current.drag;
    else current.drag.end(current.moved);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      tapped.current = undefined;
      held.current = { drag: start(), x: pageX, y: pageY, moved: false };
      // Keeps a native scroll view from taking the drag.
      return true;
    },
    onResponderStart(event) {
      if (held.current) held.current.firstDistance ??= fingerDistance(event);
    },
    onResponderMove(event) {
      const { current } = held;
      if (!current) return;
      const distance = fingerDistance(event);
      const [dx, dy] = [event.nativeEvent.pageX - current.x, event.nativeEvent.pageY - current.y];
      // The finger that is lifted last after a pinch must not drag the title away.
      if (current.firstDistance && !distance) return;
      const spread = distance && distance / (current.firstDistance ??= distance);
      current.moved ||= spread !== undefined || Math.hypot(dx, dy) > tapSlop;
      if (current.moved) current.drag.move({ dx, dy, spread });
    },
    onResponderRelease: () => finish(false),
    onResponderTerminate: () => finish(true),
    ...(Platform.OS === 'web' && { onClick, dataSet: { drag: true } }),
  };
}
