import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { setPriority, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { execa } from 'execa';

/** Containers that hold their own media. Playlists and scripts (HLS, concat, DASH) would open other files. */
const readableFormats =
  'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg,gif,mxf,dv,mp3,wav,w64,flac,aac,aiff,caf,ac3,eac3,amr';

/** Input arguments for a file that a user sent: ffmpeg reads that file and nothing that it refers to. */
export const guardedInput = (path: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', readableFormats],
  ...['-i', `file:${resolve(path)}`],
];

export interface RunOptions {
  timeLimitMs?: number;
  signal?: AbortSignal;
  /** Standard input, `pipe:0`. */
  input?: Readable;
  /** Written to a private folder that is the program's working directory, so filters name them plainly. */
  files?: Record<string, Buffer | string>;
  /** Where that folder is made. */
  scratchDir?: string;
  /** Nobody waits for the result, so it gets little of the processor while anything else wants it. */
  background?: boolean;
  /** Someone is looking at a spinner, so it goes before exports and proxies. */
  urgent?: boolean;
  /** Receives the end of the log of a run that succeeded. */
  onLog?: (log: string) => void;
}

export class FfmpegFailure extends Error {
  readonly wasKilled: boolean;
  readonly code: string | undefined;

  constructor(
    readonly reason: 'failed' | 'killed' | 'timed_out',
    readonly log: string,
  ) {
    super(`ffmpeg ${reason}: ${log.slice(-1000)}`);
    this.wasKilled = reason === 'killed';
    this.code = log.includes('No space left on device') ? 'ENOSPC' : undefined;
  }
}

const defaultTimeLimitMs = 10 * 60_000;
const keptLogLength = 16_000;
/** An encoder has many threads and the server one, so long work runs well below it, yet is not starved by other load. */
const nicenessOf = ({ urgent, background }: RunOptions) => (urgent ? 0 : background ? 10 : 8);

async function* run(program: string, args: string[], options: RunOptions): AsyncGenerator<Buffer> {
  const { timeLimitMs = defaultTimeLimitMs, signal, input, files = {}, scratchDir = tmpdir() } = options;
  const names = Object.entries(files);
  const folder = names.length > 0 ? await mkdtemp(join(scratchDir, 'ffmpeg-')) : undefined;
  try {
    if (folder) await Promise.all(names.map(([name, data]) => writeFile(join(folder, name), data)));
    signal?.throwIfAborted();
    const child = execa(program, args, {
      ...(input ? { input } : { stdin: 'ignore' }),
      cwd: folder,
      cancelSignal: signal,
      timeout: timeLimitMs,
      killSignal: 'SIGKILL',
      buffer: false,
      reject: false,
    });
    let log = '';
    child.stderr.on('data', (chunk: Buffer) => (log = (log + chunk.toString()).slice(-keptLogLength)));
    if (child.pid) lowerPriority(child.pid, nicenessOf(options));
    let readToEnd = false;
    try {
      yield* child.stdout;
      readToEnd = true;
    } finally {
      if (!readToEnd) child.kill();
    }
    const result = await child;
    signal?.throwIfAborted();
    // The program is missing, or its input failed.
    if (result.cause) throw result.cause;
    if (result.timedOut) throw new FfmpegFailure('timed_out', log);
    // 255 is ffmpeg's answer to SIGINT and SIGTERM.
    if (result.failed)
      throw new FfmpegFailure(result.signal || result.exitCode === 255 ? 'killed' : 'failed', log);
    options.onLog?.(log);
  } finally {
    if (folder) await rm(folder, { recursive: true, force: true });
  }
}

function lowerPriority(pid: number, nice: number) {
  try {
    setPriority(pid, nice);
  } catch {
    // The server itself was started at a lower priority, which the child has inherited.
  }
}

/** ffmpeg's standard output as it comes. Throws at the end if it failed; leaving the loop early stops it. */
export const streamFfmpeg = (args: string[], options: RunOptions = {}): AsyncGenerator<Buffer> =>
  run('ffmpeg', ['-hide_banner', '-nostdin', '-nostats', '-v', 'error', '-y', ...args], options);

/** Runs ffmpeg to its end, and gives its standard output. */
export const runFfmpeg = (args: string[], options?: RunOptions): Promise<Buffer> =>
  buffer(streamFfmpeg(args, options));

export const streamFfprobe = (args: string[], options: RunOptions): AsyncGenerator<Buffer> =>
  run('ffprobe', ['-v', 'error', ...args], options);
