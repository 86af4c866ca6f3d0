import { applyBatch } from '@core/suggestions/batch';
import { readAnswer } from '@core/suggestions/model/readAnswer';
import { isSound } from '@core/suggestions/patch';
import { propose } from '@core/suggestions/proposing/propose';
import { readPhrases } from '@core/suggestions/reading/readPhrases';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCases, scoreCases } from '../../../bench/suggestions/judge';
import { packagePath } from '../../src/core/paths';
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

test("an entry of a model's answer counts only if the model was sure of it", () => {
  const tokens = Object.entries({ '["music': 0.9, ' too loud': 0.9, '","': 0.3, 'text bigger"]': 0.9 });
  const answer = tokens.map(([text, probability]) => ({ text, probability }));
  const { intents, droppedCount } = readAnswer(answer, { text: 'that banjo', timeMs: 0, timeline, spelling });
  expect(intents).toMatchObject([{ about: 'music', change: 'quieter' }]);
  expect(droppedCount).toBe(0);
});
