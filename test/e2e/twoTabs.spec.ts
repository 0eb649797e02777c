import { test, userOf } from './user';

test('what is open follows an edit and a delete on another device', async ({ context, user }) => {
  await user.startGlass();
  await user.tap(/^Sine ×1/);

  const other = userOf(await context.newPage());
  await other.page.goto('/?device=b');
  await other.tap('Pads, WaveEdit, 1 wavetable');
  await other.tap('Glass, Mono');
  await other.tap(/^Sine ×1/);
  await other.type('gain', '30');
  await user.has('Type gain, now 30%');
  await user.sees('“Glass” was updated on another device');

  await other.back();
  await other.back();
  await other.tap('More for Glass');
  await other.tap('Delete');
  await user.sees('This wavetable was deleted');
  await user.tap('Restore');
  await user.has('Type gain, now 30%');
  await other.has('Glass, Mono');
});
