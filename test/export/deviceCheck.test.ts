import { checkDevice, checkExport, silenceWarnings } from '../../src/lib/export/deviceCheck';
import { BUILT_IN_DEVICES, builtInDevice } from '../../src/lib/model/devices';
import { customOn, design, layer } from '../support/designs';
import { inlineRenderer } from '../support/install';

const sine = design([layer()]);
const digitakt = builtInDevice('digitakt');

test('no built-in device draws a warning', () => {
  expect(BUILT_IN_DEVICES.flatMap(device => checkDevice(device).warnings)).toEqual([]);
});

test('the check states format, size and, on a sampler, pitch', () => {
  expect(checkExport({ device: digitakt, sampleRate: 48000 }, [sine, sine]).facts).toEqual([
    { label: 'Format', value: '120 × 367 · 16-bit · mono · 48 kHz' },
    { label: 'Size', value: '176 KB in 2 WAVs' },
    { label: 'Pitch', value: 'C3 (130.8 Hz)' },
  ]);
  expect(checkDevice(customOn('digitakt', { samplesPerFrame: 2048 })).facts[2].value).toBe(
    'F♯ +23 cents (23.4 Hz)',
  );
  expect(checkDevice(builtInDevice('serum')).facts).toHaveLength(2);
});

test('Digitakt flags 44.1 and 96 kHz', () => {
  const warningsAt = sampleRate => checkExport({ device: digitakt, sampleRate }, [sine]).warnings;
  expect([44100, 48000, 96000].map(warningsAt)).toEqual([
    ['Digitakt converts 44.1 kHz to 48 kHz, which moves the frame edges.'],
    [],
    ['Digitakt converts 96 kHz to 48 kHz, which moves the frame edges.'],
  ]);
});

test.each([
  ['korg-modwave', { framesPerTable: 256 }, '64-frame limit'],
  ['korg-modwave', { bitDepth: 16 }, '16-bit files as 256 samples'],
  ['octatrack', { defaultSampleRate: 48000 }, 'only 44.1 kHz'],
  ['octatrack', { framesPerTable: 65 }, 'no .ot file'],
  ['octatrack', { bitDepth: '32f' }, 'only 16-bit and 24-bit'],
  ['tonverk', { samplesPerFrame: 367 }, 'power of two'],
  ['surge-xt', { bitDepth: 24 }, 'refuses 24-bit'],
  ['surge-xt', { bitDepth: 16 }, '6 dB too loud'],
  ['vital', { samplesPerFrame: 1024 }, 'reads 2048 samples'],
  ['deluge', { channelsAllowed: 'both' }, 'refuses stereo'],
  ['phase-plant', { framesPerTable: 64 }, 'exactly 256 frames'],
])('a custom device on %s with %j is warned of "%s"', (base, fields, words) => {
  expect(checkDevice(customOn(base, fields)).warnings).toEqual([expect.stringContaining(words)]);
});

test('a layer too high for the frame is named, unless it is switched off', () => {
  const target = { device: customOn('serum', { samplesPerFrame: 64 }), sampleRate: 44100 };
  const { warnings } = checkExport(target, [
    design([layer({ freqMult: 32 })], { name: 'Shrill' }),
    design([layer({ freqMult: 31 }), layer({ freqMult: 64, enabled: false })]),
  ]);
  expect(warnings).toEqual([expect.stringMatching(/^A layer in “Shrill” is too high.*×31\.$/)]);
});

test('a silent table is named', async () => {
  const tables = [sine, design([layer({ gain: 0 })], { name: 'Hush' })];
  const { signal } = new AbortController();
  expect(await silenceWarnings(inlineRenderer, digitakt, tables, signal)).toEqual([
    '“Hush” is silent.',
  ]);
});
