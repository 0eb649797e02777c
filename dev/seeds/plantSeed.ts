import { get, setMany, type UseStore } from 'idb-keyval';
import { fileNameOf } from '../../src/lib/state/storedFiles';
import { LARGEST, LARGEST_DEVICE, legacyPack, randomLibrary, TYPICAL } from './libraries';

function seedRecords(parameters: URLSearchParams): { id: string }[] {
  const count = Number(parameters.get('count'));
  const random = Number(parameters.get('random'));
  switch (parameters.get('seed')) {
    case 'legacy':
      return legacyPack();
    case 'library':
      return randomLibrary(count || 5000, TYPICAL, 'serum', random);
    case 'largest':
      return [LARGEST_DEVICE, ...randomLibrary(count || 20, LARGEST, LARGEST_DEVICE.id, random)];
    default:
      console.warn('Unknown seed. Use legacy, library or largest.');
      return [];
  }
}

/** Stores what `?seed=` names. It does so once, so that a reload keeps the edits made since. */
export async function plantSeed(parameters: URLSearchParams, store: UseStore) {
  const marker = `${parameters.get('seed')}.seeded`;
  if (!parameters.has('seed') || (await get(marker, store))) return;
  const files = seedRecords(parameters).map((record): [string, string] => [
    fileNameOf(record.id),
    JSON.stringify(record),
  ]);
  await setMany([...files, [marker, 'yes']], store);
}
