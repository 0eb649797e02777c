import { createStore } from 'zustand/vanilla';
import type { LibraryRecord } from '../model/schema';
import type { Library } from './library';
import { UNDO_MS } from './notices';

export interface UndoEntry {
  packId: string;
  previousDeviceId: string;
  expiresAt: number;
}

const packIdOf = (record?: LibraryRecord) =>
  record?.type === 'wavetable' ? record.packId : record?.id;

/** Changes a pack's device, with an undo that lasts 8 s or until the next edit to that pack. */
export function createDeviceSwitch(library: Library) {
  const store = createStore<{ undoEntry: UndoEntry | null }>(() => ({ undoEntry: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function endUndo() {
    clearTimeout(timer);
    store.setState({ undoEntry: null });
  }

  /** Gives the device id that the pack had, if it changed. */
  function assign(packId: string, deviceId: string): string | undefined {
    const pack = library.catalog.packView(packId)?.pack;
    if (!pack || pack.deviceId === deviceId) return undefined;
    library.commit([{ ...pack, deviceId, deleted: false }]);
    return pack.deviceId;
  }

  library.onChange(changes => {
    const packId = store.getState().undoEntry?.packId;
    if (!packId) return;
    const records = changes.flatMap(({ before, after }) => [before, after]);
    if (records.some(record => packIdOf(record) === packId)) endUndo();
  });

  return {
    store,

    switchTo(packId: string, deviceId: string) {
      const previousDeviceId = assign(packId, deviceId);
      if (!previousDeviceId) return;
      clearTimeout(timer);
      timer = setTimeout(endUndo, UNDO_MS);
      const expiresAt = library.now() + UNDO_MS;
      store.setState({ undoEntry: { packId, previousDeviceId, expiresAt } });
    },

    undo() {
      const entry = store.getState().undoEntry;
      endUndo();
      // Timers stand still in the background, so the clock has the last word.
      if (entry && library.now() <= entry.expiresAt) assign(entry.packId, entry.previousDeviceId);
    },

    close: endUndo,
  };
}
