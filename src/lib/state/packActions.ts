import type { PackContents } from '../export/packFile';
import { newPack, type WavetableDraft } from '../model/create';
import { sameDeviceFields } from '../model/devices';
import { createNamer, nameSchema } from '../model/names';
import type { Device } from '../model/schema';
import { starterPack } from '../model/starterPack';
import type { Library } from './library';
import { wavetablesFrom } from './wavetableActions';

export function createPackActions(library: Library) {
  const { catalog } = library;

  const freePackName = (name: string) =>
    createNamer(catalog.packs().map(({ pack }) => pack.name))(name);

  /** What a record names is saved before it, so that a stop halfway leaves nothing dangling. */
  function create(name: string, deviceId: string, drafts: WavetableDraft[] = []): string {
    const pack = newPack(nameSchema.parse(name), deviceId, new Date(library.now()).toISOString());
    library.commit([pack, ...wavetablesFrom(library, pack.id, drafts)]);
    return pack.id;
  }

  /** Reuses a device that is the same in all but id, or in all but a number after its name. */
  function adoptDevice(device: Device): string {
    const devices = catalog.devices();
    const twin = devices.find(
      other =>
        other.baseDeviceId === device.baseDeviceId &&
        [other.name, other.name.replace(/ \d+$/, '')].includes(device.name) &&
        sameDeviceFields(other, { ...device, name: other.name }),
    );
    if (twin) return twin.id;
    const name = createNamer(devices.map(other => other.name))(device.name);
    library.commit([{ ...device, name }]);
    return device.id;
  }

  const add = ({ name, device, wavetables }: PackContents) =>
    create(freePackName(name), adoptDevice(device), wavetables);

  return {
    create,
    add,
    addStarter: () => add(starterPack()),

    duplicate(id: string): string | undefined {
      const pack = catalog.packView(id)?.pack;
      return pack && create(freePackName(pack.name), pack.deviceId, catalog.wavetablesIn(id));
    },

    rename(id: string, typedName: string) {
      const pack = catalog.packView(id)?.pack;
      const name = nameSchema.parse(typedName);
      if (pack && pack.name !== name) library.commit([{ ...pack, name, deleted: false }]);
    },

    remove(id: string) {
      const pack = catalog.packView(id)?.pack;
      if (!pack) return;
      const wavetables = catalog
        .wavetablesIn(id)
        .map(wavetable => ({ ...wavetable, deleted: true, deletedWithPack: true }));
      library.commit([...wavetables, { ...pack, deleted: true }]);
    },
  };
}
