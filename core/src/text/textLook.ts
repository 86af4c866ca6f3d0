import { canvasSize } from '../timeline/canvas';
import { textDefaults } from '../timeline/options';
import type { Canvas, TextItem } from '../timeline/timeline.schema';
import { contrastingColor } from './contrast';

/** All that decides a title's shapes, wherever it is put. Lengths are pixels on the reference canvas. */
export interface Lettering extends Required<Pick<TextItem, LetteringField>> {
  /** The widest that the title's box may be. */
  maxWidth: number;
}
type LetteringField = 'content' | 'sizePt' | 'color' | 'font' | 'align' | 'backing' | 'backingColor';

/** All that decides a title's pixels on a canvas of a given size. */
export type TextLook = Lettering & Pick<TextItem, 'x' | 'y'>;

export const letteringOf = (text: TextItem, canvas: Canvas): Lettering => ({
  content: text.content,
  sizePt: text.sizePt,
  color: text.color,
  font: text.font ?? textDefaults.font,
  align: text.align ?? textDefaults.align,
  backing: text.backing ?? textDefaults.backing,
  backingColor: text.backingColor ?? contrastingColor(text.color),
  // Not the output's own width, whose rounding would let 720p and 1080p break lines differently.
  maxWidth: (text.wrapWidth ?? textDefaults.wrapWidth) * canvasSize(canvas).width,
});

export const textLook = (text: TextItem, canvas: Canvas): TextLook => ({
  ...letteringOf(text, canvas),
  x: text.x,
  y: text.y,
});
