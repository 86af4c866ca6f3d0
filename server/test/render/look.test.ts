import { readFileSync } from 'node:fs';
import { textOpacity } from '@core/text/textTiming';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  aText,
  createProject,
  exportVersion,
  makeMedia,
  makeVideo,
  saveVersion,
  upload,
} from '../support/projects';
import { useServer } from '../support/useServer';
import {
  colorDistance,
  colorsAt,
  fetchBytes,
  inspect,
  range,
  samplesOf,
  saved,
  streamedTrack,
} from './footage';

const server = useServer();
let editor;
beforeAll(async () => void (editor = await server.signIn()));

const [red, green, blue, tan] = [
  [200, 40, 40],
  [40, 180, 60],
  [40, 60, 200],
  [230, 190, 150],
];
const quarters = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];
const black = [0, 0, 0];
const frames = 2;

/** Two frames of four colored quarters, stored as `filter` and `options` say. */
function chart(extension, filter, options = '', colors = [red, green, blue, tan]) {
  const channel = (index) =>
    `'if(Y,if(X,${colors[3][index]},${colors[2][index]}),if(X,${colors[1][index]},${colors[0][index]}))'`;
  const source = `color=s=2x2:r=25:d=0.08,format=gbrp,geq=r=${channel(0)}:g=${channel(1)}:b=${channel(2)},scale=160:90:flags=neighbor`;
  return makeMedia(extension, [
    '-f',
    'lavfi',
    '-i',
    `${source},setsar=1,${filter}`,
    ...options.split(' ').filter(Boolean),
  ]);
}
const yuv = (matrix, range = 'tv', format = 'yuv420p') =>
  `scale=out_color_matrix=${matrix}:out_range=${range}:flags=accurate_rnd,format=${format}`;
const plainChart = () => chart('mp4', yuv('bt709'), '-colorspace bt709');

/** A copy whose track says how to turn it: `matrix` is [a, b, c, d] of an MP4 track header. */
function turned(path, [a, b, c, d]) {
  const bytes = readFileSync(path);
  [a, b, 0, c, d].forEach((value, index) =>
    bytes.writeInt32BE(value * 0x10000, bytes.indexOf('tkhd') + 44 + index * 4),
  );
  return saved(bytes);
}

async function exportOf(files, changes = {}) {
  const { asset, project, version } = await createProject(editor, { file: files[0] });
  const assets = [asset];
  for (const file of files.slice(1)) assets.push(await upload(editor, file, { projectId: project.id }));
  const clips = assets.map(({ id, durationMs }) => ({ assetId: id, inMs: 0, outMs: durationMs }));
  const edited = await saveVersion(editor, version, { clips, ...changes });
  return { edited, path: saved((await exportVersion(editor, edited)).bytes) };
}

/** For each clip of `frames` frames, the colors of the four quarters. */
async function quartersOf(path) {
  const all = [];
  for (const [x, y] of quarters) all.push(await colorsAt(path, x, y));
  return range(0, all[0].length / frames).map((clip) => all.map((colors) => colors[clip * frames]));
}

const expectColors = (seen, expected, tolerance, label = '') =>
  expect(
    colorDistance(seen.flat(), expected.flat()),
    `${label}: saw ${seen.join(' | ')}`,
  ).toBeLessThanOrEqual(tolerance);

test('mixed sources all come out as the same tagged BT.709, with nothing of their metadata', async () => {
  const sources = {
    'BT.709 with a location': await chart(
      'mp4',
      yuv('bt709'),
      '-colorspace bt709 -metadata location=+35.6586+139.7454/ -metadata title=Secret',
    ),
    'BT.601': await chart('mp4', yuv('bt601'), '-colorspace smpte170m'),
    'untagged and small': await chart('mp4', yuv('bt601')),
    'untagged and HD, at the size of the export': await chart(
      'mp4',
      `scale=1280:720:flags=neighbor,${yuv('bt709')}`,
      '-colorspace unknown',
    ),
    'full-range BT.601': await chart('mp4', yuv('bt601', 'pc', 'yuvj420p'), '-colorspace bt470bg'),
    'full-range VP9, at the size of the export': await chart(
      'webm',
      `scale=1280:720:flags=neighbor,${yuv('bt709', 'pc')}`,
      '-colorspace bt709 -color_range pc -deadline realtime',
    ),
    '10-bit 4:2:2': await chart(
      'mov',
      `${yuv('bt709', 'tv', 'yuv422p10le')},setparams=colorspace=bt709`,
      // A MOV gets its color box only when all three tags are given, as cameras give them.
      '-c:v prores_ks -colorspace bt709 -color_primaries bt709 -color_trc bt709',
    ),
    RGB: await chart('mov', 'format=rgb24', '-c:v png'),
    'odd sides': await chart(
      'mkv',
      `scale=161:91:flags=neighbor,${yuv('bt709', 'tv', 'yuv444p')}`,
      '-colorspace bt709',
    ),
    'non-square pixels': await chart(
      'mp4',
      `scale=80:90:flags=neighbor,${yuv('bt709')},setsar=2`,
      '-colorspace bt709',
    ),
  };
  const { path, edited } = await exportOf(Object.values(sources));

  const seen = await quartersOf(path);
  Object.keys(sources).forEach((name, clip) => expectColors(seen[clip], [red, green, blue, tan], 6, name));
  const edges = await colorsAt(path, 0.005, 0.01);
  expect(Math.max(...edges.map((color) => colorDistance(color, red)))).toBeLessThan(12);

  const { streams, format } = await inspect(path);
  expect(streams).toMatchObject([
    {
      ...{ codec_name: 'h264', pix_fmt: 'yuv420p', width: 1280, height: 720, sample_aspect_ratio: '1:1' },
      ...{ color_range: 'tv', color_space: 'bt709', color_primaries: 'bt709', color_transfer: 'bt709' },
    },
    { codec_name: 'aac', channels: 2, sample_rate: '48000' },
  ]);
  expect(streams[0].side_data_list).toBeUndefined();
  expect(Object.keys(format.tags).sort()).toEqual(['compatible_brands', 'major_brand', 'minor_version']);
  const bytes = readFileSync(path);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));

  const still = saved(await fetchBytes(new URL('frame.jpg', edited.streamUrl)), 'jpg');
  expectColors(
    [(await colorsAt(still, 0.25, 0.25))[0], (await colorsAt(still, 0.75, 0.25))[0]],
    [red, green],
    6,
    'still',
  );
});

test('turned and mirrored pictures stand upright', async () => {
  const plain = await plainChart();
  const cases = [
    [
      [0, 1, -1, 0],
      [blue, red, tan, green],
    ],
    [
      [0, -1, 1, 0],
      [green, tan, red, blue],
    ],
    [
      [-1, 0, 0, -1],
      [tan, blue, green, red],
    ],
    [
      [-1, 0, 0, 1],
      [green, red, tan, blue],
    ],
    [
      [1, 0, 0, -1],
      [blue, tan, red, green],
    ],
    [
      [0, 1, 1, 0],
      [red, blue, green, tan],
    ],
  ];
  const { path } = await exportOf(
    cases.map(([matrix]) => turned(plain, matrix)),
    { canvas: { fit: 'fill' } },
  );
  expect((await inspect(path)).streams[0]).toMatchObject({ width: 720, height: 1280 });
  const seen = await quartersOf(path);
  cases.forEach(([matrix, colors], clip) => expectColors(seen[clip], colors, 6, String(matrix)));
});

test('HLG and PQ are tone-mapped, and transparency is black', async () => {
  const hdr = (transfer, levels) =>
    chart(
      'mkv',
      `${yuv('bt2020', 'tv', 'yuv420p10le')},setparams=color_primaries=bt2020:color_trc=${transfer}`,
      `-c:v ffv1 -colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer}`,
      levels.map((level) => Array(3).fill(Math.round(level * 255))),
    );
  const { path } = await exportOf([
    await hdr('arib-std-b67', [0, 0.38, 0.75, 1]),
    await hdr('smpte2084', [0, 0.38, 0.58, 1]),
    await chart('mov', "format=rgba,geq=r='r(X,Y)':g='g(X,Y)':b='b(X,Y)':a='255*lt(X,80)'", '-c:v png'),
  ]);
  const [hlg, pq, transparent] = await quartersOf(path);
  const greys = [0, 108, 227, 255].map((level) => Array(3).fill(level));
  expectColors(hlg, greys, 6, 'HLG');
  expectColors(pq, greys, 6, 'PQ');
  expectColors(transparent, [red, black, blue, black], 6, 'transparent');
});

describe('color', () => {
  /** The Filter Effects specification's formulas, clipped after each step as a browser does. */
  function css(rgb, { brightness = 0, contrast = 0, saturation = 0 }) {
    const clip = (value) => Math.min(1, Math.max(0, value));
    const toned = rgb.map((value) =>
      clip((clip((value / 255) * (1 + brightness)) - 0.5) * (1 + contrast) + 0.5),
    );
    const luma = 0.213 * toned[0] + 0.715 * toned[1] + 0.072 * toned[2];
    return toned.map((value) => Math.round(255 * clip(luma + (value - luma) * (1 + saturation))));
  }

  test("means the CSS filters, and a clip's own adds to the whole video's", async () => {
    const totals = [
      { brightness: 0.1, contrast: 0.1, saturation: 0.2 },
      { brightness: -0.5 },
      { contrast: -0.6, saturation: 0.8 },
      { saturation: -1 },
      { brightness: 0.9 },
      { brightness: 0.6, saturation: -1 },
      { brightness: 0.5, contrast: -0.5 },
      { contrast: 0.9, saturation: 1.1 },
    ];
    const whole = { brightness: 0.1, contrast: -0.1, saturation: 0 };
    const { asset, version } = await createProject(editor, { file: await plainChart() });
    const own = (total) =>
      Object.fromEntries(
        Object.entries(whole).map(([field, value]) => [field, Math.min(1, (total[field] ?? 0) - value)]),
      );
    const clips = totals.map((total) => ({ assetId: asset.id, inMs: 0, outMs: 80, color: own(total) }));
    const edited = await saveVersion(editor, version, { clips, color: whole });
    const seen = await quartersOf(saved((await exportVersion(editor, edited)).bytes));
    totals.forEach((total, clip) => {
      const sum = { ...total, saturation: Math.min(1, total.saturation ?? 0) };
      expectColors(
        seen[clip],
        [red, green, blue, tan].map((rgb) => css(rgb, sum)),
        10,
        JSON.stringify(total),
      );
    });
  });

  test('leaves the bars of a fitted picture black', async () => {
    const { path } = await exportOf([await plainChart()], {
      canvas: { aspect: '1:1' },
      color: { contrast: -1 },
    });
    expectColors(
      [(await colorsAt(path, 0.5, 0.2))[0], (await colorsAt(path, 0.3, 0.24))[0]],
      [black, [128, 128, 128]],
      3,
    );
  });
});

test('a title keeps its color and its frames, and fades across segments', async () => {
  const plate = {
    content: "it's 100%: [a,b]\\",
    backing: 'plate',
    sizePt: 120,
    color: '#C82828',
    backingColor: '#C82828',
  };
  const fading = aText({ ...plate, id: 'fading', y: 0.25, startMs: 1500, endMs: 4400, fadeMs: 1000 });
  const plain = aText({ ...plate, id: 'plain', y: 0.75, startMs: 1000, endMs: 2080 });
  const file = await makeVideo({ seconds: 5, size: '160x90', fps: 25, color: 'black' });
  const { version } = await createProject(editor, { file });
  const edited = await saveVersion(editor, version, { texts: [fading, plain], color: { saturation: -1 } });

  const still = saved(await fetchBytes(new URL('frame.jpg?timeMs=4000', edited.streamUrl)), 'jpg');
  expectColors(await colorsAt(still, 0.5, 0.25), [red.map((value) => value * 0.4)], 6, 'still');
  const { path } = await streamedTrack(edited.streamUrl, '540p');
  for (const text of [fading, plain]) {
    const expected = range(0, 125).map((frame) => red.map((value) => value * textOpacity(text, frame, 25)));
    expectColors(await colorsAt(path, 0.5, text.y), expected, 7, text.id);
  }
});

test('a clip without sound, or with too little, leaves the sound of the next in its place', async () => {
  const tone = (seconds) => ['-f', 'lavfi', '-i', `sine=r=48000:d=${seconds}`];
  const short = await makeMedia('mp4', ['-f', 'lavfi', '-i', 'color=s=160x90:r=25:d=0.4', ...tone(0.2)]);
  const { path } = await exportOf([short, await makeVideo({ seconds: 0.4, fps: 25, sound: false }), short]);
  const samples = await samplesOf(path);
  const isLoud = (seconds) =>
    samples.subarray(seconds * 48_000, seconds * 48_000 + 480).some((sample) => sample > 1000);
  expect([0.1, 0.3, 0.6, 0.78, 0.81, 1.1].map(isLoud)).toEqual([true, false, false, false, true, false]);
});
