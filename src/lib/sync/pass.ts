import { settleOlderLayout } from '../model/olderLayout';
import { serializeRecord, type FileProblem } from '../model/recordFile';
import type { LibraryRecord } from '../model/schema';
import type { Library } from '../state/library';
import type { Saver } from '../state/saver';
import { fileNameOf, type UnreadableFile } from '../state/storedFiles';
import { fetchCloudFile, type CloudFile } from './cloudFile';
import type { Ledger } from './ledger';
import { beats, mergeAll } from './merge';
import { nextStep, type Step } from './nextStep';
import type { CloudEntry, SyncStore } from './syncStore';
import { idsInUse } from './tombstones';

export interface PassResult {
  /** Some files are still downloading. */
  waiting: boolean;
  /** Some files could not be read or written. The rest were synced. */
  failed: boolean;
  unreadable: UnreadableFile[];
}

type Listing = Map<string, CloudEntry>;

/** Returns the function that runs one pass: list, pull, merge, save locally, then push. */
export function createPass(cloud: SyncStore, library: Library, saver: Saver, ledger: Ledger) {
  const { catalog } = library;
  const holdings = { record: catalog.record, grave: (id: string) => ledger.graves.get(id) };
  /** Cloud files to leave alone until their token changes or the app starts again. */
  const skipped = new Map<string, { token?: string; problem?: FileProblem }>();

  function plan(listing: Listing): Record<Step, string[]> {
    const ids: Record<Step, string[]> = { none: [], wait: [], reconcile: [], purge: [] };
    const inUse = idsInUse(catalog);
    for (const [id, { token }] of skipped) {
      if (listing.get(id)?.token !== token) skipped.delete(id);
    }
    for (const id of new Set([...listing.keys(), ...catalog.all().map(record => record.id)])) {
      if (skipped.has(id) || saver.isFromNewerApp(id)) continue;
      const step = nextStep({
        entry: listing.get(id),
        record: holdings.record(id),
        grave: holdings.grave(id),
        knownToken: ledger.tokens.get(id),
        inUse: inUse.has(id),
      });
      ids[step].push(id);
    }
    return ids;
  }

  function mergeIn(files: CloudFile[]) {
    const versions = settleOlderLayout(
      files.flatMap(file => file.versions),
      packId => {
        const pack = catalog.record(packId);
        return pack?.type === 'pack' ? pack.deviceId : undefined;
      },
    );
    library.adopt(mergeAll(holdings, versions));
  }

  async function answer(file: CloudFile, record: LibraryRecord | undefined, listed?: string) {
    const { id, current, damagedTexts } = file;
    if (file.fromNewerApp || !record) {
      // A readable file with no record of its own holds another id, and was merged under that.
      const problem = file.fromNewerApp ? 'newer' : damagedTexts.length ? 'damaged' : undefined;
      if (problem || current) skipped.set(id, { token: listed, problem });
      return;
    }
    for (const [index, text] of damagedTexts.entries()) {
      await saver.keepDamaged(`${id}.icloud-${index}`, text);
    }
    let token = listed;
    if (
      !current ||
      current.olderLayout ||
      current.record.id !== id ||
      beats(record, current.record)
    ) {
      token = await cloud[record.deleted ? 'remove' : 'write'](id, serializeRecord(record));
    }
    if (file.conflictVersions.length > 0) await cloud.resolveConflicts(id, file.conflictVersions);
    if (token !== undefined) ledger.tokens.set(id, token);
  }

  /** `mayContinue` turns false when sync is switched off or the account changes halfway. */
  return async (mayContinue: () => boolean): Promise<PassResult> => {
    let failed = false;
    async function attemptEach<T>(items: T[], attempt: (item: T) => Promise<unknown>) {
      for (const item of items) {
        if (mayContinue()) await attempt(item).catch(() => (failed = true));
      }
    }

    const listing: Listing = new Map((await cloud.list()).map(entry => [entry.id, entry]));
    const ids = plan(listing);
    const files: CloudFile[] = [];
    await attemptEach(ids.reconcile, async id =>
      files.push(await fetchCloudFile(cloud, id, listing.get(id))),
    );

    if (files.length > 0 && mayContinue()) {
      mergeIn(files);
      // Only saved versions go up: after a crash, `seen` would vouch for an edit that is gone.
      const answers = files.map(file => ({ file, record: catalog.record(file.id) }));
      await saver.flush();
      await attemptEach(answers, ({ file, record }) =>
        answer(file, record, listing.get(file.id)?.token),
      );
      await ledger.save();
    }
    await attemptEach(ids.purge, id => cloud.purge(id));

    const unreadable = [...skipped].flatMap(([id, { problem }]) =>
      problem ? { name: fileNameOf(id), problem } : [],
    );
    return { waiting: ids.wait.length > 0, failed, unreadable };
  };
}
