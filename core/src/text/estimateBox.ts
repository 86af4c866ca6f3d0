import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { canvasSize } from '../timeline/canvas';
import type { Canvas, TextItem } from '../timeline/timeline.schema';
import { families, isFullWidth } from './faces';
import { letteringOf } from './textLook';
import { lineHeightEm, paddingOf, paragraphsOf, wrapParagraph } from './wrap';

/** Shares of the canvas, from its top left. */
export interface TextBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

const kindOf = (grapheme: string) =>
  /[ .,:;!'|ijlI]/.test(grapheme) ? 'thin' : /[\p{Lu}%@&]/u.test(grapheme) ? 'capital' : 'small';

/** Where a title lies, by the real wrapping rules but from average letter widths, so it needs no font file. */
export function estimateTextBox(text: TextItem, canvas: Canvas): TextBox {
  const lettering = letteringOf(text, canvas);
  const padding = paddingOf(lettering);
  const { ems } = families[lettering.font];
  const widthOf = (letters: string) =>
    Array.from(splitGraphemes(letters)).reduce(
      (sum, grapheme) => sum + (isFullWidth(grapheme) ? 1 : ems[kindOf(grapheme)]),
      0,
    ) * text.sizePt;

  const lineWidths = paragraphsOf(text.content).flatMap((paragraph) => {
    const spanWidth = ({ start, end }: { start: number; end: number }) =>
      widthOf(paragraph.slice(start, end));
    return wrapParagraph(paragraph, lettering.maxWidth - 2 * padding.x, spanWidth).map(spanWidth);
  });
  const size = canvasSize(canvas);
  const width = (Math.max(...lineWidths) + 2 * padding.x) / size.width;
  const height = (lineWidths.length * lineHeightEm * text.sizePt + 2 * padding.y) / size.height;
  return { left: text.x - width / 2, top: text.y - height / 2, width, height };
}
