import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { makeStyles, space, useTheme } from './theme';

const ICON_FROM_HEIGHT = 500;

interface Props {
  icon: Icon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon: Glyph, title, message, children }: Props) {
  const styles = useStyles();
  const { accent } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      {useWindowDimensions().height >= ICON_FROM_HEIGHT && (
        <View style={styles.disc}>
          <Glyph size={30} color={accent} />
        </View>
      )}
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
