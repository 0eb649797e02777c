import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronLeft } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { useSize } from './useSize';

interface Props {
  title?: string;
  back?: { to: string; onPress(): void };
  /** Icon buttons. */
  children?: ReactNode;
}

export const Header = memo(function Header({ title, back, children }: Props) {
  const theme = useTheme();
  const [actions, onActionsLayout] = useSize();
  return (
    <View style={styles.bar}>
      <View style={[styles.side, styles.leading]}>
        {back && (
          <Tappable label={`Back to ${back.to}`} onPress={back.onPress} style={styles.back}>
            <ChevronLeft size={24} color={theme.accent} style={styles.chevron} />
            <Text chrome tone="accent" style={styles.shrinks}>
              {back.to}
            </Text>
          </Tappable>
        )}
      </View>
      {title !== undefined && (
        <Text chrome role="heading" variant="strong" style={styles.shrinks}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing, { minWidth: actions.width }]}>
        <View onLayout={onActionsLayout} style={styles.actions}>
          {children}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 52,
    paddingHorizontal: space.s,
  },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 0, flexDirection: 'row' },
  leading: { minWidth: 72 },
  trailing: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row' },
  back: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  chevron: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
});
