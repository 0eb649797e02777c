import { z } from 'zod';
import { MAX_LAYERS, MAX_MODULATIONS, RANGES, type Range } from './limits';
import { nameSchema } from './names';

/** Raise this with any new stored field, so that an older install never strips it. */
export const SCHEMA = 1;

export const SHAPES = ['sine', 'triangle', 'saw', 'square', 'noise'] as const;
export const TARGETS = ['gain', 'phase', 'pulseWidth', 'pan'] as const;
export const MODES = ['perStep', 'acrossTable'] as const;
export const BIT_DEPTHS = [16, 24, '32f'] as const;
export const CHANNELS = ['mono', 'stereo', 'both'] as const;
export const SAMPLE_RATES = [44100, 48000, 96000] as const;

const within = ({ min, max }: Range) => z.number().min(min).max(max);

/** An id is also a file name, so it can never be a path. */
const id = z.string().regex(/^[\w-]{1,100}$/);

/** Read into one fixed-width UTC form, so that stamps compare as text and have room to advance. */
const stamp = z.iso
  .datetime({ offset: true })
  .overwrite(text => new Date(text).toJSON() ?? text)
  .regex(/^[1-8]/);

export const modulationSchema = z.object({
  id: z.string(),
  target: z.enum(TARGETS),
  shape: z.enum(SHAPES),
  amount: within(RANGES.amount),
  phase: within(RANGES.phase),
  mode: z.enum(MODES),
  rate: within(RANGES.rate).int(),
  invert: z.boolean().default(false),
});

export const layerSchema = z.object({
  id: z.string(),
  shape: z.enum(SHAPES),
  freqMult: within(RANGES.freqMult).int(),
  gain: within(RANGES.gain),
  phase: within(RANGES.phase),
  pulseWidth: within(RANGES.pulseWidth),
  pan: within(RANGES.pan),
  enabled: z.boolean(),
  noiseSeed: z.int(),
  modulations: z.array(modulationSchema).max(MAX_MODULATIONS),
});

const recordFields = {
  schema: z.literal(SCHEMA),
  id,
  name: nameSchema,
  updatedAt: stamp,
  deleted: z.boolean().default(false),
};

export const wavetableSchema = z.object({
  type: z.literal('wavetable'),
  ...recordFields,
  createdAt: stamp,
  packId: id,
  stereo: z.boolean(),
  removeDc: z.boolean().default(false),
  layers: z.array(layerSchema).min(1).max(MAX_LAYERS),
  legacyFormatDeviceId: id.nullable().default(null),
  deletedWithPack: z.boolean().default(false),
  /** For each install, the newest of its stamps that this version includes. */
  seen: z.record(z.string(), stamp).default({}),
});

export const packSchema = z.object({
  type: z.literal('pack'),
  ...recordFields,
  createdAt: stamp,
  deviceId: id,
});

export const deviceSchema = z.object({
  type: z.literal('device'),
  ...recordFields,
  builtIn: z.boolean(),
  baseDeviceId: id.nullable(),
  framesPerTable: within(RANGES.framesPerTable).int(),
  samplesPerFrame: within(RANGES.samplesPerFrame).int(),
  bitDepth: z.literal(BIT_DEPTHS),
  channelsAllowed: z.enum(CHANNELS),
  defaultSampleRate: z.literal(SAMPLE_RATES),
  replacedBy: id.nullable().default(null),
});

export const recordSchema = z.discriminatedUnion('type', [
  wavetableSchema,
  packSchema,
  deviceSchema,
]);

export type Modulation = z.infer<typeof modulationSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Wavetable = z.infer<typeof wavetableSchema>;
export type Pack = z.infer<typeof packSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type LibraryRecord = z.infer<typeof recordSchema>;

export type Shape = Layer['shape'];
export type Target = Modulation['target'];
export type BitDepth = Device['bitDepth'];
export type SampleRate = Device['defaultSampleRate'];
/** An ISO 8601 time in UTC, to the millisecond. */
export type Stamp = string;

/** All of a wavetable that decides its sound. */
export type Design = Pick<Wavetable, 'stereo' | 'removeDc' | 'layers'>;
/** All of a device that decides the samples. */
export type Format = Pick<Device, 'framesPerTable' | 'samplesPerFrame' | 'channelsAllowed'>;

export interface Sound {
  design: Design;
  format: Format;
}
