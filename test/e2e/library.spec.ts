import { earsOn } from './ears';
import { expect, test } from './user';

test('a pack is renamed and deleted by swiping, then restored', async ({ user }) => {
  await user.startGlass();
  await user.goHome();
  await user.drag(user.the(/^Pads/), [0.9], [0.2]);
  await user.tap('Rename');
  await user.saveName('Keys');
  await user.pause();
  await user.drag(user.the(/^Keys/), [0.9], [0.2]);
  await user.tap('Delete');
  await user.the('Delete “Keys”?', 'dialog').getByRole('button', { name: 'Delete' }).click();
  await user.sees('No packs yet');

  await user.tap('Settings');
  await user.tap('Recently Deleted');
  await user.sees('Pack of 1 wavetable · 30 days left');
  await user.tap('Restore Keys');
  await user.goHome();
  await user.has('Keys, WaveEdit, 1 wavetable');
});

test('a wavetable is renamed, duplicated, copied, moved and deleted from its menu', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.newPack('Leads');
  await user.back();
  await user.newPack('Pads');
  await user.newWavetable('Glass');
  await user.back();
  const menu = async (name, action) => (await user.tap(`More for ${name}`), user.tap(action));

  await menu('Glass', 'Rename');
  await user.saveName('Ice');
  await menu('Ice', 'Duplicate');
  for (const action of ['Copy to pack', 'Move to pack']) {
    await menu('Ice 2', action);
    await user.tap(/^Leads/);
  }
  await menu('Ice', 'Delete');
  await user.sees('No wavetables yet');
  await user.tap('Undo');
  await user.back();
  await menu('Leads', 'Duplicate');
  for (const row of [
    'Pads, WaveEdit, 1 wavetable',
    'Leads, WaveEdit, 2 wavetables',
    'Leads 2, WaveEdit, 2 wavetables',
  ]) {
    await user.has(row);
  }
});

test('the starter pack is searched, and played from a row', async ({ page, user }) => {
  const ears = await earsOn(page);
  await page.goto('/');
  await user.tap('Add starter pack');
  await user.tap('Search');
  await user.fill('Search this pack', 'pwm');
  await user.sees('1 of 12');
  await user.tap('Play Slow PWM');
  await expect.poll(ears.level).toBeGreaterThan(0.1);
  await user.tap('Stop Slow PWM');
  await expect.poll(ears.level).toBe(0);
  await user.fill('Search this pack', 'zzz');
  await user.sees('No matches');
});

test('in a library of 5,000, a full pack explains its limit and draws only the rows in view', async ({
  page,
  user,
}) => {
  await page.goto('/?seed=library');
  await user.tap('Bank 3, Serum, 500 wavetables');
  await user.sees(/^A pack holds at most 500 wavetables/);
  await expect(user.the('New Wavetable')).toBeDisabled();
  await user.has('Play Wave 1001');
  expect(await user.the(/^Play Wave/).count()).toBeLessThan(40);
});

test('a bad name is explained beside its field', async ({ page, user }) => {
  await page.goto('/');
  await user.newPack('   ');
  await user.sees('Enter a name');
  await user.saveName('x'.repeat(61));
  await user.sees('Use at most 60 characters');
  await page.keyboard.press('Escape');
  await user.has('Add starter pack');
});

test('the device form checks as you type, and asks before discarding', async ({ page, user }) => {
  await page.goto('/');
  await user.tap('Devices');
  await user.tap(/^Digitakt,/);
  await expect(user.the(/^(Edit|Delete)$/)).toHaveCount(0);
  await user.tap('Duplicate as custom');
  await user.fill('Samples per frame', '5000');
  await user.sees('Enter a whole number from 64 to 4096');
  await expect(user.the('Save')).toBeDisabled();
  await user.fill('Samples per frame', '2048');
  await user.sees('F♯ +23 cents (23.4 Hz)');
  await user.back();
  await user.tap('Discard');
  await user.has('Hardware', 'heading');
  await expect(user.the('Custom', 'heading')).toHaveCount(0);
});

test('the default sweep time survives a reload', async ({ page, user }) => {
  await page.goto('/');
  await user.tap('Settings');
  await user.type('default sweep time', '9');
  await user.startGlass();
  await user.has('Sweep time, 9 s');
});
