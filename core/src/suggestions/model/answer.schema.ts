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

/** Small models echo a complaint where they should invert it, so a fault is a label too. */
export const remedies: Record<string, string> = {
  'text too small': 'text bigger',
  'text too big': 'text smaller',
  'text too brief': 'text longer',
  'text too early': 'text later',
  'text too late': 'text earlier',
  'text in the way': 'text move away',
  'text cut off': 'text move inward',
  'picture too dark': 'picture brighter',
  'picture too bright': 'picture darker',
  'picture too flat': 'picture more contrast',
  'picture too dull': 'picture more color',
  'picture too colorful': 'picture less color',
  'music too loud': 'music quieter',
  'music too quiet': 'music louder',
  'sound too loud': 'sound quieter',
  'sound too quiet': 'sound louder',
  'voiceover too early': 'voiceover later',
  'voiceover too late': 'voiceover earlier',
};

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
      z.enum([...labelledAsks.keys(), ...Object.keys(remedies)]),
      z.object({ in: z.enum(['text', 'voiceover']), old: words, new: words }),
    ]),
  )
  .min(1)
  .max(3);
export type Answer = z.infer<typeof answerSchema>;

export const answerJsonSchema: object = z.toJSONSchema(answerSchema);
