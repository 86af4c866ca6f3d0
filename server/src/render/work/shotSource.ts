import type { MediaFacts } from '@core/render/mediaFacts';
import type { Rendition } from '@core/render/renditions';
import type { Shot } from '@core/render/shots';
import { secondsOfFrame } from '@core/timeline/frames';
import { notFound } from '../../core/errors';
import { assetKey } from '../../media/assetFiles';
import { proxySize } from '../../media/proxy';
import type { Services } from '../../services';
import type { ShotRequest } from '../encode/shotGraph';
import type { RenderPlan } from '../plans';

/** The editor's proxy, if it has the same frames as the upload and all the detail that the small rendition shows. */
function proxyStandingIn(plan: RenderPlan, shot: Shot, facts: MediaFacts): MediaFacts | undefined {
  const { fps, fit } = plan.timeline.canvas;
  const [proxy, wanted] = [proxySize(facts), plan.sizeOf('540p')];
  const enlargement = Math[fit === 'fit' ? 'min' : 'max'](
    wanted.width / proxy.width,
    wanted.height / proxy.height,
  );
  if (facts.fps !== fps || enlargement > 1.05) return undefined;
  return {
    ...{ ...facts, ...proxy, container: 'mov', zeroUs: 0 },
    picture: {
      ...{ stream: 0, codec: 'h264', pixelFormat: 'yuv420p', rate: 1 / secondsOfFrame(1, fps) },
      ...{ startUs: 0, interlaced: false, transparent: false, seekLeadUs: 0 },
      color: { matrix: 'bt709', range: 'limited', primaries: 'bt709', transfer: 'sdr' },
      // A seek in it finds the keyframe before any time by itself.
      keyframesUs: shot.sourceFrame > 0 ? [Math.floor(secondsOfFrame(shot.sourceFrame, fps) * 1e6)] : [],
    },
  };
}

/**
 * Chooses the file that a shot is made from. Exports always read the upload. The small rendition reads the proxy
 * once there is one, because 4K or HDR footage cannot be decoded as fast as it plays.
 */
export async function requestFor(
  { storage }: Services,
  plan: RenderPlan,
  shot: Shot,
  rendition: Rendition,
): Promise<ShotRequest> {
  const asset = plan.sources.get(shot.assetId);
  if (!asset?.facts) throw notFound();
  const proxyKey = assetKey(asset.id, 'proxy.mp4');
  const proxy = rendition === '540p' ? proxyStandingIn(plan, shot, asset.facts) : undefined;
  const [key, facts] =
    proxy && (await storage.size(proxyKey)) ? [proxyKey, proxy] : [asset.storageKey, asset.facts];
  return {
    shot,
    canvas: plan.timeline.canvas,
    rendition,
    source: { path: await storage.localPath(key), facts },
  };
}
