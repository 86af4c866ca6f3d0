import type { Rendition } from '@core/render/renditions';
import type { Segment } from '@core/render/segmentPlan';
import { shotOf } from '@core/render/shots';
import { canvasSize } from '@core/timeline/canvas';
import type { RunOptions } from '../../media/ffmpeg';
import type { Services } from '../../services';
import { mixSoundtrack } from '../../sound/soundtrack';
import { encodeSegments } from '../encode/encodeSegments';
import { encodeSound } from '../encode/encodeSound';
import { stillFromSegment, stillFromSource } from '../encode/encodeStill';
import { pictureTrack } from '../mp4/boxes';
import { fragment, initSection } from '../mp4/fragments';
import { packPackets, unpackPackets } from '../mp4/packets';
import type { RenderPlan } from '../plans';
import type { SoundPlan } from '../soundPlan';
import type { PieceCache } from './pieceCache';
import { requestFor } from './shotSource';

interface Workbench {
  services: Services;
  cache: PieceCache;
}

/** Makes what is missing from segment `from` to the end of its stretch. */
export async function makeSegments(
  { services, cache }: Workbench,
  plan: RenderPlan,
  { rendition, index: from }: { rendition: Rendition; index: number },
  options: RunOptions,
): Promise<void> {
  const { projectId } = plan.subject;
  const { scratchDir } = services;
  const { take, stretch } = plan.segment(from);
  const wanted = plan.segments.flatMap((segment, index) =>
    index >= from && segment.stretch === stretch
      ? { ...segment, key: plan.segmentKey(rendition, index) }
      : [],
  );
  await cache.withClaims(
    projectId,
    wanted.map(({ key }) => key),
    async (claimed) => {
      for (const run of unbrokenRuns(wanted.filter(({ key }) => claimed.has(key)))) {
        const request = await requestFor(services, plan, shotOf(plan.timeline, take, run), rendition);
        const lengths = run.segments.map(({ shot }) => shot.frameCount);
        for await (const packets of encodeSegments(request, lengths, { ...options, scratchDir })) {
          const segment = run.segments.shift();
          if (segment) await cache.store(projectId, segment.key, packPackets(packets));
          services.log.debug({ key: segment?.key, rendition }, 'encoded a segment');
        }
      }
    },
  );
}

function unbrokenRuns<Item extends Segment>(segments: Item[]) {
  const runs: { startFrame: number; endFrame: number; segments: Item[] }[] = [];
  for (const segment of segments) {
    const { startFrame, endFrame } = segment;
    const last = runs.at(-1);
    if (last?.endFrame === startFrame)
      Object.assign(last, { endFrame, segments: [...last.segments, segment] });
    else runs.push({ startFrame, endFrame, segments: [segment] });
  }
  return runs;
}

/** The whole track is encoded even for one missing slice; it comes out the same every time. */
export async function makeSound(
  { services, cache }: Workbench,
  plan: RenderPlan,
  sound: SoundPlan,
  options: RunOptions,
) {
  const { projectId } = plan.subject;
  await cache.withClaims(projectId, [sound.key], async () => {
    const stored = await cache.sizesOf(sound.sliceKeys);
    if (stored.size === sound.sliceKeys.length) return;
    const keys = [...sound.sliceKeys];
    for await (const packets of encodeSound(
      mixSoundtrack(services, sound.mix),
      sound.mix.sampleCount,
      options,
    )) {
      const key = keys.shift();
      if (key && !stored.has(key)) await cache.store(projectId, key, packPackets(packets));
    }
  });
}

export async function makeStill(
  { services, cache }: Workbench,
  plan: RenderPlan,
  { frame, shortSide }: { frame: number; shortSide: number },
  options: RunOptions,
): Promise<void> {
  const { canvas } = plan.timeline;
  const key = plan.stillKey(frame, shortSide);
  const size = canvasSize(canvas, shortSide);
  const index = plan.indexAt(frame);

  async function draw() {
    const segment = await cache.read(plan.segmentKey('540p', index));
    if (!segment)
      return stillFromSource(await requestFor(services, plan, plan.stillShot(frame), '540p'), size, {
        ...options,
        scratchDir: services.scratchDir,
      });
    const [track, packets] = [pictureTrack(plan.sizeOf('540p'), canvas.fps), unpackPackets(segment)];
    const mp4 = Buffer.concat([initSection(track, packets.config), fragment(track, packets, 0, 0)]);
    return stillFromSegment(mp4, frame - plan.segment(index).startFrame, size, options);
  }
  const { projectId } = plan.subject;
  await cache.withClaims(projectId, [key], async () => cache.store(projectId, key, await draw()));
}
