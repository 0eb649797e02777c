import type { Pack, Wavetable } from '../model/schema';
import { compareText, type Catalog } from './catalog';
import type { Library } from './library';
import { namerFor } from './wavetableActions';

export interface TrashItem {
  record: Pack | Wavetable;
  /** What restoring brings back. */
  wavetables: Wavetable[];
  /** The tombstone that dates the item. */
  tombstone: Pack | Wavetable;
}

const deletedWith = (catalog: Catalog, packId: string) =>
  catalog.membersOf(packId).filter(({ deleted, deletedWithPack }) => deleted && deletedWithPack);

/** Recently Deleted, newest first. Wavetables that went with their pack are listed as the pack. */
export function listTrash(catalog: Catalog): TrashItem[] {
  return catalog
    .all()
    .flatMap((record): TrashItem[] => {
      if (record.type === 'pack') {
        const wavetables = deletedWith(catalog, record.id);
        const restorable = wavetables.length > 0 || !catalog.packView(record.id);
        return restorable ? [{ record, wavetables, tombstone: wavetables[0] ?? record }] : [];
      }
      if (record.type === 'device' || !record.deleted) return [];
      const underPack = record.deletedWithPack && catalog.record(record.packId);
      return underPack ? [] : [{ record, wavetables: [record], tombstone: record }];
    })
    .sort((a, b) => compareText(b.tombstone.updatedAt, a.tombstone.updatedAt));
}

/** A wavetable brings its pack back too, but not what else was deleted with that pack. */
export function restore(library: Library, id: string) {
  const { catalog } = library;
  const record = catalog.record(id);
  if (!record || record.type === 'device') return;
  const packId = record.type === 'pack' ? id : record.packId;
  const pack = catalog.record(packId);
  const freeName = namerFor(catalog, packId);
  const wavetables = (record.type === 'pack' ? deletedWith(catalog, id) : [record])
    .filter(({ deleted }) => deleted)
    .map(wavetable => ({
      ...wavetable,
      name: freeName(wavetable.name),
      deleted: false,
      deletedWithPack: false,
    }));
  library.commit([...(pack?.deleted ? [{ ...pack, deleted: false }] : []), ...wavetables]);
}
