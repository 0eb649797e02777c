import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../lib/services';
import { documents } from './documents';
import { exportFiles, recordFiles } from './files';
import { createICloudStore } from './iCloud';
import { previewer } from './previewer';
import { createRenderer } from './renderer';

export const createDeviceServices = (): Services => ({
  recordFiles,
  keyValues: AsyncStorage,
  exportFiles,
  documents,
  renderer: createRenderer(),
  previewer,
  syncStore: createICloudStore(),
  now: Date.now,
});
