import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { makeStyles, space, useTheme } from './theme';

interface Props {
  icon: Icon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon: Glyph, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      <View style={styles.disc}>
        <Glyph size={30} color={useTheme().accent} />
      </View>
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="label" tone="dim" style={[styles.text, styles.message]}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(theme => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  disc: { padding: 20, marginBottom: space.s, borderRadius: 40, backgroundColor: theme.card },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  message: { lineHeight: 21, marginBottom: space.s },
}));
