import { randomDesign, seededRandom } from '../../dev/seeds/randomDesign';
import { packFileText, planPackFile } from '../../src/lib/export/packFile';
import { renderWav } from '../../src/lib/export/wav';
import { builtInDevice } from '../../src/lib/model/devices';
import { textFile } from '../support/designs';
import { launch, launchWithGlass, shown } from '../support/install';

jest.useFakeTimers();

const wavsOf = ({ catalog }, packId) =>
  catalog
    .wavetablesIn(packId)
    .map(wavetable => [
      wavetable.name,
      Buffer.from(renderWav(wavetable, catalog.packView(packId).device, 44100)).toString('base64'),
    ]);

async function backedUpPack() {
  const install = await launch();
  const surge = builtInDevice('surge-xt');
  const fields = { name: 'Mini', framesPerTable: 4, samplesPerFrame: 128, channelsAllowed: 'both' };
  const deviceId = install.app.devices.duplicate(surge, { ...surge, ...fields });
  const drafts = ['Glöck 🎹', 'A "B"'].map((name, seed) => ({
    name,
    ...randomDesign(seededRandom(seed), { layers: 8, modulations: 4, stereo: true }),
  }));
  const packId = install.app.packs.create('Pads', deviceId, drafts);
  const { catalog } = install;
  const [file] = planPackFile(
    'Pads',
    catalog.storedDevice(deviceId),
    catalog.wavetablesIn(packId),
  )([]);
  expect(file.path).toBe('Pads.plywave');
  return {
    install,
    packId,
    deviceId,
    text: Buffer.from(await file.content(), 'base64').toString(),
  };
}

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as written', text => text],
  ['with a BOM', text => `\ufeff${text}`],
  ['with CRLF', text => text.replaceAll('\n', '\r\n')],
  ['minified and reordered', text => JSON.stringify(JSON.parse(text), reversedKeys)],
])('a pack imported %s renders byte-identical WAVs', async (_, resave) => {
  const { install, packId, text } = await backedUpPack();
  const other = await launch();
  const imported = await other.app.importPack(textFile(resave(text)));
  expect(wavsOf(other, imported.packId)).toEqual(wavsOf(install, packId));
});

test('an import adds and never overwrites, and reuses only an identical device', async () => {
  const { install, deviceId, text } = await backedUpPack();
  const { app, catalog } = install;
  const customNames = () =>
    catalog.devices().flatMap(device => (device.builtIn ? [] : device.name));
  await app.importPack(textFile(text));
  expect(customNames()).toEqual(['Mini']);

  app.devices.update(deviceId, { ...catalog.storedDevice(deviceId), framesPerTable: 9 });
  const before = catalog.all();
  await app.importPack(textFile(text));
  await app.importPack(textFile(text));
  expect(customNames()).toEqual(['Mini', 'Mini 2']);
  expect(Object.keys(shown(install)).sort()).toEqual(['Pads', 'Pads 2', 'Pads 3', 'Pads 4']);
  expect(catalog.all()).toEqual(expect.arrayContaining(before));
});

test('a pack on a built-in device comes back on that built-in', async () => {
  const { app, catalog, packId } = await launchWithGlass();
  const text = packFileText('Pads', builtInDevice('vital'), catalog.wavetablesIn(packId));
  const imported = await app.importPack(textFile(text));
  expect(catalog.packView(imported.packId).device).toBe(builtInDevice('vital'));
});

test.each([
  ['empty', () => '', 'is empty'],
  ['a WAV', () => 'RIFF\0\0WAVE', 'not a Plywave pack'],
  ['other JSON', () => '{"name":"x"}', 'not a Plywave pack'],
  ['cut off', text => text.slice(0, 900), 'cut off'],
  ['newer', text => text.replace('"schema": 1', '"schema": 2'), 'newer Plywave'],
  [
    'out of range',
    text => text.replace(/"gain": [\d.]+/, '"gain": 7'),
    'wavetables[0].layers[0].gain',
  ],
  [
    'on an unknown device',
    text => JSON.stringify({ ...JSON.parse(text), deviceId: 'x', customDevice: null }),
    'unknown device, “x”',
  ],
])('a file that is %s is refused by name, and changes nothing', async (_, spoil, cause) => {
  const { install, text } = await backedUpPack();
  const before = install.catalog.all();
  expect((await install.app.importPack(textFile(spoil(text)))).cause).toContain(cause);
  expect(install.catalog.all()).toEqual(before);
});

test('a file over 20 MB is refused without being read', async () => {
  const file = textFile('{}', 20_000_001);
  expect((await (await launch()).app.importPack(file)).cause).toContain('20 MB');
  expect(file.text).not.toHaveBeenCalled();
});
