const SLOW_MS = 3000;

/**
 * An in-memory cloud, of which each `device()` is one SyncStore.
 *
 * Plainly, every call reaches the cloud at once. `likeICloud`, each device works on a copy of its
 * own, even offline, and files move only on `transfer`. Where two devices changed one file, `random`
 * picks the winner and the loser stays as a conflict version.
 */
export function memoryCloud({ likeICloud = false, random = () => 0 } = {}) {
  const accounts = new Map();
  const announcers = new Set();
  let tokens = 0;

  const filesOf = account => accounts.get(account) ?? accounts.set(account, new Map()).get(account);
  const version = json => ({ json, token: String(++tokens) });
  const announceAll = () => announcers.forEach(announce => announce());

  function device() {
    const state = { mode: 'online', account: 'first', hidden: () => false };
    const calls = { read: 0, write: 0 };
    const listeners = new Set();
    const copies = new Map();
    /** For each file changed here and not yet uploaded, the token that it replaced. */
    const unsent = new Map();
    const downloading = new Set();
    const discarded = new Set();

    const server = () => filesOf(state.account);
    const visible = () => (likeICloud ? copies : server());
    const conflictsOf = file => file?.conflicts.filter(({ token }) => !discarded.has(token)) ?? [];

    function announce() {
      const moving = unsent.size + downloading.size > 0 ? 'syncing' : 'synced';
      const status = {
        state: { refuse: 'off', offline: 'offline', full: 'error' }[state.mode] ?? moving,
        account: state.mode === 'refuse' ? null : state.account,
        storageFull: state.mode === 'full',
      };
      listeners.forEach(listener => listener(status));
    }
    announcers.add(announce);

    async function reach(id) {
      if (state.mode === 'slow') await new Promise(done => setTimeout(done, SLOW_MS));
      if (state.mode === 'refuse') throw new Error('Not signed in');
      if (state.mode === 'offline' && !likeICloud) throw new Error('Offline');
      if (downloading.has(id)) throw new Error('Not downloaded');
    }

    async function put(id, json) {
      await reach(id);
      if (state.mode === 'full' && !likeICloud) throw new Error('Over quota');
      const before = visible().get(id);
      if (likeICloud && !unsent.has(id)) unsent.set(id, before?.token);
      if (json === null) visible().delete(id);
      else visible().set(id, { ...version(json), conflicts: conflictsOf(before) });
      announceAll();
      return visible().get(id)?.token;
    }

    function upload(id) {
      const [mine, theirs] = [copies.get(id), server().get(id)];
      const contested = theirs && theirs.token !== unsent.get(id);
      unsent.delete(id);
      if (!mine) return contested || server().delete(id);
      const [winner, loser] = contested && random() < 0.5 ? [theirs, mine] : [mine, theirs];
      const conflicts = [...conflictsOf(theirs), ...(contested ? [loser] : [])];
      server().set(id, { ...winner, conflicts });
      if (winner === mine) copies.set(id, server().get(id));
    }

    /** A changed file is first announced, and arrives with a later transfer. */
    function download(id) {
      const theirs = server().get(id);
      if (theirs && conflictsOf(theirs).length < theirs.conflicts.length) {
        server().set(id, { ...theirs, conflicts: conflictsOf(theirs) });
      }
      if (theirs && theirs.token !== copies.get(id)?.token && !downloading.has(id)) {
        return downloading.add(id);
      }
      downloading.delete(id);
      return theirs ? copies.set(id, server().get(id)) : copies.delete(id);
    }

    const write = (id, json) => (calls.write++, put(id, json));
    const store = {
      async list() {
        await reach();
        return [...new Set([...visible().keys(), ...downloading])]
          .filter(id => !state.hidden(id))
          .map(id => {
            const file = downloading.has(id) ? undefined : visible().get(id);
            const updatedAt = file?.json.match(/"updatedAt":"([^"]+)"/)?.[1] ?? null;
            const hasConflicts = conflictsOf(file).length > 0;
            return { id, updatedAt, token: file?.token ?? '', downloading: !file, hasConflicts };
          });
      },
      async read(id) {
        calls.read++;
        await reach(id);
        return visible().get(id)?.json ?? null;
      },
      write,
      remove: write,
      purge: id => put(id, null),
      async readConflicts(id) {
        await reach(id);
        return conflictsOf(visible().get(id)).map(({ token, json }) => ({ version: token, json }));
      },
      async resolveConflicts(id, versions) {
        await reach(id);
        versions.forEach(token => discarded.add(token));
      },
      status(listener) {
        listeners.add(listener);
        announce();
        return () => listeners.delete(listener);
      },
    };

    return {
      store,
      calls,
      /** `mode` is online, slow, offline, refuse or full. `hidden` leaves ids out of listings. */
      set(changes) {
        Object.assign(state, changes);
        announce();
      },
      transfer(chosen = () => true) {
        if (!likeICloud || state.mode !== 'online') return;
        const ids = new Set([
          ...server().keys(),
          ...copies.keys(),
          ...unsent.keys(),
          ...downloading,
        ]);
        [...ids].filter(chosen).forEach(id => (unsent.has(id) ? upload(id) : download(id)));
        announce();
      },
    };
  }

  return {
    device,
    files: filesOf('first'),
    filesOf,
    /** Stores a file as some other app or install would have. */
    plant(id, json) {
      filesOf('first').set(id, { ...version(json), conflicts: [] });
      announceAll();
    },
  };
}
