'worklet';
import { RANGES } from '../model/limits';
import type { Format, Layer, Target } from '../model/schema';
import { branchSeed, fillNoise } from './noise';
import { fillHeld, fillShape, ramp } from './shapes';

/** A modulated parameter, split so that its value is `perFrame[f] + perSample[n]`, clamped. */
export interface Parameter {
  min: number;
  max: number;
  /** The base plus every across-table modulation. */
  perFrame: Float64Array;
  /** The sum of the per-step modulations, or null where there are none. */
  perSample: Float64Array | null;
}

/**
 * How far short of its end a sweep stops, in steps, so that the last frame takes the value the
 * sweep arrives at and does not wrap. It has to exceed the nudge in `fillHeld`.
 */
const SWEEP_SHORTFALL = 2e-9;

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** A modulator's values in −1…1: one per sample or one per frame, by its mode. */
function modulatorValues(layer: Layer, index: number, format: Format): Float64Array {
  const { shape, phase, mode, rate } = layer.modulations[index];
  const count = mode === 'perStep' ? format.samplesPerFrame : format.framesPerTable;
  const sweeps = mode === 'acrossTable' && count > 1;
  const values = ramp(count, sweeps ? count - 1 : count, rate);
  if (sweeps) values[count - 1] -= (rate * SWEEP_SHORTFALL) / count;
  if (shape === 'noise') {
    // Branch 0 is the layer's own noise. No id takes part, so copies sound the same.
    const seed = branchSeed(layer.noiseSeed, index + 1);
    const cycle = fillNoise(new Float64Array(Math.ceil(count / rate)), seed);
    fillHeld(values, values, phase / 360, cycle);
  } else {
    fillShape(values, shape, values, phase / 360, 0.5);
  }
  return values;
}

export function addScaled(sum: Float64Array, values: Float64Array, factor: number) {
  for (let n = 0, size = sum.length; n < size; n++) sum[n] += factor * values[n];
}

export function planParameter(layer: Layer, target: Target, format: Format): Parameter {
  const { min, max } = RANGES[target];
  const perFrame = new Float64Array(format.framesPerTable).fill(layer[target]);
  let perSample: Float64Array | null = null;
  for (let index = 0; index < layer.modulations.length; index++) {
    const modulation = layer.modulations[index];
    if (modulation.target !== target || modulation.amount === 0) continue;
    const depth = modulation.amount * (max - min) * (modulation.invert ? -1 : 1);
    const values = modulatorValues(layer, index, format);
    if (modulation.mode === 'perStep') {
      perSample = perSample ?? new Float64Array(values.length);
      addScaled(perSample, values, depth);
    } else {
      addScaled(perFrame, values, depth);
    }
  }
  return { min, max, perFrame, perSample };
}

/** A parameter's value through a frame in which it does not move. */
export function steadyValue(parameter: Parameter, frame: number): number {
  return clamp(parameter.perFrame[frame], parameter.min, parameter.max);
}
