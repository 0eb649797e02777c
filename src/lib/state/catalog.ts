import { newPack } from '../model/create';
import { BUILT_IN_DEVICES, builtInDevice, DEFAULT_DEVICE, resolveDevice } from '../model/devices';
import { distinctNames } from '../model/names';
import type { Device, Format, LibraryRecord, Pack, Wavetable } from '../model/schema';
import { NEVER } from '../model/stamps';

/** A live wavetable as its pack lists it. The name is distinct, even after a merge. */
export interface Entry {
  id: string;
  name: string;
}

export interface PackView {
  pack: Pack;
  /** Undefined while the pack's custom device has not arrived. */
  device: Device | undefined;
  /** For drawing and hearing. An export needs `device`. */
  format: Format;
  entries: Entry[];
  mixedFormats: boolean;
  /** No pack record exists: this one stands in for it, to keep its wavetables reachable. */
  recovered: boolean;
}

const FORMAT_WHILE_WAITING: Format = { ...DEFAULT_DEVICE, channelsAllowed: 'both' };

/** The fields of a wavetable that a PackView depends on. */
const LISTED = ['packId', 'name', 'deleted', 'createdAt', 'legacyFormatDeviceId'] as const;

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const byCreation = (a: Pack | Wavetable, b: Pack | Wavetable) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const isMismatched = (wavetable: Wavetable, pack: Pack) =>
  wavetable.legacyFormatDeviceId !== null && wavetable.legacyFormatDeviceId !== pack.deviceId;

/**
 * Indexes every record, tombstones included. The index changes in place, so that an edit costs the
 * same in a library of any size. What it returns is immutable, and keeps its identity until it
 * is out of date.
 */
export class Catalog {
  private records = new Map<string, LibraryRecord>();
  private customDevices = new Map<string, Device>();
  /** Has a key for each pack id that a pack or a wavetable names. */
  private members = new Map<string, Map<string, Wavetable>>();
  private views = new Map<string, PackView | undefined>();
  private packList?: PackView[];
  private deviceList?: Device[];

  record = (id: string) => this.records.get(id);

  all = () => [...this.records.values()];

  /** Built-in or custom, deleted or not. */
  storedDevice = (id: string) => builtInDevice(id) ?? this.customDevices.get(id);

  /** Deleted ones included. */
  membersOf = (packId: string) => [...(this.members.get(packId)?.values() ?? [])];

  liveWavetable(id: string | null | undefined): Wavetable | undefined {
    const record = id ? this.records.get(id) : undefined;
    return record?.type === 'wavetable' && !record.deleted ? record : undefined;
  }

  /** A pack's live wavetables in order, under the names that it shows. */
  wavetablesIn(packId: string): Wavetable[] {
    const entries = this.packView(packId)?.entries ?? [];
    return entries.map(({ id, name }) => ({ ...this.liveWavetable(id)!, name }));
  }

  shownName({ id, packId, name }: Wavetable): string {
    return this.packView(packId)?.entries.find(entry => entry.id === id)?.name ?? name;
  }

  devices(): Device[] {
    return (this.deviceList ??= [
      ...BUILT_IN_DEVICES,
      ...[...this.customDevices.values()]
        .filter(device => !device.deleted)
        .sort((a, b) => a.name.localeCompare(b.name) || compareText(a.id, b.id)),
    ]);
  }

  packs(): PackView[] {
    return (this.packList ??= [...this.members.keys()]
      .flatMap(id => this.packView(id) ?? [])
      .sort((a, b) => byCreation(a.pack, b.pack)));
  }

  /** Undefined for a pack that is not shown. */
  packView(id: string): PackView | undefined {
    if (!this.views.has(id)) this.views.set(id, this.buildView(id));
    return this.views.get(id);
  }

  put(record: LibraryRecord) {
    const before = this.records.get(record.id);
    const listedAlike =
      record.type === 'wavetable' &&
      before?.type === 'wavetable' &&
      LISTED.every(field => before[field] === record[field]);
    if (!listedAlike) {
      this.drop(record.id);
      this.invalidate(record);
    }
    this.records.set(record.id, record);
    if (record.type === 'wavetable') this.memberMap(record.packId).set(record.id, record);
    else if (record.type === 'pack') this.memberMap(record.id);
    else if (!builtInDevice(record.id)) this.customDevices.set(record.id, record);
  }

  drop(id: string) {
    const record = this.records.get(id);
    if (!record) return;
    this.records.delete(id);
    this.customDevices.delete(id);
    if (record.type === 'wavetable') this.members.get(record.packId)?.delete(id);
    this.invalidate(record);
  }

  private memberMap(packId: string) {
    if (!this.members.has(packId)) this.members.set(packId, new Map());
    return this.members.get(packId)!;
  }

  private invalidate(record: LibraryRecord) {
    this.packList = undefined;
    if (record.type === 'device') {
      this.deviceList = undefined;
      this.views.clear();
    } else {
      this.views.delete(record.type === 'pack' ? record.id : record.packId);
    }
  }

  private buildView(id: string): PackView | undefined {
    const record = this.records.get(id);
    const stored = record?.type === 'pack' ? record : undefined;
    const live = this.membersOf(id)
      .filter(wavetable => !wavetable.deleted)
      .sort(byCreation);
    // A live wavetable always has a pack to stand in, even a deleted or missing one.
    if (live.length === 0 && (!stored || stored.deleted)) return undefined;

    const pack = stored ?? { ...newPack('Recovered', DEFAULT_DEVICE.id, NEVER), id };
    const device = resolveDevice(pack.deviceId, this.storedDevice);
    const names = distinctNames(live.map(({ name }) => name));
    return {
      pack,
      device,
      format: device ?? FORMAT_WHILE_WAITING,
      entries: live.map((wavetable, index) => ({ id: wavetable.id, name: names[index] })),
      mixedFormats: live.some(wavetable => isMismatched(wavetable, pack)),
      recovered: !stored,
    };
  }
}
