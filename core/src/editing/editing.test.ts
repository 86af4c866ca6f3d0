import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { title as text } from '../../test/title';
import { diffTimelines } from '../changes/diffTimelines';
import { mergeTimelines } from '../changes/mergeTimelines';
import { limits } from '../limits';
import { frameAt, frameRates, msOfFrame } from '../timeline/frames';
import { durationOf, frameCountOf, placeClips } from '../timeline/placement';
import { findProblems } from '../timeline/problems';
import { timelineSchema } from '../timeline/timeline.schema';
import { clipRefusal, duplicateClip, insertClip, moveClip, replaceFootage, wholeClip } from './arrange';
import { addCaptions, matchCaptions } from './captions';
import { cutRange, deleteClip, splitAt, trimClip } from './cuts';
import {
  addSpeech,
  addTitle,
  changeSpeech,
  changeText,
  duplicateText,
  moveItem,
  removeItem,
  splitText,
  trimText,
} from './items';
import { packRows } from './lanes';
import { findSnap, snapTargets } from './snapping';

const sourceMs = 6000;
const asset = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const voice = (id, startMs, words = 'Hello') => ({ id, text: words, voice: 'default', startMs });
const build = (ranges, texts = [], speech = [], fps = 30) => ({
  canvas: { aspect: 'source', fit: 'fit', fps, sourceRatio: 1 },
  clips: ranges.map(([inMs, outMs], n) => ({ id: `c${n}`, assetId: asset(n), inMs, outMs })),
  texts,
  speech,
  color: { brightness: 0, contrast: 0, saturation: 0 },
});
const spans = (timeline) => timeline.texts.map(({ startMs, endMs }) => [startMs, endMs]);

const share = fc.double({ min: 0, max: 1, noNaN: true });
const evenShare = fc.oneof(
  share,
  fc.nat(1000).map((n) => n / 1000),
  fc.nat(1000).map((n) => n / 1000),
);
const timelines = fc
  .record({
    fps: fc.constantFrom(...frameRates),
    clips: fc.array(fc.tuple(fc.nat(3000), fc.integer({ min: 50, max: 3000 })), {
      minLength: 1,
      maxLength: 5,
    }),
    texts: fc.array(fc.tuple(evenShare, evenShare), { maxLength: 5 }),
    speech: fc.array(evenShare, { maxLength: 3 }),
  })
  .map(({ fps, clips, texts, speech }) => {
    const ranges = clips.map(([from, length]) => [from, from + length]);
    const end = durationOf(build(ranges, [], [], fps));
    const at = (part) => Math.floor(part * (end - 1));
    return build(
      ranges,
      texts.map(([a, b], n) => text(`t${n}`, at(Math.min(a, b)), at(Math.max(a, b)) + 1)),
      speech.map((part, n) => voice(`s${n}`, at(part))),
      fps,
    );
  });

const pick = (items, part) => items[Math.min(items.length - 1, Math.floor(part * items.length))];
// Times reach past both ends, as a finger does.
const time = (timeline, part) => Math.round((part * 1.2 - 0.1) * durationOf(timeline));
const footageEdits = {
  split: (t, a) => splitAt(t, time(t, a)),
  cut: (t, a, b) => cutRange(t, time(t, a), time(t, b)),
  delete: (t, a) => deleteClip(t, pick(t.clips, a).id),
  trimStart: (t, a, b) => trimClip(t, pick(t.clips, a).id, 'start', b * 8000 - 1000, sourceMs),
  trimEnd: (t, a, b) => trimClip(t, pick(t.clips, a).id, 'end', b * 8000 - 1000, sourceMs),
  insert: (t, a, b, id) =>
    insertClip(t, wholeClip(t, id, asset(99), b * sourceMs), Math.round(a * t.clips.length)),
  move: (t, a, b) => moveClip(t, pick(t.clips, a).id, Math.round(b * t.clips.length)),
};
const allEdits = {
  ...footageEdits,
  duplicate: (t, a, _, id) => duplicateClip(t, pick(t.clips, a).id, id),
  replace: (t, a, b, id) => replaceFootage(t, wholeClip(t, id, asset(98), a * sourceMs), b * 10),
  title: (t, a, _, id) => addTitle(t, id, 'Title', time(t, a)),
  copyText: (t, a, _, id) => duplicateText(t, pick(t.texts, a)?.id, id),
  speak: (t, a, _, id) => addSpeech(t, voice(id, time(t, a), 'One, two. Three and four!')),
  captions: (t, a, b) => (t.speech.length ? addCaptions(t, pick(t.speech, a), b * 9000) : t),
  moveItem: (t, a, b) => moveItem(t, pick([...t.texts, ...t.speech], a)?.id, time(t, b)),
  splitText: (t, a, b, id) => splitText(t, pick(t.texts, a)?.id, time(t, b), id),
  reword: (t, a, b) => changeSpeech(t, pick(t.speech, a)?.id, { text: 'Again. '.repeat(1 + b * 9).trim() }),
  textStart: (t, a, b) => trimText(t, pick(t.texts, a)?.id, 'start', time(t, b)),
  textEnd: (t, a, b) => trimText(t, pick(t.texts, a)?.id, 'end', time(t, b)),
};
const edits = (from) => fc.tuple(fc.constantFrom(...Object.keys(from)), evenShare, evenShare);

/** Every output frame, named by its source and its frame there. */
const pictures = (timeline) =>
  placeClips(timeline).flatMap(({ clip, sourceFrame, startFrame, endFrame }) =>
    Array.from({ length: endFrame - startFrame }, (_, n) => `${clip.assetId}#${sourceFrame + n}`),
  );
const under = (timeline, { startMs, endMs }) =>
  pictures(timeline).slice(frameAt(startMs, timeline.canvas.fps), frameAt(endMs, timeline.canvas.fps));

describe('any edit', () => {
  it('leaves a timeline that can be saved', () => {
    fc.assert(
      fc.property(timelines, fc.array(edits(allEdits), { maxLength: 12, size: 'max' }), (start, steps) => {
        steps.reduce((timeline, [name, a, b], n) => {
          const next = allEdits[name](timeline, a, b, `new${n}`);
          expect(findProblems(next, () => sourceMs)).toEqual([]);
          expect(timelineSchema.parse(next)).toEqual(next);
          return next;
        }, start);
      }),
      { numRuns: 500 },
    );
  });

  it('keeps each text over what is left of its picture, and speech on its frame', () => {
    fc.assert(
      fc.property(timelines, edits(footageEdits), (before, [name, a, b]) => {
        const after = footageEdits[name](before, a, b, 'new');
        const [old, kept] = [new Set(pictures(before)), new Set(pictures(after))];
        for (const item of before.texts) {
          const was = under(before, item);
          if (was.length === 0) continue;
          const moved = after.texts.find(({ id }) => id === item.id);
          const now = moved ? under(after, moved) : [];
          if (name !== 'move') expect(now.filter((f) => old.has(f))).toEqual(was.filter((f) => kept.has(f)));
          else if (now[0] !== was[0]) expect(now.toSorted()).toEqual(was.toSorted());
        }
        expect(after.speech).toHaveLength(before.speech.length);
        before.speech.forEach((item, n) => {
          const picture = pictures(before)[frameAt(item.startMs, before.canvas.fps)];
          if (kept.has(picture))
            expect(pictures(after)[frameAt(after.speech[n].startMs, after.canvas.fps)]).toBe(picture);
        });
      }),
      { numRuns: 500 },
    );
  });
});

describe('cutting', () => {
  it('splits without changing a frame', () => {
    fc.assert(
      fc.property(timelines, evenShare, (timeline, part) => {
        expect(pictures(splitAt(timeline, time(timeline, part)))).toEqual(pictures(timeline));
      }),
    );
  });

  it('removes exactly the range, unless that is everything', () => {
    fc.assert(
      fc.property(timelines, evenShare, evenShare, (timeline, a, b) => {
        const [from, to] = [time(timeline, a), time(timeline, b)];
        const { fps } = timeline.canvas;
        const rest = pictures(timeline).filter((_, n) => n < frameAt(from, fps) || n >= frameAt(to, fps));
        expect(pictures(cutRange(timeline, from, to))).toEqual(rest.length ? rest : pictures(timeline));
      }),
    );
  });

  it('shortens, moves and drops texts, and leaves speech at the cut', () => {
    const texts = [text('a', 0, 1500), text('b', 1200, 1800), text('c', 3000, 4000)];
    const after = cutRange(build([[0, 5000]], texts, [voice('s', 1500)]), 1000, 2000);
    expect(after.clips.map(({ inMs, outMs }) => [inMs, outMs])).toEqual([
      [0, 1000],
      [2000, 5000],
    ]);
    expect(spans(after)).toEqual([
      [0, 1000],
      [2000, 3000],
    ]);
    expect(after.speech[0].startMs).toBe(1000);
  });

  it('stops a trim at the source, and at one frame', () => {
    const timeline = build([[1000, 2000]]);
    expect(trimClip(timeline, 'c0', 'end', 99_000, sourceMs).clips[0].outMs).toBe(sourceMs);
    expect(trimClip(timeline, 'c0', 'start', -500, sourceMs).clips[0].inMs).toBe(0);
    expect(frameCountOf(trimClip(timeline, 'c0', 'start', 5000, sourceMs))).toBe(1);
  });

  it('refuses footage past 30 minutes or the clip limit', () => {
    const long = build([[0, limits.videoMs - 1000]]);
    expect(clipRefusal(long, wholeClip(long, 'x', asset(1), 1000))).toBeUndefined();
    expect(clipRefusal(long, wholeClip(long, 'x', asset(1), 1100))).toBe('too_long');
    const many = build(Array.from({ length: limits.clips }, () => [0, 1000]));
    expect(duplicateClip(many, 'c0', 'x')).toBe(many);
    expect(splitAt(many, 500)).toBe(many);
    expect(cutRange(many, 200, 400)).toBe(many);
  });

  it('keeps a watermark over the whole video through a reorder and new footage', () => {
    const timeline = build(
      [
        [0, 2000],
        [0, 3000],
      ],
      [text('mark', 0, 5000), text('end', 4000, 5000)],
    );
    expect(spans(moveClip(timeline, 'c0', 1))).toEqual([
      [0, 5000],
      [2000, 3000],
    ]);
    const replaced = (ms) => replaceFootage(timeline, wholeClip(timeline, 'x', asset(9), ms), 1);
    expect(spans(replaced(6000))).toEqual([
      [0, 6000],
      [4000, 5000],
    ]);
    expect(spans(replaced(3000))).toEqual([
      [0, 3000],
      [2000, 3000],
    ]);
  });
});

describe('speech', () => {
  const captions = (words, lengthMs = 6000) => {
    const item = voice('s', 1000, words);
    return addCaptions(build([[0, 600_000]], [], [item]), item, lengthMs).texts;
  };

  it('gets captions that break at sentences and phrases', () => {
    const contents = (words) => captions(words).map(({ content }) => content);
    expect(contents('Autumn is here. Try our pumpkin latte, only $4.50 until the end of November!')).toEqual([
      'Autumn is here.',
      'Try our pumpkin latte,',
      'only $4.50 until',
      'the end of November!',
    ]);
    expect(
      contents('秋の新メニューが登場しました。かぼちゃのラテは、十一月の終わりまでの限定販売です。'),
    ).toEqual([
      '秋の新メニューが',
      '登場しました。',
      'かぼちゃのラテは、',
      '十一月の終わりまでの',
      '限定販売です。',
    ]);
  });

  it.each([
    [
      "Visit Dr. Lee on St. Mark's Ave. at 9 a.m. today.",
      ["Visit Dr. Lee on St. Mark's", 'Ave. at 9 a.m. today.'],
    ],
    ['秋限定のマロンクリームフラペチーノが新登場！', ['秋限定の', 'マロンクリームフラペチーノが新登場！']],
    ['ぜひお気軽にお問い合わせください。', ['ぜひお気軽に', 'お問い合わせください。']],
  ])('gets captions that keep the names and words of "%s" whole', (words, contents) => {
    expect(captions(words).map(({ content }) => content)).toEqual(contents);
  });

  describe('with captions', () => {
    const item = voice('s', 1000, 'One. Two. Six.');
    const bare = build(
      [
        [0, 2000],
        [0, 7000],
      ],
      [text('title', 0, 1500)],
      [item],
    );
    const captioned = addCaptions(bare, item, 3000);
    const inStep = [
      [1000, 2000],
      [2000, 3000],
      [3000, 4000],
    ];

    it('keeps them in step through a cut or new footage beneath it, and nothing else is listed as changed', () => {
      const cut = cutRange(captioned, 1900, 3200);
      expect(spans(cut).slice(1)).toEqual(inStep);
      expect(diffTimelines(captioned, cut).filter(({ kind }) => kind.startsWith('text'))).toEqual([]);
      expect(spans(insertClip(captioned, wholeClip(bare, 'x', asset(9), 4000), 1)).slice(1)).toEqual(inStep);
      expect(spans(cutRange(captioned, 0, 500))[3]).toEqual([2500, 3500]);
    });

    it("keeps them in step when they are merged onto a teammate's cut", () => {
      const { timeline } = mergeTimelines({
        base: bare,
        theirs: cutRange(bare, 1900, 3200),
        draft: captioned,
      });
      expect(spans(timeline).slice(1)).toEqual(inStep);
    });

    it('gives them its new words, and takes them along when it is deleted', () => {
      const contents = (timeline) => timeline.texts.slice(1).map(({ content }) => content);
      expect(contents(changeSpeech(captioned, 's', { text: 'One. Ten.' }))).toEqual(['One.', 'Ten.']);
      expect(contents(changeSpeech(bare, 's', { text: 'One. Ten.' }))).toEqual([]);
      expect(removeItem(splitText(captioned, 's:caption2', 2500, 'x'), 's').texts).toEqual(bare.texts);
    });

    it('gets back those that the end cut off, once there is room again', () => {
      const trimmed = trimClip(captioned, 'c1', 'end', 500, 7000);
      expect(spans(trimmed).slice(1)).toEqual([inStep[0], [2000, 2500]]);
      expect(spans(trimClip(trimmed, 'c1', 'end', 7000, 7000)).slice(1)).toEqual(inStep);
    });

    it("keeps a caption's own words and place while its phrase stays", () => {
      const corrected = changeText(captioned, 's:caption2', { content: '2!', y: 0.2 });
      const { texts } = changeSpeech(corrected, 's', { text: 'Ten. Two. Six.' });
      expect(texts.slice(1, 3)).toMatchObject([{ content: 'Ten.' }, corrected.texts[2]]);
    });

    it('takes newly merged ones to where a teammate has moved it, or away with it', () => {
      const onto = (theirs) =>
        spans(mergeTimelines({ base: bare, theirs, draft: captioned }).timeline).slice(1);
      expect(onto(moveItem(bare, 's', 7000))).toEqual([
        [7000, 8000],
        [8000, 9000],
      ]);
      expect(onto(removeItem(bare, 's'))).toEqual([]);
    });

    it('shows them in one row', () => {
      expect(packRows(captioned.texts)).toEqual([0, 1, 1, 1]);
    });
  });

  it('gets captions that hold every word and fill its time without a gap', () => {
    const words = fc.string({
      unit: fc.constantFrom(...'ab cd,.!秋の、。\n😀'),
      minLength: 1,
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(
        words.filter((typed) => typed.trim()),
        (typed) => {
          const made = captions(typed, 60_000);
          expect(
            made
              .map(({ content }) => content)
              .join('')
              .replace(/\s/g, ''),
          ).toBe(typed.replace(/\s/g, ''));
          expect(made.map(({ startMs }) => startMs)).toEqual([
            1000,
            ...made.slice(0, -1).map(({ endMs }) => endMs),
          ]);
          expect(made.at(-1).endMs).toBe(msOfFrame(frameAt(61_000, 30), 30));
        },
      ),
    );
  });

  it('takes its captions along when it moves, and leaves other texts', () => {
    const item = voice('s', 1000, 'One. Two.');
    const captioned = addCaptions(build([[0, 9000]], [text('title', 0, 500)], [item]), item, 2000);
    expect(spans(moveItem(captioned, 's', 4000))).toEqual([
      [0, 500],
      [4000, 5000],
      [5000, 6000],
    ]);
  });

  it('never piles its captions up at the end, so moving it back restores them', () => {
    const item = voice('s', 1000, 'One. Two. Six.');
    const captioned = addCaptions(build([[0, 9000]], [], [item]), item, 3000);
    fc.assert(
      fc.property(fc.nat(12_000), (startMs) => {
        expect(moveItem(moveItem(captioned, 's', startMs), 's', 1000)).toEqual(captioned);
      }),
    );
  });

  it("passes one caption's look to its fellows alone, and leaves their words and times", () => {
    const [item, other] = [voice('s', 1000, 'One. Two.'), voice('s2', 4000, 'Six.')];
    const bare = build([[0, 9000]], [text('title', 0, 500)], [item, other]);
    const before = addCaptions(addCaptions(bare, item, 2000), other, 1000);
    const [title, first, second, others] = before.texts;
    const look = { y: 0.2, color: '#FFFF00', font: 'serif' } as const;
    const after = matchCaptions(changeText(before, second.id, look), second.id);
    expect(after.texts).toEqual([title, { ...first, ...look }, { ...second, ...look }, others]);
    expect(matchCaptions(before, 'title')).toBe(before);
  });

  it('loses its audio when its words change, and keeps it when it moves', () => {
    const timeline = build([[0, 5000]], [], [{ ...voice('s', 0), assetId: asset(5) }]);
    expect(changeSpeech(timeline, 's', { text: 'Bye' }).speech[0]).not.toHaveProperty('assetId');
    expect(moveItem(timeline, 's', 2000).speech[0].assetId).toBe(asset(5));
  });
});

it('starts a title at the playhead while a second is left, and splits it there', () => {
  const timeline = build([[0, 5000]]);
  expect(spans(addTitle(timeline, 'a', 'A', 4000))).toEqual([[4000, 5000]]);
  expect(spans(splitText(addTitle(timeline, 'a', 'A', 4900), 'a', 3000, 'b'))).toEqual([
    [2000, 3000],
    [3000, 5000],
  ]);
});

it('snaps the nearer edge to the nearest target, but never to itself', () => {
  const targets = snapTargets(
    build(
      [
        [0, 2000],
        [0, 3000],
      ],
      [text('a', 500, 900), text('b', 3000, 3500)],
    ),
    'a',
  );
  expect(findSnap([1550, 1950], targets, 100)).toEqual({ shiftMs: 50, targetMs: 2000 });
  expect(findSnap([510, 910], targets, 100)).toBeUndefined();
});

it('packs rows without overlap, in as few as the busiest moment needs', () => {
  const span = fc
    .tuple(fc.nat(50), fc.integer({ min: 1, max: 20 }))
    .map(([startMs, n]) => ({ startMs, endMs: startMs + n }));
  fc.assert(
    fc.property(fc.array(span, { minLength: 1 }), (items) => {
      const rows = packRows(items);
      const stacks = items.map(({ startMs: at }) =>
        rows.filter((_, n) => items[n].startMs <= at && at < items[n].endMs),
      );
      for (const stack of stacks) expect(new Set(stack).size).toBe(stack.length);
      expect(Math.max(...rows) + 1).toBe(Math.max(...stacks.map((stack) => stack.length)));
    }),
  );
});
