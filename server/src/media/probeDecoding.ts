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

const coarseBytesPerSecond = 16_000;

/** Enough to measure a sound by. Throws a refusal if it cannot be decoded. */
async function* coarseSamples(
  path: string,
  audio: StreamHeader,
  options: RunOptions,
): AsyncGenerator<Buffer> {
  const all = Array.from({ length: audio.channels }, (_, n) => `c${n}`).join('+');
  const output = [
    ...(audio.channels > 2 ? ['-af', `pan=mono|c0=${all}`] : []),
    ...['-max_error_rate', '1', '-ar', String(coarseBytesPerSecond / 2), '-ac', '1', '-f', 's16le', '-'],
  ];
  try {
    yield* streamFfmpeg([...guardedInput(path), '-map', `0:${audio.index}`, ...output], options);
  } catch (error) {
    if (!(error instanceof FfmpegFailure) || error.reason !== 'failed') throw error;
    throw new MediaRefusal('damaged');
  }
}

/** The length of a sound, by counting its decoded samples. It stops counting past `enoughSeconds`. */
export async function decodeSoundLength(
  path: string,
  audio: StreamHeader,
  enoughSeconds: number,
  options: RunOptions,
): Promise<number> {
  let seconds = 0;
  for await (const chunk of coarseSamples(path, audio, options))
    if ((seconds += chunk.length / coarseBytesPerSecond) > enoughSeconds) break;
  if (seconds === 0) throw new MediaRefusal('damaged');
  return seconds;
}

/** Telling a silent track takes decoding all of it, so this much stands for the whole. */
const listened = { seconds: 120, tracks: 8 };

async function isAudible(path: string, audio: StreamHeader, options: RunOptions): Promise<boolean> {
  let seconds = 0;
  for await (const chunk of coarseSamples(path, audio, options)) {
    // An input with nothing plugged in still hisses, below -60 dBFS.
    for (let at = 0; at + 1 < chunk.length; at += 2) if (Math.abs(chunk.readInt16LE(at)) > 32) return true;
    if ((seconds += chunk.length / coarseBytesPerSecond) > listened.seconds) break;
  }
  return false;
}

function noIfRefused(error: unknown): false {
  if (error instanceof MediaRefusal) return false;
  throw error;
}

export const decodes = (path: string, audio: StreamHeader, options: RunOptions): Promise<boolean> =>
  decodeSoundLength(path, audio, 0, options).then(Boolean, noIfRefused);

/** Cameras and screen recorders write a track for each input, also for those with nothing plugged in. */
export async function firstAudible(path: string, sounds: StreamHeader[], options: RunOptions) {
  if (sounds.length > 1)
    for (const audio of sounds.slice(0, listened.tracks))
      if (await isAudible(path, audio, options).catch(noIfRefused)) return audio;
  return sounds[0];
}
