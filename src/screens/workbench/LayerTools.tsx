import { memo } from 'react';
import { Card } from '../../components/Card';
import { Copy, Trash } from '../../components/icons';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/Toggle';
import { useApp } from '../../hooks/useApp';
import { useWavetable } from '../../hooks/useCatalog';
import { usePlayer } from '../../hooks/usePlayer';
import { addLayer, copyOfLayer, removeLayer } from '../../lib/model/edits';
import { MAX_LAYERS } from '../../lib/model/limits';
import type { Selection } from '../routes';
import { useSelect } from './useSelect';

interface Props {
  selection: Selection;
  update(fields: { enabled: boolean }): void;
}

export const LayerTools = memo(function LayerTools({ selection, update }: Props) {
  const { wavetables, player, notices } = useApp();
  const select = useSelect();
  const soloed = usePlayer(state => state.soloLayerId === selection.layerId);
  const wavetable = useWavetable(selection.wavetableId);
  const layer = wavetable?.layers.find(({ id }) => id === selection.layerId);
  if (!wavetable || !layer) return null;

  const count = wavetable.layers.length;
  const duplicate = () => {
    const copy = copyOfLayer(layer);
    if (!wavetables.edit(wavetable.id, addLayer(copy))) return;
    select({ ...selection, layerId: copy.id });
    notices.show('Now editing the copy');
  };
  const remove = () => {
    select({ ...selection, layerId: undefined });
    wavetables.edit(wavetable.id, removeLayer(layer.id));
  };

  return (
    <>
      <SectionHeader title="Layer" detail={`${wavetable.layers.indexOf(layer) + 1} of ${count}`} />
      <Card>
        <ToggleRow
          label="Enabled"
          value={layer.enabled}
          onChange={enabled => update({ enabled })}
        />
        <ToggleRow
          label="Solo"
          subtitle="For listening only, never exported"
          value={soloed}
          onChange={() => player.toggleSolo(layer.id)}
        />
        <Row
          title="Duplicate layer"
          icon={Copy}
          once
          disabled={count >= MAX_LAYERS}
          onPress={duplicate}
        />
        <Row
          title="Delete layer"
          icon={Trash}
          tone="danger"
          once
          disabled={count === 1}
          onPress={remove}
        />
      </Card>
    </>
  );
});
