import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { frameAt, frameRates, msOfFrame, secondsOfFrame } from '@core/timeline/frames';
import { beforeAll, expect, test } from 'vitest';
import { createProject, exportVersion, makeMedia, saveVersion } from '../support/projects';
import { until } from '../support/until';
import { useServer } from '../support/useServer';
import {
  beepEvery,
  beepTimes,
  fetchBytes,
  frameNumbers,
  inspect,
  numberedPicture,
  numberedVideo,
  range,
  samplesOf,
  saved,
  streamedTrack,
} from './footage';

const server = useServer();
let editor;
beforeAll(async () => void (editor = await server.signIn()));

/** `cuts` are ranges of source frames. */
async function edit(fps, seconds, cuts) {
  const { asset, version } = await createProject(editor, { file: await numberedVideo(fps, seconds) });
  expect(version.timeline.canvas.fps).toBe(fps);
  const clips = cuts.map(([from, to]) => ({
    assetId: asset.id,
    inMs: msOfFrame(from, fps),
    outMs: msOfFrame(to, fps),
  }));
  const edited = await saveVersion(editor, version, { clips, canvas: { aspect: 'source' } });
  return { edited, expected: cuts.flatMap(([from, to]) => range(from, to)) };
}

function expectBeepsOnTheirFrames(samples, expected, fps) {
  const due = expected.flatMap((number, frame) =>
    number % beepEvery === 0 ? [secondsOfFrame(frame, fps)] : [],
  );
  const heard = beepTimes(samples);
  expect(heard).toHaveLength(due.length);
  expect(Math.max(...heard.map((time, index) => Math.abs(time - due[index])))).toBeLessThan(0.003);
}

test.each(frameRates)('cuts at %s fps are exact in the export, the stream and stills', async (fps) => {
  const at = (seconds) => frameAt(seconds * 1000, fps);
  // Across a segment's edge and a keyframe, backwards, a single frame, and up to the very last frame.
  const cuts = [
    [at(2.7), at(3.3)],
    [1, 4],
    [at(1.3) + 1, at(1.7)],
    [17, 18],
    [at(4.8), Math.floor(fps * 5)],
  ];
  const { edited, expected } = await edit(fps, 5, cuts);

  const exported = saved((await exportVersion(editor, edited)).bytes);
  expect(await frameNumbers(exported)).toEqual(expected);
  const { packets, streams } = await inspect(exported, '-select_streams', 'v', '-show_packets');
  const times = packets.map(({ pts_time }) => Number(pts_time)).sort((a, b) => a - b);
  times.forEach((time, frame) => expect(time).toBeCloseTo(secondsOfFrame(frame, fps), 5));
  expect(streams[0].avg_frame_rate).toBe(streams[0].r_frame_rate);

  for (const rendition of ['540p', '1080p']) {
    const { path, seconds } = await streamedTrack(edited.streamUrl, rendition);
    expect(await frameNumbers(path)).toEqual(expected);
    expect(seconds.reduce((sum, each) => sum + each)).toBeCloseTo(secondsOfFrame(expected.length, fps), 4);
  }
  for (const frame of [5, expected.length - 1]) {
    const still = await fetchBytes(new URL(`frame.jpg?timeMs=${msOfFrame(frame, fps)}`, edited.streamUrl));
    expect(await frameNumbers(saved(still, 'jpg'))).toEqual([expected[frame]]);
  }
});

test('the small stream has the same frames when it is made from the proxy', async () => {
  const file = await makeMedia('mp4', [
    ...numberedPicture('30000/1001', 2.5, '1248x702'),
    '-preset',
    'ultrafast',
  ]);
  const { asset, version } = await createProject(editor, { file });
  await until(async () => (await editor.get(`/media/${asset.id}`)).proxyStatus === 'ready');
  // Nothing else can now give the pictures.
  rmSync(join(server.dataDir, 'media', asset.storageKey));

  const cuts = [
    [59, 63],
    [29, 32],
    [1, 3],
    [72, 75],
  ];
  const clips = cuts.map(([from, to]) => ({
    assetId: asset.id,
    inMs: msOfFrame(from, 29.97),
    outMs: msOfFrame(to, 29.97),
  }));
  const { streamUrl } = await editor.post(`/projects/${version.projectId}/previews`, { timeline: { clips } });
  expect(await frameNumbers((await streamedTrack(streamUrl, '540p')).path)).toEqual(
    cuts.flatMap(([from, to]) => range(from, to)),
  );
});

test('sound stays on its frame through 100 cuts', async () => {
  const fps = 29.97;
  // Each clip holds one beep, with a different number of frames before and after it.
  const cuts = range(0, 101).map((cut) => {
    const beep = (1 + ((cut * 7) % 13)) * beepEvery;
    return [beep - 1 - (cut % 2), beep + 2 + (cut % 3)];
  });
  const { edited, expected } = await edit(fps, 5, cuts);

  const exported = saved((await exportVersion(editor, edited)).bytes);
  expect(await frameNumbers(exported)).toEqual(expected);
  expectBeepsOnTheirFrames(await samplesOf(exported), expected, fps);
  const [picture, sound] = (await inspect(exported)).streams;
  expect(Number(sound.duration)).toBeCloseTo(Number(picture.duration), 3);

  expectBeepsOnTheirFrames(
    await samplesOf((await streamedTrack(edited.streamUrl, 'sound')).path),
    expected,
    fps,
  );
}, 400_000);
