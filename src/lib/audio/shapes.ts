'worklet';
import type { Shape } from '../model/schema';

// Positions are in cycles and never negative, so `x - (x | 0)` is their fractional part. Each shape
// has a loop of its own, because a call per sample costs more than the arithmetic without a JIT.

export const TAU = 2 * Math.PI;

function fillSine(out: Float64Array, positions: Float64Array, shift: number) {
  const { sin } = Math;
  for (let n = 0, size = out.length; n < size; n++) {
    const position = positions[n] + shift;
    out[n] = sin(TAU * (position - (position | 0)));
  }
}

function fillTriangle(out: Float64Array, positions: Float64Array, shift: number) {
  for (let n = 0, size = out.length; n < size; n++) {
    const position = positions[n] + shift;
    const rise = 4 * (position - (position | 0));
    out[n] = rise < 1 ? rise : rise < 3 ? 2 - rise : rise - 4;
  }
}

function fillSaw(out: Float64Array, positions: Float64Array, shift: number) {
  for (let n = 0, size = out.length; n < size; n++) {
    const position = positions[n] + shift;
    out[n] = 2 * (position - (position | 0)) - 1;
  }
}

function fillSquare(out: Float64Array, positions: Float64Array, shift: number, width: number) {
  for (let n = 0, size = out.length; n < size; n++) {
    const position = positions[n] + shift;
    out[n] = position - (position | 0) < width ? 1 : -1;
  }
}

/** A square whose width moves inside the frame. */
export function fillPulse(
  out: Float64Array,
  positions: Float64Array,
  shift: number,
  widths: Float64Array,
) {
  for (let n = 0, size = out.length; n < size; n++) {
    const position = positions[n] + shift;
    out[n] = position - (position | 0) < widths[n] ? 1 : -1;
  }
}

/** Holds each of `cycle`'s values for an equal share of a cycle. */
export function fillHeld(
  out: Float64Array,
  positions: Float64Array,
  shift: number,
  cycle: Float64Array,
) {
  const count = cycle.length;
  for (let n = 0, size = out.length; n < size; n++) {
    const position = positions[n] + shift;
    // The nudge keeps a position that rounds to just under a boundary from repeating a value.
    out[n] = cycle[(((position - (position | 0)) * count + 1e-9) | 0) % count];
  }
}

/** Reads a shape at `positions[n] + shift`. `out` may be `positions` itself. */
export function fillShape(
  out: Float64Array,
  shape: Exclude<Shape, 'noise'>,
  positions: Float64Array,
  shift: number,
  width: number,
) {
  if (shape === 'sine') fillSine(out, positions, shift);
  else if (shape === 'triangle') fillTriangle(out, positions, shift);
  else if (shape === 'saw') fillSaw(out, positions, shift);
  else fillSquare(out, positions, shift, width);
}

/** `count` positions that advance by `cycles` over each `span` of them. */
export function ramp(count: number, span: number, cycles: number): Float64Array {
  const positions = new Float64Array(count);
  for (let n = 0; n < count; n++) positions[n] = (n / span) * cycles;
  return positions;
}
