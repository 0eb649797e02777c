import { pickFrom, seededRandom } from '../../dev/seeds/randomDesign';
import { listTrash } from '../../src/lib/state/trash';
import { memoryCloud } from '../standIns/memoryCloud';
import { layer, setFirstLayer } from '../support/designs';
import { DAY, launch, syncAll } from '../support/install';

/** Each edit leaves a number of its own in the wavetable, by which it can be found again. */
export const markOf = wavetable => wavetable.layers[0].noiseSeed;

/** Three real apps on one iCloud-like cloud, with a record of what their users did. */
export async function simulation(seed) {
  const random = seededRandom(seed);
  const pick = items => pickFrom(random, items);
  const cloud = memoryCloud({ likeICloud: random() < 0.8, random });
  const time = { now: Date.UTC(2027, 0) };
  const installs = await Promise.all([0, 1, 2].map(() => launch({ cloud, time })));

  let marks = 0;
  /** Marks that no user has seen and then replaced or deleted. */
  const owed = new Set();
  /** For each record that a user changed, the version with the latest stamp. */
  const latest = new Map();

  function witness({ id, before, after }) {
    if (before?.type === 'wavetable') owed.delete(markOf(before));
    if (after.type === 'wavetable' && !after.deleted) owed.add(markOf(after));
    const rival = latest.get(id)?.updatedAt ?? '';
    if (after.updatedAt > rival || (after.updatedAt === rival && after.deleted))
      latest.set(id, after);
  }

  async function userActs({ app, catalog }) {
    const packId = pick(catalog.packs())?.pack.id;
    const id = pick(catalog.packs().flatMap(view => view.entries))?.id;
    const device = pick(catalog.devices().slice(-3));
    const draft = () => ({ name: 'Wave', layers: [layer({ noiseSeed: ++marks })] });
    const edit = () => app.wavetables.edit(id, setFirstLayer({ noiseSeed: ++marks }));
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
      () => app.packs.rename(packId, `Pack ${++marks}`),
      () => app.restore(pick(listTrash(catalog))?.record.id),
      () =>
        app.deviceSwitch.switchTo(
          packId,
          app.devices.duplicate(device, { ...device, name: `Synth ${++marks}` }),
        ),
      () => app.devices.remove(device.id, pick(catalog.devices().slice(-3)).id),
    ];
    const stopWitnessing = app.library.onChange(changes => changes.forEach(witness));
    (id ? pick(actions) : create)();
    stopWitnessing();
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
    owed,
    latest,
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
