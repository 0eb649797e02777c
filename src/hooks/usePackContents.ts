import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Wavetable } from '../lib/model/schema';
import type { Catalog } from '../lib/state/catalog';
import { useCatalog, usePackView } from './useCatalog';

/** A pack's live wavetables under their shown names, or just the one with `onlyId`. */
export function usePackContents(packId: string, onlyId?: string): Wavetable[] {
  const view = usePackView(packId);
  const entries = useMemo(
    () => view?.entries.filter(({ id }) => !onlyId || id === onlyId) ?? [],
    [view, onlyId],
  );
  const records = useCatalog(
    useShallow((catalog: Catalog) => entries.map(({ id }) => catalog.liveWavetable(id))),
  );
  return useMemo(
    () => records.flatMap((record, index) => (record ? { ...record, ...entries[index] } : [])),
    [records, entries],
  );
}
