import { replacementChain } from '../model/devices';
import { TOMBSTONE_DAYS } from '../model/limits';
import type { LibraryRecord } from '../model/schema';
import type { Catalog } from '../state/catalog';
import type { Library } from '../state/library';
import type { Saver } from '../state/saver';
import { graveOf, type Ledger } from './ledger';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The packs that are shown, and every device that they lead through. These are never purged. */
export function idsInUse(catalog: Catalog): Set<string> {
  const records = catalog
    .packs()
    .flatMap(({ pack }) => [pack, ...replacementChain(pack.deviceId, catalog.storedDevice)]);
  return new Set(records.map(({ id }) => id));
}

/** A pack in Recently Deleted needs its device again if it is restored. */
function devicesOfDeletedPacks(catalog: Catalog, tombstones: LibraryRecord[]): string[] {
  return tombstones.flatMap(record =>
    record.type === 'pack'
      ? replacementChain(record.deviceId, catalog.storedDevice).map(({ id }) => id)
      : [],
  );
}

function heldSince(ledger: Ledger, tombstone: LibraryRecord, now: number): number {
  const held = ledger.held.get(tombstone.id);
  return held?.updatedAt === tombstone.updatedAt ? held.since : now;
}

export const daysLeft = (ledger: Ledger, tombstone: LibraryRecord, now: number) =>
  TOMBSTONE_DAYS - Math.max(0, Math.floor((now - heldSince(ledger, tombstone, now)) / DAY_MS));

/** Starts the count for new tombstones, and purges from this install those whose time is up. */
export async function purgeExpired(library: Library, saver: Saver, ledger: Ledger) {
  const { catalog } = library;
  const tombstones = catalog.all().filter(({ deleted }) => deleted);
  if (tombstones.length === 0) return;

  const now = library.now();
  for (const tombstone of tombstones) {
    const since = heldSince(ledger, tombstone, now);
    ledger.held.set(tombstone.id, { updatedAt: tombstone.updatedAt, since });
  }
  const kept = new Set([...idsInUse(catalog), ...devicesOfDeletedPacks(catalog, tombstones)]);
  const expired = tombstones.filter(each => daysLeft(ledger, each, now) <= 0 && !kept.has(each.id));

  // A grave vouches for every edit that its tombstone had seen, so copies of those are saved first.
  await saver.flush();
  expired.forEach(tombstone => ledger.graves.set(tombstone.id, graveOf(tombstone)));
  await ledger.save();

  const purged = expired.filter(tombstone => catalog.record(tombstone.id) === tombstone);
  if (purged.length === 0) return;
  library.purge(purged);
  purged.forEach(({ id }) => ledger.held.delete(id));
  await ledger.save();
}
