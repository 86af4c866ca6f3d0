import { fellowCaptions } from '../editing/captions';
import { cutRange } from '../editing/cuts';
import { changeClip, changeSpeech, changeText, removeItem } from '../editing/items';
import { clipDefaults, neutralColor, speechDefaults } from '../timeline/options';
import { findProblems } from '../timeline/problems';
import { timelineSchema, type Clip, type Timeline } from '../timeline/timeline.schema';
import type { Patch, SetPatch } from './patch.schema';
import { tidy } from './proposing/numbers';

type Values = Partial<Record<string, unknown>>;

const clipVolume = (clip: Clip): number => (clip.muted ? 0 : (clip.volume ?? clipDefaults.volume));

const loudestOf = (clips: Clip[]) => Math.max(...clips.map(clipVolume));

/** The others keep their balance with the loudest. */
function withLoudest(clips: Clip[], volume: number): Clip[] {
  const loudest = loudestOf(clips);
  return clips.map((clip) => {
    const share = loudest === 0 ? 1 : clipVolume(clip) / loudest;
    return share === 0 ? clip : { ...clip, muted: undefined, volume: tidy(volume * share) };
  });
}

/** A speech item's captions share their look and place. */
function changeTextAndFellows(timeline: Timeline, id: string, values: Values): Timeline {
  const isOwn = ['content', 'startMs', 'endMs'].some((field) => field in values);
  const ids = [id, ...(isOwn ? [] : fellowCaptions(timeline, id).map((caption) => caption.id))];
  return ids.reduce((changed, each) => changeText(changed, each, values), timeline);
}

/** The timeline's own fields that a patch sets: `position` and `timing` are two each. */
export const valuesSetBy = ({ field, value }: SetPatch): Values =>
  typeof value === 'object' ? value : { [field]: value };

interface Target {
  kind: 'text' | 'speech' | 'clip' | 'clips' | 'color' | 'music';
  /** The fields that a patch may set, as they are now. */
  values: Values;
  change(values: Values): Timeline;
}

function targetsNamed(timeline: Timeline, id: string): Target[] {
  const { texts, speech, clips, color, music } = timeline;
  const named = (item: { id: string }) => item.id === id;
  const audible = (values: Values) => ({ ...values, muted: undefined });
  const target = (kind: Target['kind'], values: Values, change: Target['change']) => ({
    kind,
    values,
    change,
  });
  return [
    ...texts
      .filter(named)
      .map((text) => target('text', text, (values) => changeTextAndFellows(timeline, id, values))),
    ...speech
      .filter(named)
      .map((item) =>
        target('speech', { ...speechDefaults, ...item }, (values) => changeSpeech(timeline, id, values)),
      ),
    ...clips
      .filter(named)
      .map((clip) =>
        target('clip', { ...neutralColor, ...clip.color, volume: clipVolume(clip) }, (values) =>
          changeClip(
            timeline,
            id,
            'volume' in values ? audible(values) : { color: { ...neutralColor, ...clip.color, ...values } },
          ),
        ),
      ),
    ...(id === 'clips'
      ? [
          target('clips', { volume: loudestOf(clips) }, ({ volume }) => ({
            ...timeline,
            clips: withLoudest(clips, Number(volume)),
          })),
        ]
      : []),
    ...(id === 'color'
      ? [target('color', color, (values) => ({ ...timeline, color: { ...color, ...values } }))]
      : []),
    ...(id === 'music' && music
      ? [target('music', music, (values) => ({ ...timeline, music: { ...music, ...values } }))]
      : []),
  ];
}

/** The element or global setting that a patch points at, if it exists and has the patch's fields. */
export function targetOf(timeline: Timeline, patch: Patch): Target | undefined {
  const targets = targetsNamed(timeline, patch.targetId);
  if (patch.op === 'set')
    return targets.find(({ values }) => Object.keys(valuesSetBy(patch)).every((field) => field in values));
  return targets.find(({ kind }) => kind === (patch.field === 'texts' ? 'text' : patch.field));
}

/** A patch that points at nothing gives the same timeline object. */
export function applyPatch(timeline: Timeline, patch: Patch): Timeline {
  if (patch.op === 'cut') return cutRange(timeline, patch.value.startMs, patch.value.endMs);
  if (patch.op === 'add')
    return patch.field === 'texts'
      ? { ...timeline, texts: [...timeline.texts, patch.value] }
      : { ...timeline, speech: [...timeline.speech, patch.value] };
  const target = targetOf(timeline, patch);
  if (!target) return timeline;
  if (patch.op === 'set') return target.change(valuesSetBy(patch));
  return patch.field === 'music' ? { ...timeline, music: undefined } : removeItem(timeline, patch.targetId);
}

export const isSound = (timeline: Timeline): boolean =>
  timelineSchema.safeParse(timeline).success && findProblems(timeline, () => undefined).length === 0;

/** Whether a patch points at something, changes it, and leaves a timeline that can be saved. */
export function isValidPatch(timeline: Timeline, patch: Patch): boolean {
  const patched = applyPatch(timeline, patch);
  const current = targetOf(timeline, patch)?.values;
  const changes =
    patch.op !== 'set' ||
    Object.entries(valuesSetBy(patch)).some(([field, value]) => current?.[field] !== value);
  return patched !== timeline && changes && isSound(patched);
}
