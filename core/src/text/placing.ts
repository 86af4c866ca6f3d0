import { clamp } from '../clamp';
import { limits } from '../limits';
import { canvasRatio, type Size } from '../timeline/canvas';
import { textDefaults } from '../timeline/options';
import type { Canvas, TextItem } from '../timeline/timeline.schema';

/** What a gesture on the stage does to a title. All places and sizes are shares of the canvas. */

type Place = Pick<TextItem, 'x' | 'y'>;
export type Guide = 'centre' | 'edge';

const tidy = (share: number) => Math.round(share * 10_000) / 10_000;
const tidyWrapWidth = (share: number) => tidy(clamp(share, 0.1, 1));

/** Margins to keep clear. Apps for upright video lay their own bars and captions over its top and bottom. */
export const safeMargins = (canvas: Canvas) =>
  canvasRatio(canvas) < 0.7
    ? { side: 0.05, top: 0.12, bottom: 0.2 }
    : { side: 0.05, top: 0.05, bottom: 0.05 };

function snap(wanted: number, length: number, [before, after]: [number, number], reach: number) {
  const stops: { at: number; guide: Guide }[] = [
    { at: 0.5, guide: 'centre' },
    { at: before + length / 2, guide: 'edge' },
    { at: 1 - after - length / 2, guide: 'edge' },
  ];
  const stop = stops.find(({ at }) => Math.abs(at - wanted) <= reach);
  return { at: tidy(clamp(stop?.at ?? wanted, 0, 1)), guide: stop?.guide };
}

/** Draws a title's centre to the middle of the canvas, or else its box to the safe zone's edge, within `reach`. */
export function snapTitle(wanted: Place, box: Size, reach: Size, canvas: Canvas) {
  const { side, top, bottom } = safeMargins(canvas);
  const across = snap(wanted.x, box.width, [side, side], reach.width);
  const down = snap(wanted.y, box.height, [top, bottom], reach.height);
  return { place: { x: across.at, y: down.at }, guides: { x: across.guide, y: down.guide } };
}

export const nudgeTitle = ({ x, y }: Place, by: Place): Place => ({
  x: tidy(clamp(x + by.x, 0, 1)),
  y: tidy(clamp(y + by.y, 0, 1)),
});

/** A title that wraps takes its wrap width along, so that its lines break as before. */
export function scaleTitle(text: TextItem, factor: number, wraps: boolean): Partial<TextItem> {
  const sizePt = Math.round(clamp(text.sizePt * factor, limits.textSizePt.min, limits.textSizePt.max));
  if (!wraps) return { sizePt };
  return {
    sizePt,
    wrapWidth: tidyWrapWidth(((text.wrapWidth ?? textDefaults.wrapWidth) * sizePt) / text.sizePt),
  };
}

export const rewrapTitle = (width: number): Partial<TextItem> => ({ wrapWidth: tidyWrapWidth(width) });
