import type { MediaFacts } from '@core/render/mediaFacts';
import { widestRatio } from '@core/timeline/options';
import type { AssetRow } from '../data/schema/media';
import { guardedInput, runFfmpeg } from './ffmpeg';

/** Twice the height of the timeline's lane, for dense screens. */
const tileHeight = 112;
const mostTiles = 240;
/** Phones cannot show a picture with a side much over 4,000 pixels. */
const widestSheet = 3000;
/** The spacing of the proxy's keyframes, so that only those need decoding. */
export const keyframeMs = 500;

/** Draws tiles from a proxy into one JPEG. */
export async function drawFilmstrip(
  proxyPath: string,
  { width, height, durationMs }: MediaFacts,
  signal: AbortSignal,
) {
  const ratio = Math.min(Math.max(width / height, 1 / widestRatio), widestRatio);
  const tileWidth = 2 * Math.round((tileHeight * ratio) / 2);
  const intervalMs = keyframeMs * Math.ceil(durationMs / keyframeMs / mostTiles);
  const count = Math.ceil(durationMs / intervalMs);
  const columns = Math.min(count, Math.floor(widestSheet / tileWidth));
  const rows = Math.ceil(count / columns);
  const filters = [
    'tpad=stop=-1:stop_mode=clone',
    // At 29.97 fps a keyframe comes just after its tile's time.
    `setpts=PTS-${keyframeMs / 2000}/TB,fps=1000/${intervalMs}:round=up`,
    // JPEG is always full-range BT.601.
    `scale=${tileWidth}:${tileHeight}:in_color_matrix=bt709:in_range=limited:out_color_matrix=bt601:out_range=full`,
    `format=yuvj420p,tile=${columns}x${rows}`,
  ];
  const jpeg = await runFfmpeg(
    [
      ...['-skip_frame', 'nokey', ...guardedInput(proxyPath), '-an'],
      ...['-vf', filters.join(',')],
      ...['-frames:v', '1', '-q:v', '5', '-f', 'mjpeg', 'pipe:1'],
    ],
    { signal },
  );
  const filmstrip: AssetRow['filmstrip'] = { count, columns, rows, tileWidth, tileHeight, intervalMs };
  return { jpeg, filmstrip };
}
