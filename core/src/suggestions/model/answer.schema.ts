import { z } from 'zod';
import { places, plainChanges, type Ask } from '../intent';

const colors = [
  'red',
  'orange',
  'yellow',
  'gold',
  'green',
  'teal',
  'blue',
  'navy',
  'purple',
  'pink',
  'white',
  'black',
  'grey',
];

/** An answer is a list of labels, because on a CPU every token of it costs as much as ten of the question. */
export const labelledAsks = new Map<string, Ask | undefined>([
  ...Object.entries(plainChanges).flatMap(([about, changes]) =>
    changes.map((change): [string, Ask] => [`${about} ${change}`, { about, change } as Ask]),
  ),
  ...places.map((to): [string, Ask] => [`text move ${to}`, { about: 'text', change: 'move', to }]),
  ...colors.map((to): [string, Ask] => [`text color ${to}`, { about: 'text', change: 'color', to }]),
  ...['praise', 'question', 'other'].map((kind): [string, undefined] => [`none ${kind}`, undefined]),
]);

const words = z.string().max(160);

/** A model can answer nothing else. New words come as an object, whose `old` is empty for an addition. */
export const answerSchema = z
  .array(
    z.xor([
      z.enum([...labelledAsks.keys()]),
      z.object({ in: z.enum(['text', 'voiceover']), old: words, new: words }),
    ]),
  )
  .min(1)
  .max(3);
export type Answer = z.infer<typeof answerSchema>;

export const answerJsonSchema: object = z.toJSONSchema(answerSchema);
