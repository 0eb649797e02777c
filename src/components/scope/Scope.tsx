import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Size } from '../../lib/drawing/trace';
import { makeStyles, radius } from '../theme';
import { Canvas } from './Canvas';

interface Props extends Pick<ViewProps, 'onLayout'> {
  /** The picture in words, for VoiceOver. */
  summary: string;
  size: Size;
  children: ReactNode;
}

/** The panel that a picture is drawn on. It fills the room that it is given. */
export function Scope({ summary, size, onLayout, children }: Props) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={summary} style={styles.scope}>
      <View onLayout={onLayout} style={styles.picture}>
        {size.width > 0 && <Canvas size={size}>{children}</Canvas>}
      </View>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  scope: {
    flex: 1,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.l,
    backgroundColor: theme.scope,
  },
  picture: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
}));
