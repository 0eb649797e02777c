import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { Headphones } from '../../components/icons';
import { useTheme } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import { usePlayer } from '../../hooks/usePlayer';
import { channelCount } from '../../lib/audio/frame';
import { editLayer, type Edit } from '../../lib/model/edits';
import type { Format, Layer } from '../../lib/model/schema';
import { layerTitle } from '../../lib/text/labels';
import type { Selection } from '../routes';
import { LayerInspector } from './LayerInspector';
import { ModulationInspector } from './ModulationInspector';
import { useSelected } from './useSelected';
import { WavetableInspector } from './WavetableInspector';

/** The controls of the deepest thing that is selected. */
export function Inspector({ selection, format }: { selection: Selection; format: Format }) {
  const { wavetableId = '', layerId = '' } = selection;
  const theme = useTheme();
  const { wavetables, player } = useApp();
  const soloLayerId = usePlayer(state => state.soloLayerId);
  const { wavetable, layer, modulation } = useSelected(selection);
  const edit = useCallback(
    (change: Edit<Layer>) => wavetables.edit(wavetableId, editLayer(layerId, change)),
    [wavetables, wavetableId, layerId],
  );
  if (!wavetable) return null;

  // Away from the soloed layer's own switch, this keeps a solo from being left on unnoticed.
  const soloed = wavetable.layers.find(({ id }) => id === soloLayerId && id !== layerId);
  const endSolo = soloed && (
    <Button
      label={`End solo of ${layerTitle(soloed)}`}
      icon={Headphones}
      onPress={() => player.toggleSolo(soloed.id)}
    />
  );
  const ofLayer = layer && {
    selection,
    layer,
    edit,
    color: theme.layers[wavetable.layers.indexOf(layer)],
    stereo: wavetable.stereo && channelCount(wavetable, format) === 2,
  };

  return (
    <>
      {endSolo}
      {!ofLayer && <WavetableInspector wavetable={wavetable} format={format} />}
      {ofLayer && !modulation && <LayerInspector {...ofLayer} />}
      {ofLayer && modulation && <ModulationInspector {...ofLayer} {...{ modulation, format }} />}
    </>
  );
}
