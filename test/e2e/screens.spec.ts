import AxeBuilder from '@axe-core/playwright';
import { earsOn } from './ears';
import { tour } from './tour';
import { expect, test } from './user';

/** Controls that stick out sideways, or that are too small for a thumb. Piano keys are narrower. */
const misfits = () =>
  [
    ...document.querySelectorAll(
      'button, input, select, [role=radio], [role=switch], [role=checkbox], [role=slider]',
    ),
  ]
    .filter(
      control => control.checkVisibility() && !control.closest('[inert], [aria-label=Keyboard]'),
    )
    .filter(control => {
      const { left, right, width, height } = control.getBoundingClientRect();
      return left < 0 || right > innerWidth || Math.min(width, height) < 43.5;
    })
    .map(control => control.ariaLabel);

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [width, height, colorScheme] of [
  [320, 568, 'light'],
  [390, 844, 'dark'],
  [844, 390, 'dark'],
  [820, 1180, 'light'],
  [1024, 768, 'dark'],
  [1920, 1080, 'light'],
]) {
  test(`every screen fits ${width} × ${height} in ${colorScheme}, and axe finds nothing serious`, async ({
    page,
    user,
  }, info) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    let count = 0;
    await tour(user, async name => {
      await page.waitForTimeout(250);
      await page.screenshot({
        path: info.outputPath(`${String(++count).padStart(2, '0')} ${name}.png`),
      });
      expect.soft(await page.evaluate(misfits), name).toEqual([]);
      expect.soft(await seriousViolations(page), name).toEqual([]);
    });
  });
}

test('resizing keeps the selection and the sound', async ({ page, user }) => {
  const ears = await earsOn(page);
  await user.startGlass();
  await user.addModulation();
  await user.tap('Next step');
  await user.tap('Play Step');
  for (const [width, height, views] of [
    [1366, 1024, 3],
    [844, 390, 1],
    [390, 844, 1],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(user.the(/^(Waveform|Table|Spectrum) of/, 'img')).toHaveCount(views);
    await user.has('Amount', 'slider');
    await user.sees('2 / 64');
    await expect.poll(ears.pitch).toBeCloseTo(130.8, 1);
  }
  for (const level of ['Sine ×1', 'Glass', 'Pads']) await user.tap(`Back to ${level}`);
  await expect.poll(ears.level).toBe(0);
});

test('with Reduce Motion a sheet appears in place', async ({ page, user }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await user.has('New Pack');
  const tops = await page.evaluate(async () => {
    document.querySelector('[aria-label="New Pack"]').click();
    const seen = new Set();
    for (let frame = 0; frame < 30; frame++) {
      await new Promise(requestAnimationFrame);
      seen.add(document.querySelector('[role=dialog] h1')?.getBoundingClientRect().top);
    }
    return [...seen].filter(Boolean);
  });
  expect(tops).toHaveLength(1);
});
