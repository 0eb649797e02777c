import { memo } from 'react';
import { drawSpectrum } from '../../lib/drawing/spectrum';
import type { Sound } from '../../lib/model/schema';
import { useTheme } from '../theme';
import { useSize } from '../useSize';
import { AxisLabel, Stroke } from './Canvas';
import { Scope } from './Scope';

interface Props extends Sound {
  step: number;
  tablePeak: number;
}

export const SpectrumView = memo(function SpectrumView({ step, tablePeak, ...sound }: Props) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const picture = drawSpectrum(sound, step, tablePeak, size);
  const { strongest } = picture;
  const finding = strongest
    ? `strongest at harmonic ${strongest.harmonic}, ${strongest.decibels} dB`
    : 'with no harmonic in range';

  return (
    <Scope summary={`Spectrum of step ${step + 1}, ${finding}`} {...{ size, onLayout }}>
      <Stroke path={picture.grid} color={theme.grid} />
      <Stroke
        testID="bars"
        squareEnds
        path={picture.bars}
        color={theme.curve}
        width={picture.barWidth}
      />
      {picture.levelLabels.map(label => (
        <AxisLabel key={label.text} {...label} anchor="end" />
      ))}
      {picture.harmonicLabels.map(label => (
        <AxisLabel key={label.text} {...label} anchor="middle" />
      ))}
    </Scope>
  );
});
