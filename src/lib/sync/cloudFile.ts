import { readRecord, type ReadRecord } from '../model/recordFile';
import type { CloudEntry, SyncStore } from './syncStore';

/** All that the cloud holds under one id. */
export interface CloudFile {
  id: string;
  /** The version that the cloud serves, if there is one and it is readable. */
  current?: ReadRecord;
  /** Every readable version, `current` included. */
  versions: ReadRecord[];
  damagedTexts: string[];
  conflictVersions: string[];
  fromNewerApp: boolean;
}

/** Asks even for a file that is not listed, because a listing may be partial. */
export async function fetchCloudFile(
  cloud: SyncStore,
  id: string,
  entry?: CloudEntry,
): Promise<CloudFile> {
  const served = await cloud.read(id);
  const conflicts = entry?.hasConflicts ? await cloud.readConflicts(id) : [];
  const texts = [...(served === null ? [] : [served]), ...conflicts.map(({ json }) => json)];
  const results = texts.map(readRecord);
  return {
    id,
    current: served !== null && typeof results[0] === 'object' ? results[0] : undefined,
    versions: results.filter(result => typeof result === 'object'),
    damagedTexts: texts.filter((_, index) => results[index] === 'damaged'),
    conflictVersions: conflicts.map(({ version }) => version),
    fromNewerApp: results.includes('newer'),
  };
}
