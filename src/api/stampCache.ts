import fs from 'react-native-fs';
import { parseJsonObject } from '../lib/model/recordFile';
import type { Stamp } from '../lib/model/schema';
import { readText, writeText } from './files';

const PATH = `${fs.CachesDirectoryPath}/cloud-stamps.json`;

type Known = [token: string, updatedAt: Stamp | null];

/**
 * A listing gives each file's `updatedAt`, which stands only inside its JSON. This remembers it by
 * the file's token, across launches, so that a file is opened only when it has changed.
 */
export async function openStampCache() {
  const stamps = await readText(PATH)
    .then(text => new Map<string, Known>(JSON.parse(text)))
    // The system may clear its caches at any time.
    .catch(() => new Map<string, Known>());
  let changed = false;

  return {
    /** Undefined when this version of the file has not been read. */
    stampOf(id: string, token: string) {
      const known = stamps.get(id);
      return known?.[0] === token ? known[1] : undefined;
    },

    note(id: string, token: string, json: string | null) {
      const updatedAt = parseJsonObject(json ?? '')?.updatedAt;
      stamps.set(id, [token, typeof updatedAt === 'string' ? updatedAt : null]);
      changed = true;
    },

    async save() {
      if (!changed) return;
      changed = false;
      // Losing the cache only costs reads.
      await writeText(PATH, JSON.stringify([...stamps])).catch(() => {});
    },
  };
}
