import type { Previewer } from './audio/previewer';
import type { Base64 } from './export/base64';
import type { Renderer } from './renderJobs';
import type { SyncStore } from './sync/syncStore';

export type Unsubscribe = () => void;

/** One flat folder of text files that belongs to the app. */
export interface RecordFiles {
  /** `text` is null for a file that cannot be read. */
  readAll(): Promise<{ name: string; text: string | null }[]>;
  /** Replaces the file whole or not at all. */
  write(name: string, text: string): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  /** Succeeds if the file is already gone. */
  remove(name: string): Promise<void>;
}

/** Small values that stay on this install and out of backups. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ExportFiles {
  /** A temporary folder that only exports use. */
  stagingFolder: string;
  list(folder: string): Promise<string[]>;
  /** Makes missing parents too. */
  makeFolder(path: string): Promise<void>;
  write(path: string, content: Base64): Promise<void>;
  /** Fails if `to` exists. Between volumes it copies, and can fail halfway. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, and succeeds if it is already gone. */
  remove(path: string): Promise<void>;
}

export interface PickedFolder {
  path: string;
  /** Ends the app's access to the folder. */
  release(): Promise<void>;
}

export interface IncomingFile {
  name: string;
  bytes(): Promise<number>;
  text(): Promise<string>;
  /** Drops the app's own copy, where the system made one. */
  release(): Promise<void>;
}

/** The system's pickers and share sheet. Null and false mean that the user cancelled. */
export interface Documents {
  pickFolder(): Promise<PickedFolder | null>;
  pickFile(): Promise<IncomingFile | null>;
  share(paths: string[]): Promise<boolean>;
  /** Reports each file opened with the app, the one that launched it included. */
  onOpen(listener: (file: IncomingFile) => void): Unsubscribe;
}

/** All that the app needs from its surroundings. Each entry point hands in its own. */
export interface Services {
  recordFiles: RecordFiles;
  keyValues: KeyValueStore;
  exportFiles: ExportFiles;
  documents: Documents;
  renderer: Renderer;
  previewer: Previewer;
  syncStore: SyncStore;
  /** Milliseconds since 1970. */
  now(): number;
}
