/** The bytes of a GGUF file, version 3: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md */

const alignment = 32;
const blockWeights = 32;
const blockBytes = 2 + blockWeights;
const valueTypes = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };
const tensorTypes = { float32: 0, eightBit: 8 };

function bytesOf(length: number, write: (bytes: Buffer) => unknown): Buffer {
  const bytes = Buffer.alloc(length);
  write(bytes);
  return bytes;
}
const uint32 = (value: number) => bytesOf(4, (bytes) => bytes.writeUInt32LE(value));
const uint64 = (value: number) => bytesOf(8, (bytes) => bytes.writeBigUInt64LE(BigInt(value)));
const string = (value: string) => Buffer.concat([uint64(Buffer.byteLength(value)), Buffer.from(value)]);
const array = (type: number, items: Buffer[]) =>
  Buffer.concat([uint32(valueTypes.array), uint32(type), uint64(items.length), ...items]);

export const ggufValue = {
  count: (value: number) => Buffer.concat([uint32(valueTypes.uint32), uint32(value)]),
  float: (value: number) =>
    Buffer.concat([uint32(valueTypes.float32), bytesOf(4, (bytes) => bytes.writeFloatLE(value))]),
  flag: (value: boolean) => Buffer.concat([uint32(valueTypes.bool), Buffer.of(Number(value))]),
  text: (value: string) => Buffer.concat([uint32(valueTypes.string), string(value)]),
  texts: (values: string[]) => array(valueTypes.string, values.map(string)),
  integers: (values: number[]) => array(valueTypes.int32, values.map(uint32)),
};

export const padded = (bytes: Buffer): Buffer =>
  Buffer.concat([bytes], Math.ceil(bytes.length / alignment) * alignment);

/** Matrices are stored in 8 bits a weight (Q8_0), and vectors in full. */
const isMatrix = (shape: number[]) => shape.length > 1;

export function ggufHeader(
  metadata: Record<string, Buffer>,
  tensors: { name: string; shape: number[] }[],
): Buffer {
  const entries = Object.entries(metadata);
  const parts = [Buffer.from('GGUF'), uint32(3), uint64(tensors.length), uint64(entries.length)];
  for (const [key, value] of entries) parts.push(string(key), value);
  let offset = 0;
  for (const { name, shape } of tensors) {
    const type = isMatrix(shape) ? tensorTypes.eightBit : tensorTypes.float32;
    parts.push(string(name), uint32(shape.length), ...[...shape].reverse().map(uint64));
    parts.push(uint32(type), uint64(offset));
    const weights = shape.reduce((product, side) => product * side);
    const bytes = isMatrix(shape) ? (weights / blockWeights) * blockBytes : weights * 4;
    offset += Math.ceil(bytes / alignment) * alignment;
  }
  return padded(Buffer.concat(parts));
}

/** A positive number as a 16-bit float, and the value that those bits stand for. */
function toHalf(value: number) {
  const exponent = Math.max(-14, Math.floor(Math.log2(value)));
  const steps = Math.ceil(value / 2 ** (exponent - 10));
  return { bits: (exponent + 14) * 1024 + steps, value: steps * 2 ** (exponent - 10) };
}

export function ggufTensor(weights: Float32Array, shape: number[]): Buffer {
  if (!isMatrix(shape)) return Buffer.from(weights.buffer);
  const blocks = Buffer.alloc((weights.length / blockWeights) * blockBytes);
  for (let first = 0, at = 0; first < weights.length; first += blockWeights, at += blockBytes) {
    let largest = 0;
    for (let i = 0; i < blockWeights; i++) largest = Math.max(largest, Math.abs(weights[first + i] ?? 0));
    if (largest === 0) continue;
    const scale = toHalf(largest / 127);
    blocks.writeUInt16LE(scale.bits, at);
    for (let i = 0; i < blockWeights; i++)
      blocks[at + 2 + i] = Math.floor((weights[first + i] ?? 0) / scale.value + 0.5);
  }
  return blocks;
}
