import { createStore } from 'zustand/vanilla';
import { createBackOff } from '../backOff';
import { serializeRecord } from '../model/recordFile';
import type { RecordFiles } from '../services';
import type { Change, Library } from './library';
import { fileNameOf, type StoredLibrary, type UnreadableFile } from './storedFiles';

export interface SaveState {
  /** Some changes are only in memory. Saving is being retried. */
  failed: boolean;
  unreadable: UnreadableFile[];
}

type Write = Pick<Change, 'id' | 'after'>;

export type Saver = ReturnType<typeof createSaver>;

/**
 * Writes each changed record to its file. Changes are written one at a time and in order, and a
 * failure holds back the rest, so that a stop at any point leaves a library that makes sense.
 */
export function createSaver(library: Library, files: RecordFiles, stored: StoredLibrary) {
  const store = createStore<SaveState>(() => ({ failed: false, unreadable: stored.unreadable }));
  const unsaved: Write[] = stored.migrated.map(id => ({ id, after: library.catalog.record(id) }));
  const backOff = createBackOff(saveSoon);
  let saving: Promise<void> | null = null;

  const problemWith = (name: string) =>
    store.getState().unreadable.find(file => file.name === name)?.problem;

  /** Keeps a damaged file's bytes under a name that is not read again. */
  async function setAside(name: string) {
    await files.rename(name, `${name}.damaged-${library.now()}`);
    const others = store.getState().unreadable.filter(file => file.name !== name);
    store.setState({ unreadable: [...others, { name, problem: 'replaced' }] });
  }

  async function save({ id, after }: Write) {
    const name = fileNameOf(id);
    const problem = problemWith(name);
    if (problem === 'damaged') await setAside(name);
    if (problem !== 'newer') {
      await (after ? files.write(name, serializeRecord(after)) : files.remove(name));
    }
  }

  async function saveAll() {
    try {
      while (unsaved.length > 0) {
        const write = unsaved[0];
        await save(write);
        if (unsaved[0] === write) unsaved.shift();
      }
      backOff.reset();
      if (store.getState().failed) store.setState({ failed: false });
    } catch (error) {
      backOff.failed();
      store.setState({ failed: true });
      throw error;
    } finally {
      saving = null;
    }
  }

  /** Resolves once every change so far is on disk. */
  async function flush() {
    if (unsaved.length > 0) await (saving ??= saveAll());
  }

  function saveSoon() {
    // The failure is already in the state, and a retry is set.
    flush().catch(() => {});
  }

  library.onChange(changes => {
    for (const change of changes) {
      if (unsaved.at(-1)?.id === change.id) unsaved.pop();
      unsaved.push(change);
    }
  });
  library.onSettled(saveSoon);
  saveSoon();

  return {
    store,
    flush,
    saveSoon,
    /** Keeps the text of a damaged cloud file that is about to be replaced. */
    async keepDamaged(name: string, text: string) {
      await files.write(name, text);
      await setAside(name);
    },
    /** A newer Plywave wrote this record's file, which must stay as it is. */
    isFromNewerApp: (id: string) => problemWith(fileNameOf(id)) === 'newer',
    close: backOff.reset,
  };
}
