import { native } from '../standIns/nativeModules';
import { createICloudStore } from '../../src/api/iCloud';

const { NativeCloud } = native;
const STAMP = '2027-01-01T00:00:00.000Z';
const JSON_TEXT = JSON.stringify({ updatedAt: STAMP });
const item = (id, token, downloading = false) => ({ id, token, downloading, hasConflicts: false });

test('the status goes by priority: off, offline, error, syncing, synced', () => {
  const statuses = [];
  const stop = createICloudStore().status(status => statuses.push(status));
  const report = {
    account: null,
    networkDown: true,
    serverUnavailable: true,
    overQuota: true,
    transferFailed: true,
    transferring: true,
  };
  NativeCloud.onReport.emit(report);
  for (const key of Object.keys(report)) {
    NativeCloud.onReport.emit(Object.assign(report, { [key]: key === 'account' && 'mine' }));
  }
  expect(statuses.map(({ state }) => state)).toEqual([
    'off',
    'offline',
    'offline',
    'error',
    'error',
    'syncing',
    'synced',
  ]);
  expect(statuses[3]).toEqual({ state: 'error', account: 'mine', storageFull: true });

  stop();
  expect([NativeCloud.start, NativeCloud.stop].map(({ mock }) => mock.calls.length)).toEqual([
    1, 1,
  ]);
});

test('a listing takes updatedAt from the JSON, and opens only files that have changed', async () => {
  const store = createICloudStore();
  NativeCloud.write.mockResolvedValue('1/10');
  NativeCloud.read.mockResolvedValue(JSON_TEXT);
  NativeCloud.list.mockResolvedValue([
    item('mine', '1/10'),
    item('theirs', '2/10'),
    item('pending', '3/10', true),
  ]);
  expect(await store.write('mine', JSON_TEXT)).toBe('1/10');

  for (const launch of [() => store, createICloudStore]) {
    expect((await launch().list()).map(({ updatedAt }) => updatedAt)).toEqual([STAMP, STAMP, null]);
  }
  expect(NativeCloud.read.mock.calls).toEqual([['theirs']]);
});

test('one file that cannot be read does not fail the listing', async () => {
  NativeCloud.list.mockResolvedValue([item('locked', '4/10')]);
  NativeCloud.read.mockRejectedValue({ code: 'ICLOUD_FILE' });
  expect(await createICloudStore().list()).toMatchObject([{ id: 'locked', updatedAt: null }]);
});
