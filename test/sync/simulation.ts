import { pickFrom, seededRandom } from '../../dev/seeds/randomDesign';
import { listTrash } from '../../src/lib/state/trash';
import { memoryCloud } from '../standIns/memoryCloud';
import { layer, setFirstLayer } from '../support/designs';
import { DAY, launch, syncAll } from '../support/install';
import { createEditTracker } from './editTracker';

/** Three real apps on one iCloud-like cloud, with a record of what their users did. */
export async function simulation(seed) {
  const random = seededRandom(seed);
  const pick = items => pickFrom(random, items);
  const cloud = memoryCloud({ likeICloud: random() < 0.8, random });
  const time = { now: Date.UTC(2027, 0) };
  const installs = await Promise.all([0, 1, 2].map(() => launch({ cloud, time })));

  const editTracker = createEditTracker();
  let editCount = 0;

  async function userActs({ app, catalog }) {
    const packId = pick(catalog.packs())?.pack.id;
    const id = pick(catalog.packs().flatMap(view => view.entries))?.id;
    const device = pick(catalog.devices().slice(-3));
    const draft = () => ({ name: 'Wave', layers: [layer({ noiseSeed: ++editCount })] });
    const edit = () => app.wavetables.edit(id, setFirstLayer({ noiseSeed: ++editCount }));
    const create = () => app.packs.create('Pack', device.id, [draft()]);
    const actions = [
      ...Array(8).fill(edit),
      create,
      () => app.wavetables.add(packId, [draft()]),
      () => app.wavetables.remove(id),
      () => app.wavetables.remove(id),
      () => app.wavetables.move(id, packId),
      () => app.history.travel('undo', id),
      () => app.packs.remove(packId),
      () => app.packs.rename(packId, `Pack ${++editCount}`),
      () => app.restore(pick(listTrash(catalog))?.record.id),
      () =>
        app.deviceSwitch.switchTo(
          packId,
          app.devices.duplicate(device, { ...device, name: `Synth ${++editCount}` }),
        ),
      () => app.devices.remove(device.id, pick(catalog.devices().slice(-3)).id),
    ];
    const unsubscribe = app.library.onChange(changes =>
      changes.forEach(editTracker.recordUserChange),
    );
    (id ? pick(actions) : create)();
    unsubscribe();
    await app.saver.flush();
  }

  /** Starts a pass and leaves it part done, for whatever comes next to interrupt. */
  async function beginPass({ app }) {
    void app.sync.syncNow();
    for (let turns = random() * 150; turns > 0; turns--) await null;
  }

  const exchange = async install => {
    install.link.transfer(() => random() < 0.8);
    await beginPass(install);
    install.link.transfer(() => random() < 0.8);
  };

  const MISHAPS = [
    ...Array(8).fill(exchange),
    install => install.launch(),
    async install => (await beginPass(install), install.launch()),
    ({ link }) => link.set({ mode: pick(['offline', 'offline', 'refuse', 'full']) }),
    ({ link }) => link.set({ mode: 'online', hidden: () => false }),
    ({ link }) => link.set({ mode: 'online', hidden: () => random() < 0.3 }),
    install => (install.skew = pick([0, -5000, 5000, -40 * DAY, 40 * DAY])),
    () => (time.now += pick([1, 60_000])),
    () => (time.now += pick([DAY, 31 * DAY])),
  ];

  return {
    installs,
    editTracker,
    random,
    anyInstall: () => pick(installs),
    userActs,
    somethingHappens: install => pick(MISHAPS)(install),
    reconnect(...chosen) {
      chosen.forEach(({ link }) => link.set({ mode: 'online', hidden: () => false }));
      return syncAll(...chosen);
    },
  };
}
