import { newWavetable, type WavetableDraft } from '../model/create';
import { set, type Edit } from '../model/edits';
import { MAX_WAVETABLES } from '../model/limits';
import { createNamer, nameSchema } from '../model/names';
import type { Wavetable } from '../model/schema';
import type { Catalog, PackView } from './catalog';
import type { Library } from './library';

export const PACK_IS_FULL = `A pack holds at most ${MAX_WAVETABLES} wavetables. Move or delete some, or start another pack.`;

/** A merge can leave a pack over its limit, which then blocks only additions. */
export const roomIn = (view: PackView | undefined) =>
  view ? Math.max(0, MAX_WAVETABLES - view.entries.length) : 0;

/** Hands out names that are free in a pack, leaving one wavetable's own name out of account. */
export function namerFor(catalog: Catalog, packId: string, exceptId?: string) {
  const entries = catalog.packView(packId)?.entries ?? [];
  return createNamer(entries.filter(({ id }) => id !== exceptId).map(({ name }) => name));
}

/** New records for the end of a pack. Packs list by creation time, so each gets a later one. */
export function wavetablesFrom(library: Library, packId: string, drafts: WavetableDraft[]) {
  const freeName = namerFor(library.catalog, packId);
  const lastId = library.catalog.packView(packId)?.entries.at(-1)?.id;
  const last = library.catalog.liveWavetable(lastId);
  const start = Math.max(library.now(), last ? Date.parse(last.createdAt) + 1 : 0);
  return drafts.map((draft, index) => {
    const name = freeName(nameSchema.parse(draft.name));
    return newWavetable(packId, { ...draft, name }, new Date(start + index).toISOString());
  });
}

export function createWavetableActions(library: Library) {
  const { catalog } = library;

  /** Gives the new ids, or none when they would not all fit. */
  function add(packId: string, drafts: WavetableDraft[]): string[] {
    if (drafts.length > roomIn(catalog.packView(packId))) return [];
    const wavetables = wavetablesFrom(library, packId, drafts);
    library.commit(wavetables);
    return wavetables.map(({ id }) => id);
  }

  /** Tells whether anything changed. */
  function edit(id: string, change: Edit<Wavetable>): boolean {
    const before = catalog.liveWavetable(id);
    const after = before && change(before);
    if (!after || after === before) return false;
    library.commit([after]);
    return true;
  }

  /** A mismatch is between a wavetable and its own pack, so it does not travel. */
  const boundFor = (packId: string, wavetable: Wavetable): Wavetable => ({
    ...wavetable,
    packId,
    name: catalog.shownName(wavetable),
    legacyFormatDeviceId: packId === wavetable.packId ? wavetable.legacyFormatDeviceId : null,
  });

  return {
    add,
    edit,

    rename: (id: string, name: string) =>
      edit(id, wavetable => {
        const freeName = namerFor(catalog, wavetable.packId, id);
        return set<Wavetable>({ name: freeName(nameSchema.parse(name)) })(wavetable);
      }),

    /** Into its own pack, this duplicates. Gives the copy's id, or nothing if the pack is full. */
    copy(id: string, packId: string): string | undefined {
      const source = catalog.liveWavetable(id);
      return source && add(packId, [boundFor(packId, source)])[0];
    },

    move: (id: string, packId: string) =>
      roomIn(catalog.packView(packId)) > 0 &&
      edit(id, wavetable => {
        const moved = boundFor(packId, wavetable);
        return { ...moved, name: namerFor(catalog, packId, id)(moved.name) };
      }),

    matchPack: (id: string) => edit(id, set({ legacyFormatDeviceId: null })),

    remove: (id: string) => edit(id, set({ deleted: true, deletedWithPack: false })),
  };
}
