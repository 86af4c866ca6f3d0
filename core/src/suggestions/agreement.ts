import { sameData } from '../sameData';
import type { Timeline } from '../timeline/timeline.schema';
import { targetOf, valuesSetBy } from './patch';
import type { Patch, SetPatch } from './patch.schema';
import { fold } from './words/terms';

export interface Proposal {
  patch: Patch;
  /** The comment gave the value, as in "to the top", and not just a direction. */
  exact: boolean;
}

const directionsOf = (timeline: Timeline, patch: SetPatch) =>
  Object.entries(valuesSetBy(patch)).map(([field, value]) => [
    field,
    typeof value === 'number' ? Math.sign(value - Number(targetOf(timeline, patch)?.values[field])) : 0,
  ]);

const wordsAdded = (patch: Extract<Patch, { op: 'add' }>) =>
  fold(patch.field === 'texts' ? patch.value.content : patch.value.text);

/** Whether one card satisfies both proposals. */
export function agree(timeline: Timeline, first: Proposal, second: Proposal): boolean {
  const [a, b] = [first.patch, second.patch];
  if (a.op === 'cut' && b.op === 'cut') {
    const shared = Math.min(a.value.endMs, b.value.endMs) - Math.max(a.value.startMs, b.value.startMs);
    const lengths = [a, b].map(({ value }) => value.endMs - value.startMs);
    return shared >= 0.8 * (first.exact && second.exact ? Math.max(...lengths) : Math.min(...lengths));
  }
  if (a.op === 'add' && b.op === 'add')
    return (
      a.field === b.field &&
      wordsAdded(a) === wordsAdded(b) &&
      Math.abs(a.value.startMs - b.value.startMs) < 5000
    );
  if (a.op !== b.op || a.targetId !== b.targetId) return false;
  if (a.op !== 'set' || b.op !== 'set') return true;
  if (first.exact && second.exact) return a.field === b.field && sameData(a.value, b.value);
  return sameData(directionsOf(timeline, a), directionsOf(timeline, b));
}

/** The stretch of `old` that differs, and what stands there instead. */
function correctionOf(old: string, now: string) {
  let [start, kept] = [0, 0];
  const most = Math.min(old.length, now.length);
  while (start < most && old[start] === now[start]) start++;
  while (start + kept < most && old.at(-1 - kept) === now.at(-1 - kept)) kept++;
  return { start, end: old.length - kept, words: now.slice(start, now.length - kept) };
}

/** One patch for two corrections to different words of a line. As two cards, the later would undo the earlier. */
export function bothCorrections(timeline: Timeline, a: Patch, b: Patch): Patch | undefined {
  const rewords = (patch: Patch) => patch.field === 'content' || patch.field === 'text';
  if (!rewords(a) || !rewords(b) || a.targetId !== b.targetId) return undefined;
  const old = String(targetOf(timeline, a)?.values[a.field]);
  const [one, other] = [correctionOf(old, a.value), correctionOf(old, b.value)];
  const [first, second] = one.start < other.start ? [one, other] : [other, one];
  const between = old.slice(first.end, second.start);
  if (!/[\sぁ-鿿]/.test(between)) return undefined;
  return {
    ...a,
    value: old.slice(0, first.start) + first.words + between + second.words + old.slice(second.end),
  };
}
