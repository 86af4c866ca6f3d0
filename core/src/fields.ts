import { z } from 'zod';
import { characterCount, limits } from './limits';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/gu;

const invisible = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Text that a person typed: trimmed, with plain line ends, and `min` to `max` characters long. */
export const typedText = (min: number, max: number) =>
  z
    .string()
    .overwrite((text) => text.replace(unstorable, '').replace(/\r\n?/g, '\n').trim())
    .overwrite((text) => (invisible.test(text) ? '' : text))
    .check(({ value, issues }) => {
      const count = characterCount(value);
      const issue = { origin: 'string', inclusive: true, input: value };
      if (count < min) issues.push({ ...issue, code: 'too_small', minimum: min });
      if (count > max) issues.push({ ...issue, code: 'too_big', maximum: max });
    })
    .meta({ minLength: min, maxLength: max });

/** As `typedText`, on one line. */
export const typedLine = (min: number, max: number) =>
  typedText(min, max).overwrite((text) => text.replace(/\s*[\n\t]\s*/g, ' '));

/** NFKC turns the full-width letters of a Japanese keyboard into plain ones. Mail apps copy `Name <address>`. */
export const emailAddress = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => /^[^<>]*<([^<>]+)>\s*$/.exec(text)?.[1] ?? text)
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const personName = typedLine(1, limits.personNameLength);
export const uuid = z.uuid();
export const timeMs = z
  .int()
  .min(0)
  .max(limits.videoMs + 1000);
export const fraction = z.number().min(0).max(1);
export const hexColor = z.string().regex(/^#(?:[\da-fA-F]{3}|[\da-fA-F]{6})$/);

/** A moment in an answer. The server hands over a Date; the client receives ISO 8601 text. */
export const timestamp = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});
