import { sameData } from '../sameData';
import { spanCarrier, wasRetimed, type Span } from '../changes/carrySpan';
import { frameAt, msOfFrame } from '../timeline/frames';
import { durationOf, placeClips } from '../timeline/placement';
import type { Timeline } from '../timeline/timeline.schema';
import { timeMapper } from '../timeline/timeMapping';
import { isValidPatch, targetOf, valuesSetBy } from './patch';
import type { Patch } from './patch.schema';

/** `changed`: the target is no longer what the patch was made for. `gone`: there is nothing left to do. */
export const targetStates = ['same', 'changed', 'gone'] as const;

export interface CarriedPatch {
  state: (typeof targetStates)[number];
  /** One as a rule; several when the footage has been split, and none when it is gone. */
  patches: Patch[];
}

/** Where the footage of a stretch of `from` plays in `to`, piece by piece. */
function piecesOf(from: Timeline, to: Timeline, span: Span): (Span & { clipId: string })[] {
  const [fromFps, toFps] = [from.canvas.fps, to.canvas.fps];
  const idsBefore = new Set(from.clips.map(({ id }) => id));
  const after = placeClips(to);
  return placeClips(from).flatMap((old) => {
    const sourceFrame = (ms: number) => {
      const frame = Math.min(Math.max(frameAt(ms, fromFps), old.startFrame), old.endFrame);
      return frameAt(msOfFrame(old.sourceFrame + frame - old.startFrame, fromFps), toFps);
    };
    return after
      .filter(
        ({ clip }) =>
          clip.assetId === old.clip.assetId && (clip.id === old.clip.id || !idsBefore.has(clip.id)),
      )
      .flatMap((placed) => {
        const outputFrame = (ms: number) => placed.startFrame + sourceFrame(ms) - placed.sourceFrame;
        const start = Math.max(outputFrame(span.startMs), placed.startFrame);
        const end = Math.min(outputFrame(span.endMs), placed.endFrame);
        return start < end
          ? [{ clipId: placed.clip.id, startMs: msOfFrame(start, toFps), endMs: msOfFrame(end, toFps) }]
          : [];
      });
  });
}

export const lengthOf = (spans: Span[]): number =>
  spans.reduce((sum, span) => sum + span.endMs - span.startMs, 0);

/** In order, with those that touch or overlap made one. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const { startMs, endMs } of [...spans].sort((a, b) => a.startMs - b.startMs)) {
    const last = joined.at(-1);
    if (last && startMs <= last.endMs) last.endMs = Math.max(last.endMs, endMs);
    else joined.push({ startMs, endMs });
  }
  return joined;
}

function withCarriedTimes(patch: Patch, from: Timeline, to: Timeline): Patch[] {
  if (patch.op === 'cut')
    return joinSpans(piecesOf(from, to, patch.value)).map((value) => ({ ...patch, value }));
  if (sameData(from.clips, to.clips)) return [patch];
  const carry = (span: Span) => {
    const { startMs, endMs } = spanCarrier(from, to)(span);
    return { startMs, endMs: Math.min(endMs, durationOf(to)) };
  };
  const moment = (ms: number) => timeMapper(from, to)(ms).timeMs;
  if (patch.op === 'add')
    return patch.field === 'texts'
      ? [{ ...patch, value: { ...patch.value, ...carry(patch.value) } }]
      : [{ ...patch, value: { ...patch.value, startMs: moment(patch.value.startMs) } }];
  if (patch.field === 'timing') return [{ ...patch, value: carry(patch.value) }];
  const text = from.texts.find(({ id }) => id === patch.targetId);
  if (patch.field === 'endMs')
    return [{ ...patch, value: carry({ startMs: text?.startMs ?? 0, endMs: patch.value }).endMs }];
  if (patch.field === 'startMs') return [{ ...patch, value: moment(patch.value) }];
  const clip = placeClips(from).find(({ clip: { id } }) => id === patch.targetId);
  return clip ? piecesOf(from, to, clip).map(({ clipId }) => ({ ...patch, targetId: clipId })) : [patch];
}

function targetChanged(patch: Patch, carried: Patch[], from: Timeline, to: Timeline): boolean {
  if (patch.op === 'add') return false;
  if (patch.op === 'cut') {
    const left = lengthOf(carried.flatMap((piece) => (piece.op === 'cut' ? [piece.value] : [])));
    return Math.abs(left - lengthOf([patch.value])) > 100;
  }
  const before = targetOf(from, patch)?.values ?? {};
  const fields = [...(patch.op === 'set' ? Object.keys(valuesSetBy(patch)) : ['assetId']), 'content', 'text'];
  return carried.some((piece) => {
    const now = targetOf(to, piece)?.values ?? {};
    return fields.some((field) => {
      const [old, current] = [before[field], now[field]];
      if (field === 'assetId' && patch.field !== 'music') return false;
      if (!field.endsWith('Ms') || typeof old !== 'number' || typeof current !== 'number')
        return old !== current;
      return current !== old && wasRetimed(old, timeMapper(from, to)(old).timeMs, current, to);
    });
  });
}

/** Restates a patch that was made for `from` so that it does the same to `to`. */
export function carryPatch(patch: Patch, from: Timeline, to: Timeline): CarriedPatch {
  const patches = withCarriedTimes(patch, from, to).filter((carried) => isValidPatch(to, carried));
  if (patches.length === 0) return { state: 'gone', patches };
  return { state: targetChanged(patch, patches, from, to) ? 'changed' : 'same', patches };
}
