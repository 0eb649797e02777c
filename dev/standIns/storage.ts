import { createStore, del, entries, get, set, type UseStore } from 'idb-keyval';
import type { KeyValueStore, RecordFiles } from '../../src/lib/services';

export const recordStore = (device: string) => createStore(`plywave-device-${device}`, 'files');

export function browserRecordFiles(store: UseStore): RecordFiles {
  return {
    readAll: async () =>
      (await entries<string, string>(store)).map(([name, text]) => ({ name, text })),
    write: (name, text) => set(name, text, store),
    async rename(from, to) {
      await set(to, await get(from, store), store);
      await del(from, store);
    },
    remove: name => del(name, store),
  };
}

export function browserKeyValues(device: string): KeyValueStore {
  const scoped = (key: string) => `plywave-device-${device}/${key}`;
  return {
    getItem: async key => localStorage.getItem(scoped(key)),
    setItem: async (key, value) => localStorage.setItem(scoped(key), value),
  };
}
