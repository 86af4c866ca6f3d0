import { availableParallelism } from 'node:os';
import type { Rendition } from '@core/render/renditions';
import type { Size } from '@core/timeline/canvas';
import type { FrameRate } from '@core/timeline/frames';

/** H.264 levels, with the most macroblocks that each allows in a frame and in a second. */
const levels = [
  [31, 3600, 108_000],
  [40, 8192, 245_760],
  [42, 8704, 522_240],
  [50, 22_080, 589_824],
  [51, 36_864, 983_040],
] as const;

function levelOf({ width, height }: Size, fps: FrameRate): number {
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  return levels.find(([, inFrame, inSecond]) => blocks <= inFrame && blocks * fps <= inSecond)?.[0] ?? 52;
}

/** As a playlist's CODECS names it: High profile, at the level that the encoder is given. */
export const codecName = (size: Size, fps: FrameRate): string =>
  `avc1.6400${levelOf(size, fps).toString(16)}`;

export const smallBitsPerSecond = 2_500_000;

/** x264 makes a keyframe sharper than its neighbours, and the very first more so, which would pulse at every join. */
const evenKeyframes = 'ipratio=0.85:zones=0,0,b=0.7';

/** What decides the look of a rendition, and so is part of every segment's key. */
export function qualitySettings(rendition: Rendition): { preset: string; params: string } {
  const kilobits = smallBitsPerSecond / 1000;
  return rendition === '540p'
    ? {
        preset: 'superfast',
        params: `crf=25:bframes=0:weightp=0:vbv-maxrate=${kilobits}:vbv-bufsize=${kilobits}`,
      }
    : // A quarter less work than plain `veryfast` at CRF 20, for an SSIM about 0.001 lower at about the same size.
      { preset: 'veryfast', params: `crf=20.3:me=dia:weightp=0:partitions=i8x8:b-adapt=0:${evenKeyframes}` };
}

const threads = Math.min(8, Math.ceil(availableParallelism() * 1.5));

/** `keyframes` are the frames, after the first, at which a segment begins. There are no others. */
export function h264Output(rendition: Rendition, size: Size, fps: FrameRate, keyframes: number[]): string[] {
  const { preset, params } = qualitySettings(rendition);
  // `stitchable` keeps the headers free of anything that depends on the content, so that all segments share them.
  const shared = `stitchable=1:keyint=infinite:scenecut=0:chromaloc=0:level=${levelOf(size, fps)}`;
  return [
    ...['-c:v', 'libx264', '-preset', preset, '-profile:v', 'high', '-x264-params', `${params}:${shared}`],
    // Each thread holds one frame back, which someone waiting for the first segment would notice.
    ...['-threads', rendition === '540p' ? '3' : String(threads)],
    ...[
      '-forced-idr',
      '1',
      '-force_key_frames',
      `expr:${[0, ...keyframes].map((n) => `eq(n,${n})`).join('+')}`,
    ],
  ];
}
