import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import type { CloudEntry, SyncStore } from '../../src/lib/sync/syncStore';

const textKey = (id: string) => `text/${id}`;
const entryKey = (id: string) => `entry/${id}`;
const ALL_ENTRIES = IDBKeyRange.bound(entryKey(''), entryKey('\uffff'));

/** One cloud for every tab of this browser. It is unreachable while the browser is offline. */
export function browserCloud(): SyncStore {
  const files = createStore('plywave-cloud', 'files');
  const otherTabs = new BroadcastChannel('plywave-cloud');

  function reachable() {
    if (!navigator.onLine) throw new Error('The cloud is unreachable');
    return files;
  }

  async function write(id: string, json: string) {
    const token = crypto.randomUUID();
    const { updatedAt } = JSON.parse(json);
    const entry: CloudEntry = { id, updatedAt, token, downloading: false, hasConflicts: false };
    await setMany(
      [
        [textKey(id), json],
        [entryKey(id), entry],
      ],
      reachable(),
    );
    otherTabs.postMessage(id);
    return token;
  }

  return {
    list: async () => reachable()('readonly', store => promisifyRequest(store.getAll(ALL_ENTRIES))),
    read: async id => (await get<string>(textKey(id), reachable())) ?? null,
    write,
    remove: write,
    purge: async id => delMany([textKey(id), entryKey(id)], reachable()),
    // Tabs write one after another to one database, so no version ever loses unseen.
    readConflicts: async () => [],
    resolveConflicts: async () => {},

    status(listener) {
      const report = () =>
        listener({
          state: navigator.onLine ? 'synced' : 'offline',
          account: 'browser',
          storageFull: false,
        });
      const watching = new AbortController();
      addEventListener('online', report, watching);
      addEventListener('offline', report, watching);
      otherTabs.addEventListener('message', report, watching);
      report();
      return () => watching.abort();
    },
  };
}
