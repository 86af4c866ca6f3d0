import { z } from 'zod';
import { fraction, timeMs } from '../fields';
import { limits } from '../limits';
import { speechSchema, textSchema } from '../timeline/timeline.schema';

const targetId = textSchema.shape.id;
const set = <const Field extends string, Value extends z.ZodType>(fields: Field[], value: Value) =>
  z.object({ op: z.literal('set'), targetId, field: z.enum(fields), value });
const range = z.object({ startMs: timeMs, endMs: timeMs });

/**
 * `targetId` is an element's id, or `color` for the whole picture, `music`, or `clips` for all the footage.
 * Times are those of the version that the patch was made for.
 */
export const patchSchema = z.discriminatedUnion('op', [
  z.discriminatedUnion('field', [
    set(['x', 'y'], fraction),
    set(['position'], z.object({ x: fraction, y: fraction })),
    set(['sizePt'], textSchema.shape.sizePt),
    set(['color'], textSchema.shape.color),
    set(['content'], textSchema.shape.content),
    set(['text'], speechSchema.shape.text),
    set(['startMs', 'endMs'], timeMs),
    set(['timing'], range),
    set(['volume'], z.number().min(0).max(limits.clipVolume)),
    set(['brightness', 'contrast', 'saturation'], z.number().min(-1).max(1)),
  ]),
  z.discriminatedUnion('field', [
    z.object({ op: z.literal('add'), targetId, field: z.literal('texts'), value: textSchema }),
    z.object({ op: z.literal('add'), targetId, field: z.literal('speech'), value: speechSchema }),
  ]),
  z.object({
    op: z.literal('remove'),
    targetId,
    field: z.enum(['texts', 'speech', 'music']),
    value: z.null(),
  }),
  z.object({ op: z.literal('cut'), targetId: z.literal('clips'), field: z.literal('clips'), value: range }),
]);

export type Patch = z.infer<typeof patchSchema>;
export type SetPatch = Extract<Patch, { op: 'set' }>;
