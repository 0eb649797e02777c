import { CloudAlert, CloudCheck, CloudOff, RefreshCw, WifiOff } from '../../components/icons';
import type { Icon } from '../../components/icons';
import type { SyncCondition } from '../../lib/sync/condition';

interface Wording {
  status: string;
  icon: Icon;
  color: 'success' | 'dim' | 'warning';
  guidance: string;
}

const OFF = { status: 'Sync off', icon: CloudOff, color: 'dim' } as const;

export const SYNC_WORDING: Record<SyncCondition, Wording> = {
  synced: {
    status: 'Synced',
    icon: CloudCheck,
    color: 'success',
    guidance: 'Your packs are up to date in your iCloud, and reach every device that uses it.',
  },
  syncing: {
    status: 'Syncing',
    icon: RefreshCw,
    color: 'dim',
    guidance: 'Changes are on their way to or from iCloud. You can keep editing.',
  },
  offline: {
    status: 'Offline',
    icon: WifiOff,
    color: 'dim',
    guidance: 'Your changes are saved on this device, and will sync when iCloud can be reached.',
  },
  switchedOff: {
    ...OFF,
    guidance: 'Your packs stay on this device. Turn on sync to have them on your other devices.',
  },
  signedOut: {
    ...OFF,
    guidance:
      'In the system’s Settings, sign in to iCloud and turn on iCloud Drive for Plywave. Until then your packs stay on this device.',
  },
  otherAccount: {
    ...OFF,
    color: 'warning',
    guidance:
      'These packs were synced with another iCloud account. Merging uploads them to the account that is signed in now, and brings its packs here.',
  },
  storageFull: {
    status: 'iCloud full',
    icon: CloudAlert,
    color: 'warning',
    guidance:
      'Your iCloud storage is full. Changes are saved on this device, and will sync once you free some space.',
  },
  failed: {
    status: 'Sync error',
    icon: CloudAlert,
    color: 'warning',
    guidance: 'Some files could not be moved to or from iCloud. Plywave keeps trying.',
  },
};

export function lastSyncedText(stamp: string | null): string {
  if (!stamp) return 'Not synced yet';
  const when = new Date(stamp).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return `Last synced ${when}`;
}
