import { v4 as uuid } from 'uuid';
import { BUILT_INS } from './builtInDevices';
import { deviceSchema, SCHEMA, type Device } from './schema';
import { NEVER } from './stamps';

/** What the device form edits. */
export const deviceFieldsSchema = deviceSchema.pick({
  name: true,
  framesPerTable: true,
  samplesPerFrame: true,
  bitDepth: true,
  channelsAllowed: true,
  defaultSampleRate: true,
});
const DEVICE_FIELDS = deviceFieldsSchema.keyof().options;
export type DeviceFields = Pick<Device, (typeof DEVICE_FIELDS)[number]>;

const UNEDITED = {
  type: 'device',
  schema: SCHEMA,
  updatedAt: NEVER,
  deleted: false,
  replacedBy: null,
} as const;

export const BUILT_IN_DEVICES: Device[] = BUILT_INS.map(({ id, name, format }) => {
  const [framesPerTable, samplesPerFrame, bitDepth, channelsAllowed, defaultSampleRate] = format;
  return {
    ...UNEDITED,
    id,
    name,
    builtIn: true,
    baseDeviceId: null,
    framesPerTable,
    samplesPerFrame,
    bitDepth,
    channelsAllowed,
    defaultSampleRate,
  };
});

export const builtInDevice = (id: string | null) =>
  BUILT_IN_DEVICES.find(device => device.id === id);

export const DEFAULT_DEVICE = builtInDevice('waveedit')!;

/** The built-in that a device is, or is based on. */
export const baseOf = (device: Device) => builtInDevice(device.baseDeviceId ?? device.id);

export function newCustomDevice(baseDeviceId: string | null, fields: DeviceFields): Device {
  return {
    ...UNEDITED,
    ...deviceFieldsSchema.parse(fields),
    id: uuid(),
    builtIn: false,
    baseDeviceId,
  };
}

export const sameDeviceFields = (a: DeviceFields, b: DeviceFields) =>
  DEVICE_FIELDS.every(field => a[field] === b[field]);

type FindDevice = (id: string) => Device | undefined;

/** A device and each that took over from it in turn, up to a live one, a gap or a cycle. */
export function replacementChain(id: string, find: FindDevice): Device[] {
  const chain: Device[] = [];
  let device = find(id);
  while (device && !chain.includes(device)) {
    chain.push(device);
    device = device.deleted && device.replacedBy ? find(device.replacedBy) : undefined;
  }
  return chain;
}

/** The live device that stands for an id, or undefined while its record has not arrived. */
export function resolveDevice(id: string, find: FindDevice): Device | undefined {
  const chain = replacementChain(id, find);
  const last = chain.at(-1);
  if (!last?.deleted) return last;
  const replacementIsMissing = last.replacedBy !== null && !find(last.replacedBy);
  return replacementIsMissing ? undefined : baseOf(chain[0]);
}
