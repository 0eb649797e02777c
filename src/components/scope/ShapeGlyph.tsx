import { memo } from 'react';
import type { Shape } from '../../lib/model/schema';
import { Canvas, Stroke } from './Canvas';

const SIZE = { width: 32, height: 22 };

const PATHS: Record<Shape, string> = {
  sine: 'M8 44C28-1 44-1 64 44S100 89 120 44',
  triangle: 'M8 44 36 10 92 78 120 44',
  saw: 'M8 76 120 12',
  square: 'M8 12H64V76H120',
  noise: 'M8 50 18 20 28 70 38 34 46 58 56 10 66 78 76 30 86 54 96 18 108 72 120 40',
};

export const ShapeGlyph = memo(function ShapeGlyph(props: { shape: Shape; color: string }) {
  return (
    <Canvas size={SIZE}>
      <Stroke path={PATHS[props.shape]} color={props.color} width={1.75} />
    </Canvas>
  );
});
