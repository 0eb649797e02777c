import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, makeStyles, space } from './theme';

/** Keeps its content clear of the system's bars, in one centred column unless it is `spread`. */
export function Screen({ spread, children }: { spread?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, insets]}>
      <View style={spread ? styles.spread : styles.column}>{children}</View>
    </View>
  );
}

/** The part of a screen that scrolls, and keeps a focused field above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action below whatever scrolls. */
export function Footer({ children }: { children: ReactNode }) {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.background },
  spread: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l, paddingBottom: space.xl },
  footer: { gap: space.s, padding: space.l, paddingTop: space.m },
}));
