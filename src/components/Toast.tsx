import Animated from 'react-native-reanimated';
import { Button } from './Button';
import { Text } from './Text';
import { CHROME_TEXT_SCALE, makeStyles, radius, space, TARGET } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useRise } from './useRise';

export function Toast({ message, onUndo }: { message: string; onUndo?: () => void }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Animated.View role="status" style={[styles.toast, !onUndo && styles.untouchable, useRise(16)]}>
      <Text variant="label" maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={styles.message}>
        {onUndo ? `${message} — ` : message}
      </Text>
      {onUndo && <Button kind="plain" label="Undo" onPress={onUndo} style={styles.undo} />}
    </Animated.View>
  );
}

const useStyles = makeStyles(theme => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: TARGET,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: theme.track,
    borderRadius: radius.xl,
    backgroundColor: theme.raised,
    boxShadow: theme.shadow,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.s },
  undo: { marginRight: -space.m, marginLeft: -space.m },
}));
