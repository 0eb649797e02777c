import type { LibraryRecord, Stamp } from './schema';

/** The stamp of a record that nobody has edited yet. */
export const NEVER: Stamp = new Date(0).toISOString();

/** Returns `nowMs` as a stamp, or 1 ms after the latest of `previousStamps` if that is later. */
export function getNextStamp(nowMs: number, previousStamps: Stamp[]): Stamp {
  const latestMs = Math.max(...previousStamps.map(stamp => Date.parse(stamp)));
  return new Date(Math.max(nowMs, latestMs + 1)).toISOString();
}

/** Marks `record` as edited by `installId` at `updatedAt`. */
export function applyStamp(
  record: LibraryRecord,
  updatedAt: Stamp,
  installId: string,
): LibraryRecord {
  return record.type === 'wavetable'
    ? { ...record, updatedAt, seen: { ...record.seen, [installId]: updatedAt } }
    : { ...record, updatedAt };
}
