import type { CloudStatus, SyncStatus, SyncStore } from '../lib/sync/syncStore';
import NativeCloud, { type CloudReport } from './NativeCloud';
import { openStampCache } from './stampCache';

function stateOf(report: CloudReport): SyncStatus {
  if (!report.account) return 'off';
  if (report.networkDown || report.serverUnavailable) return 'offline';
  if (report.overQuota || report.transferFailed) return 'error';
  return report.transferring ? 'syncing' : 'synced';
}

const statusOf = (report: CloudReport): CloudStatus => ({
  state: stateOf(report),
  account: report.account ?? null,
  storageFull: report.overQuota,
});

export function createICloudStore(): SyncStore {
  const opening = openStampCache();
  const read = async (id: string) => (await NativeCloud.read(id)) ?? null;

  async function write(id: string, json: string) {
    const token = await NativeCloud.write(id, json);
    (await opening).note(id, token, json);
    return token;
  }

  return {
    async list() {
      const [cache, items] = await Promise.all([opening, NativeCloud.list()]);
      for (const { id, token, downloading } of items) {
        if (downloading || cache.stampOf(id, token) !== undefined) continue;
        // A file that cannot be read is listed without a stamp, and holds up no other.
        await read(id).then(
          json => cache.note(id, token, json),
          () => {},
        );
      }
      await cache.save();
      return items.map(item => ({
        ...item,
        updatedAt: cache.stampOf(item.id, item.token) ?? null,
      }));
    },
    read,
    write,
    remove: write,
    readConflicts: id => NativeCloud.readConflicts(id),
    resolveConflicts: (id, versions) => NativeCloud.resolveConflicts(id, versions),
    purge: id => NativeCloud.purge(id),

    status(listener) {
      const subscription = NativeCloud.onReport(report => listener(statusOf(report)));
      NativeCloud.start();
      return () => {
        NativeCloud.stop();
        subscription.remove();
      };
    },
  };
}
