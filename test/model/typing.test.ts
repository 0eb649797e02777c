import { deviceForm, readDeviceForm } from '../../src/lib/model/deviceForm';
import { builtInDevice } from '../../src/lib/model/devices';
import { RANGES } from '../../src/lib/model/limits';
import { createNamer, nameSchema, searchByName } from '../../src/lib/model/names';
import { FIELD_UNITS } from '../../src/lib/text/labels';
import { readTyped, snap } from '../../src/lib/text/units';

const read = (field, text) => readTyped(text, FIELD_UNITS[field], RANGES[field]);

test.each([
  ['gain', ['0,5', '0.5', '.5', '50', '50%', ' 50 % ', '５０％'], 0.5],
  ['gain', ['1', '1%'], 0.01],
  ['pulseWidth', ['12,5', '12.5%', '0.125'], 0.125],
  ['pan', ['L30', 'l 30%', '30L', 'left 30', '-30', '−0,3'], -0.3],
  ['pan', ['C', 'Centre', 'center', '0', '-0'], 0],
  ['phase', ['90', '90°', '90 deg', '+90,0'], 90],
  ['freqMult', ['3', '×3', 'x3', '3X'], 3],
])('%s reads %j as %d', (field, texts, value) => {
  expect(texts.map(text => read(field, text).value)).toEqual(texts.map(() => value));
});

test.each([
  ['gain', '150', 'Enter a value from 0% to 100%'],
  ['gain', 'loud', 'Enter a value from 0% to 100%'],
  ['phase', '1e2', 'Enter a value from 0° to 360°'],
  ['freqMult', '2.5', 'Enter a whole number from ×1 to ×64'],
])('%s refuses %j', (field, text, error) => {
  expect(read(field, text)).toEqual({ error });
});

test.each(Object.keys(FIELD_UNITS))('each notch of %s reads back as it is shown', field => {
  const [unit, range] = [FIELD_UNITS[field], RANGES[field]];
  for (let raw = range.min; raw <= range.max; raw += unit.step) {
    const value = snap(raw, unit, range);
    expect(read(field, unit.format(value)).value).toBe(value);
  }
});

test('names are trimmed and normalised, and counted in code points', () => {
  expect(nameSchema.parse('  Glo\u0308ck ')).toBe('Glöck');
  const valid = [' ', '🎹'.repeat(60), 'a'.repeat(61)].map(
    name => nameSchema.safeParse(name).success,
  );
  expect(valid).toEqual([false, true, false]);
});

test('suffixes ignore case and stay within 60 characters', () => {
  const long = 'x'.repeat(60);
  const next = createNamer(['Glass', long]);
  expect(['GLASS', 'glass', long].map(next)).toEqual(['GLASS 2', 'glass 3', `${'x'.repeat(58)} 2`]);
});

test('search ignores case, accents and word order', () => {
  const items = [{ name: 'Warm Glöck' }, { name: 'Glass' }];
  expect(searchByName(items, ' glock WARM')).toEqual([items[0]]);
});

test('the device form takes grouped thousands and names each range', () => {
  const form = deviceForm(builtInDevice('serum'));
  for (const samplesPerFrame of ['1,024', '1.024', '1 024']) {
    expect(readDeviceForm({ ...form, samplesPerFrame }).fields.samplesPerFrame).toBe(1024);
  }
  expect(
    readDeviceForm({ ...form, name: '', framesPerTable: '257', samplesPerFrame: '63' }),
  ).toEqual({
    errors: {
      name: 'Enter a name',
      framesPerTable: 'Enter a whole number from 1 to 256',
      samplesPerFrame: 'Enter a whole number from 64 to 4096',
    },
  });
});
