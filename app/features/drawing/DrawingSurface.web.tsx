import { useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import type { Stroke } from '@core/review/annotation.schema';
import type { Point } from '@core/review/strokes';
import { DrawingOverlay } from './DrawingOverlay';
import { strokeOf, type DrawingSurfaceProps } from './pen';

/** Else Chrome takes a quick stroke for a fling and drops the next tap, and a chat app's browser for a swipe to close. */
function swallowTouches(element: HTMLDivElement) {
  const swallow = (event: TouchEvent) => event.preventDefault();
  element.addEventListener('touchmove', swallow, { passive: false });
  return () => element.removeEventListener('touchmove', swallow);
}

// Pointer events do here what reanimated and gesture-handler do on phones, which would double the page's script.
export function DrawingSurface({ pen, ratio, onStroke }: DrawingSurfaceProps) {
  const gesture = useRef<{ pointerId: number; path: Point[] }>(undefined);
  const [live, setLive] = useState<Stroke>();

  function extend({ pointerId, clientX, clientY, currentTarget }: PointerEvent) {
    if (gesture.current?.pointerId !== pointerId) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    gesture.current.path.push([(clientX - left) / width, (clientY - top) / height]);
    setLive(strokeOf(pen, gesture.current.path, ratio));
  }

  function begin(event: PointerEvent) {
    if (gesture.current || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    gesture.current = { pointerId: event.pointerId, path: [] };
    extend(event);
  }

  function end({ pointerId }: PointerEvent) {
    if (gesture.current?.pointerId !== pointerId) return;
    onStroke(strokeOf(pen, gesture.current.path, ratio));
    gesture.current = undefined;
    setLive(undefined);
  }

  return (
    <div
      ref={swallowTouches}
      data-testid="drawing-surface"
      data-drag
      style={surface}
      onPointerDown={begin}
      onPointerMove={extend}
      onPointerUp={end}
      onPointerCancel={end}
    >
      <DrawingOverlay annotation={live && { strokes: [live] }} ratio={ratio} />
    </div>
  );
}

const surface: CSSProperties = { position: 'absolute', inset: 0, cursor: 'crosshair', pointerEvents: 'auto' };
