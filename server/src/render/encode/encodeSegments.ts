import { shortSides } from '@core/render/renditions';
import { canvasSize } from '@core/timeline/canvas';
import { frameAt } from '@core/timeline/frames';
import { FfmpegFailure, streamFfmpeg, type RunOptions } from '../../media/ffmpeg';
import { pictureOutput } from '../../media/picture';
import type { Packets } from '../mp4/packets';
import { flvOutput, readFlv, type FlvPacket } from './flv';
import { h264Output } from './h264';
import { shotGraph, type ShotRequest } from './shotGraph';

/** Encodes a shot in one pass as segments of the given lengths, and yields each as soon as it is whole. */
export async function* encodeSegments(
  request: ShotRequest,
  lengths: number[],
  options: RunOptions,
): AsyncGenerator<Packets> {
  const { shot, canvas, rendition } = request;
  const { fps } = canvas;
  const { input, graph, files } = await shotGraph(request);
  let frame = 0;
  const keyframes = lengths.slice(0, -1).map((length) => (frame += length));
  const args = [
    ...[...input, '-filter_complex', graph, ...pictureOutput(fps, shot.frameCount)],
    // Or ffmpeg adds the source's other tracks, and fails on any that FLV cannot hold, such as sound at 32 kHz.
    ...['-an', '-sn', '-dn'],
    ...[...h264Output(rendition, canvasSize(canvas, shortSides[rendition]), fps, keyframes), ...flvOutput],
  ];

  const remaining = [...lengths];
  let packets: FlvPacket[] = [];
  for await (const packet of readFlv(streamFfmpeg(args, { ...options, files }))) {
    const [first = packet] = packets;
    if (!first.isKeyframe) throw new FfmpegFailure('failed', 'A segment began without a keyframe');
    if (packets.push(packet) !== remaining[0]) continue;
    yield {
      config: first.config,
      sizes: packets.map(({ data }) => data.length),
      delays: packets.map(({ shownAtMs }, turn) => frameAt(shownAtMs - first.shownAtMs, fps) - turn),
      data: Buffer.concat(packets.map(({ data }) => data)),
    };
    packets = [];
    remaining.shift();
  }
  if (remaining.length > 0) throw new FfmpegFailure('failed', 'The source gave too few pictures');
}
