/** Kept free of imports, because the engine reads these on the render thread. */

export interface Range {
  min: number;
  max: number;
}

export const MAX_LAYERS = 8;
export const MAX_MODULATIONS = 4;
export const MAX_WAVETABLES = 500;
/** In code points. */
export const MAX_NAME_LENGTH = 60;
export const TOMBSTONE_DAYS = 30;

export const RANGES = {
  freqMult: { min: 1, max: 64 },
  gain: { min: 0, max: 1 },
  phase: { min: 0, max: 360 },
  pulseWidth: { min: 0.01, max: 0.99 },
  pan: { min: -1, max: 1 },
  amount: { min: 0, max: 1 },
  rate: { min: 1, max: 16 },
  framesPerTable: { min: 1, max: 256 },
  samplesPerFrame: { min: 64, max: 4096 },
  sweepSeconds: { min: 1, max: 20 },
};
