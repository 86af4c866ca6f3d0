import { readFileSync } from 'node:fs';
import { applyBatch } from '@core/suggestions/batch';
import { labels } from '@core/suggestions/labels';
import { isSound } from '@core/suggestions/patch';
import { propose } from '@core/suggestions/proposing/propose';
import { readComment } from '@core/suggestions/readComment';
import { readPhrases } from '@core/suggestions/reading/readPhrases';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCases, scoreCases } from '../../../bench/suggestions/judge';
import { labelledComments } from '../../../training/labelledComments';
import { packagePath } from '../../src/core/paths';
import { scoreNames, weightsPath } from '../../src/suggestions/model/labeller/classify';
import { spelling } from '../../src/suggestions/spelling';

const cases = readCases(packagePath('bench/suggestions/tuning.json'));
const [{ timeline }] = cases;

test('the phrase reader keeps the accuracy that it was tuned to', async () => {
  const { right, wrongCards, needlessCards, failedIds } = await scoreCases(cases, readPhrases);
  expect(right / cases.length, failedIds.join()).toBeGreaterThan(0.9);
  expect((wrongCards + needlessCards) / cases.length).toBeLessThan(0.03);
});

test('any batch of cards, from any mixture of words, leaves a timeline that can be saved', () => {
  const words = cases.flatMap(({ comments }) => comments[0].text.split(' '));
  const text = fc.oneof(
    fc.constantFrom(...cases.map(({ comments }) => comments[0].text)),
    fc
      .array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme', maxLength: 3 })), {
        minLength: 1,
      })
      .map((parts) => parts.join(' ')),
  );
  const comments = fc.array(fc.record({ text, timeMs: fc.nat(26_000) }), { maxLength: 12 });
  const isSavable = (drawn) => {
    let ids = 0;
    const entries = drawn.flatMap((comment) => {
      const scene = { ...comment, timeline, spelling };
      const { proposals } = propose(readPhrases(scene).intents, scene, timeline, () => `new${ids++}`);
      return proposals.map(({ patch }) => ({ id: String(ids++), patches: [patch] }));
    });
    return isSound(applyBatch(timeline, entries).timeline);
  };
  fc.assert(fc.property(comments, isSavable), { seed: 7, numRuns: 150 });
});

test('whatever label a model gives a comment, its cards leave a timeline that can be saved', async () => {
  const texts = labelledComments().map(({ scene }) => scene.text);
  const text = fc.oneof(
    fc.nat(texts.length - 1).map((at) => texts[at]),
    fc.string({ unit: 'grapheme', minLength: 1 }),
  );
  const isSavable = async (comment, label, several) => {
    const scene = { ...comment, timeline, spelling };
    const { intents } = await readComment(scene, {
      label: async () => ({ shares: { [label]: 1 }, several }),
    });
    const { proposals } = propose(intents, scene, timeline, () => 'new');
    return proposals.every(({ patch }) =>
      isSound(applyBatch(timeline, [{ id: 'card', patches: [patch] }]).timeline),
    );
  };
  const comment = fc.record({ text, timeMs: fc.nat(26_000) });
  await fc.assert(fc.asyncProperty(comment, fc.constantFrom(...labels), fc.nat(1), isSavable), {
    seed: 7,
    numRuns: 400,
  });
});

test.each([
  ['text bigger', 'Enlarge it by about 30%', { sizePt: 130 }],
  ['text bigger', 'size +50% on this one', { sizePt: 150 }],
  ['text smaller', '100ptはやりすぎなので50ptへ', { sizePt: 50 }],
  ['text retime', 'in at 0:08, out at 0:14 please', { startMs: 8000, endMs: 14_000 }],
  ['text retime', 'Start this at exactly 8 seconds', { startMs: 8000, endMs: 11_000 }],
  ['text retime', '12秒ちょうどで消えるように', { startMs: 7000, endMs: 12_000 }],
  ['text later', 'the van arrives at 0:09 so this should wait until then', { startMs: 9000 }],
  ['text shorter', 'Three seconds is plenty', { endMs: 10_000 }],
])('%s: "%s" gives the amount that it names', async (label, text, wanted) => {
  const title = { ...timeline.texts[0], startMs: 7000, endMs: 11_000, sizePt: 100 };
  const scene = { text, timeMs: 9000, timeline: { ...timeline, texts: [title] }, spelling };
  const { intents } = await readComment(scene, {
    label: async () => ({ shares: { [label]: 1 }, several: 0 }),
  });
  const patches = propose(intents, scene, scene.timeline, () => 'new').proposals.map(({ patch }) => patch);
  expect(applyBatch(scene.timeline, [{ id: 'card', patches }]).timeline.texts).toMatchObject([wanted]);
});

test('the training comments and the weights know the same labels as the code', () => {
  expect(new Set(labelledComments().flatMap((comment) => comment.labels))).toEqual(new Set(labels));
  expect(JSON.parse(readFileSync(weightsPath, 'utf8')).meaning).toHaveLength(scoreNames.length);
});

test.each([
  ['Maya Okafor, Desinger', 'typo!! Desinger', 'Maya Okafor, Designer'],
  ['Maya Okafor, Desinger', 'there is a typo', 'Maya Okafor, Designer'],
  ['Your frist visit', 'typo here', 'Your first visit'],
  ['3月1日発売', '発売日は3月8日に変更になりました', '3月8日発売'],
  ['Fresh strawberrys', '*strawberries', 'Fresh strawberries'],
  ['春の感謝祭', '春→初夏 に修正お願いします', '初夏の感謝祭'],
  ['Ring 020 7946 0011', 'number is wrong, 020 7946 0018', 'Ring 020 7946 0018'],
])('"%s" with the comment "%s" becomes "%s"', (content, text, value) => {
  const scene = {
    text,
    timeMs: 2000,
    timeline: { ...timeline, texts: [{ ...timeline.texts[0], content, startMs: 0, endMs: 4000 }] },
    spelling,
  };
  const { proposals } = propose(readPhrases(scene).intents, scene, scene.timeline, () => 'new');
  expect(proposals).toMatchObject([{ patch: { field: 'content', value } }]);
});

test('an arrow from a text moves it, though its words ask for nothing', async () => {
  const title = { ...timeline.texts[0], startMs: 0, endMs: 4000, x: 0.5, y: 0.2 };
  const annotation = {
    strokes: [
      {
        points: [
          [0.5, 0.2],
          [0.5, 0.7],
        ],
      },
    ],
  };
  const scene = {
    text: 'Like so.',
    timeMs: 2000,
    annotation,
    timeline: { ...timeline, texts: [title] },
    spelling,
  };
  const { intents } = await readComment(scene, {
    label: async () => ({ shares: { 'none keep': 1 }, several: 0 }),
  });
  expect(propose(intents, scene, scene.timeline, () => 'new').proposals).toMatchObject([
    { patch: { field: 'y', value: 0.7 } },
  ]);
});

test.each(['Die Musik ist zu laut', '음악이 너무 시끄러워요'])('"%s" is left to a person', async (text) => {
  const label = async () => ({ shares: { 'music louder': 1 }, several: 0 });
  expect((await readComment({ text, timeMs: 0, timeline, spelling }, { label })).intents).toEqual([]);
});
