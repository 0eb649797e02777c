import { legacyPack } from '../../dev/seeds/libraries';
import { setFirstLayer } from '../support/designs';
import { asFiles, launch, launchWithGlass, shown } from '../support/install';
import { settle } from '../support/settle';

jest.useFakeTimers();

test('each record is one file, saved unasked, and settings survive a restart too', async () => {
  const install = await launchWithGlass();
  const { app, disk, id, packId } = install;
  app.wavetables.edit(id, setFirstLayer({ gain: 0.25 }));
  app.settings.update({ defaultSweepSeconds: 9 });
  const before = install.catalog.all();
  await settle();
  await install.launch();

  expect([...disk.files.keys()]).toEqual([`${packId}.json`, `${id}.json`]);
  expect(install.catalog.all()).toEqual(before);
  expect(install.app.settings.store.getState()).toEqual(app.settings.store.getState());
  expect(install.app.player.store.getState().sweepSeconds).toBe(9);
});

test('a drag is saved when it ends, or on going to the background', async () => {
  const { app, disk, id } = await launchWithGlass();
  const savedGain = async () => (
    await settle(),
    JSON.parse(disk.files.get(`${id}.json`)).layers[0].gain
  );
  app.library.setDragging(true);
  app.wavetables.edit(id, setFirstLayer({ gain: 0.8 }));
  expect(await savedGain()).toBe(1);
  app.enterBackground();
  expect(await savedGain()).toBe(0.8);
  app.wavetables.edit(id, setFirstLayer({ gain: 0.6 }));
  app.library.setDragging(false);
  expect(await savedGain()).toBe(0.6);
});

test('a failed save is shown and retried until it works', async () => {
  const install = await launchWithGlass();
  const { app, disk, id } = install;
  app.sync.close();
  disk.writesLeft = 0;
  app.wavetables.rename(id, 'Ice');
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.saver.store.getState().failed).toBe(true);

  disk.writesLeft = Infinity;
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.saver.store.getState().failed).toBe(false);
  expect(shown(await install.launch())).toEqual({ Pads: ['Ice'] });
});

test('damaged and newer files are skipped, kept and reported, and the rest loads', async () => {
  const files = {
    'cut.json': '{"type":"pack","id":',
    'binary.json': null,
    'future.json': '{"type":"wavetable","schema":2,"id":"future"}',
  };
  const install = await (await launchWithGlass({ files })).launch();
  expect(shown(install)).toEqual({ Pads: ['Glass'] });
  expect(install.app.saver.store.getState().unreadable).toEqual([
    { name: 'cut.json', problem: 'damaged' },
    { name: 'binary.json', problem: 'damaged' },
    { name: 'future.json', problem: 'newer' },
  ]);
  expect(Object.fromEntries(install.disk.files)).toMatchObject(files);
});

test('a pack in the older layout takes its commonest device, until Match pack clears the flag', async () => {
  const install = await launch({ files: asFiles(legacyPack()) });
  const odd = () =>
    install.catalog.wavetablesIn('seed-legacy').map(each => each.legacyFormatDeviceId);
  for (let launches = 0; launches < 2; launches++) {
    expect(install.catalog.packs()).toMatchObject([
      { device: { name: 'Octatrack' }, mixedFormats: true },
    ]);
    expect(odd()).toEqual([null, 'digitakt', null]);
    await settle();
    await install.launch();
  }
  install.app.wavetables.matchPack('seed-legacy-1');
  await settle();
  await install.launch();
  expect(odd()).toEqual([null, null, null]);
  expect(install.catalog.packs()[0].mixedFormats).toBe(false);
});
