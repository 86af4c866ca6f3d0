import bidiFactory from 'bidi-js';
import type { Font, Glyph, GlyphRun } from 'fontkit';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { faceZoom, families, type FaceId } from './faces';
import type { FontShelf } from './fontShelf';
import type { Lettering } from './textLook';
import type { Span } from './wrap';

declare module 'fontkit' {
  interface Font {
    /** fontkit takes glyphs as well as a string, though its types leave that out. */
    layout(glyphs: Glyph[]): GlyphRun;
  }
}

const bidi = bidiFactory();

/** Without it, Playfair's "50%" reads as "5o%". */
const liningFigures = 'lnum';

/** `x` and `y` are pixels from the left end of the baseline; `scale` turns font units into pixels. */
export interface PlacedGlyph {
  font: Font;
  glyph: Glyph;
  x: number;
  y: number;
  scale: number;
}

export interface ShapedLine {
  glyphs: PlacedGlyph[];
  width: number;
}

/** Letters of one face and one direction. Odd levels run right to left. */
interface Run {
  letters: string;
  face: FaceId;
  level: number;
}

/** Rule L2 of the Unicode bidirectional algorithm: reverse each stretch of deeper runs, innermost first. */
function inVisualOrder(runs: Run[], level = 0): Run[] {
  const stretches: Run[][] = [];
  for (const run of runs) {
    const open = stretches.at(-1);
    if (run.level > level && open?.some((other) => other.level > level)) open.push(run);
    else stretches.push([run]);
  }
  if (level % 2 === 1) stretches.reverse();
  return stretches.flatMap((stretch) =>
    stretch.some((run) => run.level > level) ? inVisualOrder(stretch, level + 1) : stretch,
  );
}

/** The font joins a sequence only with every U+FE0F in place. Keyboards omit some, and fontkit drops a string's. */
function shapeEmoji(font: Font, emoji: string): GlyphRun {
  const bare = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\ufe0f|\p{Emoji_Modifier})/gu;
  const signs = [...emoji.replace(bare, '$&\ufe0f')];
  return font.layout(signs.map((sign) => font.glyphForCodePoint(sign.codePointAt(0) ?? 0)));
}

/** Chooses each character's face and direction once; `shape` then sets any part of the paragraph. */
export function paragraphShaper(paragraph: string, { font: family, sizePt }: Lettering, shelf: FontShelf) {
  // bidi-js reads UTF-16 units, and would take the halves of an emoji for left-to-right letters.
  const { levels } = bidi.getEmbeddingLevels(paragraph.replace(/[\u{1f000}-\u{1faff}]/gu, '**'));
  const characters = Array.from(graphemeSegments(paragraph), ({ segment, index }) => ({
    segment,
    index,
    face: shelf.faceFor(segment, family),
    level: levels[index] ?? 0,
  }));

  function runsOf({ start, end }: Span): Run[] {
    const runs: Run[] = [];
    for (const { segment, index, face = families[family].latin, level } of characters) {
      if (index < start || index >= end) continue;
      const letters = level % 2 === 1 ? (bidi.getMirroredCharacter(segment) ?? segment) : segment;
      const open = runs.at(-1);
      if (open?.face === face && open.level === level && face !== 'emoji') open.letters += letters;
      else runs.push({ letters, face, level });
    }
    return inVisualOrder(runs);
  }

  function shape(span: Span): ShapedLine {
    const placed: PlacedGlyph[] = [];
    let width = 0;
    for (const { letters, face, level } of runsOf(span)) {
      const font = shelf.font(face);
      const scale = (sizePt * faceZoom(face)) / font.unitsPerEm;
      const { glyphs, positions } =
        face === 'emoji'
          ? shapeEmoji(font, letters)
          : font.layout(letters, [liningFigures], null, null, level % 2 === 1 ? 'rtl' : 'ltr');
      positions.forEach(({ xOffset, yOffset, xAdvance }, at) => {
        const glyph = glyphs[at];
        if (glyph) placed.push({ font, glyph, x: width + xOffset * scale, y: -yOffset * scale, scale });
        width += xAdvance * scale;
      });
    }
    return { glyphs: placed, width };
  }

  return { shape, missing: characters.filter(({ face }) => !face).map(({ segment }) => segment) };
}
