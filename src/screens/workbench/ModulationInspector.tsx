import { memo, useCallback } from 'react';
import { Card } from '../../components/Card';
import { Trash, TriangleAlert } from '../../components/icons';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { ToggleRow } from '../../components/Toggle';
import { editModulation, fitRange, removeModulation, set } from '../../lib/model/edits';
import { MODES, TARGETS, type Format, type Modulation } from '../../lib/model/schema';
import { FIELD_LABELS, MODE_LABELS } from '../../lib/text/labels';
import { FieldSlider } from './FieldSlider';
import type { LayerProps } from './LayerInspector';
import { ModulationResult } from './ModulationResult';
import { ShapePicker } from './ShapePicker';
import { useSelect } from './useSelect';

type RoutingProps = Pick<Modulation, 'target' | 'mode'> & {
  update(fields: Partial<Modulation>): void;
};

const Routing = memo(function Routing({ target, mode, update }: RoutingProps) {
  return (
    <>
      <Segmented
        label="Target"
        options={TARGETS}
        value={target}
        labelOf={option => FIELD_LABELS[option]}
        onChange={option => update({ target: option })}
      />
      <Segmented
        label="Mode"
        options={MODES}
        value={mode}
        labelOf={option => MODE_LABELS[option]}
        onChange={option => update({ mode: option })}
      />
    </>
  );
});

interface Props extends LayerProps {
  modulation: Modulation;
  format: Format;
}

/** Modulation Detail. */
export function ModulationInspector(props: Props) {
  const { selection, layer, modulation, format, color, stereo, edit } = props;
  const { id, target, mode } = modulation;
  const select = useSelect();
  const update = useCallback(
    (fields: Partial<Modulation>) => edit(editModulation(id, set(fields))),
    [edit, id],
  );
  const common = { color, update };
  const unheard =
    (target === 'pan' && !stereo && 'Pan is heard only in stereo') ||
    (target === 'pulseWidth' &&
      layer.shape !== 'square' &&
      'Only a square layer has a pulse width');

  function remove() {
    select({ ...selection, modulationId: undefined });
    edit(removeModulation(id));
  }

  return (
    <>
      <Routing {...{ target, mode, update }} />
      {unheard && (
        <Note tone="warning" icon={TriangleAlert}>
          {unheard}
        </Note>
      )}
      <ShapePicker value={modulation.shape} {...common} />
      <ModulationResult
        {...{ layer, modulation, format, color }}
        onFit={() => edit(fitRange(id))}
      />
      <Card padded>
        <FieldSlider field="amount" value={modulation.amount} {...common} />
        <FieldSlider field="rate" value={modulation.rate} {...common} />
        <FieldSlider field="phase" value={modulation.phase} {...common} />
      </Card>
      <Card>
        <ToggleRow
          label="Invert"
          subtitle="Fall where the shape rises"
          value={modulation.invert}
          onChange={invert => update({ invert })}
        />
        <Row title="Delete modulation" icon={Trash} tone="danger" once onPress={remove} />
      </Card>
    </>
  );
}
