/** What lies under a pointer. */
import { groupPins } from './CommentPins';
import type { TimelineContext } from './drags';
import { hitTest, rulerHeight, type Hit } from './layout';
import { timeAt } from './viewport';

export interface Point {
  x: number;
  y: number;
  mouse: boolean;
}

export function barAt(
  { store, viewport, layout, readOnly }: TimelineContext,
  { x, y, mouse }: Point,
): Hit | undefined {
  const { scrollX, scrollY, scale } = viewport.getState();
  if (y < rulerHeight) return undefined;
  const pointer = { x: x + scrollX, y: y - rulerHeight + scrollY, scale, precise: mouse };
  const hit = hitTest(layout().bars, store.getState().selection, pointer);
  return hit && readOnly ? { bar: hit.bar } : hit;
}

/** Pins that share a place take turns. */
export function pinAt({ viewport, pins }: TimelineContext, { x, y, mouse }: Point) {
  const { scrollX, scale } = viewport.getState();
  if (y >= rulerHeight) return undefined;
  const away = ({ first }: { first: { timeMs: number } }) => Math.abs(first.timeMs * scale - scrollX - x);
  const [group] = groupPins(pins().pins, scale)
    .filter((candidate) => away(candidate) <= (mouse ? 11 : 22))
    .sort((a, b) => away(a) - away(b));
  const shown = group?.members.findIndex(({ comment }) => comment.id === pins().selectedId) ?? -1;
  return group?.members[(shown + 1) % group.members.length];
}

export function emptyLaneAt({ viewport, layout, readOnly }: TimelineContext, { x, y }: Point) {
  const state = viewport.getState();
  const [timeMs, laneY] = [timeAt(state, x), y - rulerHeight + state.scrollY];
  if (readOnly || y < rulerHeight || timeMs < 0 || timeMs > layout().durationMs) return undefined;
  return layout().lanes.find(({ top, bottom, empty }) => empty && laneY >= top && laneY < bottom);
}
