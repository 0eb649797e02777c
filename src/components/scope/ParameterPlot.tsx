import { drawCourse, PLOT_MARGIN, type ParameterCourse } from '../../lib/drawing/parameterPlot';
import { useTheme } from '../theme';
import { useSize } from '../useSize';
import { AxisLabel, Stroke } from './Canvas';
import { Scope } from './Scope';

interface Props {
  course: ParameterCourse;
  cursor?: number;
  summary: string;
  color: string;
  lowest: string;
  highest: string;
}

/** A modulated parameter, with the stretches that are held at a limit marked. */
export function ParameterPlot({ course, cursor, summary, color, lowest, highest }: Props) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const picture = drawCourse(course, size, cursor);
  const labelX = PLOT_MARGIN.left - 8;
  return (
    <Scope {...{ summary, size, onLayout }}>
      <Stroke path={picture.grid} color={theme.grid} />
      <Stroke path={picture.cursor} color={theme.dim} opacity={0.6} />
      <Stroke path={picture.curve} color={color} width={2} />
      <Stroke testID="clamped" path={picture.clamped} color={theme.warning} width={5} />
      <AxisLabel text={highest} x={labelX} y={PLOT_MARGIN.vertical + 3} anchor="end" />
      <AxisLabel text={lowest} x={labelX} y={size.height - PLOT_MARGIN.vertical + 3} anchor="end" />
    </Scope>
  );
}
