import { neutralColor } from '../timeline/options';
import type { ColorAdjustment } from '../timeline/timeline.schema';

/** A clip's own color adds to the whole video's. No amount goes below -1, where a CSS filter ends. */
export function combinedColor(whole: ColorAdjustment, own: ColorAdjustment = neutralColor): ColorAdjustment {
  const sum = (field: keyof ColorAdjustment) => Math.max(-1, Number((whole[field] + own[field]).toFixed(6)));
  return { brightness: sum('brightness'), contrast: sum('contrast'), saturation: sum('saturation') };
}

/**
 * The three CSS filters are linear, so in YUV they are one gain and offset for luma and one gain for chroma.
 * They differ only where CSS clips red, green or blue between two filters. This tells whether that stays unseen.
 */
export function worksInYuv({ brightness, contrast, saturation }: ColorAdjustment): boolean {
  const pastWhite = Math.max(0, (0.5 + brightness) * (1 + contrast) - 0.5);
  const pastRange = Math.max(pastWhite, contrast / 2);
  const pulledBack = Math.max(0, brightness) * Math.max(0, -contrast) + pastRange * Math.max(0, -saturation);
  return pastRange <= 0.25 && pulledBack <= 0.03;
}
