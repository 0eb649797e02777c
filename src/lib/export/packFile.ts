import { z } from 'zod';
import { newLayer, newModulation, type WavetableDraft } from '../model/create';
import { builtInDevice, deviceFieldsSchema, newCustomDevice } from '../model/devices';
import { MAX_LAYERS, MAX_MODULATIONS } from '../model/limits';
import { hasNewerSchema, parseJsonObject } from '../model/recordFile';
import {
  deviceSchema,
  layerSchema,
  modulationSchema,
  packSchema,
  SCHEMA,
  wavetableSchema,
  type Device,
  type Wavetable,
} from '../model/schema';
import type { IncomingFile } from '../services';
import { textToBase64 } from './base64';
import type { FilePlan } from './deliver';
import { freeNames } from './fileNames';

const FILE_TYPE = 'plywave-pack';
const MAX_MEGABYTES = 20;

// Ids and stamps are left out, so that the file is easy to edit and an import can only add.
const fileLayer = layerSchema.omit({ id: true }).extend({
  modulations: z.array(modulationSchema.omit({ id: true })).max(MAX_MODULATIONS),
});

const fileWavetable = wavetableSchema
  .pick({ name: true, stereo: true, removeDc: true, legacyFormatDeviceId: true })
  .extend({ layers: z.array(fileLayer).min(1).max(MAX_LAYERS) });

const fileHead = z.object({
  type: z.literal(FILE_TYPE),
  schema: z.literal(SCHEMA),
  name: packSchema.shape.name,
  /** The built-in that the pack targets, or that its custom device is based on. */
  deviceId: deviceSchema.shape.baseDeviceId,
  customDevice: deviceFieldsSchema.nullish(),
});

export interface PackContents {
  name: string;
  device: Device;
  wavetables: WavetableDraft[];
}

/** Its message names the cause in words for the user. */
export class PackFileError extends Error {}

export function packFileText(name: string, device: Device, wavetables: Wavetable[]): string {
  const head = fileHead.parse({
    type: FILE_TYPE,
    schema: SCHEMA,
    name,
    deviceId: device.builtIn ? device.id : device.baseDeviceId,
    customDevice: device.builtIn ? undefined : device,
  });
  const body = wavetables.map(wavetable => fileWavetable.parse(wavetable));
  return `${JSON.stringify({ ...head, wavetables: body }, null, 2)}\n`;
}

export function planPackFile(name: string, device: Device, wavetables: Wavetable[]): FilePlan {
  const content = async () => textToBase64(packFileText(name, device, wavetables));
  return taken => [{ path: freeNames([name], taken, '.plywave')[0], content }];
}

function parsePart<T>(schema: z.ZodType<T>, value: unknown, place: PropertyKey[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = z.core.toDotPath([...place, ...path]);
  throw new PackFileError(`The value of ${field} is not valid. ${message}.`);
}

function parsePackFile(text: string): PackContents {
  if (text.trim() === '') throw new PackFileError('The file is empty.');
  const fields = parseJsonObject(text);
  if (!fields && text.trimStart().startsWith('{')) {
    throw new PackFileError('The file is cut off, or its JSON is broken.');
  }
  if (fields?.type !== FILE_TYPE) throw new PackFileError('The file is not a Plywave pack.');
  if (hasNewerSchema(fields)) {
    throw new PackFileError('The file was made by a newer Plywave. Update the app to open it.');
  }

  const { name, deviceId, customDevice } = parsePart(fileHead, fields, []);
  const device = customDevice ? newCustomDevice(deviceId, customDevice) : builtInDevice(deviceId);
  if (!device) throw new PackFileError(`The file names an unknown device, “${deviceId}”.`);
  const entries = parsePart(z.array(z.unknown()), fields.wavetables, ['wavetables']);
  // One at a time, so that a huge wrong file stops at its first fault.
  const wavetables = entries.map((entry, index) => {
    const wavetable = parsePart(fileWavetable, entry, ['wavetables', index]);
    const layers = wavetable.layers.map(layer =>
      newLayer({ ...layer, modulations: layer.modulations.map(newModulation) }),
    );
    return { ...wavetable, layers };
  });
  return { name, device, wavetables };
}

export async function readPackFile(file: IncomingFile): Promise<PackContents> {
  if ((await file.bytes()) > MAX_MEGABYTES * 1e6) {
    throw new PackFileError(`The file is larger than ${MAX_MEGABYTES} MB, the most for a pack.`);
  }
  return parsePackFile(await file.text());
}
