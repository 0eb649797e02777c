import { memo } from 'react';
import type { Size } from '../../lib/drawing/trace';
import { drawWaterfall } from '../../lib/drawing/waterfall';
import type { Sound } from '../../lib/model/schema';
import { useTheme } from '../theme';
import { Canvas, Stroke } from './Canvas';

const RIDGES = 8;

/** A small waterfall that stands for a whole table. */
export const MiniTable = memo(function MiniTable({ design, format, ...size }: Sound & Size) {
  const { curve } = useTheme();
  return (
    <Canvas size={size}>
      {drawWaterfall({ design, format }, size, RIDGES).ridges.map(({ depth, path }) => (
        <Stroke
          key={depth}
          path={path}
          color={curve}
          {...(depth === 0 ? { width: 1.75 } : { width: 0.75, opacity: 0.7 - 0.35 * depth })}
        />
      ))}
    </Canvas>
  );
});
