import fs from 'node:fs';
import { deliver } from '../../src/lib/export/deliver';
import { renderWav } from '../../src/lib/export/wav';
import { planWavs } from '../../src/lib/export/wavPlan';
import { builtInDevice } from '../../src/lib/model/devices';
import { folderOutlets, treeOf } from '../standIns/folderOutlets';
import { design, layer } from '../support/designs';
import { inlineRenderer } from '../support/install';
import { readWav } from '../support/readWav';

const tables = (...names) => names.map((name, n) => design([layer({ freqMult: n + 1 })], { name }));
const targets = (...ids) =>
  ids.map(builtInDevice).map(device => ({ device, sampleRate: device.defaultSampleRate }));
const PADS = {
  name: 'Pads',
  wholePack: true,
  wavetables: tables('A', 'B', 'C', 'D'),
  targets: targets('waveedit'),
};
const ONE = { name: 'A', wholePack: false, wavetables: tables('A'), targets: targets('octatrack') };

function run(outlets, request, { destination = 'files', cancelAt = Infinity, progress = [] } = {}) {
  const controller = new AbortController();
  return deliver(outlets, destination, planWavs(inlineRenderer, request), {
    signal: controller.signal,
    onProgress(share) {
      progress.push(share);
      if (share >= cancelAt) controller.abort();
    },
  });
}

/** Fails the nth call. A write or the first move leaves its bytes behind; a rename is atomic. */
function failAt(service, method, nth) {
  const real = service[method];
  let calls = 0;
  service[method] = async (...args) => {
    if (++calls !== nth || nth === 1 || method === 'write') await real(...args);
    if (calls === nth) throw new Error('ENOSPC');
  };
}

test('awkward names give seven distinct, visible files in one folder at the chosen place', async () => {
  const outlets = folderOutlets();
  const wavetables = tables('A/B', 'A:B', 'Pad', 'pad', '.air', 'CON', 'Glöck 🎹');
  await run(outlets, { ...PADS, name: '../Live', wavetables });
  const files = ['A_B 2', 'A_B', 'CON_', 'Glöck 🎹', 'Pad', '_air', 'pad 2'];
  expect(treeOf(outlets.root)).toEqual([
    ...files.map(name => `chosen/___Live/${name}.wav`),
    'staging',
  ]);
});

test('a second pack of the same name leaves the first export untouched', async () => {
  const outlets = folderOutlets();
  const progress = [];
  await run(outlets, PADS, { progress });
  const second = await run(outlets, { ...PADS, name: 'pads', wavetables: tables('D', 'A') });
  expect(second).toEqual({ outcome: 'done', names: ['pads 2'] });
  const expected = renderWav(PADS.wavetables[0], builtInDevice('waveedit'), 44100);
  expect(outlets.read('Pads/A.wav').equals(expected)).toBe(true);
  expect(progress).toEqual([0.25, 0.5, 0.75, 1]);
  expect(outlets.release).toHaveBeenCalledTimes(2);
});

test('one wavetable is written with its sidecar and no folder, under the next free name', async () => {
  const outlets = folderOutlets();
  await run(outlets, ONE);
  await run(outlets, ONE);
  expect(treeOf(outlets.chosen)).toEqual(['A 2.ot', 'A 2.wav', 'A.ot', 'A.wav']);
});

test('several devices get a subfolder each, in their own format and rate', async () => {
  const outlets = folderOutlets();
  await run(outlets, { ...PADS, wavetables: tables('A'), targets: targets('waveedit', 'tonverk') });
  const formats = treeOf(outlets.chosen).map(file => {
    const { sampleRate, bitDepth, channels } = readWav(outlets.read(file));
    return [file, sampleRate, bitDepth, channels[0].length];
  });
  expect(formats).toEqual([
    ['Pads/Tonverk/A.wav', 48000, '32f', 64 * 2048],
    ['Pads/WaveEdit/A.wav', 44100, '16', 64 * 256],
  ]);
});

test.each([
  ['while writing', PADS, 'write', 3],
  ['while copying to the chosen place', PADS, 'move', 1],
  ['between a WAV and its sidecar', ONE, 'move', 3],
])('a full disk %s fails and leaves nothing', async (_, request, method, nth) => {
  const outlets = folderOutlets();
  failAt(outlets.exportFiles, method, nth);
  expect(await run(outlets, request)).toEqual({ outcome: 'failed' });
  expect(treeOf(outlets.root)).toEqual(['chosen', 'staging']);
  expect(outlets.release).toHaveBeenCalledTimes(1);
});

test.each(['files', 'share'])(
  'Cancel halfway to %s is no failure, and leaves nothing',
  async destination => {
    const outlets = folderOutlets();
    const progress = [];
    expect(await run(outlets, PADS, { destination, cancelAt: 0.5, progress })).toEqual({
      outcome: 'cancelled',
    });
    expect(progress).toEqual([0.25, 0.5]);
    expect(treeOf(outlets.root)).toEqual(['chosen', 'staging']);
    expect(outlets.documents.share).not.toHaveBeenCalled();
  },
);

test('dismissing the picker or the share sheet is no failure', async () => {
  const outlets = folderOutlets();
  outlets.documents = { pickFolder: async () => null, share: async () => false };
  expect(await run(outlets, PADS)).toEqual({ outcome: 'cancelled' });
  expect(await run(outlets, PADS, { destination: 'share' })).toEqual({ outcome: 'cancelled' });
  expect(treeOf(outlets.root)).toEqual(['chosen', 'staging']);
});

test('a shared folder stays readable until the next export', async () => {
  const outlets = folderOutlets();
  await run(outlets, PADS, { destination: 'share' });
  const [[[folder]]] = outlets.documents.share.mock.calls;
  expect(folder).toMatch(/\/Pads$/);
  expect(treeOf(folder)).toEqual(['A.wav', 'B.wav', 'C.wav', 'D.wav']);
  await run(outlets, ONE);
  expect(fs.existsSync(folder)).toBe(false);
});
