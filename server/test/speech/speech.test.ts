import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createProject, saveVersion } from '../support/projects';
import { startServer, temporaryFolder } from '../support/server';
import { loudness, soundOf, spoken } from '../support/sound';
import { until } from '../support/until';
import { useServer } from '../support/useServer';

const server = useServer();
let editor;
let project;
let version;
const say = (text, voice?, headers?) => spoken(editor, project.id, text, voice, headers);
const item = (text, fields = {}) => ({ id: 'line', text, voice: 'default', startMs: 500, ...fields });

beforeAll(async () => {
  editor = await server.signIn();
  ({ project, version } = await createProject(editor));
});

test('speech can be heard before saving: it starts at once, and its length is the real one', async () => {
  const audio = await say('Order ahead, and skip the line.');
  expect(audio).toMatchObject({ status: 'ready', voice: 'espeak:en-us', error: null });
  const sound = await soundOf(audio.url);
  expect(Math.abs(sound.length / 48 - audio.durationMs)).toBeLessThanOrEqual(1);
  expect(loudness(sound, 0, 120)).toBeGreaterThan(0.02);
  expect(loudness(sound, audio.durationMs - 250)).toBeGreaterThan(0.005);
});

test('a save pins the voice, and audio is stored once by text and voice', async () => {
  const tried = await say('Two for one');
  const speech = [
    item('Two for one'),
    item('Two for one', { id: 'again', assetId: project.id }),
    item('Two for one', { id: 'uk', voice: 'espeak:en-gb' }),
  ];
  version = await saveVersion(editor, version, { speech });
  const saved = version.timeline.speech;
  expect(saved.map(({ voice }) => voice)).toEqual(['espeak:en-us', 'espeak:en-us', 'espeak:en-gb']);
  expect(saved.map(({ assetId }) => assetId === tried.assetId)).toEqual([true, true, false]);
  await until(async () => (await editor.get(`/media/${saved[2].assetId}`)).status === 'ready');
});

test('text is only ever read aloud, whatever it looks like', async () => {
  const plain = await say('hello there');
  expect((await say('🎉 hello there 👩‍👩‍👧')).durationMs).toBe(plain.durationMs);
  expect((await say('[[hello there]]')).durationMs).toBe(plain.durationMs);
  expect((await say('--version "$(date)" 100% \\')).durationMs).toBeGreaterThan(plain.durationMs);
});

test('each language gets a voice of its own', async () => {
  const voices = await Promise.all(
    ['Nuestro menú de otoño ya está aquí', 'Привет, мир', '안녕하세요'].map((text) => say(text)),
  );
  expect(voices.map(({ voice, status }) => [voice, status])).toEqual(
    ['es', 'ru', 'ko'].map((code) => [`espeak:${code}`, 'ready']),
  );
});

test('Japanese is read with its kanji, to the end of a long text, or says how to add its voice', async () => {
  const { status, help } = (await editor.get('/voices')).items.find(({ language }) => language === 'ja');
  const sentence = '秋の新しい献立が始まりました、';
  const short = await say(sentence);
  if (status !== 'ready')
    return expect([help, short.error]).toEqual(Array(2).fill(expect.stringContaining('open-jtalk')));
  const kana = await say('あきのあたらしいこんだてがはじまりました、');
  expect(short.durationMs / kana.durationMs).toBeCloseTo(1, 0.5);
  expect((await say(`${sentence.repeat(28)}\n${sentence.repeat(2)}`)).durationMs).toBeGreaterThan(
    28 * short.durationMs,
  );
});

test.each([
  ['🎉 ...', 'default', 'no words'],
  ['សួស្តី', 'default', 'no voice for Khmer'],
  ['秋のメニュー', 'espeak:en-us', "can't read Japanese"],
  ['Hello', '../alloy', 'no voice called "../alloy"'],
  ['Hello', 'kokoro:af_heart', 'SPEECH_MODEL=off'],
])('"%s" in voice %s fails with its cause, and the version still saves', async (text, voice, cause) => {
  version = await saveVersion(editor, version, { speech: [item(text, { voice })] });
  expect(await say(text, version.timeline.speech[0].voice)).toMatchObject({
    status: 'failed',
    url: null,
    error: expect.stringContaining(cause),
  });
});

describe('on a server that lacks its voices', () => {
  test('Retry makes the speech once the voice is installed, without changing the version', async () => {
    const programs = temporaryFolder('programs');
    writeFileSync(join(programs, 'espeak-ng'), '#!/bin/sh\nexit 127\n', { mode: 0o755 });
    const bare = await startServer({ PATH: [programs, process.env.PATH].join(delimiter) });
    onTestFinished(() => bare.stop().then(() => rmSync(programs, { recursive: true })));
    const client = await bare.signIn();
    const saved = await saveVersion(client, (await createProject(client)).version, {
      speech: [item('Hello')],
    });
    const [{ text, voice }] = saved.timeline.speech;
    expect((await spoken(client, saved.projectId, text, voice)).error).toContain('espeak-ng');

    rmSync(join(programs, 'espeak-ng'));
    await client.post(`/projects/${saved.projectId}/speech`, { text, voice, retry: true });
    expect((await spoken(client, saved.projectId, text, voice)).status).toBe('ready');
    expect((await client.get(`/versions/${saved.id}`)).timeline).toEqual(saved.timeline);
  });

  test('a download shows its progress, holds nothing up, and leaves no half file when it breaks', async () => {
    let breakDownload;
    const mirror = createServer((request, response) => {
      if (!request.url.endsWith('.onnx')) return response.end('{}');
      response.writeHead(200, { 'content-length': 1000 }).write(Buffer.alloc(400));
      breakDownload = () => response.destroy();
    }).listen(0, '127.0.0.1');
    await once(mirror, 'listening');
    const MODEL_DIR = temporaryFolder('models');
    const fresh = await startServer({ MODEL_DIR, SPEECH_MODEL: `http://127.0.0.1:${mirror.address().port}` });
    onTestFinished(async () => {
      await fresh.stop();
      mirror.close();
      rmSync(MODEL_DIR, { recursive: true });
    });
    const client = await fresh.signIn();
    const { id } = (await createProject(client)).project;
    const best = async () => (await client.get('/voices')).items[0];
    await until(async () => (await best()).progress === 0.4);

    const ask = { text: 'Hello', voice: (await best()).id };
    expect((await client.post(`/projects/${id}/speech`, ask)).status).toBe('pending');
    expect(await spoken(client, id, 'Hello')).toMatchObject({ status: 'ready', voice: 'espeak:en-us' });

    breakDownload();
    expect((await spoken(client, id, ask.text, ask.voice)).error).toContain('could not download');
    expect(await best()).toMatchObject({
      status: 'unavailable',
      help: expect.stringContaining('SPEECH_MODEL'),
    });
    expect(readdirSync(MODEL_DIR, { recursive: true }).filter((name) => name.includes('model.onnx'))).toEqual(
      [],
    );
  });
});
