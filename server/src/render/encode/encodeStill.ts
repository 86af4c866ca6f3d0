import { Readable } from 'node:stream';
import type { Size } from '@core/timeline/canvas';
import { FfmpegFailure, runFfmpeg, type RunOptions } from '../../media/ffmpeg';
import { shotGraph, type ShotRequest } from './shotGraph';

/** JPEG is always read as full-range BT.601; going through RGB converts the matrix in every version of ffmpeg. */
const toJpeg = ({ width, height }: Size) =>
  `scale=${width}:${height}:in_color_matrix=bt709:in_range=limited:flags=bicubic+full_chroma_int+accurate_rnd,` +
  'format=rgb24,scale=out_color_matrix=bt601:out_range=full,format=yuvj420p,setsar=1';

async function oneJpeg(args: string[], options: RunOptions): Promise<Buffer> {
  const output = [
    '-frames:v',
    '1',
    '-fps_mode',
    'passthrough',
    '-map_metadata',
    '-1',
    '-q:v',
    '3',
    '-f',
    'mjpeg',
    'pipe:1',
  ];
  const jpeg = await runFfmpeg([...args, '-max_error_rate', '1', ...output], options);
  if (jpeg.length === 0) throw new FfmpegFailure('failed', 'No picture came out');
  return jpeg;
}

/** The first frame of a shot. */
export async function stillFromSource(
  request: ShotRequest,
  size: Size,
  options: RunOptions,
): Promise<Buffer> {
  const { input, graph, files } = await shotGraph(request);
  return oneJpeg([...input, '-filter_complex', `${graph},${toJpeg(size)}`], { ...options, files });
}

/** A frame of an encoded segment, which is far less to decode than most sources. */
export const stillFromSegment = (
  mp4: Buffer,
  frame: number,
  size: Size,
  options: RunOptions,
): Promise<Buffer> =>
  oneJpeg(['-f', 'mp4', '-i', 'pipe:0', '-vf', `trim=start_frame=${frame},${toJpeg(size)}`], {
    ...options,
    input: Readable.from([mp4]),
  });
