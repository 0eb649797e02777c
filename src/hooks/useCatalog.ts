import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { Catalog } from '../lib/state/catalog';
import { useApp } from './useApp';

/**
 * Reads from the library, and sits out drags: it updates when one ends. `select` must give a value
 * that keeps its identity while nothing changes.
 */
export function useCatalog<T>(select: (catalog: Catalog) => T): T {
  const { library } = useApp();
  return useSyncExternalStore(library.onSettled, () => select(library.catalog));
}

/** Like `useCatalog`, but follows every move of a drag while its screen is in front. */
export function useLiveCatalog<T>(select: (catalog: Catalog) => T): T {
  const { library } = useApp();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) =>
      library.store.subscribe(({ drag }) => {
        if (drag === null || navigation.isFocused()) notify();
      }),
    [library, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(library.catalog));
}

export const usePackView = (id: string) => useCatalog(catalog => catalog.packView(id));

export const useWavetable = (id?: string) => useCatalog(catalog => catalog.liveWavetable(id));

export const useDevices = () => useCatalog(catalog => catalog.devices());

/** A live wavetable's name as its pack lists it. */
export const useShownName = (id?: string) =>
  useCatalog(catalog => {
    const wavetable = catalog.liveWavetable(id);
    return wavetable && catalog.shownName(wavetable);
  });

export const useDevice = (id: string) => useDevices().find(device => device.id === id);
