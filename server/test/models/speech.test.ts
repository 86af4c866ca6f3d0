import { beforeAll, expect, test } from 'vitest';
import { createProject, exportVersion, saveVersion } from '../support/projects';
import { loudness, soundOf, spoken } from '../support/sound';
import { until } from '../support/until';
import { useServer } from '../support/useServer';

const server = useServer({ SPEECH_MODEL: '' });
let editor;
let version;
const say = (text, voice?) => spoken(editor, version.projectId, text, voice);

beforeAll(async () => {
  const state = async () => (await server.anonymous.get('/health')).models.speech;
  await until(async () => (await state()) !== 'loading', 'the download', {
    limitMs: 1_000_000,
    everyMs: 500,
  });
  expect(await state()).toBe('ready');
  editor = await server.signIn();
  ({ version } = await createProject(editor, { seconds: 6, sound: false }));
});

test('English is pinned to a neural voice, and is in the export at its time', async () => {
  const speech = [{ id: 'line', text: 'Our autumn menu is here.', voice: 'default', startMs: 2000 }];
  const saved = await saveVersion(editor, version, { speech });
  expect(saved.timeline.speech[0].voice).toBe('kokoro:af_heart');
  const sound = await soundOf((await exportVersion(editor, saved)).bytes);
  const endMs = 2000 + (await say(speech[0].text)).durationMs;
  expect(loudness(sound, 0, 1950)).toBeLessThan(0.001);
  expect(loudness(sound, 2000, 2200)).toBeGreaterThan(0.02);
  expect(loudness(sound, 2000, endMs)).toBeGreaterThan(0.05);
  expect(loudness(sound, endMs + 50)).toBeLessThan(0.001);
});

test('every natural voice speaks, each in its own way and all about as loud', async () => {
  const voices = (await editor.get('/voices')).items.filter(({ quality }) => quality === 'natural');
  const levels = [];
  for (const { id } of voices) levels.push(loudness(await soundOf((await say('Order ahead.', id)).url)));
  expect(new Set(levels).size).toBe(voices.length);
  expect(Math.max(...levels) / Math.min(...levels)).toBeLessThan(2);
});

test('a sentence that is past the model’s limit is read to its end', async () => {
  const numbers = (count) => Array(count).fill('777,777').join(' ');
  const [few, many] = [await say(numbers(2)), await say(numbers(12))];
  // Longer sentences are read faster; one that was cut off would be under four times as long.
  expect(many.durationMs / few.durationMs).toBeGreaterThan(4.5);
});
