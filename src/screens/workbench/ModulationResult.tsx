import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ParameterPlot } from '../../components/scope/ParameterPlot';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useStep } from '../../hooks/usePlayer';
import { parameterCourse } from '../../lib/drawing/parameterPlot';
import { RANGES } from '../../lib/model/limits';
import type { Format, Layer, Modulation } from '../../lib/model/schema';
import { FIELD_LABELS, FIELD_UNITS } from '../../lib/text/labels';

interface Props {
  layer: Layer;
  modulation: Modulation;
  format: Format;
  color: string;
  onFit(): void;
}

/** Plots what the modulation does to its target, and says how much of that is lost to clamping. */
export function ModulationResult({ layer, modulation, format, color, onFit }: Props) {
  const { target, mode } = modulation;
  const step = useStep(format);
  const course = parameterCourse(layer, modulation, format, step);
  const { clampedCount, values } = course;
  const extent =
    mode === 'acrossTable'
      ? `${clampedCount} of ${values.length} steps`
      : `${Math.ceil((100 * clampedCount) / values.length)}% of the step`;
  const finding = `${FIELD_LABELS[target]} ${clampedCount ? `is clamped for ${extent}` : 'stays in range'}`;

  return (
    <View>
      <View style={styles.plot}>
        <ParameterPlot
          {...{ course, color }}
          summary={`Plot: ${finding}`}
          cursor={mode === 'acrossTable' ? step : undefined}
          lowest={FIELD_UNITS[target].format(RANGES[target].min)}
          highest={FIELD_UNITS[target].format(RANGES[target].max)}
        />
      </View>
      <View style={styles.caption}>
        <Text variant="caption" tone={clampedCount ? 'warning' : 'dim'} style={styles.finding}>
          {finding}
        </Text>
        <Button kind="plain" label="Fit range" onPress={onFit} style={styles.fit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: 84 },
  caption: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.s },
  finding: { flex: 1, paddingLeft: space.xs },
  fit: { paddingRight: space.xs },
});
