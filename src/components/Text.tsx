import { Text as NativeText, type TextProps } from 'react-native';
import { CHROME_TEXT_SCALE, makeStyles } from './theme';

export type Tone = 'text' | 'dim' | 'accent' | 'danger' | 'warning' | 'onFill' | 'onDanger';

interface Props extends TextProps {
  variant?: 'display' | 'title' | 'strong' | 'body' | 'label' | 'caption' | 'section' | 'badge';
  tone?: Tone;
  /** One line in a bar or control that cannot grow much. */
  chrome?: boolean;
}

const CHROME: TextProps = { numberOfLines: 1, maxFontSizeMultiplier: CHROME_TEXT_SCALE };

export function Text({ variant = 'body', tone = 'text', chrome, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <NativeText
      {...(chrome && CHROME)}
      {...rest}
      style={[styles.figures, styles[variant], styles[tone], style]}
    />
  );
}

const useStyles = makeStyles(theme => ({
  figures: { fontVariant: ['tabular-nums'] },
  display: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 19, fontWeight: '600' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  label: { fontSize: 15 },
  caption: { fontSize: 13 },
  section: { fontSize: 13, fontWeight: '600' },
  badge: { fontSize: 12, fontWeight: '500' },
  text: { color: theme.text },
  dim: { color: theme.dim },
  accent: { color: theme.accent },
  danger: { color: theme.danger },
  warning: { color: theme.warning },
  onFill: { color: theme.onFill },
  onDanger: { color: theme.onDanger },
}));
