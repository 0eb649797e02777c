import { isPowerOfTwo } from '../audio/dft';
import { channelCount } from '../audio/frame';
import { highestMultiplier } from '../audio/harmonics';
import { nearestNote, noteName, pitchClassOf } from '../audio/pitch';
import type { DeviceRules } from '../model/builtInDevices';
import { rulesOf } from '../model/deviceRules';
import { baseOf } from '../model/devices';
import type { Device } from '../model/schema';
import type { Renderer } from '../renderJobs';
import { byteSize, countOf, depthLabel, quotedNames, rateLabel } from '../text/labels';
import { hasSliceSidecar } from './sliceSidecar';
import { wavByteLength } from './wav';
import type { ExportTarget, NamedDesign } from './wavPlan';

export interface DeviceCheck {
  /** What will be written. */
  facts: { label: string; value: string }[];
  /** What will go wrong. None of it blocks an export. */
  warnings: string[];
}

type Rules = Partial<DeviceRules>;

function samplerPitch({ device, sampleRate }: ExportTarget): string {
  const frequency = sampleRate / device.samplesPerFrame;
  const { note, cents } = nearestNote(frequency);
  const offset = `${cents > 0 ? '+' : '−'}${Math.abs(cents)} cents`;
  const name = Math.abs(cents) <= 1 ? noteName(note) : `${pitchClassOf(note)} ${offset}`;
  return `${name} (${frequency.toFixed(1)} Hz)`;
}

function rateFault({ sampleRate }: ExportTarget, rules: Rules, base: Device) {
  if (!rules.otherRates || sampleRate === base.defaultSampleRate) return undefined;
  const [chosen, own] = [sampleRate, base.defaultSampleRate].map(rateLabel);
  return rules.otherRates === 'converts'
    ? `converts ${chosen} to ${own}, which moves the frame edges`
    : `takes only ${own} files, not ${chosen}`;
}

function frameCountFault({ framesPerTable }: Device, rules: Rules, base: Device) {
  if (rules.fixedFrames && framesPerTable !== base.framesPerTable) {
    return `needs exactly ${base.framesPerTable} frames, not ${framesPerTable}`;
  }
  if (!rules.maxFrames || framesPerTable <= rules.maxFrames) return undefined;
  const sidecar = rules.sliceSidecar ? ', so no .ot file is written' : '';
  return `has a ${rules.maxFrames}-frame limit, and this format has ${framesPerTable}${sidecar}`;
}

function frameSizeFault({ samplesPerFrame: size, bitDepth }: Device, rules: Rules, base: Device) {
  if (rules.frameSize === 'powerOfTwo' && !isPowerOfTwo(size)) {
    return `needs a frame size that is a power of two, which ${size} is not`;
  }
  if (rules.frameSize === 'fixed' && size !== base.samplesPerFrame) {
    return `reads ${base.samplesPerFrame} samples per frame, not ${size}`;
  }
  const sizeAtDepth = bitDepth === 16 ? 256 : 2048;
  if (rules.frameSize === 'byDepth' && bitDepth !== 24 && size !== sizeAtDepth) {
    return `reads ${depthLabel(bitDepth)} files as ${sizeAtDepth} samples per frame, not ${size}`;
  }
  return undefined;
}

function formatWarnings(target: ExportTarget, writesStereo: boolean): string[] {
  const { device } = target;
  const base = baseOf(device);
  if (!base) return [];
  const rules = rulesOf(device);
  return [
    rateFault(target, rules, base),
    frameCountFault(device, rules, base),
    frameSizeFault(device, rules, base),
    rules.depthFaults?.[device.bitDepth],
    writesStereo && rules.stereoFault,
  ].flatMap(fault => (fault ? `${base.name} ${fault}.` : []));
}

function highLayerWarnings({ samplesPerFrame }: Device, wavetables: NamedDesign[]): string[] {
  const highest = highestMultiplier(samplesPerFrame);
  const tooHigh = wavetables.filter(({ layers }) =>
    layers.some(layer => layer.enabled && layer.freqMult > highest),
  );
  if (tooHigh.length === 0) return [];
  return [
    `A layer in ${quotedNames(tooHigh)} is too high for ${samplesPerFrame} samples per frame, and will alias or vanish. The most is ×${highest}.`,
  ];
}

export function checkExport(target: ExportTarget, wavetables: NamedDesign[]): DeviceCheck {
  const { device, sampleRate } = target;
  const stereoCount = wavetables.filter(design => channelCount(design, device) === 2).length;
  const mixed = stereoCount < wavetables.length ? 'mono and stereo' : 'stereo';
  const format = [
    `${device.framesPerTable} × ${device.samplesPerFrame}`,
    depthLabel(device.bitDepth),
    stereoCount === 0 ? 'mono' : mixed,
    rateLabel(sampleRate),
  ];
  const bytes = wavetables.reduce((sum, design) => sum + wavByteLength(design, device), 0);
  const slices = hasSliceSidecar(device) ? ' with .ot slices' : '';
  return {
    facts: [
      { label: 'Format', value: format.join(' · ') },
      {
        label: 'Size',
        value: `${byteSize(bytes)} in ${countOf(wavetables.length, 'WAV')}${slices}`,
      },
      ...(rulesOf(device).sampler ? [{ label: 'Pitch', value: samplerPitch(target) }] : []),
    ],
    warnings: [
      ...formatWarnings(target, stereoCount > 0),
      ...highLayerWarnings(device, wavetables),
    ],
  };
}

/** Checks a format alone, on the widest table that it allows. */
export const checkDevice = (device: Device) =>
  checkExport({ device, sampleRate: device.defaultSampleRate }, [
    { name: '', stereo: true, removeDc: false, layers: [] },
  ]);

/** Apart from `checkExport` because it has to render. */
export async function silenceWarnings(
  renderer: Renderer,
  format: Device,
  wavetables: NamedDesign[],
  signal: AbortSignal,
): Promise<string[]> {
  const silent: NamedDesign[] = [];
  for (const design of wavetables) {
    if (signal.aborted) return [];
    if (await renderer.run({ kind: 'silence', design, format })) silent.push(design);
  }
  if (silent.length === 0) return [];
  return [`${quotedNames(silent)} ${silent.length > 1 ? 'are' : 'is'} silent.`];
}
