import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { annotationSchema } from './annotation.schema';
import { reviewLimits } from './reviewLimits';
import { drawingTools, strokePath, strokePoints, type Point } from './strokes';

const portrait = { width: 1080, height: 1920 };
const nearCanvas = fc.double({ min: -0.5, max: 1.5, noNaN: true });
const path = fc.array(fc.tuple(nearCanvas, nearCanvas), { minLength: 1, maxLength: 60 });
const stroke = (points: Point[]) => ({ color: '#ff0000', width: 8, points });

describe('strokes', () => {
  it('turns any path of any tool into a stroke that the server stores unchanged', () => {
    fc.assert(
      fc.property(fc.constantFrom(...drawingTools), path, (tool, points) => {
        const annotation = { strokes: [stroke(strokePoints(tool, points, portrait))] };
        expect(annotationSchema.parse(annotation)).toEqual(annotation);
      }),
    );
  });

  it('keeps only the ends and corners of a pen line', () => {
    const across = Array.from({ length: 51 }, (_, step): Point => [step / 100, 0.25]);
    const down = Array.from({ length: 50 }, (_, step): Point => [0.5, 0.26 + step / 100]);
    expect(strokePoints('pen', [...across, ...down], portrait).join(' ')).toBe('0,0.25 0.5,0.25 0.5,0.75');
  });

  it('gives an arrow barbs of equal length on a canvas that is not square', () => {
    const [tail, tip, left, , right] = strokePoints(
      'arrow',
      [
        [0.1, 0.1],
        [0.6, 0.5],
      ],
      portrait,
    );
    const length = ([x, y]: Point) => Math.hypot((x - 0.6) * portrait.width, (y - 0.5) * portrait.height);
    expect([tail, tip].join(' ')).toBe('0.1,0.1 0.6,0.5');
    expect(length(left as Point)).toBeCloseTo(70, 0);
    expect(length(right as Point)).toBeCloseTo(70, 0);
  });

  it('closes a box, and draws a tap as a dot', () => {
    const box = strokePoints(
      'box',
      [
        [0.1, 0.2],
        [0.9, 0.9],
        [0.3, 0.4],
      ],
      portrait,
    );
    expect(box.join(' ')).toBe('0.1,0.2 0.3,0.2 0.3,0.4 0.1,0.4 0.1,0.2');
    expect(strokePath([[0.5, 0.5]], portrait)).toBe('M540.0 960.0h0.1');
  });

  it('clamps coordinates, and refuses a drawing that is too large in all', () => {
    expect(annotationSchema.parse({ strokes: [stroke([[-3, 1.2]])] }).strokes[0]?.points).toEqual([[0, 1]]);
    const half = stroke(Array.from({ length: reviewLimits.pointsPerDrawing / 2 }, (): Point => [0, 0]));
    expect(annotationSchema.safeParse({ strokes: [half, half] }).success).toBe(true);
    expect(annotationSchema.safeParse({ strokes: [half, half, stroke([[0, 0]])] }).success).toBe(false);
  });
});
