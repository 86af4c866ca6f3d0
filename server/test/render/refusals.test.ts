import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { runFfmpeg } from '../../src/media/ffmpeg';
import { probeMedia } from '../../src/media/probe';
import { makeMedia, makeVideo } from '../support/projects';
import { beeps, numberedPicture, saved } from './footage';

const refusal = (path, kind = 'video') =>
  probeMedia(path, kind).then(
    () => 'accepted',
    (error) => error.code ?? error,
  );
const clip = (extension, ...options) =>
  makeMedia(extension, [...numberedPicture(25, 4), ...beeps(25, 4), ...options]);
const firstPart = (path, share) => {
  const bytes = readFileSync(path);
  return saved(bytes.subarray(0, bytes.length * share), 'bin');
};

describe('a refusal names its cause for', () => {
  test('what is no media', async () => {
    expect(await refusal(saved('Minutes of the meeting\n'.repeat(200), 'bin'))).toBe('probe:unsupported');
    expect(await refusal(saved(Buffer.alloc(5000), 'bin'))).toBe('probe:unsupported');
  });

  test.each(['png', 'jpg', 'gif'])('a still picture in %s', async (extension) => {
    const path = await makeMedia(extension, [...numberedPicture(25, 1), '-frames:v', '1']);
    expect(await refusal(saved(readFileSync(path), 'bin'))).toBe('probe:stillImage');
  });

  test('playlists that point at a real video', async () => {
    const target = await makeVideo();
    const hls = `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXT-X-MEDIA-SEQUENCE:0\n#EXTINF:2,\n${target}\n#EXT-X-ENDLIST\n`;
    for (const text of [hls, `ffconcat version 1.0\nfile ${target}\n`])
      for (const extension of ['bin', 'm3u8'])
        expect(await refusal(saved(text, extension))).toBe('probe:playlist');
  });

  test('a copy that stopped halfway', async () => {
    expect(await refusal(firstPart(await clip('mp4'), 0.5))).toBe('probe:incomplete');
    expect(await refusal(firstPart(await clip('mp4', '-movflags', 'faststart'), 0.6))).toBe(
      'probe:incomplete',
    );
    expect(await refusal(firstPart(await clip('mkv'), 0.6))).toBe('probe:incomplete');
  });

  test('a video whose pictures are all noise', async () => {
    const bytes = readFileSync(await clip('mp4', '-an', '-movflags', 'faststart'));
    expect(await refusal(saved(bytes.fill(0x5a, bytes.indexOf('mdat') + 4)))).toBe('probe:damaged');
  });

  test('a download that has its full size, but only its first half', async () => {
    const bytes = readFileSync(await clip('mp4', '-g', '25', '-movflags', 'faststart'));
    expect(await refusal(saved(bytes.fill(0, bytes.length >> 1)))).toBe('probe:damaged');
  });

  test('recordings joined with a clock that starts again', async () => {
    const bytes = readFileSync(await clip('ts'));
    expect(await refusal(saved(Buffer.concat([bytes, bytes]), 'ts'))).toBe('probe:joined');
  });

  test('an unknown codec', async () => {
    const bytes = readFileSync(await clip('mov', '-c:v', 'prores_ks'));
    bytes.write('zzzz', bytes.lastIndexOf('apc'));
    await expect(probeMedia(saved(bytes), 'video')).rejects.toMatchObject({
      code: 'probe:codec',
      values: { codec: 'zzzz' },
    });
  });

  test('music with cover art sent as video, and a silent video sent as music', async () => {
    const cover = [
      '-map',
      '1',
      '-map',
      '0',
      '-frames:v',
      '1',
      '-c:v',
      'mjpeg',
      '-disposition:v',
      'attached_pic',
    ];
    const song = await makeMedia('mp3', [
      ...numberedPicture(25, 0.04),
      ...beeps(25, 2),
      ...cover.toSpliced(4, 2),
    ]);
    expect(await refusal(song)).toBe('probe:noPicture');
    expect(await probeMedia(song, 'audio')).toMatchObject({ hasAudio: true, width: 0 });
    expect(await refusal(await makeVideo({ sound: false }), 'audio')).toBe('probe:noSound');
  });

  test('a video past a limit', async () => {
    const slides = (seconds, extension, ...more) =>
      makeMedia(extension, ['-f', 'lavfi', '-i', `color=s=16x16:r=1/2:d=${seconds}`, ...more]);
    expect(await refusal(await slides(1800, 'mp4'))).toBe('accepted');
    expect(await refusal(await slides(1802, 'mp4'))).toBe('probe:tooLong');
    expect(await refusal(await slides(1802, 'webm', '-c:v', 'libvpx', '-live', '1'))).toBe('probe:tooLong');
    const wide = await makeMedia('mp4', ['-f', 'lavfi', '-i', 'color=s=8208x16:d=0.2']);
    expect(await refusal(wide)).toBe('probe:tooLarge');
  });
});

test('a recording that was cut off but plays, as a crashed browser leaves it, is kept', async () => {
  const whole = await clip(
    'webm',
    '-c:v',
    'libvpx',
    '-deadline',
    'realtime',
    '-c:a',
    'libopus',
    '-live',
    '1',
  );
  const { durationMs } = await probeMedia(firstPart(whole, 0.6), 'video');
  expect(durationMs).toBeGreaterThan(1000);
  expect(durationMs).toBeLessThan(4000);
});

describe('ffmpeg', () => {
  const endless = ['-re', '-f', 'lavfi', '-i', 'anullsrc', '-f', 'null', '-'];

  test('is stopped at its time limit', () =>
    expect(runFfmpeg(endless, { timeLimitMs: 200 })).rejects.toMatchObject({ reason: 'timed_out' }));

  test('is stopped by its signal', () =>
    expect(runFfmpeg(endless, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
      name: 'TimeoutError',
    }));

  test('does not take a failed input for a short one', async () => {
    async function* broken() {
      yield Buffer.alloc(4096);
      throw new Error('the store went away');
    }
    const run = runFfmpeg(['-f', 's16le', '-i', 'pipe:0', '-f', 'null', '-'], {
      input: Readable.from(broken()),
    });
    await expect(run).rejects.toThrow('the store went away');
  });
});
