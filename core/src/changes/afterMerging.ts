/** What a merge by element cannot see. */
import { captionGroup, speechCaptionedBy } from '../editing/captions';
import { msOfFrame } from '../timeline/frames';
import { durationOf } from '../timeline/placement';
import type { TextItem, Timeline } from '../timeline/timeline.schema';
import { timeMapper } from '../timeline/timeMapping';
import type { Sides } from './mergeFields';

/** Each side may have given one id to a new item of another kind. */
export function withDistinctIds(timeline: Timeline): Timeline {
  const taken = new Set<string>();
  const distinct = <Item extends { id: string }>(item: Item): Item => {
    let { id } = item;
    for (let copy = 2; taken.has(id); copy++) id = `${[...item.id].slice(0, 56).join('')}.${copy}`;
    taken.add(id);
    return { ...item, id };
  };
  const { clips, texts, speech } = timeline;
  return {
    ...timeline,
    clips: clips.map(distinct),
    texts: texts.map(distinct),
    speech: speech.map(distinct),
  };
}

/** Texts that one side has, over footage that the other has cut. */
export function displacedTexts({ theirs, draft }: Sides<Timeline>, merged: Timeline): TextItem[] {
  const ids = [theirs, draft].flatMap((side) => {
    const map = timeMapper(side, merged);
    const frameMs = msOfFrame(1, side.canvas.fps);
    const isCut = ({ id, startMs, endMs }: TextItem) =>
      !captionGroup(id) && [startMs, (startMs + endMs) / 2, endMs - frameMs].every((ms) => map(ms).cut);
    return side.texts.filter(isCut).map(({ id }) => id);
  });
  return merged.texts.filter(({ id }) => ids.includes(id));
}

/** Captions that one side added go where the other has put their speech, or go with it. */
export function withCaptionsInStep({ theirs, draft }: Sides<Timeline>, merged: Timeline): Timeline {
  const durationMs = durationOf(merged);
  const texts = merged.texts.flatMap((text) => {
    const [own, another] = [theirs, draft].flatMap((side) => {
      const spoken = speechCaptionedBy(text.id, side.speech);
      const caption = spoken && side.texts.find(({ id }) => id === text.id);
      return spoken && caption ? { spoken, caption } : [];
    });
    if (!own || another) return text;
    const spoken = speechCaptionedBy(text.id, merged.speech);
    if (!spoken) return [];
    const shiftMs = spoken.startMs - own.spoken.startMs;
    const startMs = Math.max(0, own.caption.startMs + shiftMs);
    const endMs = Math.min(durationMs, own.caption.endMs + shiftMs);
    return startMs < endMs ? { ...text, startMs, endMs } : [];
  });
  return { ...merged, texts };
}
