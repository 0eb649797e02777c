import { mutate, type Mood, type Random } from '../model/mutations';
import type { Design, Format, Sound } from '../model/schema';
import { channelCount } from './frame';
import { amplitudesOf, harmonicsOf, highestMultiplier } from './harmonics';
import { sketchFormat } from './sketch';

export const VARIATIONS_PER_ROLL = 12;

/** Where in the table timbre is compared. Uneven, so that no modulation rate hides between them. */
const PROBES = [0, 0.37, 0.71, 1];
const PROBED_HARMONICS = 64;
/** The least overall amplitude that counts as clearly heard. */
const MIN_LEVEL = 0.1;
/** A partial 22 dB down moves a timbre about this far. */
const MIN_DISTANCE = 0.08;
const MAX_EXTRA_MOVES = 40;

/** Harmonic amplitudes along the table, scaled to length 1. Null for a design too quiet to count. */
type Timbre = number[] | null;

function timbreOf(design: Design, format: Format): Timbre {
  const amplitudes = PROBES.flatMap(probe => {
    const frame = Math.round(probe * (format.framesPerTable - 1));
    return amplitudesOf(harmonicsOf(design, sketchFormat(format), frame), PROBED_HARMONICS);
  });
  const length = Math.hypot(...amplitudes);
  const level = length / Math.sqrt(PROBES.length);
  return level < MIN_LEVEL ? null : amplitudes.map(amplitude => amplitude / length);
}

const soundsApart = (a: number[], b: Timbre) =>
  !b || Math.hypot(...a.map((value, index) => value - b[index])) >= MIN_DISTANCE;

/** Drops each layer by octaves until the frame can hold it. */
function withinReach({ stereo, removeDc, layers }: Design, highest: number): Design {
  const lowered = (multiplier: number): number =>
    multiplier > highest ? lowered(Math.round(multiplier / 2)) : multiplier;
  return {
    stereo,
    removeDc,
    layers: layers.map(layer => ({ ...layer, freqMult: lowered(layer.freqMult) })),
  };
}

/**
 * Returns a function that makes one variation, from subtle (0) to wild (1). Each is audible, and
 * sounds apart from the source and from all made before it. It gives null if it finds none.
 */
export function createVariationMaker({ design, format }: Sound, random: Random) {
  const highest = highestMultiplier(format.samplesPerFrame);
  const source = withinReach(design, highest);
  const stereo = design.stereo && channelCount(design, format) === 2;
  const heard = [timbreOf(design, format)];

  return (strength: number): Design | null => {
    const mood: Mood = { random, strength, highestMultiplier: highest, stereo };
    let variation = source;
    for (let move = 0; move < Math.round(7 * strength); move++) variation = mutate(variation, mood);
    for (let move = 0; move < MAX_EXTRA_MOVES; move++) {
      variation = mutate(variation, mood);
      const timbre = timbreOf(variation, format);
      if (timbre && heard.every(other => soundsApart(timbre, other))) {
        heard.push(timbre);
        return variation;
      }
    }
    return null;
  };
}
