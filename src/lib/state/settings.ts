import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createBackOff } from '../backOff';
import { RANGES } from '../model/limits';
import { parseWithDefaults } from '../model/recordFile';
import type { KeyValueStore } from '../services';

const KEY = 'settings';

const settingsSchema = z.object({
  /** Not in backups, so that a restored copy of the app counts as another install. */
  installId: z.uuid().catch(() => uuid()),
  defaultSweepSeconds: z
    .number()
    .min(RANGES.sweepSeconds.min)
    .max(RANGES.sweepSeconds.max)
    .catch(4),
  syncEnabled: z.boolean().catch(true),
  lastSyncedAt: z.iso.datetime().nullable().catch(null),
});

type Values = z.infer<typeof settingsSchema>;
export type SettingsState = Values & { saveFailed: boolean };
export type Settings = Awaited<ReturnType<typeof openSettings>>;

export async function openSettings(keyValues: KeyValueStore) {
  const values = parseWithDefaults(settingsSchema, await keyValues.getItem(KEY));
  const store = createStore<SettingsState>(() => ({ ...values, saveFailed: false }));
  const backOff = createBackOff(save);

  function finish(saveFailed: boolean) {
    (saveFailed ? backOff.failed : backOff.reset)();
    if (saveFailed !== store.getState().saveFailed) store.setState({ saveFailed });
  }

  function save() {
    const { saveFailed, ...current } = store.getState();
    keyValues.setItem(KEY, JSON.stringify(current)).then(
      () => finish(false),
      () => finish(true),
    );
  }

  save();
  return {
    store,
    save,
    update(changed: Partial<Values>) {
      store.setState(changed);
      save();
    },
    close: backOff.reset,
  };
}
