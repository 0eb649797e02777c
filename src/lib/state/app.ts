import type { IncomingFile, Services } from '../services';
import { createSyncEngine } from '../sync/engine';
import { LEDGER_FILE, openLedger } from '../sync/ledger';
import { createDeviceActions } from './deviceActions';
import { createDeviceSwitch } from './deviceSwitch';
import { createEditorView } from './editorView';
import { createHistory } from './history';
import { importPack } from './importPack';
import { createLibrary } from './library';
import { createNotices } from './notices';
import { createPackActions } from './packActions';
import { createPlayer } from './player';
import { createSaver } from './saver';
import { openSettings } from './settings';
import { readStoredLibrary } from './storedFiles';
import { restore } from './trash';
import { createWavetableActions } from './wavetableActions';

export type AppModel = Awaited<ReturnType<typeof openApp>>;

/** Loads what is stored and wires the whole app together, short of its screens. */
export async function openApp(services: Services) {
  const { recordFiles } = services;
  const files = await recordFiles.readAll();
  const settings = await openSettings(services.keyValues);
  const stored = readStoredLibrary(files);
  const ledger = openLedger(recordFiles, files.find(({ name }) => name === LEDGER_FILE)?.text);

  const library = createLibrary(stored.records, {
    installId: settings.store.getState().installId,
    now: services.now,
    getPurgedStamp: id => ledger.graves.get(id)?.updatedAt,
  });
  const history = createHistory(library);
  const saver = createSaver(library, recordFiles, stored);
  const sync = createSyncEngine(services.syncStore, { library, saver, settings, ledger });
  const notices = createNotices();
  const player = createPlayer(library, settings, notices, services);
  const deviceSwitch = createDeviceSwitch(library);
  const packs = createPackActions(library);

  library.onChange(changes => {
    const open = changes.find(({ id }) => id === player.store.getState().wavetableId);
    if (open?.origin === 'sync' && open.after && !open.after.deleted) {
      notices.show(`“${open.after.name}” was updated on another device`);
    }
  });

  return {
    services,
    library,
    ledger,
    settings,
    history,
    saver,
    sync,
    notices,
    player,
    deviceSwitch,
    editorView: createEditorView(),
    packs,
    wavetables: createWavetableActions(library),
    devices: createDeviceActions(library),
    restore: (id: string) => restore(library, id),
    importPack: (file: IncomingFile) => importPack(file, packs.add),

    enterForeground: () => void sync.syncNow(),

    enterBackground() {
      player.stop();
      saver.saveSoon();
      void sync.syncNow();
    },

    /** Ends every timer and subscription to the services. */
    close() {
      [sync, saver, settings, player, deviceSwitch].forEach(part => part.close());
      notices.dismiss();
    },
  };
}
