import {
  deviceFieldsSchema,
  newCustomDevice,
  sameDeviceFields,
  type DeviceFields,
} from '../model/devices';
import { createNamer } from '../model/names';
import type { Device } from '../model/schema';
import type { Library } from './library';

export function createDeviceActions(library: Library) {
  const { catalog } = library;

  const liveCustom = (id: string) =>
    catalog.devices().find(device => device.id === id && !device.builtIn);

  /** Packs show their device by name alone, so no two share one. */
  function commitWithFreeName(device: Device) {
    const others = catalog.devices().filter(({ id }) => id !== device.id);
    library.commit([{ ...device, name: createNamer(others.map(({ name }) => name))(device.name) }]);
  }

  return {
    /** Gives the new id, or nothing when no field differs from the source. */
    duplicate(source: Device, typed: DeviceFields): string | undefined {
      const device = newCustomDevice(source.builtIn ? source.id : source.baseDeviceId, typed);
      if (sameDeviceFields(source, device)) return undefined;
      commitWithFreeName(device);
      return device.id;
    },

    update(id: string, typed: DeviceFields) {
      const device = liveCustom(id);
      const fields = deviceFieldsSchema.parse(typed);
      if (device && !sameDeviceFields(device, fields)) commitWithFreeName({ ...device, ...fields });
    },

    /** One write: packs follow `replacedBy` when they are read, on every install. */
    remove(id: string, replacedBy: string | null) {
      const device = liveCustom(id);
      if (device) library.commit([{ ...device, deleted: true, replacedBy }]);
    },
  };
}
