import fc from 'fast-check';

/** The simplest value that a JSON schema accepts. `idFor` gives the uuid for a field's name. */
export function validValue(schema, idFor, name = '') {
  const first = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (first) return validValue(first, idFor, name);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [key, validValue(schema.properties[key], idFor, key)]),
      );
    case 'array':
      return (schema.prefixItems ?? Array(schema.minItems ?? 0).fill(schema.items)).map((item) =>
        validValue(item, idFor, name.replace(/s$/, '')),
      );
    case 'string':
      if (schema.format === 'uuid') return idFor(name);
      return (
        { email: 'someone@example.com', 'date-time': '2030-01-01T00:00:00.000Z' }[schema.format] ??
        'a'.repeat(schema.minLength ?? 1)
      );
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 0, name.startsWith('out') ? 1000 : 0);
  }
}

const awkward = fc.constantFrom(
  ...[
    null,
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; --",
    '%',
    '../..',
    '__proto__',
    '😀'.repeat(40),
    'x'.repeat(5000),
  ],
  ...[
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    -1e308,
    true,
    [],
    [null],
    {},
    '00000000-0000-4000-8000-000000000000',
    '0000-00-00T00:00:00Z',
  ],
);

/** Values that are mostly right for the schema, so that they get past its first check, with awkward ones mixed in. */
export function nearlyValid(schema, idFor, name = '') {
  const choices = schema.anyOf ?? schema.oneOf;
  let shaped = fc.constant(validValue(schema, idFor, name));
  if (choices) shaped = fc.oneof(...choices.map((choice) => nearlyValid(choice, idFor, name)));
  else if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      nearlyValid(field, idFor, key),
    ]);
    shaped = fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  } else if (schema.items)
    shaped = fc.array(nearlyValid(schema.items, idFor, name.replace(/s$/, '')), {
      minLength: schema.minItems,
      maxLength: (schema.minItems ?? 0) + 2,
    });
  return fc.oneof(
    { arbitrary: shaped, weight: schema.properties ? 12 : 3 },
    { arbitrary: awkward, weight: 1 },
  );
}
