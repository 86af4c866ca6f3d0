import type { Readable } from 'node:stream';
import { sampleRate } from '@core/sound/planSoundtrack';
import { FfmpegFailure, streamFfmpeg, type RunOptions } from '../../media/ffmpeg';
import { soundTrack } from '../mp4/boxes';
import type { Packets } from '../mp4/packets';
import { flvOutput, readFlv, type FlvPacket } from './flv';

export const soundBitsPerSecond = 192_000;
/** At this bit rate the fast coder sounds as good as the default one, in a fraction of the time. */
export const aacSettings = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', String(soundBitsPerSecond)];

/** The encoder puts out one packet before the first sample. */
export const warmUpPackets = 1;
/** Just under six seconds. */
const slicePackets = 280;

/** The number of packets in each slice of a soundtrack; the first slice includes the warm-up. */
export function sliceLengths(sampleCount: number): number[] {
  const total = Math.ceil(sampleCount / soundTrack.packetTicks);
  return Array.from(
    { length: Math.ceil(total / slicePackets) },
    (_, slice) => Math.min(slicePackets, total - slice * slicePackets) + (slice === 0 ? warmUpPackets : 0),
  );
}

/** Encodes the mix as one AAC track, since separate encodes would click where they meet, and yields it in slices. */
export async function* encodeSound(
  mix: Readable,
  sampleCount: number,
  options: RunOptions,
): AsyncGenerator<Packets> {
  // With nothing to probe, the first slice is out before much of the mix has been read.
  const input = ['-probesize', '32', '-f', 's16le', '-ar', String(sampleRate), '-ac', '2', '-i', 'pipe:0'];
  const output = streamFfmpeg([...input, ...aacSettings, ...flvOutput], {
    ...options,
    input: mix,
    timeLimitMs: 60 * 60_000,
  });
  const remaining = sliceLengths(sampleCount);
  let packets: FlvPacket[] = [];
  for await (const packet of readFlv(output)) {
    if (packets.push(packet) !== remaining[0]) continue;
    const parts = packets.map(({ data }) => data);
    yield {
      config: packet.config,
      sizes: parts.map(({ length }) => length),
      delays: [],
      data: Buffer.concat(parts),
    };
    packets = [];
    remaining.shift();
  }
  if (remaining.length > 0) throw new FfmpegFailure('failed', 'The sound ended early');
}
