'worklet';
import type { Design, Format } from '../model/schema';
import { channelCount, createFrameRenderer } from './frame';

/** Below this, about −90 dB, a 16-bit file holds at most its last bit. */
const SILENCE = 3e-5;

/** The one factor for all frames and channels of a table with this peak. */
export function normalisingGain(peak: number): number {
  return peak > 1 + 1e-6 ? 0.99 / peak : 1;
}

export function peakOf(samples: Float64Array | Float32Array): number {
  let high = 0;
  let low = 0;
  for (let n = 0, size = samples.length; n < size; n++) {
    const sample = samples[n];
    if (sample > high) high = sample;
    else if (sample < low) low = sample;
  }
  return Math.max(high, -low);
}

export function framePeak(channels: Float64Array[]): number {
  return Math.max(peakOf(channels[0]), channels.length > 1 ? peakOf(channels[1]) : 0);
}

function applyGain(samples: Float32Array, gain: number) {
  for (let n = 0, size = samples.length; n < size; n++) samples[n] *= gain;
}

/** The peak before normalising, over frames `from` up to but not including `to`. */
export function measurePeak(design: Design, format: Format, from: number, to: number): number {
  const render = createFrameRenderer(design, format);
  let peak = 0;
  for (let frame = from; frame < to; frame++) peak = Math.max(peak, framePeak(render(frame)));
  return peak;
}

/** A constant offset makes no sound, so frames are centred first. */
export function isSilent(design: Design, format: Format): boolean {
  const { stereo, layers } = design;
  const render = createFrameRenderer({ stereo, layers, removeDc: true }, format);
  for (let frame = 0; frame < format.framesPerTable; frame++) {
    if (framePeak(render(frame)) > SILENCE) return false;
  }
  return true;
}

/** The whole table, normalised: one array of F·N samples per channel. */
export function renderTable(design: Design, format: Format): Float32Array[] {
  const { framesPerTable, samplesPerFrame } = format;
  const render = createFrameRenderer(design, format);
  const table = [new Float32Array(framesPerTable * samplesPerFrame)];
  if (channelCount(design, format) === 2) table.push(new Float32Array(table[0].length));

  let peak = 0;
  for (let frame = 0; frame < framesPerTable; frame++) {
    const channels = render(frame);
    peak = Math.max(peak, framePeak(channels));
    for (let c = 0; c < table.length; c++) table[c].set(channels[c], frame * samplesPerFrame);
  }
  const gain = normalisingGain(peak);
  if (gain !== 1) table.forEach(channel => applyGain(channel, gain));
  return table;
}
