import { open } from 'node:fs/promises';
import { z } from 'zod';
import type { Tensor } from './writeGguf';

const entrySchema = z.object({
  dtype: z.enum(['F32', 'BF16']),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

async function readRange(path: string, position: number, length: number): Promise<Buffer> {
  const file = await open(path);
  try {
    return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
  } finally {
    await file.close();
  }
}

/** A bfloat16 is the upper half of a float32. */
function widened({ buffer }: Buffer): Float32Array {
  const bits = new Uint32Array(new Uint16Array(buffer));
  for (let index = 0; index < bits.length; index++) bits[index] = (bits[index] ?? 0) << 16;
  return new Float32Array(bits.buffer);
}

/** The tensors of a safetensors file that `names` renames, part by part. The rest are left out. */
export async function publishedTensors(path: string, names: Record<string, string>): Promise<Tensor[]> {
  const indexLength = Number((await readRange(path, 0, 8)).readBigUInt64LE());
  const index: unknown = JSON.parse((await readRange(path, 8, indexLength)).toString());
  return Object.entries(z.record(z.string(), z.unknown()).parse(index)).flatMap(([published, entry]) => {
    const name = Object.entries(names).reduce((renamed, [from, to]) => renamed.replace(from, to), published);
    if (name === published) return [];
    const { dtype, shape, data_offsets: range } = entrySchema.parse(entry);
    const read = async () => {
      const bytes = await readRange(path, 8 + indexLength + range[0], range[1] - range[0]);
      return dtype === 'BF16' ? widened(bytes) : new Float32Array(bytes.buffer);
    };
    return { name, shape, type: shape.length > 1 ? 'Q8_0' : 'F32', read };
  });
}
