import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { Linking } from 'react-native';
import fs from 'react-native-fs';
import Share from 'react-native-share';
import type { Documents, IncomingFile } from '../lib/services';
import { readText, removeIfPresent } from './files';

const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));

const uriOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** Only a copy that the system made for the app may be removed: any other file is the user's own. */
function incoming(path: string, isCopy: boolean): IncomingFile {
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    bytes: async () => (await fs.stat(path)).size,
    text: () => readText(path),
    release: async () => (isCopy ? removeIfPresent(path) : undefined),
  };
}

/** Linking keeps giving the launch file, which must be imported only once. */
let launchFileTaken = false;

export const documents: Documents = {
  async pickFolder() {
    const folder = await pickDirectory({ requestLongTermAccess: false }).catch(nullIfCancelled);
    if (!folder) return null;
    const release = async () => void (await releaseSecureAccess([folder.uri]));
    // Denied access resolves too, with a field that the library's types leave out.
    if ('error' in folder && folder.error) {
      await release();
      throw new Error(String(folder.error));
    }
    return { path: pathOf(folder.uri), release };
  },

  async pickFile() {
    const files = await pick({ mode: 'import' }).catch(nullIfCancelled);
    if (files?.[0].error) throw new Error(files[0].error);
    return files && incoming(pathOf(files[0].uri), true);
  },

  share: async paths => (await Share.open({ urls: paths.map(uriOf), failOnCancel: false })).success,

  onOpen(listener) {
    function open(uri: string | null) {
      if (!uri?.startsWith('file://')) return;
      const path = pathOf(uri);
      listener(incoming(path, path.includes(`${fs.DocumentDirectoryPath}/Inbox/`)));
    }
    if (!launchFileTaken) void Linking.getInitialURL().then(open);
    launchFileTaken = true;
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  },
};
