import { frameAt, msOfFrame } from './frames';
import { clipAtFrame, placeClips, type Footage, type PlacedClip } from './placement';

export interface MappedTime {
  timeMs: number;
  /** That frame is gone; `timeMs` is then where the footage after it continues. */
  cut: boolean;
}

/** Maps output times of one version to the same source frame in another. Build it once, call it often. */
export function timeMapper(from: Footage, to: Footage): (timeMs: number) => MappedTime {
  const before = placeClips(from);
  const after = placeClips(to);
  const endOfAfter = after.at(-1)?.endFrame ?? 0;
  const idsBefore = new Set(from.clips.map(({ id }) => id));
  const toFps = to.canvas.fps;

  const sourceFrameAfter = (old: PlacedClip, offset: number) =>
    frameAt(msOfFrame(old.sourceFrame + offset, from.canvas.fps), toFps);

  // Footage can be used twice: the same clip wins, then a piece split from it, then any other use.
  const kinship = (old: PlacedClip, { clip }: PlacedClip) =>
    clip.id === old.clip.id ? 0 : idsBefore.has(clip.id) ? 2 : 1;

  /** The output frame that shows the first surviving frame of `old`, from `offset` on. */
  function firstSurvivor(old: PlacedClip, offset: number) {
    const start = sourceFrameAfter(old, offset);
    const end = Math.max(start + 1, sourceFrameAfter(old, old.endFrame - old.startFrame));
    let best: { frame: number; skipped: number; rank: number } | undefined;
    for (const placed of after) {
      if (placed.clip.assetId !== old.clip.assetId) continue;
      const first = Math.max(start, placed.sourceFrame);
      if (first >= Math.min(end, placed.sourceFrame + placed.endFrame - placed.startFrame)) continue;
      const [skipped, rank] = [first - start, kinship(old, placed)];
      if (!best || skipped < best.skipped || (skipped === best.skipped && rank < best.rank))
        best = { frame: placed.startFrame + first - placed.sourceFrame, skipped, rank };
    }
    return best;
  }

  const sharesFootage = to.clips.some((clip) => from.clips.some(({ assetId }) => assetId === clip.assetId));

  return (timeMs) => {
    const frame = frameAt(timeMs, from.canvas.fps);
    const home = clipAtFrame(before, frame);
    // With all footage replaced there is no source time to follow, and the same moment is the best guide.
    if (!home || !sharesFootage) return { timeMs: Math.min(timeMs, msOfFrame(endOfAfter, toFps)), cut: true };

    const atEnd = frame >= home.endFrame;
    const survivor = firstSurvivor(home, Math.min(frame, home.endFrame - 1) - home.startFrame);
    if (survivor) {
      const mappedFrame = survivor.frame + (atEnd ? 1 : 0);
      const unmoved = mappedFrame === frame && toFps === from.canvas.fps;
      return { timeMs: unmoved ? timeMs : msOfFrame(mappedFrame, toFps), cut: survivor.skipped > 0 };
    }
    for (const later of before.slice(home.index + 1)) {
      const next = firstSurvivor(later, 0);
      if (next) return { timeMs: msOfFrame(next.frame, toFps), cut: true };
    }
    return { timeMs: msOfFrame(endOfAfter, toFps), cut: true };
  };
}
