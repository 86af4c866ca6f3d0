import type { Clip, ColorAdjustment } from '@core/timeline/timeline.schema';

const sum = (a: number, b = 0) => Math.max(-1, Math.min(1, a + b));

export const colorOfClip = (whole: ColorAdjustment, clip?: Clip): ColorAdjustment => ({
  brightness: sum(whole.brightness, clip?.color?.brightness),
  contrast: sum(whole.contrast, clip?.color?.contrast),
  saturation: sum(whole.saturation, clip?.color?.saturation),
});
