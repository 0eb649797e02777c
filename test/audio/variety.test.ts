import { randomDesign, seededRandom } from '../../dev/seeds/randomDesign';
import { renderTable } from '../../src/lib/audio/table';
import { createVariationMaker } from '../../src/lib/audio/variations';
import { layerSchema } from '../../src/lib/model/schema';
import { starterPack } from '../../src/lib/model/starterPack';
import { design, format, layer } from '../support/designs';
import { amplitudeAt, framesOf, peak } from '../support/measure';

/** The spectra of all frames in a row, scaled to length 1: level and phase do not count. */
function timbre(table, size) {
  const amplitudes = renderTable({ ...table, stereo: false }, size)
    .flatMap(channel => framesOf(channel, size.samplesPerFrame))
    .flatMap(frame =>
      Array.from({ length: frame.length / 2 - 1 }, (_, h) => amplitudeAt(frame, h + 1)),
    );
  const length = Math.hypot(...amplitudes) || 1;
  return amplitudes.map(amplitude => amplitude / length);
}

const distance = (a, b) => Math.hypot(...a.map((value, index) => value - b[index]));

const closestPair = timbres =>
  Math.min(...timbres.flatMap((a, index) => timbres.slice(0, index).map(b => distance(a, b))));

const crowded = randomDesign(seededRandom(5), { layers: 8, modulations: 4, stereo: false });

test.each([
  ['a plain sine', design([layer()]), format(8, 128)],
  ['a silent wavetable', design([layer({ enabled: false, gain: 0 })]), format(8, 64)],
  ['a layer too high for the device', design([layer({ freqMult: 64 })]), format(8, 64)],
  ['a one-frame table', design([layer({ shape: 'saw' })]), format(1, 128)],
  ['eight full layers', crowded, format(8, 130)],
])('36 variations of %s are audible, distinct and within the device', (_, source, size) => {
  const make = createVariationMaker({ design: source, format: size }, seededRandom(1));
  const variations = Array.from({ length: 36 }, (_, index) => make((index % 12) / 11));
  for (const variation of variations) {
    expect(peak(renderTable(variation, size)[0])).toBeGreaterThan(0.05);
    expect(variation.layers.length).toBeLessThanOrEqual(8);
    for (const each of variation.layers) {
      expect(layerSchema.parse(each).freqMult).toBeLessThan(size.samplesPerFrame / 2);
    }
  }
  expect(closestPair([source, ...variations].map(each => timbre(each, size)))).toBeGreaterThan(
    0.03,
  );
});

test('wild variations lie further from the source than subtle ones', () => {
  const [source, size] = [starterPack().wavetables[4], format(6, 64)];
  const make = createVariationMaker({ design: source, format: size }, seededRandom(2));
  const reach = strength =>
    Array.from({ length: 10 }, () =>
      distance(timbre(source, size), timbre(make(strength), size)),
    ).reduce((a, b) => a + b);
  expect(reach(1)).toBeGreaterThan(2 * reach(0));
});

test('the twelve starter wavetables are loud, move, and sound clearly different', () => {
  const { wavetables, device } = starterPack();
  expect(wavetables).toHaveLength(12);
  for (const table of wavetables) {
    const [samples] = renderTable(table, device);
    expect(peak(samples)).toBeGreaterThan(0.7);
    const frames = framesOf(samples, device.samplesPerFrame);
    expect(frames[20]).not.toEqual(frames[0]);
  }
  expect(closestPair(wavetables.map(each => timbre(each, format(8, 128))))).toBeGreaterThan(0.3);
});
