import { memo } from 'react';
import { Card } from '../../components/Card';
import { Plus } from '../../components/icons';
import { Row } from '../../components/Row';
import { ShapeGlyph } from '../../components/scope/ShapeGlyph';
import { SectionHeader } from '../../components/SectionHeader';
import { newModulation } from '../../lib/model/create';
import { addModulation } from '../../lib/model/edits';
import { MAX_MODULATIONS } from '../../lib/model/limits';
import type { Modulation } from '../../lib/model/schema';
import { FIELD_LABELS, modulationSummary } from '../../lib/text/labels';
import type { LayerProps } from './LayerInspector';
import { useSelect } from './useSelect';

interface Props extends Pick<LayerProps, 'selection' | 'color' | 'edit'> {
  modulations: Modulation[];
}

export const ModulationList = memo(function ModulationList(props: Props) {
  const { selection, modulations, color, edit } = props;
  const select = useSelect();
  const open = (modulationId: string) => select({ ...selection, modulationId });

  function add() {
    const modulation = newModulation();
    if (edit(addModulation(modulation))) open(modulation.id);
  }

  return (
    <>
      <SectionHeader title="Modulations" detail={`${modulations.length} of ${MAX_MODULATIONS}`} />
      <Card>
        {modulations.map(modulation => (
          <Row
            key={modulation.id}
            title={FIELD_LABELS[modulation.target]}
            subtitle={modulationSummary(modulation)}
            leading={<ShapeGlyph shape={modulation.shape} color={color} />}
            chevron
            onPress={() => open(modulation.id)}
          />
        ))}
        <Row
          title="Add modulation"
          icon={Plus}
          tone="accent"
          once
          disabled={modulations.length >= MAX_MODULATIONS}
          onPress={add}
        />
      </Card>
    </>
  );
});
