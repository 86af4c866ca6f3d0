import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { z } from 'zod';

export const readJson = async <Value>(
  folder: string,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value> => schema.parse(JSON.parse(await readFile(join(folder, name), 'utf8')));
