import { frameAt, msOfFrame, type FrameRate } from '../timeline/frames';
import { formatTimecode, parseTimecode } from '../timeline/timecode';

interface Span {
  timeMs: number;
  endMs?: number;
}

export interface MomentProblem {
  field: 'from' | 'until';
  problem: 'unreadable' | 'pastEnd' | 'backwards';
}

/** Reads the typed start and optional end of a comment. A field left as it was keeps its exact frame. */
export function readTypedMoment(
  typed: { from: string; until: string },
  before: Span,
  { durationMs, fps }: { durationMs: number; fps: FrameRate },
): Span | MomentProblem {
  const read = (text: string, oldMs?: number) =>
    oldMs !== undefined && text === formatTimecode(oldMs) ? oldMs : parseTimecode(text);
  // At 29.97 the nearest frame to 00:12 can begin at 00:11.98, which would read back as 00:11.
  const frameOf = (ms: number) => {
    const nearest = frameAt(ms, fps);
    return formatTimecode(msOfFrame(nearest, fps)) < formatTimecode(ms) ? nearest + 1 : nearest;
  };
  const frameCount = frameAt(durationMs, fps);

  const from = read(typed.from, before.timeMs);
  if (from === undefined) return { field: 'from', problem: 'unreadable' };
  if (from > durationMs) return { field: 'from', problem: 'pastEnd' };
  const timeMs = msOfFrame(Math.min(frameOf(from), frameCount - 1), fps);
  if (!typed.until.trim()) return { timeMs };

  const until = read(typed.until, before.endMs);
  if (until === undefined) return { field: 'until', problem: 'unreadable' };
  if (until > durationMs) return { field: 'until', problem: 'pastEnd' };
  const endMs = msOfFrame(Math.min(frameOf(until), frameCount), fps);
  return endMs > timeMs ? { timeMs, endMs } : { field: 'until', problem: 'backwards' };
}
