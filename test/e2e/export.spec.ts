import { unzipSync } from 'fflate';
import { sliceSidecar } from '../../src/lib/export/sliceSidecar';
import { renderWav } from '../../src/lib/export/wav';
import { builtInDevice } from '../../src/lib/model/devices';
import { starterPack } from '../../src/lib/model/starterPack';
import { expect, test } from './user';

const hex = bytes => Buffer.from(bytes).toString('hex');
const unzip = ({ bytes }) =>
  Object.entries(unzipSync(bytes)).map(([path, file]) => [path, hex(file)]);

test('a pack exports for two devices, right to the last byte', async ({ page, user }) => {
  await page.goto('/');
  await user.tap('Add starter pack');
  await user.tap('Export Pack');
  await user.tap('More devices');
  await user.tap('Octatrack', 'checkbox');
  const download = await user.download();

  const expected = ['digitakt-ii', 'octatrack'].map(builtInDevice).flatMap(device =>
    starterPack().wavetables.flatMap(table => {
      const stem = `Starter Pack/${device.name}/${table.name}`;
      const wav = [`${stem}.wav`, hex(renderWav(table, device, device.defaultSampleRate))];
      return device.id === 'octatrack' ? [wav, [`${stem}.ot`, hex(sliceSidecar(device))]] : [wav];
    }),
  );
  expect(download.name).toBe('Starter Pack.zip');
  expect(unzip(download)).toEqual(expected);
  await user.has(/^Device: Digitakt II/);
});

test('the Export sheet warns without blocking', async ({ user }) => {
  await user.startGlass('Digitakt');
  await user.tap('Layer 1 enabled', 'switch');
  await user.tap('Export');
  await user.the('Sample rate', 'combobox').selectOption({ label: '44.1 kHz' });
  await user.sees(/^Digitakt converts 44.1 kHz/);
  await user.sees('“Glass” is silent.');
  expect((await user.download()).name).toBe('Glass.wav');
});

test('an empty pack says why it cannot be exported', async ({ page, user }) => {
  await page.goto('/');
  await user.newPack('Pads');
  await user.tap('Export Pack');
  await user.sees(/^This pack has no wavetables to export/);
});

test('a long export shows progress, and Cancel ends it quietly', async ({ page, user }) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await page.goto('/?seed=largest&count=200');
  await user.tap(/^Bank 1/);
  await user.tap('Export Pack');
  await user.tap('Save to Files');
  await user.sees(/^Exporting… [1-9]\d?%/);
  await user.tap('Cancel');
  await user.has('Save to Files');
  await expect(user.text(/Export failed/)).toHaveCount(0);
  expect(downloads).toEqual([]);
});

test('a backed-up pack is imported and exports the same WAVs, and a cut-off one is refused', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.tap('Add starter pack');
  const exportedWavs = async () => (
    await user.tap('Export Pack'),
    unzip(await user.download()).map(([, wav]) => wav)
  );
  const before = await exportedWavs();
  await user.back();
  await user.tap('More for Starter Pack');
  await user.tap('Back up or share');
  const { name, bytes } = await user.download();
  expect(name).toBe('Starter Pack.plywave');

  await user.importFile(name, bytes.subarray(0, 2000));
  await user.sees(/^The file is cut off/);
  await user.tap('OK');
  await user.importFile(name, bytes);
  await user.has('Starter Pack 2', 'heading');
  expect(await exportedWavs()).toEqual(before);
});
