import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check, ChevronRight, Circle, CircleCheck, type Icon } from './icons';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Tone } from './Text';
import { space, useTheme } from './theme';

interface Props extends Pick<TappableProps, 'onPress' | 'disabled' | 'once'> {
  title: string;
  subtitle?: string;
  /** A further paragraph under the subtitle. */
  detail?: string;
  tone?: Tone;
  icon?: Icon;
  leading?: ReactNode;
  /** It leads to another screen. */
  chevron?: boolean;
  /** Given, it makes the row one of several choices. */
  checked?: boolean;
  /** Given, it makes the row a checkbox. */
  ticked?: boolean;
  /** A control of its own, beside the tappable part. */
  trailing?: ReactNode;
}

export function Row(props: Props) {
  const { title, subtitle, detail, tone, icon: Glyph, checked, ticked, trailing, onPress } = props;
  const theme = useTheme();
  const content = (
    <>
      {props.leading}
      {Glyph && <Glyph size={20} color={theme[tone ?? 'accent']} />}
      <View style={styles.texts}>
        <Text tone={tone}>{title}</Text>
        {subtitle && (
          <Text variant="caption" tone="dim">
            {subtitle}
          </Text>
        )}
        {detail && (
          <Text variant="caption" tone="dim" style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {checked && <Check size={20} color={theme.accent} />}
      {ticked && <CircleCheck size={22} color={theme.accent} />}
      {ticked === false && <Circle size={22} color={theme.dim} />}
      {props.chevron && <ChevronRight size={18} color={theme.dim} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          label={subtitle ? `${title}, ${subtitle}` : title}
          accessibilityHint={detail}
          {...(checked !== undefined && { role: 'radio', 'aria-checked': checked })}
          {...(ticked !== undefined && { role: 'checkbox', 'aria-checked': ticked })}
          onPress={onPress}
          once={props.once}
          disabled={props.disabled}
          style={styles.main}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.m },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 48,
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingVertical: space.s,
  },
  texts: { flex: 1, gap: 2 },
  detail: { lineHeight: 18, paddingVertical: space.xs },
});
