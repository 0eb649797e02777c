import type { LibraryRecord } from '../model/schema';
import type { Grave } from './merge';
import type { CloudEntry } from './syncStore';

export interface Standing {
  entry?: CloudEntry;
  record?: LibraryRecord;
  grave?: Grave;
  /** The file's token when it last held the same version as this install. */
  knownToken?: string;
  inUse: boolean;
}

/** `reconcile` reads the cloud's file, merges it, and writes back whatever beats it. */
export type Step = 'none' | 'wait' | 'reconcile' | 'purge';

/** Compares one record with the listing. Nothing else is queued, so a restart forgets no work. */
export function nextStep({ entry, record, grave, knownToken, inUse }: Standing): Step {
  if (!entry) {
    // Absence never deletes. But to write back a tombstone that another install purged would go
    // round in circles, and that install will answer any stale copy.
    const purgedElsewhere = record?.deleted && knownToken !== undefined && !inUse;
    return record && !purgedElsewhere ? 'reconcile' : 'none';
  }
  if (entry.downloading) return 'wait';
  const unchanged = entry.token === knownToken && !entry.hasConflicts;
  if (!unchanged || entry.updatedAt !== (record ?? grave)?.updatedAt) return 'reconcile';
  return record ? 'none' : 'purge';
}
