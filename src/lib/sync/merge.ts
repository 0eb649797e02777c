import { v5 as derivedUuid } from 'uuid';
import { withSuffix } from '../model/names';
import type { LibraryRecord, Wavetable } from '../model/schema';

/** Every install must derive the same id for a copy, so this never changes. */
const COPY_NAMESPACE = '6f1d7c52-3b9e-4a07-9c44-8e2a5d0b71f3';

/** The same text for equal values, whatever order their keys were set in. */
function canonical(value: unknown): string {
  return JSON.stringify(value, (_key, inner: unknown) =>
    typeof inner === 'object' && inner !== null && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

/** One total order of a record's versions, the same on every install. */
export function beats(a: LibraryRecord, b: LibraryRecord): boolean {
  if (a === b) return false;
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt;
  // Settled before content, which a purged tombstone no longer has.
  if (a.deleted !== b.deleted) return a.deleted;
  return canonical(a) > canonical(b);
}

const hasSeen = (winner: Wavetable, loser: Wavetable) =>
  Object.entries(loser.seen).every(([install, stamp]) => (winner.seen[install] ?? '') >= stamp);

const contentOf = ({ updatedAt, seen, ...content }: Wavetable) => canonical(content);

function conflictCopy(winner: LibraryRecord, loser: LibraryRecord): Wavetable | undefined {
  if (winner.type !== 'wavetable' || loser.type !== 'wavetable' || loser.deleted) return undefined;
  if (hasSeen(winner, loser) || contentOf(winner) === contentOf(loser)) return undefined;
  return {
    ...loser,
    id: derivedUuid(canonical([loser.id, loser.updatedAt, loser.seen]), COPY_NAMESPACE),
    name: withSuffix(loser.name, ' (conflict copy)'),
  };
}

/** The later version wins unchanged. An edit that it had never seen is kept as `copy`. */
function mergeVersions(local: LibraryRecord, incoming: LibraryRecord) {
  const [winner, loser] = beats(incoming, local) ? [incoming, local] : [local, incoming];
  return { winner, copy: conflictCopy(winner, loser) };
}

/** What is remembered of a purged tombstone: enough to turn a stale copy into one again. */
export type Grave = Pick<LibraryRecord, 'updatedAt'> & {
  seen?: Wavetable['seen'];
  deletedWithPack?: boolean;
  replacedBy?: string | null;
};

export interface Holdings {
  record(id: string): LibraryRecord | undefined;
  grave(id: string): Grave | undefined;
}

/** The records to store after merging `incoming`. A conflict copy precedes the winner. */
export function mergeAll(holdings: Holdings, incoming: LibraryRecord[]): LibraryRecord[] {
  const stored: LibraryRecord[] = [];
  const latest = new Map<string, LibraryRecord>();

  function mergeIncoming(version: LibraryRecord) {
    const local = latest.get(version.id) ?? holdings.record(version.id);
    const grave = holdings.grave(version.id);
    const existing = local ?? (grave && { ...version, ...grave, deleted: true });
    const { winner, copy } = existing
      ? mergeVersions(existing, version)
      : { winner: version, copy: undefined };
    if (copy) mergeIncoming(copy);
    if (winner === local) return;
    latest.set(winner.id, winner);
    stored.push(winner);
  }

  incoming.forEach(mergeIncoming);
  return stored;
}
