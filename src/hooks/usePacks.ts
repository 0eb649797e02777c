import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from './useApp';
import { useCatalog } from './useCatalog';

/** The packs to show. "Recovered" waits until sync has settled, in case the real pack arrives. */
export function usePacks() {
  const packs = useCatalog(catalog => catalog.packs());
  const settled = useStore(useApp().sync.store, state => state.settled);
  return useMemo(() => packs.filter(({ recovered }) => settled || !recovered), [packs, settled]);
}
