import fs from 'node:fs';
import { launch } from '../support/install';
import { largestDifference } from '../support/measure';
import { audioProbes } from '../support/probes';

jest.useFakeTimers();

// Each folder is a library as one released schema stored it. Add to them, and never rewrite one.
const FIXTURES = `${__dirname}/../fixtures`;

test.each(fs.readdirSync(FIXTURES))(
  'the library stored with %s opens whole and sounds the same',
  async schema => {
    const read = path => fs.readFileSync(`${FIXTURES}/${schema}/${path}`, 'utf8');
    const names = fs.readdirSync(`${FIXTURES}/${schema}/library`);
    const files = Object.fromEntries(names.map(name => [name, read(`library/${name}`)]));
    const { app, catalog } = await launch({ files });

    for (const name of names.filter(each => each.endsWith('.json'))) {
      const { schema: storedSchema, deviceId, ...fields } = JSON.parse(files[name]);
      expect(catalog.record(fields.id)).toMatchObject(fields);
    }
    expect([...app.ledger.graves]).toEqual(JSON.parse(files['sync.ledger']).graves);

    const [expected, actual] = [JSON.parse(read('probes.json')), audioProbes(catalog)];
    expect(Object.keys(actual)).toEqual(Object.keys(expected));
    for (const [name, probes] of Object.entries(expected)) {
      expect(actual[name]).toHaveLength(probes.length);
      expect(largestDifference(probes, actual[name])).toBeLessThan(1e-5);
    }
  },
);
