import { count, readTyped } from '../text/units';
import type { DeviceFields } from './devices';
import { RANGES } from './limits';
import { nameSchema } from './names';

type TypedField = 'name' | 'framesPerTable' | 'samplesPerFrame';

/** A device's fields as they stand in the form. */
export type DeviceForm = Omit<DeviceFields, TypedField> & Record<TypedField, string>;

export const deviceForm = (device: DeviceFields): DeviceForm => ({
  ...device,
  framesPerTable: String(device.framesPerTable),
  samplesPerFrame: String(device.samplesPerFrame),
});

interface Reading {
  /** Undefined while there is an error. */
  fields?: DeviceFields;
  errors: Partial<Record<TypedField, string>>;
}

export function readDeviceForm(form: DeviceForm): Reading {
  const name = nameSchema.safeParse(form.name);
  const frames = readTyped(form.framesPerTable, count, RANGES.framesPerTable);
  const samples = readTyped(form.samplesPerFrame, count, RANGES.samplesPerFrame);
  const errors = {
    name: name.error?.issues[0].message,
    framesPerTable: frames.error,
    samplesPerFrame: samples.error,
  };
  if (!name.data || !frames.value || !samples.value) return { errors };
  const typed = { name: name.data, framesPerTable: frames.value, samplesPerFrame: samples.value };
  return { errors, fields: { ...form, ...typed } };
}
