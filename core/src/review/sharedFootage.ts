import { msOfFrame } from '../timeline/frames';
import { placeClips, type Footage, type PlacedClip } from '../timeline/placement';

/** From `startMs` up to `endMs`, the newer version shows what the older one shows from `fromMs`. */
export interface SharedSpan {
  startMs: number;
  endMs: number;
  fromMs: number;
}

/** Where two versions show the same footage, in output times only: it tells nothing of the sources. */
export function sharedSpans(older: Footage, newer: Footage): SharedSpan[] {
  const sourceStart = (placed: PlacedClip, { canvas }: Footage) => msOfFrame(placed.sourceFrame, canvas.fps);
  const olderClips = placeClips(older);
  return placeClips(newer).flatMap((placed) => {
    const start = sourceStart(placed, newer);
    const isSameClip = (other: PlacedClip) => Number(other.clip.id === placed.clip.id);
    return olderClips
      .filter(({ clip }) => clip.assetId === placed.clip.assetId)
      .sort((a, b) => isSameClip(b) - isSameClip(a))
      .flatMap((other) => {
        const otherStart = sourceStart(other, older);
        const from = Math.max(start, otherStart);
        const to = Math.min(start + placed.endMs - placed.startMs, otherStart + other.endMs - other.startMs);
        const offset = placed.startMs - start;
        const fromMs = other.startMs + from - otherStart;
        // Rounding to milliseconds can make neighbours overlap by one.
        return to - from > 2 ? [{ startMs: from + offset, endMs: to + offset, fromMs }] : [];
      });
  });
}

/** The moment of the older version to show beside `timeMs`; `undefined` where the footage is new. */
export function olderTimeAt(spans: SharedSpan[], timeMs: number): number | undefined {
  const span = spans.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
  return span && span.fromMs + timeMs - span.startMs;
}
