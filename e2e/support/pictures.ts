import { createCanvas, loadImage } from '@napi-rs/canvas';
import { execa } from 'execa';
import { makeMedia } from '../../server/test/support/projects';

const numberBits = 16;
const bt709 = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];

/** Footage with a tone, whose frames each carry their number as black and white bars, lowest bit first. */
export const makeNumberedVideo = ({ seconds = 6, rate = '30', first = 0, size = '192x192' } = {}) =>
  makeMedia('mp4', [
    ...['-f', 'lavfi', '-i', `color=s=${numberBits}x2:r=${rate}:d=${seconds}`],
    ...['-f', 'lavfi', '-i', `sine=frequency=440:sample_rate=48000:duration=${seconds}`],
    ...[
      '-vf',
      `geq=lum='16+219*mod(floor((N+${first})/pow(2,X)),2)':cb=128:cr=128,scale=${size}:flags=neighbor,setsar=1`,
    ],
    ...[...bt709, '-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-g', '30'],
  ]);

/** Screens beneath the current one stay mounted, with their players. */
export const visible = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** The stage's picture, as the screen shows it: `{ width, height, data }` in RGBA. */
export async function screenPicture(page) {
  const image = await loadImage(await visible(page, 'picture').screenshot());
  const pen = createCanvas(image.width, image.height).getContext('2d');
  pen.drawImage(image, 0, 0);
  return pen.getImageData(0, 0, image.width, image.height);
}

/** One frame of a file, scaled to the size of another picture. */
export async function filePicture(path, frame, { width, height }) {
  const filter = `select=eq(n\\,${frame}),scale=${width}:${height}:in_color_matrix=bt709:flags=area+accurate_rnd+full_chroma_int`;
  const output = ['-vf', filter, '-frames:v', '1', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'];
  const { stdout } = await execa('ffmpeg', ['-v', 'error', '-i', path, ...output], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  return { width, height, data: stdout };
}

/** The number of the numbered frame on the stage. Read near the top, clear of what lies over the middle. */
export async function shownNumber(page) {
  const { width, height, data } = await screenPicture(page);
  const row = Math.floor(height * 0.15) * width;
  const isWhite = (bit) => data[4 * (row + Math.floor(((bit + 0.5) * width) / numberBits))] > 128;
  return Array.from({ length: numberBits }, (_, bit) => (isWhite(bit) ? 2 ** bit : 0)).reduce(
    (a, b) => a + b,
  );
}

export const meanColor = ({ width, height, data }) =>
  [0, 1, 2].map((channel) => {
    let sum = 0;
    for (let at = channel; at < data.length; at += 4) sum += data[at];
    return sum / (width * height);
  });

/** The box of each line of bright ink, as `[left, top, right, bottom]` in shares of the picture. */
export function inkLines({ width, height, data }) {
  const lines = [];
  for (let y = 0; y < height; y++) {
    const inked = [];
    for (let x = 0; x < width; x++) {
      const at = 4 * (y * width + x);
      if (0.2126 * data[at] + 0.7152 * data[at + 1] + 0.0722 * data[at + 2] > 160) inked.push(x);
    }
    if (inked.length === 0) continue;
    const row = [inked[0] / width, y / height, (inked.at(-1) + 1) / width, (y + 1) / height];
    const last = lines.at(-1);
    if (last?.[3] === row[1])
      last.splice(0, 4, Math.min(last[0], row[0]), last[1], Math.max(last[2], row[2]), row[3]);
    else lines.push(row);
  }
  // Dots and accents stand apart from their line in one picture, and may touch it in another.
  return lines.filter(([, top, , bottom]) => bottom - top > 0.015);
}
