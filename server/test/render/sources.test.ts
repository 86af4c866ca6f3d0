import { readFileSync } from 'node:fs';
import { frameAt } from '@core/timeline/frames';
import { describe, expect, test } from 'vitest';
import { guardedInput, runFfmpeg } from '../../src/media/ffmpeg';
import { pictureOutput, readPicture, soundFromZero } from '../../src/media/picture';
import { probeMedia } from '../../src/media/probe';
import { makeMedia } from '../support/projects';
import { barsFilter, beeps, beepTimes, ffmpeg, numberedPicture, numbersIn, range, saved } from './footage';

async function framesOf(path, facts, fromFrame, frameCount, fps = facts.fps) {
  const size = { width: 192, height: 108 };
  const { input, stream, filter, files } = readPicture(path, facts, {
    size,
    fit: 'fit',
    fps,
    fromFrame,
    frameCount,
  });
  const output = [...pictureOutput(fps, frameCount), '-f', 'rawvideo', '-'];
  return numbersIn(
    await runFfmpeg([...input, '-map', stream, '-vf', `${filter},${barsFilter}`, ...output], { files }),
  );
}

async function beepsOf(path, facts) {
  const output = ['-af', soundFromZero(facts), '-ar', '48000', '-ac', '1', '-f', 's16le', '-'];
  const bytes = await runFfmpeg([
    '-copyts',
    ...guardedInput(path),
    '-map',
    `0:${facts.sound.stream}`,
    ...output,
  ]);
  return beepTimes(new Int16Array(new Uint8Array(bytes).buffer));
}

const numbered = (extension, options, { rate = '25', size = '192x108', sound = true } = {}) =>
  makeMedia(extension, [
    ...numberedPicture(rate, 4, size),
    ...(sound ? beeps(rate, 4) : []),
    ...options.split(' '),
  ]);

const h264 = '-c:v libx264 -preset veryfast -g 30 -sc_threshold 0';
const hevc = '-c:v libx265 -preset ultrafast -x265-params log-level=none:keyint=30:scenecut=0:pools=1';

describe('any frame can be reached exactly, with its sound, in', () => {
  test.each([
    ['MP4 with open GOPs', 'mp4', `${h264} -x264-params open-gop=1:b-adapt=0`],
    ['MP4 with intra refresh', 'mp4', `${h264} -tune zerolatency -x264-params intra-refresh=1`],
    ['fragmented MP4', 'mp4', `${h264} -movflags frag_keyframe+delay_moov`],
    ['10-bit HEVC', 'mov', `${hevc} -pix_fmt yuv420p10le -tag:v hvc1`],
    ['ProRes 422', 'mov', '-c:v prores_ks -c:a pcm_s24le -timecode 01:00:00:00'],
    ['ProRes 4444', 'mov', '-c:v prores_ks -profile:v 4 -pix_fmt yuva444p10le -c:a pcm_s16be'],
    ['Matroska', 'mkv', `${h264} -c:a flac`],
    ['WebM without cues or a length', 'webm', '-c:v libvpx -deadline realtime -g 30 -c:a libopus -live 1'],
    ['MPEG-TS', 'ts', `${h264} -c:a aac`],
    ['MPEG-TS whose clock wraps round', 'ts', `${h264} -c:a aac -output_ts_offset 95440.5`],
    ['AVCHD', 'mts', `${h264} -c:a ac3 -mpegts_m2ts_mode 1 -f mpegts -output_ts_offset 3600`],
    ['an MPEG program stream', 'mpg', '-c:v mpeg2video -g 15 -bf 2 -q:v 2 -c:a mp2 -f vob'],
    ['AVI with MPEG-4', 'avi', '-c:v mpeg4 -g 30 -q:v 2 -c:a pcm_s16le'],
    ['AVI with Motion JPEG', 'avi', '-c:v mjpeg -q:v 2 -c:a pcm_s16le'],
    ['MXF', 'mxf', '-c:v mpeg2video -g 12 -bf 2 -q:v 2 -c:a pcm_s16le'],
    ['FLV', 'flv', `${h264} -c:a aac`],
    ['Windows Media', 'wmv', '-c:v wmv2 -g 30 -q:v 2 -c:a pcm_s16le'],
  ])('%s', async (_name, extension, options) => {
    const path = await numbered(extension, options);
    const facts = await probeMedia(path, 'video');
    expect(facts).toMatchObject({ width: 192, height: 108, fps: 25, hasAudio: true });
    expect(frameAt(facts.durationMs, 25)).toBe(100);
    for (const from of [0, 28, 30, 59, 61, 96])
      expect(await framesOf(path, facts, from, 4)).toEqual(range(from, from + 4));
    const lastBeep = (await beepsOf(path, facts)).at(-1);
    expect(Math.abs(lastBeep - 3.6)).toBeLessThan(0.01);
  });

  test.each([
    ['GIF', 'gif', '-loop 0'],
    ['AVI with B-frames', 'avi', h264],
    ['a raw screen capture in RGB', 'mov', '-c:v qtrle'],
    ['AV1', 'mkv', '-c:v libaom-av1 -cpu-used 8 -usage realtime -g 30'],
  ])('%s, which is silent', async (_name, extension, options) => {
    const path = await numbered(extension, options, { sound: false });
    const facts = await probeMedia(path, 'video');
    expect(facts).toMatchObject({ fps: 25, hasAudio: false, durationMs: 4000 });
    for (const from of [0, 29, 61, 96])
      expect(await framesOf(path, facts, from, 4)).toEqual(range(from, from + 4));
  });
});

test.each(['wav', 'flac', 'm4a', 'mp3', 'opus', 'aiff', 'caf'])(
  'music in %s starts on time',
  async (extension) => {
    const path = await makeMedia(extension, beeps(25, 4));
    const facts = await probeMedia(path, 'audio');
    expect(Math.abs(facts.durationMs - 4000)).toBeLessThan(50);
    expect((await beepsOf(path, facts)).at(-1)).toBeCloseTo(3.6, 2);
  },
);

test('DV tape is wide, interlaced and exact', async () => {
  const path = await makeMedia('dv', [...numberedPicture(25, 0.4, '720x576'), '-aspect', '16:9']);
  const facts = await probeMedia(path, 'video');
  expect(facts).toMatchObject({ width: 1024, height: 576, fps: 25, picture: { interlaced: true } });
  expect((await framesOf(path, facts, 4, 4)).map((number) => number >> 1)).toEqual([2, 2, 3, 3]);
});

describe('time', () => {
  test.each([
    ['24000/1001', 23.976],
    ['30000/1001', 29.97],
    ['30', 30],
    ['60000/1001', 59.94],
    ['60', 60],
  ])('%s survives timestamps rounded to milliseconds', async (rate, fps) => {
    const path = await numbered('mkv', h264, { rate, sound: false });
    const facts = await probeMedia(path, 'video');
    expect(facts.fps).toBe(fps);
    expect(await framesOf(path, facts, 31, 60)).toEqual(range(31, 91));
  });

  test('60 and 120 fps keep an even step on a 30 fps canvas', async () => {
    for (const rate of [60, 120]) {
      const path = await numbered('mkv', h264, { rate: String(rate), sound: false });
      const facts = await probeMedia(path, 'video');
      expect(facts.fps).toBe(60);
      expect(await framesOf(path, facts, 20, 40, 30)).toEqual(
        range(20, 60).map((frame) => (frame * rate) / 30),
      );
    }
  });

  test.each(['mp4', 'mkv'])(
    'a screen recording in %s holds a picture for as long as nothing moved',
    async (extension) => {
      const path = await numbered(
        extension,
        `-vf select=lt(n\\,10)+eq(n\\,40)+gte(n\\,85) -fps_mode passthrough ${h264} -g 5`,
      );
      const facts = await probeMedia(path, 'video');
      expect(await framesOf(path, facts, 38, 4, 25)).toEqual([9, 9, 40, 40]);
      expect(await framesOf(path, facts, 83, 4, 25)).toEqual([40, 40, 85, 86]);
    },
  );

  test('what was trimmed without re-encoding stays trimmed', async () => {
    const whole = await numbered('mp4', h264);
    const path = await makeMedia('mov', ['-ss', '1.6', '-i', whole, '-c', 'copy']);
    const facts = await probeMedia(path, 'video');
    expect(facts.durationMs).toBe(2400);
    expect(await framesOf(path, facts, 0, 3)).toEqual([40, 41, 42]);
    expect(await framesOf(path, facts, 25, 3)).toEqual([65, 66, 67]);
    expect((await beepsOf(path, facts)).at(-1)).toBeCloseTo(2, 2);
  });

  test('a picture that starts late or ends early is held, and the sound keeps its place', async () => {
    const path = await makeMedia('mkv', [
      '-itsoffset',
      '1',
      ...numberedPicture(25, 2),
      ...beeps(25, 4),
      '-c:a',
      'flac',
    ]);
    const facts = await probeMedia(path, 'video');
    expect(facts.durationMs).toBe(4000);
    expect(await framesOf(path, facts, 0, 2)).toEqual([0, 0]);
    expect(await framesOf(path, facts, 24, 4)).toEqual([0, 0, 1, 2]);
    expect(await framesOf(path, facts, 73, 4)).toEqual([48, 49, 49, 49]);
    expect(await framesOf(path, facts, 98, 3)).toEqual([49, 49, 49]);
    expect((await beepsOf(path, facts)).at(-1)).toBeCloseTo(3.6, 2);
  });

  test('a broadcast recording that begins between keyframes starts at its first whole picture', async () => {
    const bytes = readFileSync(await numbered('ts', h264, { sound: false }));
    const path = saved(bytes.subarray(188 * 12), 'ts');
    const facts = await probeMedia(path, 'video');
    expect(await framesOf(path, facts, 0, 2)).toEqual([30, 31]);
    expect(await framesOf(path, facts, 40, 2)).toEqual([70, 71]);
  });

  test('damage in the middle moves nothing after it', async () => {
    const bytes = readFileSync(await numbered('mp4', `${h264} -movflags faststart`, { sound: false }));
    const data = bytes.indexOf('mdat');
    const path = saved(
      bytes.fill(0, ...[0.45, 0.6].map((share) => Math.round(data + (bytes.length - data) * share))),
    );
    const facts = await probeMedia(path, 'video');
    for (const from of [0, 35, 45]) {
      const frames = await framesOf(path, facts, from, 100 - from);
      expect([frames.length, frames.slice(-10)]).toEqual([100 - from, range(90, 100)]);
    }
  });

  test('interlaced fields become whole frames', async () => {
    const path = await numbered(
      'ts',
      `-vf tinterlace=interleave_top,setfield=tff -flags +ildct+ilme ${h264}`,
      { rate: '50', size: '192x112', sound: false },
    );
    const facts = await probeMedia(path, 'video');
    expect(facts).toMatchObject({ fps: 25, picture: { interlaced: true } });
    expect(await framesOf(path, facts, 33, 3)).toEqual([66, 68, 70]);
  });

  test('a change of size within the file keeps time and shape', async () => {
    const part = (size, from) =>
      makeMedia('h264', [
        ...numberedPicture(25, 4, size),
        '-vf',
        `trim=start_frame=${from}:end_frame=${from + 50},setpts=PTS-STARTPTS`,
        '-bf',
        '0',
      ]);
    const joined = Buffer.concat([
      readFileSync(await part('192x108', 0)),
      readFileSync(await part('384x216', 50)),
    ]);
    const path = saved(
      await ffmpeg(['-r', '25', '-i', saved(joined, 'h264'), '-c', 'copy', '-f', 'mpegts', '-']),
      'ts',
    );
    const facts = await probeMedia(path, 'video');
    const frames = await framesOf(path, facts, 45, 10);
    // ffmpeg restarts its filters there, and loses the one picture that they held.
    expect(frames.toSpliced(4, 1)).toEqual([45, 46, 47, 48, 50, 51, 52, 53, 54]);
  });
});
