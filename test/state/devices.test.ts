import { renderTable } from '../../src/lib/audio/table';
import { builtInDevice } from '../../src/lib/model/devices';
import { setFirstLayer } from '../support/designs';
import { launchWithGlass } from '../support/install';

jest.useFakeTimers();

const octatrack = builtInDevice('octatrack');

describe('a device switch', () => {
  async function switched() {
    const install = await launchWithGlass({ deviceId: 'octatrack', design: { stereo: true } });
    const wavetable = install.catalog.record(install.id);
    install.app.deviceSwitch.switchTo(install.packId, 'waveedit');
    const channels = () =>
      renderTable(wavetable, install.catalog.packView(install.packId).format).length;
    return { ...install, wavetable, channels };
  }

  test('folds to mono without touching the wavetable, and Undo brings stereo back', async () => {
    const { app, catalog, id, wavetable, channels } = await switched();
    expect(catalog.record(id)).toBe(wavetable);
    expect(channels()).toBe(1);
    app.packs.create('Another pack', 'serum');
    jest.advanceTimersByTime(7999);
    app.deviceSwitch.undo();
    expect(channels()).toBe(2);
  });

  test.each([
    ['8 seconds', () => jest.advanceTimersByTime(8000)],
    ['8 seconds in the background', ({ time }) => (time.now += 8001)],
    [
      'an edit to a wavetable',
      ({ app, id }) => app.wavetables.edit(id, setFirstLayer({ gain: 0 })),
    ],
    ['a rename of the pack', ({ app, packId }) => app.packs.rename(packId, 'Other')],
  ])('cannot be undone after %s', async (_, happen) => {
    const install = await switched();
    happen(install);
    install.app.deviceSwitch.undo();
    expect(install.channels()).toBe(1);
  });
});

test('a custom device needs a change, and its copies keep the built-in as their base', async () => {
  const { app, catalog } = await launchWithGlass();
  expect(app.devices.duplicate(octatrack, { ...octatrack, name: ' Octatrack ' })).toBeUndefined();
  const first = catalog.storedDevice(
    app.devices.duplicate(octatrack, { ...octatrack, bitDepth: 24 }),
  );
  const second = catalog.storedDevice(app.devices.duplicate(first, { ...first, name: 'Other' }));
  expect(first).toMatchObject({ name: 'Octatrack 2', builtIn: false, baseDeviceId: 'octatrack' });
  expect(second).toMatchObject({ bitDepth: 24, baseDeviceId: 'octatrack' });
});

test('packs follow an edit to their custom device, and then its replacement', async () => {
  const { app, catalog, packId } = await launchWithGlass();
  const deviceId = app.devices.duplicate(octatrack, { ...octatrack, name: 'Mine' });
  app.deviceSwitch.switchTo(packId, deviceId);
  app.devices.update(deviceId, { ...catalog.storedDevice(deviceId), framesPerTable: 9 });
  expect(catalog.packView(packId).format.framesPerTable).toBe(9);
  app.devices.remove(deviceId, 'serum');
  expect(catalog.packView(packId).device.name).toBe('Serum');
});

test('a built-in device can be neither edited nor deleted', async () => {
  const { app, catalog } = await launchWithGlass();
  app.devices.update('octatrack', { ...octatrack, framesPerTable: 9 });
  app.devices.remove('octatrack', 'serum');
  expect(catalog.devices()).toContain(octatrack);
  expect(catalog.record('octatrack')).toBeUndefined();
});
