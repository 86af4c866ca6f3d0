import { limits } from '../limits';
import { msOfFrame } from '../timeline/frames';
import { durationOf, type Footage } from '../timeline/placement';
import type { TextItem, Timeline } from '../timeline/timeline.schema';
import { displacedTexts, withCaptionsInStep, withDistinctIds } from './afterMerging';
import { spanCarrier, wasRetimed, type Span } from './carrySpan';
import type { TimelineChange } from './change';
import { sameData } from '../sameData';
import { diffTimelines } from './diffTimelines';
import { mapSides, mergeElement, mergeFields, type OnClash, type Sides } from './mergeFields';
import { mergeFootage } from './mergeFootage';

interface TimedItem {
  id: string;
  startMs: number;
  endMs?: number;
}

const spanOf = ({ id, startMs, endMs = startMs + 1 }: TimedItem) => ({ id, startMs, endMs });

/** Merges texts or speech items. Their times are compared, and carried, through source time. */
function itemMerger(sides: Sides<Timeline>, merged: Footage, onClash: OnClash) {
  const fromBase = mapSides(sides, (side) => spanCarrier(sides.base, side));
  const toMerged = mapSides(sides, (side) =>
    sameData(side.clips, merged.clips) ? (span: Span) => span : spanCarrier(side, merged),
  );
  const [durationMs, frameMs] = [durationOf(merged), msOfFrame(1, merged.canvas.fps)];

  function mergeOne<Item extends TimedItem>(id: string, states: Sides<Item | undefined>): Item | undefined {
    const { base, draft } = states;
    const edges =
      (states.base ?? states.theirs ?? draft)?.endMs === undefined
        ? (['startMs'] as const)
        : (['startMs', 'endMs'] as const);
    const placed = (side: keyof typeof states) => states[side] && toMerged[side](spanOf(states[side]));

    // A time that was only carried along takes one agreed value, so that it counts as nobody's change.
    const unmoved = placed('theirs') ?? placed('draft');
    const inMergedTime = (side: keyof typeof states): Item | undefined => {
      const [item, span] = [states[side], placed(side)];
      if (!item || !span) return undefined;
      const carried = base && fromBase[side](spanOf(base));
      const times = edges.map((edge) => {
        const moved =
          !base ||
          !carried ||
          (side !== 'base' && wasRetimed(spanOf(base)[edge], carried[edge], spanOf(item)[edge], merged));
        return [edge, moved ? span[edge] : -1];
      });
      return { ...item, ...Object.fromEntries(times) };
    };
    const item = mergeElement(
      { base: inMergedTime('base'), theirs: inMergedTime('theirs'), draft: inMergedTime('draft') },
      id,
      onClash,
    );
    if (!item || !unmoved) return undefined;

    let span = {
      startMs: item.startMs < 0 ? unmoved.startMs : item.startMs,
      endMs: item.endMs === undefined || item.endMs < 0 ? unmoved.endMs : item.endMs,
    };
    if (item.endMs !== undefined && span.endMs <= span.startMs) {
      onClash(id, 'startMs');
      span = placed('draft') ?? unmoved;
    }
    const lengthMs = Math.max(span.endMs - span.startMs, frameMs);
    const startMs = span.startMs < durationMs ? span.startMs : Math.max(0, durationMs - lengthMs);
    return { ...item, startMs, ...(item.endMs !== undefined && { endMs: Math.min(span.endMs, durationMs) }) };
  }

  return <Item extends TimedItem>(read: (side: Timeline) => Item[], most: number): Item[] => {
    const byId = mapSides(sides, (side) => new Map(read(side).map((item) => [item.id, item])));
    const ids = new Set([...byId.draft.keys(), ...byId.theirs.keys()]);
    const items = [...ids].flatMap(
      (id) =>
        mergeOne(
          id,
          mapSides(byId, (side) => side.get(id)),
        ) ?? [],
    );
    for (const { id } of items.slice(most)) onClash(id);
    return items.slice(0, most);
  };
}

interface Merge {
  timeline: Timeline;
  /** Their changes that lost a clash with the draft. */
  replaced: TimelineChange[];
  /** Texts whose footage is gone. They are kept, at the cut. */
  displaced: TextItem[];
}

/** Puts a draft of `base` on top of `theirs`. */
export function mergeTimelines(sides: Sides<Timeline>): Merge {
  if (sameData(sides.theirs, sides.base)) return { timeline: sides.draft, replaced: [], displaced: [] };
  const clashes: { targetId: string; field?: string }[] = [];
  const onClash: OnClash = (targetId, field) => void clashes.push({ targetId, field });

  const canvas = mergeFields(
    mapSides(sides, (side) => side.canvas),
    'canvas',
    onClash,
  );
  const clips = mergeFootage(
    mapSides(sides, (side) => side.clips),
    canvas.fps,
    onClash,
  );
  const mergeItems = itemMerger(sides, { canvas, clips }, onClash);
  const music = mergeElement(
    mapSides(sides, (side) => side.music),
    'music',
    onClash,
  );
  // A start point belongs to its track.
  const fromMs = [sides.draft, sides.theirs].every((side) => side.music?.assetId === music?.assetId)
    ? music?.fromMs
    : [sides.draft, sides.theirs].find((side) => side.music?.assetId === music?.assetId)?.music?.fromMs;

  const timeline = {
    canvas,
    clips,
    texts: mergeItems((side) => side.texts, limits.texts),
    speech: mergeItems((side) => side.speech, limits.speechItems),
    color: mergeFields(
      mapSides(sides, (side) => side.color),
      'color',
      onClash,
    ),
    music: music && { ...music, fromMs },
  };
  const lost = (change: TimelineChange) =>
    clashes.some(
      ({ targetId, field }) => targetId === change.targetId && (!field || change.fields.includes(field)),
    );
  return {
    timeline: withDistinctIds(withCaptionsInStep(sides, timeline)),
    replaced: diffTimelines(sides.base, sides.theirs).filter(lost),
    displaced: displacedTexts(sides, timeline),
  };
}
