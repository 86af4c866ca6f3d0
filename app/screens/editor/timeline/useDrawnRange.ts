import { useStore } from 'zustand';
import { useEditorSession } from '../editorContext';

// Small steps bring in a few bars at a time, so that no single frame of a scroll has much to do.
const step = 192;

/** The stretch of the timeline to draw, in points: the view and a little to either side. */
export function useDrawnRange() {
  const { viewport } = useEditorSession();
  const from = useStore(viewport, ({ scrollX }) => (Math.floor(scrollX / step) - 1) * step);
  const width = useStore(viewport, (state) => state.width);
  const scale = useStore(viewport, (state) => state.scale);
  // The view's left edge lies somewhere before `edgeBefore`.
  return { from, to: from + width + 3 * step, edgeBefore: from + 2 * step, scale };
}
