/** What dragging does to each thing on the timeline. */
import { clamp } from '@core/clamp';
import { moveClip } from '@core/editing/arrange';
import { trimClip, type Edge } from '@core/editing/cuts';
import { moveItem, trimText } from '@core/editing/items';
import { changeMusic, latestMusicStart } from '@core/editing/music';
import { findSnap, snapTargets } from '@core/editing/snapping';
import { msOfFrame } from '@core/timeline/frames';
import { durationOf, placeClips } from '@core/timeline/placement';
import type { EditorSession } from '../editorContext';
import type { PinProps } from './CommentPins';
import { clipHeight, type Bar, type Hit, type TimelineLayout } from './layout';
import { limitScroll, timeAt } from './viewport';

/** The functions give what is current, which changes between renders. */
export interface TimelineContext extends Pick<
  EditorSession,
  'store' | 'viewport' | 'playback' | 'commands' | 'readOnly'
> {
  layout: () => TimelineLayout;
  pins: () => PinProps;
  sourceMs: (assetId: string) => number | undefined;
}

export interface Drag {
  /** `x` is the pointer in the view. `scrolled` is how far holding it at an edge has moved the view so far. */
  move: (x: number, scrolled: number) => void;
  finish?: () => void;
  /** Set when the drag places the playhead itself. */
  seeks?: boolean;
}

const snapReach = 9;
const onTimeline = { toolsWait: true };
export const carriedTileStep = clipHeight + 4;

function snapper({ viewport }: TimelineContext, targets: number[]) {
  return (edgesMs: number[]) => {
    const { snapping, scale } = viewport.getState();
    const snap = snapping ? findSnap(edgesMs, targets, snapReach / scale) : undefined;
    return { shiftMs: snap?.shiftMs ?? 0, targetMs: snap?.targetMs };
  };
}

function dragItem(context: TimelineContext, bar: Bar, edge: Edge | undefined, fromX: number): Drag {
  const { store, viewport, playback } = context;
  const { scale, scrollX } = viewport.getState();
  const snap = snapper(context, [
    playback.getState().timeMs,
    ...snapTargets(store.getState().settled, bar.id),
  ]);
  const edges = edge ? [edge === 'start' ? bar.startMs : bar.endMs] : [bar.startMs, bar.endMs];
  return {
    move(x, scrolled) {
      const wanted = edges.map((ms) => ms + (x + scrolled - fromX) / scale);
      const { shiftMs, targetMs } = snap(wanted);
      const timeMs = (wanted[0] ?? 0) + shiftMs;
      store
        .getState()
        .tryEdit(
          (timeline) =>
            edge ? trimText(timeline, bar.id, edge, timeMs) : moveItem(timeline, bar.id, timeMs),
          onTimeline,
        );
      viewport.setState({ scrollX: scrollX + scrolled, snapMs: targetMs });
    },
  };
}

function dragClipEdge(context: TimelineContext, bar: Bar, edge: Edge, fromX: number): Drag | undefined {
  const { store, viewport, playback, sourceMs } = context;
  const { scale, scrollX } = viewport.getState();
  const before = store.getState().settled;
  const clip = before.clips.find(({ id }) => id === bar.id);
  if (!clip) return undefined;
  const [edgeMs, edgeInSource] = edge === 'start' ? [bar.startMs, clip.inMs] : [bar.endMs, clip.outMs];
  // Everything outside the clip moves with the edge, so only times inside it can be aimed at.
  const targets = [playback.getState().timeMs, ...snapTargets(before, bar.id)];
  const snap = snapper(
    context,
    targets.filter((ms) => ms > bar.startMs && ms < bar.endMs),
  );
  const lengthMs = sourceMs(clip.assetId) ?? clip.outMs;

  return {
    seeks: true,
    move(x, scrolled) {
      const movedMs = (x + scrolled - fromX) / scale;
      const { shiftMs, targetMs } = snap([edgeMs + movedMs]);
      store
        .getState()
        .tryEdit(
          (timeline) => trimClip(timeline, bar.id, edge, edgeInSource + movedMs + shiftMs, lengthMs),
          onTimeline,
        );

      const after = store.getState().timeline;
      const placed = placeClips(after).find((candidate) => candidate.clip.id === bar.id);
      if (!placed) return;
      // A clip's start stays put in the output. The view moves instead, so that the handle follows the pointer.
      const addedMs = edge === 'start' ? durationOf(after) - durationOf(before) : 0;
      const snapMs = targetMs === undefined ? undefined : targetMs + addedMs;
      viewport.setState({ scrollX: scrollX + scrolled + addedMs * scale, snapMs });
      playback.seek(edge === 'start' ? placed.startMs : msOfFrame(placed.endFrame - 1, after.canvas.fps));
    },
  };
}

/** Clips shrink to a row of equal tiles while one is carried, so that a long video is reordered in one move. */
function carryClip({ store, viewport, commands }: TimelineContext, bar: Bar, fromX: number): Drag {
  const { clips } = store.getState().settled;
  const startX = fromX - (clips.findIndex(({ id }) => id === bar.id) + 0.5) * carriedTileStep;
  const { width } = viewport.getState();
  const rowWidth = clips.length * carriedTileStep;
  const [leftmost, rightmost] = [
    Math.min(startX, width - rowWidth - carriedTileStep),
    Math.max(startX, carriedTileStep),
  ];
  return {
    seeks: true,
    move(x, scrolled) {
      const firstX = clamp(startX - scrolled, leftmost, rightmost);
      const toIndex = clamp(Math.floor((x - firstX) / carriedTileStep), 0, clips.length - 1);
      viewport.setState({ carried: { id: bar.id, x, firstX, toIndex } });
    },
    finish() {
      const toIndex = viewport.getState().carried?.toIndex;
      if (toIndex === undefined || clips[toIndex]?.id === bar.id) return;
      store.getState().edit((timeline) => moveClip(timeline, bar.id, toIndex));
      commands.showClip(bar.id);
    },
  };
}

/** Dragging the music slides the track under the video, which sets its start point. */
function slipMusic({ store, viewport, sourceMs }: TimelineContext, fromX: number): Drag {
  const { scale } = viewport.getState();
  return {
    move: (x) =>
      store.getState().tryEdit((timeline) => {
        const { music } = timeline;
        const trackMs = music && sourceMs(music.assetId);
        if (!trackMs) return timeline;
        const fromMs = clamp(
          Math.round((music.fromMs ?? 0) + (fromX - x) / scale),
          0,
          latestMusicStart(trackMs),
        );
        return changeMusic(timeline, { fromMs });
      }),
  };
}

export function scrub(context: TimelineContext): Drag {
  const { store, viewport, playback } = context;
  const { scrollX } = viewport.getState();
  const { settled } = store.getState();
  const durationMs = durationOf(settled);
  const snap = snapper(context, snapTargets(settled, ''));
  return {
    seeks: true,
    move(x, scrolled) {
      viewport.setState((state) => ({ scrollX: limitScroll(state, scrollX + scrolled, durationMs) }));
      const timeMs = clamp(timeAt(viewport.getState(), x), 0, durationMs);
      playback.seek(timeMs + snap([timeMs]).shiftMs);
    },
  };
}

export function dragOf(context: TimelineContext, { bar, edge }: Hit, fromX: number): Drag | undefined {
  if (bar.kind === 'music') return slipMusic(context, fromX);
  if (bar.kind !== 'clip') return dragItem(context, bar, edge, fromX);
  if (edge) return dragClipEdge(context, bar, edge, fromX);
  return context.store.getState().settled.clips.length > 1 ? carryClip(context, bar, fromX) : undefined;
}
