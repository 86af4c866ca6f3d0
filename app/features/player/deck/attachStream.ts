import type Hls from 'hls.js';

interface Options {
  startSeconds: () => number;
  onFailure: () => void;
}

/** A segment may be encoded only when it is asked for, and a busy server makes it wait its turn. */
const firstByteMs = 30_000;

/** Buffered seconds at which the large rendition is allowed, and below which it is given up again. */
const headroom = { enough: 10, tooLittle: 4 };

function secondsAhead({ buffered, currentTime }: HTMLMediaElement): number {
  for (let range = 0; range < buffered.length; range++) {
    if (buffered.start(range) > currentTime + 0.1 || buffered.end(range) < currentTime) continue;
    return buffered.end(range) - currentTime;
  }
  return 0;
}

/** Until the server has rendered the large rendition, it comes no faster than it plays, however fast the network. */
function holdBackUnrendered(hls: Hls, { Events }: typeof Hls, element: HTMLMediaElement) {
  hls.once(Events.MANIFEST_PARSED, (_event, { sessionData }) => {
    if (sessionData?.['review.rendered']?.VALUE !== 'no') return;
    const review = () => {
      const ahead = secondsAhead(element);
      if (ahead >= headroom.enough) hls.autoLevelCapping = -1;
      else if (ahead < headroom.tooLittle) hls.autoLevelCapping = 0;
    };
    review();
    hls.on(Events.FRAG_BUFFERED, review);
    element.onseeking = review;
  });
}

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
      holdBackUnrendered(hls, Player, element);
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
