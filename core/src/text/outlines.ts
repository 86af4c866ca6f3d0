import type { Glyph, PathCommand } from 'fontkit';
import type { PlacedGlyph } from './shaping';

const svgCommands: Record<PathCommand['command'], string> = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

const rounded = (value: number) => Math.round(value * 100) / 100;

/** SVG path data. A font's y axis points up, and the canvas's down. */
export function outlineOf({ glyph, x, y, scale }: PlacedGlyph): string {
  const place = (value: number, at: number) => rounded(at % 2 === 0 ? x + value * scale : y - value * scale);
  return glyph.path.commands
    .map(({ command, args }) => svgCommands[command] + args.map(place).join(' '))
    .join('');
}

/** The colored shapes of an emoji, bottom first. */
export function layersOf({ font, glyph }: PlacedGlyph): { glyph: Glyph; fill: string; opacity: number }[] {
  const first = font.COLR?.baseGlyphRecord.find(({ gid }) => gid === glyph.id)?.firstLayerIndex;
  if (first === undefined) return [];
  return (glyph.layers ?? []).map(({ color: { red, green, blue, alpha } }, at) => ({
    // In a WOFF2 file, `layers` gives a layer's glyph only the first time that anything uses it.
    glyph: font.getGlyph(font.COLR?.layerRecords[first + at]?.gid ?? 0),
    fill: `rgb(${red},${green},${blue})`,
    opacity: alpha / 255,
  }));
}

/** Centred on the origin. */
export function roundedRectangle(width: number, height: number, radius: number): string {
  const [x, y, r] = [rounded(width / 2), rounded(height / 2), rounded(radius)];
  const [inX, inY] = [rounded(x - r), rounded(y - r)];
  const cornerTo = (toX: number, toY: number) => `A${r} ${r} 0 0 1 ${toX} ${toY}`;
  return (
    `M${-inX} ${-y}H${inX}${cornerTo(x, -inY)}V${inY}${cornerTo(inX, y)}` +
    `H${-inX}${cornerTo(-x, inY)}V${-inY}${cornerTo(-inX, -y)}Z`
  );
}
