import { speechCaptionedBy } from '../editing/captions';
import { frameAt, msOfFrame } from '../timeline/frames';
import { durationOf, placeClips, type Footage } from '../timeline/placement';
import type { Timeline } from '../timeline/timeline.schema';
import { timeMapper } from '../timeline/timeMapping';

export interface Span {
  startMs: number;
  endMs: number;
}

/** The stretches of `from` that `to` shows unbroken, each with how far it has moved. */
function keptStretches(from: Footage, to: Footage): (Span & { shiftMs: number })[] {
  const [map, back] = [timeMapper(from, to), timeMapper(to, from)];
  const frameMs = msOfFrame(1, to.canvas.fps);
  const fromEndMs = durationOf(from);
  const edges = [
    ...placeClips(from).map(({ startMs }) => startMs),
    ...placeClips(to).flatMap(({ startMs, endMs }) => [
      back(startMs).timeMs,
      back(endMs - frameMs).timeMs + frameMs,
    ]),
  ].map((ms) => Math.min(fromEndMs, msOfFrame(frameAt(ms, from.canvas.fps), from.canvas.fps)));
  return [...new Set(edges)]
    .sort((a, b) => a - b)
    .flatMap((startMs, index, starts) => {
      const [endMs, { timeMs, cut }] = [starts[index + 1], map(startMs)];
      return cut || endMs === undefined ? [] : { startMs, endMs, shiftMs: timeMs - startMs };
    });
}

/** Where a span goes whose footage has changed its order: with its frames if they stay together, else with the first. */
function afterReordering(
  span: Span,
  stretches: ReturnType<typeof keptStretches>,
  frameMs: number,
): Span | undefined {
  const overlap = ({ startMs, endMs }: Span) => Math.min(endMs, span.endMs) - Math.max(startMs, span.startMs);
  const parts = stretches
    .filter((stretch) => overlap(stretch) > frameMs / 2)
    .map((stretch) => ({
      startMs: Math.max(stretch.startMs, span.startMs) + stretch.shiftMs,
      lengthMs: overlap(stretch),
    }));
  const [first] = parts;
  if (!first) return undefined;
  const startMs = Math.min(...parts.map((part) => part.startMs));
  const endMs = Math.max(...parts.map((part) => part.startMs + part.lengthMs));
  const lengthMs = parts.reduce((sum, part) => sum + part.lengthMs, 0);
  const isTorn =
    stretches.reduce(
      (sum, { shiftMs, ...kept }) =>
        sum + Math.max(0, Math.min(kept.endMs + shiftMs, endMs) - Math.max(kept.startMs + shiftMs, startMs)),
      0,
    ) >
    lengthMs + frameMs;
  if (isTorn) return { startMs: first.startMs, endMs: first.startMs + lengthMs };
  const isInOrder = parts.every((part, index) => part.startMs >= (parts[index - 1]?.startMs ?? 0));
  return isInOrder ? undefined : { startMs, endMs };
}

/**
 * Moves spans so that they stay over the same picture, and a caption's so that it stays with its speech.
 * One whose picture is gone or torn apart keeps its length.
 */
export function spanCarrier(from: Timeline, to: Footage): (span: Span & { id?: string }) => Span {
  const map = timeMapper(from, to);
  const frameMs = msOfFrame(1, from.canvas.fps);
  const [fromEndMs, toEndMs] = [durationOf(from), durationOf(to)];
  const stretches = keptStretches(from, to);
  return (span) => {
    const spoken = speechCaptionedBy(span.id ?? '', from.speech);
    if (spoken) {
      const shiftMs = Math.max(-span.startMs, map(spoken.startMs).timeMs - spoken.startMs);
      return { startMs: span.startMs + shiftMs, endMs: span.endMs + shiftMs };
    }
    const reordered = afterReordering(span, stretches, frameMs);
    if (reordered) return reordered;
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
