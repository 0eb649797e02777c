import { runRenderJob } from '../../src/lib/renderJobs';
import { openApp } from '../../src/lib/state/app';
import { memoryCloud } from '../standIns/memoryCloud';
import { memoryDisk, memoryKeyValues } from '../standIns/memoryDisk';
import { recordingPreviewer } from '../standIns/recordingPreviewer';

export const DAY = 24 * 60 * 60 * 1000;

export const inlineRenderer = { run: async job => runRenderJob(job) };

/** Once `life` ends, every call hangs, as it would in a process that was killed. */
const mortal = (service, life) =>
  Object.fromEntries(
    Object.keys(service).map(name => [
      name,
      (...args) => (life.ended ? new Promise(() => {}) : service[name](...args)),
    ]),
  );

/** One device with the real app on it, and stand-ins around it. */
export function createInstall({
  cloud = memoryCloud(),
  files = {},
  time = { now: Date.UTC(2027, 0) },
} = {}) {
  const keyValues = memoryKeyValues();
  let life = { ended: false };

  const install = {
    time,
    /** How far this device's clock is ahead. */
    skew: 0,
    disk: memoryDisk(files),
    link: cloud.device(),
    previewer: recordingPreviewer(),
    app: undefined,
    catalog: undefined,

    services: () => ({
      recordFiles: mortal(install.disk.recordFiles, life),
      syncStore: mortal(install.link.store, life),
      keyValues,
      renderer: inlineRenderer,
      previewer: install.previewer,
      documents: { onOpen: () => () => {} },
      now: () => time.now + install.skew,
    }),

    /** Kills the running app, if any, without letting it finish anything, and starts it afresh. */
    async launch() {
      life.ended = true;
      install.app?.close();
      life = { ended: false };
      install.app = await openApp(install.services());
      install.catalog = install.app.library.catalog;
      return install;
    },
  };
  return install;
}

export const launch = options => createInstall(options).launch();

/** An install with the pack "Pads" and, in it, the wavetable "Glass". */
export async function launchWithGlass({ deviceId = 'waveedit', design = {}, ...options } = {}) {
  const install = await launch(options);
  const packId = install.app.packs.create('Pads', deviceId);
  const [id] = install.app.wavetables.add(packId, [{ name: 'Glass', ...design }]);
  await install.app.saver.flush();
  return Object.assign(install, { packId, id });
}

/** What the user sees: each pack's name with the names of its wavetables. */
export const shown = ({ catalog }) =>
  Object.fromEntries(catalog.packs().map(view => [view.pack.name, view.entries.map(e => e.name)]));

export const asFiles = records =>
  Object.fromEntries(records.map(record => [`${record.id}.json`, JSON.stringify(record)]));

/** Moves files and runs passes on these installs until two rounds in a row change nothing. */
export async function syncAll(...installs) {
  const activity = () => installs.map(({ link, disk }) => [link.calls.write, disk.writes]).join();
  for (let round = 0, quiet = 0; quiet < 2; round++) {
    if (round === 30) throw new Error('Sync never came to rest');
    const before = activity();
    for (const { app, link } of installs) {
      // The first transfer announces a changed file, and the second brings it.
      link.transfer();
      link.transfer();
      await app.sync.syncNow();
    }
    quiet = activity() === before ? quiet + 1 : 0;
  }
}
