import { v4 as uuid } from 'uuid';
import {
  SCHEMA,
  type Design,
  type Layer,
  type Modulation,
  type Pack,
  type Stamp,
  type Wavetable,
} from './schema';
import { NEVER } from './stamps';

export function newModulation(fields: Partial<Modulation> = {}): Modulation {
  return {
    target: 'gain',
    shape: 'saw',
    amount: 0.5,
    phase: 0,
    mode: 'acrossTable',
    rate: 1,
    invert: false,
    ...fields,
    id: uuid(),
  };
}

export function newLayer(fields: Partial<Layer> = {}): Layer {
  const id = uuid();
  return {
    shape: 'sine',
    freqMult: 1,
    gain: 0.5,
    phase: 0,
    pulseWidth: 0.5,
    pan: 0,
    enabled: true,
    // The first 28 bits of a version 4 id are random.
    noiseSeed: parseInt(id.slice(0, 7), 16),
    modulations: [],
    ...fields,
    id,
  };
}

const unedited = (createdAt: Stamp) =>
  ({ schema: SCHEMA, id: uuid(), createdAt, updatedAt: NEVER, deleted: false }) as const;

export function newPack(name: string, deviceId: string, createdAt: Stamp): Pack {
  return { type: 'pack', ...unedited(createdAt), name, deviceId };
}

/** What a new wavetable starts from. A name alone gives one sine layer. */
export type WavetableDraft = Pick<Wavetable, 'name'> &
  Partial<Design & Pick<Wavetable, 'legacyFormatDeviceId'>>;

export function newWavetable(packId: string, draft: WavetableDraft, createdAt: Stamp): Wavetable {
  return {
    type: 'wavetable',
    ...unedited(createdAt),
    packId,
    name: draft.name,
    stereo: draft.stereo ?? false,
    removeDc: draft.removeDc ?? false,
    layers: draft.layers ?? [newLayer({ gain: 1 })],
    legacyFormatDeviceId: draft.legacyFormatDeviceId ?? null,
    deletedWithPack: false,
    seen: {},
  };
}
