import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type CloudItem = {
  id: string;
  /** Made of the file's date and size. */
  token: string;
  downloading: boolean;
  hasConflicts: boolean;
};

export type CloudVersion = { version: string; json: string };

export type CloudReport = {
  /** Null when nobody is signed in, or iCloud Drive is off for the app. */
  account: string | null;
  networkDown: boolean;
  serverUnavailable: boolean;
  overQuota: boolean;
  transferFailed: boolean;
  transferring: boolean;
};

export interface Spec extends TurboModule {
  /** Starts reporting. Subscribe first. */
  start(): void;
  stop(): void;
  /** Call it after the first report, which waits for iCloud's first listing. */
  list(): Promise<CloudItem[]>;
  /** Null when there is no such file. Rejects for one that is still downloading. */
  read(recordId: string): Promise<string | null>;
  /** Gives the new token. Rejects for a file that is still downloading. */
  write(recordId: string, json: string): Promise<string>;
  readConflicts(recordId: string): Promise<CloudVersion[]>;
  resolveConflicts(recordId: string, versions: string[]): Promise<void>;
  purge(recordId: string): Promise<void>;
  readonly onReport: CodegenTypes.EventEmitter<CloudReport>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCloud');
