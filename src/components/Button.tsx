import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

const LOOKS = {
  primary: { ground: 'fill', ink: 'onFill' },
  secondary: { ground: 'control', ink: 'text' },
  danger: { ground: 'danger', ink: 'onDanger' },
  plain: { ground: undefined, ink: 'accent' },
} as const;

interface Props extends TappableProps {
  /** What is shown, where that is shorter than the label. */
  title?: string;
  icon?: Icon;
  kind?: keyof typeof LOOKS;
}

export function Button({ title, icon: Glyph, kind = 'secondary', style, ...rest }: Props) {
  const theme = useTheme();
  const { ground, ink } = LOOKS[kind];
  return (
    <Tappable
      {...rest}
      style={[styles.button, ground && { backgroundColor: theme[ground], minHeight: 48 }, style]}
    >
      {Glyph && <Glyph size={18} color={theme[ink]} style={styles.icon} />}
      {title !== '' && (
        <Text chrome adjustsFontSizeToFit variant="strong" tone={ink} style={styles.title}>
          {title ?? rest.label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.m + 2,
  },
  icon: { flexShrink: 0 },
  title: { flexShrink: 1, fontSize: 15 },
});
