'worklet';
// Stored work must sound the same for ever, so nothing in this file may change its output.

/** 2^32 divided by the golden ratio: an odd stride that spreads neighbouring counters apart. */
const STRIDE = 0x9e3779b9 | 0;

/** Derives an unrelated seed for each `branch`, with MurmurHash3's finalising constants. */
export function branchSeed(seed: number, branch: number): number {
  let bits = (seed + Math.imul(branch + 1, STRIDE)) | 0;
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

/** Uniform values in −1…1 from a 32-bit xorshift generator, which needs no call per value. */
export function fillNoise(values: Float64Array, seed: number): Float64Array {
  // Zero is the generator's one fixed point.
  let bits = seed || STRIDE;
  for (let i = 0, count = values.length; i < count; i++) {
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    values[i] = bits / 0x80000000;
  }
  return values;
}
