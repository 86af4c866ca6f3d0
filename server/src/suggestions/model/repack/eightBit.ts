import { Float16Array } from '@petamoriken/float16';

const blockValues = 32;
const blockBytes = 2 + blockValues;

/** llama.cpp's Q8_0: each block is a float16 scale, and its values as signed bytes. */
export const eightBit = {
  bytesPerValue: blockBytes / blockValues,
  encode(values: Float32Array): Buffer {
    const scales = new Float64Array(values.length / blockValues);
    const bytes = new Int8Array(scales.length * blockBytes);
    for (let from = 0, to = 0; from < values.length; from += blockValues, to += blockBytes) {
      let largest = 0;
      for (let at = 0; at < blockValues; at++) largest = Math.max(largest, Math.abs(values[from + at] ?? 0));
      scales[from / blockValues] = largest / 127;
      const steps = largest && 127 / largest;
      for (let at = 0; at < blockValues; at++)
        bytes[to + 2 + at] = Math.floor((values[from + at] ?? 0) * steps + 0.5);
    }
    // All at once, since converting them one by one takes most of a model's repacking.
    const halves = new Uint16Array(bytes.buffer);
    new Uint16Array(new Float16Array(scales).buffer).forEach((bits, block) => {
      halves[(block * blockBytes) / 2] = bits;
    });
    return Buffer.from(bytes.buffer);
  },
};
