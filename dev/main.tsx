import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Services } from '../src/lib/services';
import { plantSeed } from './seeds/plantSeed';
import { browserCloud } from './standIns/cloud';
import { browserDocuments } from './standIns/documents';
import { blobFiles } from './standIns/exportFiles';
import { webAudioPreviewer } from './standIns/previewer';
import { workerRenderer } from './standIns/renderer';
import { browserKeyValues, browserRecordFiles, recordStore } from './standIns/storage';

const parameters = new URLSearchParams(location.search);
const device = parameters.get('device') ?? 'a';
const records = recordStore(device);
const exportFiles = blobFiles();

const services: Services = {
  recordFiles: browserRecordFiles(records),
  keyValues: browserKeyValues(device),
  exportFiles,
  documents: browserDocuments(exportFiles),
  renderer: workerRenderer(),
  previewer: webAudioPreviewer(),
  syncStore: browserCloud(),
  now: Date.now,
};

await plantSeed(parameters, records);
createRoot(document.getElementById('root')!).render(<App services={services} />);
