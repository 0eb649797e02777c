import { useMemo, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { useShownName } from '../../hooks/useCatalog';
import { layerTitle } from '../../lib/text/labels';
import type { Selection } from '../routes';
import { useSelect } from './useSelect';
import { useSelected } from './useSelected';

interface Props {
  selection: Selection;
  packName: string;
  children?: ReactNode;
}

/** Names the wavetable, layer or modulation that is open, and leads back to what holds it. */
export function LevelHeader({ selection, packName, children }: Props) {
  const { packId, wavetableId, layerId } = selection;
  const { layer, modulation } = useSelected(selection);
  const select = useSelect();
  const titles = [packName, useShownName(wavetableId) ?? ''];
  if (layer) titles.push(layerTitle(layer));
  if (modulation) titles.push('Modulation');

  const parent = titles.length - 2;
  const to = titles[parent];
  const back = useMemo(() => {
    const levels = [{ packId }, { packId, wavetableId }, { packId, wavetableId, layerId }];
    return { to, onPress: () => select(levels[parent]) };
  }, [select, to, parent, packId, wavetableId, layerId]);

  return (
    <Header title={titles[parent + 1]} back={back}>
      {children}
    </Header>
  );
}
