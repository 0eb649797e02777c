import fc from 'fast-check';
import { randomDesign, seededRandom } from '../../dev/seeds/randomDesign';
import { createFrameRenderer } from '../../src/lib/audio/frame';
import { isSilent, measurePeak, renderTable } from '../../src/lib/audio/table';
import { design, format, layer } from '../support/designs';
import { framesOf, largestDifference, mean, peak } from '../support/measure';

const fraction = x => x - Math.floor(x);
const SHAPES = {
  sine: x => Math.sin(2 * Math.PI * x),
  triangle: x => 1 - Math.abs(4 * fraction(x + 0.25) - 2),
  saw: x => 2 * x - 1,
  square: (x, width) => (x < width ? 1 : -1),
};
const LIMITS = { gain: [0, 1], phase: [0, 360], pulseWidth: [0.01, 0.99], pan: [-1, 1] };

/** The documented formula, one sample at a time, with nothing hoisted. */
function plainSample({ layers, stereo }, channel, t, s) {
  return layers.reduce((sum, each) => {
    const [gain, phase, width, pan] = Object.entries(LIMITS).map(([target, [min, max]]) => {
      const offsets = each.modulations
        .filter(m => m.target === target)
        .map(m => {
          const position = m.phase / 360 + m.rate * (m.mode === 'perStep' ? t : s);
          return m.amount * (max - min) * SHAPES[m.shape](fraction(position), 0.5);
        });
      return Math.min(
        max,
        Math.max(
          min,
          offsets.reduce((a, b) => a + b, each[target]),
        ),
      );
    });
    const side = stereo ? [Math.cos, Math.sin][channel](((pan + 1) * Math.PI) / 4) : 1;
    return sum + side * gain * SHAPES[each.shape](fraction(t * each.freqMult + phase / 360), width);
  }, 0);
}

const anyDesign = fc
  .record({
    seed: fc.nat(),
    layers: fc.integer({ min: 1, max: 8 }),
    modulations: fc.nat(4),
    stereo: fc.boolean(),
  })
  .map(({ seed, ...size }) => randomDesign(seededRandom(seed), size));

const mono = (layers, frames = 1, size = 64, fields) =>
  renderTable(design(layers, fields), format(frames, size))[0];

test('random designs follow the plain formula', () => {
  const tonal = anyDesign.map(any =>
    JSON.parse(JSON.stringify(any).replaceAll('"noise"', '"sine"')),
  );
  fc.assert(
    fc.property(
      tonal,
      fc.constantFrom(1, 2, 7),
      fc.integer({ min: 64, max: 71 }),
      (table, frames, size) => {
        const rendered = renderTable(table, format(frames, size));
        const plain = rendered.map((samples, channel) =>
          Array.from(samples, (_, at) => {
            const s = Math.floor(at / size) / Math.max(1, frames - 1);
            return plainSample(table, channel, (at % size) / size, Math.min(s, 1 - 1e-12));
          }),
        );
        const top = peak(plain.flat());
        const gain = top > 1 + 1e-6 ? 0.99 / top : 1;
        rendered.forEach((samples, channel) => {
          expect(
            largestDifference(
              samples,
              plain[channel].map(x => x * gain),
            ),
          ).toBeLessThan(1e-5);
        });
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test('any frame renders alone as it does in turn', () => {
  fc.assert(
    fc.property(anyDesign, fc.array(fc.nat(8), { minLength: 4 }), (table, order) => {
      const render = createFrameRenderer(table, format(9, 64));
      for (const frame of order) {
        expect(render(frame)).toEqual(createFrameRenderer(table, format(9, 64))(frame));
      }
    }),
    { seed: 2, numRuns: 40 },
  );
});

test.each([
  ['sine', [0, 1, 0, -1]],
  ['triangle', [0, 1, 0, -1]],
  ['saw', [-1, -0.5, 0, 0.5]],
  ['square', [1, 1, -1, -1]],
])('a %s has these values at its quarters: %j', (shape, quarters) => {
  const samples = mono([layer({ shape })]).filter((_, n) => n % 16 === 0);
  expect(largestDifference(samples, quarters)).toBeLessThan(1e-7);
});

test('the last step takes the value that a sweep arrives at', () => {
  const peaks = framesOf(mono([layer({ gain: 0.5 }, {})], 5), 64).map(peak);
  expect(largestDifference(peaks, [0, 0.25, 0.5, 0.75, 1])).toBeLessThan(1e-6);
});

test('invert fades one layer into another', () => {
  const layers = [layer({ gain: 0.5 }, { invert: true }), layer({ shape: 'saw', gain: 0.5 }, {})];
  const [first, last] = framesOf(mono(layers, 2), 64);
  expect(largestDifference(first, mono([layer()]))).toBeLessThan(1e-6);
  expect(largestDifference(last, mono([layer({ shape: 'saw' })]))).toBeLessThan(1e-6);
});

test('Remove DC centres a 12.5% pulse, then normalises it', () => {
  const pulse = [layer({ shape: 'square', pulseWidth: 0.125 })];
  expect(mean(mono(pulse))).toBe(-0.75);
  const centred = mono(pulse, 1, 64, { removeDc: true });
  expect(Math.abs(mean(centred))).toBeLessThan(0.001);
  expect(peak(centred)).toBeCloseTo(0.99, 6);
});

test('only a table that exceeds 1 is normalised, and silence stays silence', () => {
  expect(peak(mono([layer()]))).toBe(1);
  expect(peak(mono([layer(), layer()]))).toBeCloseTo(0.99, 6);
  expect(peak(mono([layer({ enabled: false })]))).toBe(0);
  expect(measurePeak(design([layer(), layer()]), format(3, 64), 0, 3)).toBe(2);
});

test('a stereo table on a mono device is folded, then normalised', () => {
  const left = design([layer({ pan: -1 }), layer({ pan: -1, gain: 0.5 })], { stereo: true });
  expect(renderTable(left, format(1, 64, 'mono')).map(peak)).toEqual([0.75]);
});

test('a mono table ignores pan, and fills both channels of a stereo device', () => {
  const channels = renderTable(design([layer({ pan: 1 })]), format(1, 64, 'stereo'));
  expect(channels).toEqual([mono([layer()]), mono([layer()])]);
});

test('layers that cancel count as silent, and a late fade-in does not', () => {
  expect(isSilent(design([layer(), layer({ phase: 180 })]), format(4, 64))).toBe(true);
  expect(isSilent(design([layer({ gain: 0 }, {})]), format(4, 64))).toBe(false);
});
