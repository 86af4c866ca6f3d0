import { durationOf } from '@core/timeline/placement';
import { toolFor } from '../stores/editorStore';
import { groupPins, type PinProps } from './CommentPins';
import { dragOf, scrub, type Drag, type DragContext } from './drags';
import { hitTest, isSelected, rulerHeight, type Hit, type TimelineLayout } from './layout';
import { clamp, limitScroll, scrollToShow, timeAt, zoomTo } from './viewport';

export interface Point {
  x: number;
  y: number;
  mouse: boolean;
}

interface Surroundings extends DragContext {
  layout: () => TimelineLayout;
  pins: () => PinProps;
  readOnly: boolean;
}

const edgeZone = 36;
const flingDecayMs = 325;
const glideMs = 160;

/** Turns taps, drags, pinches and the wheel into scrolling, seeking and edits. It never renders anything. */
export function createTimelineControl(surroundings: Surroundings) {
  const { store, viewport, playback, layout, pins, readOnly } = surroundings;
  const duration = () => durationOf(store.getState().timeline);
  let animation: number | undefined;
  let active: { drag: Drag; fromX: number; x: number; scrolled: number } | undefined;
  let panned: Point | undefined;
  let pinch: { scale: number } | undefined;

  function stopAnimation() {
    if (animation !== undefined) cancelAnimationFrame(animation);
    animation = undefined;
  }

  /** Calls `step` with the milliseconds since the last frame, for as long as it returns true. */
  function animate(step: (elapsedMs: number) => boolean) {
    stopAnimation();
    let last = performance.now();
    const tick = () => {
      const now = performance.now();
      const elapsedMs = Math.min(50, now - last);
      last = now;
      animation = requestAnimationFrame(tick);
      const next = animation;
      if (!step(elapsedMs) && animation === next) stopAnimation();
    };
    animation = requestAnimationFrame(tick);
  }

  const restingScroll = () => scrollToShow(viewport.getState(), playback.getState().timeMs, duration());

  function followPlayhead() {
    const { held, width } = viewport.getState();
    if (!held && width > 0) viewport.setState({ scrollX: restingScroll() });
  }

  function glideToPlayhead() {
    const from = viewport.getState().scrollX;
    let spentMs = 0;
    viewport.setState({ held: true });
    animate((elapsedMs) => {
      spentMs += elapsedMs;
      const done = Math.min(1, spentMs / glideMs);
      viewport.setState({ scrollX: from + (restingScroll() - from) * (1 - (1 - done) ** 3), held: done < 1 });
      return done < 1;
    });
  }

  function seekToMiddle() {
    const state = viewport.getState();
    if (state.centred) playback.seek(clamp(timeAt(state, state.width / 2), 0, duration()));
  }

  function scrollBy(dx: number, dy: number) {
    const state = viewport.getState();
    const scrollX = limitScroll(state, state.scrollX + dx, duration());
    const scrollY = clamp(state.scrollY + dy, 0, Math.max(0, layout().height - (state.height - rulerHeight)));
    viewport.setState({ scrollX, scrollY });
    if (scrollX !== state.scrollX) seekToMiddle();
    return scrollX !== state.scrollX;
  }

  function hold() {
    stopAnimation();
    viewport.setState({ held: true });
  }
  const letGo = () => viewport.setState({ held: false });

  function hitAt({ x, y, mouse }: Point): Hit | undefined {
    const { scrollX, scrollY, scale } = viewport.getState();
    if (y < rulerHeight) return undefined;
    const pointer = { x: x + scrollX, y: y - rulerHeight + scrollY, scale, precise: mouse };
    const hit = hitTest(layout().bars, store.getState().selection, pointer);
    return hit && readOnly ? { bar: hit.bar } : hit;
  }

  /** Pins that share a place take turns. */
  function pinAt({ x, y, mouse }: Point) {
    const { scrollX, scale } = viewport.getState();
    if (y >= rulerHeight) return undefined;
    const away = ({ first }: { first: { timeMs: number } }) => Math.abs(first.timeMs * scale - scrollX - x);
    const [group] = groupPins(pins().pins, scale)
      .filter((candidate) => away(candidate) <= (mouse ? 11 : 22))
      .sort((a, b) => away(a) - away(b));
    const shown = group?.members.findIndex(({ comment }) => comment.id === pins().selectedId) ?? -1;
    return group?.members[(shown + 1) % group.members.length];
  }

  function emptyLaneAt({ x, y }: Point) {
    const state = viewport.getState();
    const [timeMs, laneY] = [timeAt(state, x), y - rulerHeight + state.scrollY];
    if (readOnly || y < rulerHeight || timeMs < 0 || timeMs > duration()) return undefined;
    return layout().lanes.find(({ top, bottom, empty }) => empty && laneY >= top && laneY < bottom);
  }

  function begin(drag: Drag, fromX: number) {
    hold();
    playback.pause();
    const current = (active = { drag, fromX, x: fromX, scrolled: 0 });
    animate((elapsedMs) => {
      const { width } = viewport.getState();
      const past = Math.min(0, current.x - edgeZone) + Math.max(0, current.x - (width - edgeZone));
      // Only a pointer that has been moved towards an edge scrolls, not one that started there.
      if (past * (current.x - fromX) > 0 && Math.abs(current.x - fromX) > edgeZone / 2) {
        current.scrolled += clamp(past, -80, 80) * elapsedMs * 0.012;
        drag.move(current.x, current.scrolled);
      }
      return true;
    });
  }

  function grab(hit: Hit, x: number) {
    const drag = readOnly ? undefined : dragOf(surroundings, hit, x);
    if (!drag) return false;
    store.getState().select({ kind: hit.bar.kind, id: hit.bar.id });
    begin(drag, x);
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
    if (scrolled !== 0 && !drag.seeks) seekToMiddle();
    if (viewport.getState().centred) return glideToPlayhead();
    stopAnimation();
    scrollBy(0, 0);
    letGo();
  }

  return {
    followPlayhead,
    cursorAt(point: Point) {
      const hit = hitAt(point);
      if (hit?.edge) return 'ew-resize';
      return hit || pinAt(point) || emptyLaneAt(point) ? 'pointer' : 'default';
    },
    stop() {
      release(false);
      stopAnimation();
      letGo();
    },

    /** A touch catches a timeline that is still sliding. */
    touchDown() {
      if (active || panned) return;
      stopAnimation();
      letGo();
    },

    tap(point: Point) {
      const state = viewport.getState();
      const { selection, select, showPanel } = store.getState();
      const [pin, lane] = [pinAt(point), emptyLaneAt(point)];
      if (pin) return pins().onPinPress(pin);
      if (lane) return showPanel(toolFor(lane));

      const bar = hitAt(point)?.bar;
      if (bar && isSelected(bar, selection) && !readOnly) showPanel(toolFor(bar));
      if (bar || point.y >= rulerHeight) select(bar && { kind: bar.kind, id: bar.id });
      if (!state.centred && (!bar || bar.kind === 'clip'))
        return playback.seek(clamp(timeAt(state, point.x), 0, duration()));

      // What is selected should be on the stage.
      const { timeMs } = playback.getState();
      if (bar ? timeMs >= bar.startMs && timeMs < bar.endMs : point.y >= rulerHeight) return;
      if (state.centred) hold();
      playback.seek(
        clamp(timeAt(state, point.x), bar?.startMs ?? 0, Math.min(duration(), (bar?.endMs ?? Infinity) - 40)),
      );
      if (state.centred) glideToPlayhead();
    },

    /** True if it picked something up. */
    longPress(point: Point) {
      const hit = hitAt(point);
      if (!hit || hit.edge || active || panned || pinch || !grab(hit, point.x)) return false;
      moveDrag(point.x);
      return true;
    },

    dragStart(point: Point) {
      if (active || pinch) return;
      const { centred } = viewport.getState();
      const hit = hitAt(point);
      const direct = point.mouse && !centred;
      const movable = hit?.bar.kind === 'text' || hit?.bar.kind === 'speech';
      const taken =
        hit && (direct || hit.edge || (movable && isSelected(hit.bar, store.getState().selection)));
      if (taken && grab(hit, point.x)) return;
      if (!centred && (point.mouse || point.y < rulerHeight)) return begin(scrub(surroundings), point.x);
      hold();
      if (centred) playback.pause();
      panned = point;
    },

    dragMove(point: Point) {
      moveDrag(point.x);
      if (panned && !pinch) {
        const [dx, dy] = [panned.x - point.x, panned.y - point.y];
        scrollBy(dx, Math.abs(dy) > Math.abs(dx) ? dy : 0);
        panned = point;
      }
    },

    /** `velocity` is in points per second. */
    dragEnd(completed: boolean, velocity: number) {
      release(completed);
      if (!panned) return;
      panned = undefined;
      if (Math.abs(velocity) < 300) return letGo();
      let speed = -velocity / 1000;
      animate((elapsedMs) => {
        speed *= Math.exp(-elapsedMs / flingDecayMs);
        const sliding =
          !playback.getState().playing &&
          Math.abs(speed) > 0.02 &&
          scrollBy(speed * Math.max(1, elapsedMs), 0);
        if (!sliding) letGo();
        return sliding;
      });
    },

    pinchStart() {
      release(false);
      stopAnimation();
      letGo();
      panned = undefined;
      pinch = { scale: viewport.getState().scale };
    },
    pinchMove(factor: number, focusX: number) {
      if (pinch) zoomTo(viewport, pinch.scale * factor, focusX, duration());
    },
    pinchEnd() {
      pinch = undefined;
    },

    wheel({ x, dx, dy, zoom }: { x: number; dx: number; dy: number; zoom: boolean }) {
      if (active) return;
      const { scale, height, centred } = viewport.getState();
      if (zoom) return zoomTo(viewport, scale * Math.exp(-clamp(dy, -40, 40) * 0.008), x, duration());
      hold();
      if (centred) playback.pause();
      const overflows = layout().height > height - rulerHeight;
      if (overflows && Math.abs(dy) > Math.abs(dx)) scrollBy(0, dy);
      else scrollBy(Math.abs(dx) > Math.abs(dy) ? dx : dy, 0);
      letGo();
    },
  };
}

export type TimelineControl = ReturnType<typeof createTimelineControl>;
