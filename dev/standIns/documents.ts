import type { Documents, IncomingFile } from '../../src/lib/services';
import { createZip } from './createZip';
import type { BlobFiles } from './exportFiles';

const DOWNLOADS = '/downloads';
const LINK_LIFETIME_MS = 60_000;

function download(name: string, blob: Blob) {
  const href = URL.createObjectURL(new Blob([blob], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
}

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  bytes: async () => file.size,
  text: () => file.text(),
  release: async () => {},
});

/** Saving and sharing both download, a folder as a ZIP. A file dropped on the page is opened. */
export function browserDocuments(disk: BlobFiles): Documents {
  async function downloadPath(path: string) {
    const name = path.split('/').at(-1)!;
    const files = disk.filesAt(path);
    const [[rest, blob]] = files;
    if (rest === '') download(name, blob);
    else download(`${name}.zip`, await createZip(name, files));
    await disk.remove(path);
  }

  return {
    pickFolder: async () => ({
      path: DOWNLOADS,
      async release() {
        for (const name of await disk.list(DOWNLOADS)) await downloadPath(`${DOWNLOADS}/${name}`);
      },
    }),

    async share(paths) {
      for (const path of paths) await downloadPath(path);
      return true;
    },

    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = () => resolve(incoming(input.files![0]));
        input.oncancel = () => resolve(null);
        input.click();
      }),

    onOpen(listener) {
      const watching = new AbortController();
      const open = (event: DragEvent) => {
        event.preventDefault();
        for (const file of event.dataTransfer?.files ?? []) listener(incoming(file));
      };
      addEventListener('dragover', event => event.preventDefault(), watching);
      addEventListener('drop', open, watching);
      return () => watching.abort();
    },
  };
}
