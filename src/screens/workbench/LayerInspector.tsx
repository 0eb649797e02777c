import { useCallback } from 'react';
import { Card } from '../../components/Card';
import { set, type Edit } from '../../lib/model/edits';
import type { Layer } from '../../lib/model/schema';
import type { Selection } from '../routes';
import { FieldSlider } from './FieldSlider';
import { LayerTools } from './LayerTools';
import { ModulationList } from './ModulationList';
import { ShapePicker } from './ShapePicker';

export interface LayerProps {
  selection: Selection;
  layer: Layer;
  color: string;
  /** Whether pan is heard, given the wavetable and its device. */
  stereo: boolean;
  /** Tells whether anything changed. */
  edit(change: Edit<Layer>): boolean;
}

/** Layer Detail. */
export function LayerInspector({ selection, layer, color, stereo, edit }: LayerProps) {
  const update = useCallback((fields: Partial<Layer>) => edit(set(fields)), [edit]);
  const common = { color, update };
  return (
    <>
      <ShapePicker value={layer.shape} {...common} />
      <Card padded>
        <FieldSlider field="freqMult" value={layer.freqMult} {...common} />
        <FieldSlider field="gain" value={layer.gain} {...common} />
        <FieldSlider field="phase" value={layer.phase} {...common} />
        <FieldSlider
          field="pulseWidth"
          value={layer.pulseWidth}
          disabled={layer.shape !== 'square'}
          {...common}
        />
        <FieldSlider field="pan" value={layer.pan} disabled={!stereo} {...common} />
      </Card>
      <ModulationList modulations={layer.modulations} {...{ selection, color, edit }} />
      <LayerTools selection={selection} update={update} />
    </>
  );
}
