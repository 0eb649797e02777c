import { unzipSync } from 'fflate';
import { centsBetween, framesOf, mean, peak } from '../support/measure';
import { readWav } from '../support/readWav';
import { earsOn } from './ears';
import { expect, test } from './user';

async function exported(user) {
  await user.tap('Export');
  return readWav((await user.download('Share')).bytes).channels;
}

test('a new user builds a modulated stereo wavetable, hears it, reloads and downloads it', async ({
  page,
  user,
}) => {
  const ears = await earsOn(page);
  await user.startGlass('Digitakt II');
  await user.choose('Stereo');
  await user.addModulation();
  await user.choose('Pan');
  await user.tap('Play Step');
  await expect.poll(ears.pitch).toBeCloseTo(130.8, 1);

  await page.reload();
  await user.tap(/^Pads/);
  await user.tap('Glass, Stereo');
  const ends = (await exported(user)).map(samples => {
    const frames = framesOf(samples, 367);
    return [frames[0], frames[63]].map(frame => Number(peak(frame).toFixed(3)));
  });
  expect(ends).toEqual([
    [1, 0],
    [0, 1],
  ]);
});

test('sound carries on between screens, follows edits without a click, and stops', async ({
  page,
  user,
}) => {
  const ears = await earsOn(page);
  await user.startGlass();
  await user.tap('Play Step');
  await user.tap(/^Sine ×1/);
  await user.type('phase', '180');
  await page.waitForTimeout(60);
  const heard = await ears.samples();
  expect(peak(heard.slice(1).map((x, n) => x - heard[n]))).toBeLessThan(0.03);

  await user.type('multiplier', '2');
  await expect.poll(ears.pitch).toBeCloseTo(261.6, 0);
  await user.tap('Stop');
  await expect.poll(ears.level).toBe(0);
});

test('the view follows a sweep to its end', async ({ user }) => {
  await user.startGlass();
  await user.tap('Sweep time, 4 s');
  await user.type('sweep time', '2');
  await user.tap('Play Sweep');
  await user.has(/^Waveform of step [1-5]\d of 64/, 'img');
  await user.sees('64 / 64');
  await expect(user.the('Stop')).toBeDisabled();
});

test('controls are enabled only where they do something', async ({ user }) => {
  await user.startGlass();
  await user.sees('This device takes mono only');
  await expect(user.the('Stereo', 'radio')).toBeDisabled();
  await user.tap(/^Sine ×1/);
  await expect(user.the('Pan', 'slider')).toBeDisabled();
  await expect(user.the('Pulse width', 'slider')).toBeDisabled();
  await expect(user.the('Delete layer')).toBeDisabled();

  await user.choose('Square');
  await expect(user.the('Pulse width', 'slider')).toBeEnabled();
  for (let count = 0; count < 4; count++) {
    await user.tap('Add modulation');
    await user.back();
  }
  await expect(user.the('Add modulation')).toBeDisabled();
  await user.tap('Duplicate layer');
  await user.sees('2 of 2');
  await user.tap('Delete layer');
  await user.sees('1 of 8');
});

test('a slider takes drags, taps, arrow keys and typed values, and ignores a scroll', async ({
  user,
}) => {
  await user.startGlass();
  await user.tap(/^Sine ×1/);
  const gain = user.the('Gain', 'slider');
  const shows = value => expect(gain).toHaveAttribute('aria-valuetext', value);
  await user.drag(gain, [0.9], [0]);
  await shows('0%');
  await user.drag(gain, [0.8], [0.8, 3]);
  await shows('0%');
  await gain.click();
  await shows('50%');
  await gain.press('ArrowRight');
  await shows('51%');
  await user.type('gain', '0,25');
  await shows('25%');
  await user.type('gain', '250');
  await user.sees('Enter a value from 0% to 100%');
  await shows('25%');
});

test('undo and redo work on all three screens, one step to a drag', async ({ user }) => {
  await user.startGlass();
  await user.addModulation();
  await user.drag(user.the('Amount', 'slider'), [0.5], [1]);
  await user.has('Type amount, now 100%');
  await user.tap('Undo edit');
  await user.has('Type amount, now 50%');
  await user.tap('Undo edit');
  await user.sees('0 of 4');
  await expect(user.the('Undo edit')).toBeDisabled();
  await user.back();
  await user.tap('Redo edit');
  await user.has('Sine ×1, Gain 100% · 1 modulation');
});

test('dragging on the table scrubs the step and the sound', async ({ page, user }) => {
  const ears = await earsOn(page);
  await user.startGlass();
  await user.addModulation();
  await user.choose('Table');
  await user.tap('Play Step');
  await expect.poll(ears.level).toBeCloseTo(0.25, 2);
  await user.drag(user.the('Table of 64 steps, with step 1 lit', 'img'), [0.4, 0.8], [0.7, 0.1]);
  await user.has('Table of 64 steps, with step 64 lit', 'img');
  await expect.poll(ears.level).toBeCloseTo(0.5, 2);
});

test('the spectrum shows the harmonics of the step, on labelled axes', async ({ user }) => {
  await user.startGlass('Digitakt');
  await user.choose('Spectrum');
  await user.tap(/^Sine ×1/);
  await user.type('multiplier', '5');
  await user.type('gain', '50');
  await user.has('Spectrum of step 1, strongest at harmonic 5, -6 dB', 'img');
  for (const label of ['0 dB', '−72 dB', 'Harmonic 1', '64']) await user.sees(label);
});

test('the keyboard plays from C1 to C6, and folds away', async ({ page, user }) => {
  const ears = await earsOn(page);
  await user.startGlass();
  await user.tap('Keyboard', 'switch');
  for (const [shift, note, pitch] of [
    ['Octave down', 'C1', 32.703],
    ['Octave up', 'C6', 1046.502],
  ]) {
    while (await user.the(shift).isEnabled()) await user.tap(shift);
    await user.the(note).hover({ position: { x: 20, y: 70 } });
    await page.mouse.down();
    await expect.poll(async () => centsBetween(await ears.pitch(), pitch)).toBeLessThan(1);
    await page.mouse.up();
    await expect.poll(ears.level).toBe(0);
  }
  await user.tap('Keyboard', 'switch');
  await expect(user.the('C6')).toBeHidden();
});

test('solo is heard but not exported', async ({ page, user }) => {
  const ears = await earsOn(page);
  await user.startGlass();
  await user.tap('Add layer');
  await user.type('multiplier', '3');
  const whole = await exported(user);
  await user.tap('Solo', 'switch');
  await user.tap('Play Step');
  await expect.poll(ears.pitch).toBeCloseTo(392.4, 0);
  expect(await exported(user)).toEqual(whole);

  await user.back();
  await user.tap('End solo of Sine ×3');
  await expect.poll(ears.pitch).toBeCloseTo(130.8, 0);
});

test('the plot marks clamping, Fit range ends it, and Invert turns the sweep round', async ({
  user,
}) => {
  await user.startGlass();
  await user.addModulation();
  await user.sees('Gain is clamped for 32 of 64 steps');
  await expect(user.page.getByTestId('clamped')).toHaveAttribute('d', /^M/);
  await user.tap('Fit range');
  await user.sees('Gain stays in range');
  await user.tap('Invert', 'switch');
  const frames = framesOf((await exported(user))[0], 256);
  expect([frames[0], frames[63]].map(frame => Math.round(1000 * peak(frame)))).toEqual([1000, 0]);
});

test('Remove DC centres a 12.5% pulse', async ({ user }) => {
  await user.startGlass();
  await user.tap(/^Sine ×1/);
  await user.choose('Square');
  await user.type('pulse width', '12,5');
  expect(mean((await exported(user))[0])).toBeCloseTo(-0.75, 3);
  await user.back();
  await user.tap('Remove DC', 'switch');
  expect(Math.abs(mean((await exported(user))[0]))).toBeLessThan(0.001);
});

test('thirty distinct wavetables, each heard first, take under 100 taps', async ({
  page,
  user,
}) => {
  const ears = await earsOn(page);
  await page.addInitScript(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await user.startGlass();
  await user.tap(/^Variations/);
  for (let kept = 0; kept < 29; kept++) {
    if (kept > 0 && kept % 12 === 0) await user.tap('Roll again');
    await user.tap(`Play variation ${(kept % 12) + 1}`);
    await user.tap(`Keep variation ${(kept % 12) + 1}`);
  }
  await expect.poll(ears.level).toBeGreaterThan(0.02);
  await user.back();
  await user.back();
  await user.tap('Export Pack');
  const files = Object.values(unzipSync((await user.download()).bytes));
  expect(new Set(files.map(String)).size).toBe(30);
  expect(await page.evaluate(() => window.taps)).toBeLessThan(100);
});
