import { guardedInput, streamFfprobe, type RunOptions } from './ffmpeg';

/** The times of one stream's packets, in seconds on the file's own clock. */
export interface Track {
  /** When each packet is shown, ascending. */
  times: number[];
  end: number;
  keyframes: { shown: number; decoded: number }[];
}

/** Reads every packet without decoding it: headers can lack a length, or claim one that the file does not have. */
export async function scanPackets(path: string, options: RunOptions) {
  const tracks = new Map<number, Track>();
  let log = '';
  const entries = 'packet=stream_index,pts_time,dts_time,duration_time,flags';
  const output = streamFfprobe(
    ['-fflags', '+genpts', '-show_entries', entries, '-of', 'csv=p=0', ...guardedInput(path)],
    {
      ...options,
      onLog: (text) => (log = text),
    },
  );

  let unfinished = '';
  for await (const chunk of output) {
    const lines = (unfinished + chunk.toString()).split('\n');
    unfinished = lines.pop() ?? '';
    for (const line of lines) {
      const [stream, pts, dts, duration, flags = ''] = line.split(',');
      // AVI has decoding times only.
      const shown = Number(pts === 'N/A' ? dts : pts);
      if (!flags || Number.isNaN(shown)) continue;
      const track = tracks.get(Number(stream)) ?? { times: [], end: -Infinity, keyframes: [] };
      tracks.set(Number(stream), track);
      // An edit list hides these packets; they are there only for others to refer to.
      if (flags.includes('D')) continue;
      if (flags.includes('K')) track.keyframes.push({ shown, decoded: dts === 'N/A' ? shown : Number(dts) });
      track.times.push(shown);
      track.end = Math.max(track.end, shown + (Number(duration) || 0));
    }
  }
  for (const track of tracks.values()) track.times.sort((a, b) => a - b);
  return { tracks, hadErrors: log !== '' };
}
