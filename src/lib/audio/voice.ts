'worklet';
import type { Format, Layer } from '../model/schema';
import { addScaled, planParameter, steadyValue, type Parameter } from './modulation';
import { createWaveSource, quadrature, type Quadrature } from './oscillator';

/** Adds one layer's share of a frame to the channels. A mono voice leaves `right` alone. */
export type Voice = (frame: number, left: Float64Array, right: Float64Array) => void;

type Panner = (
  frame: number,
  left: Float64Array,
  right: Float64Array,
  wave: Float64Array,
  level: number,
) => void;

/** Equal-power panning turns through a quarter circle from −1 to 1. */
const RADIANS_PER_PAN = Math.PI / 4;

function fillShaped(out: Float64Array, wave: Float64Array, curve: Float64Array, offset: number) {
  for (let n = 0, size = out.length; n < size; n++) {
    const gain = curve[n] + offset;
    out[n] = gain <= 0 ? 0 : gain >= 1 ? wave[n] : gain * wave[n];
  }
}

function addPanned(
  left: Float64Array,
  right: Float64Array,
  wave: Float64Array,
  level: number,
  pan: number,
) {
  const toLeft = level * Math.cos((pan + 1) * RADIANS_PER_PAN);
  const toRight = level * Math.sin((pan + 1) * RADIANS_PER_PAN);
  for (let n = 0, size = wave.length; n < size; n++) {
    const sample = wave[n];
    left[n] += toLeft * sample;
    right[n] += toRight * sample;
  }
}

function addSwung(
  left: Float64Array,
  right: Float64Array,
  wave: Float64Array,
  level: number,
  centre: number,
  swing: Float64Array,
  { sines, cosines }: Quadrature,
) {
  const cos = Math.cos((centre + 1) * RADIANS_PER_PAN);
  const sin = Math.sin((centre + 1) * RADIANS_PER_PAN);
  for (let n = 0, size = wave.length; n < size; n++) {
    const pan = swing[n] + centre;
    const sample = level * wave[n];
    if (pan <= -1) {
      left[n] += sample;
    } else if (pan >= 1) {
      right[n] += sample;
    } else {
      const swingSin = sines[n];
      const swingCos = cosines[n];
      left[n] += sample * (swingCos * cos - swingSin * sin);
      right[n] += sample * (swingSin * cos + swingCos * sin);
    }
  }
}

function createPanner(pan: Parameter | null): Panner {
  if (!pan) return (_frame, left, _right, wave, level) => addScaled(left, wave, level);
  const swing = pan.perSample;
  if (!swing) {
    return (frame, left, right, wave, level) =>
      addPanned(left, right, wave, level, steadyValue(pan, frame));
  }
  const angles = quadrature(swing, RADIANS_PER_PAN);
  return (frame, left, right, wave, level) =>
    addSwung(left, right, wave, level, pan.perFrame[frame], swing, angles);
}

/** Whether a layer is the same in every frame. */
export function isSteady({ shape, modulations }: Layer, stereo: boolean): boolean {
  const moves = modulations.some(
    ({ mode, target }) =>
      mode === 'acrossTable' &&
      (target !== 'pan' || stereo) &&
      (target !== 'pulseWidth' || shape === 'square'),
  );
  return !moves && shape !== 'noise';
}

/** Works out once all that a layer's frames have in common. */
export function createVoice(layer: Layer, stereo: boolean, format: Format): Voice {
  const waveAt = createWaveSource(layer, format);
  const place = createPanner(stereo ? planParameter(layer, 'pan', format) : null);
  const gain = planParameter(layer, 'gain', format);
  const curve = gain.perSample;
  if (!curve) {
    return (frame, left, right) => {
      const level = steadyValue(gain, frame);
      if (level > 0) place(frame, left, right, waveAt(frame), level);
    };
  }
  const shaped = new Float64Array(curve.length);
  // The view asks for each frame twice: in the sum, and alone.
  let shapedFrame = -1;
  return (frame, left, right) => {
    if (frame !== shapedFrame) fillShaped(shaped, waveAt(frame), curve, gain.perFrame[frame]);
    shapedFrame = frame;
    place(frame, left, right, shaped, 1);
  };
}
