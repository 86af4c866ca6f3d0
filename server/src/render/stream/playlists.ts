import type { Rendition } from '@core/render/renditions';
import { secondsOfFrame } from '@core/timeline/frames';
import { soundBitsPerSecond } from '../encode/encodeSound';
import { codecName, smallBitsPerSecond } from '../encode/h264';
import type { RenderPlan } from '../plans';

/** The sound's slices are the longest parts, and every playlist of a stream must state the same figure. */
const targetSeconds = 6;
/** What natural footage takes, for as long as none of it has been encoded. */
const bitsPerPixel = 0.16;

const lines = (...rows: string[]) =>
  `${['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-INDEPENDENT-SEGMENTS', ...rows].join('\n')}\n`;

function bitRates(plan: RenderPlan, rendition: Rendition, stored: Map<string, number>) {
  const { fps } = plan.timeline.canvas;
  const { width, height } = plan.sizeOf(rendition);
  const guess = rendition === '540p' ? smallBitsPerSecond : width * height * fps * bitsPerPixel;
  let [bits, peak] = [0, 0];
  for (const [index, { shot }] of plan.segments.entries()) {
    const seconds = secondsOfFrame(shot.frameCount, fps);
    const bytes = stored.get(plan.segmentKey(rendition, index));
    const own = bytes === undefined ? guess * seconds : bytes * 8;
    bits += own;
    // A segment of a few frames is mostly its keyframe, and says little about the rate that a player needs.
    peak = Math.max(peak, own / Math.max(1, seconds));
  }
  const average = bits / secondsOfFrame(plan.frameCount, fps);
  return { average, peak: Math.max(peak, average) };
}

/** `stored` holds the sizes of the segments that exist. Players start with the first rendition. */
export function mainPlaylist(
  plan: RenderPlan,
  renditions: readonly Rendition[],
  stored: Map<string, number>,
): string {
  const { fps } = plan.timeline.canvas;
  let floor = { average: 0, peak: 0 };
  const variants = renditions.flatMap((rendition) => {
    const size = plan.sizeOf(rendition);
    const { average, peak } = bitRates(plan, rendition, stored);
    // Players rank renditions by these, so a guess for the small one must not exceed the large one's real figure.
    floor = { average: Math.max(average, floor.average * 1.1), peak: Math.max(peak, floor.peak * 1.1) };
    const withSound = (rate: number) => Math.round(rate + soundBitsPerSecond);
    return [
      `#EXT-X-STREAM-INF:BANDWIDTH=${withSound(floor.peak)},AVERAGE-BANDWIDTH=${withSound(floor.average)},` +
        `CODECS="${codecName(size, fps)},mp4a.40.2",RESOLUTION=${size.width}x${size.height},` +
        `FRAME-RATE=${fps.toFixed(3)},AUDIO="sound"`,
      `${rendition}/list.m3u8`,
    ];
  });
  const isRendered = plan.segmentKeys('1080p').every((key) => stored.has(key));
  return lines(
    `#EXT-X-SESSION-DATA:DATA-ID="review.rendered",VALUE="${isRendered ? 'yes' : 'no'}"`,
    '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Sound",LANGUAGE="und",DEFAULT=YES,AUTOSELECT=YES,CHANNELS="2",URI="sound/list.m3u8"',
    ...variants,
  );
}

export const trackPlaylist = (partSeconds: number[]): string =>
  lines(
    `#EXT-X-TARGETDURATION:${targetSeconds}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    '#EXT-X-MAP:URI="init.mp4"',
    ...partSeconds.flatMap((seconds, index) => [`#EXTINF:${seconds.toFixed(6)},`, `${index}.m4s`]),
    '#EXT-X-ENDLIST',
  );
