import { clamp } from '@core/clamp';
import { durationOf } from '@core/timeline/placement';
import type { TimelineContext } from './drags';
import { rulerHeight } from './layout';
import { limitScroll, scrollToShow, timeAt } from './viewport';

const slowestFling = 300;
const flingDecayMs = 325;
const glideMs = 160;

/** Moves the view, and on a phone the playhead with it. One animation runs at a time. */
export function createScroller({ store, viewport, playback, layout }: TimelineContext) {
  const duration = () => durationOf(store.getState().timeline);
  const restingScroll = () => scrollToShow(viewport.getState(), playback.getState().timeMs, duration());
  let animation: number | undefined;

  /** Stops any sliding. While `held`, the view does not follow the playhead. */
  function setHeld(held: boolean) {
    if (animation !== undefined) cancelAnimationFrame(animation);
    animation = undefined;
    viewport.setState({ held });
  }

  /** Holds the view, and calls `step` with the milliseconds since the last frame until it returns false. */
  function animate(step: (elapsedMs: number) => boolean) {
    setHeld(true);
    let last = performance.now();
    const tick = () => {
      const now = performance.now();
      const elapsedMs = clamp(now - last, 1, 50);
      last = now;
      if (step(elapsedMs)) animation = requestAnimationFrame(tick);
      else setHeld(false);
    };
    animation = requestAnimationFrame(tick);
  }

  function seekToMiddle() {
    const state = viewport.getState();
    if (state.centred) playback.seek(clamp(timeAt(state, state.width / 2), 0, duration()));
  }

  /** False at the end of the video. */
  function scrollBy(dx: number, dy: number) {
    const state = viewport.getState();
    const scrollX = limitScroll(state, state.scrollX + dx, duration());
    const scrollY = clamp(state.scrollY + dy, 0, Math.max(0, layout().height - (state.height - rulerHeight)));
    viewport.setState({ scrollX, scrollY });
    if (scrollX !== state.scrollX) seekToMiddle();
    return scrollX !== state.scrollX;
  }

  return {
    duration,
    setHeld,
    animate,
    seekToMiddle,
    scrollBy,

    followPlayhead() {
      const { held, width } = viewport.getState();
      if (!held && width > 0) viewport.setState({ scrollX: restingScroll() });
    },

    glideToPlayhead() {
      const from = viewport.getState().scrollX;
      let spentMs = 0;
      animate((elapsedMs) => {
        spentMs += elapsedMs;
        const left = Math.max(0, 1 - spentMs / glideMs);
        viewport.setState({ scrollX: from + (restingScroll() - from) * (1 - left ** 3) });
        return left > 0;
      });
    },

    /** `velocity` is the finger's, in points per second. */
    fling(velocity: number) {
      if (Math.abs(velocity) < slowestFling) return setHeld(false);
      let speed = -velocity / 1000;
      let leftAtMs = playback.getState().timeMs;
      animate((elapsedMs) => {
        // Playing, or a seek by any other control, takes over.
        if (playback.getState().timeMs !== leftAtMs) return false;
        speed *= Math.exp(-elapsedMs / flingDecayMs);
        const sliding = Math.abs(speed) > 0.02 && scrollBy(speed * elapsedMs, 0);
        leftAtMs = playback.getState().timeMs;
        return sliding;
      });
    },
  };
}
