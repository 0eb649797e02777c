import type { ExportFiles } from '../../src/lib/services';
import { runInBackgroundTask } from './runInBackgroundTask';

export interface BlobFiles extends ExportFiles {
  /** The file at `path`, or all below it, each with the rest of its path. */
  filesAt(path: string): [rest: string, content: Blob][];
}

/** A file system of blobs, which the browser keeps outside the page's memory. */
export function blobFiles(): BlobFiles {
  const blobs = new Map<string, Blob>();

  const filesAt: BlobFiles['filesAt'] = path =>
    [...blobs]
      .filter(([name]) => name === path || name.startsWith(`${path}/`))
      .map(([name, blob]) => [name.slice(path.length), blob]);

  const remove = async (path: string) =>
    filesAt(path).forEach(([rest]) => blobs.delete(path + rest));

  return {
    filesAt,
    remove,
    stagingFolder: '/staging',
    list: async folder => [...new Set(filesAt(folder).map(([rest]) => rest.split('/')[1]))],
    // A folder exists through the paths of its files.
    makeFolder: async () => {},
    async write(path, content) {
      const bytes = await runInBackgroundTask(() => Uint8Array.fromBase64(content));
      blobs.set(path, await runInBackgroundTask(() => new Blob([bytes])));
    },
    async move(from, to) {
      if (filesAt(to).length > 0) throw new Error(`${to} exists`);
      filesAt(from).forEach(([rest, blob]) => blobs.set(to + rest, blob));
      await remove(from);
    },
  };
}
