import { z } from 'zod';
import { hexColor } from '../fields';
import { reviewLimits } from './reviewLimits';
import { drawingTools, pointCount, toCoordinate } from './strokes';

const coordinate = z.number().overwrite(toCoordinate);

const strokeSchema = z.object({
  color: hexColor,
  width: z
    .number()
    .positive()
    .max(reviewLimits.strokeWidth)
    .describe('Pixels on a canvas whose short side is 1080'),
  points: z
    .array(z.tuple([coordinate, coordinate]))
    .min(1)
    .max(reviewLimits.pointsPerDrawing)
    .describe('[x, y] from the top left of the canvas, clamped to 0-1'),
  tool: z
    .enum(drawingTools)
    .optional()
    .describe("What drew the points. An arrow's first point is its tail, and the second its tip"),
});

export const annotationSchema = z
  .object({ strokes: z.array(strokeSchema).max(reviewLimits.strokes) })
  .check(({ value, issues }) => {
    const maximum = reviewLimits.pointsPerDrawing;
    if (pointCount(value.strokes) > maximum)
      issues.push({ code: 'too_big', origin: 'array', maximum, inclusive: true, input: value });
  });

export type Annotation = z.infer<typeof annotationSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
