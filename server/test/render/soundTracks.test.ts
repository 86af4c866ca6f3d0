import { beforeAll, expect, test } from 'vitest';
import { countFrames } from '../support/loop';
import { createProject, exportVersion, makeMedia, upload } from '../support/projects';
import { loudness, soundOf } from '../support/sound';
import { useServer } from '../support/useServer';
import { saved } from './footage';

const server = useServer();
let editor;
beforeAll(async () => void (editor = await server.signIn()));

const made = (source) => ['-f', 'lavfi', '-i', `${source}:d=0.4`];
const tone = (rate) => made(`sine=r=${rate}`);
const subtitles = () => ['-i', saved(Buffer.from('1\n00:00:00,000 --> 00:00:00,400\nHello\n'), 'srt')];
const onInput = (index, count) =>
  made(`aevalsrc=${Array(count).fill(0).with(index, '0.3*sin(2765*t)').join('|')}`);
const silenceThenTone = [...made('anullsrc=r=48000:cl=mono'), ...tone(48_000)];

test.each([
  ["a meeting recorder's 32 kHz", 'mp4', () => tone(32_000), ''],
  ["a dashcam's 16 kHz", 'mov', () => tone(16_000), '-c:a pcm_s16le'],
  ["a doorbell camera's 8 kHz", 'avi', () => tone(8000), '-c:a pcm_mulaw'],
  ['subtitles beside it', 'mp4', () => [...tone(24_000), ...subtitles()], '-c:s mov_text'],
  ["a screen recorder's silent first track", 'mkv', () => silenceThenTone, '-map 0 -map 1 -map 2 -c:a flac'],
  ["a camera's unused first input", 'mxf', () => silenceThenTone, '-map 0 -map 1 -map 2'],
  [
    'only hiss on its first track',
    'mov',
    () => [...made('anoisesrc=a=0.0003'), ...tone(48_000)],
    '-map 0 -map 1 -map 2 -c:a pcm_s24le',
  ],
  ['a microphone on the third of three inputs', 'mkv', () => onInput(2, 3), '-c:a pcm_s24le'],
  ['ten inputs', 'mkv', () => onInput(0, 10), '-c:a pcm_s24le'],
])('a video whose sound has %s exports whole and audible', async (_name, extension, inputs, options) => {
  const args = [...made('testsrc2=s=96x96:r=25'), ...inputs(), ...options.split(' ').filter(Boolean)];
  const { version } = await createProject(editor, { file: await makeMedia(extension, args) });
  const { bytes } = await exportVersion(editor, version);
  expect(await countFrames(bytes)).toBe(10);
  expect(loudness(await soundOf(bytes), 50, 350)).toBeGreaterThan(0.05);
});

test('a video whose sound cannot be decoded is refused at once, and not at its export', async () => {
  const file = await makeMedia('mp4', [
    ...made('testsrc2=s=96x96:r=25'),
    ...tone(48_000),
    '-bsf:a',
    'noise=amount=1',
  ]);
  expect(await upload(editor, file)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('damaged'),
  });
});
