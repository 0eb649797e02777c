import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { makeStyles } from './theme';

const KNOB = 24;
const TRAVEL = 18;

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, slide]} />
      </View>
    </Tappable>
  );
}

export function ToggleRow({ subtitle, ...toggle }: Props & { subtitle?: string }) {
  return <Row title={toggle.label} subtitle={subtitle} trailing={<Toggle {...toggle} />} />;
}

const useStyles = makeStyles(theme => ({
  target: { justifyContent: 'center' },
  track: { width: KNOB + TRAVEL + 4, padding: 2, borderRadius: KNOB, backgroundColor: theme.track },
  on: { backgroundColor: theme.curve },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB, backgroundColor: theme.thumb },
}));
