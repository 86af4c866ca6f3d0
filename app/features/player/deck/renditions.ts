import type Hls from 'hls.js';

interface Stretch {
  startOffset: number;
  endOffset: number;
}

/** Buffered seconds at which the large rendition is allowed, and below which it is given up again. */
const headroom = { enough: 10, tooLittle: 4 };

/** A pause counts once it spans two looks. A version that is not rendered after this many asks stays small. */
const resting = { lookMs: 1000, asks: 300 };

/** A transfer this short says nothing about a network's rate. */
const instantSeconds = 0.25;

export function secondsAhead({ buffered, currentTime }: HTMLMediaElement): number {
  for (let range = 0; range < buffered.length; range++) {
    if (buffered.start(range) > currentTime + 0.1 || buffered.end(range) < currentTime) continue;
    return buffered.end(range) - currentTime;
  }
  return 0;
}

const isRenderedNow = (url: string) =>
  fetch(url, { cache: 'no-store' })
    .then((answer) => answer.text())
    .then((playlist) => playlist.includes('"review.rendered",VALUE="yes"'))
    .catch(() => false);

/**
 * Until the server has rendered the large rendition, it comes no faster than it plays, however fast the network.
 * Returns the function that lifts the hold.
 */
function holdBackUnrendered(hls: Hls, { Events }: typeof Hls, element: HTMLMediaElement) {
  let rendered = false;
  function review() {
    const ahead = secondsAhead(element);
    if (rendered || ahead >= headroom.enough) hls.autoLevelCapping = -1;
    else if (ahead < headroom.tooLittle) hls.autoLevelCapping = 0;
  }
  hls.once(Events.MANIFEST_PARSED, (_event, { sessionData }) => {
    rendered = sessionData?.['review.rendered']?.VALUE !== 'no';
    review();
  });
  hls.on(Events.FRAG_BUFFERED, review);
  element.onseeking = review;
  return () => {
    rendered = true;
    review();
  };
}

/** Loads a stretch again from the large rendition. The choice is automatic again after it, or once it plays. */
function reloadLarge(hls: Hls, { Events }: typeof Hls, element: HTMLMediaElement, stretch: Stretch) {
  const largest = hls.levels.length - 1;
  let repainted = false;
  hls.on(Events.FRAG_BUFFERED, (_event, { frag }) => {
    if (hls.autoLevelEnabled || frag.type !== 'main' || frag.sn === 'initSegment') return;
    const { paused, currentTime } = element;
    if (!paused || frag.end >= stretch.endOffset - 0.01) hls.loadLevel = -1;
    if (repainted || !paused || frag.end <= currentTime) return;
    // A paused element keeps the frame that it has decoded until it seeks.
    repainted = true;
    element.currentTime = currentTime;
  });
  hls.loadLevel = largest;
  hls.trigger(Events.BUFFER_FLUSHING, { ...stretch, type: 'video' });
}

/**
 * hls.js never loads a buffered segment again, and a short video is buffered whole from the small rendition.
 * So those segments are swapped for large ones, once, in a pause, when that cannot stall anything.
 */
function sharpenInPause(hls: Hls, Player: typeof Hls, element: HTMLMediaElement, onRendered: () => void) {
  const { Events } = Player;
  const small = { startOffset: Infinity, endOffset: 0 };
  const transfer = { bits: 0, seconds: 0 };
  let [asks, asking, lastSeconds] = [0, false, NaN];
  const largest = () => hls.levels.length - 1;
  const atRest = () => element.paused && !element.seeking && element.currentTime === lastSeconds;

  hls.on(Events.FRAG_BUFFERED, (_event, { frag }) => {
    if (frag.type !== 'main' || frag.sn === 'initSegment' || frag.level === largest()) return;
    small.startOffset = Math.min(small.startOffset, frag.start);
    small.endOffset = Math.max(small.endOffset, frag.end);
    // hls.js's own estimate counts the wait for the encoder as a slow network.
    transfer.bits += 8 * frag.stats.loaded;
    transfer.seconds += (frag.stats.loading.end - frag.stats.loading.first) / 1000;
  });

  async function look() {
    const [rested, peak] = [atRest(), hls.levels.at(-1)?.maxBitrate ?? Infinity];
    lastSeconds = element.currentTime;
    const showsSmall = lastSeconds >= small.startOffset - 0.1 && lastSeconds <= small.endOffset;
    const affordable = transfer.seconds < instantSeconds || transfer.bits / transfer.seconds > 2 * peak;
    if (asking || !rested || !showsSmall || !affordable || element.clientWidth === 0 || !hls.url) return;
    if (++asks === resting.asks) clearInterval(timer);
    asking = true;
    const rendered = await isRenderedNow(hls.url);
    asking = false;
    if (!rendered || !hls.media || !atRest()) return;
    clearInterval(timer);
    onRendered();
    reloadLarge(hls, Player, element, small);
  }
  const timer = setInterval(look, resting.lookMs);
  hls.once(Events.DESTROYING, () => clearInterval(timer));
}

/** Starts on the small rendition, and gets to the large one without a stall. */
export function steerRenditions(hls: Hls, Player: typeof Hls, element: HTMLMediaElement): void {
  sharpenInPause(hls, Player, element, holdBackUnrendered(hls, Player, element));
}
