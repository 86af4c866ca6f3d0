import { packRows } from '@core/editing/lanes';
import { musicEndMs } from '@core/sound/gain';
import { placeClips } from '@core/timeline/placement';
import type { Timeline } from '@core/timeline/timeline.schema';
import type { Selection } from '../stores/editorStore';

export const rulerHeight = 32;
export const clipHeight = 56;
export const barHeight = 34;
export const handleWidth = 14;
const rowHeight = 44;
const barInset = (rowHeight - barHeight) / 2;

type LaneKind = Selection['kind'];

/** Something on the timeline. `top` counts from under the ruler. */
export interface Bar extends Selection {
  /** Among the timeline's items of its kind. */
  index: number;
  startMs: number;
  endMs: number;
  top: number;
  height: number;
}

interface Lane {
  kind: LaneKind;
  top: number;
  bottom: number;
  empty: boolean;
}

export interface TimelineLayout {
  bars: Bar[];
  lanes: Lane[];
  height: number;
  durationMs: number;
}

/** Until its audio is made, speech is drawn at an ordinary reading speed. */
const likelySpeechMs = (text: string) => 500 + text.length * 70;

type Lengths = ReadonlyMap<string, { durationMs?: number | null }>;

function layOutTimeline(timeline: Timeline, assets: Lengths, voices: Lengths): TimelineLayout {
  const placed = placeClips(timeline);
  const durationMs = placed.at(-1)?.endMs ?? 0;
  const bars: Bar[] = placed.map(({ clip, index, startMs, endMs }) => ({
    kind: 'clip',
    index,
    id: clip.id,
    startMs,
    endMs,
    top: barInset,
    height: clipHeight,
  }));
  let bottom = clipHeight + 2 * barInset;
  const lanes: Lane[] = [{ kind: 'clip', top: 0, bottom, empty: false }];

  function addLane(kind: LaneKind, spans: { id: string; startMs: number; endMs: number }[]) {
    const rows = packRows(spans);
    const top = bottom;
    spans.forEach(({ id, startMs, endMs }, index) => {
      const rowTop = top + (rows[index] ?? 0) * rowHeight;
      bars.push({ kind, id, index, startMs, endMs, top: rowTop + barInset, height: barHeight });
    });
    bottom += (Math.max(0, ...rows) + 1) * rowHeight;
    lanes.push({ kind, top, bottom, empty: spans.length === 0 });
  }

  const { texts, speech, music } = timeline;
  const trackMs = music && assets.get(music.assetId)?.durationMs;
  addLane('text', texts);
  addLane(
    'speech',
    speech.map(({ id, text, startMs }) => ({
      id,
      startMs,
      endMs: startMs + (voices.get(id)?.durationMs ?? likelySpeechMs(text)),
    })),
  );
  addLane(
    'music',
    music ? [{ id: 'music', startMs: 0, endMs: musicEndMs(music, trackMs ?? Infinity, durationMs) }] : [],
  );
  return { bars, lanes, height: bottom, durationMs };
}

/** Lays each timeline out once, for both the drawing and the gestures. */
export function layoutCache(assets: Lengths, voices: Lengths) {
  let last: { timeline: Timeline; layout: TimelineLayout } | undefined;
  return (timeline: Timeline): TimelineLayout => {
    if (last?.timeline !== timeline) last = { timeline, layout: layOutTimeline(timeline, assets, voices) };
    return last.layout;
  };
}

export const isSelected = (bar: Selection, selection: Selection | undefined): boolean =>
  bar.kind === selection?.kind && bar.id === selection.id;

export const hasHandles = ({ kind }: Bar): boolean => kind === 'clip' || kind === 'text';

export interface Hit {
  bar: Bar;
  edge?: 'start' | 'end';
}

interface Pointer {
  /** Points from the start of the video, and from under the ruler. */
  x: number;
  y: number;
  /** Points per millisecond. */
  scale: number;
  /** A mouse can take any bar's edge; a finger needs the handles of the selected one. */
  precise: boolean;
}

export function hitTest(bars: Bar[], selection: Selection | undefined, pointer: Pointer): Hit | undefined {
  const { x, y, scale, precise } = pointer;
  const row = bars.filter(({ top, height }) => y >= top - barInset && y < top + height + barInset);

  function edgeOf(bar: Bar, outside: number, inside: number) {
    const [left, right] = [bar.startMs * scale, bar.endMs * scale];
    const within = Math.min(inside, (right - left) / 4);
    if (!hasHandles(bar)) return undefined;
    if (x >= left - outside && x <= left + within) return 'start';
    return x <= right + outside && x >= right - within ? 'end' : undefined;
  }

  const selected = row.find((bar) => isSelected(bar, selection));
  const handle = selected && (precise ? edgeOf(selected, handleWidth, 6) : edgeOf(selected, 30, 14));
  if (handle) return { bar: selected, edge: handle };

  const distance = (bar: Bar) => Math.max(0, bar.startMs * scale - x, x - bar.endMs * scale);
  const [nearest] = row
    .filter((bar) => distance(bar) <= (precise ? 2 : 16))
    .sort((a, b) => distance(a) - distance(b));
  return nearest && { bar: nearest, edge: precise ? edgeOf(nearest, 2, 6) : undefined };
}
