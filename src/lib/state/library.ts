import { createStore } from 'zustand/vanilla';
import { recordSchema, type LibraryRecord, type Stamp } from '../model/schema';
import { applyStamp, getNextStamp, NEVER } from '../model/stamps';
import { Catalog } from './catalog';

/** `upkeep` is a migration or a purge. Only `user` and `history` changes are stamped. */
export type Origin = 'user' | 'history' | 'sync' | 'upkeep';

export interface Change {
  id: string;
  before?: LibraryRecord;
  after?: LibraryRecord;
  origin: Origin;
}

export interface LibraryState {
  /** The latest batch, in the order in which it must be saved. */
  changes: Change[];
  /** Identifies the drag in progress, whose edits count as one. */
  drag: number | null;
}

interface LibraryOptions {
  installId: string;
  now(): number;
  /** Returns the `updatedAt` of the purged tombstone with this `id`, if there was one. */
  getPurgedStamp(id: string): Stamp | undefined;
}

export type Library = ReturnType<typeof createLibrary>;

/** The one path by which records change. Saving, sync and undo subscribe to it. */
export function createLibrary(
  records: LibraryRecord[],
  { installId, now, getPurgedStamp }: LibraryOptions,
) {
  const catalog = new Catalog();
  records.forEach(record => catalog.put(record));
  const store = createStore<LibraryState>(() => ({ changes: [], drag: null }));
  let drags = 0;

  function stampRecord(record: LibraryRecord) {
    // A recovered pack can reuse a purged id, and its stamp must exceed that tombstone's too.
    const previousStamps = [record.updatedAt, getPurgedStamp(record.id) ?? NEVER];
    return applyStamp(record, getNextStamp(now(), previousStamps), installId);
  }

  function put(incoming: LibraryRecord[], origin: Origin) {
    const changes = incoming.map(after => {
      const before = catalog.record(after.id);
      catalog.put(after);
      return { id: after.id, before, after, origin };
    });
    if (changes.length > 0) store.setState({ changes });
  }

  return {
    store,
    catalog,
    now,

    /** Stamps and applies the user's edits. A record that could not be read back is refused. */
    commit(edited: LibraryRecord[], origin: 'user' | 'history' = 'user') {
      edited.forEach(record => recordSchema.parse(record));
      put(edited.map(stampRecord), origin);
    },

    /** Applies versions from the cloud as they are. */
    adopt: (versions: LibraryRecord[]) => put(versions, 'sync'),

    purge(tombstones: LibraryRecord[]) {
      tombstones.forEach(({ id }) => catalog.drop(id));
      const changes = tombstones.map<Change>(before => ({
        id: before.id,
        before,
        origin: 'upkeep',
      }));
      if (changes.length > 0) store.setState({ changes });
    },

    setDragging: (dragging: boolean) => store.setState({ drag: dragging ? ++drags : null }),

    onChange: (listener: (changes: Change[]) => void) =>
      store.subscribe((state, previous) => {
        if (state.changes !== previous.changes) listener(state.changes);
      }),

    /** Calls back after each change outside a drag, and once when a drag ends. */
    onSettled: (listener: () => void) =>
      store.subscribe(state => {
        if (state.drag === null) listener();
      }),
  };
}
