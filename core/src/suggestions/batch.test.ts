import { expect, test } from 'vitest';
import { diffTimelines } from '../changes/diffTimelines';
import { moveClip } from '../editing/arrange';
import { addCaptions } from '../editing/captions';
import { cutRange, splitAt } from '../editing/cuts';
import { changeClip, changeText } from '../editing/items';
import { bothCorrections } from './agreement';
import { applyBatch } from './batch';
import { carryPatch } from './carryPatch';
import { applyPatch } from './patch';

const assetId = '00000000-0000-4000-8000-000000000001';
const timeline = {
  canvas: { aspect: '9:16', fit: 'fit', fps: 25, sourceRatio: 1 },
  clips: [0, 1].map((n) => ({ id: `shot${n}`, assetId, inMs: n * 10_000, outMs: n * 10_000 + 5000 })),
  texts: [
    {
      id: 'title',
      content: 'Menu',
      startMs: 6000,
      endMs: 8000,
      x: 0.5,
      y: 0.5,
      sizePt: 80,
      color: '#FFFFFF',
    },
  ],
  color: { brightness: 0, contrast: 0, saturation: 0 },
  speech: [],
};
const set = (targetId, field, value) => ({ op: 'set', targetId, field, value });
const cut = (startMs, endMs) => ({ op: 'cut', targetId: 'clips', field: 'clips', value: { startMs, endMs } });
const batchOf = (...patches) =>
  applyBatch(
    timeline,
    patches.map((patch, id) => ({ id, patches: [patch] })),
  );

test.each([
  ['one field', set('title', 'y', 0.1), set('title', 'position', { x: 0.2, y: 0.9 })],
  [
    'a text that is removed',
    set('title', 'y', 0.1),
    { op: 'remove', targetId: 'title', field: 'texts', value: null },
  ],
  ['a text that is cut away', set('title', 'y', 0.1), cut(5000, 9000)],
  ['times that leave nothing of a text', set('title', 'startMs', 7500), set('title', 'endMs', 7000)],
  ['one clip and all clips', set('shot0', 'volume', 0), set('clips', 'volume', 2)],
  ['cuts that leave no video', cut(0, 6000), cut(4000, 10_000)],
])('patches conflict over %s, and the later wins', (_, first, second) => {
  expect(batchOf(first, second)).toEqual({
    timeline: batchOf(second).timeline,
    conflicts: [{ overruledId: 0, winnerId: 1 }],
  });
});

test('overlapping cuts and a change to the clip that they split all apply', () => {
  const { timeline: result, conflicts } = batchOf(
    cut(1000, 2000),
    set('shot0', 'brightness', 0.2),
    cut(1600, 3000),
  );
  expect(conflicts).toEqual([]);
  expect(result.clips.map(({ inMs, outMs, color }) => [inMs, outMs, color?.brightness])).toEqual([
    [0, 1000, 0.2],
    [3000, 5000, 0.2],
    [10_000, 15_000, undefined],
  ]);
});

test('a cut follows its footage when clips are reordered', () => {
  const swapped = { ...timeline, clips: timeline.clips.toReversed() };
  expect(carryPatch(cut(4000, 6000), timeline, swapped)).toEqual({
    state: 'same',
    patches: [cut(0, 1000), cut(9000, 10_000)],
  });
});

test('a change to a clip reaches both of its halves after a split', () => {
  expect(carryPatch(set('shot1', 'volume', 0), timeline, splitAt(timeline, 7000)).patches).toHaveLength(2);
});

test('a text that a cut only moved is not flagged, and one that was retimed is', () => {
  const longer = set('title', 'endMs', 9000);
  expect(carryPatch(longer, timeline, cutRange(timeline, 0, 2000))).toEqual({
    state: 'same',
    patches: [set('title', 'endMs', 7000)],
  });
  expect(carryPatch(longer, timeline, changeText(timeline, 'title', { endMs: 7000 })).state).toBe('changed');
  expect(carryPatch(cut(0, 1000), timeline, cutRange(timeline, 0, 2000)).state).toBe('gone');
});

test('turning every shot down keeps their balance', () => {
  const { clips } = applyPatch(changeClip(timeline, 'shot1', { volume: 0.1 }), set('clips', 'volume', 0.5));
  expect(clips.map(({ volume }) => volume)).toEqual([0.5, 0.05]);
});

test('a later end follows its text through a reordering', () => {
  const { patches } = carryPatch(set('title', 'endMs', 10_000), timeline, moveClip(timeline, 'shot1', 0));
  expect(patches).toMatchObject([{ value: 5000 }]);
});

test('corrections to different words are joined, and those to one word or number are not', () => {
  const line = changeText(timeline, 'title', { content: 'Monday from $3.00' });
  const join = (...values) =>
    bothCorrections(line, ...values.map((value) => set('title', 'content', value)))?.value;
  expect(join('Monday from $4.00', 'Friday from $3.00')).toBe('Friday from $4.00');
  expect(join('Monday from $4.00', 'Monday from $3.50')).toBeUndefined();
  expect(join('Friday from $3.00', 'Friday from $3.00')).toBeUndefined();
});

test('captions change size together, and only their speech is listed when they follow it', () => {
  const item = { id: 'line', text: 'One. Two.', voice: 'default', startMs: 0 };
  const captioned = addCaptions({ ...timeline, speech: [item] }, item, 2000);
  const { texts } = applyPatch(captioned, set('line:caption2', 'sizePt', 90));
  expect(texts.map(({ sizePt }) => sizePt)).toEqual([80, 90, 90]);
  const moved = applyPatch(captioned, set('line', 'startMs', 1000));
  expect(moved.texts[1].startMs).toBe(1000);
  expect(diffTimelines(captioned, moved)).toMatchObject([{ kind: 'speech_retimed' }]);
});
