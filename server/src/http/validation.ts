import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

type Fields = Record<PropertyKey, unknown> | undefined;

/** Says whether there were any. */
function dropRefusedNulls(schema: z.core.$ZodType, data: unknown): boolean {
  const refused = (z.safeParse(schema, data).error?.issues ?? []).filter(({ path }) => {
    const holder = path.slice(0, -1).reduce((part, key) => part?.[key] as Fields, data as Fields);
    const field = path.at(-1);
    return typeof field === 'string' && holder?.[field] === null && Reflect.deleteProperty(holder, field);
  });
  return refused.length > 0;
}

/** Many languages write a field that is not set as `null`. Where that means nothing else, it counts as left out. */
export const compileValidator: typeof validatorCompiler = (route) => {
  const validate = validatorCompiler(route);
  return (data) => {
    const outcome = validate(data);
    const isRefused = typeof outcome === 'object' && 'error' in outcome;
    return isRefused && dropRefusedNulls(route.schema, data) ? validate(data) : outcome;
  };
};
