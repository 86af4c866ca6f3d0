import { createStore, type StoreApi } from 'zustand/vanilla';
import { clamp } from '@core/clamp';

/** Which part of the timeline is in view. Only the few views that move with it subscribe. */
interface ViewportState {
  width: number;
  height: number;
  /** Points per millisecond. */
  scale: number;
  /** The point of the content at the view's left edge; negative before the video's start. */
  scrollX: number;
  scrollY: number;
  /** The playhead stays in the middle, and the timeline scrolls under it. */
  centred: boolean;
  /** While a gesture holds the view, it does not follow the playhead. */
  held: boolean;
  snapping: boolean;
  /** The time that a dragged edge is clinging to. */
  snapMs: number | undefined;
  /** A clip that is being carried to another place in the order. `firstX` is where the row of tiles starts. */
  carried: { id: string; x: number; firstX: number; toIndex: number } | undefined;
}

export type Viewport = StoreApi<ViewportState>;

export const createViewport = (): Viewport =>
  createStore<ViewportState>(() => ({
    width: 0,
    height: 0,
    scale: 0.05,
    scrollX: 0,
    scrollY: 0,
    centred: true,
    held: false,
    snapping: true,
    snapMs: undefined,
    carried: undefined,
  }));

const margin = 28;
const closestScale = 0.9;

/** The scale at which the whole video is in view. */
const fittingScale = ({ width, centred }: ViewportState, durationMs: number): number =>
  Math.min(closestScale, Math.max(1, centred ? width / 2 - margin : width - 4 * margin) / durationMs);

export function limitScroll(state: ViewportState, scrollX: number, durationMs: number): number {
  const { width, scale, centred } = state;
  if (centred) return clamp(scrollX, -width / 2, durationMs * scale - width / 2);
  return clamp(scrollX, -margin, Math.max(-margin, durationMs * scale - width * 0.75));
}

export const timeAt = ({ scrollX, scale }: ViewportState, x: number): number => (scrollX + x) / scale;

/** Zooms so that the time under `anchorX` stays there. */
export function zoomTo(viewport: Viewport, wanted: number, anchorX: number, durationMs: number): void {
  const state = viewport.getState();
  const scale = clamp(wanted, Math.min(state.scale, fittingScale(state, durationMs) * 0.75), closestScale);
  const x = state.centred ? state.width / 2 : anchorX;
  const scrollX = limitScroll({ ...state, scale }, timeAt(state, x) * scale - x, durationMs);
  viewport.setState({ scale, scrollX });
}

/** Zooms around the playhead. */
export function zoomBy(viewport: Viewport, factor: number, playheadMs: number, durationMs: number): void {
  const { scale, scrollX, width } = viewport.getState();
  zoomTo(viewport, scale * factor, clamp(playheadMs * scale - scrollX, 0, width), durationMs);
}

export function zoomToFit(viewport: Viewport, durationMs: number): void {
  zoomTo(viewport, fittingScale(viewport.getState(), durationMs), 0, durationMs);
  if (!viewport.getState().centred) viewport.setState({ scrollX: -margin });
}

/** The scroll position that keeps the playhead in the middle, or turns the page when it leaves the view. */
export function scrollToShow(state: ViewportState, playheadMs: number, durationMs: number): number {
  const { width, scale, centred } = state;
  const scrollX = limitScroll(state, state.scrollX, durationMs);
  const x = playheadMs * scale;
  if (centred) return x - width / 2;
  const inView = x >= scrollX && x <= scrollX + width - margin / 2;
  return limitScroll(state, inView ? scrollX : x - width * (x < scrollX ? 0.7 : 0.15), durationMs);
}

/** A PC opens on the whole video. A phone shows about ten seconds, which leaves bars large enough to hold. */
export const openingScale = (state: ViewportState, durationMs: number): number =>
  Math.max(fittingScale(state, durationMs), state.centred ? 0.036 : 0.012);
