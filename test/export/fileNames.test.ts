import fc from 'fast-check';
import { wavFileNames } from '../../src/lib/export/fileNames';
import { builtInDevice } from '../../src/lib/model/devices';
import { customOn } from '../support/designs';

const waveEdit = builtInDevice('waveedit');

test.each([
  ['a<b>c"d|e?f*g\\h', 'a_b_c_d_e_f_g_h.wav'],
  ['..', '__.wav'],
  ['end.', 'end_.wav'],
  ['nul.txt', 'nul_.txt.wav'],
  ['Console', 'Console.wav'],
  ['tab\there', 'tab_here.wav'],
  ['Glo\u0308ck', 'Glöck.wav'],
  ['50% #1 $& %2F', '50% #1 $& %2F.wav'],
])('%j is written as %j', (name, file) => {
  expect(wavFileNames([name], waveEdit)).toEqual([file]);
});

test('Tonverk gets the true frame size after de-duplicating, and only when it needs one', () => {
  expect(wavFileNames(['Pad', 'Lead_wt256'], builtInDevice('tonverk'))).toEqual([
    'Pad.wav',
    'Lead_wt256_wt2048.wav',
  ]);
  expect(wavFileNames(['Pad', 'pad'], customOn('tonverk', { samplesPerFrame: 512 }))).toEqual([
    'Pad_wt512.wav',
    'pad 2_wt512.wav',
  ]);
});

test('a name is free only if its sidecar is too', () => {
  expect(wavFileNames(['Pad'], builtInDevice('octatrack'), ['PAD.ot'])).toEqual(['Pad 2.wav']);
});

test('any names give visible, distinct files that every file system takes', () => {
  const unit = fc.constantFrom(...'aA./\\: 2\0ßé🎹', 'e\u0301', 'SS', 'CON', '_wt64', '\ud83c');
  const name = fc.oneof(fc.string({ unit, maxLength: 3 }), fc.constant('🎹'.repeat(60)));
  const device = fc.constantFrom(
    waveEdit,
    builtInDevice('tonverk'),
    customOn('tonverk', { samplesPerFrame: 4096 }),
  );
  fc.assert(
    fc.property(fc.array(name, { maxLength: 30, size: 'max' }), device, (names, target) => {
      const files = wavFileNames(names, target);
      expect(new Set(files.map(file => file.normalize('NFD').toUpperCase())).size).toBe(
        names.length,
      );
      for (const file of files) {
        expect(file).not.toMatch(/^[. ]|[/\\:\0\p{Cs}]|^con *\./iu);
        expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});
