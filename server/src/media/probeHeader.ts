import { json } from 'node:stream/consumers';
import { z } from 'zod';
import type { SourceColor } from '@core/render/mediaFacts';
import { FfmpegFailure, guardedInput, streamFfprobe, type RunOptions } from './ffmpeg';
import { MediaRefusal } from './probeRefusal';

/** ffprobe writes numbers as "1.5", "30000/1001", "16:9" or "N/A". What is unknown becomes 0. */
const amount = z
  .string()
  .default('0')
  .transform((text) => {
    const [top = 0, bottom = 1] = text.split(/[/:]/).map(Number);
    return Number.isFinite(top / bottom) ? top / bottom : 0;
  });
const word = z.string().default('unknown');
const count = z.number().default(0);

const streamSchema = z.object({
  index: z.number(),
  codec_type: word,
  codec_name: word,
  codec_tag_string: word,
  duration: amount,
  start_time: amount,
  channels: count,
  channel_layout: word,
  sample_rate: amount,
  width: count,
  height: count,
  sample_aspect_ratio: amount,
  r_frame_rate: amount,
  pix_fmt: word,
  color_range: word,
  color_space: word,
  color_primaries: word,
  color_transfer: word,
  disposition: z.object({ default: count, attached_pic: count, timed_thumbnails: count }),
  side_data_list: z
    .array(z.object({ displaymatrix: z.string().optional(), dv_profile: z.number().optional() }))
    .default([]),
});

const headerSchema = z.object({
  streams: z.array(streamSchema).default([]),
  format: z.object({ format_name: z.string(), duration: amount }),
});

export type StreamHeader = z.infer<typeof streamSchema>;

const isUntaggedProRes = (stream: StreamHeader) =>
  stream.codec_name === 'prores' && stream.color_space === 'unknown';

export async function readHeader(path: string, options: RunOptions) {
  const read = async (...flags: string[]) => {
    const args = [...flags, '-show_format', '-show_streams', '-of', 'json', ...guardedInput(path)];
    return headerSchema.parse(await json(streamFfprobe(args, options)));
  };
  try {
    const { streams, format } = await read();
    // Players go by the container's tags, which ffprobe replaces with a ProRes frame's even where that has none.
    for (const stream of streams.filter(isUntaggedProRes)) {
      const inContainer = (await read('-nofind_stream_info')).streams[stream.index] ?? stream;
      const { color_space, color_primaries, color_transfer } = inContainer;
      Object.assign(stream, { color_space, color_primaries, color_transfer });
    }
    return { streams, container: format.format_name.replace(/,.*/, ''), declaredSeconds: format.duration };
  } catch (error) {
    if (!(error instanceof FfmpegFailure) || error.reason !== 'failed') throw error;
    throw new MediaRefusal(causeOf(error.log));
  }
}

function causeOf(log: string) {
  const refusedFormat = /\[(\w+) @ \w+\] Format not on whitelist/.exec(log)?.[1] ?? '';
  if (/^(hls|dash|concat|imf|sdp)$/.test(refusedFormat) || /Not detecting m3u8/.test(log)) return 'playlist';
  if (/_pipe$|^image2|^apng$/.test(refusedFormat)) return 'stillImage';
  if (refusedFormat) return 'unsupported';
  if (/moov atom not found|ended prematurely|End of file/.test(log)) return 'incomplete';
  return /^\[/m.test(log) ? 'damaged' : 'unsupported';
}

/** The default track wins, then the longest: a motion photo also holds a larger track of a few frames. */
const bestFirst = (streams: StreamHeader[]) =>
  streams.toSorted(
    (a, b) =>
      b.disposition.default - a.disposition.default || Math.round(b.duration) - Math.round(a.duration),
  );

export const choosePicture = (streams: StreamHeader[]) =>
  bestFirst(
    streams.filter(
      ({ codec_type, disposition }) =>
        codec_type === 'video' && !disposition.attached_pic && !disposition.timed_thumbnails,
    ),
  )[0];

/** An iPhone's spatial track has no decoder, and stands beside a stereo one that has. */
export const decodableSounds = (streams: StreamHeader[]) =>
  bestFirst(
    streams.filter(
      ({ codec_type, codec_name, channels, sample_rate }) =>
        codec_type === 'audio' &&
        !/^(unknown|apple_apac|mpegh_3d_audio|ac4)$/.test(codec_name) &&
        channels * sample_rate > 0,
    ),
  );

/** Whether the stream's tag says to show the picture a quarter turn round. */
export function liesOnItsSide({ side_data_list }: StreamHeader) {
  const rows = side_data_list.find((data) => data.displaymatrix)?.displaymatrix;
  const [a = 1, b = 0] = rows?.replace(/^\w+:/gm, '').trim().split(/\s+/).map(Number) ?? [];
  return Math.abs(b) > Math.abs(a);
}

export function colorOf(stream: StreamHeader): SourceColor {
  const transfers: Record<string, SourceColor['transfer']> = { smpte2084: 'pq', 'arib-std-b67': 'hlg' };
  const transfer = transfers[stream.color_transfer] ?? 'sdr';
  const untaggedHdr = transfer !== 'sdr' && stream.color_primaries === 'unknown';
  const wide = stream.color_primaries === 'bt2020' || untaggedHdr;

  // Players take an untagged picture for BT.709 when it is HD, and for BT.601 when it is smaller.
  const isHd = Math.max(stream.width, stream.height) >= 1280 || Math.min(stream.width, stream.height) > 576;
  const tags: [RegExp, SourceColor['matrix']][] = [
    [/^bt709|^smpte240m/, 'bt709'],
    [/^bt2020/, 'bt2020'],
    [/^bt470bg|^smpte170m|^fcc/, 'bt601'],
  ];
  const tagged = tags.find(([pattern]) => pattern.test(stream.color_space))?.[1];
  return {
    matrix: tagged ?? (wide ? 'bt2020' : isHd ? 'bt709' : 'bt601'),
    range:
      stream.color_range === 'pc' || (/^(yuvj|gray)/.test(stream.pix_fmt) && stream.color_range !== 'tv')
        ? 'full'
        : 'limited',
    primaries: wide ? 'bt2020' : /^smpte43[12]/.test(stream.color_primaries) ? 'p3' : 'bt709',
    transfer,
  };
}
