import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import type { Deck, DeckOptions } from './deck.types';

export type PlatformDeck = Deck & { player: VideoPlayer };

/** expo-video does not say when a seek is over, and reports the old time until then. */
const arrival = { withinSeconds: 0.2, atLatestMs: 2000 };
/** A player also stands still for a moment around a seek or a start. */
const interruptedAfterMs = 600;

export function createDeck({ kind, onChange, onInterrupted }: DeckOptions): PlatformDeck {
  const player = createVideoPlayer(null);
  player.preservesPitch = true;
  // Android would hold the screen awake from here on, for a deck that may never play.
  player.keepScreenOnWhilePlaying = false;
  const set = { running: false, rate: 1, gain: 1 };
  let seeking: { seconds: number; at: number } | undefined;
  let replacing: Promise<void> | undefined;
  let stillCheck: ReturnType<typeof setTimeout> | undefined;
  let [ended, refused] = [false, false];

  const listeners = [
    player.addListener('statusChange', onChange),
    player.addListener('playToEnd', () => {
      ended = true;
      onChange();
    }),
    player.addListener('playingChange', () => {
      clearTimeout(stillCheck);
      stillCheck = setTimeout(() => {
        if (set.running && !player.playing && !ended && status() === 'ready') onInterrupted();
      }, interruptedAfterMs);
    }),
  ];

  function status() {
    if (replacing) return 'loading';
    if (refused || player.status === 'error') return 'failed';
    if (player.status !== 'readyToPlay' && !ended) return 'loading';
    if (seeking) {
      const arrived = Math.abs(player.currentTime - seeking.seconds) < arrival.withinSeconds;
      if (!arrived && Date.now() - seeking.at < arrival.atLatestMs) return 'loading';
      seeking = undefined;
    }
    return 'ready';
  }

  function seek(seconds: number) {
    ended = false;
    seeking = { seconds, at: Date.now() };
    if (!replacing) player.currentTime = seconds;
  }

  function setRunning(running: boolean) {
    if (running === set.running || (running && replacing)) return;
    player.keepScreenOnWhilePlaying = set.running = running;
    clearTimeout(stillCheck);
    if (running) player.play();
    else player.pause();
  }

  return {
    player,
    status,
    seek,
    setRunning,
    load(uri) {
      setRunning(false);
      [ended, refused, seeking] = [false, false, undefined];
      const replacement = player
        .replaceAsync({ uri, contentType: kind === 'stream' ? 'hls' : 'auto' })
        .then(
          () => false,
          () => true,
        )
        .then((failed) => {
          if (replacing !== replacement) return;
          [replacing, refused] = [undefined, failed];
          if (seeking) seek(seeking.seconds);
          onChange();
        });
      replacing = replacement;
    },
    setRate(rate) {
      if (rate === set.rate) return;
      player.playbackRate = set.rate = rate;
      // On iOS, any rate but 0 starts the player.
      if (!set.running) player.pause();
    },
    // A phone's player cannot amplify.
    setGain(gain) {
      if (gain === set.gain) return;
      player.volume = Math.min(1, (set.gain = gain));
      // Android writes each volume back as it is applied, so two that wait would chase each other. This read waits for it.
      if (Platform.OS === 'android') Reflect.get(player, 'currentTime');
    },
    unlock() {},
    seconds: () => (seeking && status() !== 'ready' ? seeking.seconds : player.currentTime),
    ended: () => ended,
    release() {
      replacing = undefined;
      clearTimeout(stillCheck);
      for (const listener of listeners) listener.remove();
      player.release();
    },
  };
}
