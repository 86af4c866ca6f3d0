/** GGUF, version 3: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md */
import { rename, writeFile } from 'node:fs/promises';
import { z } from 'zod';

const alignment = 32;
const valueTypes = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };
const tensorTypes = { F32: 0, BF16: 30 };

const uint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const uint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const float32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const string = (value: string) => Buffer.concat([uint64(Buffer.byteLength(value)), Buffer.from(value)]);
const array = (type: number, items: Buffer[]) =>
  Buffer.concat([uint32(valueTypes.array), uint32(type), uint64(items.length), Buffer.concat(items)]);
const paddingAfter = ({ length }: Buffer) => Buffer.alloc((alignment - (length % alignment)) % alignment);

export const ggufValue = {
  count: (value: number) => Buffer.concat([uint32(valueTypes.uint32), uint32(value)]),
  float: (value: number) => Buffer.concat([uint32(valueTypes.float32), float32(value)]),
  flag: (value: boolean) => Buffer.concat([uint32(valueTypes.bool), Buffer.of(Number(value))]),
  text: (value: string) => Buffer.concat([uint32(valueTypes.string), string(value)]),
  texts: (values: string[]) => array(valueTypes.string, values.map(string)),
  integers: (values: number[]) => array(valueTypes.int32, values.map(uint32)),
  floats: (values: number[]) => array(valueTypes.float32, values.map(float32)),
};

interface Tensor {
  name: string;
  dtype: keyof typeof tensorTypes;
  shape: number[];
  bytes: Buffer;
}

const tensorEntry = z.object({
  dtype: z.enum(['F32', 'BF16']),
  shape: z.array(z.int()),
  data_offsets: z.tuple([z.int(), z.int()]),
});

/** The tensors of a safetensors file that `names` renames, part by part. The rest are left out. */
export function readSafetensors(file: Buffer, names: Record<string, string>): Tensor[] {
  const dataStart = 8 + Number(file.readBigUInt64LE());
  const index = z.record(z.string(), z.unknown()).parse(JSON.parse(file.toString('utf8', 8, dataStart)));
  return Object.entries(index).flatMap(([published, entry]) => {
    const name = Object.entries(names).reduce((renamed, [from, to]) => renamed.replace(from, to), published);
    if (name === published) return [];
    const { data_offsets: offsets, ...tensor } = tensorEntry.parse(entry);
    return { ...tensor, name, bytes: file.subarray(dataStart + offsets[0], dataStart + offsets[1]) };
  });
}

/** A file under its own name is always whole. */
export async function writeGguf(
  path: string,
  metadata: Record<string, Buffer>,
  tensors: Tensor[],
): Promise<void> {
  const entries = Object.entries(metadata);
  const parts: Buffer[] = [Buffer.from('GGUF'), uint32(3), uint64(tensors.length), uint64(entries.length)];
  for (const [key, value] of entries) parts.push(string(key), value);
  let offset = 0;
  for (const { name, dtype, shape, bytes } of tensors) {
    parts.push(string(name), uint32(shape.length), ...[...shape].reverse().map(uint64));
    parts.push(uint32(tensorTypes[dtype]), uint64(offset));
    offset += bytes.length + paddingAfter(bytes).length;
  }
  const blocks = [Buffer.concat(parts), ...tensors.map(({ bytes }) => bytes)];
  const partial = `${path}.partial`;
  await writeFile(
    partial,
    blocks.flatMap((block) => [block, paddingAfter(block)]),
  );
  await rename(partial, path);
}
