import { createHash } from 'node:crypto';
import { renderTable } from '../../src/lib/audio/table';
import { toBase64 } from '../../src/lib/export/base64';
import { hasSliceSidecar, sliceSidecar } from '../../src/lib/export/sliceSidecar';
import { renderWav, wavByteLength } from '../../src/lib/export/wav';
import { BUILT_IN_DEVICES, builtInDevice } from '../../src/lib/model/devices';
import { customOn, design, layer } from '../support/designs';
import { largestDifference } from '../support/measure';
import { readWav } from '../support/readWav';

const saw = design([layer({ shape: 'saw' })]);
const wide = design([layer({ pan: -0.6 }, {}), layer({ shape: 'saw', pan: 1 })], { stereo: true });

function chunksOf(bytes) {
  const file = Buffer.from(bytes);
  const chunks = {};
  for (let at = 12; at < file.length;) {
    const size = file.readUInt32LE(at + 4);
    chunks[file.toString('latin1', at, at + 4)] = file.subarray(at + 8, at + 8 + size);
    at += 8 + size + (size % 2);
  }
  return chunks;
}

describe.each([
  [16, 2 ** -14],
  [24, 2 ** -22],
  ['32f', 0],
])('at depth %s', (bitDepth, tolerance) => {
  test.each([44100, 48000, 96000])('an independent reader gets the table back at %i Hz', rate => {
    const device = customOn('octatrack', { bitDepth, framesPerTable: 3 });
    const wav = readWav(renderWav(wide, device, rate));
    expect(wav).toMatchObject({ sampleRate: rate, bitDepth: String(bitDepth) });
    expect(wav.channels.map(channel => channel.length)).toEqual([1011, 1011]);
    renderTable(wide, device).forEach((samples, channel) => {
      expect(largestDifference(wav.channels[channel], samples)).toBeLessThanOrEqual(tolerance);
    });
  });
});

test.each([16, 24])('%i-bit samples do not wrap just past full scale', bitDepth => {
  const hot = design([layer({ shape: 'square' }), layer({ shape: 'square', gain: 9e-7 })]);
  const [samples] = readWav(renderWav(hot, customOn('waveedit', { bitDepth }), 44100)).channels;
  expect(samples[0]).toBeCloseTo(1, 4);
  expect(samples[200]).toBeCloseTo(-1, 4);
});

const TAGS = { Deluge: 'clm ', Serum: 'clm ', Vital: 'clm ', Bitwig: 'clm ', 'Surge XT': 'srge' };

test.each(BUILT_IN_DEVICES)('an independent reader opens the file for $name', device => {
  const file = renderWav(wide, device, device.defaultSampleRate);
  const wav = readWav(file);
  expect([wav.sampleRate, wav.bitDepth]).toEqual([device.defaultSampleRate, `${device.bitDepth}`]);
  expect(wav.channels).toHaveLength(device.channelsAllowed === 'mono' ? 1 : 2);
  expect(wav.channels[0].length).toBe(device.framesPerTable * device.samplesPerFrame);
  expect(Object.keys(chunksOf(file))).toEqual(['fmt ', TAGS[device.name], 'data'].filter(Boolean));
  expect(chunksOf(file)['fmt ']).toHaveLength(16);
  expect(file.length).toBe(wavByteLength(wide, device));
});

test('a custom device on Surge XT says 256 in `srge`, before `data`', () => {
  const device = customOn('surge-xt', { framesPerTable: 64, samplesPerFrame: 256 });
  const chunks = chunksOf(renderWav(saw, device, 44100));
  expect(Object.keys(chunks)).toEqual(['fmt ', 'srge', 'data']);
  expect([...chunks.srge]).toEqual([1, 0, 0, 0, 0, 1, 0, 0]);
});

test('`clm ` gives the frame size in four digits, padded to 48 bytes', () => {
  const file = renderWav(saw, customOn('serum', { samplesPerFrame: 256 }), 44100);
  expect(chunksOf(file)['clm '].toString()).toBe(
    '<!>0256 10000000 wavetable (Plywave)            ',
  );
});

test('the rate changes no audio byte', () => {
  const [first, ...others] = [44100, 48000, 96000].map(
    rate => chunksOf(renderWav(design([layer()]), builtInDevice('digitakt'), rate)).data,
  );
  expect(others.map(data => data.equals(first))).toEqual([true, true]);
});

test('an odd-sized `data` is followed by a pad byte that only the RIFF size counts', () => {
  const device = customOn('digitakt', { framesPerTable: 1, bitDepth: 24 });
  const file = Buffer.from(renderWav(saw, device, 48000));
  expect(file.readUInt32LE(40)).toBe(1101);
  expect([file.length, file.at(-1)]).toEqual([44 + 1101 + 1, 0]);
  expect(file.readUInt32LE(4)).toBe(file.length - 8);
});

test('the Octatrack sidecar is byte for byte as documented, and absent above 64 slices', () => {
  expect(
    createHash('sha256')
      .update(sliceSidecar(builtInDevice('octatrack')))
      .digest('hex'),
  ).toBe('5d38776fd4e36667f39034a1bd3a54a2ae16346ef3135695ca00dfc4c2555683');
  expect(hasSliceSidecar(customOn('octatrack', { framesPerTable: 8 }))).toBe(true);
  expect(hasSliceSidecar(customOn('octatrack', { framesPerTable: 65 }))).toBe(false);
});

test.each([0, 1, 8189, 8190, 8191, 20000])('%i bytes encode as standard base64', length => {
  const bytes = Uint8Array.from({ length }, (_, n) => n * 37);
  expect(toBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
