import { cutRange } from '../editing/cuts';
import { durationOf } from '../timeline/placement';
import type { Timeline } from '../timeline/timeline.schema';
import { joinSpans, lengthOf } from './carryPatch';
import { applyPatch, isSound, targetOf, valuesSetBy } from './patch';
import type { Patch } from './patch.schema';

/** An approved card, its patches carried to the timeline that they will change. */
export interface Entry {
  id: string;
  patches: Patch[];
}

interface Conflict {
  overruledId: string;
  winnerId: string;
}

const cutsOf = (patches: Patch[]) =>
  joinSpans(patches.flatMap((patch) => (patch.op === 'cut' ? [patch.value] : [])));

/** Cuts go last, and from the end, so that every patch's times still mean what they meant. */
function applyTogether(timeline: Timeline, patches: Patch[]): Timeline {
  const edited = patches.filter(({ op }) => op !== 'cut').reduce(applyPatch, timeline);
  return cutsOf(patches).reduceRight((cut, { startMs, endMs }) => cutRange(cut, startMs, endMs), edited);
}

/** Whether a cut takes away the text or the clip that another patch works on. */
function swallows(timeline: Timeline, cuts: Patch[], patch: Patch): boolean {
  if (patch.op === 'cut' || patch.op === 'remove' || cuts.length === 0) return false;
  const { texts, clips, speech } = applyTogether(timeline, [patch, ...cuts]);
  const isElement = patch.op === 'add' || ['text', 'clip'].includes(targetOf(timeline, patch)?.kind ?? '');
  return isElement && ![...texts, ...clips, ...speech].some(({ id }) => id === patch.targetId);
}

function clash(timeline: Timeline, a: Patch, b: Patch): boolean {
  if (a.op === 'cut' || b.op === 'cut')
    return swallows(timeline, [a.op === 'cut' ? a : b], a.op === 'cut' ? b : a);
  const ofClips = [a, b].every((patch) => targetOf(timeline, patch)?.kind.startsWith('clip'));
  if (a.targetId !== b.targetId && !(ofClips && [a.targetId, b.targetId].includes('clips'))) return false;
  if (a.op !== 'set' || b.op !== 'set') return a.op !== b.op;
  if (Object.keys(valuesSetBy(a)).some((field) => field in valuesSetBy(b))) return true;
  // One starts a text later and the other ends it sooner, until nothing is left of it.
  return !isSound(applyTogether(timeline, [a, b]));
}

/** Applies entries, given in the order of their approval. Of two that conflict, the later wins. */
export function applyBatch(
  timeline: Timeline,
  entries: Entry[],
): { timeline: Timeline; conflicts: Conflict[] } {
  const conflicts: Conflict[] = [];
  const winners: Entry[] = [];
  for (const entry of [...entries].reverse()) {
    const cuts = [entry, ...winners].flatMap(({ patches }) => patches.filter(({ op }) => op === 'cut'));
    const leavesNothing = lengthOf(cutsOf(cuts)) >= durationOf(timeline);
    const winner = winners.find(({ patches }) =>
      patches.some(
        (won) =>
          (leavesNothing && won.op === 'cut') || entry.patches.some((patch) => clash(timeline, patch, won)),
      ),
    );
    if (winner) conflicts.unshift({ overruledId: entry.id, winnerId: winner.id });
    else winners.unshift(entry);
  }
  return {
    timeline: applyTogether(
      timeline,
      winners.flatMap(({ patches }) => patches),
    ),
    conflicts,
  };
}
