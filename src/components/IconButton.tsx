import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import type { Tone } from './Text';
import { radius, useTheme } from './theme';

interface Props extends TappableProps {
  icon: Icon;
  tone?: Tone;
  /** Given, it makes the button a switch. */
  on?: boolean;
}

export function IconButton({ icon: Glyph, tone = 'accent', on, style, ...rest }: Props) {
  const theme = useTheme();
  return (
    <Tappable
      {...(on !== undefined && { role: 'switch', 'aria-checked': on })}
      {...rest}
      style={[styles.button, on && { backgroundColor: theme.fill }, style]}
    >
      <Glyph size={22} color={theme[on ? 'onFill' : tone]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.m },
});
