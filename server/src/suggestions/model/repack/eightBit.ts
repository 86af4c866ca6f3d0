import { setFloat16 } from '@petamoriken/float16';

const blockValues = 32;
const blockBytes = 2 + blockValues;

/** llama.cpp's Q8_0: each block is a float16 scale, and its values as signed bytes. */
export const eightBit = {
  bytesPerValue: blockBytes / blockValues,
  encode(values: Float32Array): Buffer {
    const bytes = new Int8Array((values.length / blockValues) * blockBytes);
    const view = new DataView(bytes.buffer);
    for (let from = 0, to = 0; from < values.length; from += blockValues, to += blockBytes) {
      let largest = 0;
      for (let at = 0; at < blockValues; at++) largest = Math.max(largest, Math.abs(values[from + at] ?? 0));
      setFloat16(view, to, largest / 127, true);
      const steps = largest && 127 / largest;
      for (let at = 0; at < blockValues; at++)
        bytes[to + 2 + at] = Math.floor((values[from + at] ?? 0) * steps + 0.5);
    }
    return Buffer.from(bytes.buffer);
  },
};
