import type { FileHandle } from 'node:fs/promises';
import { secondsOfFrame } from '@core/timeline/frames';
import pMap, { pMapIterable } from 'p-map';
import type { ExportRow } from '../../data/schema/render';
import { warmUpPackets } from '../encode/encodeSound';
import { pictureTrack, soundTrack, withoutNegativeDelays } from '../mp4/boxes';
import { MovieFile } from '../mp4/movieFile';
import { unpackPackets } from '../mp4/packets';
import type { RenderPlan } from '../plans';
import type { Renderer } from '../renderer';
import { soundSlices, type SoundPlan } from '../soundPlan';
import { orderQueues } from '../work/orders';
import { segmentPiece, soundPiece } from '../work/pieces';

/** How many stretches one export has on order, which bounds both its use of workers and others' wait behind it. */
const stretchesOnOrder = 16;
/** Copying a cached second into the file costs about this share of encoding it. */
const copyCost = 0.01;

interface Assembly {
  job: ExportRow;
  plan: RenderPlan;
  sound: SoundPlan;
  file: FileHandle;
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** Has the missing pieces made, and copies all pieces into the file as they come. Returns the file's size. */
export async function assemble({ cache, supply }: Renderer, assembly: Assembly): Promise<number> {
  const { job, plan, sound, file, signal, onProgress } = assembly;
  const { fps } = plan.timeline.canvas;
  const keys = plan.segmentKeys(job.resolution);
  // From here on, eviction leaves them alone until the export ends.
  await cache.touch([...keys, ...sound.sliceKeys]);
  const stored = await cache.sizesOf(keys);

  const stretches = new Map<number, number[]>();
  for (const [index, { stretch }] of plan.segments.entries())
    if (!stored.has(plan.segmentKey(job.resolution, index)))
      stretches.set(stretch, [...(stretches.get(stretch) ?? []), index]);
  const framesIn = (index: number) => plan.segment(index).shot.frameCount;
  const work = [...stretches.values()]
    .flat()
    .reduce((sum, index) => sum + framesIn(index), plan.frameCount * copyCost);
  let done = 0;
  const advance = (frames: number) => onProgress((done += frames) / work);

  // A new export's first stretches go before a long one's later ones; after that, exports take turns.
  const pieceOf = (index: number, turn: number) => {
    const { key, order } = segmentPiece(plan, job.resolution, index);
    return {
      key,
      queue: orderQueues.exporting,
      order: { ...order, exportId: job.id },
      priority: -Math.min(turn, stretchesOnOrder),
    };
  };
  const made = new Map([...stretches.values()].flat().map((index) => [index, promiseOfNews()]));
  const encoding = pMap(
    stretches.values(),
    async (indexes, turn) => {
      for (const index of indexes) {
        await supply.ensure(pieceOf(index, turn), signal);
        made.get(index)?.resolve();
        advance(framesIn(index));
      }
    },
    { concurrency: stretchesOnOrder },
  );

  // Older players and editors know no negative delays.
  const picture = withoutNegativeDelays(pictureTrack(plan.sizeOf(job.resolution), fps));
  const slices = soundSlices(plan);
  let soundPackets = 0;
  const parts = [
    ...plan.segments.map(({ startFrame, shot }, index) => ({
      track: picture,
      seconds: secondsOfFrame(startFrame, fps),
      piece: pieceOf(index, 0),
      ready: made.get(index)?.promise,
      frames: shot.frameCount,
    })),
    ...sound.sliceKeys.map((key, slice) => {
      const seconds = (soundPackets * soundTrack.packetTicks) / soundTrack.timescale;
      soundPackets += slices[slice] ?? 0;
      return { track: soundTrack, seconds, piece: soundPiece(plan, sound, key), ready: undefined, frames: 0 };
    }),
  ].sort((a, b) => a.seconds - b.seconds);

  const movie = new MovieFile(
    file,
    [
      { track: picture, packetCount: plan.frameCount, chunkCount: keys.length, warmUpPackets: 0 },
      { track: soundTrack, packetCount: soundPackets, chunkCount: slices.length, warmUpPackets },
    ],
    secondsOfFrame(plan.frameCount, fps),
  );
  async function copy() {
    const read = async (part: (typeof parts)[number]) => {
      await part.ready;
      return { ...part, packets: unpackPackets(await supply.read(part.piece, signal)) };
    };
    for await (const { track, packets, frames } of pMapIterable(parts, read, { concurrency: 3 })) {
      await movie.append(track, packets);
      advance(frames * copyCost);
    }
  }
  await Promise.all([encoding, copy()]);
  return movie.finish();
}

function promiseOfNews() {
  let resolve = () => {};
  const promise = new Promise<void>((settle) => (resolve = settle));
  return { promise, resolve };
}
