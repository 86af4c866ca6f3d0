import type { Size } from '../timeline/canvas';
import { faceZoom, families } from './faces';
import type { FontShelf } from './fontShelf';
import { layersOf, outlineOf, roundedRectangle } from './outlines';
import { paragraphShaper, type PlacedGlyph } from './shaping';
import type { Lettering } from './textLook';
import { lineHeightEm, paddingOf, paragraphsOf, wrapParagraph } from './wrap';

/** A filled path, or with `strokeWidth` a line along it with round joins. */
export interface TitleShape {
  path: string;
  color: string;
  opacity: number;
  strokeWidth?: number;
}

/** A title as plain shapes around its centre, in pixels of the reference canvas. Its size is its box. */
export interface TitleDrawing extends Size {
  lines: string[];
  /** Bottom first. */
  shapes: TitleShape[];
  /** How far ink may lie outside the box: outlines, shadows, swashes and stacked accents. */
  bleed: number;
  /** Characters that no face has. They are drawn as empty boxes. */
  missing: string[];
}

const outlineEm = 0.08;
const shadow = { dropEm: 0.05, reachEm: 0.16, rings: 8, ringOpacity: 0.085, coreOpacity: 0.6 };
const plateRadiusEm = 0.22;
const alignShares = { left: 0, center: 0.5, right: 1 };

function backingShapes(lettering: Lettering, letters: PlacedGlyph[], path: string, box: Size): TitleShape[] {
  const { sizePt, backingColor: color } = lettering;
  switch (lettering.backing) {
    case 'none':
      return [];
    case 'outline':
      return [{ path, color, opacity: 1, strokeWidth: 2 * outlineEm * sizePt }];
    case 'plate':
      return [{ path: roundedRectangle(box.width, box.height, plateRadiusEm * sizePt), color, opacity: 1 }];
    case 'shadow': {
      // Faint strokes of growing width stand in for a blur, which every platform computes differently.
      const dropped = letters.map((one) => outlineOf({ ...one, y: one.y + shadow.dropEm * sizePt })).join('');
      const rings = Array.from({ length: shadow.rings }, (_, ring) => ({
        path: dropped,
        color,
        opacity: shadow.ringOpacity * (1 - ring / shadow.rings / 1.5),
        strokeWidth: (2 * shadow.reachEm * sizePt * (ring + 1)) / shadow.rings,
      }));
      return [...rings, { path: dropped, color, opacity: shadow.coreOpacity }];
    }
  }
}

/** The one layout, for the server, the web and phones. The shelf must be prepared for this lettering. */
export function typeset(lettering: Lettering, shelf: FontShelf): TitleDrawing {
  const { sizePt } = lettering;
  const padding = paddingOf(lettering);
  const missing = new Set<string>();
  const lines = paragraphsOf(lettering.content).flatMap((paragraph) => {
    const shaper = paragraphShaper(paragraph, lettering, shelf);
    for (const character of shaper.missing) missing.add(character);
    const spans = wrapParagraph(
      paragraph,
      lettering.maxWidth - 2 * padding.x,
      (span) => shaper.shape(span).width,
    );
    return spans.map((span) => ({ text: paragraph.slice(span.start, span.end), ...shaper.shape(span) }));
  });

  const widest = Math.max(...lines.map(({ width }) => width));
  const lineHeight = lineHeightEm * sizePt;
  const box = { width: widest + 2 * padding.x, height: lines.length * lineHeight + 2 * padding.y };

  // Capitals sit in the middle of their line, whatever other faces it holds.
  const { latin } = families[lettering.font];
  const { capHeight, unitsPerEm } = shelf.font(latin);
  const baseline = (capHeight / unitsPerEm / 2) * faceZoom(latin) * sizePt;
  const glyphs = lines.flatMap((line, row) => {
    const left = (widest - line.width) * alignShares[lettering.align] - widest / 2;
    const top = (row + 0.5 - lines.length / 2) * lineHeight + baseline;
    return line.glyphs.map((one) => ({ ...one, x: left + one.x, y: top + one.y }));
  });

  const letters = glyphs.filter(({ font }) => !font.COLR);
  const path = letters.map(outlineOf).join('');
  const emoji = glyphs.flatMap((one) =>
    layersOf(one).map(({ glyph, fill, opacity }) => ({
      path: outlineOf({ ...one, glyph }),
      color: fill,
      opacity,
    })),
  );
  const shapes = [
    ...backingShapes(lettering, letters, path, box),
    { path, color: lettering.color, opacity: 1 },
  ];
  return {
    ...box,
    lines: lines.map(({ text }) => text),
    shapes: [...shapes, ...emoji].filter((shape) => shape.path !== ''),
    bleed: 0.75 * sizePt,
    missing: [...missing],
  };
}
