import { randomUUID } from 'node:crypto';
import { widestRatio } from '@core/timeline/options';
import type { Canvas, SentTimeline, Timeline } from '@core/timeline/timeline.schema';
import type { AssetRow } from '../data/schema/media';

export function canvasOfVideo({ facts }: AssetRow): Canvas {
  const ratio = facts ? facts.width / facts.height : 1;
  const sourceRatio = Math.min(Math.max(ratio, 1 / widestRatio), widestRatio);
  return { aspect: 'source', fit: 'fit', fps: facts?.fps ?? 30, sourceRatio };
}

/** Fills in the canvas and the clip ids that the spec's timeline lacks. */
export function completeTimeline(sent: SentTimeline, base: Timeline): Timeline {
  const taken = new Set(sent.clips.map(({ id }) => id));
  const clips = sent.clips.map((clip) => {
    if (clip.id) return { ...clip, id: clip.id };
    // Keeping the id of the clip that it came from lets merges and "what changed" follow it.
    const origin = base.clips.find(
      ({ id, assetId, inMs, outMs }) =>
        !taken.has(id) && assetId === clip.assetId && inMs < clip.outMs && clip.inMs < outMs,
    );
    const id = origin?.id ?? randomUUID().slice(0, 8);
    taken.add(id);
    return { ...clip, id };
  });
  return { ...sent, clips, canvas: { ...base.canvas, ...sent.canvas }, music: sent.music ?? undefined };
}
