import { excerpt } from '../changes/change';
import { durationOf, placeClips } from '../timeline/placement';
import { formatTimecode } from '../timeline/timecode';
import type { Timeline } from '../timeline/timeline.schema';
import { targetOf, valuesSetBy } from './patch';
import type { Patch, SetPatch } from './patch.schema';
import { colorNameOf } from './words/colors';

type Translate = (key: string, values?: Record<string, unknown>) => string;

/** To a tenth of a second, since timing changes are small. */
const moment = (ms: number) =>
  `${formatTimecode(ms)}${ms % 1000 >= 100 ? `.${Math.floor((ms % 1000) / 100)}` : ''}`;
const span = (startMs: unknown, endMs: unknown) => `${moment(Number(startMs))}–${moment(Number(endMs))}`;
const percent = (share: number, signed: boolean) =>
  `${signed && share > 0 ? '+' : ''}${Math.round(share * 100)}%`;

function placeOf(x: number, y: number, from: { x: number; y: number }): string {
  if (x === 0.5 && from.x !== 0.5 && (y === 0.5 || y === from.y)) return 'center';
  const [dx, dy] = [x - from.x, y - from.y];
  if (Math.abs(dx) > 0.1 && Math.abs(dy) > 0.1)
    return `${dy < 0 ? 'up' : 'down'}_${dx < 0 ? 'left' : 'right'}`;
  if (Math.abs(dx) > Math.abs(dy)) return dx < 0 ? 'left' : 'right';
  if (y === 0.5) return 'center';
  return dy < 0 ? (y <= 0.2 && from.y > 0.3 ? 'top' : 'up') : y >= 0.8 && from.y < 0.7 ? 'bottom' : 'down';
}

function describeSet(
  patch: SetPatch,
  kind: string,
  old: Partial<Record<string, unknown>>,
): [key: string, detail: string] {
  const was = Number(old[patch.field]);
  const way = (value: number) => (value > was ? 'up' : 'down');
  const from = { x: Number(old.x), y: Number(old.y) };
  switch (patch.field) {
    case 'x':
    case 'y':
    case 'position': {
      const { x = from.x, y = from.y } = valuesSetBy(patch);
      return [`move_${placeOf(Number(x), Number(y), from)}`, ''];
    }
    case 'sizePt':
      return [`size_${way(patch.value)}`, `${was} → ${patch.value} pt`];
    case 'color':
      return ['color', ''];
    case 'content':
    case 'text':
      return [`${kind}_reword`, `${String(old[patch.field])} → ${patch.value}`];
    case 'timing':
      return ['timing', `${span(old.startMs, old.endMs)} → ${span(patch.value.startMs, patch.value.endMs)}`];
    case 'startMs':
    case 'endMs':
      return [`${kind}_${patch.field}_${way(patch.value)}`, `${moment(was)} → ${moment(patch.value)}`];
    default: {
      const signed = patch.field !== 'volume';
      const direction = !signed && patch.value === 0 ? 'off' : way(patch.value);
      return [
        `${kind}_${patch.field}_${direction}`,
        `${percent(was, signed)} → ${percent(patch.value, signed)}`,
      ];
    }
  }
}

/** A patch in plain words, for the timeline that it was made for. */
export function describePatch(
  patch: Patch,
  timeline: Timeline,
  t: Translate,
): { summary: string; detail: string } {
  const say = (key: string, values: Record<string, unknown>) => t(`suggestions:summary.${key}`, values);
  if (patch.op === 'cut') {
    const { startMs, endMs } = patch.value;
    const seconds = Math.round((endMs - startMs) / 100) / 10;
    return { summary: say('cut', { seconds, time: moment(startMs) }), detail: span(startMs, endMs) };
  }
  if (patch.op === 'add')
    return patch.field === 'texts'
      ? {
          summary: say('text_add', { words: excerpt(patch.value.content) }),
          detail: span(patch.value.startMs, patch.value.endMs),
        }
      : {
          summary: say('speech_add', { words: excerpt(patch.value.text) }),
          detail: moment(patch.value.startMs),
        };

  const { kind = '', values = {} } = targetOf(timeline, patch) ?? {};
  const [key, detail] = patch.op === 'remove' ? [`${kind}_remove`, ''] : describeSet(patch, kind, values);
  const clip = placeClips(timeline).find(({ clip: { id } }) => id === patch.targetId);
  const words = [values.content, values.text].find((value) => typeof value === 'string') ?? '';
  const summary = say(key, {
    words: excerpt(words),
    range: clip && `${formatTimecode(clip.startMs)}–${formatTimecode(clip.endMs)}`,
    to:
      patch.field === 'color'
        ? t(`suggestions:color.${colorNameOf(patch.value)}`)
        : typeof patch.value === 'string' && excerpt(patch.value),
  });
  return { summary, detail };
}

/** The moment that shows a patch best: the commented one where that will do. */
export function momentOfPatch(patch: Patch, timeline: Timeline, commentedMs: number): number {
  const { values = {} } = targetOf(timeline, patch) ?? {};
  const within = ({ startMs, endMs }: { startMs: number; endMs: number }) =>
    commentedMs >= startMs && commentedMs < endMs ? commentedMs : Math.floor((startMs + endMs) / 2);
  const [startMs, endMs] = [Number(values.startMs), Number(values.endMs)];
  const clip = placeClips(timeline).find(({ clip: { id } }) => id === patch.targetId);

  let timeMs = commentedMs;
  if (patch.op === 'cut') timeMs = patch.value.startMs;
  else if (patch.op === 'add') timeMs = patch.field === 'texts' ? within(patch.value) : patch.value.startMs;
  else if (patch.field === 'timing')
    timeMs = patch.value.startMs < startMs ? patch.value.startMs : patch.value.endMs - 100;
  // Halfway between the old and the new time, one frame has the text and the other has not.
  else if (patch.field === 'startMs' || patch.field === 'endMs')
    timeMs = (Number(values[patch.field]) + patch.value) / 2;
  else if (clip) timeMs = within(clip);
  else if (startMs >= 0) timeMs = endMs > 0 ? within({ startMs, endMs }) : startMs;
  return Math.max(0, Math.round(Math.min(timeMs, durationOf(timeline) - 50)));
}
