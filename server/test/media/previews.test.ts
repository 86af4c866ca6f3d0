import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { beforeAll, expect, test } from 'vitest';
import { frameNumbers, numberedVideo, range } from '../render/footage';
import { createProject, makeMedia, upload } from '../support/projects';
import { loudness, soundOf } from '../support/sound';
import { until } from '../support/until';
import { useServer } from '../support/useServer';

const server = useServer();
let editor;
let project;

beforeAll(async () => {
  editor = await server.signIn();
  ({ project } = await createProject(editor));
});

/** The asset when it became ready, and once everything behind it is made. */
async function add(path, kind = 'video') {
  const first = await upload(editor, path, { kind, projectId: project.id });
  expect(first).toMatchObject({ status: 'ready', error: null });
  const asset = await until(async () => {
    const now = await editor.get(`/media/${first.id}`);
    return now.proxyStatus !== 'pending' && now.hasWaveform === now.hasAudio && now;
  }, 'the proxy');
  expect(asset.proxyStatus).toBe('ready');
  return { first, asset };
}

const probe = async (url) =>
  JSON.parse(
    (await execa('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', url])).stdout,
  );

/** The grey level of each cell of a grid over a picture. */
async function greys(url, grid) {
  const args = [
    '-v',
    'error',
    '-i',
    url,
    '-an',
    '-vf',
    `scale=${grid}:flags=area,format=gray`,
    '-f',
    'rawvideo',
    '-',
  ];
  return [...(await execa('ffmpeg', args, { encoding: 'buffer', stripFinalNewline: false })).stdout];
}

const beepAt = (seconds, total, rate = 44_100) =>
  `aevalsrc='0.5*sin(2*PI*1000*t)*between(t,${seconds},${seconds + 0.5})':s=${rate}:d=${total}`;
const onsetMs = (sound) => sound.findIndex((value) => Math.abs(value) > 0.1) / 48;

test.each(['mp4', 'mkv', 'ts'])(
  'the sound, filmstrip and waveform of a %s keep to source time',
  async (extension) => {
    const socket = await server.socket({ token: editor.token });
    // Each frame is 2 of 255 brighter than the one before.
    const picture = "color=s=96x64:r=30000/1001:d=3,geq=lum='round(16+N*2*219/255)':cb=128:cr=128";
    const { first, asset } = await add(
      await makeMedia(extension, [
        '-f',
        'lavfi',
        '-i',
        picture,
        '-f',
        'lavfi',
        '-i',
        beepAt(1, 3),
        '-c:v',
        'libx264',
        '-crf',
        '1',
        '-c:a',
        'aac',
      ]),
    );
    if (extension === 'mp4') expect(first.playUrl).toEqual(expect.any(String));
    expect((await socket.next('media.updated')).projectId).toBe(project.id);
    socket.close();

    expect(Math.abs(onsetMs(await soundOf(asset.playUrl)) - 1000)).toBeLessThan(3);

    const { url, count, columns, rows, tileWidth, tileHeight, intervalMs } = asset.filmstrip;
    expect((await probe(url)).streams[0]).toMatchObject({
      width: columns * tileWidth,
      height: rows * tileHeight,
    });
    const tiles = (await greys(url, `${columns}:${rows}`)).slice(0, 6);
    tiles.forEach((grey, n) => expect(Math.abs(grey - 0.06 * n * intervalMs)).toBeLessThan(4));
    expect(count).toBe(Math.ceil(asset.durationMs / intervalMs));

    const { peaks, msPerPeak } = await editor.get(`/media/${asset.id}/waveform`);
    const [before, during, after] = [900, 1200, 1600].map((ms) => peaks[ms / msPerPeak]);
    expect([before, Math.round(during / 16), after]).toEqual([0, 8, 0]);
  },
);

test.each([23.976, 29.97, 60])('the proxy has every frame in its place at %s fps', async (fps) => {
  const { asset } = await add(await numberedVideo(fps, 2));
  expect(await frameNumbers(asset.playUrl)).toEqual(range(0, Math.round(2 * fps)));
});

test.each(['mp3', 'm4a', 'wav', 'flac', 'ogg', 'opus'])(
  'music in %s plays as AAC, on time and as loud',
  async (extension) => {
    const { asset } = await add(
      await makeMedia(extension, ['-f', 'lavfi', '-i', beepAt(1, 2, 48_000)]),
      'audio',
    );
    expect((await probe(asset.playUrl)).streams.map(({ codec_name }) => codec_name)).toEqual(['aac']);
    const sound = await soundOf(asset.playUrl);
    expect(Math.abs(onsetMs(sound) - 1000)).toBeLessThan(3);
    expect(loudness(sound, 1100, 1400)).toBeCloseTo(0.5 / Math.SQRT2, 1);
  },
);

test.for([
  ['channels change', '6', 48_000],
  ['sample rate changes', '2', 32_000],
] as const)('sound stays on time when its %s within the file', async ([, channels, rate]) => {
  const part = (source, count) => makeMedia('ac3', ['-f', 'lavfi', '-i', source, '-ac', count]);
  // 1.024 s is a whole number of AC-3 frames.
  const parts = [await part('anullsrc=r=48000:d=1.024', '2'), await part(beepAt(0.5, 1, rate), channels)];
  const { asset } = await add(
    await makeMedia('ts', ['-i', `concat:${parts.join('|')}`, '-c', 'copy']),
    'audio',
  );
  expect(Math.abs(onsetMs(await soundOf(asset.playUrl)) - 1524)).toBeLessThan(10);
});

test.for([
  [48_000, 16_000],
  [16_000, 48_000],
])('raw AAC that goes from %i to %i Hz keeps its length and timing', async ([first, second]) => {
  // Whole numbers of AAC frames, and the encoder puts one more before each part.
  const parts = await Promise.all(
    [`anullsrc=r=${first}:cl=mono,atrim=0:1.024`, beepAt(1, 2.048, second)].map((source) =>
      makeMedia('aac', ['-f', 'lavfi', '-i', source]),
    ),
  );
  const path = join(server.dataDir, 'joined.aac');
  writeFileSync(path, Buffer.concat(parts.map((part) => readFileSync(part))));
  const { asset } = await add(path, 'audio');
  const beepStartsMs = 1024 + 1024_000 / first + 1024_000 / second + 1000;
  expect(Math.abs(asset.durationMs - (beepStartsMs + 1048))).toBeLessThan(30);
  expect(Math.abs(onsetMs(await soundOf(asset.playUrl)) - beepStartsMs)).toBeLessThan(10);
});

test.for([48_000, 32_000])('Ogg tracks in a chain are refused, not cut short (then %i Hz)', async (rate) => {
  const links = await Promise.all(
    [beepAt(0, 1, 48_000), beepAt(0.5, 1.5, rate)].map((source) =>
      makeMedia('ogg', ['-f', 'lavfi', '-i', source]),
    ),
  );
  const path = join(server.dataDir, 'chain.ogg');
  writeFileSync(path, Buffer.concat(links.map((link) => readFileSync(link))));
  expect(await upload(editor, path, { kind: 'audio', projectId: project.id })).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('joined end to end'),
  });
});

test('a very short clip without sound still gets a proxy and a filmstrip', async () => {
  const { asset } = await add(
    await makeMedia('webm', ['-f', 'lavfi', '-i', 'testsrc=s=161x121:r=25:d=0.08']),
  );
  expect(asset).toMatchObject({ hasAudio: false, filmstrip: { count: 1 }, originalUrl: null });
  expect((await editor.call('GET', `/media/${asset.id}/waveform`)).status).toBe(404);
});

test('files are served in ranges without a header, and an address opens nothing else', async () => {
  const [{ id }] = (await editor.get(`/projects/${project.id}/media`)).items;
  const { playUrl } = await editor.get(`/media/${id}`);
  const answer = await server.anonymous.call('GET', playUrl, undefined, { range: 'bytes=0-1' });
  expect([answer.status, answer.body.length, answer.headers.get('content-type')]).toEqual([
    206,
    2,
    'video/mp4',
  ]);
  for (const name of ['sound.pcm', 'constructor', '..%2F..%2Fsecret'])
    expect((await server.anonymous.call('GET', playUrl.replace(/[^/]+$/, name))).status).toBe(404);
});

const samples = process.env.SAMPLE_MEDIA
  ? readdirSync(process.env.SAMPLE_MEDIA).filter((name) => !/\.(tsv|md|txt)$/.test(name))
  : [];

test.for(samples)('%s gets a proxy that plays everywhere', async (name) => {
  const isMusic = /\.(mp3|m4a|wav|flac|ogg)$/.test(name);
  const { asset } = await add(join(process.env.SAMPLE_MEDIA, name), isMusic ? 'audio' : 'video');
  const { streams, format } = await probe(asset.playUrl);
  expect(streams.map(({ codec_name }) => codec_name)).toEqual(
    [!isMusic && 'h264', asset.hasAudio && 'aac'].filter(Boolean),
  );
  expect(Math.abs(format.duration * 1000 - asset.durationMs)).toBeLessThan(130);
  expect(JSON.stringify(format.tags)).not.toContain('location');
  if (isMusic) return;
  expect(streams[0]).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
  expect(streams[0].width / streams[0].height).toBeCloseTo(asset.width / asset.height, 1);
  expect(asset.filmstrip.count).toBeGreaterThan(0);
});
