import { branchSeed } from '../../src/lib/audio/noise';
import { newLayer, newModulation } from '../../src/lib/model/create';
import type { Random } from '../../src/lib/model/mutations';
import { MODES, SHAPES, TARGETS, type Design } from '../../src/lib/model/schema';

export function seededRandom(seed: number): Random {
  const start = branchSeed(seed, 0);
  let draws = 0;
  return () => (branchSeed(start, draws++) >>> 0) / 2 ** 32;
}

export const pickFrom = <T>(random: Random, items: readonly T[]) =>
  items[Math.floor(random() * items.length)];

export interface DesignSize {
  layers: number;
  modulations: number;
  stereo: boolean;
}

/** Draws on every shape, target and mode alike, noise included. */
export function randomDesign(random: Random, size: DesignSize): Design {
  const modulation = () =>
    newModulation({
      target: pickFrom(random, TARGETS),
      shape: pickFrom(random, SHAPES),
      mode: pickFrom(random, MODES),
      amount: 0.7 * random(),
      phase: 360 * random(),
      rate: 1 + Math.floor(16 * random()),
    });
  const layer = () =>
    newLayer({
      shape: pickFrom(random, SHAPES),
      freqMult: pickFrom(random, [1, 1, 2, 3, 4, 5, 7, 12, 31, 64]),
      gain: 0.1 + 0.9 * random(),
      phase: 360 * random(),
      pulseWidth: 0.05 + 0.9 * random(),
      pan: 2 * random() - 1,
      noiseSeed: Math.floor(2 ** 28 * random()),
      modulations: Array.from({ length: size.modulations }, modulation),
    });
  return {
    stereo: size.stereo,
    removeDc: false,
    layers: Array.from({ length: size.layers }, layer),
  };
}
