import type { Design, Format } from '../model/schema';
import { recent } from '../recent';
import { dft, type Complex } from './dft';
import { liveFrames } from './liveFrames';
import { framePeak } from './table';

export interface Harmonics {
  /** The transform of left + i·right, so that one transform serves both channels. */
  bins: Complex;
  channels: number;
  /** The frame's own peak, before normalising. */
  peak: number;
}

/** A cycle needs more than two samples. */
export const highestMultiplier = (samplesPerFrame: number) => Math.ceil(samplesPerFrame / 2) - 1;

/** Remembered, since the preview and the spectrum ask for the same frame in turn. */
export const harmonicsOf = recent(3, (design: Design, format: Format, frame: number): Harmonics => {
  const channels = liveFrames(design, format)(frame);
  const packed = new Float64Array(2 * format.samplesPerFrame);
  channels.forEach((samples, part) => {
    for (let n = 0, size = samples.length; n < size; n++) packed[2 * n + part] = samples[n];
  });
  return { bins: dft(packed).slice(), channels: channels.length, peak: framePeak(channels) };
});

/** The amplitudes of the first harmonics, from 1 up. Stereo averages the channels' power. */
export function amplitudesOf({ bins, channels }: Harmonics, most: number): number[] {
  const size = bins.length / 2;
  const power = (bin: number) => bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2;
  return Array.from({ length: Math.min(most, Math.floor(size / 2)) }, (_, index) => {
    const harmonic = index + 1;
    const magnitude = Math.sqrt((power(harmonic) + power(size - harmonic)) / 2 / channels);
    // The bin at exactly half the size has no mirror image to share its amplitude with.
    return (magnitude * (2 * harmonic === size ? 1 : 2)) / size;
  });
}
