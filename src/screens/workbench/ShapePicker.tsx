import { memo } from 'react';
import { ShapeGlyph } from '../../components/scope/ShapeGlyph';
import { Segmented } from '../../components/Segmented';
import { useTheme } from '../../components/theme';
import { SHAPES, type Shape } from '../../lib/model/schema';
import { SHAPE_LABELS } from '../../lib/text/labels';

interface Props {
  value: Shape;
  color: string;
  update(fields: { shape: Shape }): void;
}

export const ShapePicker = memo(function ShapePicker({ value, color, update }: Props) {
  const { dim } = useTheme();
  return (
    <Segmented
      label="Shape"
      options={SHAPES}
      value={value}
      labelOf={shape => SHAPE_LABELS[shape]}
      glyphOf={(shape, chosen) => <ShapeGlyph shape={shape} color={chosen ? color : dim} />}
      onChange={shape => update({ shape })}
    />
  );
});
