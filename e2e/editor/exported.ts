import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { exportVersion, makeMedia } from '../../server/test/support/projects';
import { temporaryFolder } from '../../server/test/support/server';
import { soundOf } from '../../server/test/support/sound';

const bt709 = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];

/** Two seconds each of red, green and blue, over a 440 Hz tone. */
export const threeColors = () =>
  makeMedia('mp4', [
    ...['red', 'lime', 'blue'].flatMap((color) => [
      '-f',
      'lavfi',
      '-i',
      `color=c=${color}:s=180x320:r=10:d=2`,
    ]),
    ...['-f', 'lavfi', '-i', 'sine=frequency=440:sample_rate=48000:duration=6'],
    ...[
      '-filter_complex',
      'concat=n=3,fps=24,scale=out_color_matrix=bt709,format=yuv420p',
      ...bt709,
      '-preset',
      'ultrafast',
    ],
  ]);

/** A second at 3 kHz, then two at 5 kHz. */
export const twoNotes = () =>
  makeMedia('wav', ['-f', 'lavfi', '-i', `aevalsrc='0.4*sin(2*PI*t*if(lt(t,1),3000,5000))':s=48000:d=3`]);

export const nameOfColor = (pixel) =>
  ({ '100': 'red', '010': 'green', '001': 'blue', '110': 'yellow', '000': 'black', '111': 'white' })[
    pixel.map((value) => Number(value > 128)).join('')
  ];

const across = 90;

/** Exports a version, and reads its frames (shrunk to 90 across) and its sound. */
export async function exported(client, version) {
  const { bytes } = await exportVersion(client, version);
  const folder = temporaryFolder('export');
  const path = join(folder, 'export.mp4');
  writeFileSync(path, bytes);
  const probe = await execa('ffprobe', [
    '-v',
    'error',
    '-select_streams',
    'v',
    '-show_streams',
    '-of',
    'json',
    path,
  ]);
  const [{ width, height }] = JSON.parse(probe.stdout).streams;
  const down = Math.round((across * height) / width);
  const filter = `scale=${across}:${down}:flags=area+accurate_rnd+full_chroma_int:in_color_matrix=bt709,format=rgb24`;
  const { stdout: pixels } = await execa(
    'ffmpeg',
    ['-v', 'error', '-i', path, '-vf', filter, '-f', 'rawvideo', '-'],
    { encoding: 'buffer', stripFinalNewline: false },
  );
  const sound = await soundOf(path);
  rmSync(folder, { recursive: true });

  const frameOf = (timeMs) => Math.floor((timeMs * version.timeline.canvas.fps) / 1000);
  const pixel = (frame, column, row) => {
    const at = 3 * ((frame * down + row) * across + column);
    return [...pixels.subarray(at, at + 3)];
  };
  return {
    size: [width, height],
    colorAt: (timeMs, x = 0.5, y = 0.5) =>
      pixel(frameOf(timeMs), Math.floor(x * across), Math.floor(y * down)),

    /** The color in the middle of the picture, as `[name, frames]` for each stretch. */
    colorRuns() {
      const runs = [];
      for (let frame = 0; frame < pixels.length / (3 * across * down); frame++) {
        const name = nameOfColor(pixel(frame, across / 2, Math.floor(down / 2)));
        if (runs.at(-1)?.[0] === name) runs.at(-1)[1]++;
        else runs.push([name, 1]);
      }
      return runs;
    },

    /** The middle of what has this color, from 0 to 1; `undefined` if nothing has. */
    centreOf(name, timeMs) {
      const all = Array.from({ length: across * down }, (_, n) => [n % across, Math.floor(n / across)]);
      const found = all.filter(([column, row]) => nameOfColor(pixel(frameOf(timeMs), column, row)) === name);
      const middle = (values, size) => (Math.min(...values) + Math.max(...values) + 1) / 2 / size;
      return found.length
        ? {
            x: middle(
              found.map(([x]) => x),
              across,
            ),
            y: middle(
              found.map(([, y]) => y),
              down,
            ),
          }
        : undefined;
    },

    sound,
    /** The amplitude of one pitch between two times. */
    toneAt(hertz, fromMs, toMs) {
      let [sine, cosine] = [0, 0];
      for (let n = fromMs * 48; n < toMs * 48; n++) {
        sine += sound[n] * Math.sin((2 * Math.PI * hertz * n) / 48_000);
        cosine += sound[n] * Math.cos((2 * Math.PI * hertz * n) / 48_000);
      }
      return (2 * Math.hypot(sine, cosine)) / ((toMs - fromMs) * 48);
    },
  };
}
