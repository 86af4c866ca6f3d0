/** GGUF, version 3: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md */
import { rename, writeFile } from 'node:fs/promises';
import { eightBit } from './eightBit';

const alignment = 32;
const valueTypes = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };
const tensorTypes = {
  F32: { id: 0, bytesPerValue: 4, encode: ({ buffer }: Float32Array) => Buffer.from(buffer) },
  Q8_0: { id: 8, ...eightBit },
};

const uint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const uint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const float32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const string = (value: string) => Buffer.concat([uint64(Buffer.byteLength(value)), Buffer.from(value)]);
const array = (type: number, items: Buffer[]) =>
  Buffer.concat([uint32(valueTypes.array), uint32(type), uint64(items.length), Buffer.concat(items)]);
const paddingAfter = (length: number) => Buffer.alloc((alignment - (length % alignment)) % alignment);

export const ggufValue = {
  count: (value: number) => Buffer.concat([uint32(valueTypes.uint32), uint32(value)]),
  float: (value: number) => Buffer.concat([uint32(valueTypes.float32), float32(value)]),
  flag: (value: boolean) => Buffer.concat([uint32(valueTypes.bool), Buffer.of(Number(value))]),
  text: (value: string) => Buffer.concat([uint32(valueTypes.string), string(value)]),
  texts: (values: string[]) => array(valueTypes.string, values.map(string)),
  integers: (values: number[]) => array(valueTypes.int32, values.map(uint32)),
  floats: (values: number[]) => array(valueTypes.float32, values.map(float32)),
};

export interface Tensor {
  name: string;
  shape: number[];
  type: keyof typeof tensorTypes;
  /** A model is larger than memory, so one tensor is read at a time. */
  read: () => Promise<Float32Array>;
}

function headerOf(metadata: Record<string, Buffer>, tensors: Tensor[]): Buffer {
  const entries = Object.entries(metadata);
  const parts: Buffer[] = [Buffer.from('GGUF'), uint32(3), uint64(tensors.length), uint64(entries.length)];
  for (const [key, value] of entries) parts.push(string(key), value);
  let offset = 0;
  for (const { name, type, shape } of tensors) {
    parts.push(string(name), uint32(shape.length), ...[...shape].reverse().map(uint64));
    parts.push(uint32(tensorTypes[type].id), uint64(offset));
    const length = shape.reduce((product, side) => product * side, tensorTypes[type].bytesPerValue);
    offset += length + paddingAfter(length).length;
  }
  return Buffer.concat(parts);
}

/** A file under its own name is always whole. */
export async function writeGguf(
  path: string,
  metadata: Record<string, Buffer>,
  tensors: Tensor[],
): Promise<void> {
  const padded = (block: Buffer) => [block, paddingAfter(block.length)];
  async function* blocks() {
    yield* padded(headerOf(metadata, tensors));
    for (const { type, read } of tensors) yield* padded(tensorTypes[type].encode(await read()));
  }
  const partial = `${path}.partial`;
  await writeFile(partial, blocks());
  await rename(partial, path);
}
