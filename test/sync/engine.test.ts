import { randomLibrary } from '../../dev/seeds/libraries';
import { asFiles, launch, syncAll } from '../support/install';
import { conditionOf, gains, twoDevices } from './twoDevices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const wait = seconds => jest.advanceTimersByTimeAsync(1000 * seconds);

test('a change reaches the other device unasked, and sets the last-synced time', async () => {
  const { a, b, time, setGain } = await twoDevices();
  setGain(a, 0.2);
  expect(conditionOf(a)).toBe('syncing');
  await wait(3);
  expect([gains(b), conditionOf(a)]).toEqual([{ Glass: 0.2 }, 'synced']);
  expect(Date.parse(a.app.settings.store.getState().lastSyncedAt)).toBe(time.now);
});

test('a slider drag is one write, however long it pauses', async () => {
  const { a, setGain } = await twoDevices();
  const before = a.link.calls.write;
  a.app.library.setDragging(true);
  for (const gain of [0.9, 0.8, 0.7]) {
    setGain(a, gain);
    await wait(5);
  }
  a.app.library.setDragging(false);
  await wait(5);
  expect(a.link.calls.write - before).toBe(1);
});

test('a pass with nothing new reads no record among 5,000, even after a restart', async () => {
  const records = randomLibrary(5000, { layers: 1, modulations: 0, stereo: false }, 'serum');
  const install = await launch({ files: asFiles(records) });
  await install.app.sync.syncNow();
  const before = { ...install.link.calls };
  await install.app.sync.syncNow();
  await (await install.launch()).app.sync.syncNow();
  expect(before.write).toBe(5010);
  expect(install.link.calls).toEqual(before);
});

test.each([
  ['slow', 'syncing'],
  ['offline', 'offline'],
  ['refuse', 'signedOut'],
  ['full', 'storageFull'],
])(
  'when the cloud is in %s mode, the status is %s and edits follow later',
  async (mode, condition) => {
    const { a, b, setGain } = await twoDevices();
    a.link.set({ mode });
    setGain(a, 0.2);
    await wait(2);
    setGain(a, 0.3);
    await wait(2);
    expect([conditionOf(a), gains(a), gains(b)]).toEqual([condition, { Glass: 0.3 }, { Glass: 1 }]);

    a.link.set({ mode: 'online' });
    await wait(6);
    expect([conditionOf(a), gains(b)]).toEqual(['synced', { Glass: 0.3 }]);
  },
);

test('failures are retried at growing intervals, and at once on coming to the foreground', async () => {
  const { a, setGain } = await twoDevices();
  await wait(3);
  const { list } = a.link.store;
  const attempts = [];
  a.link.store.list = () => (attempts.push(Date.now()), Promise.reject(new Error('Busy')));
  setGain(a, 0.2);
  await wait(20);
  expect(attempts.slice(1).map((at, index) => at - attempts[index])).toEqual([
    1500, 2500, 4500, 8500,
  ]);
  expect(conditionOf(a)).toBe('failed');

  a.link.store.list = list;
  a.app.enterForeground();
  await wait(1);
  expect(conditionOf(a)).toBe('synced');
});

test('with sync switched off nothing leaves the device, after a restart either', async () => {
  const { a, b, setGain } = await twoDevices();
  a.app.sync.setEnabled(false);
  const before = { ...a.link.calls };
  setGain(a, 0.2);
  await wait(3);
  await syncAll(await a.launch());
  expect([conditionOf(a), a.link.calls]).toEqual(['switchedOff', before]);

  a.app.sync.setEnabled(true);
  await wait(3);
  expect(gains(b)).toEqual({ Glass: 0.2 });
});

test('a remote edit to the open wavetable is announced, and cannot be undone away', async () => {
  const { a, b, id, setGain } = await twoDevices();
  a.app.player.select(id);
  setGain(a, 0.5);
  await syncAll(a, b);
  expect(a.app.history.can('undo', id)).toBe(true);
  setGain(b, 0.2);
  await syncAll(a, b);
  expect(a.app.notices.store.getState().notice.message).toBe(
    '“Glass” was updated on another device',
  );
  expect(a.app.history.can('undo', id)).toBe(false);
});
