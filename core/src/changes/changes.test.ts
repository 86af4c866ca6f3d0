import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import en from '../../locales/en/changes.json';
import { title as text } from '../../test/title';
import { duplicateClip, moveClip } from '../editing/arrange';
import { cutRange, splitAt } from '../editing/cuts';
import { durationOf } from '../timeline/placement';
import { findProblems } from '../timeline/problems';
import { timeMapper } from '../timeline/timeMapping';
import { timelineSchema } from '../timeline/timeline.schema';
import { describeChange } from './change';
import { diffTimelines } from './diffTimelines';
import { mergeTimelines } from './mergeTimelines';

const assetId = '00000000-0000-4000-8000-000000000001';
const base = {
  canvas: { aspect: 'source', fit: 'fit', fps: 30, sourceRatio: 1 },
  clips: [
    { id: 'a', assetId, inMs: 0, outMs: 6000 },
    { id: 'b', assetId, inMs: 10_000, outMs: 16_000 },
    { id: 'c', assetId, inMs: 20_000, outMs: 26_000 },
  ],
  texts: [text('Title', 1000, 3000), text('Price', 13_000, 15_000)],
  speech: [{ id: 'voice', text: 'Hello', voice: 'v', startMs: 7000 }],
  color: { brightness: 0, contrast: 0, saturation: 0 },
};
const withText = (timeline, id, fields) => ({
  ...timeline,
  texts: timeline.texts.map((item) => (item.id === id ? { ...item, ...fields } : item)),
});
const t = (key, values) => en[key.replace('changes:', '')].replace(/{{(\w+)}}/g, (_, name) => values[name]);
const words = (changes) => changes.map((change) => describeChange(change, t));
const merge = (theirs, draft) => mergeTimelines({ base, theirs, draft });
const ranges = ({ clips }) => clips.map(({ inMs, outMs }) => [inMs, outMs]);

const edits = (who) =>
  fc.array(fc.tuple(fc.nat(8), fc.nat(999), fc.nat(999)), { maxLength: 4 }).map((steps) =>
    steps.reduce((timeline, [kind, p, q], step) => {
      const [at, other] = [p, q].map((share) => Math.floor((durationOf(timeline) * share) / 1000));
      const clip = timeline.clips[p % timeline.clips.length];
      const span = { startMs: Math.min(at, other), endMs: Math.max(at, other) + 1 };
      return [
        () => cutRange(timeline, span.startMs, span.endMs),
        () => splitAt(timeline, at),
        () => moveClip(timeline, clip.id, q % timeline.clips.length),
        () => duplicateClip(timeline, clip.id, `${who}-copy${step}`),
        () => withText(timeline, 'Price', span),
        () => withText(timeline, 'Title', { y: p / 1000 }),
        () => ({ ...timeline, texts: [...timeline.texts, text(`${who}${step}`, span.startMs, span.endMs)] }),
        () => ({ ...timeline, color: { ...timeline.color, contrast: p / 1000 } }),
        () => ({
          ...timeline,
          clips: timeline.clips.map((each) => (each === clip ? { ...clip, volume: q / 1000 } : each)),
        }),
      ][kind]();
    }, base),
  );

describe('what changed', () => {
  it('names a cut, and not the texts that it carried along', () => {
    expect(words(diffTimelines(base, cutRange(base, 4000, 6500)))).toEqual(['Cut 2.5 s']);
    expect(diffTimelines(base, cutRange(base, 4000, 6500))[0].startMs).toBe(4000);
  });

  it('sees nothing in a split', () => {
    expect(diffTimelines(base, splitAt(base, 2000))).toEqual([]);
  });

  it('puts changes into words, in the order of the video', () => {
    const edited = withText(withText(base, 'Price', { sizePt: 90, endMs: 16_000 }), 'Title', {
      y: 0.1,
      content: 'Menu',
    });
    expect(words(diffTimelines(base, { ...edited, color: { ...base.color, brightness: 0.2 } }))).toEqual([
      'Made the whole video brighter',
      'Changed “Title” to “Menu”',
      'Moved “Menu” up',
      'Made “Price” larger',
      'Changed when “Price” shows',
    ]);
  });

  it('has words for every change, within the newer version, and none for equal versions', () => {
    fc.assert(
      fc.property(edits('x'), (after) => {
        expect(diffTimelines(after, structuredClone(after))).toEqual([]);
        for (const change of diffTimelines(base, after)) {
          expect(describeChange(change, t)).not.toMatch(/undefined/);
          expect(change.startMs ?? 0).toBeLessThanOrEqual(durationOf(after));
        }
      }),
    );
  });
});

describe('times across versions', () => {
  it('follow the frame, or mark it as cut', () => {
    const map = timeMapper(base, cutRange(base, 4000, 7000));
    expect([1234, 5000, 8000, 18_000].map(map)).toEqual([
      { timeMs: 1234, cut: false },
      { timeMs: 4000, cut: true },
      { timeMs: 5000, cut: false },
      { timeMs: 15_000, cut: false },
    ]);
  });
});

describe('merging a draft', () => {
  it('keeps both cuts, and puts a new text over the picture that it was written on', () => {
    const draft = cutRange({ ...base, texts: [...base.texts, text('New', 16_000, 17_000)] }, 8000, 9000);
    const { timeline, replaced } = merge(cutRange(base, 4000, 5000), draft);
    expect(ranges(timeline)).toEqual([
      [0, 4000],
      [5000, 6000],
      [10_000, 12_000],
      [13_000, 16_000],
      [20_000, 26_000],
    ]);
    expect(timeline.texts.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
      [1000, 3000],
      [11_000, 13_000],
      [14_000, 15_000],
    ]);
    expect(timeline.speech[0].startMs).toBe(6000);
    expect(replaced).toEqual([]);
  });

  it('merges by field, lets the draft win a clash, and says what lost', () => {
    const { timeline, replaced } = merge(
      withText(base, 'Title', { color: '#f00', sizePt: 90 }),
      withText(base, 'Title', { sizePt: 40 }),
    );
    expect(timeline.texts[0]).toMatchObject({ color: '#f00', sizePt: 40 });
    expect(words(replaced)).toEqual(['Made “Title” larger']);
  });

  it('keeps a text that the draft edited and the other person removed', () => {
    const { timeline, replaced } = merge({ ...base, texts: [] }, withText(base, 'Price', { content: '$5' }));
    expect(timeline.texts.map(({ content }) => content)).toEqual(['$5']);
    expect(words(replaced)).toEqual(['Removed the text “Price”']);
  });

  it("takes the draft's order of clips", () => {
    const { timeline, replaced } = merge(moveClip(base, 'a', 1), moveClip(base, 'c', 0));
    expect(timeline.clips.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
    expect(words(replaced)).toEqual(['Changed the order of the clips']);
  });

  it("falls back to the draft's footage when the two cuts leave none", () => {
    const { timeline, replaced } = merge(cutRange(base, 0, 12_000), cutRange(base, 6000, 18_000));
    expect(ranges(timeline)).toEqual([[0, 6000]]);
    expect(words(replaced)).toEqual(['Cut 12 s']);
  });

  it('is always valid, and loses nothing that either side added', () => {
    fc.assert(
      fc.property(edits('theirs'), edits('draft'), (theirs, draft) => {
        const timeline = timelineSchema.parse(merge(theirs, draft).timeline);
        expect(findProblems(timeline, () => 30_000)).toEqual([]);
        const added = [...theirs.texts, ...draft.texts].map(({ id }) => id).filter((id) => /\d/.test(id));
        expect(timeline.texts.map(({ id }) => id)).toEqual(expect.arrayContaining(added));
      }),
      { numRuns: 1000 },
    );
  });

  it('changes nothing when only one side edited', () => {
    fc.assert(
      fc.property(edits('x'), (edited) => {
        for (const { timeline, replaced } of [merge(edited, base), merge(base, edited)]) {
          expect(diffTimelines(edited, timeline)).toEqual([]);
          expect(replaced).toEqual([]);
        }
      }),
    );
  });
});

describe('a merge', () => {
  const added = (startMs, endMs) => ({ ...base, texts: [...base.texts, text('New', startMs, endMs)] });
  const timesOf = ({ texts }) => texts.map(({ id, startMs, endMs }) => [id, startMs, endMs]).sort();

  it("moves a new text through the other side's reordering just as the Editor would", () => {
    fc.assert(
      fc.property(
        fc.nat(17),
        fc.nat(17),
        fc.constantFrom('a', 'b', 'c'),
        fc.nat(2),
        (a, b, clipId, index) => {
          const titled = added(Math.min(a, b) * 1000, (Math.max(a, b) + 1) * 1000);
          const [reordered, wanted] = [base, titled].map((timeline) => moveClip(timeline, clipId, index));
          expect(timesOf(merge(reordered, titled).timeline)).toEqual(timesOf(wanted));
          expect(timesOf(merge(titled, reordered).timeline)).toEqual(timesOf(wanted));
        },
      ),
    );
  });

  it('names a text whose footage the other side has cut', () => {
    expect(merge(cutRange(base, 4000, 6000), added(4500, 5500)).displaced).toMatchObject([
      { id: 'New', startMs: 4000 },
    ]);
    expect(merge(cutRange(base, 4000, 6000), added(3500, 5500)).displaced).toEqual([]);
  });

  it('takes another spelling of a color for no change', () => {
    const merged = merge(
      withText(base, 'Title', { color: '#ff0000' }),
      withText(base, 'Title', { color: '#fFf' }),
    );
    expect([merged.timeline.texts[0].color, merged.replaced]).toEqual(['#ff0000', []]);
  });

  it('keeps a text and a speech item that were given the same id', () => {
    const { timeline } = merge(added(0, 500), { ...base, speech: [{ ...base.speech[0], id: 'New' }] });
    expect([timeline.texts.at(-1).id, timeline.speech[0].id]).toEqual(['New', 'New.2']);
  });
});
