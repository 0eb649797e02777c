import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { NativeModules } from 'react-native';

// Stands in for the native half of each library and of our own modules, so that the libraries'
// real JavaScript runs. Import it before any of them.

export const sandbox = fs.mkdtempSync(path.join(tmpdir(), 'plywave-sandbox-'));
for (const folder of ['Documents/Inbox', 'Library/Caches', 'tmp']) {
  fs.mkdirSync(path.join(sandbox, folder), { recursive: true });
}
afterAll(() => fs.rmSync(sandbox, { recursive: true }));

/** A codegen event: call it to subscribe. */
function nativeEvent() {
  const listeners = new Set();
  const subscribe = listener => (
    listeners.add(listener),
    { remove: () => listeners.delete(listener) }
  );
  return Object.assign(subscribe, {
    emit: value => listeners.forEach(listener => listener(value)),
  });
}

const calls = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => null)]));

export const native = {
  RNFSManager: {
    RNFSDocumentDirectoryPath: `${sandbox}/Documents`,
    RNFSLibraryDirectoryPath: `${sandbox}/Library`,
    RNFSCachesDirectoryPath: `${sandbox}/Library/Caches`,
    RNFSTemporaryDirectoryPath: `${sandbox}/tmp/`,
    ...calls('addListener', 'removeListeners'),
    exists: async file => fs.existsSync(file),
    stat: async file => ({ size: fs.statSync(file).size }),
    mkdir: async folder => fs.mkdirSync(folder, { recursive: true }),
    readDir: async folder => fs.readdirSync(folder).map(name => ({ name })),
    readFile: async file => fs.readFileSync(file, 'base64'),
    writeFile: async (file, base64) => fs.writeFileSync(file, base64, 'base64'),
    unlink: async file => fs.rmSync(file, { recursive: true }),
    async moveFile(from, to) {
      if (fs.existsSync(to)) throw new Error('An item with the same name already exists');
      fs.renameSync(from, to);
    },
  },
  RNDocumentPicker: calls('pick', 'pickDirectory', 'releaseSecureAccess'),
  RNShare: { getConstants: () => ({}), ...calls('open') },
  NativePreviewer: {
    ...calls('enqueue', 'halt'),
    onInterrupted: nativeEvent(),
    onMuteChecked: nativeEvent(),
  },
  NativeCloud: {
    ...calls(
      'start',
      'stop',
      'list',
      'read',
      'write',
      'readConflicts',
      'resolveConflicts',
      'purge',
    ),
    onReport: nativeEvent(),
  },
};

Object.assign(NativeModules, native);
beforeEach(() => jest.clearAllMocks());

// Jest has no second thread, so a job runs in a bare global scope of its own instead.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_runtime, worklet, ...args) =>
    jest.requireActual('../support/shipToRuntime').shipToRuntime(worklet)(...args),
}));
