import type { CloudStatus } from './syncStore';

/** The sync status, with `off` and `error` told apart by their cause. */
export type SyncCondition =
  | 'synced'
  | 'syncing'
  | 'offline'
  | 'switchedOff'
  | 'signedOut'
  | 'otherAccount'
  | 'storageFull'
  | 'failed';

interface Circumstances {
  enabled: boolean;
  /** Null until the cloud has first answered. */
  cloud: CloudStatus | null;
  /** The account that this library was merged with. */
  account: string | null;
  failed: boolean;
  busy: boolean;
}

export function conditionOf({
  enabled,
  cloud,
  account,
  failed,
  busy,
}: Circumstances): SyncCondition {
  if (!enabled) return 'switchedOff';
  if (!cloud) return 'syncing';
  if (cloud.state === 'off' || cloud.account === null) return 'signedOut';
  if (account !== null && cloud.account !== account) return 'otherAccount';
  if (cloud.state === 'offline') return 'offline';
  if (cloud.state === 'error' || failed) return cloud.storageFull ? 'storageFull' : 'failed';
  return busy ? 'syncing' : cloud.state;
}

export const isOff = (condition: SyncCondition) =>
  condition === 'switchedOff' || condition === 'signedOut' || condition === 'otherAccount';
