import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf(option: Value): string;
  glyphOf?(option: Value, chosen: boolean): ReactNode;
  onChange(option: Value): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, labelOf, glyphOf, onChange, disabled, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const chosen = option === value;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            label={labelOf(option)}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              {glyphOf?.(option, chosen)}
              <Text chrome adjustsFontSizeToFit variant="caption" tone={chosen ? 'text' : 'dim'}>
                {labelOf(option)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  group: {
    flexDirection: 'row',
    borderRadius: radius.m + 2,
    backgroundColor: theme.isDark ? theme.card : theme.control,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.m - 1,
  },
  chosen: { backgroundColor: theme.raised },
}));
