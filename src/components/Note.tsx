import { StyleSheet, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  children: string;
  /** Any but `dim` is announced when it appears. */
  tone?: 'dim' | 'warning' | 'danger';
  icon?: Icon;
}

/** A short line of guidance, a warning or an error, beside what it is about. */
export function Note({ children, tone = 'dim', icon: Glyph }: Props) {
  const theme = useTheme();
  useAnnouncement(tone === 'dim' ? undefined : children);
  return (
    <View role={tone === 'dim' ? undefined : 'alert'} style={styles.note}>
      {Glyph && <Glyph size={16} color={theme[tone]} />}
      <Text variant="caption" tone={tone} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.xs },
  text: { flex: 1 },
});
