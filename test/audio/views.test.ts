import fc from 'fast-check';
import { randomDesign, seededRandom } from '../../dev/seeds/randomDesign';
import { amplitudesOf, harmonicsOf } from '../../src/lib/audio/harmonics';
import { renderTable } from '../../src/lib/audio/table';
import { parameterCourse } from '../../src/lib/drawing/parameterPlot';
import { drawSpectrum } from '../../src/lib/drawing/spectrum';
import { trace } from '../../src/lib/drawing/trace';
import { drawWave } from '../../src/lib/drawing/wave';
import { fitRange } from '../../src/lib/model/edits';
import { design, format, layer } from '../support/designs';
import { amplitudeAt, largestDifference } from '../support/measure';

test.each([64, 65, 337, 367, 1000, 2048, 4095])('harmonics are exact for N = %i', size => {
  const sound = design([layer({ shape: 'saw', gain: 0.6 }), layer({ shape: 'noise', gain: 0.3 })]);
  const [samples] = renderTable(sound, format(1, size));
  const amplitudes = amplitudesOf(harmonicsOf(sound, format(1, size), 0), 31);
  const expected = amplitudes.map((_, index) => amplitudeAt(samples, index + 1));
  expect(amplitudes).toHaveLength(31);
  expect(largestDifference(amplitudes, expected)).toBeLessThan(1e-6);
});

test('the spectrum is in dB below full scale', () => {
  const strongest = (layers, fields) =>
    drawSpectrum({ design: design(layers, fields), format: format(1, 367) }, 0, 0, {
      width: 300,
      height: 200,
    }).strongest;
  expect(strongest([layer({ freqMult: 7, gain: 0.5 })])).toEqual({ harmonic: 7, decibels: -6 });
  expect(strongest([layer()], { stereo: true })).toEqual({ harmonic: 1, decibels: -3 });
  expect(strongest([layer({ gain: 0 })])).toBeNull();
});

test('a one-sample spike survives being drawn with few points', () => {
  const samples = new Float64Array(4096);
  samples[1234] = 1;
  const path = trace(samples, { left: 0, width: 100, middle: 50, reach: 40 }, 50);
  const heights = path.match(/\d+/g).filter((_, index) => index % 2);
  expect(new Set(heights)).toEqual(new Set(['200', '40']));
});

describe('a layer overlay', () => {
  const pulseLayer = layer({ shape: 'square', pulseWidth: 0.2, gain: 0.5 }, { target: 'gain' });
  const tableFormat = format(64, 256);
  const drawOverlays = (wavetable, frameIndex) =>
    drawWave({ design: wavetable, format: tableFormat }, frameIndex, 1, { width: 300, height: 200 })
      .overlays;

  test.each([
    ['the layer', { layers: [{ ...pulseLayer, freqMult: 2 }] }, 30],
    ['stereo', { stereo: true }, 30],
    ['removeDc', { removeDc: true }, 30],
    ['the frame index', {}, 40],
  ])('is not served from the cache after a change to %s', (_name, changedFields, frameIndex) => {
    const original = design([pulseLayer]);
    const edited = { ...original, ...changedFields };
    const expected = drawOverlays(structuredClone(edited), frameIndex);

    const cached = drawOverlays(original, 30);
    const actual = drawOverlays(edited, frameIndex);

    expect(actual).not.toEqual(cached);
    expect(actual).toEqual(expected);
  });
});

describe('Fit range', () => {
  const courseOf = (one, index = 0) =>
    parameterCourse(one, one.modulations[index], format(64, 256), 0);

  test('frees a sine sweep of phase, which clamps for half the table from 0°', () => {
    const frozen = layer({}, { target: 'phase', shape: 'sine' });
    expect(courseOf(frozen).values.filter(value => value === -1)).toHaveLength(33);
    expect(courseOf(frozen).clamped).toEqual([{ from: 32, to: 62, side: -1 }]);

    const fitted = fitRange(frozen.modulations[0].id)(frozen);
    expect(fitted).toMatchObject({ phase: 180, modulations: [{ amount: 0.5 }] });
    expect(courseOf(fitted).clampedCount).toBe(0);
  });

  test('leaves nothing clamped, whatever else shares the target', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(3), (seed, index) => {
        const [one] = randomDesign(seededRandom(seed), { layers: 1, modulations: 4 }).layers;
        const fitted = fitRange(one.modulations[index].id)(one);
        expect(courseOf(fitted, index).clampedCount).toBe(0);
        expect(fitted.modulations[index].amount).toBeGreaterThan(0);
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});
