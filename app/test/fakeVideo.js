/**
 * A stand-in for expo-video, built from its types. A player's time follows `Date.now()`, so fake timers drive it.
 * Use it with `jest.mock('expo-video', () => require('../../test/fakeVideo'))`.
 */
export const players = [];
export const VideoView = 'VideoView';

class FakePlayer {
  status = 'idle';
  playing = false;
  volume = 1;
  duration = 600;
  seeks = [];
  listeners = [];
  clock = { seconds: 0, at: 0, rate: 1 };

  get currentTime() {
    const { seconds, at, rate } = this.clock;
    return seconds + (this.playing ? (rate * (Date.now() - at)) / 1000 : 0);
  }
  set currentTime(seconds) {
    this.seeks.push(seconds);
    this.mark({ seconds });
  }
  set playbackRate(rate) {
    this.mark({ rate });
    // As on iOS.
    this.playing = true;
  }
  mark(changes) {
    this.clock = { ...this.clock, seconds: this.currentTime, at: Date.now(), ...changes };
  }
  play() {
    this.mark();
    this.playing = true;
  }
  pause() {
    this.mark();
    this.playing = false;
  }
  async replaceAsync(source) {
    this.source = source;
    this.mark({ seconds: 0 });
    this.status = source.uri.includes('broken') ? 'error' : 'readyToPlay';
  }
  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.push(entry);
    return { remove: () => this.listeners.splice(this.listeners.indexOf(entry), 1) };
  }
  emit(event) {
    for (const { name, listener } of [...this.listeners]) if (name === event) listener();
  }
  release() {
    players.splice(players.indexOf(this), 1);
  }
}

export function createVideoPlayer() {
  players.push(new FakePlayer());
  return players.at(-1);
}
