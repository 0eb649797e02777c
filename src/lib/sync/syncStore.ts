import type { Stamp } from '../model/schema';
import type { Unsubscribe } from '../services';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'off' | 'error';

export interface CloudStatus {
  state: SyncStatus;
  /** Tells one iCloud account from another. Null when there is none. */
  account: string | null;
  storageFull: boolean;
}

export interface CloudEntry {
  id: string;
  /** From the file's JSON. Null while it is downloading or unreadable. */
  updatedAt: Stamp | null;
  /** Differs whenever the file has changed. */
  token: string;
  /** Such a file must be neither read nor overwritten. */
  downloading: boolean;
  hasConflicts: boolean;
}

/** A version that lost to the cloud's own choice of winner. */
export interface ConflictVersion {
  version: string;
  json: string;
}

/** One JSON file per record in the user's cloud. It moves files and decides nothing. */
export interface SyncStore {
  /** May be late, partial or empty. */
  list(): Promise<CloudEntry[]>;
  /** Null when there is no such file. */
  read(id: string): Promise<string | null>;
  /** Gives the file's new token. It may succeed offline and upload later. */
  write(id: string, json: string): Promise<string>;
  /** Writes the stamped tombstone in the record's place. */
  remove(id: string, tombstone: string): Promise<string>;
  /** Emits once the status is known, and again on any change to it or to the files. */
  status(listener: (status: CloudStatus) => void): Unsubscribe;
  readConflicts(id: string): Promise<ConflictVersion[]>;
  /** Discards just these versions, since others may have arrived after they were read. */
  resolveConflicts(id: string, versions: string[]): Promise<void>;
  /** Deletes the file for good. */
  purge(id: string): Promise<void>;
}
