import { sandbox } from '../standIns/nativeModules';
import fs from 'node:fs';
import { exportFiles, recordFiles } from '../../src/api/files';

const RECORDS = `${sandbox}/Library/Application Support/Records`;

test('records are UTF-8 files in Application Support, and one that is not blocks no other', async () => {
  expect(await recordFiles.readAll()).toEqual([]);
  await recordFiles.write('a.json', 'Glöck 🎹 100%');
  expect(fs.readFileSync(`${RECORDS}/a.json`, 'utf8')).toBe('Glöck 🎹 100%');

  fs.writeFileSync(`${RECORDS}/b.json`, Buffer.from([0xff, 0xfe]));
  expect(await recordFiles.readAll()).toEqual([
    { name: 'a.json', text: 'Glöck 🎹 100%' },
    { name: 'b.json', text: null },
  ]);

  await recordFiles.rename('b.json', 'b.damaged');
  await recordFiles.remove('a.json');
  await recordFiles.remove('a.json');
  expect(fs.readdirSync(RECORDS)).toEqual(['b.damaged']);
});

test('an iCloud Drive placeholder counts as the file that it stands for', async () => {
  fs.writeFileSync(`${sandbox}/tmp/.Glass.wav.icloud`, '');
  expect(await exportFiles.list(`${sandbox}/tmp`)).toEqual(['Glass.wav']);
});
