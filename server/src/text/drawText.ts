import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { faceFiles } from '@core/text/faces';
import { FontShelf } from '@core/text/fontShelf';
import type { TextLook } from '@core/text/textLook';
import { typeset } from '@core/text/typeset';
import { referenceShortSide, type Size } from '@core/timeline/canvas';

/** Part of every cache key that holds a title. Change it when a font or a rule of the layout changes. */
export const textRevision = 'text-1';

/** A PNG with straight alpha, and the pixels of the canvas that it covers. All four numbers are even. */
export interface DrawnText extends Size {
  png: Buffer;
  left: number;
  top: number;
}

const { resolve } = createRequire(import.meta.url);
const shelf = new FontShelf((face) => readFile(resolve(faceFiles[face])));

/** Even, so that the picture lines up with the video's half-size color planes. */
function evenRange(centre: number, reach: number, limit: number) {
  const start = Math.max(0, 2 * Math.floor((centre - reach) / 2));
  return { start, length: Math.min(limit, 2 * Math.ceil((centre + reach) / 2)) - start };
}

/** Draws a title for a canvas of the given size, or nothing if it has no ink. Time and fade are the caller's. */
export async function drawText(look: TextLook, canvas: Size): Promise<DrawnText | undefined> {
  await shelf.prepare(look);
  const { shapes, width, height, bleed } = typeset(look, shelf);
  if (shapes.length === 0) return undefined;

  const scale = Math.min(canvas.width, canvas.height) / referenceShortSide;
  const [centreX, centreY] = [look.x * canvas.width, look.y * canvas.height];
  const across = evenRange(centreX, (width / 2 + bleed) * scale, canvas.width);
  const down = evenRange(centreY, (height / 2 + bleed) * scale, canvas.height);

  const picture = createCanvas(across.length, down.length);
  const pen = picture.getContext('2d');
  pen.setTransform(scale, 0, 0, scale, centreX - across.start, centreY - down.start);
  pen.lineJoin = 'round';
  for (const { path, color, opacity, strokeWidth } of shapes) {
    pen.globalAlpha = opacity;
    if (strokeWidth === undefined) {
      pen.fillStyle = color;
      pen.fill(new Path2D(path));
    } else {
      pen.strokeStyle = color;
      pen.lineWidth = strokeWidth;
      pen.stroke(new Path2D(path));
    }
  }
  const png = await picture.encode('png');
  return { png, left: across.start, top: down.start, width: across.length, height: down.length };
}
