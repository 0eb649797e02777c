import { Picker } from '@react-native-picker/picker';
import { SectionHeader } from './SectionHeader';
import { makeStyles, radius, space } from './theme';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={label} />
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        // By index, because a browser turns every value into text.
        onValueChange={(_, index) => onChange(options[index].value)}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </>
  );
}

const useStyles = makeStyles(theme => ({
  picker: {
    minHeight: 48,
    // A border, since a browser sets its arrow against the edge whatever the padding.
    borderWidth: 0,
    borderLeftWidth: space.m,
    borderRightWidth: space.m,
    borderColor: theme.card,
    borderRadius: radius.m + 2,
    backgroundColor: theme.card,
    color: theme.text,
    fontFamily: 'System',
    fontSize: 16,
  },
  wheel: { height: 120, color: theme.text, fontSize: 17 },
}));
