import { useLiveCatalog } from '../../hooks/useCatalog';
import type { Selection } from '../routes';

/** What a selection names. A part that undo or sync has removed is missing, with all below it. */
export function useSelected({ wavetableId, layerId, modulationId }: Selection) {
  const wavetable = useLiveCatalog(catalog => catalog.liveWavetable(wavetableId));
  const layer = wavetable?.layers.find(({ id }) => id === layerId);
  const modulation = layer?.modulations.find(({ id }) => id === modulationId);
  return { wavetable, layer, modulation };
}
