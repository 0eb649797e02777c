import { largestDifference, peak } from '../support/measure';
import { readWav } from '../support/readWav';
import { expect, test, userOf } from './user';

test('acceptance 1: a fresh install shows the empty Pack List', async ({ page, user }) => {
  await page.goto('/');
  await user.sees('No packs yet');
  await user.has('New Pack');
});

test('acceptance 2: a new pack shows its WaveEdit badge and a count of 0', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.newPack('Pads');
  await user.back();
  for (const words of ['Pads', 'WaveEdit', '0']) await user.sees(words);
});

test('acceptance 3: a new wavetable takes only a name, and opens with one sine', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.newPack('Pads');
  await user.tap('New Wavetable');
  await expect(
    page.getByRole('dialog').locator('input, select, [role=radio], [role=slider]'),
  ).toHaveCount(1);
  await user.saveName('Glass');
  await user.has('Sine ×1, Gain 100%');
  await user.sees('1 of 8');
  await expect(user.the('Step', 'slider')).toHaveAttribute('aria-valuemin', '1');
  await expect(user.the('Step', 'slider')).toHaveAttribute('aria-valuemax', '64');
});

test('acceptance 4: Add layer is disabled at 8 layers', async ({ user }) => {
  await user.startGlass();
  for (let layers = 1; layers < 8; layers++) {
    await user.tap('Add layer');
    await user.back();
  }
  await user.sees('8 of 8');
  await expect(user.the('Add layer')).toBeDisabled();
});

async function modulateGain(user) {
  await user.startGlass();
  await user.addModulation();
  for (const choice of ['Gain', 'Across table', 'Saw']) await user.choose(choice);
  await user.type('amount', '100%');
}

/** The curve at steps 1, 11, 21 and so on, and at the last. */
async function stepThrough(user) {
  const frames = [];
  for (const step of [1, 11, 21, 31, 41, 51, 61, 64]) {
    await user.sees(`${step} / 64`);
    frames.push((await user.curves())[0]);
    await user.the('Step', 'slider').press('PageUp');
  }
  return frames;
}

test('acceptance 5: a saw on gain across the table makes the amplitude grow', async ({ user }) => {
  await modulateGain(user);
  const peaks = (await stepThrough(user)).map(peak);
  expect(largestDifference(peaks, [0, 20 / 63, 40 / 63, 60 / 63, 1, 1, 1, 1])).toBeLessThan(0.02);
});

test('acceptance 6: per step at rate 2, every frame holds two gain cycles', async ({ user }) => {
  await modulateGain(user);
  await user.choose('Per step');
  await user.type('rate', '2');
  for (const frame of await stepThrough(user)) {
    const expected = frame.map(
      (_, n) => Math.min(1, 2 * ((n / 128) % 1)) * Math.sin((Math.PI * n) / 128),
    );
    expect(largestDifference(frame, expected)).toBeLessThan(0.02);
  }
});

test('acceptance 7: Undo of a switch to a mono device brings stereo back', async ({ user }) => {
  await user.startGlass('Octatrack');
  await user.choose('Stereo');
  await user.back();
  await user.tap(/^Device: Octatrack/);
  await user.choose(/^WaveEdit/);
  await user.has('Glass, Mono');
  await expect(user.page.getByRole('status')).toHaveText('Device changed — Undo');
  await user.tap('Undo');
  await user.has(/^Device: Octatrack/);
  await user.tap('Glass, Stereo');
  expect(await user.curves()).toHaveLength(2);
});

test('acceptance 8: an export at 96 kHz has that rate and the format of its device', async ({
  user,
}) => {
  await user.startGlass();
  await user.tap('Export');
  await expect(user.the('Sample rate', 'combobox')).toHaveValue('44100');
  await user.the('Sample rate', 'combobox').selectOption({ label: '96 kHz' });
  const { name, bytes } = await user.download();
  const { channels, ...header } = readWav(bytes);
  expect([name, header]).toEqual(['Glass.wav', { sampleRate: 96000, bitDepth: '16' }]);
  expect(channels.map(samples => samples.length)).toEqual([64 * 256]);
});

/** Ends on the menu of "Serum 2", a 32-frame custom device that "Pads" uses. */
async function assignCustomDevice(user) {
  await user.startGlass();
  await user.goHome();
  await user.tap('Devices');
  await user.tap(/^Serum,/);
  await user.tap('Duplicate as custom');
  await expect(user.the('Save')).toBeDisabled();
  await user.fill('Frames per table', '32');
  await user.tap('Save');
  await user.goHome();
  await user.tap(/^Pads/);
  await user.tap(/^Device:/);
  await user.choose(/^Serum 2, 32 × 2048/);
  await user.goHome();
  await user.tap('Devices');
  await user.tap(/^Serum 2/);
}

test('acceptance 9: editing a custom device changes the step count of its packs', async ({
  user,
}) => {
  await assignCustomDevice(user);
  await user.tap('Edit');
  await user.fill('Frames per table', '12');
  await user.tap('Save');
  await user.goHome();
  await user.tap(/^Pads/);
  await user.tap('Glass, Mono');
  await user.sees('1 / 12');
});

test('acceptance 10: a deleted custom device is replaced by its base', async ({ user }) => {
  await assignCustomDevice(user);
  await user.tap('Delete');
  await user.sees('It is used by “Pads”. Which device takes over?');
  await user.tap('Delete');
  await user.goHome();
  await user.has('Pads, Serum, 1 wavetable');
});

test('acceptance 11: Match pack clears the flag of a migrated pack', async ({ page, user }) => {
  await page.goto('/?seed=legacy');
  await user.tap('Live Set, Octatrack, 3 wavetables, mixed formats');
  await user.sees('Made for Digitakt');
  await user.tap('Export Pack');
  await user.sees(/Made for another device.*“Slow PWM”/);
  await user.tap('Close');
  await user.tap('Match pack');
  await user.back();
  await user.has('Live Set, Octatrack, 3 wavetables');
});

test('acceptance 12: offline work survives a restart, then reaches a second device', async ({
  context,
  page,
  user,
}) => {
  // An installed app has its code with it, so the page itself still loads while offline.
  await page.route('**/*', async route => route.fulfill({ response: await route.fetch() }));
  await page.routeWebSocket(/./, () => {});
  await page.goto('/');
  await context.setOffline(true);
  await user.newPack('Pads');
  await user.newWavetable('Glass');
  await user.tap(/^Sine ×1/);
  await user.choose('Saw');
  await user.goHome();

  await page.reload();
  await user.has('Pads, WaveEdit, 1 wavetable');
  await user.sees('Offline');
  await context.setOffline(false);
  await user.sees('Synced');

  const second = userOf(await context.newPage());
  await second.page.goto('/?device=b');
  await second.tap(/^Pads/);
  await second.tap('Glass, Mono');
  await second.has('Saw ×1, Gain 100%');
});
