import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/server';
import { until } from '../support/until';
import { promo } from './support';

// A real model does not fail on demand. server/test/models checks the same calls against llama.cpp.
let behave = (_question) => '"none praise"';
const modelServer = createServer(async (request, response) => {
  const { messages } = await json(request);
  const content = behave(messages.at(-1).content);
  if (content === 'hang') return;
  response.writeHead(content === 'fail' ? 500 : 200, { 'content-type': 'application/json' });
  response.end(JSON.stringify({ choices: [{ message: { content } }] }));
});

let server, editor;
beforeAll(async () => {
  await once(modelServer.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({
    LANGUAGE_SERVER_URL: `http://127.0.0.1:${modelServer.address().port}`,
    LANGUAGE_MODEL: 'scripted',
    SENTENCE_MODEL: 'off',
    LANGUAGE_TIMEOUT_SECONDS: '10',
  });
  await until(async () => (await server.anonymous.get('/health')).models.language === 'ready', 'the model');
  editor = await server.signIn();
});
afterAll(async () => {
  await server?.stop();
  modelServer.closeAllConnections();
  modelServer.close();
});

test.each([
  ['fail', /could not be asked/],
  ['hang', /too long/],
])('a model that does %s changes nothing, and Retry works', async (fault, message) => {
  behave = () => fault;
  const video = await promo(editor);
  await video.comment(1000, 'make the title bigger');
  await video.comment(1000, 'Hmm, that banjo');
  expect(await video.generate()).toMatchObject({
    status: 'failed',
    suggestions: [],
    error: expect.stringMatching(message),
  });
  expect(await video.board()).toMatchObject({ items: [], needsPerson: [], newCommentCount: 2 });

  behave = () => '"music quieter"';
  const { suggestions } = await video.generate();
  expect(suggestions.map(({ patch }) => patch.field)).toEqual(['sizePt', 'volume']);
});

test('answers outside the schema, and words that nobody wrote, are dropped and counted', async () => {
  const answers = ['not JSON', '"delete project"', '"text add"', '"text reword"'];
  behave = (question) => (question.startsWith('Line:') ? '"Free beer"' : answers[Number(question.at(-1))]);
  const video = await promo(editor);
  for (const index of answers.keys()) await video.comment(1000, `Hmm, riddle ${index}`);
  expect(await video.generate()).toMatchObject({ status: 'done', suggestions: [], droppedCount: 4 });
});

test("new wording may use the line's words and the comment's", async () => {
  behave = (question) =>
    question.startsWith('Line: Summer Lemonade') ? '"Summer Limeade"' : '"text reword"';
  const video = await promo(editor);
  await video.comment(1000, 'Hmm, limeade these days');
  const { suggestions } = await video.generate();
  expect(suggestions).toMatchObject([{ patch: { field: 'content', value: 'Summer Limeade' } }]);
});

test('a comment is read once, as it arrives', async () => {
  const asked = [];
  behave = (question) => (asked.push(question), '"music quieter"');
  const video = await promo(editor);
  await video.comment(1000, 'Hmm, that banjo');
  await until(() => asked.length > 0, 'the question');
  expect((await video.generate()).suggestions).toHaveLength(1);
  expect(asked).toEqual(['Hmm, that banjo']);
});

test('a comment that got no card while the model was starting is unread once it is ready', async () => {
  const setModel = (status) =>
    server.sql("update model_states set status = $1 where name = 'language'", [status]);
  behave = () => '"music quieter"';
  const video = await promo(editor);
  await setModel('loading');
  await video.comment(1000, 'make the title bigger');
  const { id: commentId } = await video.comment(1000, 'Hmm, that banjo');
  await video.generate();
  expect(await video.board()).toMatchObject({ newCommentCount: 0, needsPerson: [{ commentId }] });

  await setModel('ready');
  expect(await video.board()).toMatchObject({ newCommentCount: 1, needsPerson: [] });
  await video.generate();
  const { items, newCommentCount } = await video.board();
  expect([items.map(({ patch }) => patch.field), newCommentCount]).toEqual([['sizePt', 'volume'], 0]);
});

test('a run whose model is gone before it asks fails, and is not read without it', async () => {
  const alone = await startServer();
  onTestFinished(() => alone.stop());
  const video = await promo(await alone.signIn());
  await video.comment(1000, 'make the title bigger');
  await alone.sql("update model_states set status = 'ready' where name = 'language'");
  expect(await video.generate()).toMatchObject({ status: 'failed', suggestions: [] });
});
