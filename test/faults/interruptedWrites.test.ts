import { legacyPack } from '../../dev/seeds/libraries';
import { packFileText } from '../../src/lib/export/packFile';
import { builtInDevice } from '../../src/lib/model/devices';
import { listTrash } from '../../src/lib/state/trash';
import { customOn, textFile } from '../support/designs';
import { asFiles, createInstall, launchWithGlass, shown } from '../support/install';
import { settle } from '../support/settle';

jest.useFakeTimers();

async function furnished() {
  const install = await launchWithGlass();
  const { app, packId } = install;
  const serum = builtInDevice('serum');
  const deviceId = app.devices.duplicate(serum, { ...serum, name: 'Mine' });
  app.wavetables.add(packId, [{ name: 'Reed' }, { name: 'Dust' }]);
  app.deviceSwitch.switchTo(packId, deviceId);
  app.packs.create('Leads', deviceId, [{ name: 'Edge' }]);
  const deletedId = app.packs.create('Old', 'serum', [{ name: 'One' }, { name: 'Two' }]);
  app.packs.remove(deletedId);
  await app.saver.flush();
  return Object.assign(install, { deviceId, deletedId });
}

const ACTIONS = {
  'deleting a pack': ({ app, packId }) => app.packs.remove(packId),
  'restoring a pack': ({ app, deletedId }) => app.restore(deletedId),
  'duplicating a pack': ({ app, packId }) => app.packs.duplicate(packId),
  'moving to a new pack': ({ app, id }) =>
    app.wavetables.move(id, app.packs.create('New', 'vital')),
  'replacing a device': ({ app, deviceId }) => app.devices.remove(deviceId, 'vital'),
  importing: ({ app, catalog, packId }) =>
    app.importPack(textFile(packFileText('Gift', customOn('vital'), catalog.wavetablesIn(packId)))),
};

const wavetablesOf = ({ catalog }) => catalog.all().filter(({ type }) => type === 'wavetable');

describe.each(Object.entries(ACTIONS))('%s', (_, act) => {
  /** Runs the action with the disk giving out at its first write, then its second, and so on. */
  async function atEveryWrite(check) {
    for (let writes = 0; ; writes++) {
      const install = await furnished();
      const before = wavetablesOf(install);
      install.disk.writesLeft = writes;
      await act(install);
      await settle();
      if (!install.app.saver.store.getState().failed) return expect(writes).toBeGreaterThan(0);
      install.disk.writesLeft = Infinity;
      await check(install, before);
    }
  }

  test('stopped at any write leaves nothing lost or unreachable', () =>
    atEveryWrite(async (install, before) => {
      const { catalog } = await install.launch();
      const reachable = [
        ...catalog.packs().flatMap(({ entries }) => entries),
        ...listTrash(catalog).flatMap(({ wavetables }) => wavetables),
      ];
      const ids = records => records.map(({ id }) => id).sort();
      expect(ids(reachable)).toEqual(ids(wavetablesOf(install)));
      for (const { id, layers } of before) expect(catalog.record(id).layers).toEqual(layers);
      expect(catalog.packs().filter(view => !view.device || view.recovered)).toEqual([]);
    }));

  test('failed at any write is completed by the retry', () =>
    atEveryWrite(async install => {
      const [records, expected] = [new Set(install.catalog.all()), shown(install)];
      await jest.advanceTimersByTimeAsync(2000);
      expect(shown(await install.launch())).toEqual(expected);
      expect(new Set(install.catalog.all())).toEqual(records);
    }));
});

test.each([0, 1, 2, 3])('a migration stopped after %i writes ends the same', async writes => {
  const files = asFiles(legacyPack());
  const whole = await createInstall({ files }).launch();
  const stopped = createInstall({ files });
  stopped.disk.writesLeft = writes;
  await stopped.launch();
  await settle();
  expect((await stopped.launch()).catalog.all()).toEqual(whole.catalog.all());
});
