import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const roots = [];
afterAll(() => roots.forEach(root => fs.rmSync(root, { recursive: true })));

/** Every file and empty folder below `folder`, hidden ones included. */
export const treeOf = folder =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(name => {
      const full = path.join(folder, name);
      return fs.statSync(full).isFile() || fs.readdirSync(full).length === 0;
    })
    .sort();

/** Export files and pickers on a real temporary folder. `chosen` is what the user picks. */
export function folderOutlets() {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'plywave-'));
  const chosen = path.join(root, 'chosen');
  roots.push(root);
  fs.mkdirSync(chosen);
  const release = jest.fn(async () => {});

  return {
    root,
    chosen,
    release,
    read: name => fs.readFileSync(path.join(chosen, name)),
    exportFiles: {
      stagingFolder: path.join(root, 'staging'),
      list: async folder => fs.readdirSync(folder),
      makeFolder: async folder => void fs.mkdirSync(folder, { recursive: true }),
      write: async (file, content) => fs.writeFileSync(file, content, 'base64'),
      async move(from, to) {
        if (fs.existsSync(to)) throw new Error('EEXIST');
        fs.renameSync(from, to);
      },
      remove: async target => fs.rmSync(target, { recursive: true, force: true }),
    },
    documents: {
      pickFolder: async () => ({ path: chosen, release }),
      share: jest.fn(async () => true),
    },
  };
}
