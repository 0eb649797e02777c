import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Play, Repeat, Square } from '../../components/icons';
import { space, useTheme } from '../../components/theme';
import { useSize } from '../../components/useSize';
import { ValueSlider } from '../../components/ValueSlider';
import { useApp } from '../../hooks/useApp';
import { usePlayer } from '../../hooks/usePlayer';
import { RANGES } from '../../lib/model/limits';
import { seconds } from '../../lib/text/units';
import { MutedHint } from './MutedHint';

/** Row width in points, at `fontScale` 1, that fits both the play buttons' icons and labels. */
const MIN_WIDTH_FOR_ICONS = 340;

export function Transport() {
  const theme = useTheme();
  const { player } = useApp();
  const mode = usePlayer(state => state.mode);
  const sweepSeconds = usePlayer(state => state.sweepSeconds);
  const [timeOpen, setTimeOpen] = useState(false);
  const [{ width }, onLayout] = useSize();
  const { fontScale } = useWindowDimensions();
  const isCompact = width > 0 && width < MIN_WIDTH_FOR_ICONS * fontScale;

  return (
    <View style={styles.transport}>
      <View onLayout={onLayout} style={styles.row}>
        <Button
          kind={mode === 'step' ? 'secondary' : 'primary'}
          label="Play Sweep"
          icon={isCompact ? undefined : Play}
          onPress={player.playSweep}
          style={styles.play}
        />
        <Button
          kind={mode === 'step' ? 'primary' : 'secondary'}
          label="Play Step"
          icon={isCompact ? undefined : Repeat}
          onPress={player.playStep}
          style={styles.play}
        />
        <Button
          label="Stop"
          title=""
          icon={Square}
          disabled={mode === 'stopped'}
          onPress={player.stop}
        />
        <Button
          label={`Sweep time, ${seconds.format(sweepSeconds)}`}
          title={seconds.format(sweepSeconds)}
          aria-expanded={timeOpen}
          onPress={() => setTimeOpen(!timeOpen)}
          style={styles.time}
        />
      </View>
      {timeOpen && (
        <Card padded>
          <ValueSlider
            label="Sweep time"
            value={sweepSeconds}
            range={RANGES.sweepSeconds}
            unit={seconds}
            color={theme.curve}
            onChange={player.setSweepSeconds}
          />
        </Card>
      )}
      <MutedHint />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { gap: space.s },
  row: { flexDirection: 'row', gap: 6 },
  play: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
  time: { minWidth: 46, paddingHorizontal: space.xs },
});
