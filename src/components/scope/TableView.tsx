import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { drawWaterfall, frameAtPoint } from '../../lib/drawing/waterfall';
import type { Sound } from '../../lib/model/schema';
import { useTheme } from '../theme';
import { useScrub } from '../useScrub';
import { useSize } from '../useSize';
import { Stroke } from './Canvas';
import { Scope } from './Scope';

const RIDGES = 24;

interface Props extends Sound {
  step: number;
  onStep(step: number): void;
}

/** The whole table as a waterfall, with the current step lit. Dragging on it moves the step. */
export const TableView = memo(function TableView({ design, format, step, onStep }: Props) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const { ridges, pathAt } = useMemo(
    () => drawWaterfall({ design, format }, size, RIDGES),
    [design, format, size],
  );
  const { move, end } = useScrub({
    onMove: (x, y) => onStep(frameAtPoint(x, y, size, format.framesPerTable)),
  });
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: ({ x, y }) => scheduleOnRN(move, x, y),
    onUpdate: ({ x, y }) => scheduleOnRN(move, x, y),
    onFinalize: () => scheduleOnRN(end),
  });
  const summary = `Table of ${format.framesPerTable} steps, with step ${step + 1} lit`;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        <Scope {...{ summary, size, onLayout }}>
          {ridges.map(({ depth, path }) => (
            <Stroke key={depth} path={path} color={theme.curve} opacity={0.55 - 0.35 * depth} />
          ))}
          <Stroke testID="lit-step" path={pathAt(step)} color={theme.curve} width={2.5} />
        </Scope>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ area: { flex: 1, cursor: 'pointer' } });
