import type { ReadRecord } from './recordFile';
import type { LibraryRecord } from './schema';

/** A tie goes to the lowest id, so that every install chooses alike. */
function commonest(ids: string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const id of [...ids].sort()) counts.set(id, (counts.get(id) ?? 0) + 1);
  const most = Math.max(...counts.values());
  return [...counts.keys()].find(id => counts.get(id) === most);
}

/**
 * In the older layout each wavetable names a device and its pack names none. The pack takes the
 * commonest, and only the other wavetables keep theirs, as `legacyFormatDeviceId`.
 */
export function settleOlderLayout(
  files: ReadRecord[],
  deviceOfKnownPack: (packId: string) => string | undefined = () => undefined,
): LibraryRecord[] {
  const votes = new Map<string, string[]>();
  for (const { record, olderLayout } of files) {
    if (!olderLayout || record.type !== 'wavetable' || record.deleted) continue;
    if (!votes.has(record.packId)) votes.set(record.packId, []);
    if (record.legacyFormatDeviceId) votes.get(record.packId)?.push(record.legacyFormatDeviceId);
  }

  const packDevices = new Map<string, string>();
  for (const { record, olderLayout } of files) {
    if (record.type !== 'pack') continue;
    const chosen = olderLayout
      ? (deviceOfKnownPack(record.id) ?? commonest(votes.get(record.id) ?? []))
      : undefined;
    packDevices.set(record.id, chosen ?? record.deviceId);
  }

  return files.map(({ record, olderLayout }) => {
    if (!olderLayout || record.type === 'device') return record;
    if (record.type === 'pack') return { ...record, deviceId: packDevices.get(record.id)! };
    const packDevice = packDevices.get(record.packId) ?? deviceOfKnownPack(record.packId);
    const matches = record.legacyFormatDeviceId === packDevice;
    return matches ? { ...record, legacyFormatDeviceId: null } : record;
  });
}
