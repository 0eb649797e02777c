import { pickFrom, seededRandom } from '../../dev/seeds/randomDesign';
import { expect, test } from './user';

test('a double tap creates, deletes and exports once', async ({ page, user }) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  async function twice(name) {
    await user.pause();
    await user.the(name).dblclick();
    await user.pause();
  }
  await page.goto('/');
  await user.tap('New Pack');
  await user.fill('Name', 'Pads');
  await twice('Save');
  await user.tap('New Wavetable');
  await user.fill('Name', 'Glass');
  await twice('Save');

  await twice('Add layer');
  await twice('Duplicate layer');
  await twice('Add modulation');
  await user.back();
  await twice('Add modulation');
  await twice('Delete modulation');
  await user.sees('1 of 4');
  await twice('Delete layer');
  await user.sees('2 of 8');
  await user.tap('Export');
  await twice('Save to Files');
  await user.tap(/^Variations/);
  await twice('Keep variation 1');
  await user.back();
  await user.back();

  for (const action of ['Duplicate', 'Delete']) {
    await user.tap('More for Glass');
    await twice(action);
  }
  await user.back();
  await user.tap('More for Pads');
  await twice('Duplicate');
  await user.tap('More for Pads');
  await twice('Delete');
  await twice('Delete');
  await expect(user.the(/wavetables?$/)).toHaveText([/^Pads 2WaveEdit2$/]);

  await user.tap('Settings');
  await user.tap('Recently Deleted');
  await twice('Restore Pads');
  await user.has('Restore Glass');
  await user.back();
  await twice('Add starter pack');
  await user.back();
  await expect(user.the(/wavetables?$/)).toHaveCount(3);

  await user.tap('Devices');
  await user.tap(/^Vital/);
  await user.tap('Duplicate as custom');
  await user.fill('Name', 'Mine');
  await twice('Save');
  await user.tap(/^Mine/);
  await twice('Delete');
  await twice('Delete');
  await expect(user.the(/^Mine/)).toHaveCount(0);
  expect(downloads).toHaveLength(1);
});

const WALK_STEPS = 300;
const TYPED = ['', '0,5', '64', '3', '../A', 'Glöck 🎹', 'W'.repeat(60)];

for (const [seed, viewport] of [
  [1, { width: 390, height: 844 }],
  [2, { width: 1366, height: 1024 }],
]) {
  test(`a random walk at ${viewport.width} points raises no error`, async ({ page, user }) => {
    test.slow();
    const random = seededRandom(seed + Number(process.env.WALK_SEED ?? 0));
    const headings = new Set();
    page.on('filechooser', chooser =>
      chooser.setFiles({ name: 'x', mimeType: 'text/plain', buffer: Buffer.from('{') }),
    );
    await page.setViewportSize(viewport);
    await page.goto('/?seed=legacy');
    await user.has(/^Live Set/);

    for (let step = 0; step < WALK_STEPS; step++) {
      const control = await page.evaluate(
        ([share, leave]) => {
          const all = [
            ...document.querySelectorAll(
              'button, input, [role=radio], [role=switch], [role=checkbox], [role=slider]',
            ),
          ].filter(
            each => each.checkVisibility() && !each.closest('[inert], [aria-disabled=true]'),
          );
          const exit = all.findLast(each => /^(Back to|Close)/.test(each.ariaLabel));
          const chosen = (leave && exit) || all[Math.floor(share * all.length)];
          chosen.scrollIntoView({ block: 'nearest' });
          const heading = [...document.querySelectorAll('h1')].at(-1)?.textContent;
          return {
            box: chosen.getBoundingClientRect().toJSON(),
            isField: chosen.tagName === 'INPUT',
            heading,
          };
        },
        [random(), random() < 0.15],
      );

      const { x, y, width, height } = control.box;
      await page.mouse.click(x + (0.1 + 0.8 * random()) * width, y + height / 2, {
        clickCount: control.isField ? 3 : 1,
      });
      await page.keyboard.insertText(pickFrom(random, TYPED));
      headings.add(control.heading);
    }
    expect(headings.size).toBeGreaterThan(5);
  });
}
