import type { Canvas } from './timeline.schema';

export interface Size {
  width: number;
  height: number;
}

/** Text sizes and stroke widths are pixels on a canvas with this short side. */
export const referenceShortSide = 1080;

const namedRatios = { '9:16': 9 / 16, '1:1': 1, '4:5': 4 / 5, '16:9': 16 / 9 };

/** Width over height. */
export const canvasRatio = (canvas: Canvas): number =>
  canvas.aspect === 'source' ? canvas.sourceRatio : namedRatios[canvas.aspect];

/** Both sides are even, as H.264 needs. */
export function canvasSize(canvas: Canvas, shortSide: number = referenceShortSide): Size {
  const ratio = canvasRatio(canvas);
  const longSide = 2 * Math.round((shortSide * Math.max(ratio, 1 / ratio)) / 2);
  return ratio >= 1 ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide };
}
