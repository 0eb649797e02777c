import { TextInput, type TextInputProps } from 'react-native';
import { Note } from './Note';
import { SectionHeader } from './SectionHeader';
import { makeStyles, radius, space, useTheme } from './theme';

interface InputProps extends TextInputProps {
  label: string;
}

/** A bare field, for where its purpose shows without a heading. */
export function Input({ label, style, ...rest }: InputProps) {
  const theme = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      returnKeyType="done"
      placeholderTextColor={theme.dim}
      selectionColor={theme.curve}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
}

interface FieldProps extends InputProps {
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, ...rest }: FieldProps) {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={rest.label} detail={hint} />
      <Input {...rest} aria-invalid={Boolean(error)} style={error ? styles.invalid : undefined} />
      {error !== undefined && <Note tone="danger">{error}</Note>}
    </>
  );
}

const useStyles = makeStyles(theme => ({
  input: {
    minHeight: 48,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.m + 2,
    backgroundColor: theme.card,
    outlineColor: theme.curve,
    color: theme.text,
    fontSize: 16,
  },
  invalid: { borderColor: theme.danger },
}));
