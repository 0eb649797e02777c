import { legacyPack } from '../../dev/seeds/libraries';
import { builtInDevice } from '../../src/lib/model/devices';
import { DAY, shown, syncAll } from '../support/install';
import { conditionOf, gains, twoDevices } from './twoDevices';

jest.useFakeTimers();

const serum = builtInDevice('serum');
const addDevice = ({ app }, name) => app.devices.duplicate(serum, { ...serum, name });

test('slow clock: a later edit still wins, and merging stamps nothing', async () => {
  const { a, b, id, setGain } = await twoDevices();
  b.skew = -365 * DAY;
  const before = Date.parse(b.catalog.record(id).updatedAt);
  setGain(b, 0.2);
  await syncAll(a, b);
  expect(gains(a)).toEqual({ Glass: 0.2 });
  expect(Date.parse(a.catalog.record(id).updatedAt)).toBe(before + 1);
});

test('slow clock: an edit of a recovered pack is stamped after its purged tombstone', async () => {
  const { a, b, packId, time } = await twoDevices();
  a.app.packs.remove(packId);
  const tombstoneTime = Date.parse(a.catalog.record(packId).updatedAt);
  await syncAll(a);
  time.now += 30 * DAY;
  await syncAll(a);
  b.app.wavetables.add(packId, [{ name: 'Orphan' }]);
  a.link.set({ hidden: id => id === packId });
  await syncAll(b, a);
  expect(shown(a)).toEqual({ Recovered: ['Orphan'] });

  a.skew = -365 * DAY;
  a.app.packs.remove(packId);

  expect(Date.parse(a.catalog.record(packId).updatedAt)).toBe(tombstoneTime + 1);
});

test.each(['a', 'b'])('equal stamps: the same version wins when %s syncs first', async first => {
  const devices = await twoDevices();
  const { a, b, packId } = devices;
  a.app.packs.rename(packId, 'Alpha');
  b.app.packs.rename(packId, 'Omega');
  expect(a.catalog.record(packId).updatedAt).toBe(b.catalog.record(packId).updatedAt);
  await syncAll(devices[first], a, b);
  expect([a, b].map(shown)).toEqual([{ Omega: ['Glass'] }, { Omega: ['Glass'] }]);
});

describe('one wavetable changed on two devices', () => {
  test('keeps the earlier edit as exactly one copy, even when both devices make it', async () => {
    const { a, b, setGain } = await twoDevices({ likeICloud: true });
    setGain(a, 0.1);
    setGain(b, 0.2);
    await Promise.all([a, b].map(({ app }) => app.sync.syncNow()));
    for (const { link } of [a, b, a, b, a, b]) link.transfer();
    await Promise.all([a, b].map(({ app }) => app.sync.syncNow()));
    const expected = { Glass: 0.2, 'Glass (conflict copy)': 0.1 };
    expect([a, b].map(gains)).toEqual([expected, expected]);
    await syncAll(a, b);
    expect([a, b].map(gains)).toEqual([expected, expected]);
  });

  test('keeps an edit that a later delete had not seen, with its name cut to fit', async () => {
    const { a, b, id, time } = await twoDevices();
    a.app.wavetables.rename(id, 'x'.repeat(60));
    time.now += 1000;
    b.app.wavetables.remove(id);
    await syncAll(a, b);
    expect(shown(b)).toEqual({ Pads: [`${'x'.repeat(44)} (conflict copy)`] });
  });

  test('lets a later edit win over a delete', async () => {
    const { a, b, id, setGain } = await twoDevices();
    a.app.wavetables.remove(id);
    setGain(b, 0.2);
    await syncAll(a, b);
    expect(gains(a)).toEqual({ Glass: 0.2 });
  });

  test('makes no copy when both made the same change', async () => {
    const { a, b, setGain } = await twoDevices();
    [a, b].forEach(install => setGain(install, 0.3));
    await syncAll(a, b);
    expect(gains(a)).toEqual({ Glass: 0.3 });
  });
});

test('iCloud picks the older file: the newer is pushed again, even after a restart', async () => {
  const { cloud, a, b, packId, time } = await twoDevices({ likeICloud: true });
  for (const [install, name] of [
    [a, 'Older'],
    [b, 'Newer'],
  ]) {
    time.now += 1000;
    install.app.packs.rename(packId, name);
    await install.app.sync.syncNow();
    install.link.transfer();
  }
  expect(cloud.files.get(packId).json).toContain('Older');
  await syncAll(await b.launch(), a);
  expect(cloud.files.get(packId)).toMatchObject({
    json: expect.stringContaining('Newer'),
    conflicts: [],
  });
  expect(shown(a)).toEqual({ Newer: ['Glass'] });
});

test('an empty or partial listing deletes nothing and overwrites nothing', async () => {
  const { cloud, a, b, id, setGain } = await twoDevices();
  setGain(b, 0.2);
  await syncAll(b);
  a.link.set({ hidden: other => other === id });
  await syncAll(a);
  expect(cloud.files.get(id).json).toContain('"gain":0.2');

  cloud.files.clear();
  await syncAll(a);
  expect([gains(a), cloud.files.size]).toEqual([{ Glass: 0.2 }, 2]);
});

describe('a tombstone', () => {
  async function deleteAndWait({ a, id, time }) {
    time.now += 1000;
    a.app.wavetables.remove(id);
    await syncAll(a);
    time.now += 30 * DAY;
    await syncAll(a);
  }

  test('is purged on both sides after 30 days, and still answers a stale copy', async () => {
    const devices = await twoDevices();
    const { cloud, a, b, id } = devices;
    await deleteAndWait(devices);
    expect([cloud.files.has(id), a.disk.files.has(`${id}.json`)]).toEqual([false, false]);
    await syncAll(b, await a.launch());
    expect([a, b].map(shown)).toEqual([{ Pads: [] }, { Pads: [] }]);
  });

  test('spares an unseen edit even after its purge', async () => {
    const devices = await twoDevices();
    devices.setGain(devices.b, 0.2);
    await deleteAndWait(devices);
    await syncAll(devices.b, devices.a);
    expect(gains(devices.a)).toEqual({ 'Glass (conflict copy)': 0.2 });
  });

  test('lasts 30 days from when this install first held it', async () => {
    const { a, b, id, time } = await twoDevices();
    a.app.wavetables.remove(id);
    await syncAll(a);
    for (const [days, held] of [
      [45, true],
      [29, true],
      [1, false],
    ]) {
      time.now += days * DAY;
      await syncAll(b);
      expect(b.catalog.record(id) !== undefined).toBe(held);
    }
  });
});

test('restoring a deleted pack elsewhere restores only what went with it', async () => {
  const { a, b, packId } = await twoDevices();
  a.app.wavetables.remove(a.app.wavetables.add(packId, [{ name: 'Earlier' }])[0]);
  a.app.packs.remove(packId);
  await syncAll(a, b);
  expect(shown(b)).toEqual({});
  b.app.restore(packId);
  await syncAll(a, b);
  expect(shown(a)).toEqual({ Pads: ['Glass'] });
});

test('devices that replace each other resolve to their base, and outlast 30 days', async () => {
  const { a, b, packId, time } = await twoDevices();
  const [one, two, unused] = ['One', 'Two', 'Unused'].map(name => addDevice(a, name));
  a.app.deviceSwitch.switchTo(packId, one);
  await syncAll(a, b);
  a.app.devices.remove(one, two);
  b.app.devices.remove(two, one);
  b.app.devices.remove(unused, 'serum');
  await syncAll(a, b);
  time.now += 60 * DAY;
  await syncAll(a, b);
  expect(b.catalog.packView(packId).device).toBe(serum);
  expect([one, two, unused].map(id => b.catalog.record(id)?.deleted)).toEqual([
    true,
    true,
    undefined,
  ]);
});

test('a pack that arrives before its device waits for it, and can be switched by hand', async () => {
  const { a, b, packId } = await twoDevices();
  const deviceId = addDevice(a, 'Mine');
  a.app.deviceSwitch.switchTo(packId, deviceId);
  b.link.set({ hidden: id => id === deviceId });
  await syncAll(a, b);
  expect(b.catalog.packView(packId).device).toBeUndefined();

  b.app.deviceSwitch.switchTo(packId, 'serum');
  expect(b.catalog.packView(packId).device).toBe(serum);
  b.app.deviceSwitch.undo();
  b.link.set({ hidden: () => false });
  await syncAll(b);
  expect(b.catalog.packView(packId).device.name).toBe('Mine');
});

test('a live wavetable shows its deleted pack again', async () => {
  const { a, b, packId, time } = await twoDevices();
  b.app.wavetables.add(packId, [{ name: 'New' }]);
  a.app.packs.remove(packId);
  await syncAll(a, b);
  time.now += 60 * DAY;
  await syncAll(a, b);
  expect([a, b].map(shown)).toEqual([{ Pads: ['New'] }, { Pads: ['New'] }]);
});

test('a wavetable whose pack is missing is recovered, but not while files still download', async () => {
  const { cloud, a, b } = await twoDevices({ likeICloud: true });
  const packId = a.app.packs.create('Lost', 'serum', [{ name: 'Orphan' }]);
  await syncAll(a);
  b.link.transfer();
  b.link.transfer(id => id !== packId);
  await b.app.sync.syncNow();
  expect(b.app.sync.store.getState()).toMatchObject({ condition: 'syncing', settled: false });

  cloud.files.delete(packId);
  await syncAll(b);
  expect(b.app.sync.store.getState().settled).toBe(true);
  expect(shown(b).Recovered).toEqual(['Orphan']);
});

test('a merge keeps repeated names and more than 500, listed alike on both devices', async () => {
  const { a, b, packId } = await twoDevices();
  const drafts = Array.from({ length: 251 }, (_, n) => ({ name: `Wave-${n}` }));
  [a, b].forEach(({ app }) => app.wavetables.add(packId, drafts));
  await syncAll(a, b);
  expect(a.catalog.packView(packId).entries).toEqual(b.catalog.packView(packId).entries);
  expect(new Set(shown(a).Pads).size).toBe(503);
  expect(shown(a).Pads.slice(0, 3)).toEqual(['Glass', 'Wave-0', 'Wave-0 2']);
  expect(a.app.wavetables.add(packId, [{ name: 'More' }])).toEqual([]);
});

describe('an unreadable file', () => {
  const keptTexts = ({ disk }) =>
    [...disk.files].flatMap(([name, text]) => (name.includes('.damaged') ? text : []));

  test('from a newer app is reported and never overwritten', async () => {
    const { cloud, a, b, id, packId, setGain } = await twoDevices();
    const newer = JSON.stringify({ ...a.catalog.record(id), schema: 2 });
    cloud.plant(id, newer);
    cloud.plant('junk', 'not JSON');
    setGain(a, 0.2);
    a.app.packs.rename(packId, 'Still syncs');
    await syncAll(a, b);
    expect([cloud.files.get(id).json, cloud.files.get('junk').json]).toEqual([newer, 'not JSON']);
    expect(a.app.sync.store.getState().unreadable.map(file => file.problem)).toEqual([
      'newer',
      'damaged',
    ]);
    expect(shown(b)).toEqual({ 'Still syncs': ['Glass'] });
  });

  test('in the cloud is mended from a good copy, and its bytes are kept', async () => {
    const { cloud, a, id } = await twoDevices();
    cloud.plant(id, '{"cut":');
    await syncAll(a);
    expect(JSON.parse(cloud.files.get(id).json)).toEqual(a.catalog.record(id));
    expect(keptTexts(a)).toEqual(['{"cut":']);
  });

  test('on this device is mended from the cloud, and its bytes are kept', async () => {
    const { a, id } = await twoDevices();
    a.disk.files.set(`${id}.json`, '{"cut":');
    await syncAll(await a.launch());
    expect([shown(await a.launch()), keptTexts(a)]).toEqual([{ Pads: ['Glass'] }, ['{"cut":']]);
  });
});

test('a pack in the older layout is migrated when it comes from the cloud', async () => {
  const { cloud, a, b } = await twoDevices();
  legacyPack().forEach(record => cloud.plant(record.id, JSON.stringify(record)));
  await syncAll(a, b);
  expect(b.catalog.packView('seed-legacy')).toMatchObject({
    device: { name: 'Octatrack' },
    mixedFormats: true,
  });
});

test('another iCloud account pauses sync until the user agrees to merge', async () => {
  const { cloud, a } = await twoDevices();
  a.link.set({ account: 'second' });
  await syncAll(await a.launch());
  expect([conditionOf(a), cloud.filesOf('second').size, shown(a)]).toEqual([
    'otherAccount',
    0,
    { Pads: ['Glass'] },
  ]);

  await a.app.sync.mergeWithAccount();
  await syncAll(a);
  expect([conditionOf(a), cloud.filesOf('second').size]).toEqual(['synced', 2]);
});
