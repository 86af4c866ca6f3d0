import type Hls from 'hls.js';
import { secondsAhead, steerRenditions } from './renditions';

interface Options {
  startSeconds: () => number;
  onFailure: () => void;
}

/** A segment may be encoded only when it is asked for, and a busy server makes it wait its turn. */
const firstByteMs = 30_000;

/**
 * When a segment is late, Chromium plays the sound on past it. hls.js then skips that segment, and the picture
 * waits for it for ever. A seek on the spot makes both tracks wait together.
 */
function waitForLatePicture(hls: Hls, { Events }: typeof Hls, element: HTMLMediaElement) {
  const timer = setInterval(() => {
    const { paused, seeking, ended, readyState, currentTime } = element;
    const moving = !paused && !seeking && !ended && readyState >= element.HAVE_CURRENT_DATA;
    if (moving && secondsAhead(element) === 0) element.currentTime = currentTime;
  }, 50);
  hls.once(Events.DESTROYING, () => clearInterval(timer));
}

/** A screen beneath the current one is mounted but hidden, and must not make the server render its stream. */
const onceLaidOut = (element: Element) =>
  new Promise<void>((resolve) => {
    const observer = new ResizeObserver(() => {
      if (element.clientWidth === 0) return;
      observer.disconnect();
      resolve();
    });
    observer.observe(element);
  });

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
  Promise.all([import('hls.js'), onceLaidOut(element)]).then(
    ([{ default: Player }]) => {
      if (detached) return;
      const { fragLoadPolicy } = Player.DefaultConfig;
      hls = new Player({
        startLevel: 0,
        startPosition: startSeconds(),
        startFragPrefetch: true,
        // A segment beside a cut can be one frame long, and the default of 0.25 s would skip it.
        maxFragLookUpTolerance: 0.005,
        backBufferLength: 60,
        enableWorker: false,
        fragLoadPolicy: { default: { ...fragLoadPolicy.default, maxTimeToFirstByteMs: firstByteMs } },
      });
      hls.on(Player.Events.ERROR, (_event, { fatal }) => fatal && onFailure());
      steerRenditions(hls, Player, element);
      waitForLatePicture(hls, Player, element);
      // Attaching reloads the element, which cancels a play() made meanwhile; the engine asks again.
      hls.attachMedia(element);
      hls.loadSource(url);
    },
    () => detached || onFailure(),
  );
  return () => {
    detached = true;
    element.onseeking = null;
    hls?.destroy();
  };
}
