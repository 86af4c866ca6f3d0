import { FfmpegFailure, guardedInput, runFfmpeg, streamFfmpeg, type RunOptions } from './ffmpeg';
import type { StreamHeader } from './probeHeader';
import { MediaRefusal } from './probeRefusal';

/**
 * Decodes up to `frameCount` pictures, and describes the last one that came out: its time on the file's own
 * clock, and its scan. `input` must include `-copyts`.
 */
export async function decodePictures(
  input: string[],
  video: StreamHeader,
  frameCount: number,
  options: RunOptions,
) {
  let log = '';
  try {
    await runFfmpeg(
      [
        ...['-v', 'info', '-threads', frameCount === 1 ? '1' : 'auto', ...input, '-map', `0:${video.index}`],
        ...[
          '-vf',
          `trim=end_frame=${frameCount},settb=AVTB,sidedata=delete,showinfo=checksum=0`,
          '-fps_mode',
          'passthrough',
        ],
        ...['-map_metadata', '-1', '-map_chapters', '-1', '-max_error_rate', '1', '-f', 'null', '-'],
      ],
      { ...options, onLog: (text) => (log = text) },
    );
  } catch (error) {
    if (!(error instanceof FfmpegFailure) || error.reason !== 'failed') throw error;
    if (/Decoder .* not found|no decoder found/.test(error.log))
      throw new MediaRefusal('codec', { codec: video.codec_name });
  }
  const [, pts, scan] =
    [...log.matchAll(/^\[Parsed_showinfo.*\] n: *\d+ pts: *(-?\d+) .* i:([PTB]) /gm)].at(-1) ?? [];
  return pts === undefined ? undefined : { seconds: Number(pts) / 1e6, interlaced: scan !== 'P' };
}

/** Raw AAC has no clock, and ffmpeg makes one up from the first sample rate, even where the rate changes. */
export const hasFalseClock = (container: string): boolean => container === 'aac';

/** The length of a sound, by counting its decoded samples. It stops counting past `enoughSeconds`. */
export async function decodeSoundLength(
  path: string,
  audio: StreamHeader,
  enoughSeconds: number,
  options: RunOptions,
): Promise<number> {
  const bytesPerSecond = 8000;
  const output = ['-max_error_rate', '1', '-ar', String(bytesPerSecond), '-ac', '1', '-f', 'u8', '-'];
  let seconds = 0;
  try {
    for await (const chunk of streamFfmpeg(
      [...guardedInput(path), '-map', `0:${audio.index}`, ...output],
      options,
    ))
      if ((seconds += chunk.length / bytesPerSecond) > enoughSeconds) break;
  } catch (error) {
    if (!(error instanceof FfmpegFailure) || error.reason !== 'failed') throw error;
    throw new MediaRefusal('damaged');
  }
  if (seconds === 0) throw new MediaRefusal('damaged');
  return seconds;
}
