import fc from 'fast-check';
import { randomDesign, seededRandom } from '../../dev/seeds/randomDesign';
import { PackFileError, packFileText, readPackFile } from '../../src/lib/export/packFile';
import { renderWav } from '../../src/lib/export/wav';
import { newPack, newWavetable } from '../../src/lib/model/create';
import { customOn, textFile } from '../support/designs';
import { asFiles, launch } from '../support/install';
import { readWav } from '../support/readWav';

jest.useFakeTimers();

const STAMP = '2027-01-01T00:00:00.000Z';
const device = customOn('serum', {
  framesPerTable: 3,
  samplesPerFrame: 64,
  channelsAllowed: 'both',
});
const pack = newPack('Pads', device.id, STAMP);
const design = randomDesign(seededRandom(1), { layers: 2, modulations: 1, stereo: true });
const wavetable = newWavetable(pack.id, { name: 'Glass', ...design }, STAMP);

const ODD_VALUES = [
  'null',
  '-1',
  '0',
  '1',
  '0.5',
  '64',
  '1e999',
  '9007199254740991',
  '""',
  '"noise"',
  '"../x"',
  '"__proto__"',
  '[]',
  '{}',
  'true',
  '"9999-12-31T23:59:59.999Z"',
  '"0000-01-01T00:00:00+01:00"',
  '"2027-02-30T00:00:00Z"',
];
const TOKEN = /"[^"]*"|[-\d.e]+|true|false|null/g;

/** Cuts the text short, changes a character, or swaps a key or value for an odd one. */
function mutated(text) {
  const place = fc.noBias(fc.nat(text.length - 1));
  const splice = (at, length, insert) => text.slice(0, at) + insert + text.slice(at + length);
  const swap = fc
    .tuple(fc.noBias(fc.constantFrom(...text.matchAll(TOKEN))), fc.constantFrom(...ODD_VALUES))
    .map(([token, value]) => splice(token.index, token[0].length, value));
  return fc.oneof(
    { weight: 5, arbitrary: swap },
    place.map(at => text.slice(0, at)),
    fc.tuple(place, fc.string({ maxLength: 2 })).map(([at, insert]) => splice(at, 1, insert)),
  );
}

function expectFiniteWav(table, target) {
  const { channels } = readWav(renderWav(table, target, 48000));
  expect(channels.every(samples => samples.every(x => Math.abs(x) <= 1.000001))).toBe(true);
}

test.each([wavetable, pack, device])(
  'a mutated $type file is reported, or works in full',
  async record => {
    const name = `${record.id}.json`;
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(mutated(JSON.stringify(record)), async text => {
        const { app, catalog } = await launch({
          files: { ...asFiles([device, pack, wavetable]), [name]: text },
        });
        const refused = app.saver.store.getState().unreadable.length;
        outcomes.add(refused);
        expect(catalog.all()).toHaveLength(3 - refused);
        for (const view of catalog.packs()) {
          catalog
            .wavetablesIn(view.pack.id)
            .forEach(table => expectFiniteWav(table, view.device ?? device));
          app.wavetables.add(view.pack.id, [{ name: 'More' }]);
          app.packs.remove(view.pack.id);
        }
        app.close();
      }),
      { seed: 5, numRuns: 1000 },
    );
    expect(outcomes).toEqual(new Set([0, 1]));
  },
);

test('a mutated pack file is refused with its cause, or renders cleanly', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(mutated(packFileText('Pads', device, [wavetable])), async text => {
      const result = await readPackFile(textFile(text)).catch(error => error);
      outcomes.add(result instanceof PackFileError);
      if (result instanceof PackFileError) expect(result.message).toMatch(/^The .+\.$/s);
      else result.wavetables.forEach(table => expectFiniteWav(table, result.device));
    }),
    { seed: 6, numRuns: 1000 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
