import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChevronLeft } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space, TARGET, useTheme } from './theme';
import { useSize } from './useSize';

const ROOM_FOR_BACK_LABEL = 220;

interface Props {
  title?: string;
  back?: { to: string; onPress(): void };
  /** Icon buttons. */
  children?: ReactNode;
}

export const Header = memo(function Header({ title, back, children }: Props) {
  const theme = useTheme();
  const [actions, onActionsLayout] = useSize();
  const tight = useWindowDimensions().width - actions.width < ROOM_FOR_BACK_LABEL;
  return (
    <View style={styles.bar}>
      <View style={[styles.side, { minWidth: tight ? TARGET : 72 }]}>
        {back && (
          <Tappable label={`Back to ${back.to}`} onPress={back.onPress} style={styles.back}>
            <ChevronLeft size={24} color={theme.accent} style={styles.chevron} />
            <Text chrome tone="accent" style={styles.backLabel}>
              {!tight && back.to}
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
  trailing: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row' },
  back: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  backLabel: { flexShrink: 1, maxWidth: 140 },
  chevron: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
});
