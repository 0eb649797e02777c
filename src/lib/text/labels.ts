import type { BitDepth, Device, Layer, Modulation, SampleRate } from '../model/schema';
import { cycles, degrees, multiple, panPosition, percent } from './units';

export const SHAPE_LABELS = {
  sine: 'Sine',
  triangle: 'Triangle',
  saw: 'Saw',
  square: 'Square',
  noise: 'Noise',
};
export const FIELD_LABELS = {
  freqMult: 'Multiplier',
  gain: 'Gain',
  phase: 'Phase',
  pulseWidth: 'Pulse width',
  pan: 'Pan',
  amount: 'Amount',
  rate: 'Rate',
};
export const FIELD_UNITS = {
  freqMult: multiple,
  gain: percent,
  phase: degrees,
  pulseWidth: percent,
  pan: panPosition,
  amount: percent,
  rate: cycles,
};
export const MODE_LABELS = { perStep: 'Per step', acrossTable: 'Across table' };
export const CHANNEL_LABELS = { mono: 'Mono', stereo: 'Stereo', both: 'Both' };

export const WAITING_FOR_DEVICE = 'Waiting for device';
export const DEVICE_IS_MISSING = `${WAITING_FOR_DEVICE}: this pack’s custom device has not arrived from iCloud, so its format is unknown. Wait for sync, or switch the pack to another device.`;

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const depthLabel = (depth: BitDepth) => (depth === '32f' ? '32-bit float' : `${depth}-bit`);

export const rateLabel = (rate: SampleRate) => `${rate / 1000} kHz`;

export function formatLabel(device: Device): string {
  const channels = device.channelsAllowed === 'both' ? 'mono/stereo' : device.channelsAllowed;
  const size = `${device.framesPerTable} × ${device.samplesPerFrame}`;
  return `${size} · ${depthLabel(device.bitDepth)} · ${channels}`;
}

/** In powers of 1000, as the Files app counts. */
export function byteSize(bytes: number): string {
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.floor(Math.log10(Math.max(1, rounded)) / 3);
  return `${rounded / 1000 ** power} ${['bytes', 'KB', 'MB', 'GB', 'TB'][power]}`;
}

const MOST_NAMES = 3;

export function quotedNames(items: { name: string }[]): string {
  const names = items.slice(0, MOST_NAMES).map(({ name }) => `“${name}”`);
  if (items.length > MOST_NAMES) names.push(`${items.length - MOST_NAMES} more`);
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

export const layerTitle = (layer: Layer) => `${SHAPE_LABELS[layer.shape]} ×${layer.freqMult}`;

export function layerSummary({ gain, modulations }: Layer): string {
  const level = `Gain ${percent.format(gain)}`;
  return modulations.length ? `${level} · ${countOf(modulations.length, 'modulation')}` : level;
}

export function modulationSummary({ shape, mode, amount, invert }: Modulation): string {
  const parts = [SHAPE_LABELS[shape], MODE_LABELS[mode], percent.format(amount)];
  return [...parts, ...(invert ? ['Inverted'] : [])].join(' · ');
}
