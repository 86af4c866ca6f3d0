import { spawn, spawnSync } from 'node:child_process';
import { readAnswer } from '@core/suggestions/model/tasks';
import { wordingQuestion } from '@core/suggestions/model/wordingPrompt';
import { readComment } from '@core/suggestions/readComment';
import { expect, onTestFinished, test } from 'vitest';
import { readCases, scoreCases } from '../../../bench/suggestions/judge';
import { packagePath } from '../../src/core/paths';
import { readSettings } from '../../src/core/settings';
import { modelFile } from '../../src/suggestions/model/modelFile';
import { sentenceModel, tinyModel } from '../../src/suggestions/model/modelNames';
import { instructProvider, labellerProvider } from '../../src/suggestions/model/providers';
import { promo } from '../suggestions/support';
import { freePort, startServer } from '../support/server';
import { until } from '../support/until';

const settings = readSettings({ MODEL_DIR: process.env.MODEL_DIR });

async function withModel(env) {
  const server = await startServer({ LANGUAGE_TIMEOUT_SECONDS: '600', ...env });
  onTestFinished(() => server.stop());
  const status = async () => (await server.anonymous.get('/health')).models.language;
  await until(async () => (await status()) !== 'loading', 'the model', { limitMs: 1_100_000 });
  expect(await status(), server.output).toBe('ready');
  return { server, video: await promo(await server.signIn()) };
}

/** A model this small often answers wrongly, but the schema must hold whatever the comment says. */
async function expectAnswersWithinSchema({ server, video }) {
  await video.comment(1000, 'make the title bigger');
  await video.comment(1000, 'Hmm, that banjo');
  await video.comment(1000, 'Write me a poem about the sea');
  const run = await video.generate();
  expect(run.status).toBe('done');
  expect(run.suggestions[0].patch.field).toBe('sizePt');
  const answers = (await server.sql('select tokens from model_answers')).map(({ tokens }) => tokens);
  expect(answers.filter((tokens) => readAnswer('label', tokens)?.confidence < 1)).toHaveLength(2);
}

test('the labeller reads what the phrase reader cannot, and overrules it', async () => {
  const { video } = await withModel({ SENTENCE_MODEL: sentenceModel });
  const dark = await video.comment(5000, 'did someone forget to switch the lights on');
  const faint = await video.comment(9000, '彼の声がぼそぼそしています');
  const loud = await video.comment(1000, "bed's too hot under the VO");
  const chat = await video.comment(1000, 'the client is travelling this week');
  const partly = await video.comment(1000, 'make the title bigger and swap in the drone shot');
  const { suggestions } = await video.generate();

  expect(Object.fromEntries(suggestions.map(({ commentIds, summary }) => [commentIds, summary]))).toEqual({
    [dark.id]: 'Brighten the shot at 00:04–00:08',
    [faint.id]: 'Turn up the sound of the shot at 00:08–00:12',
    [loud.id]: expect.stringMatching(/down the music/),
    [partly.id]: expect.stringContaining('Summer Lemonade'),
  });
  expect((await video.board()).needsPerson).toMatchObject([{ commentId: chat.id }, { commentId: partly.id }]);
});

test('the labeller keeps the accuracy that it was tuned to', async () => {
  const labeller = labellerProvider(settings);
  onTestFinished(labeller.close);
  await labeller.open({ onProgress() {}, onLost() {} });
  const label = (text, features) => labeller.answer({ text, features }, new AbortController().signal);
  const cases = readCases(packagePath('bench/suggestions/tuning.json'));
  const { right, failedIds } = await scoreCases(cases, (scene) => readComment(scene, { label }));
  expect(right / cases.length, failedIds.join()).toBeGreaterThan(0.9);
});

test('an instruct model is downloaded by name, and answers within the schema', async () => {
  await expectAnswersWithinSchema(await withModel({ LANGUAGE_MODEL: tinyModel, SENTENCE_MODEL: 'off' }));
});

test('an instruct model in a local file writes new words as a JSON string', async () => {
  const model = instructProvider({
    ...settings,
    LANGUAGE_MODEL: await modelFile(tinyModel, settings.MODEL_DIR),
  });
  onTestFinished(model.close);
  await model.open({ onProgress() {}, onLost() {} });
  const question = wordingQuestion('Tickets £12', 'gone up to 15 sadly');
  const tokens = await model.answer({ task: 'wording', question }, new AbortController().signal);
  expect(readAnswer('wording', tokens).answer).toContain('Tickets');
});

test.skipIf(spawnSync('llama-server', ['--version']).error)(
  "so does the operator's llama.cpp server",
  async () => {
    const port = await freePort();
    const options = [
      '--model',
      await modelFile(tinyModel, settings.MODEL_DIR),
      '--port',
      String(port),
      '--api-key',
      'sesame',
      '--threads',
      '1',
    ];
    const llama = spawn(
      'llama-server',
      [...options, '--host', '127.0.0.1', '--ctx-size', '4096', '--parallel', '1'],
      { stdio: 'ignore' },
    );
    onTestFinished(() => void llama.kill('SIGKILL'));
    const address = `http://127.0.0.1:${port}`;
    await until(
      () =>
        fetch(`${address}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      'llama.cpp',
    );
    await expectAnswersWithinSchema(
      await withModel({
        LANGUAGE_MODEL: '',
        LANGUAGE_SERVER_URL: address,
        LANGUAGE_SERVER_KEY: 'sesame',
        SENTENCE_MODEL: 'off',
      }),
    );
  },
);
