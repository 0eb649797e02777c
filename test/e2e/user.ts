import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

export { expect };

/** What a person does in the app, in their own terms. */
export function userOf(page) {
  const the = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const tap = (name, role) => the(name, role).click();
  const text = words => page.getByText(words, { exact: true }).filter({ visible: true });

  const user = {
    page,
    the,
    tap,
    text,
    sees: words => expect(text(words)).toBeVisible(),
    has: (name, role) => expect(the(name, role)).toBeVisible(),
    choose: name => tap(name, 'radio'),
    back: () =>
      the(/^Back to/)
        .last()
        .click(),
    fill: (label, value) => the(label, 'textbox').fill(value),
    /** Long enough that the next tap on the same spot is not the second half of a double tap. */
    pause: () => page.waitForTimeout(400),

    async goHome() {
      while (!(await the('New Pack').isVisible())) await user.back();
    },

    async type(field, value) {
      await tap(new RegExp(`^Type ${field},`));
      await page.getByRole('textbox').fill(value);
      await page.keyboard.press('Enter');
    },

    /** From one point of an element to another, each given as shares of its width and height. */
    async drag(element, [fromX, fromY = 0.5], [toX, toY = 0.5]) {
      await element.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await element.boundingBox();
      await page.mouse.move(x + fromX * width, y + fromY * height);
      await page.mouse.down();
      await page.mouse.move(x + toX * width, y + toY * height, { steps: 12 });
      await page.mouse.up();
    },

    async saveName(name) {
      await user.fill('Name', name);
      await tap('Save');
    },

    async newPack(name, device) {
      await tap('New Pack');
      if (device) await the('Device', 'combobox').selectOption({ label: device });
      await user.saveName(name);
    },

    async newWavetable(name) {
      await tap('New Wavetable');
      await user.saveName(name);
    },

    /** Ends in the editor, on "Glass" in "Pads". */
    async startGlass(device) {
      await page.goto('/');
      await user.newPack('Pads', device);
      await user.newWavetable('Glass');
    },

    async addModulation() {
      await tap(/^Sine ×1,/);
      await tap('Add modulation');
    },

    async download(button = 'Save to Files') {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(button)]);
      return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },

    async importFile(name, buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Import pack')]);
      await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
    },

    /** The summed curve as it is drawn: for each lane, its values in −1…1. */
    async curves() {
      const svg = the(/^Waveform/, 'img').locator('svg');
      const height = Number((await svg.getAttribute('viewBox')).split(' ')[3]);
      const lanes = (await svg.getByTestId('summed-curve').getAttribute('d')).split('M').slice(1);
      return lanes.map((lane, index) =>
        lane
          .split(' ')
          .filter((_, at) => at % 2)
          .map(y => (index + 0.5 - (y * lanes.length) / height) / 0.42),
      );
    },
  };
  return user;
}

/** Every test fails on a console error or an uncaught exception, in any of its tabs. */
export const test = base.extend({
  user: async ({ context, page }, provide) => {
    const errors = [];
    context.on('console', message => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', error => errors.push(error.error().stack));
    await provide(userOf(page));
    expect(errors).toEqual([]);
  },
});
