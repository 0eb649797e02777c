import { memo } from 'react';
import { ValueSlider } from '../../components/ValueSlider';
import { useApp } from '../../hooks/useApp';
import { RANGES } from '../../lib/model/limits';
import { FIELD_LABELS, FIELD_UNITS } from '../../lib/text/labels';

type Field = keyof typeof FIELD_UNITS;

interface Props {
  field: Field;
  value: number;
  color: string;
  disabled?: boolean;
  /** Keep it stable, so that dragging one slider does not render the others. */
  update(fields: Partial<Record<Field, number>>): void;
}

/** The slider for one number of a layer or a modulation. A drag counts as one edit. */
export const FieldSlider = memo(function FieldSlider({ field, update, ...rest }: Props) {
  return (
    <ValueSlider
      {...rest}
      label={FIELD_LABELS[field]}
      range={RANGES[field]}
      unit={FIELD_UNITS[field]}
      logarithmic={field === 'freqMult'}
      onChange={value => update({ [field]: value })}
      onDragChange={useApp().library.setDragging}
    />
  );
});
