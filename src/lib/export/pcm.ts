'worklet';
import type { BitDepth } from '../model/schema';

export function bytesPerSample(depth: BitDepth): number {
  return depth === '32f' ? 4 : depth / 8;
}

function writeFloats(out: Float32Array, samples: Float32Array, first: number, stride: number) {
  for (let n = 0, at = first, size = samples.length; n < size; n++, at += stride) {
    out[at] = samples[n];
  }
}

function writeIntegers(
  out: Uint8Array,
  samples: Float32Array,
  first: number,
  stride: number,
  bits: 16 | 24,
) {
  const fullScale = 2 ** (bits - 1) - 1;
  const wide = bits === 24;
  for (let n = 0, at = first, size = samples.length; n < size; n++, at += stride) {
    const sample = samples[n];
    // A table may pass ±1 by up to 1e-6 without being normalised, which would wrap at 24 bits.
    const limited = sample > 1 ? 1 : sample < -1 ? -1 : sample;
    const value = (limited * fullScale + (sample < 0 ? -0.5 : 0.5)) | 0;
    out[at] = value;
    out[at + 1] = value >> 8;
    if (wide) out[at + 2] = value >> 16;
  }
}

/** Interleaves the channels into `file`, little-endian, from an `offset` that divides by 4. */
export function writePcm(
  file: Uint8Array,
  offset: number,
  channels: Float32Array[],
  depth: BitDepth,
) {
  const width = bytesPerSample(depth);
  channels.forEach((samples, channel) => {
    if (depth === '32f') {
      writeFloats(new Float32Array(file.buffer, offset), samples, channel, channels.length);
    } else {
      writeIntegers(file, samples, offset + channel * width, channels.length * width, depth);
    }
  });
}
