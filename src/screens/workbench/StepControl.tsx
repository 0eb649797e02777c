import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ChevronLeft, ChevronRight } from '../../components/icons';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import { useStep } from '../../hooks/usePlayer';
import type { Format } from '../../lib/model/schema';
import { count } from '../../lib/text/units';

export function StepControl({ format }: { format: Format }) {
  const { player } = useApp();
  const last = format.framesPerTable;
  const shown = useStep(format) + 1;
  const show = (step: number) => player.setStep(step - 1);

  return (
    <View style={styles.row}>
      <IconButton
        label="Previous step"
        icon={ChevronLeft}
        tone="text"
        disabled={shown === 1}
        onPress={() => show(shown - 1)}
      />
      <Slider
        label="Step"
        value={shown}
        range={{ min: 1, max: last }}
        unit={count}
        color={useTheme().curve}
        disabled={last === 1}
        onChange={show}
      />
      <IconButton
        label="Next step"
        icon={ChevronRight}
        tone="text"
        disabled={shown === last}
        onPress={() => show(shown + 1)}
      />
      <Text chrome variant="caption" tone="dim" style={styles.position}>
        {shown} / {last}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.s },
  position: { minWidth: 62, paddingRight: space.xs, textAlign: 'right' },
});
