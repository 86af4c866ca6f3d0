import type Hls from 'hls.js';

interface Options {
  startSeconds: () => number;
  onFailure: () => void;
}

/** A segment may be encoded only when it is asked for, and a busy server makes it wait its turn. */
const firstByteMs = 30_000;

/** Plays HLS in a browser's media element. Returns the function that ends it. */
export function attachStream(element: HTMLMediaElement, url: string, { startSeconds, onFailure }: Options) {
  // iPhones have no MediaSource, and play HLS themselves.
  if (!('MediaSource' in globalThis)) {
    element.src = url;
    return () => {};
  }

  let hls: Hls | undefined;
  let detached = false;
  // Not the light build: it cannot play sound that comes as a rendition of its own.
  import('hls.js').then(
    ({ default: Player }) => {
      if (detached) return;
      const { fragLoadPolicy } = Player.DefaultConfig;
      hls = new Player({
        startLevel: 0,
        startPosition: startSeconds(),
        startFragPrefetch: true,
        capLevelToPlayerSize: true,
        backBufferLength: 60,
        enableWorker: false,
        fragLoadPolicy: { default: { ...fragLoadPolicy.default, maxTimeToFirstByteMs: firstByteMs } },
      });
      hls.on(Player.Events.ERROR, (_event, { fatal }) => fatal && onFailure());
      // Attaching reloads the element, which cancels a play() made meanwhile; the engine asks again.
      hls.attachMedia(element);
      hls.loadSource(url);
    },
    () => detached || onFailure(),
  );
  return () => {
    detached = true;
    hls?.destroy();
  };
}
