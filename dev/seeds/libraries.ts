import { newPack, newWavetable } from '../../src/lib/model/create';
import { builtInDevice, newCustomDevice } from '../../src/lib/model/devices';
import { MAX_WAVETABLES } from '../../src/lib/model/limits';
import type { LibraryRecord } from '../../src/lib/model/schema';
import { starterPack } from '../../src/lib/model/starterPack';
import { randomDesign, seededRandom, type DesignSize } from './randomDesign';

const stampAt = (index: number) => new Date(Date.UTC(2026, 0, 1) + index).toISOString();

/** A pack in the older layout: a device on each wavetable, one of them odd, and none on the pack. */
export function legacyPack() {
  const dated = (index: number) => ({
    createdAt: stampAt(index),
    updatedAt: stampAt(index),
    deleted: false,
  });
  const wavetables = starterPack()
    .wavetables.slice(0, 3)
    .map(({ name, layers }, index) => ({
      id: `seed-legacy-${index}`,
      packId: 'seed-legacy',
      deviceId: index === 1 ? 'digitakt' : 'octatrack',
      name,
      stereo: false,
      layers,
      ...dated(index),
    }));
  return [{ id: 'seed-legacy', name: 'Live Set', ...dated(0) }, ...wavetables];
}

export const TYPICAL: DesignSize = { layers: 4, modulations: 2, stereo: false };
export const LARGEST: DesignSize = { layers: 8, modulations: 4, stereo: true };

export const LARGEST_DEVICE = {
  ...newCustomDevice('serum', {
    ...builtInDevice('serum')!,
    name: 'Largest',
    samplesPerFrame: 4096,
    channelsAllowed: 'both',
  }),
  id: 'seed-largest',
};

/** `count` random wavetables, in as few packs as will hold them. */
export function randomLibrary(count: number, size: DesignSize, deviceId: string, seed = 1) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index): LibraryRecord[] => {
    const bank = Math.floor(index / MAX_WAVETABLES) + 1;
    const packId = `seed-${deviceId}-bank-${bank}`;
    const draft = { name: `Wave ${index + 1}`, ...randomDesign(random, size) };
    const wavetable = { ...newWavetable(packId, draft, stampAt(index)), id: `${packId}-${index}` };
    if (index % MAX_WAVETABLES > 0) return [wavetable];
    return [{ ...newPack(`Bank ${bank}`, deviceId, stampAt(index)), id: packId }, wavetable];
  }).flat();
}
