import { streamRenditions } from '@core/render/renditions';
import { found } from '../../core/errors';
import { warmUpPackets } from '../encode/encodeSound';
import { pictureTrack, soundTrack, type Track } from '../mp4/boxes';
import { unpackPackets, type Packets } from '../mp4/packets';
import type { RenderPlan } from '../plans';
import type { Renderer } from '../renderer';
import { planSound, soundSlices } from '../soundPlan';
import { segmentPiece, soundPiece } from '../work/pieces';

interface StreamTrack {
  track: Track;
  /** The number of packets in each part. */
  lengths: number[];
  read(part: number, signal: AbortSignal): Promise<Packets>;
}

/** The track that a stream's address names. */
export function streamTrack({ services, supply }: Renderer, plan: RenderPlan, name: string): StreamTrack {
  if (name === 'sound')
    return {
      track: soundTrack,
      lengths: soundSlices(plan).map((length, part) => (part === 0 ? length - warmUpPackets : length)),
      async read(part, signal) {
        const sound = await planSound(services, plan, signal);
        const piece = soundPiece(plan, sound, found(sound.sliceKeys.slice(part)));
        const packets = unpackPackets(await supply.read(piece, signal));
        return part === 0 ? withoutWarmUp(packets) : packets;
      },
    };

  const rendition = found(streamRenditions.filter((each) => each === name));
  return {
    track: pictureTrack(plan.sizeOf(rendition), plan.timeline.canvas.fps),
    lengths: plan.segments.map(({ shot }) => shot.frameCount),
    read: async (part, signal) =>
      unpackPackets(await supply.read(segmentPiece(plan, rendition, part), signal)),
  };
}

/** hls.js reads no edit list, so in a stream the warm-up would make all sound 21 ms late. */
function withoutWarmUp({ sizes, data, ...rest }: Packets): Packets {
  const skipped = sizes.slice(0, warmUpPackets).reduce((sum, size) => sum + size, 0);
  return { ...rest, sizes: sizes.slice(warmUpPackets), data: data.subarray(skipped) };
}
