import { degrees, percent, snap } from '../text/units';
import { newLayer, newModulation } from './create';
import { addModulation, fitRange } from './edits';
import { MAX_LAYERS, MAX_MODULATIONS, RANGES } from './limits';
import type { Design, Layer, Modulation } from './schema';

/** Uniform in 0…1, excluding 1. */
export type Random = () => number;

export interface Mood {
  random: Random;
  /** From 0, subtle, to 1, wild. */
  strength: number;
  highestMultiplier: number;
  stereo: boolean;
}

const TONAL = ['sine', 'triangle', 'saw', 'square'] as const;
const SMOOTH = ['sine', 'triangle', 'saw'] as const;
/** The low harmonics, then octaves, fifths and thirds of them. */
const CONSONANT = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 15, 16, 20, 24];

const pick = <T>({ random }: Mood, items: readonly T[]) =>
  items[Math.floor(random() * items.length)];

/** Either sign, between half of `reach` and all of it, so that a nudge is never next to nothing. */
const nudge = ({ random }: Mood, reach: number) =>
  (random() < 0.5 ? -reach : reach) * (0.5 + random() / 2);

const audible = (gain: number) => snap(gain, percent, { min: 0.08, max: 1 });

const anyPhase = (mood: Mood) => pick(mood, [0, 90, 180, 270]);

function anyMultiplier(mood: Mood): number {
  const reach = Math.min(mood.highestMultiplier, 6 + 18 * mood.strength);
  const withinReach = CONSONANT.filter(multiplier => multiplier <= reach);
  return pick(mood, withinReach);
}

function sweep(mood: Mood, fields: Partial<Modulation>): Modulation {
  const shape = pick(mood, SMOOTH);
  // A saw that wraps within the table would jump.
  const motion = shape !== 'saw' && {
    phase: anyPhase(mood),
    rate: 1 + Math.floor(mood.random() * 4 * mood.strength),
  };
  return newModulation({ shape, invert: mood.random() < 0.5, ...motion, ...fields });
}

/** Adds a modulation and centres its target, so that it moves instead of clamping. */
function withFitted(layer: Layer, modulation: Modulation): Layer {
  const roomy = { ...layer, modulations: layer.modulations.slice(0, MAX_MODULATIONS - 1) };
  return fitRange(modulation.id)(addModulation(modulation)(roomy));
}

type LayerMove = (layer: Layer, mood: Mood) => Layer;

const rebalance: LayerMove = (layer, mood) => ({
  ...layer,
  gain: audible(layer.gain + nudge(mood, 0.15 + 0.3 * mood.strength)),
  pulseWidth: snap(layer.pulseWidth + nudge(mood, 0.15), percent, { min: 0.1, max: 0.9 }),
  modulations: layer.modulations.map(modulation => ({
    ...modulation,
    amount: snap(modulation.amount * (1 + nudge(mood, 0.4)), percent, RANGES.amount),
  })),
});

const retune: LayerMove = (layer, mood) => ({ ...layer, freqMult: anyMultiplier(mood) });

const reshape: LayerMove = (layer, mood) => ({ ...layer, shape: pick(mood, TONAL) });

const animate: LayerMove = (layer, mood) => {
  const own = layer.shape === 'square' ? 'pulseWidth' : 'phase';
  const target = mood.stereo && mood.random() < 0.4 ? 'pan' : own;
  return withFitted(layer, sweep(mood, { target }));
};

/** Phase modulation within the frame, which is heard as FM. */
const bend: LayerMove = (layer, mood) =>
  addModulation(
    newModulation({
      target: 'phase',
      shape: 'sine',
      mode: 'perStep',
      rate: pick(mood, [1, 2, 3, 4]),
      amount: snap(0.05 + 0.35 * mood.strength * mood.random(), percent, RANGES.amount),
    }),
  )({ ...layer, phase: snap(180 + nudge(mood, 30), degrees, RANGES.phase) });

function addPartial(layers: Layer[], mood: Mood): Layer[] {
  const gain = audible(0.1 + 0.35 * mood.strength * mood.random());
  const partial = newLayer({
    shape: mood.random() < mood.strength ? pick(mood, TONAL) : 'sine',
    freqMult: anyMultiplier(mood),
    gain,
    phase: anyPhase(mood),
    pan: mood.stereo ? pick(mood, [-0.6, -0.3, 0.3, 0.6]) : 0,
    modulations: [sweep(mood, { amount: gain })],
  });
  return [...layers, partial];
}

/** In rising order of how far they lead from the source. */
const LAYER_MOVES = [rebalance, bend, animate, reshape, retune];

/** One musical change to a design. */
export function mutate(design: Design, mood: Mood): Design {
  const { layers } = design;
  const heard = layers.filter(layer => layer.enabled);
  if (layers.length < MAX_LAYERS && mood.random() < 1 / (1 + heard.length)) {
    return { ...design, layers: addPartial(layers, mood) };
  }
  const chosen = pick(mood, heard.length > 0 ? heard : layers);
  const allowed = LAYER_MOVES.slice(0, 2 + Math.round(3 * mood.strength));
  // The lowest layer holds the pitch.
  const isRoot = heard.every(layer => layer.freqMult >= chosen.freqMult);
  const move = pick(mood, isRoot ? allowed.filter(each => each !== retune) : allowed);
  const moved = { ...move(chosen, mood), enabled: true };
  return { ...design, layers: layers.map(layer => (layer === chosen ? moved : layer)) };
}
