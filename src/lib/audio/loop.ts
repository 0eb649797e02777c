import { dft } from './dft';
import type { Harmonics } from './harmonics';
import type { Hertz } from './pitch';
import { PREVIEW_RATE, type Pcm } from './previewer';
import { normalisingGain, peakOf } from './table';

/** About 21 ms, which is also the shortest fade. */
const MIN_LOOP_SAMPLES = 1000;
const MAX_DETUNE_CENTS = 0.5;
const HIGHEST_PARTIAL: Hertz = 20000;
/** Leaves room for the overshoot of band-limited edges, and for centring a narrow pulse. */
const LEVEL = 0.5;
const CEILING = 0.98;

/** The fewest whole cycles that fill a whole number of samples and stay in tune. */
function periodFor(pitch: Hertz): { cycles: number; samples: number } {
  for (let cycles = 1; ; cycles++) {
    const exact = (cycles * PREVIEW_RATE) / pitch;
    const samples = Math.round(exact);
    if (Math.abs(1200 * Math.log2(samples / exact)) <= MAX_DETUNE_CENTS) return { cycles, samples };
  }
}

/** Rebuilds the frame from its audible harmonics alone, so nothing aliases and no DC remains. */
function resynthesise({ bins, channels }: Harmonics, pitch: Hertz): Float64Array[] {
  const size = bins.length / 2;
  const { cycles, samples } = periodFor(pitch);
  const highest = Math.floor(Math.min(size / 2, HIGHEST_PARTIAL / pitch));
  // Bins go in mirrored, which makes the forward transform act as the inverse.
  const mirrored = new Float64Array(2 * samples);
  for (let harmonic = 1; harmonic <= highest; harmonic++) {
    const share = (2 * harmonic === size ? 0.5 : 1) / size;
    for (let part = 0; part < 2; part++) {
      mirrored[2 * (samples - harmonic * cycles) + part] = share * bins[2 * harmonic + part];
      mirrored[2 * harmonic * cycles + part] = share * bins[2 * (size - harmonic) + part];
    }
  }
  const packed = dft(mirrored);
  return Array.from({ length: channels }, (_, part) => {
    const period = new Float64Array(samples);
    for (let n = 0; n < samples; n++) period[n] = packed[2 * n + part];
    return period;
  });
}

/** A seamless loop of one frame. It cannot clip, even while `tablePeak` is out of date. */
export function createLoop(harmonics: Harmonics, pitch: Hertz, tablePeak: number): Pcm {
  const periods = resynthesise(harmonics, pitch);
  const gain = Math.min(
    LEVEL * normalisingGain(Math.max(tablePeak, harmonics.peak)),
    CEILING / Math.max(...periods.map(peakOf)),
  );
  return periods.map(period => {
    const size = period.length;
    const loop = new Float32Array(size * Math.ceil(MIN_LOOP_SAMPLES / size));
    for (let n = 0; n < size; n++) loop[n] = gain * period[n];
    for (let start = size; start < loop.length; start += size) loop.copyWithin(start, 0, size);
    return loop;
  });
}
