import { spawn, spawnSync } from 'node:child_process';
import { answerSchema } from '@core/suggestions/model/answer.schema';
import { expect, onTestFinished, test } from 'vitest';
import { promo } from '../suggestions/support';
import { freePort, startServer } from '../support/server';
import { until } from '../support/until';
import { smolLm } from './smolLm';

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
  const answers = await server.sql('select tokens from model_answers');
  expect(answers).toHaveLength(2);
  for (const { tokens } of answers) {
    answerSchema.parse(JSON.parse(tokens.map(({ text }) => text).join('')));
    expect(Math.min(...tokens.map(({ probability }) => probability))).toBeLessThan(1);
  }
}

test('the default model is downloaded, and reads what the phrase reader cannot', async () => {
  const { server, video } = await withModel({ LANGUAGE_MODEL: '' });
  const dark = await video.comment(5000, 'it looks like a cellar in here');
  const faint = await video.comment(9000, '何を話しているのかさっぱりです');
  const chat = await video.comment(1000, 'the client is travelling this week');
  const { suggestions } = await video.generate();

  expect(await server.sql('select 1 from model_answers')).toHaveLength(3);
  expect(suggestions).toMatchObject([
    { commentIds: [dark.id], summary: 'Brighten the shot at 00:04–00:08' },
    { commentIds: [faint.id], summary: 'Turn up the sound of the shot at 00:08–00:12' },
  ]);
  expect((await video.board()).needsPerson).toMatchObject([{ commentId: chat.id }]);
});

test('an instruct model in a local file answers within the schema', async () => {
  await expectAnswersWithinSchema(await withModel({ LANGUAGE_MODEL: await smolLm() }));
});

test.skipIf(spawnSync('llama-server', ['--version']).error)(
  "so does the operator's llama.cpp server",
  async () => {
    const port = await freePort();
    const options = [
      '--model',
      await smolLm(),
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
      await withModel({ LANGUAGE_MODEL: '', LANGUAGE_SERVER_URL: address, LANGUAGE_SERVER_KEY: 'sesame' }),
    );
  },
);
