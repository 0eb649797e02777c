import { renderTable } from '../../src/lib/audio/table';
import { design, format, layer } from '../support/designs';
import { correlation, framesOf, mean, rms } from '../support/measure';

const render = (one, frames, size) =>
  framesOf(renderTable(design([one]), format(frames, size))[0], size);
const noise = (fields, ...modulations) => layer({ shape: 'noise', ...fields }, ...modulations);

/** The sum of gain modulators at a quarter's depth, read off a square's level. */
const modulators = (frames, size, ...modulations) =>
  render(
    layer(
      { shape: 'square', gain: 0.5 },
      ...modulations.map(m => ({ shape: 'noise', amount: 0.25, ...m })),
    ),
    frames,
    size,
  ).map(frame => frame.map(x => 4 * (Math.abs(x) - 0.5)));

const rounded = values => Array.from(values, x => x.toFixed(5)).join(' ');

test('the generator is frozen, because stored work must sound the same for ever', () => {
  const frames = render(noise({ noiseSeed: 12345 }), 2, 64);
  expect(rounded(frames[0].slice(0, 4))).toMatchInlineSnapshot(
    `"-0.52062 -0.31424 0.55110 -0.20240"`,
  );
  expect(rounded(frames[1].slice(60))).toMatchInlineSnapshot(`"-0.42313 0.38038 -0.58605 0.11370"`);
  expect(rounded(modulators(1, 64, { mode: 'perStep' })[0].slice(0, 4))).toMatchInlineSnapshot(
    `"-0.28837 0.20396 -0.05488 -0.76982"`,
  );
  expect(rounded(modulators(4, 64, {}).map(frame => frame[0]))).toMatchInlineSnapshot(
    `"-0.28837 0.20396 -0.05488 -0.76982"`,
  );
});

test('noise is uniform and white, and unrelated between frames and seeds', () => {
  const [first, second] = render(noise(), 2, 4096);
  expect(mean(first)).toBeCloseTo(0, 1);
  expect(rms(first)).toBeCloseTo(Math.sqrt(1 / 3), 1);
  const others = [second, render(noise({ noiseSeed: 2 }), 1, 4096)[0], [...first.slice(1), 0]];
  for (const other of others) expect(Math.abs(correlation(first, other))).toBeLessThan(0.05);
});

test('a noise layer repeats ceil(N / multiplier) values', () => {
  expect(new Set(render(noise(), 1, 367)[0]).size).toBe(367);
  expect(new Set(render(noise({ freqMult: 5 }), 1, 367)[0]).size).toBe(74);
  const [frame] = render(noise({ freqMult: 4 }), 1, 64);
  expect(frame.slice(0, 16)).toEqual(frame.slice(48));
});

test('a per-step noise modulator is the same in every frame, and unrelated to other noise', () => {
  const perStep = { mode: 'perStep' };
  const [first, second] = modulators(2, 4096, perStep);
  expect(second).toEqual(first);
  const [sibling] = modulators(1, 4096, { amount: 0 }, perStep);
  for (const other of [sibling, render(noise(), 1, 4096)[0]]) {
    expect(Math.abs(correlation(first, other))).toBeLessThan(0.05);
  }
});

test('across the table, noise gives every frame its own value, the last one included', () => {
  expect(new Set(modulators(256, 64, {}).map(frame => frame[0])).size).toBe(256);
});
