import { attachStream } from './attachStream';
import type { Deck, DeckOptions } from './deck.types';

export type PlatformDeck = Deck & { element: HTMLMediaElement };

/** A new seek aborts the last. While scrubbing, each gets this long to show its frame first. */
const seekGraceMs = 300;

let mixer: AudioContext | undefined;

/** An element's own volume cannot exceed 1, and iPhones ignore it. */
function amplifierFor(element: HTMLMediaElement): GainNode {
  mixer ??= new AudioContext();
  const amplifier = mixer.createGain();
  mixer.createMediaElementSource(element).connect(amplifier).connect(mixer.destination);
  return amplifier;
}

export function createDeck({ kind, onChange, onInterrupted }: DeckOptions): PlatformDeck {
  const element = document.createElement(kind === 'sound' ? 'audio' : 'video');
  element.preload = 'auto';
  element.setAttribute('playsinline', '');
  const alive = new AbortController();
  let detachStream = () => {};
  let amplifier: GainNode | undefined;
  let wanted: number | undefined;
  let [running, streamFailed, seekBegan] = [false, false, 0];

  function applySeek() {
    const inGrace = element.seeking && performance.now() - seekBegan < seekGraceMs;
    if (wanted === undefined || element.readyState < element.HAVE_METADATA || inGrace) return;
    element.currentTime = wanted;
    [wanted, seekBegan] = [undefined, performance.now()];
  }

  for (const event of ['loadedmetadata', 'loadeddata', 'seeked', 'canplay', 'ended', 'error'])
    element.addEventListener(event, () => (applySeek(), onChange()), { signal: alive.signal });
  element.addEventListener('pause', () => running && element.paused && !element.ended && onInterrupted(), {
    signal: alive.signal,
  });

  const ended = () => element.ended && wanted === undefined;

  function setRunning(run: boolean) {
    running = run;
    // This runs for every deck on every frame, and even a needless pause is slow.
    if (run !== element.paused) return;
    if (!run) return element.pause();
    // Playing an element that has ended would start it over.
    if (element.ended) return;
    element
      .play()
      .catch((error: DOMException) => error.name === 'NotAllowedError' && running && onInterrupted());
  }

  return {
    element,
    ended,
    setRunning,
    load(url) {
      setRunning(false);
      detachStream();
      [wanted, streamFailed] = [undefined, false];
      if (kind !== 'stream') element.src = url;
      else
        detachStream = attachStream(element, url, {
          startSeconds: () => wanted ?? 0,
          onFailure: () => ((streamFailed = true), onChange()),
        });
    },
    seek(seconds) {
      wanted = seconds;
      applySeek();
    },
    setRate(rate) {
      if (element.playbackRate !== rate) element.playbackRate = rate;
    },
    setGain(gain) {
      if (amplifier) amplifier.gain.value = gain;
      else element.muted = gain === 0;
    },
    unlock() {
      if (!amplifier) {
        amplifier = amplifierFor(element);
        element.muted = false;
        setRunning(true);
        setRunning(false);
      }
      void mixer?.resume();
    },
    seconds: () => wanted ?? element.currentTime,
    status() {
      applySeek();
      if (streamFailed || element.error) return 'failed';
      const needed = running && !element.ended ? element.HAVE_FUTURE_DATA : element.HAVE_CURRENT_DATA;
      return wanted !== undefined || element.seeking || element.readyState < needed ? 'loading' : 'ready';
    },
    release() {
      alive.abort();
      setRunning(false);
      detachStream();
      amplifier?.disconnect();
      element.removeAttribute('src');
      element.load();
    },
  };
}
