import { speechCaptionedBy } from '../editing/captions';
import { msOfFrame } from '../timeline/frames';
import { durationOf, type Footage } from '../timeline/placement';
import type { Timeline } from '../timeline/timeline.schema';
import { timeMapper } from '../timeline/timeMapping';

export interface Span {
  startMs: number;
  endMs: number;
}

/**
 * Moves spans so that they stay over the same picture, and a caption's so that it stays with its speech.
 * One whose picture is gone or torn apart keeps its length.
 */
export function spanCarrier(from: Timeline, to: Footage): (span: Span & { id?: string }) => Span {
  const map = timeMapper(from, to);
  const frameMs = msOfFrame(1, from.canvas.fps);
  const [fromEndMs, toEndMs] = [durationOf(from), durationOf(to)];
  return (span) => {
    const spoken = speechCaptionedBy(span.id ?? '', from.speech);
    if (spoken) {
      const shiftMs = Math.max(-span.startMs, map(spoken.startMs).timeMs - spoken.startMs);
      return { startMs: span.startMs + shiftMs, endMs: span.endMs + shiftMs };
    }
    const startMs = map(span.startMs).timeMs;
    const last = map(Math.max(span.startMs, span.endMs - frameMs));
    const shownToEnd = span.startMs === 0 && span.endMs >= fromEndMs && startMs === 0;
    const endMs =
      shownToEnd && toEndMs !== fromEndMs
        ? toEndMs
        : last.timeMs + (last.cut ? 0 : Math.min(frameMs, span.endMs - span.startMs));
    return { startMs, endMs: endMs > startMs ? endMs : startMs + span.endMs - span.startMs };
  };
}

/** Whether a time was moved on purpose, and not just carried along by a cut or rounded to a frame. */
export const wasRetimed = (oldMs: number, carriedMs: number, newMs: number, { canvas }: Footage): boolean =>
  newMs !== carriedMs &&
  (oldMs === carriedMs ? true : Math.abs(newMs - carriedMs) > msOfFrame(1.5, canvas.fps));
