const longName = start =>
  `${start} of the wide northern winter morning, with a very long tail`.slice(0, 59) + '!';

/** Opens every screen and sheet, with 60-character names, and calls `visit` on each. */
export async function tour(user, visit) {
  const { page, tap } = user;
  const sheet = async name => (await visit(name), tap('Close'));
  const backUntil = async name => {
    while (!(await user.the(name).isVisible())) await user.back();
  };

  await page.goto('/');
  await user.sees('Synced');
  await visit('empty pack list');
  await tap(/^Sync status/);
  await sheet('sync');
  await user.importFile(`${longName('File')}.plywave`, Buffer.from('{'));
  await user.has('OK');
  await sheet('import refused');

  await page.goto('/?seed=legacy');
  await tap('Devices');
  await visit('devices');
  await tap(/^Octatrack/);
  await tap('Duplicate as custom');
  await user.fill('Name', longName('Synth'));
  await user.fill('Frames per table', '128');
  await visit('device form');
  await user.back();
  await sheet('discard changes');
  await tap('Save');
  await tap(/^Synth/);
  await sheet('device menu');
  await user.back();

  await tap('New Pack');
  await user.the('Device', 'combobox').selectOption({ label: longName('Synth') });
  await visit('new pack');
  await user.saveName(longName('Pads'));
  await visit('empty pack');
  await tap('New Wavetable');
  await visit('new wavetable');
  await user.saveName(longName('Glass'));
  await user.choose('Stereo');
  await tap('Add layer');
  await user.choose('Square');
  await user.type('multiplier', '3');
  await user.type('pan', 'R60');
  await visit('layer');
  await tap('Add modulation');
  await user.choose('Phase');
  await user.choose('Sine');
  await visit('modulation');
  await backUntil('Add layer');
  await visit('editor');
  if (await user.the('Keyboard', 'switch').isVisible()) {
    await tap('Keyboard', 'switch');
    await user.choose('Spectrum');
    await visit('spectrum and keyboard');
    await tap('Keyboard', 'switch');
  }
  await tap(/^Variations/);
  await tap('Keep variation 12');
  await visit('variations');
  await user.back();

  await backUntil('Export Pack');
  await visit('pack');
  await tap('Export Pack');
  await visit('export');
  await tap('More devices');
  await tap('Digitakt', 'checkbox');
  await sheet('export for more devices');
  await tap(/^Device:/);
  await sheet('device switch');
  await tap(/^More for Glass.*!$/);
  await visit('wavetable menu');
  await tap('Move to pack');
  await sheet('choose pack');
  await tap(/^More for Glass.*!$/);
  await tap('Delete');
  await visit('after a delete');
  await user.goHome();

  await tap(/^Live Set/);
  await visit('legacy pack');
  await user.goHome();
  await visit('pack list');
  await tap(/^More for Pads/);
  await sheet('pack menu');
  for (const action of ['Rename', 'Back up or share', 'Delete']) {
    await tap(/^More for Pads/);
    await tap(action);
    await sheet(`${action.toLowerCase()} pack`);
  }
  await tap('Devices');
  await tap(/^Synth/);
  await tap('Delete');
  await sheet('delete device');
  await user.back();
  await tap('Settings');
  await visit('settings');
  await tap('Recently Deleted');
  await visit('recently deleted');
}
