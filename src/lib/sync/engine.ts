import { createStore } from 'zustand/vanilla';
import { createBackOff } from '../backOff';
import type { Unsubscribe } from '../services';
import type { Library } from '../state/library';
import type { Saver } from '../state/saver';
import type { Settings } from '../state/settings';
import type { UnreadableFile } from '../state/storedFiles';
import { conditionOf, isOff, type SyncCondition } from './condition';
import type { Ledger } from './ledger';
import { createPass, type PassResult } from './pass';
import type { CloudStatus, SyncStore } from './syncStore';
import { purgeExpired } from './tombstones';

/** Changes within this time share one pass. */
const GATHER_MS = 500;

export interface SyncState {
  condition: SyncCondition;
  /** No files are known to be on their way, so a pack that is missing will stay missing. */
  settled: boolean;
  unreadable: UnreadableFile[];
}

interface Parts {
  library: Library;
  saver: Saver;
  settings: Settings;
  ledger: Ledger;
}

/** Decides when passes run, and reports how sync stands. Editing never waits for it. */
export function createSyncEngine(
  syncStore: SyncStore,
  { library, saver, settings, ledger }: Parts,
) {
  const store = createStore<SyncState>(() => ({
    condition: 'syncing',
    settled: false,
    unreadable: [],
  }));
  const pass = createPass(syncStore, library, saver, ledger);
  const backOff = createBackOff(request);
  let last: PassResult = { waiting: true, failed: false, unreadable: [] };
  let cloud: CloudStatus | null = null;
  let stopWatching: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | null = null;
  let wanted = false;
  let closed = false;

  const condition = () =>
    conditionOf({
      enabled: settings.store.getState().syncEnabled,
      cloud,
      account: ledger.account,
      failed: last.failed,
      busy: wanted || running !== null || last.waiting,
    });

  const mayUseCloud = () => !closed && cloud !== null && !isOff(condition());

  function publish() {
    const now = condition();
    if (now === 'synced' && store.getState().condition !== 'synced') {
      settings.update({ lastSyncedAt: new Date(library.now()).toISOString() });
    }
    const settled = now !== 'syncing' || !last.waiting;
    store.setState({ condition: now, settled, unreadable: last.unreadable });
  }

  async function runOnce() {
    try {
      await purgeExpired(library, saver, ledger);
      if (mayUseCloud() && ledger.account === null) {
        ledger.account = cloud?.account ?? null;
        await ledger.save();
      }
      last = mayUseCloud() ? await pass(mayUseCloud) : { ...last, failed: false };
    } catch {
      last = { ...last, failed: true };
    }
    if (last.failed && !closed) backOff.failed();
    else backOff.reset();
  }

  /** Runs a pass as soon as the one under way, if any, has ended. It never rejects. */
  async function syncNow() {
    while (running) await running;
    wanted = false;
    running = runOnce();
    publish();
    await running;
    running = null;
    if (wanted) request();
    else publish();
  }

  function request() {
    if (closed) return;
    wanted = true;
    timer ??= setTimeout(() => {
      timer = undefined;
      // The end of a pass or of a drag asks again.
      if (wanted && !running && library.store.getState().drag === null) void syncNow();
    }, GATHER_MS);
    publish();
  }

  function watchCloud() {
    stopWatching?.();
    stopWatching = undefined;
    cloud = null;
    if (settings.store.getState().syncEnabled) {
      stopWatching = syncStore.status(status => {
        // What failed while offline is no error on reconnecting.
        if (cloud?.state === 'offline') last.failed = false;
        cloud = status;
        request();
      });
    }
    request();
  }

  // A merge counts as a change too, which is how its conflict copies go up.
  library.onSettled(request);
  watchCloud();

  return {
    store,
    syncNow,

    setEnabled(syncEnabled: boolean) {
      settings.update({ syncEnabled });
      watchCloud();
    },

    /** The user's yes to merging this library into the account that is now signed in. */
    async mergeWithAccount() {
      while (running) await running;
      ledger.account = null;
      ledger.tokens.clear();
      await syncNow();
    },

    close() {
      closed = true;
      clearTimeout(timer);
      backOff.reset();
      stopWatching?.();
    },
  };
}
