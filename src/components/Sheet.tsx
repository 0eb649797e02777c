import { useEffect, useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { X } from './icons';
import { onKey } from './onKey';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { useRise } from './useRise';

const CENTRED_FROM_WIDTH = 560;

interface Props {
  title: string;
  onClose(): void;
  /** Set while a stray tap outside would lose something. Close still works. */
  holdsWork?: boolean;
  /** A field inside takes the focus. Otherwise the sheet does, so that Escape reaches it. */
  focusesField?: boolean;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Lies over the screen that it came from: at the bottom on a phone, centred when wide. */
export function Sheet({ title, onClose, holdsWork, focusesField, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= CENTRED_FROM_WIDTH;
  const dialog = useRef<View>(null);
  useEffect(() => {
    if (!focusesField) dialog.current?.focus();
  }, [focusesField]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        ref={dialog}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        {...onKey({ Escape: onClose })}
        style={[
          centred ? styles.centre : styles.bottom,
          { paddingTop: insets.top + (centred ? space.s : space.xl) },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={holdsWork ? undefined : onClose}
          style={styles.outside}
        />
        <Animated.View
          style={[
            styles.panel,
            centred ? styles.floating : { paddingBottom: insets.bottom },
            useRise(32),
          ]}
        >
          <View style={styles.header}>
            <Text chrome numberOfLines={2} role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} tone="dim" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, footer !== undefined && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(theme => ({
  backdrop: { flex: 1, backgroundColor: theme.backdrop, overflow: 'hidden' },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  centre: { flex: 1, justifyContent: 'center', alignItems: 'center', paddingBottom: space.s },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.background,
    overflow: 'hidden',
  },
  floating: { width: 480, maxHeight: 760, borderRadius: radius.xl, borderWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: 20 },
  title: { flex: 1, marginVertical: space.s },
  content: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.l },
  aboveFooter: { paddingBottom: space.s },
  footer: { paddingTop: space.s },
}));
