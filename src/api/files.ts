import fs from 'react-native-fs';
import { textToBase64 } from '../lib/export/base64';
import type { ExportFiles, RecordFiles } from '../lib/services';

/** Application Support is backed up, and hidden from the Files app. */
const RECORDS = `${fs.LibraryDirectoryPath}/Application Support/Records`;

export async function removeIfPresent(path: string) {
  if (await fs.exists(path)) await fs.unlink(path);
}

// Text is converted by the engine's own functions, because the library's converters loop over each
// character in JavaScript, and every record passes through them at launch.

/** Rejects for bytes that are not UTF-8. */
export const readText = async (path: string) =>
  decodeURIComponent(escape(atob(await fs.readFile(path, 'base64'))));

/** Atomic. */
export const writeText = (path: string, text: string) =>
  fs.writeFile(path, textToBase64(text), 'base64');

export const recordFiles: RecordFiles = {
  async readAll() {
    await fs.mkdir(RECORDS);
    const names = await fs.readdir(RECORDS);
    const read = (name: string) => readText(`${RECORDS}/${name}`).catch(() => null);
    return Promise.all(names.map(async name => ({ name, text: await read(name) })));
  },
  write: (name, text) => writeText(`${RECORDS}/${name}`, text),
  rename: (from, to) => fs.moveFile(`${RECORDS}/${from}`, `${RECORDS}/${to}`),
  remove: name => removeIfPresent(`${RECORDS}/${name}`),
};

/** Until a file in iCloud Drive is downloaded, a hidden placeholder may stand in its place. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

export const exportFiles: ExportFiles = {
  stagingFolder: `${fs.TemporaryDirectoryPath.replace(/\/$/, '')}/Exports`,
  list: async folder => (await fs.readdir(folder)).map(name => name.replace(PLACEHOLDER, '$1')),
  makeFolder: path => fs.mkdir(path),
  write: (path, content) => fs.writeFile(path, content, 'base64'),
  move: (from, to) => fs.moveFile(from, to),
  remove: removeIfPresent,
};
