import { memo, type ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { UNITS_PER_POINT, type Size } from '../../lib/drawing/trace';
import { useTheme } from '../theme';

/** An SVG in the units that the paths of `lib/drawing` use. */
export function Canvas({ size, children }: { size: Size; children: ReactNode }) {
  const viewBox = `0 0 ${size.width * UNITS_PER_POINT} ${size.height * UNITS_PER_POINT}`;
  return (
    <Svg {...size} viewBox={viewBox}>
      {children}
    </Svg>
  );
}

interface StrokeProps {
  path: string;
  color: string;
  /** In points. */
  width?: number;
  opacity?: number;
  squareEnds?: boolean;
  testID?: string;
}

export const Stroke = memo(function Stroke(props: StrokeProps) {
  return (
    <Path
      d={props.path}
      testID={props.testID}
      fill="none"
      stroke={props.color}
      strokeOpacity={props.opacity}
      strokeWidth={(props.width ?? 1) * UNITS_PER_POINT}
      strokeLinecap={props.squareEnds ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
});

interface LabelProps {
  text: string;
  /** In points. */
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export const AxisLabel = memo(function AxisLabel({ text, x, y, anchor }: LabelProps) {
  return (
    <Text
      x={x * UNITS_PER_POINT}
      y={y * UNITS_PER_POINT}
      textAnchor={anchor}
      fill={useTheme().dim}
      fontFamily="System, system-ui"
      fontSize={10 * UNITS_PER_POINT}
    >
      {text}
    </Text>
  );
});
