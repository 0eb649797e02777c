import { settleOlderLayout } from '../model/olderLayout';
import { readRecord, type FileProblem, type ReadRecord } from '../model/recordFile';
import type { LibraryRecord } from '../model/schema';
import type { RecordFiles } from '../services';

export const fileNameOf = (id: string) => `${id}.json`;

export interface UnreadableFile {
  name: string;
  /** A damaged file is `replaced` once a good copy has taken its place. */
  problem: FileProblem | 'replaced';
}

export interface StoredLibrary {
  records: LibraryRecord[];
  /** The ids of records read from the older layout, packs first, to be saved in today's. */
  migrated: string[];
  unreadable: UnreadableFile[];
}

/** Reads each record file on its own, so that one bad file never blocks the rest. */
export function readStoredLibrary(
  files: Awaited<ReturnType<RecordFiles['readAll']>>,
): StoredLibrary {
  const newest = new Map<string, ReadRecord>();
  const unreadable: UnreadableFile[] = [];
  for (const { name, text } of files) {
    if (!name.endsWith('.json')) continue;
    const read = readRecord(text ?? '');
    if (typeof read === 'string') {
      unreadable.push({ name, problem: read });
      continue;
    }
    // A stray copy under another name must not undo later edits.
    const { id, updatedAt } = read.record;
    const rival = newest.get(id)?.record.updatedAt ?? '';
    if (updatedAt > rival || (updatedAt === rival && name === fileNameOf(id))) newest.set(id, read);
  }

  const readable = [...newest.values()];
  const older = readable.filter(({ olderLayout }) => olderLayout).map(({ record }) => record);
  const idsOf = (type: string) => older.filter(record => record.type === type).map(({ id }) => id);
  return {
    records: settleOlderLayout(readable),
    migrated: [...idsOf('pack'), ...idsOf('wavetable')],
    unreadable,
  };
}
