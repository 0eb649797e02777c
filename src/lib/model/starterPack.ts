import type { PackContents } from '../export/packFile';
import { newLayer, newModulation, type WavetableDraft } from './create';
import { builtInDevice } from './devices';
import type { Layer, Modulation, Shape } from './schema';

type Motion = Partial<Modulation>;

const layer = (
  shape: Shape,
  freqMult: number,
  gain: number,
  motions: Motion[] = [],
  more: Partial<Layer> = {},
) => newLayer({ shape, freqMult, gain, modulations: motions.map(newModulation), ...more });

/** From silence at the first step to `peak` at the last. */
const rising = (shape: Shape, freqMult: number, peak: number, more?: Partial<Layer>) =>
  layer(shape, freqMult, peak / 2, [{ amount: peak / 2 }], more);

const falling = (shape: Shape, freqMult: number, peak: number, more?: Partial<Layer>) =>
  layer(shape, freqMult, peak / 2, [{ amount: peak / 2, invert: true }], more);

/** A partial that is gone by the middle of the table. */
const strike = (freqMult: number, peak: number) =>
  layer('sine', freqMult, 0, [{ amount: peak, invert: true }]);

/** A partial that comes and goes `rate` times across the table. */
const swell = (freqMult: number, peak: number, phase: number, rate = 1) =>
  layer('sine', freqMult, peak / 2, [{ shape: 'sine', amount: peak / 2, phase, rate }]);

/** A sine that dies away within each cycle rings like a resonance. `fade` moves it in or out. */
const formant = (freqMult: number, peak: number, fade: 'in' | 'out') =>
  layer('sine', freqMult, 0, [
    { mode: 'perStep', amount: peak / 2, invert: true },
    { amount: peak / 2, invert: fade === 'out' },
  ]);

const bend = (rate: number, amount: number): Motion => ({
  target: 'phase',
  shape: 'sine',
  mode: 'perStep',
  rate,
  amount,
});

const CENTRED = { phase: 180 };
const FULL_TURN: Motion = { target: 'phase', amount: 0.5 };
const orbit = (phase: number, rate = 1): Motion => ({ target: 'pan', shape: 'sine', phase, rate });

const wavetables = (): WavetableDraft[] => [
  { name: 'Sine to Saw', layers: [falling('sine', 1, 1), rising('saw', 1, 1, CENTRED)] },
  {
    name: 'Slow PWM',
    removeDc: true,
    layers: [
      layer('square', 1, 1, [{ target: 'pulseWidth', amount: 0.22, invert: true }], {
        pulseWidth: 0.28,
      }),
    ],
  },
  {
    name: 'Glass Bell',
    layers: [
      layer('sine', 2, 0.5),
      falling('sine', 5, 0.6),
      falling('sine', 9, 0.44),
      strike(14, 0.34),
      strike(23, 0.24),
    ],
  },
  {
    // At C3 these lie near the formants of "ah" (790 and 1180 Hz) and "ee" (260, 2220, 3010 Hz).
    name: 'Vowel Ah to Ee',
    removeDc: true,
    layers: [
      layer('sine', 1, 0.2),
      formant(6, 1, 'out'),
      formant(9, 0.6, 'out'),
      formant(2, 1, 'in'),
      formant(17, 0.5, 'in'),
      formant(23, 0.3, 'in'),
    ],
  },
  {
    name: 'Drawbar Organ',
    layers: [
      layer('sine', 1, 0.5),
      layer('sine', 2, 0.5),
      layer('sine', 3, 0.5),
      rising('sine', 4, 0.5),
      rising('sine', 6, 0.4),
      layer('sine', 8, 0, [{ amount: 0.4 }]),
    ],
  },
  {
    name: 'Stereo Drift',
    stereo: true,
    layers: [
      layer('saw', 1, 0.6, [FULL_TURN], { ...CENTRED, pan: -0.8 }),
      layer('saw', 1, 0.6, [{ ...FULL_TURN, invert: true }], { ...CENTRED, pan: 0.8 }),
      layer('saw', 2, 0.7, [orbit(0)]),
    ],
  },
  {
    name: 'FM Growl',
    removeDc: true,
    layers: [
      layer('sine', 1, 0.5, [bend(1, 0.3), { invert: true }], CENTRED),
      layer('sine', 1, 0.5, [bend(3, 0.5), {}], CENTRED),
    ],
  },
  {
    name: 'Hollow Reed',
    layers: [
      layer('triangle', 1, 0.3),
      layer('triangle', 3, 0.7),
      swell(5, 0.6, 270),
      rising('square', 7, 0.2),
    ],
  },
  {
    name: 'Overtone Ladder',
    layers: [
      layer('sine', 1, 0.3),
      ...[4, 5, 6, 7, 8, 10].map((freqMult, rung) =>
        layer('sine', freqMult, 0, [
          { shape: 'sine', amount: 0.5, phase: (450 - 60 * rung) % 360 },
        ]),
      ),
    ],
  },
  {
    name: 'Chip Arp',
    removeDc: true,
    layers: [4, 6, 8].map((freqMult, turn) =>
      layer('square', freqMult, 0, [{ shape: 'square', phase: 120 * turn, rate: 8 }], {
        pulseWidth: 0.25,
      }),
    ),
  },
  {
    name: 'Breath and Dust',
    removeDc: true,
    layers: [
      falling('triangle', 1, 0.5),
      layer('noise', 1, 0.6, [{ amount: 0.4 }], { noiseSeed: 1 }),
    ],
  },
  {
    name: 'Star Shimmer',
    stereo: true,
    layers: [
      layer('triangle', 1, 0.3),
      ...[12, 16, 24, 32].map((freqMult, star) =>
        layer('sine', freqMult, 0.2, [
          { shape: 'sine', amount: 0.2, rate: star + 3 },
          orbit(90 * star, 2),
        ]),
      ),
    ],
  },
];

/** Its device keeps stereo, so that the stereo wavetables are heard as they are meant. */
export const starterPack = (): PackContents => ({
  name: 'Starter Pack',
  device: builtInDevice('digitakt-ii')!,
  wavetables: wavetables(),
});
