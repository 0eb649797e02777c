import { Zip, ZipPassThrough } from 'fflate';
import { runInBackgroundTask } from './runInBackgroundTask';

/**
 * Builds an uncompressed archive that references each `content` Blob without copying it. A copy or
 * a `Blob.slice` would double the storage used, and exceed Chromium's blob quota for a large pack.
 */
export async function createZip(
  directoryName: string,
  files: [relativePath: string, content: Blob][],
): Promise<Blob> {
  const archiveParts: Blob[] = [];
  const contentChunks = new WeakSet<Uint8Array>();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (!contentChunks.has(chunk)) archiveParts.push(new Blob([chunk]));
  });
  for (const [relativePath, content] of files) {
    const entry = new ZipPassThrough(directoryName + relativePath);
    zip.add(entry);
    // fflate needs the bytes only to compute the entry's CRC-32 and size.
    for await (const chunk of content.stream()) {
      contentChunks.add(chunk);
      await runInBackgroundTask(() => entry.push(chunk));
    }
    archiveParts.push(content);
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  return new Blob(archiveParts);
}
