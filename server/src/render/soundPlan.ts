import { sampleOfFrame } from '@core/sound/planSoundtrack';
import type { Services } from '../services';
import { soundtrackOf } from '../sound/soundtrack';
import { aacSettings, sliceLengths } from './encode/encodeSound';
import type { RenderPlan } from './plans';

/** How the sound is divided, which unlike its content is known before any speech has been made. */
export const soundSlices = ({ frameCount, timeline }: RenderPlan): number[] =>
  sliceLengths(sampleOfFrame(frameCount, timeline.canvas.fps));

/** Waits for speech that is still being made, and throws if any has failed. */
export async function planSound(services: Services, plan: RenderPlan, signal: AbortSignal) {
  const { timeline, subject } = plan;
  const mix = await soundtrackOf(services, subject.projectId, timeline, signal);
  const key = plan.keyOf(mix, aacSettings);
  return { mix, key, sliceKeys: soundSlices(plan).map((_, slice) => `${key}-${slice}`) };
}

export type SoundPlan = Awaited<ReturnType<typeof planSound>>;
