import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TapsIgnored } from './Tappable';
import { Text } from './Text';
import { makeStyles } from './theme';

const ACTION_WIDTH = 84;

interface Props {
  /** Changes when a list reuses the row for another item. */
  itemId: string;
  onRename(): void;
  onDelete(): void;
  children: ReactNode;
}

/** Only one row is open at a time. */
let openRow: SwipeableMethods | null = null;

export function SwipeRow({ itemId, onRename, onDelete, children }: Props) {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  // The actions exist only while they can be seen, so that VoiceOver never meets hidden ones.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === itemId;

  useEffect(() => {
    if (swipedId !== null && swipedId !== itemId) row.current?.reset();
  }, [itemId, swipedId]);

  function beginSwipe() {
    if (openRow !== row.current) openRow?.close();
    openRow = row.current;
    setSwipedId(itemId);
  }

  const action = (label: 'Rename' | 'Delete', onPress: () => void, swipeable: SwipeableMethods) => (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => {
        swipeable.close();
        onPress();
      }}
      style={({ pressed }) => [styles.action, styles[label], pressed && styles.pressed]}
    >
      <Text chrome variant="label" tone={label === 'Delete' ? 'onDanger' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={beginSwipe}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={(_progress, _offset, swipeable) => (
        <View style={styles.actions}>
          {swiped && action('Rename', onRename, swipeable)}
          {swiped && action('Delete', onDelete, swipeable)}
        </View>
      )}
    >
      <View style={styles.face}>
        <TapsIgnored value={swiped}>{children}</TapsIgnored>
      </View>
    </Swipeable>
  );
}

const useStyles = makeStyles(theme => ({
  face: { backgroundColor: theme.card },
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: { width: ACTION_WIDTH, height: '100%', alignItems: 'center', justifyContent: 'center' },
  Rename: { backgroundColor: theme.track },
  Delete: { backgroundColor: theme.danger },
  pressed: { opacity: 0.6 },
}));
