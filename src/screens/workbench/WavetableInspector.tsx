import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Dices, Plus } from '../../components/icons';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { ShapeGlyph } from '../../components/scope/ShapeGlyph';
import { SectionHeader } from '../../components/SectionHeader';
import { Segmented } from '../../components/Segmented';
import { useTheme } from '../../components/theme';
import { Toggle, ToggleRow } from '../../components/Toggle';
import { useApp } from '../../hooks/useApp';
import { newLayer } from '../../lib/model/create';
import { addLayer, editLayer, set, type Edit } from '../../lib/model/edits';
import { MAX_LAYERS } from '../../lib/model/limits';
import type { Format, Wavetable } from '../../lib/model/schema';
import { layerSummary, layerTitle } from '../../lib/text/labels';
import { useNav } from '../routes';
import { useSelect } from './useSelect';

const CHANNEL_NOTES = {
  mono: 'This device takes mono only',
  stereo: 'Mono is written to both channels',
  both: 'Channels',
};

export function WavetableInspector({
  wavetable,
  format,
}: {
  wavetable: Wavetable;
  format: Format;
}) {
  const { id: wavetableId, packId, layers } = wavetable;
  const theme = useTheme();
  const { wavetables } = useApp();
  const navigation = useNav();
  const select = useSelect();
  const monoOnly = format.channelsAllowed === 'mono';
  const edit = (change: Edit<Wavetable>) => wavetables.edit(wavetableId, change);
  const open = (layerId: string) => select({ packId, wavetableId, layerId });

  function add() {
    const layer = newLayer();
    if (edit(addLayer(layer))) open(layer.id);
  }

  return (
    <>
      <View style={styles.channels}>
        <View style={styles.note}>
          <Note>{CHANNEL_NOTES[format.channelsAllowed]}</Note>
        </View>
        <Segmented
          label="Channels"
          options={['Mono', 'Stereo']}
          value={wavetable.stereo && !monoOnly ? 'Stereo' : 'Mono'}
          labelOf={String}
          disabled={monoOnly}
          onChange={chosen => edit(set({ stereo: chosen === 'Stereo' }))}
          style={styles.toggle}
        />
      </View>

      <SectionHeader title="Layers" detail={`${layers.length} of ${MAX_LAYERS}`} />
      <Card>
        {layers.map((layer, index) => (
          <Row
            key={layer.id}
            title={layerTitle(layer)}
            subtitle={layerSummary(layer)}
            tone={layer.enabled ? 'text' : 'dim'}
            leading={
              <ShapeGlyph
                shape={layer.shape}
                color={layer.enabled ? theme.layers[index] : theme.track}
              />
            }
            onPress={() => open(layer.id)}
            trailing={
              <Toggle
                label={`Layer ${index + 1} enabled`}
                value={layer.enabled}
                onChange={enabled => edit(editLayer(layer.id, set({ enabled })))}
              />
            }
          />
        ))}
        <Row
          title="Add layer"
          icon={Plus}
          tone="accent"
          once
          disabled={layers.length >= MAX_LAYERS}
          onPress={add}
        />
      </Card>

      <Card>
        <Row
          title="Variations"
          subtitle="Hear mutations and keep the best"
          icon={Dices}
          chevron
          onPress={() => navigation.navigate('Variations', { wavetableId })}
        />
        <ToggleRow
          label="Remove DC"
          subtitle="Centre each step on zero"
          value={wavetable.removeDc}
          onChange={removeDc => edit(set({ removeDc }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', alignItems: 'center' },
  note: { flex: 1 },
  toggle: { minWidth: 140 },
});
