import { PackFileError, readPackFile, type PackContents } from '../export/packFile';
import type { IncomingFile } from '../services';

export type ImportResult = { packId: string } | { fileName: string; cause: string };

/** The file is read whole before anything is added, so a refusal changes nothing. */
export async function importPack(
  file: IncomingFile,
  add: (contents: PackContents) => string,
): Promise<ImportResult> {
  try {
    return { packId: add(await readPackFile(file)) };
  } catch (error) {
    const cause =
      error instanceof PackFileError ? error.message : 'The file could not be read as UTF-8 text.';
    return { fileName: file.name, cause };
  } finally {
    await Promise.allSettled([file.release()]);
  }
}
