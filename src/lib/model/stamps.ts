import type { LibraryRecord, Stamp } from './schema';

/** The stamp of a record that nobody has edited yet. */
export const NEVER: Stamp = new Date(0).toISOString();

/** Marks a user's edit. The stamp always advances, however slow this device's clock is. */
export function stamped<T extends LibraryRecord>(record: T, now: number, installId: string): T {
  const updatedAt = new Date(Math.max(now, Date.parse(record.updatedAt) + 1)).toISOString();
  return record.type === 'wavetable'
    ? { ...record, updatedAt, seen: { ...record.seen, [installId]: updatedAt } }
    : { ...record, updatedAt };
}
