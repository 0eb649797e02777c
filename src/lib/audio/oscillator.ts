'worklet';
import type { Format, Layer } from '../model/schema';
import { planParameter, steadyValue, type Parameter } from './modulation';
import { branchSeed, fillNoise } from './noise';
import { fillHeld, fillPulse, fillShape, ramp, TAU } from './shapes';

/** Writes a layer's shape for one frame, with phase and pulse width applied but not gain or pan. */
export type Oscillator = (wave: Float64Array, frame: number) => void;

/** Sines and cosines of fixed angles, from which any common shift costs two products a sample. */
export interface Quadrature {
  sines: Float64Array;
  cosines: Float64Array;
}

export function quadrature(angles: Float64Array, radiansPerUnit: number): Quadrature {
  const { sin, cos } = Math;
  const size = angles.length;
  const sines = new Float64Array(size);
  const cosines = new Float64Array(size);
  for (let n = 0; n < size; n++) {
    const angle = angles[n] * radiansPerUnit;
    sines[n] = sin(angle);
    cosines[n] = cos(angle);
  }
  return { sines, cosines };
}

function fillShiftedSine(wave: Float64Array, { sines, cosines }: Quadrature, degrees: number) {
  const sin = Math.sin((TAU * degrees) / 360);
  const cos = Math.cos((TAU * degrees) / 360);
  for (let n = 0, size = wave.length; n < size; n++) wave[n] = sines[n] * cos + cosines[n] * sin;
}

/** Phase clamps at 0° or 360°, and either leaves the plain sine. */
function fillBentSine(
  wave: Float64Array,
  { sines, cosines }: Quadrature,
  degrees: number,
  bend: Float64Array,
  plain: Float64Array,
) {
  const sin = Math.sin((TAU * degrees) / 360);
  const cos = Math.cos((TAU * degrees) / 360);
  for (let n = 0, size = wave.length; n < size; n++) {
    const phase = bend[n] + degrees;
    wave[n] = phase > 0 && phase < 360 ? sines[n] * cos + cosines[n] * sin : plain[n];
  }
}

function sineOscillator(positions: Float64Array, phase: Parameter): Oscillator {
  const bend = phase.perSample;
  if (!bend) {
    const straight = quadrature(positions, TAU);
    return (wave, frame) => fillShiftedSine(wave, straight, steadyValue(phase, frame));
  }
  const plain = new Float64Array(positions.length);
  fillShape(plain, 'sine', positions, 0, 0);
  for (let n = 0; n < bend.length; n++) positions[n] += bend[n] / 360;
  const bent = quadrature(positions, TAU);
  return (wave, frame) => fillBentSine(wave, bent, phase.perFrame[frame], bend, plain);
}

function fillBentPositions(
  out: Float64Array,
  positions: Float64Array,
  bend: Float64Array,
  degrees: number,
) {
  for (let n = 0, size = out.length; n < size; n++) {
    const phase = bend[n] + degrees;
    out[n] = positions[n] + (phase < 0 ? 0 : phase > 360 ? 1 : phase / 360);
  }
  return out;
}

function fillWidths(out: Float64Array, curve: Float64Array, width: Parameter, frame: number) {
  const { min, max } = width;
  const offset = width.perFrame[frame];
  for (let n = 0, size = out.length; n < size; n++) {
    const value = curve[n] + offset;
    out[n] = value < min ? min : value > max ? max : value;
  }
  return out;
}

type ShapeReader = (wave: Float64Array, at: Float64Array, shift: number, frame: number) => void;

function shapeReader(layer: Layer, size: number, width: Parameter | null): ShapeReader {
  const { shape } = layer;
  if (shape === 'noise') {
    const seed = branchSeed(layer.noiseSeed, 0);
    const cycle = new Float64Array(Math.ceil(size / layer.freqMult));
    return (wave, at, shift, frame) =>
      fillHeld(wave, at, shift, fillNoise(cycle, branchSeed(seed, frame)));
  }
  const curve = width?.perSample;
  if (curve) {
    const widths = new Float64Array(size);
    return (wave, at, shift, frame) =>
      fillPulse(wave, at, shift, fillWidths(widths, curve, width, frame));
  }
  return (wave, at, shift, frame) =>
    fillShape(wave, shape, at, shift, width ? steadyValue(width, frame) : 0);
}

function shapeOscillator(positions: Float64Array, phase: Parameter, read: ShapeReader): Oscillator {
  const bend = phase.perSample;
  if (!bend) return (wave, frame) => read(wave, positions, steadyValue(phase, frame) / 360, frame);
  return (wave, frame) =>
    read(wave, fillBentPositions(wave, positions, bend, phase.perFrame[frame]), 0, frame);
}

/** Equal for two frames only when the parameter is the same throughout both. */
function settingOf(parameter: Parameter, frame: number): number {
  return parameter.perSample ? parameter.perFrame[frame] : steadyValue(parameter, frame);
}

/** Gives a layer's wave for any frame, in one reused buffer, computed again only if it differs. */
export function createWaveSource(layer: Layer, format: Format): (frame: number) => Float64Array {
  const size = format.samplesPerFrame;
  const positions = ramp(size, size, layer.freqMult);
  const phase = planParameter(layer, 'phase', format);
  const width = layer.shape === 'square' ? planParameter(layer, 'pulseWidth', format) : null;
  const oscillator =
    layer.shape === 'sine'
      ? sineOscillator(positions, phase)
      : shapeOscillator(positions, phase, shapeReader(layer, size, width));

  const wave = new Float64Array(size);
  const isNoise = layer.shape === 'noise';
  let heldPhase = NaN;
  let heldTimbre = NaN;
  return frame => {
    const phaseNow = settingOf(phase, frame);
    const timbreNow = width ? settingOf(width, frame) : isNoise ? frame : 0;
    if (phaseNow !== heldPhase || timbreNow !== heldTimbre) oscillator(wave, frame);
    heldPhase = phaseNow;
    heldTimbre = timbreNow;
    return wave;
  };
}
