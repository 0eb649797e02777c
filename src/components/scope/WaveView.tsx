import { memo } from 'react';
import { drawWave } from '../../lib/drawing/wave';
import type { Sound } from '../../lib/model/schema';
import { layerTitle } from '../../lib/text/labels';
import { useTheme } from '../theme';
import { useSize } from '../useSize';
import { AxisLabel, Stroke } from './Canvas';
import { Scope } from './Scope';

interface Props extends Sound {
  step: number;
  tablePeak: number;
  /** This layer's overlay stands out. */
  layerId?: string;
}

export const WaveView = memo(function WaveView({ step, tablePeak, layerId, ...sound }: Props) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const { grid, sum, overlays, lanes, peak } = drawWave(sound, step, tablePeak, size);
  const stereo = lanes.length === 2;
  const layers = overlays.map(({ layerIndex }) => layerTitle(sound.design.layers[layerIndex]));
  const summary = [
    `Waveform of step ${step + 1} of ${sound.format.framesPerTable}`,
    stereo ? 'stereo' : 'mono',
    `peak ${Math.round(100 * peak)}%`,
    layers.length > 0 ? `from ${layers.join(' and ')}` : 'with no layer on',
  ].join(', ');

  return (
    <Scope {...{ summary, size, onLayout }}>
      <Stroke path={grid} color={theme.grid} />
      {overlays.map(overlay => (
        <Stroke
          key={overlay.layerId}
          path={overlay.path}
          color={theme.layers[overlay.layerIndex]}
          {...(overlay.layerId === layerId ? { width: 2 } : { opacity: 0.45 })}
        />
      ))}
      <Stroke testID="summed-curve" path={sum} color={theme.curve} width={2.5} />
      {stereo &&
        lanes.map(({ middle }, channel) => (
          <AxisLabel key={channel} text={'LR'[channel]} x={11} y={middle + 3} anchor="middle" />
        ))}
    </Scope>
  );
});
