import { createStore } from 'zustand/vanilla';
import { frameAt, msOfFrame, type FrameRate } from '@core/timeline/frames';

export type MediaStatus = 'loading' | 'ready' | 'failed';

export interface PlaybackState {
  frame: number;
  /** When `frame` begins. */
  timeMs: number;
  frameCount: number;
  durationMs: number;
  fps: FrameRate;
  /** What the viewer asked for. It stays set while the picture waits for data. */
  playing: boolean;
  /** Negative while shuttling backwards. */
  rate: number;
  muted: boolean;
  status: MediaStatus;
}

/** `running` means playing forwards. Backwards, the controller cues one frame after another. */
export type Demand = Pick<PlaybackState, 'frame' | 'rate' | 'muted'> & { running: boolean };

/** `frame` counts only while running, and lies past the last one at the end. */
export type Reading = Pick<PlaybackState, 'frame' | 'status'>;

/** What plays the media. */
export interface Engine {
  cue(frame: number): void;
  follow(demand: Demand): Reading;
}

const fastestShuttle = 4;
const loadingPollMs = 50;
/** A caller may seek in an edit, or in another version, just before the player learns its length. */
const earlySeekMs = 500;

/** The clock and the commands of one player. It works before, and between, the engines attached to it. */
export function createPlayback() {
  const store = createStore<PlaybackState>(() => ({
    frame: 0,
    timeMs: 0,
    frameCount: 0,
    durationMs: 0,
    fps: 30,
    playing: false,
    rate: 1,
    muted: false,
    status: 'loading',
  }));
  const { getState } = store;
  let engine: Engine | undefined;
  let cancelTick = () => {};
  let chosenRate = 1;
  let lastSeek = { ms: 0, at: 0 };
  let rewind = { fromMs: 0, at: 0 };

  function update(changes: Partial<PlaybackState>) {
    const before: Record<string, unknown> = { ...getState() };
    if (Object.entries(changes).some(([key, value]) => before[key] !== value)) store.setState(changes);
  }

  function placeOf(wanted: number) {
    const { fps, frameCount } = getState();
    const frame = Math.max(0, frameCount > 0 ? Math.min(wanted, frameCount - 1) : wanted);
    return { frame, timeMs: msOfFrame(frame, fps) };
  }

  /** Cueing also on a pause makes the picture exactly the frame that the clock names. */
  function goTo(frame: number, changes?: Partial<PlaybackState>) {
    const place = placeOf(frame);
    rewind = { fromMs: place.timeMs, at: Date.now() };
    engine?.cue(place.frame);
    update({ ...place, ...changes });
    tick();
  }

  const stopAt = (frame: number) => goTo(frame, { playing: false, rate: chosenRate });

  function tick(): void {
    if (!engine) return;
    const { playing, rate, muted, frameCount, fps } = getState();
    let { frame } = getState();
    if (playing && rate < 0) {
      const rewound = frameAt(rewind.fromMs + rate * (Date.now() - rewind.at), fps);
      if (rewound <= 0) return stopAt(0);
      if (rewound !== frame) engine.cue((frame = rewound));
    }
    const running = playing && rate > 0;
    const shown = engine.follow({ frame, running, rate, muted });
    if (running && (shown.frame >= frameCount || shown.status === 'failed')) return stopAt(shown.frame);

    // Before listeners hear of the change, since one of them may give a command.
    cancelTick();
    if (playing) {
      const request = requestAnimationFrame(tick);
      cancelTick = () => cancelAnimationFrame(request);
    } else if (shown.status === 'loading') {
      const timer = setTimeout(tick, loadingPollMs);
      cancelTick = () => clearTimeout(timer);
    }
    update({ ...placeOf(running ? shown.frame : frame), status: shown.status });
  }

  function playAt(rate: number) {
    const { frame, frameCount } = getState();
    lastSeek.at = 0;
    if (rate > 0 && frame === frameCount - 1) return goTo(0, { playing: true, rate });
    if (rate < 0) return goTo(frame, { playing: true, rate });
    update({ playing: true, rate });
    tick();
  }

  function pause() {
    if (!getState().playing) return;
    tick();
    stopAt(getState().frame);
  }

  return {
    getState,
    /** Calls back on every change, each new frame included. Returns the function that stops it. */
    subscribe: store.subscribe,
    play: () => playAt(chosenRate),
    pause,
    toggle: () => (getState().playing ? pause() : playAt(chosenRate)),
    /** To the nearest frame. Playing goes on from there. */
    seek(ms: number) {
      lastSeek = { ms, at: Date.now() };
      const { frame } = placeOf(frameAt(ms, getState().fps));
      if (frame !== getState().frame) goTo(frame);
    },
    step(frames: number) {
      lastSeek.at = 0;
      stopAt(getState().frame + frames);
    },
    setRate(rate: number) {
      chosenRate = rate;
      update({ rate });
      tick();
    },
    setMuted(muted: boolean) {
      update({ muted });
      tick();
    },
    /** The J and L keys: each press in the same direction doubles the rate, until the next pause. */
    shuttle(direction: -1 | 1) {
      const { playing, rate } = getState();
      const again = playing && rate * direction >= 1;
      playAt(direction * (again ? Math.min(fastestShuttle, 2 * Math.abs(rate)) : 1));
    },

    /** The rest is for players. `refresh` asks the engine for news at once. */
    refresh: tick,
    setLength(frameCount: number, fps: FrameRate) {
      const before = getState();
      if (frameCount === before.frameCount && fps === before.fps) return;
      const seekedEarly = before.frameCount === 0 || Date.now() - lastSeek.at < earlySeekMs;
      const frame = Math.min(frameCount - 1, frameAt(seekedEarly ? lastSeek.ms : before.timeMs, fps));
      update({
        frameCount,
        fps,
        durationMs: msOfFrame(frameCount, fps),
        frame,
        timeMs: msOfFrame(frame, fps),
      });
      if (frame !== before.frame || fps !== before.fps) goTo(frame);
    },
    attach(next: Engine) {
      engine = next;
      goTo(getState().frame);
      return () => {
        if (engine !== next) return;
        engine = undefined;
        cancelTick();
        update({ playing: false, rate: chosenRate, status: 'loading' });
      };
    },
  };
}
