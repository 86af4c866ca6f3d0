import { Keyboard } from 'react-native';
import { clamp } from '@core/clamp';
import { toolFor } from '../stores/editorStore';
import { dragOf, scrub, type Drag, type TimelineContext } from './drags';
import { isSelected, rulerHeight, type Hit } from './layout';
import { createScroller } from './scroller';
import { barAt, emptyLaneAt, pinAt, type Point } from './targets';
import { timeAt, zoomTo } from './viewport';

const edgeZone = 36;
// Longer than a frame at any rate.
const lastFrameMs = 42;

/** Turns taps, drags, pinches and the wheel into scrolling, seeking and edits. It never renders anything. */
export function createTimelineControl(context: TimelineContext) {
  const { store, viewport, playback, layout, readOnly } = context;
  const scroller = createScroller(context);
  /** Where the pointer went down, until a gesture claims it. */
  let pressed: Point | undefined;
  let active: { drag: Drag; x: number; scrolled: number } | undefined;
  let panned: Point | undefined;
  let pinchedScale: number | undefined;

  function begin(drag: Drag, fromX: number) {
    const current = (active = { drag, x: fromX, scrolled: 0 });
    scroller.animate((elapsedMs) => {
      const { width } = viewport.getState();
      const past = Math.min(0, current.x - edgeZone) + Math.max(0, current.x - (width - edgeZone));
      // Only a pointer that has been moved towards an edge scrolls, not one that started there.
      if (past * (current.x - fromX) > 0 && Math.abs(current.x - fromX) > edgeZone / 2) {
        current.scrolled += clamp(past, -80, 80) * elapsedMs * 0.012;
        drag.move(current.x, current.scrolled);
      }
      return true;
    });
    playback.pause();
  }

  function grab(hit: Hit, x: number) {
    const drag = readOnly ? undefined : dragOf(context, hit, x);
    if (!drag) return false;
    begin(drag, x);
    store.getState().select({ kind: hit.bar.kind, id: hit.bar.id });
    return true;
  }

  function moveDrag(x: number) {
    if (!active) return;
    active.x = x;
    active.drag.move(x, active.scrolled);
  }

  function release(completed: boolean) {
    if (!active) return;
    const { drag, scrolled } = active;
    active = undefined;
    if (completed) drag.finish?.();
    store.getState()[completed ? 'settle' : 'abandon']();
    viewport.setState({ snapMs: undefined, carried: undefined });
    if (scrolled !== 0 && !drag.seeks) scroller.seekToMiddle();
    if (viewport.getState().centred) return scroller.glideToPlayhead();
    scroller.scrollBy(0, 0);
    scroller.setHeld(false);
  }

  function stop() {
    release(false);
    scroller.setHeld(false);
    pressed = panned = undefined;
  }

  function tapAt(point: Point) {
    const state = viewport.getState();
    const { selection, select, showPanel } = store.getState();
    const [pin, lane, bar] = [pinAt(context, point), emptyLaneAt(context, point), barAt(context, point)?.bar];
    if (pin) return context.pins().onPinPress(pin);
    if (point.y >= rulerHeight) select(bar && { kind: bar.kind, id: bar.id });
    if (lane) return lane.kind === 'text' ? context.commands.addText() : showPanel(toolFor(lane));
    if (bar && isSelected(bar, selection) && !readOnly) showPanel(toolFor(bar));

    const tappedMs = clamp(timeAt(state, point.x), 0, scroller.duration());
    if (!state.centred && (!bar || bar.kind === 'clip')) return playback.seek(tappedMs);
    // Otherwise the playhead moves only for the ruler, or to bring what was selected onto the stage.
    const { timeMs } = playback.getState();
    if (bar ? timeMs >= bar.startMs && timeMs < bar.endMs : point.y >= rulerHeight) return;
    if (state.centred) scroller.glideToPlayhead();
    playback.seek(bar ? clamp(tappedMs, bar.startMs, bar.endMs - lastFrameMs) : tappedMs);
  }

  return {
    followPlayhead: scroller.followPlayhead,
    stop,

    cursorAt(point: Point) {
      const hit = barAt(context, point);
      if (hit?.edge) return 'ew-resize';
      return hit || pinAt(context, point) || emptyLaneAt(context, point) ? 'pointer' : 'default';
    },

    touchDown(point: Point) {
      if (active || panned) return;
      Keyboard.dismiss();
      // A touch catches a timeline that is still sliding.
      scroller.setHeld(false);
      pressed = point;
    },

    tap() {
      if (pressed) tapAt(pressed);
      pressed = undefined;
    },

    longPress() {
      const hit = pressed && !pressed.mouse && barAt(context, pressed);
      if (!pressed || !hit || hit.edge || !grab(hit, pressed.x)) return;
      if (hit.bar.kind === 'clip') moveDrag(pressed.x);
      pressed = undefined;
    },

    dragStart() {
      const point = pressed;
      pressed = undefined;
      if (!point) return;
      const { centred } = viewport.getState();
      const hit = barAt(context, point);
      // A finger scrolls, unless it is on a handle or on the selected text or speech.
      const movable = hit?.bar.kind === 'text' || hit?.bar.kind === 'speech';
      const direct =
        (point.mouse && !centred) ||
        hit?.edge ||
        (movable && isSelected(hit.bar, store.getState().selection));
      if (hit && direct && grab(hit, point.x)) return;
      if (!centred && (point.mouse || point.y < rulerHeight)) return begin(scrub(context), point.x);
      scroller.setHeld(true);
      if (centred) playback.pause();
      panned = point;
    },

    dragMove(point: Point) {
      moveDrag(point.x);
      if (!panned) return;
      const [dx, dy] = [panned.x - point.x, panned.y - point.y];
      // Looking for a lane must not nudge the playhead, and the reverse.
      if (Math.abs(dy) > Math.abs(dx)) scroller.scrollBy(0, dy);
      else scroller.scrollBy(dx, 0);
      panned = point;
    },

    dragEnd(completed: boolean, velocity: number) {
      release(completed);
      if (panned) scroller.fling(velocity);
      panned = undefined;
    },

    pinchStart() {
      stop();
      pinchedScale = viewport.getState().scale;
    },
    pinchMove(factor: number, focusX: number) {
      if (pinchedScale) zoomTo(viewport, pinchedScale * factor, focusX, scroller.duration());
    },
    pinchEnd() {
      pinchedScale = undefined;
    },

    wheel({ x, dx, dy, zoom }: { x: number; dx: number; dy: number; zoom: boolean }) {
      if (active) return;
      const { scale, height, centred } = viewport.getState();
      if (zoom)
        return zoomTo(viewport, scale * Math.exp(-clamp(dy, -40, 40) * 0.008), x, scroller.duration());
      scroller.setHeld(true);
      if (centred) playback.pause();
      const upright = Math.abs(dy) > Math.abs(dx);
      if (upright && layout().height > height - rulerHeight) scroller.scrollBy(0, dy);
      else scroller.scrollBy(upright ? dy : dx, 0);
      scroller.setHeld(false);
    },
  };
}

export type TimelineControl = ReturnType<typeof createTimelineControl>;
