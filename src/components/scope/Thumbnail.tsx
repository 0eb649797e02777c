import { memo } from 'react';
import { View } from 'react-native';
import { drawThumbnail } from '../../lib/drawing/thumbnail';
import type { Sound } from '../../lib/model/schema';
import { makeStyles, radius, useTheme } from '../theme';
import { Canvas, Stroke } from './Canvas';

const SIZE = { width: 68, height: 42 };

/** A wavetable's middle frame. The right channel, if any, is the fainter curve. */
export const Thumbnail = memo(function Thumbnail(sound: Sound) {
  const { curve } = useTheme();
  return (
    <View style={useStyles().frame}>
      <Canvas size={SIZE}>
        {drawThumbnail(sound, SIZE).map((path, channel) => (
          <Stroke key={channel} path={path} color={curve} width={1.5} opacity={channel ? 0.4 : 1} />
        ))}
      </Canvas>
    </View>
  );
});

const useStyles = makeStyles(theme => ({
  frame: {
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.m,
    backgroundColor: theme.scope,
  },
}));
