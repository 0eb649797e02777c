import fc from 'fast-check';
import { seededRandom } from '../../dev/seeds/randomDesign';
import { simulation } from './simulation';
import { conditionOf } from './twoDevices';

jest.useFakeTimers();

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 300);
const STEPS = 120;
jest.setTimeout(1000 * HISTORIES);

function forHistories(numRuns, check) {
  const property = fc.asyncProperty(fc.noBias(fc.noShrink(fc.nat())), async seed => {
    // Ids order lists and break ties, so they follow the seed too.
    const random = seededRandom(-seed);
    const digit = () => Math.floor(16 * random()).toString(16);
    crypto.randomUUID = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit);
    await check(await simulation(seed));
    jest.clearAllTimers();
  });
  return fc.assert(property, { seed: 2027, numRuns });
}

const getLiveRecords = ({ catalog }) =>
  Object.fromEntries(
    catalog.all().flatMap(record => (record.deleted ? [] : [[record.id, record]])),
  );

const listReachableWavetables = ({ catalog }) =>
  catalog.packs().flatMap(({ pack }) => catalog.wavetablesIn(pack.id));

async function expectNothingLost({ installs, editTracker, reconnect }) {
  await reconnect(...installs);
  expect(installs.map(conditionOf)).toEqual(['synced', 'synced', 'synced']);
  const [first, ...others] = await Promise.all(installs.map(install => install.launch()));

  for (const other of others) {
    expect(getLiveRecords(other)).toEqual(getLiveRecords(first));
    expect(other.catalog.packs()).toEqual(first.catalog.packs());
  }
  expect(editTracker.findLostEdits(listReachableWavetables(first))).toEqual([]);
  expect(editTracker.findResurrectedIds(Object.keys(getLiveRecords(first)))).toEqual([]);
}

test('three devices converge, lose no edit and keep nothing resurrected', () =>
  forHistories(HISTORIES, async world => {
    for (let step = 0; step < STEPS; step++) {
      await (world.random() < 0.3 ? world.userActs : world.somethingHappens)(world.anyInstall());
    }
    await expectNothingLost(world);
  }));

test('edits made one after another make no conflict copy', () =>
  forHistories(Math.ceil(HISTORIES / 3), async world => {
    let editor = world.anyInstall();
    for (let step = 0; step < STEPS; step++) {
      await world.somethingHappens(world.anyInstall());
      if (step % 8 > 0) continue;
      await world.reconnect(editor, (editor = world.anyInstall()));
      await world.userActs(editor);
    }
    await expectNothingLost(world);
    expect(world.installs[0].catalog.all().filter(({ name }) => name.includes('conflict'))).toEqual(
      [],
    );
  }));
