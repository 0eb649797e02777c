import { v4 as uuid } from 'uuid';
import type { ExportFiles, Services } from '../services';
import type { Base64 } from './base64';

export const EXPORT_FAILED = 'Export failed — not enough space or location unavailable';

export interface OutgoingFile {
  /** Relative to the destination. */
  path: string;
  /** Called when the file's turn comes, so that memory holds one file at a time. */
  content(): Promise<Base64>;
}

/** Lists the files to write, avoiding the names that the destination already holds. */
export type FilePlan = (taken: string[]) => OutgoingFile[];

export type Destination = 'share' | 'files';

export interface DeliveryControl {
  signal: AbortSignal;
  /** `share` runs 0…1. */
  onProgress(share: number): void;
}

export type DeliveryResult =
  { outcome: 'done'; names: string[] } | { outcome: 'cancelled' } | { outcome: 'failed' };

type Outlets = Pick<Services, 'exportFiles' | 'documents'>;

/** The names at the top of the destination, or null when the user cancelled. */
type Delivered = string[] | null;

/** Tidying up must not hide the outcome that it follows. */
const removeQuietly = (disk: ExportFiles, paths: string[]) =>
  Promise.allSettled(paths.map(path => disk.remove(path)));

async function stage(
  disk: ExportFiles,
  folder: string,
  files: OutgoingFile[],
  { signal, onProgress }: DeliveryControl,
): Promise<Delivered> {
  const parents = files.map(({ path }) => `${folder}/${path}`.replace(/\/[^/]+$/, ''));
  for (const parent of new Set(parents)) await disk.makeFolder(parent);
  for (const [index, file] of files.entries()) {
    if (signal.aborted) break;
    await disk.write(`${folder}/${file.path}`, await file.content());
    onProgress((index + 1) / files.length);
  }
  return signal.aborted ? null : [...new Set(files.map(({ path }) => path.split('/')[0]))];
}

/** Crosses volumes under a hidden name first, so that whatever becomes visible is whole. */
async function moveInto(disk: ExportFiles, folder: string, staged: string, names: string[]) {
  const hidden = `${folder}/.plywave-${uuid()}`;
  const placed: string[] = [];
  try {
    await disk.move(staged, hidden);
    for (const name of names) {
      await disk.move(`${hidden}/${name}`, `${folder}/${name}`);
      placed.push(`${folder}/${name}`);
    }
  } finally {
    await removeQuietly(disk, placed.length === names.length ? [hidden] : [hidden, ...placed]);
  }
}

async function save(outlets: Outlets, staged: string, plan: FilePlan, control: DeliveryControl) {
  const { exportFiles: disk, documents } = outlets;
  const folder = await documents.pickFolder();
  if (!folder) return null;
  try {
    const names = await stage(disk, staged, plan(await disk.list(folder.path)), control);
    if (names) await moveInto(disk, folder.path, staged, names);
    return names;
  } finally {
    await folder.release();
  }
}

async function share(outlets: Outlets, staged: string, plan: FilePlan, control: DeliveryControl) {
  const names = await stage(outlets.exportFiles, staged, plan([]), control);
  if (!names) return null;
  return (await outlets.documents.share(names.map(name => `${staged}/${name}`))) ? names : null;
}

/** Hands files to the user, all or none, and never over anything that exists. */
export async function deliver(
  outlets: Outlets,
  destination: Destination,
  plan: FilePlan,
  control: DeliveryControl,
): Promise<DeliveryResult> {
  const disk = outlets.exportFiles;
  // Shared files stay until the next export, since their receiver may still be reading them.
  await removeQuietly(disk, [disk.stagingFolder]);
  const staged = `${disk.stagingFolder}/${uuid()}`;
  let failed = false;
  try {
    const names = await (destination === 'share' ? share : save)(outlets, staged, plan, control);
    if (names) return { outcome: 'done', names };
  } catch {
    failed = !control.signal.aborted;
  }
  await removeQuietly(disk, [staged]);
  return { outcome: failed ? 'failed' : 'cancelled' };
}
