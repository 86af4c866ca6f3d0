import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exactRate } from '@core/timeline/frames';
import { execa } from 'execa';
import { afterAll } from 'vitest';
import { makeMedia } from '../support/projects';

const bits = 12;
export const beepEvery = 10;

const folder = mkdtempSync(join(tmpdir(), 'vre-test-render-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

export function saved(bytes, extension = 'mp4') {
  const path = join(folder, `${randomUUID()}.${extension}`);
  writeFileSync(path, bytes);
  return path;
}

const rateOf = (fps) => `${exactRate(fps).frames}/${exactRate(fps).seconds}`;

/** A source whose every frame shows its own number, as twelve black or white bars. */
export const numberedPicture = (rate, seconds, size = '192x108') => [
  ...['-f', 'lavfi', '-i'],
  `color=s=${bits}x2:r=${rate}:d=${seconds},format=yuv420p,` +
    `geq=lum='16+219*mod(floor(N/pow(2,X)),2)':cb=128:cr=128,scale=${size}:flags=neighbor,setsar=1`,
];

/** A beep that lasts for every tenth frame. */
export const beeps = (rate, seconds) => [
  ...['-f', 'lavfi', '-i'],
  `aevalsrc='0.5*sin(2*PI*1500*t)*eq(mod(floor(t*${rate}+1e-6),${beepEvery}),0)':s=48000:d=${seconds}`,
];

/** With B-frames and one keyframe in three seconds, so that most cuts fall between keyframes. */
export const numberedVideo = (fps, seconds) =>
  makeMedia('mp4', [
    ...[...numberedPicture(rateOf(fps), seconds), ...beeps(rateOf(fps), seconds)],
    ...['-preset', 'veryfast', '-g', String(Math.round(fps * 3)), '-sc_threshold', '0'],
  ]);

export const ffmpeg = async (args, options = {}) =>
  Buffer.from(
    (
      await execa('ffmpeg', ['-v', 'error', ...args], {
        encoding: 'buffer',
        stripFinalNewline: false,
        ...options,
      })
    ).stdout,
  );

/** Put this after a picture's filters, and give the output to `numbersIn`. */
export const barsFilter = `scale=${bits * 4}:2:flags=area,format=gray`;

export function numbersIn(bytes) {
  const frameBytes = bits * 4 * 2;
  return Array.from({ length: bytes.length / frameBytes }, (_, frame) => {
    let number = 0;
    for (let bit = 0; bit < bits; bit++)
      if (bytes[frame * frameBytes + bit * 4 + 2] > 128) number += 2 ** bit;
    return number;
  });
}

const everyFrame = ['-fps_mode', 'passthrough', '-f', 'rawvideo', '-'];

export const frameNumbers = async (path) =>
  numbersIn(await ffmpeg(['-xerror', '-i', path, '-vf', barsFilter, ...everyFrame]));

/** The mean color of a part of every frame, read as its tags say. `x` and `y` are that part's centre, from 0 to 1. */
export async function colorsAt(path, x = 0.5, y = 0.5) {
  const filter = `crop=8:8:iw*${x}-4:ih*${y}-4,scale=8:8:flags=accurate_rnd+full_chroma_int,format=gbrp,scale=1:1:flags=area,format=rgb24`;
  const bytes = await ffmpeg(['-i', path, '-vf', filter, ...everyFrame]);
  return Array.from({ length: bytes.length / 3 }, (_, frame) => [
    ...bytes.subarray(frame * 3, frame * 3 + 3),
  ]);
}

export const colorDistance = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));

export async function samplesOf(path) {
  const bytes = await ffmpeg(['-i', path, '-vn', '-ac', '1', '-f', 's16le', '-'], { maxBuffer: 2 ** 28 });
  return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
}

/** When each beep begins, in seconds. */
export function beepTimes(samples) {
  const times = [];
  let lastLoud = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < 4000) return;
    if (index - lastLoud > 480) times.push(index / 48_000);
    lastLoud = index;
  });
  return times;
}

export const inspect = async (path, ...more) =>
  JSON.parse(
    (await execa('ffprobe', ['-v', 'error', '-show_streams', '-show_format', ...more, '-of', 'json', path]))
      .stdout,
  );

export async function fetchBytes(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${response.status} for ${url}: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** One track of an HLS stream, fetched as a player does, and saved as one fragmented MP4. */
export async function streamedTrack(streamUrl, name) {
  const listUrl = new URL(`${name}/list.m3u8`, streamUrl);
  const list = String(await fetchBytes(listUrl));
  const parts = [];
  for (const part of [/URI="(.*)"/.exec(list)[1], ...list.match(/^\d+\.m4s$/gm)])
    parts.push(await fetchBytes(new URL(part, listUrl)));
  const seconds = [...list.matchAll(/#EXTINF:([\d.]+)/g)].map(([, length]) => Number(length));
  return { path: saved(Buffer.concat(parts)), seconds };
}

export const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);
