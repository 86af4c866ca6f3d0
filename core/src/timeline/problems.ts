import { limits } from '../limits';
import { frameAt } from './frames';
import { durationOf } from './placement';
import type { Timeline } from './timeline.schema';

/** A rule that spans several fields, and so is beyond the schema. `code` is a key of `locales/*\/timeline.json`. */
export interface TimelineProblem {
  code:
    | 'duplicate_id'
    | 'clip_empty'
    | 'clip_past_source'
    | 'too_long'
    | 'text_empty'
    | 'text_past_end'
    | 'speech_past_end'
    | 'music_past_track';
  /** The element at fault, or `music`; missing for the whole video. */
  targetId?: string;
}

/** `sourceMs` gives an asset's length, or `undefined` to leave that asset unchecked. */
export function findProblems(
  timeline: Timeline,
  sourceMs: (assetId: string) => number | undefined,
): TimelineProblem[] {
  const { clips, texts, speech, music, canvas } = timeline;
  const frame = (ms: number) => frameAt(ms, canvas.fps);
  const durationMs = durationOf(timeline);
  // Callers add milliseconds where the output adds frames; both ends count as the end.
  const endMs = Math.max(
    durationMs,
    clips.reduce((sum, clip) => sum + clip.outMs - clip.inMs, 0),
  );
  const problems: TimelineProblem[] = [];
  const check = (broken: boolean, code: TimelineProblem['code'], targetId?: string) => {
    if (broken) problems.push({ code, targetId });
  };

  const seen = new Set<string>();
  for (const { id } of [...clips, ...texts, ...speech]) {
    check(seen.has(id), 'duplicate_id', id);
    seen.add(id);
  }
  for (const clip of clips) {
    check(frame(clip.outMs) <= frame(clip.inMs), 'clip_empty', clip.id);
    // Tools disagree on a file's length by up to a frame.
    check(frame(clip.outMs) > frame(sourceMs(clip.assetId) ?? Infinity) + 1, 'clip_past_source', clip.id);
  }
  check(durationMs > limits.videoMs + 1000, 'too_long');
  for (const text of texts) {
    check(text.endMs <= text.startMs, 'text_empty', text.id);
    check(frame(text.endMs) > frame(endMs), 'text_past_end', text.id);
  }
  for (const item of speech) check(item.startMs >= endMs, 'speech_past_end', item.id);
  if (music) check((music.fromMs ?? 0) >= (sourceMs(music.assetId) ?? Infinity), 'music_past_track', 'music');
  return problems;
}
