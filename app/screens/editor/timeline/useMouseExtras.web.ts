import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { TimelineControl } from './timelineControl';

const linePoints = 16;

export function useMouseExtras(surface: RefObject<View | null>, control: TimelineControl): void {
  useEffect(() => {
    const element = surface.current;
    if (!(element instanceof HTMLElement)) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };

    const onWheel = (event: WheelEvent) => {
      // Otherwise Ctrl zooms the page, and a sideways swipe goes back in the history.
      event.preventDefault();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : linePoints;
      // A trackpad's pinch arrives as Ctrl and the wheel.
      const zoom = event.ctrlKey || event.metaKey || event.altKey;
      control.wheel({ x: event.offsetX, dx: event.deltaX * unit, dy: event.deltaY * unit, zoom });
    };
    const onMouseMove = ({ buttons, offsetX, offsetY }: MouseEvent) => {
      if (buttons === 0) element.style.cursor = control.cursorAt({ x: offsetX, y: offsetY, mouse: true });
    };
    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('mousemove', onMouseMove, options);
    return () => listening.abort();
  }, [surface, control]);
}
